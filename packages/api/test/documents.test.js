import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import sharp from 'sharp';
import { DAY } from '../src/lib/clock.js';
import { startApi } from './support/api.js';
import { bodyOf, formOf, outcomeOf } from './support/client.js';
import { postHugeFile } from './support/huge-file.js';
import { SAMPLE_PDF, samplePicture } from './support/samples.js';

const { clock, files, mailer, newAdmin, newPending, runJobs, storedFiles, url } = await startApi({
  LOG_LEVEL: 'silent',
});
const admin = await newAdmin();

const upload = (member, fields) =>
  member.post(
    `/memberships/${member.membershipId}/documents`,
    formOf({ type: 'ownership', file: SAMPLE_PDF, ...fields }),
  );
const decide = ({ id }, decision) => admin.patch(`/documents/${id}`, decision);
const statusOf = async (member) =>
  (await member.read(`/memberships/${member.membershipId}`)).status;
const latestNotice = async (person) => (await person.read('/notifications')).items[0];

test('approving a proof approves the member, who is told in the app and by e-mail', async () => {
  const member = await newPending(admin, { name: 'Radu Matei', locale: 'ro' });
  const document = await bodyOf(upload(member));
  assert.equal((await latestNotice(admin)).text, 'Radu Matei has sent a proof for you to review.');
  const summary = await admin.read(`/associations/${admin.associationId}/summary`);
  assert.deepEqual([summary.waiting.documents, summary.oldestDocuments[0].id], [1, document.id]);

  const file = await admin.get(document.filePath);
  assert.deepEqual([file.body, file.headers['cache-control']], [SAMPLE_PDF, 'no-store']);

  const answers = await Promise.all([1, 2].map(() => decide(document, { status: 'approved' })));
  assert.deepEqual(answers.map(outcomeOf).sort(), ['200', '409 already_decided']);
  assert.equal(await statusOf(member), 'approved');
  const { items } = await member.read('/notifications');
  assert.deepEqual(
    items.map(({ kind, refId }) => [kind, refId]),
    [['doc_decided', document.id]],
  );
  await runJobs();
  assert.equal(
    mailer.messagesTo(member.email)[0].subject,
    'Aveți acces complet · Teilor Residence',
  );
});

test('rejecting needs a reason, which stays text, and the member can try again', async () => {
  const member = await newPending(admin);
  const document = await bodyOf(upload(member));
  const bare = await decide(document, { status: 'rejected', reason: ' ' });
  assert.deepEqual(bare.body.error.fields, { reason: 'required' });

  const reason = '<b>Blurred</b> {{association}} $t(someone) $& 100%';
  assert.equal((await bodyOf(decide(document, { status: 'rejected', reason }))).reason, reason);
  assert.ok((await latestNotice(member)).text.endsWith(reason));
  assert.equal(await statusOf(member), 'pending');
  assert.equal((await upload(member, { type: 'tenancy' })).status, 201);
});

test('a sideways photo is stored upright, within 2,048 pixels and without EXIF', async () => {
  const member = await newPending(admin);
  const file = await samplePicture(3000, 1500).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  const { filePath } = await bodyOf(upload(member, { file }));
  const { width, height, exif } = await sharp(await member.read(filePath)).metadata();
  assert.deepEqual([width, height, exif], [1024, 2048, undefined]);
});

test('a file that cannot be taken is refused clearly, and nothing is stored', async () => {
  const member = await newPending(admin);
  const before = await storedFiles();
  const png = await samplePicture(900, 900).png().toBuffer();
  for (const [file, outcome] of [
    [[], '400 invalid'],
    [[SAMPLE_PDF, SAMPLE_PDF], '400 invalid'],
    [Buffer.alloc(0), '415 file_type'],
    [new File(['just text'], 'deed.jpg', { type: 'image/jpeg' }), '415 file_type'],
    [png.subarray(0, png.length / 2), '415 file_type'],
    [Buffer.concat([SAMPLE_PDF], 10 * 2 ** 20 + 1), '413 too_large'],
    [await samplePicture(8000, 6600).jpeg().toBuffer(), '413 too_large'],
  ]) {
    assert.equal(outcomeOf(await upload(member, { file })), outcome);
  }
  assert.deepEqual(await storedFiles(), before);
  const atTheLimit = Buffer.concat([SAMPLE_PDF], 10 * 2 ** 20);
  assert.equal((await upload(member, { file: atTheLimit })).status, 201);
});

test('a full disk gives 503, and no document without its file', async (t) => {
  const member = await newPending(admin);
  t.mock.method(files, 'write', () => Promise.reject(new Error('ENOSPC')));
  assert.equal(outcomeOf(await upload(member)), '503 unavailable');
  assert.deepEqual((await member.read(`/memberships/${member.membershipId}/documents`)).items, []);
});

test('a user sends 60 files a day, and a repeat is neither stored nor counted', async () => {
  const member = await newPending(admin);
  const before = (await storedFiles()).length;
  const id = randomUUID();
  await Promise.all([1, 2, 3].map(() => bodyOf(upload(member, { id }))));
  for (let sent = 1; sent < 57; sent++) await bodyOf(upload(member));
  const last = await Promise.all([1, 2, 3, 4].map(() => upload(member)));

  assert.deepEqual(last.map(outcomeOf).sort(), ['201', '201', '201', '429 too_many']);
  assert.equal((await upload(member, { id })).status, 200);
  assert.equal((await storedFiles()).length, before + 60);
});

test("a proof's file goes when the membership ends", async () => {
  const member = await newPending(admin);
  const before = await storedFiles();
  const document = await bodyOf(upload(member));
  await bodyOf(member.delete(`/memberships/${member.membershipId}`));
  assert.equal((await admin.get(document.filePath)).status, 404);
  assert.equal(outcomeOf(await decide(document, { status: 'approved' })), '409 already_decided');
  await runJobs();
  assert.deepEqual(await storedFiles(), before);
});

test("a proof's file goes 30 days after the decision, which stays", async () => {
  const member = await newPending(admin);
  const before = await storedFiles();
  const document = await bodyOf(upload(member));
  const stored = (await storedFiles()).find((name) => !before.includes(name));
  await bodyOf(decide(document, { status: 'approved' }));

  for (const [days, isKept] of [
    [29, true],
    [1, false],
  ]) {
    clock.advance(days * DAY);
    await runJobs();
    assert.equal((await storedFiles()).includes(stored), isKept);
  }
  const [kept] = (await member.read(`/memberships/${member.membershipId}/documents`)).items;
  assert.deepEqual([kept.status, kept.filePath], ['approved', null]);
});

test('a file that is far too large is refused without waiting for the rest of it', async () => {
  const path = `/memberships/${admin.membershipId}/documents`;
  const answer = await postHugeFile(url + path, admin, 100 * 2 ** 20, 12 * 2 ** 20);
  assert.equal(outcomeOf(answer), '413 too_large');
});
