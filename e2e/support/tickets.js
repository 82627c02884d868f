import { samplePicture } from '../../packages/api/test/support/samples.js';
import { expect } from './journey.js';

export const aPhoto = async () => ({
  name: 'ramp.jpg',
  mimeType: 'image/jpeg',
  buffer: await samplePicture(640, 480).jpeg().toBuffer(),
});

export async function attachPhotos(page, files) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose photos' }).click();
  await (await chooser).setFiles(files);
}

/** From the list of tickets to a form that is filled in. */
export async function beginTicket(page, title) {
  await page.getByRole('link', { name: 'New ticket' }).click();
  await page.getByLabel('Title').fill(title);
  await page.getByLabel('Description').fill('Dark since Monday.');
}

export async function sendTicketWithPhoto(page, title) {
  await beginTicket(page, title);
  await attachPhotos(page, await aPhoto());
  await expect(page.getByText('1 of 4 photos')).toBeVisible();
  await page.getByRole('button', { name: 'Send ticket' }).click();
}

/** The association's tickets as the API holds them, newest first. */
export const ticketsFor = async (admin) =>
  (await admin.read(`/associations/${admin.associationId}/tickets?scope=all`)).items;
