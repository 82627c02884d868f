import { randomUUID } from 'node:crypto';
import { signInCodeIn } from '../dev/server/stand-ins/inbox.js';
import { expect, expectAccessible, test } from './support/journey.js';

const heading = (page, name) => page.getByRole('heading', { name });

async function askForCode(page, api, email) {
  await page.getByLabel('E-mail address').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByLabel('6-digit code').first()).toBeFocused();
  return signInCodeIn((await api.mailer.messagesTo(email))[0]);
}

test('a newcomer pastes the code, fills in a profile and lands on the link that they opened', async ({
  api,
  open,
}) => {
  const page = await open(null, '/settings');
  await expect(heading(page, 'Sign in')).toBeVisible();
  await expectAccessible(page);

  const code = await askForCode(page, api, `${randomUUID()}@example.ro`);
  await expectAccessible(page);
  await page.keyboard.insertText(` ${code.slice(0, 3)} ${code.slice(3)} `);

  await expect(heading(page, 'Welcome to Ograda')).toBeVisible();
  await page.reload();
  await page.getByLabel('First and last name').fill('Ștefan Țăranu');
  await page.getByLabel('Phone').fill('0721');
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByLabel('Phone')).toHaveAccessibleDescription(/Enter a number like/);
  await expectAccessible(page);
  await page.getByLabel('Phone').fill('0721.234.567');
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByRole('button', { name: /Ștefan Țăranu.*0721 234 567/ })).toBeVisible();
  await expect(page).toHaveTitle('Settings · Ograda');
  await page.getByRole('link', { name: 'Home' }).click();
  await expect(page.getByRole('link', { name: 'Join with code / scan QR' })).toBeVisible();
  await expect(page.getByRole('link', { name: 'Register association' })).toBeVisible();
  await expectAccessible(page);
});

test('after a wrong code, the right one can be typed straight away', async ({
  api,
  open,
  errors,
}) => {
  errors.allow(/status of 400/);
  const { email } = await api.signIn();
  const page = await open(null);
  const code = await askForCode(page, api, email);

  await page.keyboard.type(code === '111111' ? '222222' : '111111');
  await expect(page.getByRole('alert')).toContainText('Code not valid');
  await page.keyboard.type(code);
  await expect(heading(page, /, Ana$/)).toBeVisible();
});

test('a session that was ended elsewhere returns to Sign in', async ({ api, open, errors }) => {
  errors.allow(/status of 401/);
  const ana = await api.signIn();
  await ana.delete('/auth/session');

  const page = await open(ana);
  await expect(heading(page, 'Sign in')).toBeVisible();
  expect(await page.evaluate(() => localStorage.getItem('ograda.session'))).toBeNull();
});

test("signing out leaves nothing for the device's next user", async ({ api, open, errors }) => {
  errors.allow(/status of 401/);
  const [admin, next] = await Promise.all([api.newAdmin(), api.signIn({ name: 'Radu Matei' })]);
  const page = await open(admin, '/settings');
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(stored).toContain('Teilor Residence');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await page.keyboard.insertText(await askForCode(page, api, next.email));

  await expect(heading(page, /, Radu$/)).toBeVisible();
  await expect(page.getByText('Teilor Residence')).toHaveCount(0);
  expect(await stored()).not.toMatch(/Teilor|Ioana/);
  expect((await admin.get('/me')).status).toBe(401);
});
