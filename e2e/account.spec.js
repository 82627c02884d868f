import { readFile } from 'node:fs/promises';
import { expect, expectAccessible, test } from './support/journey.js';

test('a resident downloads their data, signs out a lost phone and deletes the account', async ({
  api,
  open,
  errors,
}) => {
  errors.allow(/status of 401/);
  const admin = await api.newAdmin();
  const resident = await api.newResident(admin);
  const lostPhone = await api.signIn({ email: resident.email });
  const page = await open(resident, '/settings');
  await page.getByRole('link', { name: 'Your data and devices' }).click();

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download your data' }).click();
  const data = JSON.parse(await readFile(await (await download).path()));
  expect(data.user.email).toBe(resident.email);

  await page.getByRole('button', { name: 'Sign out of other devices' }).click();
  await page.getByRole('button', { name: 'Sign them out' }).click();
  await expect(page.getByText('Your other devices are signed out')).toBeVisible();
  expect((await lostPhone.get('/me')).status).toBe(401);

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();
  await expect(page).toHaveURL(/sign-in/);
  expect((await admin.read(`/memberships/${resident.membershipId}`)).user.name).toBeNull();
});

test('the privacy page is read without signing in', async ({ open }) => {
  const page = await open(null, '/privacy', { locale: 'ro-RO' });
  await expect(page.getByRole('heading', { name: 'Cine vede datele' })).toBeVisible();
  await expectAccessible(page);
});
