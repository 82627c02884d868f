import { MAX_PLATES } from '@ograda/shared/limits';
import { startChecking } from '../gate/changes.js';
import { wakeSite } from '../gate/sites.js';
import { recordHistory } from '../history/queries.js';
import { lockApprovedMembership } from '../lib/locks.js';
import { Refusal } from '../lib/refusal.js';
import {
  countPlates,
  deletePlate,
  deletePlatesOf,
  findPlateNumber,
  insertPlate,
} from './queries.js';

const announcePlate = (tx, { id: membershipId, associationId }, id) =>
  tx.announce({ associationId, entity: 'plate', id, to: ['admins', membershipId] });

const recordPlate = (tx, { id: membershipId, associationId }, action, number) =>
  recordHistory(tx, { associationId, membershipId, action, details: { number } });

export async function addPlate(tx, membershipId, plate) {
  const member = await lockApprovedMembership(tx, membershipId);
  if (!(await insertPlate(tx, member, plate))) throw new Refusal('plate_taken');
  if ((await countPlates(tx, membershipId)) > MAX_PLATES) throw new Refusal('plate_limit');

  await startChecking(tx, member.associationId, plate.number);
  await recordPlate(tx, member, 'plate_added', plate.number);
  announcePlate(tx, member, plate.id);
}

export async function retryPlate(tx, membershipId, id) {
  const member = await lockApprovedMembership(tx, membershipId);
  const number = await findPlateNumber(tx, id);
  if (!number) throw new Refusal('not_found');

  await startChecking(tx, member.associationId, number);
  announcePlate(tx, member, id);
}

export async function removePlate(tx, membershipId, id) {
  const member = await lockApprovedMembership(tx, membershipId);
  const number = await deletePlate(tx, id);
  if (!number) throw new Refusal('not_found');

  await wakeSite(tx, member.associationId);
  await recordPlate(tx, member, 'plate_deleted', number);
  announcePlate(tx, member, id);
}

/** For a membership that is ending, under its lock. */
export async function removePlatesOf(tx, member) {
  if (!(await deletePlatesOf(tx, member.id))) return;
  await wakeSite(tx, member.associationId);
  announcePlate(tx, member, null);
}
