import { randomUUID } from 'node:crypto';
import { insertUserWithoutAccount, lockAccount } from '../auth/users.js';
import { recordHistory } from '../history/queries.js';
import { findActiveCode } from '../invites/queries.js';
import { lockAssociation } from '../lib/locks.js';
import { Refusal } from '../lib/refusal.js';
import { approveMember, lockMember } from './changes.js';
import { insertMembership, listLiveMemberships } from './queries.js';

async function addMembership(tx, membership, action) {
  const { id, associationId } = membership;
  await insertMembership(tx, { role: 'resident', status: 'pending', ...membership });
  await recordHistory(tx, { associationId, membershipId: id, action });
  tx.announce({ associationId, entity: 'membership', id, to: ['admins', id] });
}

async function lockActor(tx) {
  if (!(await lockAccount(tx, tx.actorId))) throw new Refusal('signed_out');
}

/** Makes the actor a pending member, unless they are a member already. */
export async function joinAssociation(tx, associationId, unitLabel) {
  await lockActor(tx);
  await lockAssociation(tx, associationId);
  // Its last member may have deleted their account since the code was checked.
  if (!(await findActiveCode(tx, associationId))) throw new Refusal('code_not_valid');

  const memberships = await listLiveMemberships(tx, tx.actorId);
  const existing = memberships.find((membership) => membership.associationId === associationId);
  if (existing) return { id: existing.id, isNew: false };

  const id = randomUUID();
  await addMembership(tx, { id, associationId, userId: tx.actorId, unitLabel }, 'member_joined');
  return { id, isNew: true };
}

/** Makes the actor the first admin of the association that they are registering. */
export async function seatFounder(tx, associationId, unitLabel) {
  await lockActor(tx);
  const founder = { id: randomUUID(), associationId, userId: tx.actorId, unitLabel };
  await addMembership(tx, { ...founder, role: 'admin', status: 'approved' }, 'association_created');
}

/** Adds a resident who has no account, approved by the admin who enters them. */
export async function enterMember(tx, associationId, { id, name, phone, unitLabel }) {
  const userId = await insertUserWithoutAccount(tx, { name, phone });
  await addMembership(tx, { id, associationId, userId, unitLabel }, 'member_entered');
  await approveMember(tx, await lockMember(tx, { associationId, membershipId: id }));
}
