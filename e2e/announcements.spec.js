import { unreadKindsOf } from '../packages/api/test/support/notices.js';
import { expect, expectAccessible, test } from './support/journey.js';

test("an announcement appears on a resident's screen, and goes when taken down", async ({
  api,
  open,
}) => {
  const admin = await api.newAdmin();
  const ana = await api.newResident(admin);
  const reader = await open(ana, '/announcements');
  await expect(reader.getByText('No announcements yet')).toBeVisible();

  const writer = await open(admin, '/announcements');
  await writer.getByRole('button', { name: 'New announcement' }).click();
  await writer.getByLabel('Title').fill('No water on Friday');
  await writer.getByRole('button', { name: 'Publish' }).click();
  await expect(writer.getByRole('alert')).toHaveText('Please fill this in.');
  await expectAccessible(writer);
  await writer.getByLabel('Text').fill('From 9 to 14, in <b>all</b> stairs.');
  await writer.getByRole('button', { name: 'Publish' }).click();

  await expect(reader.getByText('From 9 to 14, in <b>all</b> stairs.')).toBeVisible();
  await expect(reader.getByRole('button', { name: /New announcement|Take down/ })).toHaveCount(0);
  await expectAccessible(reader);
  await expect.poll(() => unreadKindsOf(ana)).toEqual(['doc_decided']);

  await writer.getByRole('button', { name: 'Take down “No water on Friday”' }).click();
  await writer.getByRole('dialog').getByRole('button', { name: 'Take down' }).click();
  await expect(reader.getByText('No announcements yet')).toBeVisible();
});
