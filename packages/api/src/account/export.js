import { ANY_OWN_MEMBERSHIP } from '../lib/sql.js';

// What others did or wrote stays out, except for the answers in the user's own tickets.
const SECTIONS = {
  sessions: 'select created_at, last_used_at from sessions where user_id = $1 order by created_at',
  appleIds: 'select apple_sub from users where id = $1 and apple_sub is not null',
  pushTokens: 'select token, platform from push_tokens where user_id = $1',
  memberships: `
    select m.id, m.association_id, a.name as association_name, m.role, m.status, m.unit_label,
      m.created_at, m.last_active_at, m.ended_at
    from memberships m join associations a on a.id = m.association_id
    where m.user_id = $1 order by m.seq`,
  documents: `
    select id, membership_id, type, status, reason, created_at, decided_at,
      case when file_path is not null then '/documents/' || id || '/file' end as file_path
    from documents where membership_id = ${ANY_OWN_MEMBERSHIP} order by seq`,
  plates: `
    select id, membership_id, number, created_at
    from plates where membership_id = ${ANY_OWN_MEMBERSHIP} order by seq`,
  passes: `
    select id, membership_id, plate, guest_name, starts_at, ends_at, revoked_at, created_at
    from passes where membership_id = ${ANY_OWN_MEMBERSHIP} order by seq`,
  subscriptions: `
    select membership_id, paid_by, valid_from, valid_to
    from subscriptions where membership_id = ${ANY_OWN_MEMBERSHIP}`,
  payments: `
    select id, membership_id, to_jsonb(amount_ron) as amount_ron, months, method, reference,
      status, failure, reason, created_at, settled_at, reversed_at
    from payments where membership_id = ${ANY_OWN_MEMBERSHIP} order by seq`,
  tickets: `
    select id, association_id, title, description, lat, lng, status, created_at,
      array(select '/tickets/' || id || '/photos/' || generate_subscripts(photo_paths, 1))
        as photo_paths
    from tickets where author_id = $1 order by seq`,
  messages: `
    select ticket_id, sender_id = $1 as is_own, body, status, created_at from messages
    where sender_id = $1 or ticket_id = any(array(select id from tickets where author_id = $1))
    order by seq`,
  moveRequests: `
    select association_id, plate, asker_id = ${ANY_OWN_MEMBERSHIP} as is_own, created_at, answered_at
    from move_requests where asker_id = ${ANY_OWN_MEMBERSHIP} or membership_id = ${ANY_OWN_MEMBERSHIP}
    order by seq`,
  announcements: `
    select association_id, title, body, created_at
    from announcements where membership_id = ${ANY_OWN_MEMBERSHIP} order by seq`,
  notifications: `
    select association_id, kind, ref_id, params, created_at, read_at
    from notifications where user_id = $1 order by seq`,
  history: `
    select association_id, action, is_own, created_at, details
    from (
      select seq, association_id, action, actor_id is not distinct from $1 as is_own, created_at,
        details
      from history where membership_id = ${ANY_OWN_MEMBERSHIP}
      union all
      select seq, association_id, action, true, created_at, null
      from history where actor_id = $1 and (membership_id = ${ANY_OWN_MEMBERSHIP}) is not true
    ) entries order by seq`,
};

export const EXPORT_SECTIONS = Object.keys(SECTIONS);

/** All that is stored about a user besides their profile, as a list of rows per section. */
export async function readOwnData(db, userId) {
  const data = {};
  for (const [section, sql] of Object.entries(SECTIONS)) {
    data[section] = await db.rows(sql, [userId]);
  }
  return data;
}
