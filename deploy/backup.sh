#!/usr/bin/env bash
# Backs up the database at DATABASE_URL and the files in FILES_DIR, as of one moment, while Ograda
# runs. Prints the new backup's folder.
set -euo pipefail
umask 077
: "${DATABASE_URL:?is not set}" "${FILES_DIR:?is not set}" "${1:?Usage: backup.sh FOLDER}"

backup=$(realpath -m "$1")/$(date -u +%Y-%m-%dT%H%M%SZ)
work=$backup.partial
mkdir -p "$work"
trap 'rm -rf "$work"' EXIT

coproc SESSION { psql "$DATABASE_URL" --no-psqlrc --quiet --no-align --tuples-only --set ON_ERROR_STOP=1; }

# Runs SQL in that one session, and prints the rows.
sql() {
  printf '%s;\n\\echo end-of-answer\n' "$1" >&"${SESSION[1]}"
  while read -r line <&"${SESSION[0]}"; do
    [[ $line == end-of-answer ]] && return
    echo "$line"
  done
  return 1
}

# The worker deletes no file while this is held.
sql "select pg_advisory_lock(hashtext('ograda.backup'))" >/dev/null

# Uploads wait while the folder is listed, so the list is of exactly the snapshot's files.
sql 'begin isolation level repeatable read; savepoint listing; lock loose_files in share mode'
sql "select './' || path from loose_files" >"$work/loose"
(cd "$FILES_DIR" && find . ! -name '*.partial') | grep -vxFf "$work/loose" >"$work/kept"
sql 'rollback to listing; release listing; select pg_export_snapshot()' >"$work/snapshot"

pg_dump "$DATABASE_URL" --snapshot "$(<"$work/snapshot")" --format custom --file "$work/database.dump"
tar --create --file "$work/files.tar" --directory "$FILES_DIR" --no-recursion --files-from "$work/kept"
sql commit

rm "$work"/{loose,kept,snapshot}
(cd "$work" && sha256sum database.dump files.tar >SHA256SUMS && sync ./*)
# Under Compose this runs as root, and whoever owns FOLDER must be able to copy the backup away.
((EUID != 0)) || chown --recursive --reference "$1" "$work"
mv --no-target-directory "$work" "$backup"
echo "$backup"
