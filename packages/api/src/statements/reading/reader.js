import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import pLimit from 'p-limit';
import { MINUTE, SECOND } from '../../lib/clock.js';
import { Refusal } from '../../lib/refusal.js';
import { unreadable } from './problems.js';

const THREAD = new URL('./thread.js', import.meta.url);
const resourceLimits = { maxOldGenerationSizeMb: 160, maxYoungGenerationSizeMb: 16 };
const TIME_LIMIT_MS = 20 * SECOND;
const PAST_A_LIMIT = ['ABORT_ERR', 'ERR_WORKER_OUT_OF_MEMORY'];

/**
 * Reads statements one at a time on a thread with limited memory and time, so that no file holds
 * up other requests. The thread stays for a minute, since a preview is soon followed by settling.
 */
export function createStatementReader() {
  const oneAtATime = pLimit(1);
  let thread, idle;

  function close() {
    clearTimeout(idle);
    const ending = thread?.terminate();
    thread = undefined;
    return ending;
  }

  async function read(path, today) {
    clearTimeout(idle);
    thread ??= new Worker(THREAD, { resourceLimits, execArgv: [] }).on('error', () => {});
    thread.postMessage({ path, today });

    const signal = AbortSignal.timeout(TIME_LIMIT_MS);
    const [{ credits, refusal }] = await once(thread, 'message', { signal }).catch(
      async (error) => {
        await close();
        throw PAST_A_LIMIT.includes(error.code) ? unreadable('too_big') : error;
      },
    );
    idle = setTimeout(close, MINUTE);
    if (refusal) throw new Refusal(refusal.code, refusal);
    return credits;
  }

  return { read: (path, today) => oneAtATime(read, path, today), close };
}
