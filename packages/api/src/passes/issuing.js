import { MAX_PASSES } from '@ograda/shared/limits';
import { wakeSite } from '../gate/sites.js';
import { recordHistory } from '../history/queries.js';
import { lockApprovedMembership } from '../lib/locks.js';
import { Refusal } from '../lib/refusal.js';
import { notifyMembers } from '../notifications/notify.js';
import { countOpenPasses, insertPass, saveRevocations } from './queries.js';

async function tellGateAndScreens(tx, { associationId, membershipId }, id) {
  await wakeSite(tx, associationId);
  tx.announce({ associationId, entity: 'pass', id, to: ['admins', membershipId] });
}

export async function issuePass(tx, membershipId, pass) {
  if (pass.endsAt <= tx.now) throw new Refusal('invalid', { fields: { endsAt: 'in_past' } });

  const host = await lockApprovedMembership(tx, membershipId);
  if ((await countOpenPasses(tx, membershipId)) >= MAX_PASSES) throw new Refusal('pass_limit');
  await insertPass(tx, host, pass);
  await tellGateAndScreens(tx, { associationId: host.associationId, membershipId }, pass.id);
}

/** Ends a pass, if it is open. Unless its issuer did that, they are told and it is written down. */
export async function revokePass(tx, id, { associationId, membershipId, isOwn }) {
  const [pass] = await saveRevocations(tx, 'id', id);
  if (!pass) return;
  await tellGateAndScreens(tx, { associationId, membershipId }, id);
  if (isOwn) return;

  // The history outlives what may be kept of a guest.
  const details = { startsAt: pass.startsAt };
  await recordHistory(tx, { associationId, membershipId, action: 'pass_revoked', details });
  await notifyMembers(tx, {
    associationId,
    to: [membershipId],
    kind: 'pass',
    refId: id,
    params: { context: 'revoked', plate: pass.plate },
    mail: true,
  });
}

/** For a membership that is ending. */
export async function revokePassesOf(tx, { id: membershipId, associationId }) {
  const revoked = await saveRevocations(tx, 'membership_id', membershipId);
  if (revoked.length > 0) await tellGateAndScreens(tx, { associationId, membershipId });
}
