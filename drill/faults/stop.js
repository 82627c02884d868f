import assert from 'node:assert/strict';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { npmStart } from '../npm-start.js';
import { timed } from '../timing.js';
import { secondsUntil } from '../waiting.js';

const WAYS = {
  'SIGTERM to npm alone': (pid) => process.kill(pid, 'SIGTERM'),
  'SIGTERM to every process, as from systemd': (pid) => process.kill(-pid, 'SIGTERM'),
  'Ctrl+C': (pid) => process.kill(-pid, 'SIGINT'),
};

export const stop = {
  title: 'npm start stopped in the middle of a request',
  withoutCluster: true,

  async run(site, note) {
    for (const [way, signal] of Object.entries(WAYS)) {
      const { anonymous, pid, hasEnded } = await npmStart(join(import.meta.dirname, '../..'), site);
      site.smtp.behave('slow');
      const underWay = timed(() => anonymous.post('/auth/code', { email: 'ana@example.ro' }));
      await sleep(1000);
      signal(pid);
      await sleep(1000);
      site.smtp.behave('normal');

      assert.equal((await underWay).status, 204, `${way}: the request was dropped`);
      const seconds = await secondsUntil('every process has ended', hasEnded, 10);
      note(`${way}: the request was answered, and all had ended ${seconds} s later`);
    }
  },
};
