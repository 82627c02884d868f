import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { previewStatement } from '@ograda/api/test/support/statements.js';
import { MEMBER_FILTERS } from '@ograda/shared/memberships';
import { PASS_STATUSES } from '@ograda/shared/passes';
import { GATE_STATES } from '@ograda/shared/plates';
import { TICKET_STATUSES } from '@ograda/shared/tickets';
import { TEST_LOGINS } from '../server/test-logins.js';
import { createThrowawayServer } from '../server/throwaway-server.js';

const server = createThrowawayServer();
after(server.discard);

// A first start that was cut short, a whole one, and a restart.
const interrupted = await server.start();
await interrupted.newAdmin({ association: { name: 'Half made' } });
await interrupted.db.run('create table demo_data_unfinished ()');
await server.start({ DEMO: 'on' });
const { anonymous, db, runJobs, signIn } = await server.start({ DEMO: 'on' });

async function logIn(role) {
  const user = await signIn({ email: TEST_LOGINS[role].email });
  return { ...user, memberships: (await user.read('/me/memberships')).items };
}
const admin = await logIn('admin');
const associationId = admin.memberships[0].association.id;
const list = async (path) => (await admin.read(`/associations/${associationId}/${path}`)).items;
const valuesOf = (field, items) => new Set(items.map((item) => item[field]));

test('the demo data is made once, and nothing is left of a start that was cut short', async () => {
  const names = await db.column('select name from associations order by created_at');
  assert.deepEqual(names, ['Teilor Residence', 'Grădina cu Salcâmi']);
});

test('the test logins are who they are said to be', async () => {
  const [dual, pending] = [await logIn('dual'), await logIn('pending')];
  assert.deepEqual(valuesOf('role', dual.memberships), new Set(['admin', 'resident']));
  assert.deepEqual(valuesOf('status', pending.memberships), new Set(['pending']));
});

test("after a restart, the resident's plates still show all three labels", async () => {
  const { read, memberships } = await logIn('resident');
  await anonymous.put(`/dev/gate/${associationId}`, { connected: true });
  await runJobs();
  const { items } = await read(`/memberships/${memberships[0].id}/plates`);
  assert.deepEqual(valuesOf('gateState', items), new Set(GATE_STATES));
});

test('every filter and status has something to show', async () => {
  const filtered = [
    ...MEMBER_FILTERS.map((filter) => `memberships?filter=${filter}`),
    ...['pending', 'succeeded', 'failed', 'reversed'].map((status) => `payments?status=${status}`),
  ];
  for (const path of filtered) assert.notDeepEqual(await list(path), [], path);
  assert.deepEqual(valuesOf('status', await list('passes?scope=all')), new Set(PASS_STATUSES));
  assert.deepEqual(valuesOf('status', await list('tickets?scope=all')), new Set(TICKET_STATUSES));
});

test('the sample bank statement has a line of each kind to decide on', async () => {
  const file = await anonymous.read('/dev/statement.csv');
  const credits = await previewStatement({ ...admin, associationId }, file);
  assert.deepEqual(
    valuesOf('match', credits),
    new Set(['exact', 'amount_differs', 'renewal', 'none']),
  );
  const newestTransfer = credits.findLast(({ match }) =>
    ['exact', 'amount_differs'].includes(match),
  );
  assert.equal(newestTransfer.match, 'exact');
});
