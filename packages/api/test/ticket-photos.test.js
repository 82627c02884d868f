import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import sharp from 'sharp';
import { eraseTicketsOf } from '../src/tickets/threads.js';
import { startApi } from './support/api.js';
import { bodyOf, outcomeOf } from './support/client.js';
import { SAMPLE_PDF, samplePicture } from './support/samples.js';
import { postTicket } from './support/tickets.js';

const { clock, db, files, newAdmin, newResident, runJobs, storedFiles } = await startApi({
  LOG_LEVEL: 'silent',
});
const admin = await newAdmin();
const photo = await samplePicture().jpeg().toBuffer();

const ticketsOf = async (member) =>
  (await member.read(`/associations/${member.associationId}/tickets`)).items;
const measure = async (path) => sharp(await admin.read(path)).metadata();

test('a sideways photo is stored upright and without GPS, and so is its thumbnail', async () => {
  const sideways = await samplePicture(3000, 1500)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '47/1 9/1 30/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const ticket = await bodyOf(postTicket(await newResident(admin), { photos: sideways }));

  const stored = await Promise.all([...ticket.photoPaths, ...ticket.thumbnailPaths].map(measure));
  assert.deepEqual(
    stored.map(({ width, height, exif }) => [width, height, exif]),
    [
      [1024, 2048, undefined],
      [200, 400, undefined],
    ],
  );
});

test('four photos keep their order, and are served to no neighbour', async () => {
  const widths = [40, 30, 20, 10];
  const photos = await Promise.all(widths.map((width) => samplePicture(width).png().toBuffer()));
  const { id, photoPaths } = await bodyOf(postTicket(await newResident(admin), { photos }));

  const stored = await Promise.all(photoPaths.map(measure));
  assert.deepEqual(
    stored.map(({ width }) => width),
    widths,
  );
  assert.equal((await (await newResident(admin)).get(photoPaths[0])).status, 404);
  for (const number of [0, 5, 1.5, 'length']) {
    assert.equal((await admin.get(`/tickets/${id}/photos/${number}`)).status, 404);
  }
});

test('a fifth photo, an 11 MB file and text named .jpg are refused clearly, and leave nothing', async () => {
  const author = await newResident(admin);
  const before = await storedFiles();
  const text = new File(['just text'], 'ramp.jpg', { type: 'image/jpeg' });

  for (const [photos, outcome, message] of [
    [Array(5).fill(photo), '400 invalid', /No more than 4/],
    [[photo, Buffer.concat([photo], 11e6)], '413 too_large', /10 MiB at most/],
    [[photo, text], '415 file_type', /Only image\/jpeg/],
    [[SAMPLE_PDF], '415 file_type', /Only image\/jpeg/],
    [[photo, photo.subarray(0, 100)], '415 file_type', /damaged/],
  ]) {
    const answer = await postTicket(author, { photos });
    assert.equal(outcomeOf(answer), outcome);
    assert.match(answer.body.error.message, message);
  }
  assert.deepEqual([await storedFiles(), await ticketsOf(author)], [before, []]);
});

test('a draft sent several times arrives once, and never under another user', async () => {
  const [author, neighbour] = await Promise.all([newResident(admin), newResident(admin)]);
  const before = (await storedFiles()).length;
  const draft = { id: randomUUID(), photos: [photo, photo] };

  const answers = await Promise.all([1, 2, 3].map(() => postTicket(author, draft)));
  assert.deepEqual(answers.map(outcomeOf).sort(), ['200', '200', '201']);
  assert.deepEqual(await ticketsOf(author), [await bodyOf(postTicket(author, draft))]);
  assert.equal(outcomeOf(await postTicket(neighbour, draft)), '409 id_taken');
  assert.equal((await storedFiles()).length, before + 4);
});

test('a full disk gives 503 and no ticket, and the same draft goes through afterwards', async (t) => {
  const author = await newResident(admin);
  const draft = { id: randomUUID(), photos: photo };
  const write = t.mock.method(files, 'write', () => Promise.reject(new Error('ENOSPC')));
  assert.equal(outcomeOf(await postTicket(author, draft)), '503 unavailable');
  assert.deepEqual(await ticketsOf(author), []);

  write.mock.restore();
  assert.equal((await bodyOf(postTicket(author, draft))).photoPaths.length, 1);
});

test("erasing a user's tickets takes their threads and photos, and nobody else's", async () => {
  const [author, neighbour] = await Promise.all([newResident(admin), newResident(admin)]);
  const kept = await bodyOf(postTicket(neighbour, { photos: photo }));
  const before = await storedFiles();
  const { id } = await bodyOf(postTicket(author, { photos: [photo, photo] }));
  await bodyOf(admin.post(`/tickets/${id}/messages`, { body: 'On Friday.' }));

  await db.transaction({ now: clock.now() }, (tx) => eraseTicketsOf(tx, author.id));
  await runJobs();
  assert.equal((await admin.get(`/tickets/${id}/messages`)).status, 404);
  assert.deepEqual([await storedFiles(), await ticketsOf(neighbour)], [before, [kept]]);
});
