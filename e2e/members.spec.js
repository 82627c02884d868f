import { text } from 'node:stream/consumers';
import { expect, expectAccessible, test } from './support/journey.js';
import { BLANK_PAGE } from './support/web-server.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const LAPTOP = { viewport: { width: 1280, height: 720 }, hasTouch: false };

const memberRows = (page) => page.locator('a[href^="/admin/members/"]:visible');

async function confirm(page, name) {
  await page.getByRole('button', { name }).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

/** Besides its admin: Andrei is paid up, Elena's month has run out and Ștefan has waited long. */
async function livedInAssociation(api) {
  api.clock.set(new Date(Date.now() - 45 * DAY_MS));
  const admin = await api.newAdmin();
  const andrei = await api.newResident(admin, { name: 'Andrei Dobre', unitLabel: 'Sc. B, ap. 31' });
  const elena = await api.newResident(admin, { name: 'Elena Neagu', phone: '0755 900 800' });
  const stefan = await api.newPending(admin, { name: 'Ștefan Țăranu' });
  const pay = ({ associationId, membershipId }, months) =>
    admin.post('/payments', {
      associationId,
      membershipId,
      months,
      method: 'cash',
      received: true,
    });
  await Promise.all([pay(andrei, 6), pay(elena, 1)]);
  api.clock.set(new Date());
  await andrei.post(`/memberships/${andrei.membershipId}/plates`, { number: 'B310ADB' });
  return { admin, andrei, elena, stefan, pay };
}

test('members are filtered with live counts and reasons, and found by any detail', async ({
  api,
  open,
}) => {
  const { admin, elena, pay } = await livedInAssociation(api);
  const page = await open(admin, '/admin');
  await page.getByRole('link', { name: '2 Needs contact' }).click();

  await expect(memberRows(page)).toHaveText([
    /Elena Neagu.*Expired \d+ days ago/,
    /Ștefan Țăranu.*Pending for 4\d days/,
  ]);
  await expect(page.getByRole('button', { name: 'Call Elena Neagu' })).toBeVisible();
  await expectAccessible(page);
  await pay(elena, 1);
  await expect(page.getByRole('radio', { name: 'Needs contact · 1' })).toBeChecked();
  await expect(memberRows(page)).toHaveText([/Ștefan/]);
  await page.getByRole('radio', { name: 'Subscription valid · 2' }).click();
  await expect(memberRows(page)).toHaveText([/Andrei/, /Elena/]);

  const search = page.getByRole('searchbox', { name: 'Name, flat, phone or plate' });
  await search.fill('stefan taranu');
  await page.getByRole('button', { name: 'Look among all members' }).click();
  await expect(memberRows(page)).toHaveText([/Ștefan/]);
  for (const [typed, found] of [
    ['b 310 adb', /Andrei/],
    ['0755 900', /Elena/],
    ['ap. 31', /Andrei/],
  ]) {
    await search.fill(typed);
    await expect(memberRows(page)).toHaveText([found]);
  }
});

test('on a laptop the members are a table that works from the keyboard, and export', async ({
  api,
  open,
}) => {
  const { admin } = await livedInAssociation(api);
  const page = await open(admin, '/admin/members', LAPTOP);
  await expect(page.getByRole('row', { name: 'Andrei Dobre' }).getByRole('cell')).toHaveText([
    /Andrei DobreSc\.\sB, ap\.\s31 · 07\d\d/,
    'B 310 ADB',
    /^Until/,
    '',
    '',
  ]);
  await expect(page.getByRole('button', { name: 'Call Andrei Dobre' })).toBeVisible();
  await expectAccessible(page);

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export' }).press('Enter');
  expect(await text(await (await download).createReadStream())).toContain('Ștefan Țăranu');

  const tabTo = (target) =>
    expect(async () => {
      await page.keyboard.press('Tab');
      expect(await target.evaluate((element) => element === document.activeElement)).toBe(true);
    }).toPass({ intervals: [0], timeout: 15_000 });
  await tabTo(page.getByRole('radio', { name: 'Expired' }));
  await page.keyboard.press('Space');
  await expect(page.getByRole('row')).toHaveText([/Why contact/, /Elena Neagu/]);
  await tabTo(page.getByRole('row', { name: 'Elena Neagu' }));
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: 'Elena Neagu' })).toBeVisible();
});

test('a resident without a smartphone is added by name, and gets a plate', async ({
  api,
  open,
}) => {
  const page = await open(await api.newAdmin(), '/admin/members');
  await page.getByRole('button', { name: 'Add resident' }).click();
  await page.getByLabel('First and last name').fill('Viorica Munteanu');
  await page.getByLabel('Phone (optional)').fill('0232 210 111');
  await page.getByLabel('Flat number').fill('a2/b/3');
  await expectAccessible(page);
  await page.getByRole('dialog').getByRole('button', { name: 'Add resident' }).click();

  await expect(page.getByRole('heading', { name: 'Viorica Munteanu' })).toBeVisible();
  await expect(page.getByText('Bl. A2, sc. B, ap. 3', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Add plate' }).click();
  await page.getByRole('dialog').getByRole('textbox').fill('is 09 vio');
  await page.keyboard.press('Enter');
  await expect(page.getByText('IS 09 VIO', { exact: true })).toBeVisible();

  await page.getByRole('button', { name: 'Change name or phone' }).click();
  await page.getByLabel('First and last name').fill('Viorica Olaru');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('heading', { name: 'Viorica Olaru' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Make admin' })).toBeHidden();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(memberRows(page).last()).toContainText([
    'Viorica OlaruBl. A2, sc. B, ap. 3 · No account',
  ]);
});

test('what an admin decides about members is in the history, with who did it', async ({
  api,
  open,
  errors,
}) => {
  errors.allow(/status of 409/);
  const { admin, elena, stefan } = await livedInAssociation(api);
  await api.newPending(admin, { name: 'Paul Trecător' });
  const page = await open(admin, `/admin/members/${admin.membershipId}`);
  await confirm(page, 'Take away admin rights');
  await expect(page.getByText('The association must keep an admin')).toBeVisible();

  await page.goto(`/admin/members/${stefan.membershipId}`);
  await confirm(page, 'Approve in person');
  await confirm(page, 'Make admin');
  await expect(page.getByText('Made an admin')).toBeVisible();

  await page.goto(`/admin/members/${elena.membershipId}`);
  await confirm(page, 'Remove member');
  await page.getByRole('link', { name: 'Paul Trecător' }).click();
  await confirm(page, 'Decline request');
  await expect(memberRows(page)).toHaveText([/Andrei/, /Ioana/, /Ștefan.*Admin/]);

  await page.goto('/admin/history');
  await expect(memberRows(page)).toContainText([
    /Paul Trecător.*Request to join declined.*by Ioana Marin/,
    /Elena Neagu.*Member removed.*by Ioana Marin/,
    /Ștefan Țăranu.*Made an admin/,
    /Ștefan Țăranu.*Member approved/,
  ]);
  await expectAccessible(page);
  await page.getByRole('link', { name: 'Member removed' }).click();
  await expect(page.getByText('No longer a member')).toBeVisible();
});

test('a list that was seen before loads on scroll, even with no idle time', async ({
  api,
  open,
}) => {
  const admin = await api.newAdmin();
  const list = `/associations/${admin.associationId}/memberships`;
  for (let flat = 10; flat <= 60; flat += 1) {
    await admin.post(list, { name: `Vecin ${flat}`, unitLabel: `Ap. ${flat}` });
  }
  const page = await open(admin, BLANK_PAGE, { hasTouch: false });
  // Chromium may give none for as long as a wheel turns.
  await page.addInitScript(() => (window.requestIdleCallback = () => 1));
  await page.goto('/admin/members');
  await page.getByRole('searchbox').fill('vecin 10');
  await expect(memberRows(page)).toHaveText([/Vecin 10/]);
  await page.getByRole('button', { name: 'Clear' }).click();

  await expect(async () => {
    await page.mouse.wheel(0, 1000);
    expect(await page.getByText('Vecin 60').count()).toBe(1);
  }).toPass({ intervals: [100], timeout: 30_000 });
});
