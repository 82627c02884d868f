// Records this version's stored data, and what the API answers from it, for upgrades.test.js.
import { execFileSync } from 'node:child_process';
import { cp, mkdir, rm, writeFile } from 'node:fs/promises';
import { test } from 'node:test';
import { VERSION } from '../../src/lib/version.js';
import { startApi } from './api.js';
import { bodyOf } from './client.js';
import { furnishHousehold, listRoutes } from './household.js';
import { parkingSteps } from './parking.js';
import { payByTestCard, payForAllFlats } from './payments.js';
import { confirmStatement, statementOf } from './statements.js';

const folder = new URL(`../fixtures/releases/${VERSION}/`, import.meta.url);
const api = await startApi();

async function payInEveryWay({ admin, resident, ids }) {
  const { createdAt, amountRon, reference } = await admin.read(`/payments/${ids.payments}`);
  await confirmStatement(admin, statementOf([[createdAt.slice(0, 10), amountRon, reference, '']]));
  await payByTestCard(resident);
  await bodyOf(admin.patch(`/associations/${ids.associations}`, { billingMode: 'collective' }));
  await payForAllFlats(admin);
}

await test(`record ${VERSION}`, async () => {
  const household = await furnishHousehold(api);
  await payInEveryWay(household);
  await parkingSteps(api).letGateLearn();

  const answers = [];
  const reads = listRoutes(api.app).filter(({ method }) => method === 'GET');
  for (const { path } of reads.filter((route) => route.path !== '/openapi.json')) {
    const reader = path.startsWith('/associations') ? household.admin : household.resident;
    const { status, body } = await reader.get(`${household.fill(path)}?scope=all`);
    if (status === 200) answers.push({ token: reader.token, path: household.fill(path), body });
  }

  const options = ['--inserts', '--no-owner', '--no-privileges', api.config.DATABASE_URL];
  const dump = execFileSync('pg_dump', options, { encoding: 'utf8' });
  await rm(folder, { recursive: true, force: true });
  await mkdir(folder, { recursive: true });
  // Comments, and commands that only psql understands, are left out.
  await writeFile(new URL('database.sql', folder), dump.replace(/^(--.*|\\.*|)\n/gm, ''));
  await cp(api.config.FILES_DIR, new URL('files', folder), { recursive: true });
  const record = JSON.stringify({ now: api.clock.now(), answers });
  await writeFile(new URL('answers.json', folder), record);
});
