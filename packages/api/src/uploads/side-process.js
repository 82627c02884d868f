import { fork } from 'node:child_process';
import pLimit from 'p-limit';
import { SECOND } from '../lib/clock.js';
import { refuseAsUnavailable } from '../lib/refusal.js';
import { packOutcome, unpackOutcome } from './outcomes.js';

// A process keeps most of the memory that decoding a file once took, and dies with a decoder that
// crashes. So files are decoded in a process beside the API's, which ends when it is left idle.

export const IDLE_MS = 15 * SECOND;

/** Gives a function that has `script` perform a task, one at a time. */
export function createSideProcess(script, { idleMs = IDLE_MS } = {}) {
  const oneAtATime = pLimit(1);
  let child, awaited, idle;

  function start() {
    const started = fork(script, {
      execArgv: [],
      serialization: 'advanced',
      // Otherwise glibc gives each thread a heap of its own, and each grows to hold a picture.
      env: { ...process.env, MALLOC_ARENA_MAX: '1' },
    });
    function lose(cause) {
      if (child !== started) return;
      child = undefined;
      awaited.reject(cause);
    }
    return started
      .on('message', (outcome) => awaited.resolve(outcome))
      .on('error', lose)
      .on('exit', (code, signal) => lose(new Error(`A side process ended with ${signal ?? code}`)));
  }

  function stop() {
    child?.kill('SIGKILL');
    child = undefined;
  }

  /** While it is idle, it does not keep the API from ending. */
  function rest() {
    child?.unref();
    child?.channel?.unref();
    idle = setTimeout(stop, idleMs).unref();
  }

  const ask = (task) =>
    new Promise((resolve, reject) => {
      clearTimeout(idle);
      awaited = { resolve, reject };
      child ??= start();
      child.ref();
      child.send(task);
    }).finally(rest);

  return (task) => oneAtATime(ask, task).then(unpackOutcome, refuseAsUnavailable);
}

/** The other end, for a side process's script. It lasts no longer than the API's process. */
export function serveTasks(perform) {
  process.on('message', async (task) => process.send(await packOutcome(perform(task))));
  process.on('disconnect', () => process.exit());
  // A stop may be sent to every process, while the API still has a request to finish.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => {});
}
