import { bodyOf } from '../packages/api/test/support/client.js';
import { requestPass } from '../packages/api/test/support/passes.js';
import { expect, expectAccessible, test } from './support/journey.js';
import { shown } from './support/locators.js';

const NEXT_YEAR = new Date().getFullYear() + 1;

const issued = (host, fields) => bodyOf(requestPass(host, new Date(), fields));
const passesOf = async (host) =>
  (await host.read(`/associations/${host.associationId}/passes`)).items;
const button = (page, name) => page.getByRole('button', { name });

async function enterGuest(page, plate, name) {
  await page.getByRole('textbox', { name: 'Plate' }).fill(plate);
  await page.getByLabel('Guest’s name').fill(name);
}

async function pick(page, edge, day, time) {
  await button(page, edge).click();
  await page.getByLabel('Date').fill(`${NEXT_YEAR}-${day}`);
  await page.getByLabel('Time').fill(time);
  await button(page, 'Done').click();
}

test('a pass of 80 hours shows an error, and a fourth pass is refused', async ({
  api,
  open,
  errors,
}) => {
  errors.allow(/status of 409/);
  const host = await api.newResident(await api.newAdmin());
  for (const plate of ['B11AAA', 'B22BBB', 'B33CCC']) await issued(host, { plate });
  const page = await open(host, '/guests');
  await expect(page.getByText('Your passes · 3 of 3')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('link', { name: 'New pass' }).click();
  await enterGuest(page, 'is 44 dan', 'Dan');
  await pick(page, /^Start/, '06-10', '10:00');
  await pick(page, /^End/, '06-13', '18:00');
  await button(page, 'Create pass').click();
  await expect(page.getByRole('alert')).toHaveText(/A pass lasts at most 72 hours/);
  await expectAccessible(page);

  await page.getByRole('radio', { name: '3 days' }).click();
  await button(page, 'Create pass').click();
  await expect(page.getByRole('alert')).toHaveText(/at most 3 passes/);
  await expect(page.getByLabel('Guest’s name')).toHaveValue('Dan');
  expect(await passesOf(host)).toHaveLength(3);
});

test('a recent guest has a pass in four taps, to be shared and cancelled', async ({
  api,
  open,
}) => {
  const host = await api.newResident(await api.newAdmin());
  const earlier = await issued(host, { plate: 'BV21MAM', guestName: 'Mama' });
  await host.post(`/passes/${earlier.id}/revoke`);
  const page = await open(host, '/', { permissions: ['clipboard-read', 'clipboard-write'] });

  await page
    .getByRole('link', { name: /^Guests/ })
    .first()
    .click();
  await page.getByRole('link', { name: 'New pass' }).click();
  await button(page, /Mama/).click();
  await button(page, 'Create pass').click();
  await expect(shown(page, 'Recognised by the gate')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Share with your guest').click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toMatch(/Address: Strada Teilor 12, Iași\nCar: BV 21 MAM\nFrom: .+ \d\d:\d\d\nUntil: /);

  await button(page, 'Cancel pass').click();
  await button(page.getByRole('dialog'), 'Cancel pass').click();
  await expect(shown(page, /^Cancelled$/)).toBeVisible();
  await expect(button(page, 'Share with your guest')).toBeHidden();
});

test('a phone abroad shows Romanian time too, and no pass is made offline', async ({
  api,
  open,
  errors,
}) => {
  errors.allow(/ERR_INTERNET_DISCONNECTED/);
  const host = await api.newResident(await api.newAdmin());
  const page = await open(host, '/passes/new', { timezoneId: 'Europe/London' });
  await enterGuest(page, 'IS44DAN', 'Dan');
  await pick(page, /^Start/, '06-10', '23:30');
  await expect(button(page, /^Start/)).toHaveText(/23:30.*In Romania: 11 June.*01:30/);

  await page.context().setOffline(true);
  await expect(page.getByText('A pass can’t be created offline')).toBeVisible();
  await expect(button(page, 'Create pass')).toBeDisabled();
  await page.context().setOffline(false);
  await button(page, 'Create pass').click();
  await expect(shown(page, 'Scheduled')).toBeVisible();
  expect(await passesOf(host)).toMatchObject([
    { startsAt: `${NEXT_YEAR}-06-10T22:30:00.000Z`, endsAt: `${NEXT_YEAR}-06-11T22:30:00.000Z` },
  ]);
});

test('an admin finds a pass and revokes it, and its issuer sees that at once', async ({
  api,
  open,
}) => {
  const admin = await api.newAdmin();
  const host = await api.newResident(admin);
  await issued(host, { plate: 'B902FIX', guestName: 'Plumber' });
  const { id } = await issued(host);
  const phone = await open(host, `/passes/${id}`);
  const laptop = await open(admin, '/admin/passes', { viewport: { width: 1280, height: 800 } });
  await expect(laptop.getByRole('row', { name: /Plumber/ })).toBeVisible();
  await expectAccessible(laptop);

  await laptop.getByRole('searchbox').fill('is 44');
  await expect(laptop.getByText('Plumber')).toBeHidden();
  await button(laptop, 'Revoke').click();
  await button(laptop.getByRole('dialog'), 'Revoke').click();
  await expect(laptop.getByRole('row', { name: /Dan.*Revoked/ })).toBeVisible();
  await expect(phone.getByText('The administrator revoked this pass')).toBeVisible();
});
