import { NOW } from '../lib/clock.js';

export const insertLooseFiles = (db, removeAt, paths) =>
  db.run(
    `insert into loose_files (path, remove_at) select unnest($2::text[]), $1
     on conflict do nothing`,
    [removeAt, paths],
  );

export const deleteLooseFiles = (db, paths) =>
  db.run('delete from loose_files where path = any($1)', [paths]);

// A locked row belongs to a transaction that is keeping its file.
export const filterLooseFiles = (db, paths) =>
  db.column('select path from loose_files where path = any($1) for update skip locked', [paths]);

/**
 * Takes files that are due, and puts their next try off in case this one fails. It takes none
 * while a backup holds its lock, since the backup's rows may still point to them.
 */
export const leaseDueFiles = (db, now) =>
  db.column(
    `update loose_files set remove_at = ${NOW} + interval '5 minutes'
     where path = any(array(
       select path from loose_files
       where remove_at <= ${NOW} and pg_try_advisory_xact_lock_shared(hashtext('ograda.backup'))
       limit 100 for update skip locked))
     returning path`,
    [now],
  );
