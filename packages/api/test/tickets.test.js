import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { startApi } from './support/api.js';
import { bodyOf, outcomeOf } from './support/client.js';
import { noticesOf, noticeTexts } from './support/notices.js';
import { listenAs } from './support/socket.js';
import { postTicket } from './support/tickets.js';

const { clock, mailer, newAdmin, newPending, newResident, runJobs, url } = await startApi();

const reply = (person, { id }, body = 'Any news?', rest) =>
  person.post(`/tickets/${id}/messages`, { body, ...rest });
const setStatus = (person, { id }, status) => person.patch(`/tickets/${id}`, { status });
const ticketsPath = ({ associationId }, query = '') =>
  `/associations/${associationId}/tickets?${query}`;
const titlesSeenBy = async (person, query) =>
  (await person.read(ticketsPath(person, query))).items.map((ticket) => ticket.title);
const threadOf = async (person, { id }) =>
  (await person.read(`/tickets/${id}/messages`)).items
    .map(({ body, status }) => body ?? status)
    .reverse();

async function newThread(fields) {
  const admin = await newAdmin();
  const author = await newResident(admin, { name: 'Radu Matei', unitLabel: 'Ap. 42' });
  return { admin, author, ticket: await bodyOf(postTicket(author, fields)) };
}

test('a ticket is read by its author and the admins, and by no neighbour', async () => {
  const { admin, author, ticket } = await newThread({ title: '  Broken\n door ' });
  const neighbour = await newResident(admin);

  assert.deepEqual(await admin.read(`/tickets/${ticket.id}`), ticket);
  assert.deepEqual(ticket.author, { name: 'Radu Matei', unitLabel: 'Ap. 42', phone: author.phone });
  assert.deepEqual(await titlesSeenBy(author), ['Broken door']);
  assert.deepEqual(await titlesSeenBy(admin, 'scope=all'), ['Broken door']);
  assert.deepEqual([await titlesSeenBy(admin), await titlesSeenBy(neighbour)], [[], []]);

  const refused = await Promise.all([
    neighbour.get(`/tickets/${ticket.id}`),
    neighbour.get(`/tickets/${ticket.id}/messages`),
    reply(neighbour, ticket),
    neighbour.get(ticketsPath(neighbour, 'scope=all')),
    setStatus(author, ticket, 'closed'),
  ]);
  assert.deepEqual(
    refused.map((answer) => answer.status),
    [404, 404, 404, 403, 403],
  );
});

test('a location is both coordinates or none, and each wrong field is named', async () => {
  const { author } = await newThread();
  for (const [lat, lng, stored] of [
    ['47.1585', ' 27,6014 ', [47.1585, 27.6014]],
    ['0', '0', [0, 0]],
    ['', '', [null, null]],
  ]) {
    const ticket = await bodyOf(postTicket(author, { lat, lng }));
    assert.deepEqual([ticket.lat, ticket.lng], stored);
  }
  for (const [sent, fields] of [
    [{ lat: '47' }, { lng: 'required' }],
    [
      { lat: '91', lng: 'east' },
      { lat: 'too_big', lng: 'invalid' },
    ],
    [
      { title: ' ', description: 'x'.repeat(4001) },
      { title: 'required', description: 'too_long' },
    ],
  ]) {
    assert.deepEqual((await postTicket(author, sent)).body.error.fields, fields);
  }
});

test('each side hears of the other, by e-mail too for a reply, and nobody of their own doing', async () => {
  const { admin, author, ticket } = await newThread({ title: '<b>Lift</b> {{actor}}' });
  await bodyOf(reply(admin, ticket, 'On Friday.'));
  await bodyOf(setStatus(admin, ticket, 'in_progress'));
  await bodyOf(reply(author, ticket, 'Thank you.'));

  assert.deepEqual(await noticeTexts(admin, 'ticket_'), [
    'Radu Matei has reported: “<b>Lift</b> {{actor}}”.',
    'Radu Matei has written in “<b>Lift</b> {{actor}}”.',
  ]);
  assert.deepEqual(
    (await noticesOf(author, 'ticket_')).map(({ kind, refId }) => [kind, refId]),
    [
      ['ticket_reply', ticket.id],
      ['ticket_status', ticket.id],
    ],
  );
  await runJobs();
  assert.deepEqual(
    [author, admin].map(({ email }) => mailer.messagesTo(email)[0].subject),
    ['Reply to your ticket · Teilor Residence', 'New message in a ticket · Teilor Residence'],
  );
});

test("a reply is unread until the ticket's notifications are read", async () => {
  const { admin, author, ticket } = await newThread();
  const isUnreadFor = async (person) => (await person.read(`/tickets/${ticket.id}`)).hasUnreadReply;
  await bodyOf(reply(admin, ticket));
  assert.deepEqual([await isUnreadFor(author), await isUnreadFor(admin)], [true, false]);
  await bodyOf(author.post('/notifications/read', { refId: ticket.id }));
  assert.equal(await isUnreadFor(author), false);
});

test('only admins are shown which admin wrote', async () => {
  const { admin, author, ticket } = await newThread();
  assert.equal((await bodyOf(reply(admin, ticket))).senderName, 'Ioana Marin');
  assert.equal((await author.read(`/tickets/${ticket.id}/messages`)).items[0].senderName, null);
});

test("the author's reply reopens a resolved ticket, and an admin's does not", async () => {
  const { admin, author, ticket } = await newThread();
  await Promise.all([1, 2, 3].map(() => bodyOf(setStatus(admin, ticket, 'resolved'))));
  await bodyOf(reply(admin, ticket, 'New lamp.'));
  await bodyOf(reply(author, ticket, 'Still dark.'));

  assert.equal((await author.read(`/tickets/${ticket.id}`)).status, 'open');
  assert.deepEqual(await threadOf(author, ticket), [
    'resolved',
    'New lamp.',
    'Still dark.',
    'open',
  ]);
  const { items } = await admin.read(`/memberships/${author.membershipId}/history?limit=2`);
  assert.deepEqual(
    items.map(({ actorName, text }) => `${actorName} · ${text}`),
    [
      'Radu Matei · Ticket reopened: Light out at the ramp',
      'Ioana Marin · Ticket resolved: Light out at the ramp',
    ],
  );
});

test('a closed ticket takes no message until an admin reopens it', async () => {
  const { admin, author, ticket } = await newThread();
  await bodyOf(setStatus(admin, ticket, 'closed'));
  for (const person of [author, admin]) {
    assert.equal(outcomeOf(await reply(person, ticket)), '409 ticket_closed');
  }
  await bodyOf(setStatus(admin, ticket, 'open'));
  await bodyOf(reply(author, ticket, 'Thank you.'));
  assert.deepEqual(await threadOf(admin, ticket), ['closed', 'open', 'Thank you.']);
});

test('a message sent again is written and notified once', async () => {
  const { admin, author, ticket } = await newThread();
  const id = randomUUID();
  const answers = await Promise.all([1, 2, 3].map(() => reply(admin, ticket, 'Friday.', { id })));
  assert.deepEqual(answers.map(outcomeOf).sort(), ['200', '200', '201']);
  assert.deepEqual(await threadOf(author, ticket), ['Friday.']);
  assert.equal((await noticesOf(author, 'ticket_')).length, 1);
});

test('someone who joins again reads their earlier tickets while pending, and writes none', async () => {
  const { admin, author, ticket } = await newThread();
  await bodyOf(author.delete(`/memberships/${author.membershipId}`));
  await bodyOf(reply(admin, ticket, 'While away.'));
  assert.equal((await author.get(`/tickets/${ticket.id}`)).status, 404);
  assert.equal((await admin.read(`/tickets/${ticket.id}`)).author.phone, null);
  assert.deepEqual(await noticesOf(author, 'ticket_'), []);

  const again = await newPending(admin, { user: author });
  await bodyOf(reply(admin, ticket, 'Welcome back.'));
  assert.deepEqual(await titlesSeenBy(again), [ticket.title]);
  assert.deepEqual(await threadOf(again, ticket), ['While away.', 'Welcome back.']);
  assert.equal((await noticesOf(again, 'ticket_')).length, 1);
  for (const answer of [await postTicket(again), await reply(again, ticket)]) {
    assert.equal(outcomeOf(answer), '403 proof_needed');
  }
});

test('a reply reaches the sockets of the author and the admins alone', async (t) => {
  const admin = await newAdmin();
  const [author, neighbour] = await Promise.all([newResident(admin), newResident(admin)]);
  const [admins, authors, neighbours] = await Promise.all(
    [admin, author, neighbour].map((person) => listenAs(t, url, person)),
  );
  const { id } = await bodyOf(postTicket(author));
  await Promise.all([admins, authors].map(({ hears }) => hears({ entity: 'ticket', id })));

  authors.heard.length = 0;
  await bodyOf(reply(admin, { id }));
  await authors.hears({ entity: 'ticket', id });
  await neighbours.hears({ id: (await bodyOf(postTicket(neighbour))).id });
  assert.ok(neighbours.heard.every((change) => change.id !== id));
});

test('an admin filters, counts and pages the tickets', async () => {
  const { admin, author } = await newThread({ title: 'New' });
  const titled = (title) => bodyOf(postTicket(author, { title }));
  await bodyOf(reply(admin, await titled('Answered')));
  await bodyOf(reply(author, await titled('Chased')));
  await bodyOf(setStatus(admin, await titled('Begun'), 'in_progress'));
  await bodyOf(setStatus(admin, await titled('Done'), 'resolved'));

  const filtered = (status) => titlesSeenBy(admin, `scope=all&status=${status}`);
  assert.deepEqual(await filtered('unanswered'), ['Begun', 'Chased', 'New']);
  assert.deepEqual(await filtered('open'), ['Chased', 'Answered', 'New']);
  assert.deepEqual(await admin.read(`/associations/${admin.associationId}/ticket-counts`), {
    all: 5,
    unanswered: 3,
    open: 3,
    in_progress: 1,
    resolved: 1,
    closed: 0,
  });
  const { next } = await admin.read(ticketsPath(admin, 'scope=all&limit=3'));
  assert.deepEqual(await titlesSeenBy(admin, `scope=all&cursor=${next}`), ['Answered', 'New']);
});

test("the law's 10 days are counted in Romanian dates, until an admin replies", async () => {
  clock.set(new Date('2027-03-20T22:30:00Z'));
  const { admin, ticket } = await newThread();
  const daysLeft = async () => (await admin.read(`/tickets/${ticket.id}`)).daysToAnswer;

  for (const [now, days] of [
    ['2027-03-21T21:55:00Z', 10],
    ['2027-03-21T22:00:00Z', 9],
    ['2027-03-31T20:55:00Z', 0],
    ['2027-03-31T21:00:00Z', -1],
  ]) {
    clock.set(new Date(now));
    assert.equal(await daysLeft(), days);
  }
  await bodyOf(reply(admin, ticket));
  assert.equal(await daysLeft(), null);
});
