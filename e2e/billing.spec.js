import { recordCash, startTransfer, validToOf } from '../packages/api/test/support/payments.js';
import { expect, expectAccessible, test } from './support/journey.js';
import { press, shown } from './support/locators.js';

const LAPTOP = { viewport: { width: 1280, height: 800 } };

const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();
const payLink = (page) => page.getByRole('link', { name: 'Pay', exact: true });

let admin, ana;

test.beforeEach(async ({ api }) => {
  api.clock.set('2031-03-10T10:00:00Z');
  admin = await api.newAdmin({ association: { pricePerMonthRon: 49.9 } });
  ana = await api.newResident(admin, { unitLabel: 'Ap. 17' });
});

test('paying 3 months by card makes the subscription active until today + 3 months', async ({
  open,
}) => {
  const page = await open(ana, '/parking');
  await expect(shown(page, 'Not paid yet')).toBeVisible();
  await payLink(page).click();
  await choose(page, '3');
  await choose(page, /^Card/);
  await expect(shown(page, 'Covers parking until 10 June 2031')).toBeVisible();
  await expectAccessible(page);
  await press(page, /^Pay 149\.70/);

  await expect(page).toHaveURL('/parking');
  await expect(shown(page, 'Subscription · active')).toBeVisible();
  await expect(shown(page, 'Paid until 10 June 2031')).toBeVisible();
  expect(await validToOf(ana)).toBe('2031-06-10');
});

test('under collective billing a resident has no Pay button, and the admin pays for all flats', async ({
  api,
  open,
}) => {
  await api.newResident(admin, { unitLabel: 'Ap. 4' });
  const resident = await open(ana, '/parking');
  await expect(payLink(resident)).toBeVisible();

  const page = await open(admin, '/admin/billing');
  await page.getByRole('link', { name: /Each resident pays/ }).click();
  await choose(page, /^The association/);
  await press(page, 'Save');
  await expect(shown(resident, 'The association pays')).toBeVisible();
  await expect(payLink(resident)).toHaveCount(0);

  await page.getByRole('link', { name: 'Pay for all flats' }).click();
  await choose(page, '2');
  await expect(shown(page, /49\.90.RON × 2 months × 2 flats/)).toBeVisible();
  await expect(shown(page, 'Ap. 17')).toBeVisible();
  await expectAccessible(page);
  await choose(page, /^Bank transfer/);
  await press(page, 'Continue');
  await press(page, 'Confirm');
  await press(page, 'Yes, it is paid');
  await expect(shown(resident, 'Paid until 10 May 2031')).toBeVisible();
});

test('a transfer shows what to send, and stays on Parking until an admin confirms it', async ({
  open,
}) => {
  const desk = await open(admin, '/admin/billing', LAPTOP);
  const page = await open(ana, '/parking', { permissions: ['clipboard-read', 'clipboard-write'] });
  await payLink(page).click();
  await choose(page, /^Bank transfer/);
  await press(page, 'Get the transfer details');

  const copies = {
    Beneficiary: /^Teilor Residence$/,
    IBAN: /^RO49AAAA1B31007593840000$/,
    Amount: /^49\.90$/,
    Reference: /^OG\w{8}$/,
  };
  for (const [label, copy] of Object.entries(copies)) {
    await press(page, `Copy ${label}`);
    await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toMatch(copy);
  }
  await press(page, 'Done');
  await expect(page.getByRole('link', { name: /Transfer pending/ })).toBeVisible();

  await choose(desk, 'To confirm · 1');
  await expect(shown(desk, /^OG\w{8}$/)).toBeVisible();
  await expectAccessible(desk);
  await press(desk, 'Confirm · Ana Pop');
  await press(desk, 'Yes, it has arrived');
  await expect(shown(desk, 'Nothing to confirm')).toBeVisible();
  await expect(shown(page, 'Paid until 10 April 2031')).toBeVisible();
  await expect(page.getByRole('link', { name: /Transfer pending/ })).toHaveCount(0);
});

test('an admin is asked about a pending transfer, records cash, and reverses it', async ({
  open,
}) => {
  await recordCash(admin, ana);
  const page = await open(admin, `/admin/members/${ana.membershipId}`);
  await press(page, 'Record payment');
  await startTransfer(ana);
  await expect(shown(page, 'Is it this transfer?')).toBeVisible();
  await page.reload();
  await press(page, 'Record payment');
  await press(page, 'No, it is another payment');
  await choose(page, '2');
  await expect(page.getByRole('button', { name: /^Record 99\.80/ })).toBeDisabled();
  await choose(page, 'Cash');
  await press(page, /^Record 99\.80/);
  await expect(shown(page, 'Paid until 10 June 2031')).toBeVisible();

  await page.getByRole('link', { name: /99\.80/ }).click();
  await press(page, 'Reverse the payment');
  await page.getByLabel('Reason').fill('It was her neighbour');
  await press(page.getByRole('dialog'), 'Reverse the payment');
  await expect(shown(page, 'It no longer counts. The reason: It was her neighbour')).toBeVisible();
  expect(await validToOf(ana)).toBe('2031-04-10');
});

test('a purchase whose receipt is lost stays pending, and counts once the app is opened again', async ({
  open,
  errors,
}) => {
  errors.allow(/store-receipt/);
  const page = await open(ana, '/pay');
  await page.route('**/store-receipt', (route) => route.abort());
  await press(page, /^Pay 49\.90/);
  await expect(shown(page, /Please don’t pay again/)).toBeVisible();

  await page.unrouteAll();
  await page.goto('/parking');
  await expect(shown(page, 'Paid until 10 April 2031')).toBeVisible();
});
