import { lockMembership } from '../lib/locks.js';
import { Refusal } from '../lib/refusal.js';
import { notifyMembers } from '../notifications/notify.js';
import { discardFiles } from '../uploads/storage.js';
import { detachFilesOf, insertDocument } from './queries.js';

export async function submitProof(tx, membershipId, document) {
  const membership = await lockMembership(tx, membershipId);
  if (!membership.live) throw new Refusal('not_found');
  const { associationId } = membership;

  await insertDocument(tx, membership, document);
  await notifyMembers(tx, { associationId, to: ['admins'], kind: 'doc_new', refId: membershipId });
  tx.announce({ associationId, entity: 'document', id: document.id, to: ['admins', membershipId] });
}

export const discardProofsOf = async (tx, membershipId) =>
  discardFiles(tx, await detachFilesOf(tx, membershipId));
