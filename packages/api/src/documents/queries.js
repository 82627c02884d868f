import { NOW } from '../lib/clock.js';
import { jsonPageOf } from '../lib/paging.js';
import { ANY_OWN_MEMBERSHIP } from '../lib/sql.js';
import { DOCUMENT_WAITS } from './sql.js';

const DOCUMENT_JSON = `json_build_object(
  'id', id, 'membershipId', membership_id, 'type', type, 'status', status, 'reason', reason,
  'filePath', case when file_path is not null then '/documents/' || id || '/file' end,
  'contentType', content_type, 'createdAt', iso(created_at), 'decidedAt', iso(decided_at))`;

export const readDocument = (db, id) =>
  db.value(`select ${DOCUMENT_JSON} from documents where id = $1`, [id]);

export async function listDocuments(db, membershipId, { cursor, limit }) {
  const rows = await db.rows(
    `select ${DOCUMENT_JSON} as item, seq as cursor from documents
     where membership_id = $1 and seq < $2 order by seq desc limit $3`,
    [membershipId, cursor, limit + 1],
  );
  return jsonPageOf(rows, limit);
}

export const findDocumentFile = (db, id) =>
  db.value('select file_path from documents where id = $1', [id]);

export const insertDocument = (tx, membership, { id, type, path, contentType }) =>
  tx.run(
    `insert into documents
       (id, association_id, membership_id, type, file_path, content_type, created_at)
     values ($2, $3, $4, $5, $6, $7, ${NOW})`,
    [tx.now, id, membership.associationId, membership.id, type, path, contentType],
  );

/** Writes nothing, and says so, unless the document is still waiting. */
export const saveDecision = (tx, id, { status, reason }) =>
  tx.run(
    `update documents d set status = $3, reason = $4, decided_at = ${NOW}
     where id = $2 and ${DOCUMENT_WAITS}`,
    [tx.now, id, status, reason],
  );

const detachFiles = (chosen) => `
  update documents set file_path = null from (${chosen}) chosen
  where documents.id = chosen.id returning chosen.file_path`;

export const detachFilesOf = (tx, membershipId) =>
  tx.column(
    detachFiles(`select id, file_path from documents
      where membership_id = $1 and file_path is not null for update`),
    [membershipId],
  );

export const detachOldFiles = (tx) =>
  tx.column(
    detachFiles(`select id, file_path from documents
      where decided_at <= ${NOW} - interval '30 days' and file_path is not null
      limit 100 for update skip locked`),
    [tx.now],
  );

export const deleteDocumentsOf = (tx, userId) =>
  tx.run(
    `delete from documents
     where membership_id = ${ANY_OWN_MEMBERSHIP}`,
    [userId],
  );
