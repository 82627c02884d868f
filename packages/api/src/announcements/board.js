import { recordHistory } from '../history/queries.js';
import { notifyMembers, withdrawNotices } from '../notifications/notify.js';
import { deleteAnnouncement, insertAnnouncement } from './queries.js';

const readersOf = ({ associationId }) => ({ associationId, to: ['approved'] });

async function report(tx, announcement, action) {
  const { id, associationId, title } = announcement;
  await recordHistory(tx, { associationId, action, details: { title } });
  tx.announce({ ...readersOf(announcement), entity: 'announcement', id });
}

export async function postAnnouncement(tx, announcement) {
  await insertAnnouncement(tx, announcement);
  await notifyMembers(tx, {
    ...readersOf(announcement),
    kind: 'announcement',
    refId: announcement.id,
    params: { title: announcement.title },
  });
  await report(tx, announcement, 'announcement_posted');
}

export async function takeAnnouncementDown(tx, id) {
  const announcement = await deleteAnnouncement(tx, id);
  if (!announcement) return;

  await withdrawNotices(tx, { ...readersOf(announcement), refId: id });
  await report(tx, announcement, 'announcement_taken_down');
}
