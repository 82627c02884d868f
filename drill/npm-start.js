import { spawn } from 'node:child_process';
import { freePort } from '../dev/server/ports.js';
import { createPeople } from '../packages/api/test/support/people.js';
import { timed } from './timing.js';
import { secondsUntil } from './waiting.js';

/** Runs `npm start` in `cwd`, as the leader of a process group, and waits until it is healthy. */
export async function npmStart(cwd, { settings, smtp, after }) {
  const port = await freePort();
  const env = { ...process.env, ...settings, HOST: '127.0.0.1', PORT: `${port}` };
  const stdio = ['ignore', 'pipe', 'inherit'];
  const { pid, stdout } = spawn('npm', ['start'], { cwd, env, stdio, detached: true });
  let log = '';
  stdout.on('data', (text) => (log += text));

  // Its output ends only when the last of the processes does.
  const hasEnded = () => stdout.readableEnded;
  after(() => hasEnded() || process.kill(-pid, 'SIGKILL'));

  const people = createPeople(`http://127.0.0.1:${port}`, smtp.inbox);
  const isHealthy = async () => (await timed(() => people.anonymous.get('/health'))).status === 200;
  await secondsUntil('it starts', () => log.includes('Worker running') && isHealthy());
  return { ...people, pid, hasEnded };
}
