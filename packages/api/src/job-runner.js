import cron from 'node-cron';
import { importFromAreas } from './areas.js';
import { listenForChanges } from './lib/changes.js';

/**
 * @typedef {object} Job A sweep: safe to run twice, late, or on two workers.
 * @property {string} name
 * @property {string} schedule A cron expression.
 * @property {(services: object) => Promise<number>} run Handles some of what is due, and says how
 *   many it took. It is run again until that is none, so what fails must be put off until later.
 * @property {string[]} [wakeOn] Entities whose change runs the job at once.
 * @property {boolean} [overlaps] Whether a run may start while another is under way.
 */

/** Runs the jobs that the areas list in their `jobs.js`. */
export async function createJobRunner(services) {
  const { config, log } = services;
  const jobs = (await importFromAreas('jobs.js')).flatMap((area) => area.jobs);
  const underWay = new Map();
  let stopped = false;
  let tasks = [];
  let listener;

  async function sweep(job) {
    let total = 0;
    while (!stopped) {
      const taken = await job.run(services);
      if (!taken) break;
      total += taken;
    }
    return total;
  }

  function trigger(job) {
    if (!job.overlaps && [...underWay.values()].includes(job)) return;
    const run = sweep(job)
      .catch((err) => log.error({ err, job: job.name }, 'job failed'))
      .finally(() => underWay.delete(run));
    underWay.set(run, job);
  }

  return {
    async start() {
      tasks = jobs.map((job) =>
        cron.schedule(job.schedule, () => trigger(job), { suppressMissedWarning: true }),
      );
      listener = await listenForChanges(config, log, {
        onChange: ({ entity }) =>
          jobs.filter((job) => job.wakeOn?.includes(entity)).forEach(trigger),
      });
    },

    /** Runs every job until nothing is due. */
    async drain() {
      let taken;
      do {
        await Promise.all(underWay.keys());
        taken = 0;
        for (const job of jobs) taken += await sweep(job);
        for (const count of await Promise.all(underWay.keys())) taken += count ?? 0;
      } while (taken > 0);
    },

    async stop() {
      stopped = true;
      await Promise.all([...tasks.map((task) => task.destroy()), listener?.close()]);
      await Promise.all(underWay.keys());
    },
  };
}
