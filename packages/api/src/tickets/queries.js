import { randomUUID } from 'node:crypto';
import { TICKET_STATUSES } from '@ograda/shared/tickets';
import { NOW, TODAY } from '../lib/clock.js';
import { jsonSql, jsonTextSql, plain } from '../lib/json-sql.js';
import { jsonPageOf } from '../lib/paging.js';
import { countTicketsSql, unreadRepliesSql } from './sql.js';

// Legea 196/2018, art. 57: the time in which a written complaint has to be answered.
const DAYS_TO_ANSWER = 10;

const photoPaths = (query = '') => `array(
  select '/tickets/' || t.id || '/photos/' || number || '${query}'
  from generate_subscripts(t.photo_paths, 1) number)`;

// $2 is the reader.
const TICKET_FIELDS = {
  id: plain('t.id'),
  associationId: plain('t.association_id'),
  membershipId: plain('t.membership_id'),
  authorId: plain('t.author_id'),
  author: `(
    select json_build_object('name', u.name,
      'unitLabel', (select unit_label from memberships where id = t.membership_id),
      'phone', (
        select u.phone from memberships
        where user_id = u.id and association_id = t.association_id and live))
    from users u where u.id = t.author_id)`,
  title: 't.title',
  description: 't.description',
  photoPaths: photoPaths(),
  thumbnailPaths: photoPaths('?size=small'),
  lat: 't.lat',
  lng: 't.lng',
  status: plain('t.status'),
  daysToAnswer: `case when t.unanswered then romanian_date(t.created_at) + ${DAYS_TO_ANSWER} - ${TODAY} end`,
  hasUnreadReply: `t.id in (${unreadRepliesSql('$2')})`,
  createdAt: plain('iso(t.created_at)'),
};

const TICKET_JSON = jsonSql(TICKET_FIELDS);
const LISTED_TICKET = jsonTextSql(TICKET_FIELDS);

const FILTERS = {
  ...Object.fromEntries(TICKET_STATUSES.map((status) => [status, `t.status = '${status}'`])),
  unanswered: 't.unanswered',
};

export const readTicket = (db, now, { userId }, id) =>
  db.value(`select ${TICKET_JSON} from tickets t where t.id = $3`, [now, userId, id]);

export async function listTickets(db, now, { userId }, associationId, query) {
  const { onlyOwn, status, cursor, limit } = query;
  const rows = await db.rows(
    `select ${LISTED_TICKET} as item, t.seq as cursor from tickets t
     where t.association_id = $3 and t.seq < $4
       and ${onlyOwn ? 't.author_id = $2' : true} and ${FILTERS[status] ?? true}
     order by t.seq desc limit $5`,
    [now, userId, associationId, cursor, limit + 1],
  );
  return jsonPageOf(rows, limit);
}

const FILTER_COUNTS = Object.entries({ all: true, ...FILTERS })
  .map(([filter, holds]) => `'${filter}', ${countTicketsSql(holds)}`)
  .join();

export const countTickets = (db, associationId) =>
  db.value(`select json_build_object(${FILTER_COUNTS}) from associations a where a.id = $1`, [
    associationId,
  ]);

export const findPhotoFiles = (db, id) =>
  db.column('select unnest(photo_paths) from tickets where id = $1', [id]);

export const insertTicket = (tx, membership, { id, title, description, photoPaths, lat, lng }) =>
  tx.run(
    `insert into tickets (id, association_id, membership_id, author_id, title, description,
       photo_paths, lat, lng, created_at)
     select $3, association_id, id, user_id, $4, $5, $6, $7, $8, ${NOW}
     from memberships where id = $2`,
    [tx.now, membership.id, id, title, description, photoPaths, lat, lng],
  );

/** Puts changes to a thread in a line. The author's present membership may be a later one. */
export const lockTicket = (tx, id) =>
  tx.row(
    `select id, association_id, membership_id, author_id, title, status,
       (select m.id from memberships m
        where m.user_id = t.author_id and m.association_id = t.association_id and m.live
       ) as present_membership_id
     from tickets t where id = $1 for no key update`,
    [id],
  );

export const saveTicketStatus = (tx, id, status) =>
  tx.run('update tickets set status = $2 where id = $1', [id, status]);

export const saveFirstAnswer = (tx, id) =>
  tx.run(`update tickets set answered_at = ${NOW} where id = $2 and answered_at is null`, [
    tx.now,
    id,
  ]);

export const deleteTicketsBy = (tx, authorId) =>
  tx.rows('delete from tickets where author_id = $1 returning id, association_id, photo_paths', [
    authorId,
  ]);

// $1 says whether the reader is an admin. To a resident, the admins speak as one.
const MESSAGE_JSON = `json_build_object(
  'id', id, 'ticketId', ticket_id, 'senderId', sender_id,
  'senderName', (select name from users where $1 and users.id = sender_id),
  'body', body, 'status', status, 'createdAt', iso(created_at))`;

export const readThreadEntry = (db, { isAdmin }, id) =>
  db.value(`select ${MESSAGE_JSON} from messages where id = $2`, [isAdmin, id]);

export async function listThread(db, { isAdmin }, ticketId, { cursor, limit }) {
  const rows = await db.rows(
    `select ${MESSAGE_JSON} as item, seq as cursor from messages
     where ticket_id = $2 and seq < $3 order by seq desc limit $4`,
    [isAdmin, ticketId, cursor, limit + 1],
  );
  return jsonPageOf(rows, limit);
}

export const insertThreadEntry = (tx, ticketId, { id = randomUUID(), body, status }) =>
  tx.run(
    `insert into messages (id, ticket_id, sender_id, body, status, created_at)
     values ($2, $3, $4, $5, $6, ${NOW})`,
    [tx.now, id, ticketId, tx.actorId, body, status],
  );
