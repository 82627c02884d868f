import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';
import { adviceFor } from './database-advice.js';
import { SetupError } from './setup-error.js';

/** Where Debian's PostgreSQL keeps its socket, then Homebrew's and Postgres.app's. */
const SOCKET_FOLDERS = ['/var/run/postgresql', '/tmp'];

/**
 * The address of the database `name` on the server that `DATABASE_URL` names or, without that, on
 * the one that `psql` would reach.
 */
export function localDatabaseUrl(name) {
  const { DATABASE_URL, PGHOST, PGPORT = '5432', PGUSER = userInfo().username } = process.env;
  const socket = SOCKET_FOLDERS.find((folder) => existsSync(`${folder}/.s.PGSQL.${PGPORT}`));
  const { server, query } = partsOf(DATABASE_URL || 'postgresql://');

  // What the address leaves out is filled in as psql does, since pg's own defaults differ.
  const options = new URLSearchParams({
    ...(/[/@]$/.test(server) && { host: PGHOST ?? socket ?? 'localhost', port: PGPORT }),
    ...(!/@/.test(server) && { user: PGUSER }),
    ...Object.fromEntries(new URLSearchParams(query)),
  });
  return `${server}/${name}?${options}`;
}

export const databaseNameIn = (url) => partsOf(url).name;

// `new URL()` refuses postgresql://user@/name?host=/folder, which PostgreSQL's clients accept.
const partsOf = (url) =>
  url.match(/^(?<server>.*?\/\/[^/?]*)?\/?(?<name>[^?]*)(?<query>.*)/).groups;

/** Runs one statement on a connection of its own, and resolves to the rows. */
export async function queryOnce(database, text, values) {
  const client = new pg.Client({
    connectionString: localDatabaseUrl(database),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
    return (await client.query(text, values)).rows;
  } catch (error) {
    const advice = adviceFor(error, client.user);
    throw advice ? new SetupError(advice) : error;
  } finally {
    await client.end();
  }
}

/** Resolves to whether the database had to be created. */
export async function createDatabase(name) {
  const found = await queryOnce('postgres', 'SELECT FROM pg_database WHERE datname = $1', [name]);
  if (found.length > 0) return false;
  // A server set up on a machine with no locale would otherwise make it SQL_ASCII.
  await queryOnce(
    'postgres',
    `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
  );
  return true;
}

export async function dropDatabase(name) {
  const drop = `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)}`;
  // Only a superuser may force autovacuum off a database, but it gives way to a plain DROP.
  await queryOnce('postgres', `${drop} WITH (FORCE)`).catch(() => queryOnce('postgres', drop));
}
