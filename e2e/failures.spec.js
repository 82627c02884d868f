import { expect, expectAccessible, test } from './support/journey.js';

const EVERY_REQUEST = '**/api/**';

const refuse = (status, code) => (route) => route.fulfill({ status, json: { error: { code } } });
const offlineBar = (page) => page.getByRole('status').filter({ hasText: 'Offline' });

async function typeNewName(page, name) {
  await page.getByRole('button', { name: /^Ana Pop/ }).click();
  await page.getByLabel('First and last name').fill(name);
}

/** A resident's Home, on a device that has also seen and kept their notifications. */
async function usedDevice(api, open) {
  const page = await open(
    await api.newResident(await api.newAdmin(), { locale: 'en' }),
    '/notifications',
  );
  await expect
    .poll(() => page.evaluate(() => localStorage['ograda.cache']))
    .toContain('doc_decided');
  await expect
    .poll(() => page.evaluate(() => localStorage['ograda.cache']))
    .toContain('/me/memberships');
  return page;
}

test.beforeEach(({ errors }) => errors.allow(/Failed to load resource|WebSocket/));

test('a form is kept through a server error, and Retry saves it', async ({ api, open }) => {
  const ana = await api.signIn({ locale: 'en' });
  const page = await open(ana, '/settings');
  await typeNewName(page, 'Ana Popescu');

  await page.route('**/api/me', refuse(503, 'unavailable'));
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('alert')).toContainText('isn’t working right now');
  await expect(page.getByLabel('First and last name')).toHaveValue('Ana Popescu');
  await expect(offlineBar(page)).toBeHidden();

  await page.getByRole('alert').getByRole('button', { name: 'Dismiss' }).click();
  await expect(page.getByRole('alert')).toBeHidden();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('alert')).toBeVisible();

  await page.unroute('**/api/me');
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect((await ana.read('/me')).name).toBe('Ana Popescu');
});

test('a sheet asks before it drops what was typed', async ({ api, open }) => {
  const page = await open(await api.signIn(), '/settings');
  await typeNewName(page, 'Ana Popescu');

  await page.keyboard.press('Escape');
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(page.getByLabel('First and last name')).toHaveValue('Ana Popescu');

  await page.touchscreen.tap(200, 40);
  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test("a form asks before the browser's Back or a link drops what was typed", async ({
  api,
  open,
}) => {
  const page = await open(await api.signIn(), '/', { viewport: { width: 1280, height: 800 } });
  await page.getByRole('link', { name: 'Register association' }).click();
  await page.getByLabel('Association name').pressSequentially('Copou Park');

  await page.getByRole('link', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await page.goBack();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(page).toHaveURL('/register');
  await expect(page.getByLabel('Association name')).toHaveValue('Copou Park');

  await page.goBack();
  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(page.getByRole('link', { name: 'Register association' })).toBeVisible();
});

test('a 403 shows "Not allowed" in place of what was cached', async ({ api, open }) => {
  const page = await usedDevice(api, open);
  await page.route('**/api/notifications*', refuse(403, 'not_allowed'));
  await page.reload();

  await expect(page.getByRole('heading', { name: 'Not allowed' })).toBeVisible();
  await expect(page.getByText('You have full access')).toBeHidden();
  await expectAccessible(page);
});

test('with no way to the API, the app starts from what it has seen', async ({ api, open }) => {
  const page = await usedDevice(api, open);
  await page.route(EVERY_REQUEST, (route) => route.abort());
  await page.goto('/');

  await expect(offlineBar(page)).toBeVisible();
  await expect(page.getByText('Teilor Residence')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('link', { name: /^Notifications/ }).click();
  await expect(page.getByText('You have full access')).toBeVisible();

  await page.reload();
  await expect(page.getByText('You have full access')).toBeVisible();
});

test('a connection that carries nothing is offline until the API answers', async ({
  api,
  open,
}) => {
  const page = await usedDevice(api, open);
  let isDead = true;
  await page.route(EVERY_REQUEST, (route) => isDead || route.continue());
  let sockets = 0;
  await page.routeWebSocket(/socket\.io/, (socket) => {
    sockets += 1;
    if (!isDead) socket.connectToServer();
  });
  await page.clock.install();
  await page.goto('/settings');
  await expect.poll(() => sockets).toBeGreaterThan(0);
  await page.clock.runFor(15_000);
  await expect(offlineBar(page)).toBeVisible();

  await typeNewName(page, 'Ana Popescu');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('alert')).toContainText('You have no connection');

  isDead = false;
  await expect(offlineBar(page)).toBeHidden();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: /^Ana Popescu/ })).toBeVisible();
});
