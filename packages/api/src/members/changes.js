import { changeUser, hasAccount } from '../auth/users.js';
import { cancelTransfersOf, refreshSubscription } from '../billing/settlement.js';
import { discardProofsOf } from '../documents/proofs.js';
import { recordHistory } from '../history/queries.js';
import { lockAssociation, lockMembership } from '../lib/locks.js';
import { Refusal } from '../lib/refusal.js';
import { notifyMembers } from '../notifications/notify.js';
import { revokePassesOf } from '../passes/issuing.js';
import { removePlatesOf } from '../plates/changes.js';
import { findOthers, saveApproval, saveEnding, saveFlat, saveRole } from './queries.js';

/** Takes the locks under which a membership changes. Each function here takes its result. */
export async function lockMember(tx, { associationId, membershipId }) {
  await lockAssociation(tx, associationId);
  return lockMembership(tx, membershipId);
}

/** Writes a change into the history, shows it live and, given a `notice`, tells the member. */
export async function reportChange(tx, { id, associationId }, { action, details, notice }) {
  const audience = { associationId, to: [id], evenIfEnded: true };
  await recordHistory(tx, { associationId, membershipId: id, action, details });
  if (notice) await notifyMembers(tx, { ...audience, kind: 'membership', refId: id, ...notice });
  tx.announce({ ...audience, to: ['admins', id], entity: 'membership', id });
}

export async function requireAnotherAdmin(tx, member) {
  if (member.role !== 'admin') return;
  if (!(await findOthers(tx, member)).hasAdmin) throw new Refusal('last_admin');
}

export async function approveMember(tx, member, documentId = member.id) {
  await saveApproval(tx, member.id);
  await refreshSubscription(tx, member);
  await reportChange(tx, member, {
    action: 'member_approved',
    notice: { kind: 'doc_decided', refId: documentId, params: { context: 'approved' }, mail: true },
  });
}

/** Ends a membership and all that hangs on it. `how` is 'left', 'removed' or 'declined'. */
export async function endMembership(tx, member, how) {
  await saveEnding(tx, member.id, how === 'declined' ? 'rejected' : 'removed');
  await discardProofsOf(tx, member.id);
  await cancelTransfersOf(tx, member.id);
  await refreshSubscription(tx, member);
  await revokePassesOf(tx, member);
  await removePlatesOf(tx, member);
  await reportChange(tx, member, { action: `member_${how}`, notice: { params: { context: how } } });
}

export async function removeMembership(tx, member) {
  await requireAnotherAdmin(tx, member);
  await endMembership(tx, member, member.userId === tx.actorId ? 'left' : 'removed');
}

async function moveFlat(tx, member, unitLabel) {
  await saveFlat(tx, member.id, unitLabel);
  await refreshSubscription(tx, member);
  const action = unitLabel ? 'flat_changed' : 'flat_cleared';
  await reportChange(tx, member, { action, details: { flat: unitLabel } });
}

async function assignRole(tx, member, role) {
  if (member.status === 'pending') throw new Refusal('proof_needed');
  if (!(await hasAccount(tx, member.userId))) throw new Refusal('not_allowed');
  await requireAnotherAdmin(tx, member);
  await saveRole(tx, member.id, role);
  await reportChange(tx, member, { action: `made_${role}`, notice: { params: { context: role } } });
}

async function correctContact(tx, member, contact) {
  const user = await changeUser(tx, { id: member.userId, hasAccount: false }, contact);
  if (!user) throw new Refusal('not_allowed');
  await reportChange(tx, member, { action: 'contact_changed' });
}

/** Applies the fields that are given and differ. */
export async function changeMembership(tx, member, { unitLabel, status, role, ...contact }) {
  const isDecided = status === 'rejected' ? member.status !== 'pending' : !member.live;
  if (isDecided) throw new Refusal('already_decided');

  if (Object.keys(contact).length > 0) await correctContact(tx, member, contact);
  if (unitLabel !== undefined && unitLabel !== member.unitLabel) {
    await moveFlat(tx, member, unitLabel);
  }
  if (status === 'rejected') return endMembership(tx, member, 'declined');
  if (status === 'removed') return removeMembership(tx, member);
  if (status && status !== member.status) await approveMember(tx, member);
  if (role && role !== member.role) {
    await assignRole(tx, { ...member, status: status ?? member.status }, role);
  }
}
