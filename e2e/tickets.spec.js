import sharp from 'sharp';
import { bodyOf } from '../packages/api/test/support/client.js';
import { samplePicture } from '../packages/api/test/support/samples.js';
import { postTicket } from '../packages/api/test/support/tickets.js';
import { expect, expectAccessible, test } from './support/journey.js';
import { aPhoto, attachPhotos, beginTicket, ticketsFor } from './support/tickets.js';

const LAPTOP = { viewport: { width: 1280, height: 800 }, hasTouch: false };

async function write(page, words) {
  await page.getByLabel('Write a message').fill(words);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(page.getByLabel('Write a message')).toHaveValue('');
}

async function setStatus(page, name) {
  await page.getByRole('button', { name: 'Change status' }).click();
  await page.getByRole('dialog').getByRole('radio', { name }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('a ticket carries its place, and its photo upright and without GPS', async ({ api, open }) => {
  const admin = await api.newAdmin();
  const page = await open(
    await api.newResident(admin),
    '/tickets/new?title=B%20123%20ABC&description=The%20gate%20stays%20shut.',
    { geolocation: { latitude: 47.1585, longitude: 27.6014 }, permissions: ['geolocation'] },
  );
  const sideways = await samplePicture(3000, 1500)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '47/1 9/1 30/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  await attachPhotos(page, [{ ...(await aPhoto()), buffer: sideways }, await aPhoto()]);
  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(page.getByText('47.15850, 27.60140')).toBeVisible();
  await expect(page.getByText('2 of 4 photos')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Send ticket' }).click();

  await page.getByRole('link', { name: 'B 123 ABC' }).click();
  await page.getByRole('button', { name: 'Photo 1' }).click();
  const shown = page.getByRole('dialog').getByRole('img');
  await expect(shown).toHaveJSProperty('naturalHeight', 2048);
  await page.getByRole('button', { name: 'Zoom in' }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Next photo' }).click();
  await expect(shown).toHaveJSProperty('naturalHeight', 480);

  const [ticket] = await ticketsFor(admin);
  expect(ticket).toMatchObject({ description: 'The gate stays shut.', lat: 47.1585, lng: 27.6014 });
  const { width, height, exif } = await sharp(await admin.read(ticket.photoPaths[0])).metadata();
  expect([width, height, exif]).toEqual([1024, 2048, undefined]);
});

test('the form says what it cannot take, and keeps what was typed', async ({ api, open }) => {
  const admin = await api.newAdmin();
  const page = await open(await api.newResident(admin), '/tickets', { permissions: [] });
  const photo = await aPhoto();
  await beginTicket(page, ' ');
  await page.getByRole('button', { name: 'Send ticket' }).click();
  await expect(page.getByText('Please fill this in.')).toBeVisible();
  await page.getByLabel('Title').fill('Light out');

  await attachPhotos(page, Array(5).fill(photo));
  await expect(page.getByText('A ticket takes at most 4 photos.')).toBeVisible();
  await attachPhotos(page, { ...photo, buffer: Buffer.from('just text') });
  await expect(page.getByText('This can’t be opened as a photo.')).toBeVisible();
  await attachPhotos(page, Array(4).fill(photo));
  await expect(page.getByRole('button', { name: 'Choose photos' })).toBeHidden();
  await page.getByRole('button', { name: 'Remove Photo 2' }).click();
  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(page.getByText('Ograda is not allowed to use your location.')).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await page.getByRole('button', { name: 'Send ticket' }).click();
  await expect(page.getByRole('link', { name: 'Light out' })).toBeVisible();
  await expectAccessible(page);
  expect(await ticketsFor(admin)).toMatchObject([{ lat: null, photoPaths: { length: 3 } }]);
});

test('a reply and a status reach the other browser, also after its socket dropped', async ({
  api,
  open,
}) => {
  const admin = await api.newAdmin();
  const ana = await api.newResident(admin);
  const { id } = await bodyOf(postTicket(ana));

  const resident = await open(ana, 'about:blank');
  const sockets = [];
  let isCut = false;
  await resident.routeWebSocket(/socket\.io/, (socket) => {
    if (isCut) return socket.close();
    socket.connectToServer();
    sockets.push(socket);
  });
  await resident.goto(`/tickets/${id}`);

  const office = await open(admin, '/admin/tickets', LAPTOP);
  await office.getByRole('row', { name: '10 days to answer' }).click();
  await expect(office.getByText('Nobody has replied yet.')).toBeVisible();
  await write(resident, 'The one by the lift flickers too.');
  await expect(office.getByText('The one by the lift flickers too.')).toBeVisible();

  await office.getByLabel('Write a message').fill('The electrician comes on Friday.');
  await office.keyboard.press('Enter');
  await expect(resident.getByText('The electrician comes on Friday.')).toBeVisible();
  await setStatus(office, 'In progress');
  await expect(resident.getByText('marked as in progress')).toBeVisible();
  await expect.poll(async () => (await ana.read(`/tickets/${id}`)).hasUnreadReply).toBe(false);
  await expectAccessible(resident);

  isCut = true;
  await Promise.all(sockets.map((socket) => socket.close()));
  await write(office, 'The lamp is new.');
  await setStatus(office, 'Closed');
  isCut = false;
  await expect(resident.getByText('The lamp is new.')).toBeVisible();
  await expect(resident.getByText('This ticket is closed.')).toBeVisible();
  await expect(resident.getByLabel('Write a message')).toBeHidden();

  await office.getByRole('button', { name: 'Reopen' }).click();
  await expect(resident.getByLabel('Write a message')).toBeVisible();
});

test('a long thread opens at its end, and keeps a message through a server error', async ({
  api,
  open,
  errors,
}) => {
  errors.allow(/status of 503/);
  const admin = await api.newAdmin();
  const { id } = await bodyOf(postTicket(admin));
  for (let number = 1; number <= 55; number += 1) {
    await bodyOf(admin.post(`/tickets/${id}/messages`, { body: `Note ${number}.` }));
  }
  const page = await open(admin, `/tickets/${id}`);
  await expect(page.getByText('Note 55.')).toBeInViewport();

  const failPosts = (route) =>
    route.request().method() === 'POST' ? route.fulfill({ status: 503 }) : route.fallback();
  await page.route('**/messages', failPosts);
  await page.getByLabel('Write a message').fill('Ordered a lamp.');
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await page.unroute('**/messages');
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByRole('log').getByText('Ordered a lamp.')).toBeInViewport();

  await page.getByRole('button', { name: 'Show earlier messages' }).click();
  await expect(page.getByText('Note 1.')).toBeVisible();
});

test("an admin filters tickets, and sees what is left of the law's 10 days", async ({
  api,
  open,
}) => {
  const admin = await api.newAdmin();
  const ana = await api.newResident(admin);
  const year = new Date().getFullYear() - 1;
  const reportOn = (day, title) => {
    api.clock.set(`${year}-02-${day}T10:00:00Z`);
    return bodyOf(postTicket(ana, { title }));
  };
  await reportOn('01', 'Leak in the cellar');
  await reportOn('05', 'Lift stuck');
  const { id } = await reportOn('13', 'Loose handle');
  await bodyOf(admin.patch(`/tickets/${id}`, { status: 'resolved' }));

  const page = await open(admin, '/admin/tickets');
  await expect(page.getByRole('link', { name: 'Leak in the cellar' })).toContainText(
    '2 days overdue',
  );
  await expect(page.getByRole('link', { name: 'Lift stuck' })).toContainText('2 days to answer');
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Resolved · 1' }).click();
  await expect(page.getByRole('link', { name: 'Ana Pop' })).toHaveText([/Loose handle/]);
});

test('offline, a listed ticket opens whole and as last seen, and an unseen filter shows no rows', async ({
  api,
  open,
  errors,
}) => {
  errors.allow(/net::ERR_/);
  const admin = await api.newAdmin();
  const title =
    'The lamp above the ramp to the lower level has been out since Monday, and so has the one by the lift';
  const { id } = await bodyOf(postTicket(await api.newResident(admin), { title }));
  const page = await open(admin, '/admin/tickets');
  const row = page.getByRole('link', { name: title });
  await expect(row).toContainText('Open');
  await page.getByRole('radio', { name: 'Resolved' }).click();
  await expect(page.getByText('No tickets with this status')).toBeVisible();
  await bodyOf(admin.patch(`/tickets/${id}`, { status: 'resolved' }));
  await expect(row).toContainText('Resolved');

  await page.context().setOffline(true);
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await row.click();
  await expect(page.getByRole('log')).toContainText(`Resolved${title}`);

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('radio', { name: 'Closed' }).click();
  await expect(page.getByRole('heading', { name: 'No connection' })).toBeVisible();
});

test('a pending member is told why there are no tickets, and offered the phone', async ({
  api,
  open,
}) => {
  const page = await open(await api.newPending(await api.newAdmin()), '/tickets');
  await expect(page.getByRole('heading', { name: 'Tickets unlock after approval' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Call the administrator' })).toBeVisible();
  await expect(page.getByRole('link', { name: 'New ticket' })).toBeHidden();
});

test('a double tap on Send does not open the tab that appears under it', async ({ api, open }) => {
  const page = await open(await api.newResident(await api.newAdmin()), '/tickets');
  await beginTicket(page, 'Light out');

  // The second tap is made in the page, on the first frame without the button.
  await page.getByRole('button', { name: 'Send ticket' }).evaluate(async (button) => {
    const { x, y, width, height } = button.getBoundingClientRect();
    button.click();
    while (button.isConnected) await new Promise(requestAnimationFrame);
    const click = new MouseEvent('click', { bubbles: true, cancelable: true });
    document.elementFromPoint(x + width / 2, y + height / 2).dispatchEvent(click);
  });

  await expect(page.getByRole('link', { name: /Light out/ })).toBeVisible();
  await expect(page).toHaveURL('/tickets');
  await page.getByRole('link', { name: 'Guests' }).tap();
  await expect(page).toHaveURL('/guests');
});
