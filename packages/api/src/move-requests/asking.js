import { MAX_MOVE_REQUESTS_A_DAY } from '@ograda/shared/move-requests';
import { DAY } from '../lib/clock.js';
import { lockApprovedMembership } from '../lib/locks.js';
import { spendQuotas } from '../lib/quotas.js';
import { Refusal } from '../lib/refusal.js';
import { notifyMembers } from '../notifications/notify.js';
import { findKeeper, insertMoveRequest, saveMoveAnswers } from './queries.js';

const dailyQuota = (membershipId) => ({
  limit: 'move_requests',
  per: membershipId,
  max: MAX_MOVE_REQUESTS_A_DAY,
  windowMs: DAY,
});

const announceRequest = (tx, { id, associationId, askerId, keeperId }) =>
  tx.announce({ associationId, entity: 'move_request', id, to: ['admins', askerId, keeperId] });

const tell = (tx, to, context, { id, associationId, plate }) =>
  notifyMembers(tx, {
    associationId,
    to,
    kind: 'move_request',
    refId: id,
    params: { context, plate },
    mail: true,
  });

// A notification that has no actor cannot give one neighbour away to the other.
const anonymous = (tx) => ({ ...tx, actorId: null });

export async function askToMove(tx, askerId, { id, plate }) {
  const { associationId } = await lockApprovedMembership(tx, askerId);
  // Unknown cars count too, or trying plates would be a way to list the neighbours' cars.
  await spendQuotas(tx, [dailyQuota(askerId)]);

  const keeper = await findKeeper(tx, { associationId, askerId, plate });
  if (keeper?.id === askerId) {
    throw new Refusal('invalid', { fields: { plate: keeper.isGuest ? 'own_guest' : 'own_car' } });
  }

  const request = { id, associationId, askerId, keeperId: keeper?.id, plate };
  await insertMoveRequest(tx, request, keeper);
  announceRequest(tx, request);
  if (keeper?.hasAccount) {
    await tell(anonymous(tx), [keeper.id], keeper.isGuest ? 'host' : 'owner', request);
  } else if (keeper) {
    await tell(tx, ['admins'], 'admins', request);
  }
}

/** Says "On my way": the car's keeper does, or an admin who has reached them by phone. */
export async function promiseToMove(tx, callerId, id) {
  const answered = await saveMoveAnswers(tx, id);
  for (const request of answered) announceRequest(tx, request);

  const onePerAsker = new Map(answered.map((request) => [request.askerId, request]));
  onePerAsker.delete(callerId);
  for (const [askerId, request] of onePerAsker) {
    await tell(anonymous(tx), [askerId], 'answered', request);
  }
}
