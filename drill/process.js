import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { secondsUntil } from './waiting.js';

export const run = promisify(execFile);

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

    async megabytes() {
      const { stdout } = await run('ps', ['-o', 'rss=', '-p', `${child.pid}`]);
      return Math.round(Number(stdout) / 1024);
    },
  };
}
