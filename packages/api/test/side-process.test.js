import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { test } from 'node:test';
import { setTimeout as wait } from 'node:timers/promises';
import { promisify } from 'node:util';
import { createSideProcess } from '../src/uploads/side-process.js';

const TASKS = new URL('./support/side-tasks.js', import.meta.url);

async function untilEnded(pid) {
  const probe = async () => {
    for (let tries = 0; tries < 500 && process.kill(pid, 0); tries++) await wait(20);
  };
  await assert.rejects(probe, { code: 'ESRCH' });
}

test('a side process outlasts a fault and a stop signal, and is replaced if it dies', async () => {
  const perform = createSideProcess(TASKS);
  const pid = await perform({});
  await assert.rejects(perform({ fault: 'No such thing' }), { message: 'No such thing' });
  for (const signal of ['SIGTERM', 'SIGINT']) assert.equal(await perform({ signal }), pid);

  const [fatal, next] = [perform({ signal: 'SIGKILL' }), perform({})];
  await assert.rejects(fatal, { code: 'unavailable' });
  assert.notEqual(await next, pid);
});

test('an idle side process ends, and the next task starts another', async () => {
  const perform = createSideProcess(TASKS, { idleMs: 1 });
  const pid = await perform({});
  await untilEnded(pid);
  assert.notEqual(await perform({}), pid);
});

test('a side process lets its parent end, and ends with it', async () => {
  const parent = `
    import { createSideProcess } from '${import.meta.resolve('../src/uploads/side-process.js')}';
    await createSideProcess(new URL('${TASKS}'))({});
    console.log('performed');`;
  // The two share their output, which closes only once both have ended.
  const { stdout } = await promisify(execFile)(process.execPath, [
    '--input-type=module',
    '-e',
    parent,
  ]);
  assert.equal(stdout.trim(), 'performed');
});
