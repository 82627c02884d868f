import { NOW } from '../lib/clock.js';
import { SESSION_CUTOFF } from './queries.js';

const SUBJECTS = {
  none: 'select null::uuid, null::uuid, null::uuid where false',
  associations: 'select asked.subject_id, null::uuid, null::uuid',
  memberships: 'select association_id, id, user_id from memberships where id = asked.subject_id',
  payments: `
    select p.association_id, owner.id, coalesce(owner.user_id, p.buyer_id)
    from payments p left join memberships owner on owner.id = p.membership_id
    where p.id = asked.subject_id`,
};

const ownedSubject = (table) => `
  select owned.association_id, owner.id, owner.user_id
  from ${table} owned left join memberships owner on owner.id = owned.membership_id
  where owned.id = asked.subject_id`;

/**
 * For each `{ tokenHash, subjectId }`, in order: the session's user and how they stand to that
 * row of `table`, or null if the session has ended.
 */
export async function findCallers(db, now, table = 'none', asked) {
  // Each `limit 1` keeps its look-up on an index, however many are asked at once.
  const rows = await db.rows(
    `select s.id as session_id, s.user_id, m.id as membership_id, m.role, m.status,
       subject.association_id, subject.membership_id as subject_membership_id, subject.owner_id,
       s.last_used_at < ${NOW} - interval '1 hour' as is_session_stale,
       m.last_active_at < ${NOW} - interval '1 hour' as is_activity_stale
     from unnest($2::text[], $3::uuid[]) with ordinality as asked (token_hash, subject_id, place)
     left join lateral (
       select id, user_id, last_used_at from sessions
       where token_hash = asked.token_hash limit 1
     ) s on s.last_used_at > ${SESSION_CUTOFF}
     left join lateral (${SUBJECTS[table] ?? ownedSubject(table)} limit 1)
       as subject (association_id, membership_id, owner_id) on true
     left join lateral (
       select id, role, status, last_active_at from memberships
       where user_id = s.user_id and association_id = subject.association_id and live limit 1
     ) m on true
     order by asked.place`,
    [now, asked.map(({ tokenHash }) => tokenHash), asked.map(({ subjectId }) => subjectId)],
  );

  return rows.map(
    (row) =>
      row.sessionId && {
        caller: {
          sessionId: row.sessionId,
          userId: row.userId,
          membershipId: row.membershipId,
          isAdmin: row.role === 'admin',
          isPending: row.status === 'pending',
        },
        subject: {
          associationId: row.associationId,
          membershipId: row.subjectMembershipId,
          isOwn: row.ownerId === row.userId,
        },
        isSessionStale: row.isSessionStale,
        isActivityStale: row.isActivityStale,
      },
  );
}
