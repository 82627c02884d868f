import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import qrcode from 'qrcode';
import sharp from 'sharp';
import { chromiumOptions } from './support/chromium.js';
import { expect, expectAccessible, test } from './support/journey.js';

const FOOTAGE = join(tmpdir(), `ograda-camera-${process.pid}.mjpeg`);

// One after the other, so that they share the browser that has a camera.
test.describe.configure({ mode: 'default' });

test.use({
  launchOptions: chromiumOptions([
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${FOOTAGE}`,
    '--deny-permission-prompts',
  ]),
});

test.afterEach(() => rm(FOOTAGE, { force: true }));

/** What the camera will see when it is next opened. */
const holdUpQr = async (text) =>
  sharp(await qrcode.toBuffer(text, { width: 480 }))
    .jpeg()
    .toFile(FOOTAGE);

test('scanning the poster joins, and another QR code does not', async ({ api, open, baseURL }) => {
  const admin = await api.newAdmin();
  await holdUpQr('https://example.com/menu');
  const page = await open(await api.signIn(), '/join', { permissions: ['camera'] });
  const scan = page.getByRole('button', { name: 'Scan the QR code' });
  const decoders = () =>
    page.evaluate(() =>
      performance
        .getEntriesByType('resource')
        .flatMap(({ name }) => (/\.wasm/.test(name) ? name : [])),
    );

  await expect(scan).toBeVisible();
  expect(await decoders()).toEqual([]);
  await scan.click();
  await expect(page.getByText('This is not an Ograda code')).toBeVisible();
  expect(await decoders()).toEqual([expect.stringContaining(baseURL)]);
  await page.getByRole('button', { name: 'Close' }).click();

  await holdUpQr(`${baseURL}/join/${admin.inviteCode}`);
  await scan.click();
  await expect(page.getByRole('heading', { name: 'Documents' })).toBeVisible();
  await expect(page.getByText('Teilor Residence')).toBeVisible();
});

test('with the camera denied, the code is typed', async ({ api, open }) => {
  const admin = await api.newAdmin();
  await holdUpQr(admin.inviteCode);
  const page = await open(await api.signIn(), '/join');

  await page.getByRole('button', { name: 'Scan the QR code' }).click();
  await expect(page.getByText('Type the code from the poster instead')).toBeVisible();
  await expect(page.getByLabel('Invite code')).toBeFocused();
  await expectAccessible(page);
  await page.keyboard.type(`${admin.inviteCode}\n`);
  await expect(page.getByRole('heading', { name: 'Documents' })).toBeVisible();
});
