/** Whether `documents d` waits for an admin. One whose membership has ended has no file. */
export const DOCUMENT_WAITS = `(d.status = 'pending' and d.file_path is not null)`;

/** How many wait in `associations a`. */
export const WAITING_DOCUMENT_COUNT = `(
  select count(*) from documents d where d.association_id = a.id and ${DOCUMENT_WAITS})`;
