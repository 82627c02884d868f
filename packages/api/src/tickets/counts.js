import { TICKET_STATUSES } from '@ograda/shared/tickets';

const IS_OPEN = `t.status in ('open', 'in_progress')`;

const countWhere = (holds) =>
  `(select count(*) from tickets t where t.association_id = a.id and ${holds})`;

/** How many tickets of `associations a` are open or in progress. */
export const OPEN_TICKETS = countWhere(IS_OPEN);

/** How many of those have had no reply from an admin. */
export const UNANSWERED_TICKETS = countWhere('t.unanswered');

/** A ticket's id for each reply that a user has not read. */
export const unreadRepliesSql = (userId) => `
  select ref_id from notifications
  where user_id = ${userId} and read_at is null and kind = 'ticket_reply'`;

/** What Home shows of the own tickets of `memberships m`. */
export const HOME_TICKETS_JSON = `(
  select json_build_object(
    'open', count(distinct t.id) filter (where ${IS_OPEN}),
    'unreadReplies', count(unread.ref_id))
  from tickets t left join (${unreadRepliesSql('m.user_id')}) unread on unread.ref_id = t.id
  where t.author_id = m.user_id and t.association_id = m.association_id)`;

const STATUS_COUNTS = TICKET_STATUSES.map(
  (status) => `'${status}', ${countWhere(`t.status = '${status}'`)}`,
).join();

export const countTickets = (db, associationId) =>
  db.value(
    `select json_build_object(
       'all', ${countWhere(true)}, 'unanswered', ${UNANSWERED_TICKETS}, ${STATUS_COUNTS})
     from associations a where a.id = $1`,
    [associationId],
  );
