// Breaks the production entry points in each way below, and prints what it counted.
// `npm run drill -- kills backup` runs only those.
import assert from 'node:assert/strict';
import { audit } from './audit.js';
import { createCluster, createSurroundings } from './cluster.js';
import { backup } from './faults/backup.js';
import { clone } from './faults/clone.js';
import { database } from './faults/database.js';
import { files } from './faults/files.js';
import { kills } from './faults/kills.js';
import { limits } from './faults/limits.js';
import { live } from './faults/live.js';
import { services } from './faults/services.js';
import { stop } from './faults/stop.js';
import { startLoad } from './load.js';
import { createTraffic } from './traffic.js';
import { secondsUntil } from './waiting.js';

const DRILLS = { kills, database, services, files, live, backup, limits, stop, clone };

const note = (line) => console.log(`  ${line}`);
const cleanUps = [];
const after = (cleanUp) => cleanUps.push(cleanUp);

async function cleanUp() {
  while (cleanUps.length > 0) await cleanUps.pop()();
}

async function perform(drill) {
  const site = { ...(await createSurroundings(drill.settings)), after };
  after(site.close);
  if (drill.withoutCluster) return drill.run(site, note);

  const { processes } = Object.assign(site, await createCluster(site));
  const stopAll = (signal) => Promise.all(processes.map((process) => process.stop(signal)));
  after(() => stopAll('SIGKILL'));
  // All at once on an empty database, so they race to migrate it.
  await Promise.all(processes.map((process) => process.start()));

  await (drill.underLoad ? performUnderLoad(drill, site) : drill.run(site, note));
  assert.ok(
    processes.every((process) => process.isAlive()),
    'a process died',
  );
  assert.deepEqual(await stopAll('SIGTERM'), [0, 0, 0, 0], 'a process did not stop cleanly');
}

async function performUnderLoad(drill, site) {
  site.traffic = createTraffic(site);
  site.load = startLoad(site.traffic);
  after(site.traffic.abandon);
  await secondsUntil('the load is under way', () => site.load.residents.length > 0);
  await drill.run(site, note);
  await site.load.stop();
  note(await audit(site));
}

const names = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(DRILLS);
if (names.some((name) => !DRILLS[name])) {
  console.error(`The drills are: ${Object.keys(DRILLS).join(', ')}`);
  process.exit(1);
}
process.once('SIGINT', () => cleanUp().finally(() => process.exit(130)));
process.once('uncaughtException', (error) => {
  console.error(error);
  cleanUp().finally(() => process.exit(1));
});

let failed = 0;
for (const name of names) {
  console.log(`\n${name}: ${DRILLS[name].title}`);
  await perform(DRILLS[name]).catch((error) => {
    failed++;
    console.error('  FAILED:', error.stack);
  });
  await cleanUp();
}
console.log(`\ndrill: ${names.length - failed} passed, ${failed} failed`);
process.exit(failed > 0 ? 1 : 0);
