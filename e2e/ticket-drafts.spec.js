import { signInCodeIn } from '../dev/server/stand-ins/inbox.js';
import { bodyOf } from '../packages/api/test/support/client.js';
import { expect, expectAccessible, test } from './support/journey.js';
import { sendTicketWithPhoto, ticketsFor } from './support/tickets.js';

const API = '**/api/**';

const isNewTicket = (request) => request.method() === 'POST' && request.url().endsWith('/tickets');

const draftRow = (page, name) => page.getByRole('button', { name });

/** A resident's list of tickets, once it has loaded. */
async function openTickets({ api, open }) {
  const admin = await api.newAdmin();
  const ana = await api.newResident(admin);
  const page = await open(ana, '/tickets');
  await expect(page.getByText('No tickets yet')).toBeVisible();
  return { admin, ana, page };
}

async function writeOffline(page, title) {
  await page.context().setOffline(true);
  await sendTicketWithPhoto(page, title);
  await expect(draftRow(page, title)).toContainText('Waiting for a connection');
}

async function signInAs(page, { mailer }, { email }) {
  await page.getByLabel('E-mail address').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  const box = page.getByRole('textbox', { name: '6-digit code' }).first();
  await box.waitFor();
  await box.fill(signInCodeIn((await mailer.messagesTo(email))[0]));
  await page.getByRole('navigation').getByRole('link', { name: 'Tickets' }).click();
}

async function askToSignOut(page) {
  await page.getByRole('link', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Sign out', exact: true }).click();
  return page.getByRole('dialog').getByRole('button', { name: 'Sign out' });
}

test.beforeEach(({ errors }) => errors.allow(/net::ERR_/));

test("a ticket written offline reaches the admin's list on reconnect", async ({ api, open }) => {
  const { admin, page } = await openTickets({ api, open });
  const office = await open(admin, '/admin/tickets');
  await writeOffline(page, 'Light out');
  await expectAccessible(page);
  await expect(office.getByText('No tickets yet')).toBeVisible();

  await page.getByRole('link', { name: 'Settings' }).click();
  await page.context().setOffline(false);
  await office.getByRole('link', { name: 'Light out' }).click();
  await expect(office.getByRole('img', { name: 'Photo 1' })).toHaveJSProperty('naturalWidth', 400);
});

test('three drafts survive a reload and arrive once each, though the first answer is lost', async ({
  api,
  open,
}) => {
  const { admin, page } = await openTickets({ api, open });
  const titles = ['Broken door', 'Lift stuck', 'Light out'];
  for (const title of titles) await writeOffline(page, title);

  // The page itself has to load, as a phone's app would. The API stays out of reach.
  let isCut = true;
  let sent = 0;
  await page.route(API, async (route) => {
    if (isCut) return route.abort();
    if (!isNewTicket(route.request()) || ++sent > 1) return route.continue();
    expect((await route.fetch()).status()).toBe(201);
    return route.abort();
  });
  await page.context().setOffline(false);
  await page.reload();
  await expect(page.getByRole('button', { name: '1 photo' })).toHaveCount(3);
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();

  isCut = false;
  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage).join()))
    .not.toContain('draft');
  expect(sent).toBe(4);
  const arrived = (await ticketsFor(admin)).map(({ title, photoPaths }) => [
    title,
    photoPaths.length,
  ]);
  expect(arrived.sort()).toEqual(titles.map((title) => [title, 1]));
});

test('a connection that carries nothing counts as none', async ({ api, open }) => {
  const { admin, page } = await openTickets({ api, open });
  let isDead = true;
  await page.route(API, (route) => isDead || route.continue());
  await page.clock.install();
  await Promise.all([page.waitForRequest(isNewTicket), sendTicketWithPhoto(page, 'Light out')]);
  await page.clock.runFor(15_000);
  await expect(draftRow(page, 'Light out')).toContainText('Waiting for a connection');

  isDead = false;
  await expect(page.getByRole('link', { name: 'Light out' })).toBeVisible();
  expect(await ticketsFor(admin)).toHaveLength(1);
});

test('a draft outlives its session, and goes out under nobody but its author', async ({
  api,
  open,
  errors,
}) => {
  errors.allow(/status of 401/);
  const { admin, ana, page } = await openTickets({ api, open });
  const neighbour = await api.newResident(admin);
  await writeOffline(page, 'Written by Ana');
  await bodyOf(ana.delete('/auth/session'));
  await page.context().setOffline(false);

  await signInAs(page, api, neighbour);
  await expect(page.getByText('No tickets yet')).toBeVisible();
  await sendTicketWithPhoto(page, 'Written next door');
  await expect(page.getByText('Ticket sent')).toBeVisible();
  expect(await ticketsFor(admin)).toMatchObject([{ title: 'Written next door' }]);
  await (await askToSignOut(page)).click();

  await signInAs(page, api, ana);
  await expect(page.getByRole('link', { name: 'Written by Ana' })).toBeVisible();
  expect((await ticketsFor(admin))[0]).toMatchObject({
    authorId: ana.id,
    photoPaths: { length: 1 },
  });
});

test('signing out warns of a draft, and then clears it', async ({ api, open }) => {
  const { admin, ana, page } = await openTickets({ api, open });
  await writeOffline(page, 'Light out');
  const confirm = await askToSignOut(page);
  await expect(page.getByText('1 ticket has not been sent yet.')).toBeVisible();
  await confirm.click();
  await expect(page.getByLabel('E-mail address')).toBeVisible();
  const kept = await page.context().storageState({ indexedDB: true });
  expect(JSON.stringify(kept)).not.toContain('draft');

  await page.context().setOffline(false);
  await page.reload();
  await signInAs(page, api, ana);
  await expect(page.getByText('No tickets yet')).toBeVisible();
  expect(await ticketsFor(admin)).toEqual([]);
});

test('a refused draft stays with its reason, to be edited or discarded', async ({
  api,
  open,
  errors,
}) => {
  errors.allow(/status of 40[34]/);
  const { admin, ana, page } = await openTickets({ api, open });
  await writeOffline(page, 'Light out');
  await writeOffline(page, 'Never mind');
  await bodyOf(admin.delete(`/memberships/${ana.membershipId}`));
  await page.context().setOffline(false);
  await expect(draftRow(page, 'You are no longer a member')).toHaveCount(2);

  await api.newResident(admin, { user: ana });
  await page.reload();
  await expect(page.getByRole('link', { name: 'New ticket' })).toBeVisible();
  await draftRow(page, 'Never mind').click();
  await page.getByRole('button', { name: 'Discard draft' }).click();
  await page
    .getByLabel('Discard this draft?')
    .getByRole('button', { name: 'Discard draft' })
    .click();

  await draftRow(page, 'Light out').click();
  await page.getByRole('link', { name: 'Edit' }).click();
  await page.getByLabel('Title').fill('Still dark');
  await page.getByRole('button', { name: 'Send ticket' }).click();
  await expect(page.getByRole('link', { name: 'Still dark' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Drafts' })).toBeHidden();
  expect(await ticketsFor(admin)).toMatchObject([
    { title: 'Still dark', photoPaths: { length: 1 } },
  ]);
});
