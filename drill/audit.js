import assert from 'node:assert/strict';
import { signInCodeIn } from '../dev/server/stand-ins/inbox.js';
import { columnOf, filesIn, storedPaths } from './stored.js';

/** What must hold after any fault. Resolves to what was counted. */
export async function audit(site) {
  const writes = await auditRows(site);
  const files = await auditFiles(site);
  auditLogs(site);
  return `${writes} acknowledged creates are there once; ${files} stored paths have their files`;
}

async function auditRows({ database, load: { ledger, residents } }) {
  for (const [table, acknowledged] of Object.entries(ledger)) {
    const stored = await columnOf(database, `select id from ${table}`);
    assert.deepEqual(stored.sort(), acknowledged.toSorted(), `${table} differ from the ledger`);
  }

  const paidForOneMonth = await columnOf(
    database,
    `select m.id from memberships m join subscriptions s on s.membership_id = m.id
     where m.status = 'approved' and s.valid_to = s.valid_from + interval '1 month'`,
  );
  const expected = residents.map(({ membershipId }) => membershipId);
  assert.deepEqual(paidForOneMonth.sort(), expected.sort(), 'a payment did not count exactly once');
  return Object.values(ledger).flat().length;
}

async function auditFiles({ database, settings }) {
  const stored = await storedPaths(database);
  const toBeSwept = new Set(await columnOf(database, 'select path from loose_files'));
  const onDisk = await filesIn(settings.FILES_DIR);
  const staying = onDisk.filter((path) => !toBeSwept.has(path.replace(/\.partial$/, '')));
  assert.deepEqual(staying, stored);
  return stored.length;
}

function auditLogs({ processes, smtp, load }) {
  const log = processes.map((process) => process.log().replace(/"pid":\d+/g, '')).join('');
  const words = new Set(log.match(/[\w-]+/g));
  const codes = smtp.inbox.messagesTo().map(signInCodeIn);
  const secrets = [...codes, ...load.residents.map(({ token }) => token)];
  assert.deepEqual(
    secrets.filter((secret) => words.has(secret)),
    [],
  );
  assert.ok(!log.includes('@example.'), 'an e-mail address was logged');
}
