import { deleteSessionsOf, queueAppleRevocation } from '../auth/queries.js';
import { eraseUser, lockAccount } from '../auth/users.js';
import { deleteDocumentsOf } from '../documents/queries.js';
import { forgetPlates } from '../gate/changes.js';
import { deletePersonalHistory } from '../history/queries.js';
import { revokeActiveCode } from '../invites/queries.js';
import { endMembership, lockMember, requireAnotherAdmin } from '../members/changes.js';
import { findOthers, listLiveMemberships } from '../members/queries.js';
import { deleteMoveRequestsOf } from '../move-requests/queries.js';
import { deleteNotificationsAbout, deleteNotificationsOf } from '../notifications/queries.js';
import { forgetGuestsOf } from '../passes/queries.js';
import { eraseTicketsOf } from '../tickets/threads.js';
import { listPlatesEverOf } from './queries.js';

async function leaveForGood(tx, { id, associationId }) {
  const member = await lockMember(tx, { associationId, membershipId: id });
  if (!member.live) return;
  if ((await findOthers(tx, member)).hasMember) await requireAnotherAdmin(tx, member);
  // Nobody would be left to answer a newcomer.
  else await revokeActiveCode(tx, associationId);
  await endMembership(tx, member, 'left');
}

/** Deletes the actor's account. Payments stay for the association's books, under the flat. */
export async function eraseAccount(tx) {
  const userId = tx.actorId;
  await lockAccount(tx, userId);
  for (const membership of await listLiveMemberships(tx, userId)) {
    await leaveForGood(tx, membership);
  }

  await deleteNotificationsAbout(tx, await eraseTicketsOf(tx, userId));
  await deleteNotificationsAbout(tx, await deleteMoveRequestsOf(tx, userId));
  await deleteDocumentsOf(tx, userId);
  for (const plates of await listPlatesEverOf(tx, userId)) await forgetPlates(tx, plates);
  await forgetGuestsOf(tx, userId);
  await deletePersonalHistory(tx, userId);
  await deleteNotificationsOf(tx, userId);
  await deleteSessionsOf(tx, userId);
  await queueAppleRevocation(tx, userId);
  await eraseUser(tx, userId);
}
