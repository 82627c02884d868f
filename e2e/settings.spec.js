import { expect, expectAccessible, test } from './support/journey.js';

const localeOf = (user) => async () => (await user.read('/me')).locale;

test('a device set to German gets the app and its notifications in German', async ({
  api,
  open,
}) => {
  const ana = await api.newResident(await api.newAdmin());
  const page = await open(ana, '/', { locale: 'de-AT' });

  await expect(page.getByRole('navigation')).toHaveText('StartParkenGästeMeldungenEinstellungen');
  await expect(page.locator('html')).toHaveAttribute('lang', 'de');
  await page.getByRole('link', { name: 'Mitteilungen, 1 ungelesen' }).click();
  await expect(page.getByText('Sie haben vollen Zugang')).toBeVisible();
  await expect.poll(localeOf(ana)).toBe('de');
});

test('another language falls back to English, until one is picked', async ({ api, open }) => {
  const ana = await api.signIn({ locale: 'ro' });
  const page = await open(ana, '/settings', { locale: 'hu-HU' });
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await expect.poll(localeOf(ana)).toBe('en');

  await page.getByRole('button', { name: 'Language English' }).click();
  await page.getByRole('radio', { name: 'Русский' }).click();
  await expect.poll(localeOf(ana)).toBe('ru');
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Настройки' })).toBeVisible();
});

test('what the API words follows the language too', async ({ api, open }) => {
  const admin = await api.newAdmin({ locale: 'ro' });
  await api.newPending(admin);
  const page = await open(admin, '/privacy', { locale: 'de-DE' });
  const history = page.waitForResponse(/api\/.*history/);
  await page.route('**/api/me', (route) => history.then(() => route.continue()));

  await page.goto('/admin/history');
  await expect(page.getByText('Beitritt angefragt')).toBeVisible();
});

test('a resident turns e-mail notices off and leaves the association', async ({ api, open }) => {
  const ana = await api.newResident(await api.newAdmin());
  const page = await open(ana, '/settings');
  const notices = page.getByRole('switch', { name: 'E-mail notices' });
  await expect(notices).toBeChecked();
  await expectAccessible(page);
  await notices.click();
  await expect.poll(async () => (await ana.read('/me')).emailNotices).toBe(false);
  await expect(notices).not.toBeChecked();

  await page.getByRole('button', { name: 'Leave association' }).click();
  const question = page.getByRole('dialog', { name: 'Leave Teilor Residence?' });
  await question.getByRole('button', { name: 'Leave association' }).click();
  await expect(page.getByRole('link', { name: 'Join with code / scan QR' })).toBeVisible();
});

test('the open tabs of a removed member ask the association nothing more', async ({
  api,
  open,
}) => {
  const admin = await api.newAdmin();
  const ana = await api.newResident(admin);
  const page = await open(ana, '/parking');
  await expect(page.getByRole('button', { name: 'Add plate' })).toBeVisible();
  await page.waitForLoadState('networkidle');

  await admin.patch(`/memberships/${ana.membershipId}`, { status: 'removed' });
  await expect(page.getByRole('button', { name: 'Add plate' })).toBeHidden();
  await page.getByRole('navigation').getByRole('link', { name: 'Home' }).click();
  await expect(page.getByRole('link', { name: 'Join with code / scan QR' })).toBeVisible();
});

test('the last admin is told why they cannot leave', async ({ api, open, errors }) => {
  errors.allow(/status of 409/);
  const page = await open(await api.newAdmin(), '/settings');
  await page.getByRole('button', { name: 'Leave association' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Leave association' }).click();
  await expect(page.getByRole('alert')).toContainText('The association must keep an admin');
});
