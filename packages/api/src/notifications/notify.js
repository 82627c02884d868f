import { deleteNotificationsAbout, insertNotifications } from './queries.js';

/**
 * @typedef {object} Notice With an `Audience`, one notification for each member in it.
 * @property {string} kind One of `NOTIFICATION_REFS`, worded by `notice.<kind>` in `locales/`.
 * @property {string} refId
 * @property {object} [params] Fills the wording, which also gets `association` and `actor`.
 * @property {boolean} [mail] Mails it too, unless the user has turned that off.
 * @property {boolean} [alarm] For what a stolen account would do: it reaches the actor as well,
 *   and is mailed whatever the user's setting.
 */

/** Writes one notice or a list of them, with the change that causes them. */
export async function notifyMembers(tx, notices) {
  const reached = await insertNotifications(tx, [notices].flat());
  for (const { associationId, membershipIds } of reached) {
    tx.announce({ associationId, entity: 'notification', to: membershipIds, evenIfEnded: true });
  }
}

/** Takes back the notifications about something that is gone. */
export async function withdrawNotices(tx, { refId, ...audience }) {
  await deleteNotificationsAbout(tx, [refId]);
  tx.announce({ ...audience, entity: 'notification' });
}
