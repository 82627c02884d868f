// Reads each statement on a thread, whose memory and time can be limited.
import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { SECOND } from '../../lib/clock.js';
import { unpackOutcome } from '../../uploads/outcomes.js';
import { serveTasks } from '../../uploads/side-process.js';
import { unreadable } from './problems.js';

const THREAD = new URL('./thread.js', import.meta.url);
const resourceLimits = { maxOldGenerationSizeMb: 160, maxYoungGenerationSizeMb: 16 };
const TIME_LIMIT_MS = 20 * SECOND;
const PAST_A_LIMIT = ['ABORT_ERR', 'ERR_WORKER_OUT_OF_MEMORY'];

let thread;

async function giveUp(error) {
  await thread.terminate();
  thread = undefined;
  throw PAST_A_LIMIT.includes(error.code) ? unreadable('too_big') : error;
}

serveTasks(async (task) => {
  thread ??= new Worker(THREAD, { resourceLimits }).on('error', () => {});
  thread.postMessage(task);
  const signal = AbortSignal.timeout(TIME_LIMIT_MS);
  const [outcome] = await once(thread, 'message', { signal }).catch(giveUp);
  return unpackOutcome(outcome);
});
