import { randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { secondsUntilCaughtUp } from '../catching-up.js';

const KILLS = 50;

export const kills = {
  title: `kill -9 of an API process or a worker, ${KILLS} times`,
  underLoad: true,

  async run(site, note) {
    const { processes, traffic, load } = site;
    for (let count = 0; count < KILLS; count++) {
      const victim = processes[count % processes.length];
      await sleep(randomInt(500));
      await victim.stop('SIGKILL');
      await victim.start();
    }
    await load.stop();

    const unanswered = traffic.answers.filter(({ status }) => status === 0);
    note(
      `${unanswered.length} of ${traffic.answers.length} requests got no answer, and were sent again`,
    );
    note(`the gate and the mail had caught up ${await secondsUntilCaughtUp(site)} s later`);
  },
};
