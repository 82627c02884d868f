import { WAITING_TRANSFER_COUNT } from '../billing/sql.js';
import { DOCUMENT_WAITS, WAITING_DOCUMENT_COUNT } from '../documents/sql.js';
import { GATE_TASK_COUNT } from '../gate/sql.js';
import { FILTER_CONDITIONS } from '../members/standing.js';
import { ACTIVE_PASS_COUNT } from '../passes/sql.js';
import { OPEN_TICKET_COUNT, UNANSWERED_TICKET_COUNT } from '../tickets/sql.js';

const OLDEST_PROOFS_SHOWN = 5;

/** How many things of each kind wait for the admins of `associations a`. */
export const WAITING_JSON = `json_build_object(
  'documents', ${WAITING_DOCUMENT_COUNT},
  'transfers', ${WAITING_TRANSFER_COUNT},
  'tickets', ${UNANSWERED_TICKET_COUNT},
  'gate', ${GATE_TASK_COUNT})`;

const FILTER_COUNTS = Object.entries(FILTER_CONDITIONS)
  .map(([filter, holds]) => `'${filter}', count(*) filter (where ${holds})`)
  .join();

export const readSummary = (db, now, id) =>
  db.value(
    `select json_build_object(
       'members', (
         select json_build_object('all', count(*), ${FILTER_COUNTS})
         from memberships m where m.association_id = $2 and m.live),
       'waiting', ${WAITING_JSON},
       'activePasses', ${ACTIVE_PASS_COUNT},
       'openTickets', ${OPEN_TICKET_COUNT},
       'oldestDocuments', array(
         select json_build_object('id', d.id, 'membershipId', m.id, 'name', u.name,
           'unitLabel', m.unit_label, 'type', d.type, 'createdAt', iso(d.created_at))
         from documents d
         join memberships m on m.id = d.membership_id
         join users u on u.id = m.user_id
         where d.association_id = $2 and ${DOCUMENT_WAITS}
         order by d.seq limit ${OLDEST_PROOFS_SHOWN}))
     from associations a where a.id = $2`,
    [now, id],
  );
