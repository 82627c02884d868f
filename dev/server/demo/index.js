import { createJobRunner } from '@ograda/api/src/job-runner.js';
import { assembleServer } from '@ograda/api/src/server.js';
import { createPeople } from '@ograda/api/test/support/people.js';
import { createInbox } from '../stand-ins/inbox.js';
import { createActor } from './actor.js';
import { createChance } from './chance.js';
import { createNeighbours } from './neighbours.js';
import { planAnnouncements } from './stories/announcements.js';
import { planComplexes } from './stories/complexes.js';
import { planGates } from './stories/gates.js';
import { planGuests, planMoveRequests } from './stories/guests.js';
import { planPayments } from './stories/payments.js';
import { planTickets } from './stories/tickets.js';
import { createTimeline } from './timeline.js';

const STORIES = [
  planGates,
  planPayments,
  planGuests,
  planMoveRequests,
  planTickets,
  planAnnouncements,
];

/**
 * Fills an empty database with a year in the life of two complexes. It all goes through the API's
 * own routes and jobs, so it cannot disagree with the rules.
 */
export async function fillWithDemoData(services, onStart) {
  const { db, gate } = services;
  // This table exists only from the first demo row to the last, so a start that was cut short shows.
  if (await db.value("select to_regclass('demo_data_unfinished')")) {
    await db.run('truncate users, quota_uses cascade');
  }
  if (await db.value('select exists (select from users)')) return;

  onStart?.();
  await db.run('create table if not exists demo_data_unfinished ()');
  gate.answerAll('recognised');
  await playOut({
    ...services,
    config: { ...services.config, RATE_LIMIT_PER_MINUTE: 1_000_000 },
    mailer: createInbox(),
  });
  await db.run('drop table demo_data_unfinished');
}

async function playOut(services) {
  const app = await assembleServer(services);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const { signIn } = createPeople(url, services.mailer);
  const jobs = await createJobRunner(services);
  const chance = createChance(20_181_096);
  const timeline = createTimeline(services.clock, chance);

  /** What every story is written with. */
  const stage = {
    ...services,
    ...timeline,
    chance,
    invent: createNeighbours(chance),
    actor: (profile) => createActor({ signIn, clock: services.clock }, profile),
    async runJobs() {
      await jobs.drain();
      // Long enough for the gate to learn new plates, and for the job to look again.
      services.clock.advance(60_000);
      await jobs.drain();
    },
  };

  const { teilor, salcami } = planComplexes(stage);
  for (const plan of STORIES) plan(stage, teilor, salcami);

  for (const days of [30, 14, 7, 3, 2, 1]) timeline.daysAgo(days, stage.runJobs);
  for (const { actor } of [teilor.admin, teilor.resident, salcami.admin]) {
    timeline.daysAgo(3, () => actor.post('/notifications/read'));
  }
  timeline.hoursAgo(0.05, stage.runJobs);

  await timeline.play().finally(() => app.close());
}
