import { deleteOldNotifications, leaseDueMail, markMailed, postponeMail } from './queries.js';
import { wordMail } from './wording.js';

const MAILS_AT_ONCE = 5;

async function deliver({ config, db, clock, mailer, log }, notification) {
  try {
    await mailer.send(wordMail(notification, config.PUBLIC_URL));
  } catch (err) {
    log.warn({ err }, 'mail not sent');
    if (!err.permanent) return postponeMail(db, clock.now(), notification.seq);
  }
  return markMailed(db, notification.seq);
}

export const jobs = [
  {
    name: 'mail notifications',
    schedule: '*/5 * * * * *',
    wakeOn: ['notification'],
    async run(services) {
      const due = await leaseDueMail(services.db, services.clock.now(), MAILS_AT_ONCE);
      await Promise.all(due.map((notification) => deliver(services, notification)));
      return due.length;
    },
  },
  {
    name: 'sweep old notifications',
    schedule: '17 * * * *',
    run: ({ db, clock }) => deleteOldNotifications(db, clock.now()),
  },
];
