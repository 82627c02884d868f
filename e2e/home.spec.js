import { expect, expectAccessible, test } from './support/journey.js';

const picker = (page) => page.getByRole('button', { name: /Switch association or role/ });
const card = (page, name) =>
  page.getByRole('main').getByRole('link', { name: new RegExp(`^${name} `) });

/** Someone who is the admin of Teilor Residence and a resident of Copou Park. */
async function dualRoleUser(api) {
  const copou = await api.newAdmin({ association: { name: 'Copou Park' } });
  const resident = await api.newResident(copou);
  return { copou, resident, user: await api.newAdmin({ user: resident }) };
}

test('the picker switches between two associations, and each has the right cards', async ({
  api,
  open,
}) => {
  const page = await open((await dualRoleUser(api)).user);
  await expect(picker(page)).toContainText('Teilor Residence');
  for (const name of ['Parking', 'Guests', 'Tickets', 'Documents', 'Admin']) {
    await expect(card(page, name)).toBeVisible();
  }
  await expectAccessible(page);

  await picker(page).click();
  await expect(page.getByRole('radio', { name: 'Teilor Residence Admin' })).toBeChecked();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Copou Park Resident' }).click();
  await expect(card(page, 'Admin')).toBeHidden();

  await page.reload();
  await expect(picker(page)).toContainText('Copou Park');
  await expect(card(page, 'Parking')).toBeVisible();
  await expect(card(page, 'Admin')).toBeHidden();
});

test('an admin can look at their own association as a resident', async ({ api, open }) => {
  const page = await open(await api.newAdmin(), '/', { viewport: { width: 1280, height: 800 } });
  const members = page.getByRole('navigation').getByRole('link', { name: 'Members' });
  await expect(members).toBeVisible();

  await picker(page).press('Enter');
  await page.getByRole('radio', { name: 'Resident', exact: true }).press('Space');
  await expect(picker(page)).toContainText('Resident');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(members).toBeHidden();
  await expect(card(page, 'Admin')).toBeHidden();
  await expectAccessible(page);
});

test('a cold Home is drawn from one request, and makes one more', async ({ api, open }) => {
  const admin = await api.newAdmin();
  const page = await open(admin);
  await expect(card(page, 'Admin')).toBeVisible();

  const requested = () =>
    page.evaluate(() =>
      performance
        .getEntriesByType('resource')
        .map(({ name }) => new URL(name).pathname)
        .filter((path) => path.startsWith('/api/')),
    );
  await expect
    .poll(requested)
    .toEqual(['/api/me/memberships', `/api/associations/${admin.associationId}`]);
});

test('a notification arrives live, and opening it switches to its association', async ({
  api,
  open,
}) => {
  const { copou, resident, user } = await dualRoleUser(api);
  const page = await open(user);
  await page.getByRole('link', { name: 'Notifications, 1 unread' }).click();
  await page.getByRole('button', { name: 'Mark all as read' }).click();
  await expect(page.getByRole('button', { name: /^Unread/ })).toBeHidden();

  await copou.patch(`/memberships/${resident.membershipId}`, { role: 'admin' });
  const news = page.getByRole('button', { name: /^Unread.*Copou Park/ });
  await expect(news).toBeVisible();
  await expectAccessible(page);
  await news.click();

  await expect(picker(page)).toContainText('Copou Park');
  await expect(card(page, 'Admin')).toBeVisible();
  await expect(page.getByRole('link', { name: 'Notifications', exact: true })).toBeVisible();
});

test("a resident who opens an admin's link is not allowed", async ({ api, open }) => {
  const page = await open(await api.newResident(await api.newAdmin()), '/admin/members');
  await expect(page.getByRole('heading', { name: 'Not allowed' })).toBeVisible();
  await page.getByRole('link', { name: 'Go to Home' }).click();
  await expect(card(page, 'Parking')).toBeVisible();
});

test('the tab bar leads from the admin screens to any tab', async ({ api, open }) => {
  const page = await open(await api.newAdmin());
  await card(page, 'Admin').click();
  await card(page, 'Members').click();
  await expect(page.getByRole('heading', { name: 'Members' })).toBeVisible();

  await page.getByRole('link', { name: 'Settings' }).click();
  await expect(page).toHaveURL('/settings');
  await expect(page.getByRole('link', { name: 'Settings' })).toHaveAttribute(
    'aria-current',
    'page',
  );
});
