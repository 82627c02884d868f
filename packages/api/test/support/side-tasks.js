import { setTimeout as wait } from 'node:timers/promises';
import { serveTasks } from '../../src/uploads/side-process.js';

// A side process that answers with its id, after meeting the `signal` or `fault` that it is given.
serveTasks(async ({ signal, fault }) => {
  if (fault) throw new Error(fault);
  if (signal) process.kill(process.pid, signal);
  return wait(10, process.pid);
});
