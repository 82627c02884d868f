import {
  recordCash,
  startTransfer,
  subscriptionOf,
} from '../packages/api/test/support/payments.js';
import { sampleStatement, statementOf } from '../packages/api/test/support/statements.js';
import { expect, expectAccessible, test } from './support/journey.js';

const today = () => new Date().toISOString().slice(0, 10);

async function chooseStatement(page, button, buffer) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: button }).click();
  await (await chooser).setFiles({ name: 'extras.csv', mimeType: 'text/csv', buffer });
}

test('a month’s transfers are confirmed in five taps, and the rest by hand', async ({
  api,
  open,
}) => {
  const admin = await api.newAdmin();
  const ana = await api.newResident(admin, { name: 'Ana Pop' });
  const dan = await api.newResident(admin, { name: 'Dan Țăranu' });
  const { reference } = await startTransfer(ana, { months: 3 });
  await startTransfer(dan, { months: 2 });
  const statement = statementOf([
    [today(), '150,00', `parcare ${reference}`, 'POP ANA'],
    [today(), '50,00', reference, 'POP ANA'],
    [today(), '300,00', `intretinere ${reference}`, 'POP ANA'],
    [today(), '100,00', 'parcare doua luni', 'TARANU DAN MIHAI'],
  ]);

  const page = await open(admin, '/');
  await page
    .getByRole('main')
    .getByRole('link', { name: /^Admin/ })
    .click();
  await page.getByRole('link', { name: 'Who has paid?' }).click();
  await chooseStatement(page, 'Choose statement', statement);
  await expect(page.getByText('3 payments are ready to confirm')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: /Renewal · 6 months/ }).click();
  await page.getByRole('button', { name: 'Leave out' }).click();
  await page.getByRole('button', { name: 'Confirm 2 payments' }).click();
  await expect(page.getByText('2 payments confirmed')).toBeVisible();
  const paid = await ana.read(`/memberships/${ana.membershipId}/payments`);
  expect(paid.items).toMatchObject(
    [50, 150].map((amountRon) => ({ amountRon, status: 'succeeded' })),
  );

  await page.getByRole('button', { name: /TARANU DAN MIHAI/ }).click();
  await page.getByRole('button', { name: 'Record for a member' }).click();
  await page.getByRole('button', { name: /Dan Țăranu/ }).click();
  await page.getByRole('radio', { name: 'Yes, it is that one' }).click();
  await page.getByRole('button', { name: /Record 100\sRON/ }).click();
  await expect(page.getByText('1 transfer is left to check')).toBeVisible();
  expect((await subscriptionOf(dan)).status).toBe('active');
});

test('on a laptop, a file that cannot be read says why, and the next is a table', async ({
  api,
  open,
  errors,
}) => {
  errors.allow(/status of 400/);
  const viewport = { width: 1280, height: 800 };
  const page = await open(await api.newAdmin(), '/admin/statement', { viewport });

  await chooseStatement(page, 'Choose statement', sampleStatement('raiffeisen.xls'));
  await expect(page.getByText(/save it as \.xlsx or \.csv/)).toBeVisible();
  await chooseStatement(page, 'Choose another file', statementOf([[today(), '1.200', 'parcare']]));
  await expect(page.getByText('On line 2, “1.200” could have thousands')).toBeVisible();

  await chooseStatement(page, 'Choose another file', sampleStatement('raiffeisen.xlsx'));
  const row = page.getByRole('row', { name: /COȘOVEANU MATEI/ });
  await expect(row).toContainText(/1,560\.50\sRON/);
  await expectAccessible(page);
  await row.press('Enter');
  await expect(page.getByRole('button', { name: 'Record for a member' })).toBeVisible();
});

test('the admin says whether a transfer is the money recorded as cash', async ({
  api,
  open,
  errors,
}) => {
  errors.allow(/status of 400/);
  const admin = await api.newAdmin();
  const ana = await api.newResident(admin, { name: 'Ana Pop' });
  await recordCash(admin, ana);
  const page = await open(admin, '/admin/statement');
  const lines = ['POP ANA', 'POP'].map((payer) => [today(), '50,00', 'parcare', payer]);
  await chooseStatement(page, 'Choose statement', statementOf(lines));

  await page.getByRole('button', { name: /Recorded as cash\?/ }).click();
  await page.getByRole('button', { name: 'Say which it is' }).click();
  await page.getByRole('radio', { name: 'Yes, add nothing' }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Mark as checked' }).click();
  await expect(page.getByText('1 transfer is left to check')).toBeVisible();

  await recordCash(admin, ana);
  await page.getByRole('button', { name: /No reference/ }).click();
  await page.getByRole('button', { name: 'Record for a member' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Ana Pop/ })
    .click();
  await page.getByRole('button', { name: /Record 50\sRON/ }).click();
  await page.getByRole('radio', { name: 'No, it is a different payment' }).click();
  await page.getByRole('button', { name: /Record 50\sRON/ }).click();
  await expect(page.getByText('Everything in this statement is confirmed')).toBeVisible();
  const { items } = await ana.read(`/memberships/${ana.membershipId}/payments`);
  expect(items.map(({ method }) => method)).toEqual(['transfer', 'cash', 'cash']);
});
