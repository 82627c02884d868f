import { idField, typedField } from '@ograda/shared/fields';
import { z } from 'zod';
import { SUBSCRIPTION_FIELDS } from '../billing/sql.js';
import { jsonSql, jsonTextSql, plain, plainOrNull } from '../lib/json-sql.js';
import { jsonPageOf } from '../lib/paging.js';
import { matchesAllWordsSql, readMemberSearch } from '../lib/search.js';
import {
  contactReasonsSql,
  FILTER_CONDITIONS,
  OF_THE_ASSOCIATION,
  OF_THE_MEMBER,
} from './standing.js';

/** The fields that every view of `memberships m` has, with `subscriptions s` joined. */
export const MEMBERSHIP_FIELDS = {
  id: plain('m.id'),
  userId: plain('m.user_id'),
  associationId: plain('m.association_id'),
  role: plain('m.role'),
  status: plain('m.status'),
  unitLabel: 'm.unit_label',
  lastActiveAt: plainOrNull('iso(m.last_active_at)'),
  createdAt: plain('iso(m.created_at)'),
  subscription: SUBSCRIPTION_FIELDS,
};

const memberFields = (among) => ({
  ...MEMBERSHIP_FIELDS,
  user: { id: plain('u.id'), name: 'u.name', phone: 'u.phone', hasAccount: 'u.has_account' },
  plateNumbers: 'array(select number from plates where membership_id = m.id order by seq)',
  contactReasons: contactReasonsSql(among),
});

const JOINS = `
  join users u on u.id = m.user_id
  left join subscriptions s on s.membership_id = m.id`;

const FLATMATES = `array(
  select json_build_object('id', mate.id, 'status', mate.status,
    'name', (select name from users where id = mate.user_id))
  from memberships mate
  where mate.association_id = m.association_id and mate.flat_key = m.flat_key
    and mate.live and mate.id <> m.id
  order by mate.seq)`;

const [MEMBER_FOR_ADMIN, MEMBER_FOR_THEMSELVES] = [FLATMATES, `json '[]'`].map(
  (flatmates) => `
    select ${jsonSql({ ...memberFields(OF_THE_MEMBER), flatmates })}
    from memberships m ${JOINS} where m.id = $2`,
);

/** One member. Only an admin is shown who else lives in the flat. */
export const readMember = (db, now, id, { isAdmin }) =>
  db.value(isAdmin ? MEMBER_FOR_ADMIN : MEMBER_FOR_THEMSELVES, [now, id]);

const START = { id: '00000000-0000-0000-0000-000000000000', name: '' };

const writeCursor = (idAndName) => Buffer.from(idAndName).toString('base64url');

function readCursor(cursor) {
  const idAndName = Buffer.from(cursor, 'base64url').toString();
  const id = idField.safeParse(idAndName.slice(0, START.id.length)).data;
  return id && !idAndName.includes('\0') ? { id, name: idAndName.slice(id.length) } : null;
}

export const memberCursorField = typedField(readCursor, 'invalid', z.string()).optional();

const MATCHES_SEARCH = `
  ${matchesAllWordsSql('m.sort_name', '$6')}
  or m.flat_key like $7
  or ($8::text is not null and (select strpos(phone, $8) > 0 from users where id = m.user_id))
  or m.id in (select membership_id from plates where association_id = $2 and strpos(number, $9) > 0)`;

const LISTED_MEMBER = jsonTextSql(memberFields(OF_THE_ASSOCIATION));

/** A page of an association's live members, by name. */
export async function listMembers(db, now, associationId, { filter, q, cursor = START, limit }) {
  const search = q && readMemberSearch(q);
  const rows = await db.rows(
    `select ${LISTED_MEMBER} as item, m.id || m.sort_name as cursor
     from (
       select * from memberships m
       where m.association_id = $2 and m.live and (m.sort_name, m.id) > ($3, $4)
         and (${FILTER_CONDITIONS[filter] ?? true}) and (${search ? MATCHES_SEARCH : true})
       order by m.sort_name, m.id limit $5
     ) m ${JOINS}
     order by m.sort_name, m.id`,
    [now, associationId, cursor.name, cursor.id, limit + 1].concat(
      search ? [search.nameWords, search.flatPattern, search.phonePart, search.platePart] : [],
    ),
  );
  return jsonPageOf(rows, limit, writeCursor);
}
