const IS_OPEN = `t.status in ('open', 'in_progress')`;

export const countTicketsSql = (holds) =>
  `(select count(*) from tickets t where t.association_id = a.id and ${holds})`;

/** How many tickets of `associations a` are open or in progress. */
export const OPEN_TICKET_COUNT = countTicketsSql(IS_OPEN);

/** How many of those have had no reply from an admin. */
export const UNANSWERED_TICKET_COUNT = countTicketsSql('t.unanswered');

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
