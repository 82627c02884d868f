import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { secondsUntil } from './waiting.js';

export const run = promisify(execFile);

async function megabytesWith(column, id) {
  const { stdout } = await run('ps', ['-A', '-o', `${column}=`, '-o', 'rss=']);
  const found = [...stdout.matchAll(new RegExp(`^ *${id} +(\\d+)`, 'gm'))];
  return Math.round(found.reduce((sum, [, kilobytes]) => sum + kilobytes / 1024, 0));
}

/** One of the production entry points, which can be killed and started again. */
export function superviseProcess(entry, settings) {
  const script = join(import.meta.dirname, '../packages/api/src', entry);
  let child;
  let log = '';

  const isAlive = () => Boolean(child) && child.exitCode === null && child.signalCode === null;

  return {
    isAlive,
    log: () => log,

    async start() {
      const from = log.length;
      child = spawn(process.execPath, [script], { env: settings });
      for (const output of [child.stdout, child.stderr]) output.on('data', (text) => (log += text));
      await secondsUntil(`${entry} starts`, () => {
        if (!isAlive()) throw new Error(`${entry} did not start:\n${log.slice(from)}`);
        return /Server listening|Worker running/.test(log.slice(from));
      });
    },

    /** Resolves to the exit code. */
    async stop(signal) {
      if (isAlive() && child.kill(signal)) await once(child, 'exit');
      return child?.exitCode;
    },

    megabytes: () => megabytesWith('pid', child.pid),

    /** What the processes that it started hold between them. */
    sideMegabytes: () => megabytesWith('ppid', child.pid),

    /** The most that it has held since its start. Only Linux keeps that figure. */
    async peakMegabytes() {
      if (process.platform !== 'linux') return undefined;
      const status = await readFile(`/proc/${child.pid}/status`, 'utf8');
      return Math.round(status.match(/VmHWM:\s*(\d+)/)[1] / 1024);
    },
  };
}
