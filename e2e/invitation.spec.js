import { randomUUID } from 'node:crypto';
import jsQR from 'jsqr';
import { pdf } from 'pdf-to-img';
import sharp from 'sharp';
import { signInCodeIn } from '../dev/server/stand-ins/inbox.js';
import { expect, expectAccessible, test } from './support/journey.js';
import { press } from './support/locators.js';

const INVITE_CODE = /^[A-HJKMNP-Z2-9]{6}$/;
const MM_PER_POINT = 25.4 / 72;

const codeOn = (page) => page.getByRole('main').getByText(INVITE_CODE);

/** Prints the page that the app hands to the browser, and reads the sheet as a camera would. */
async function printPoster(page, button) {
  await press(page, button);
  const printer = await page.context().newPage();
  await printer.setContent(await page.locator('iframe').getAttribute('srcdoc'));
  await printer.evaluate(() => document.fonts.ready);
  const sheets = await pdf(await printer.pdf({ preferCSSPageSize: true }), { scale: 1 });
  const { data, info } = await sharp(await sheets.getPage(1))
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return {
    sheets: sheets.length,
    millimetres: [info.width, info.height].map((points) => Math.round(points * MM_PER_POINT)),
    link: jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data,
    text: await printer.locator('body').innerText(),
  };
}

test('registering an association makes its admin and an active code', async ({ api, open }) => {
  const founder = await api.signIn();
  const aboveKeyboard = { width: 390, height: 420 };
  const page = await open(founder, '/', { viewport: aboveKeyboard });
  await page.getByRole('link', { name: 'Register association' }).click();

  await page.getByLabel('Association name').fill('Grădina Copou');
  await press(page, 'Continue');
  await expect(page.getByLabel('Address of the complex')).toHaveAccessibleDescription(
    /fill this in/,
  );
  await expectAccessible(page);
  await page.getByLabel('Address of the complex').fill('Bd. Carol I 20, Iași');
  await page.getByLabel('Number of flats').fill('48');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await press(page, 'Continue');

  await expect(page.getByRole('heading', { name: 'Paying for parking' })).toBeInViewport();
  await expect(page.getByLabel('Price per month')).toHaveValue('50');
  await page.getByLabel('Price per month').fill('49,90');
  await page.getByLabel('IBAN').fill('ro49 aaaa 1b31 0075 9384 0000');
  await press(page, 'Back');
  await expect(page.getByLabel('Number of flats')).toHaveValue('48');
  await press(page, 'Continue');
  await expect(page.getByLabel('Price per month')).toHaveValue('49,90');
  await press(page, 'Continue');

  await page.getByLabel('Flat number').fill('ap. 07');
  await page.getByLabel('Stair').fill('b');
  await press(page, 'Register');

  await expect(page.getByRole('heading', { name: 'Invite residents' })).toBeVisible();
  const code = await codeOn(page).innerText();
  await expectAccessible(page);
  expect(await founder.read(`/invite-codes/${code}`)).toMatchObject({ name: 'Grădina Copou' });
  await press(page, 'Back');
  await expect(page.getByRole('button', { name: /Grădina Copou Admin/ })).toBeVisible();
  await expect(page.getByRole('link', { name: `Invite ${code}` })).toBeVisible();
  expect((await founder.read('/me/memberships')).items).toMatchObject([
    {
      unitLabel: 'Sc. B, ap. 7',
      association: { pricePerMonthRon: 49.9, iban: 'RO49AAAA1B31007593840000', unitCount: 48 },
    },
  ]);
});

test('the poster is one A4 page whose QR joins a newcomer, through sign-in', async ({
  api,
  open,
}) => {
  const admin = await api.newAdmin();
  const poster = await printPoster(await open(admin, '/admin/invite'), 'Export A4 poster');
  expect(poster).toMatchObject({ sheets: 1, millimetres: [210, 297] });
  for (const words of ['Teilor Residence', admin.inviteCode, 'Scanați codul', 'Scan the code']) {
    expect(poster.text).toContain(words);
  }

  const email = `${randomUUID()}@example.ro`;
  const page = await open(null, poster.link);
  await page.getByLabel('E-mail address').fill(email);
  await press(page, 'Send code');
  await expect(page.getByLabel('6-digit code').first()).toBeFocused();
  await page.keyboard.insertText(signInCodeIn((await api.mailer.messagesTo(email))[0]));
  await page.getByLabel('First and last name').fill('Radu Matei');
  await page.getByLabel('Phone').fill('0721234567');
  await press(page, 'Continue');

  const pending = () =>
    admin.read(`/associations/${admin.associationId}/memberships?filter=pending`);
  await expect(page.getByRole('heading', { name: 'Teilor Residence' })).toBeVisible();
  await expectAccessible(page);
  expect((await pending()).items).toEqual([]);
  await press(page, 'Join');
  await expect(page.getByRole('heading', { name: 'Documents' })).toBeVisible();
  expect((await pending()).items).toMatchObject([{ user: { name: 'Radu Matei' } }]);
});

test('the longest name and address stay text, on one page with a readable QR', async ({
  api,
  open,
}) => {
  const name = '</h1><b>Șoimii & "fiii"</b> '.padEnd(120, 'W');
  const admin = await api.newAdmin({ association: { name, complexAddress: 'Ж'.repeat(300) } });
  const page = await open(admin, '/admin/invite', { locale: 'ru-RU' });

  expect(await printPoster(page, 'Сохранить плакат A4')).toMatchObject({
    sheets: 1,
    link: expect.stringContaining(`/join/${admin.inviteCode}`),
    text: expect.stringContaining(name),
  });
});

test('a regenerated code joins, pending, and the old one is not valid', async ({
  api,
  open,
  errors,
}) => {
  errors.allow(/status of 400/);
  const admin = await api.newAdmin();
  const invite = await open(admin, '/admin/invite');
  await press(invite, 'Regenerate');
  await press(invite.getByRole('dialog'), 'Regenerate');
  await expect(codeOn(invite)).not.toHaveText(admin.inviteCode);
  const code = await codeOn(invite).innerText();
  await invite.getByRole('link', { name: 'Home' }).click();
  await expect(invite.getByRole('link', { name: `Invite ${code}` })).toBeVisible();

  const newcomer = await api.signIn();
  const page = await open(newcomer, `/join/${admin.inviteCode}`);
  await expect(page.getByRole('heading', { name: 'Code not valid' })).toBeVisible();
  await page.getByRole('link', { name: 'Enter another code' }).click();
  await page.getByLabel('Invite code').fill(admin.inviteCode);
  await press(page, 'Join');
  await expect(page.getByLabel('Invite code')).toHaveAccessibleDescription('Code not valid');
  await expectAccessible(page);
  await page.getByLabel('Invite code').fill(` ${code.slice(0, 3)}-${code.slice(3)}`.toLowerCase());
  await page.keyboard.press('Enter');

  await expect(page.getByRole('heading', { name: 'Documents' })).toBeVisible();
  expect((await newcomer.read('/me/memberships')).items).toMatchObject([{ status: 'pending' }]);
  await page.goto('/parking');
  await expect(page.getByText('Upload proof to unlock')).toBeVisible();
});

test('saving the settings keeps what another admin changed meanwhile', async ({ api, open }) => {
  const admin = await api.newAdmin();
  const path = `/associations/${admin.associationId}`;
  const page = await open(admin, '/admin/association');
  await page.getByLabel('Price per month').fill('62.5');
  await page.getByRole('radio', { name: 'The association' }).click();
  await page.getByLabel('Contact phone').fill('');

  await admin.patch(path, { iban: 'RO09BCYP0000001234567890' });
  await expect(page.getByLabel('IBAN')).toHaveValue('RO09 BCYP 0000 0012 3456 7890');
  await expectAccessible(page);
  await press(page, 'Save');

  await expect(page.getByText('Settings saved')).toBeVisible();
  expect(await admin.read(path)).toMatchObject({
    pricePerMonthRon: 62.5,
    billingMode: 'collective',
    contactPhone: null,
    iban: 'RO09BCYP0000001234567890',
  });
});
