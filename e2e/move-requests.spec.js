import { unreadKindsOf } from '../packages/api/test/support/notices.js';
import { postPlate } from '../packages/api/test/support/parking.js';
import { expect, expectAccessible, test } from './support/journey.js';

async function askFor(page, plate) {
  await page.getByLabel('That car’s plate').fill(plate);
  await page.getByRole('button', { name: 'Ask to move it' }).click();
}

test('a blocked resident gets "On my way", and only the admin sees who is who', async ({
  api,
  open,
}) => {
  const admin = await api.newAdmin();
  const elena = await api.newResident(admin, { name: 'Elena Neagu' });
  const mihai = await api.newResident(admin, { name: 'Mihai Voicu' });
  await postPlate(mihai, 'B123ABC');
  const owner = await open(mihai);
  const asker = await open(elena);

  await asker.getByRole('link', { name: 'A car is blocking me' }).click();
  await askFor(asker, 'b 123 abc');
  await expect(asker.getByText('Waiting for an answer')).toBeVisible();

  await owner.getByRole('link', { name: 'A car is blocking me' }).click();
  await expect(owner.getByRole('main').getByText('Your car is blocking a neighbour')).toBeVisible();
  await expectAccessible(owner);
  await owner.getByRole('button', { name: 'On my way' }).click();
  await expect(asker.getByRole('main').getByText('The driver is on the way')).toBeVisible();
  await expect(asker.getByText('Mihai')).toHaveCount(0);
  await expect(owner.getByText('Elena')).toHaveCount(0);
  for (const person of [mihai, elena]) {
    await expect.poll(() => unreadKindsOf(person)).not.toContain('move_request');
  }

  const laptop = await open(admin, '/move-requests', { viewport: { width: 1280, height: 800 } });
  await expect(laptop.getByRole('button', { name: 'Call Elena Neagu' })).toBeVisible();
  await expect(laptop.getByRole('button', { name: 'Call Mihai Voicu' })).toBeVisible();
  await expectAccessible(laptop);
});

test("one's own car and an unknown one each get their next step", async ({ api, open, errors }) => {
  errors.allow(/status of 400/);
  const ana = await api.newResident(await api.newAdmin());
  await postPlate(ana, 'B123ABC');
  const page = await open(ana, '/move-requests');

  await askFor(page, 'B123ABC');
  await expect(page.getByRole('alert')).toHaveText(/one of your own cars/);
  await askFor(page, 'CJ99XYZ');
  await expect(page.getByText('No resident or guest here has this plate')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Call the administrator' })).toBeVisible();
  await expect(page.getByLabel('That car’s plate')).toBeEmpty();
  await expectAccessible(page);
});
