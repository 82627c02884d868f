const onMac = process.platform === 'darwin';
const asAdministrator = onMac ? '' : 'sudo -u postgres ';

/** For the ways in which a newcomer's PostgreSQL is usually not ready: the command that mends it. */
export function adviceFor(error, role) {
  if (error.code === 'ECONNREFUSED' || (error.code === 'ENOENT' && error.syscall === 'connect')) {
    const start = onMac ? 'brew services start postgresql' : 'sudo service postgresql start';
    return advise('PostgreSQL is not running.', start);
  }
  if (error.code === '28000' && error.routine === 'InitializeSessionUserId') {
    return advise(
      `PostgreSQL has no role named ${role}.`,
      `${asAdministrator}createuser --createdb ${role}`,
    );
  }
  if (error.code === '42501' && error.routine === 'createdb') {
    return advise(
      `The PostgreSQL role ${role} may not create databases.`,
      `${asAdministrator}psql postgres -c 'ALTER ROLE "${role}" CREATEDB'`,
    );
  }
  return null;
}

const advise = (problem, command) =>
  `${problem} To mend that, run:\n\n  ${command}\n\nTo use another server, set DATABASE_URL.`;
