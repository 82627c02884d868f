import { SAMPLE_PDF, samplePicture } from '../packages/api/test/support/samples.js';
import { expect, expectAccessible, test } from './support/journey.js';

const LEASE = { name: 'contract.pdf', mimeType: 'application/pdf', buffer: SAMPLE_PDF };

async function choose(page, source, file) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: source }).click();
  await (await chooser).setFiles(file);
  await expect(page.getByRole('button', { name: 'Choose another file' })).toBeVisible();
}

const send = (page) => page.getByRole('button', { name: 'Send proof' }).click();

test('approving a proof, three taps from Home, tells the resident and unlocks Parking', async ({
  api,
  open,
}) => {
  const admin = await api.newAdmin();
  await api.newResident(admin, { name: 'Elena Neagu', unitLabel: 'scara B apartament 042' });
  const radu = await api.newPending(admin, { name: 'Radu Matei', unitLabel: null });
  const office = await open(admin);
  const page = await open(radu, '/documents');

  await send(page);
  await expect(page.getByRole('alert')).toHaveText([/flat’s number/, /Add a photo or a PDF/]);
  await expectAccessible(page);
  await page.getByLabel('Flat number').fill('42');
  await page.getByLabel('Stair').fill('b');
  const buffer = await samplePicture().png().toBuffer();
  await choose(page, 'Library', { name: 'deed.png', mimeType: 'image/png', buffer });
  await send(page);
  await expect(page.getByText('Being checked')).toBeVisible();

  await office.getByRole('link', { name: /Admin.*1 proof/ }).click();
  await expect(office.getByText('Sc. B, ap. 42')).toBeVisible();
  await expectAccessible(office);
  const file = office.waitForResponse(/\/documents\/.+\/file/);
  await office.getByRole('link', { name: 'Review: Radu Matei' }).click();
  await expect(office.getByAltText('Proof of ownership')).toHaveJSProperty('naturalWidth', 64);
  expect((await file).headers()['cache-control']).toBe('no-store');
  await expect(
    office.getByRole('link', { name: /Also lives in this flat Elena Neagu/ }),
  ).toBeVisible();
  await expectAccessible(office);
  await page.goto('/parking');
  await expect(page.getByText('Waiting for the administrator')).toBeVisible();
  await office.getByRole('button', { name: 'Approve', exact: true }).click();

  await expect(page.getByRole('button', { name: 'Add plate' })).toBeVisible();
  await page.goto('/notifications');
  await page.getByText('The administrator has approved you').click();
  await expect(page.getByRole('button', { name: /Proof of ownership.*Approved/ })).toBeVisible();
});

test('a rejection needs a reason, which the resident reads before sending another', async ({
  api,
  open,
  errors,
}) => {
  errors.allow(/status of 415/);
  const admin = await api.newAdmin();
  const radu = await api.newPending(admin);
  const page = await open(radu, '/documents');
  await page.getByRole('radio', { name: 'Tenancy' }).click();
  await choose(page, 'PDF file', { ...LEASE, buffer: Buffer.from('only a note') });
  await send(page);
  await expect(page.getByRole('alert')).toContainText('This kind of file isn’t accepted');
  await page.getByRole('button', { name: 'Choose another file' }).click();
  await choose(page, 'PDF file', LEASE);
  await send(page);

  const office = await open(admin, `/admin/members/${radu.membershipId}`);
  await expect(office.getByTitle('Proof of tenancy')).toHaveAttribute('src', /^blob:/);
  await office.getByRole('button', { name: 'Reject' }).click();
  await office.getByRole('button', { name: 'Reject proof' }).click();
  const reason = office.getByRole('textbox', { name: 'Reason' });
  await expect(reason).toHaveAccessibleDescription(/fill this in/);
  await office.getByRole('radio', { name: 'Another name' }).click();
  await expect(reason).toHaveValue('Your name is not on the document.');
  await reason.fill('The page with the signatures is missing.');
  await office.getByRole('button', { name: 'Reject proof' }).click();
  await expect(office.getByText('Not accepted')).toBeVisible();

  await expect(page.getByRole('status')).toContainText('The page with the signatures is missing.');
  await choose(page, 'PDF file', LEASE);
  await send(page);
  await expect(office.getByRole('button', { name: 'Approve', exact: true })).toBeVisible();
  expect(await radu.read(`/memberships/${radu.membershipId}`)).toMatchObject({ status: 'pending' });
});
