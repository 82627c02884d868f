#!/usr/bin/env bash
# Restores a backup into the empty database at DATABASE_URL and the empty folder FILES_DIR.
# FILES_OWNER gives the files to another user than the one who had them.
set -euo pipefail
umask 077
: "${DATABASE_URL:?is not set}" "${FILES_DIR:?is not set}"
backup=${1:?Usage: restore.sh BACKUP}

refuse() {
  echo "$1 Nothing was restored." >&2
  exit 1
}

(cd "$backup" && sha256sum --check --quiet SHA256SUMS) || refuse "$backup is not a whole backup."
tables=$(psql "$DATABASE_URL" --no-psqlrc --no-align --tuples-only \
  --command "select count(*) from pg_tables where schemaname = 'public'")
((tables == 0)) || refuse 'The database is not empty.'
mkdir -p "$FILES_DIR"
[[ -z $(find "$FILES_DIR/" -type f -print -quit) ]] || refuse "$FILES_DIR is not empty."

pg_restore --dbname "$DATABASE_URL" --single-transaction --no-owner --no-privileges "$backup/database.dump"
tar --extract --file "$backup/files.tar" --directory "$FILES_DIR" --numeric-owner
[[ -z ${FILES_OWNER:-} ]] || chown --recursive "$FILES_OWNER" "$FILES_DIR/"
psql "$DATABASE_URL" --no-psqlrc --quiet --command 'set client_min_messages = error' --command analyze
echo "Restored $backup"
