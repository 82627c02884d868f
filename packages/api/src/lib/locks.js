import { Refusal } from './refusal.js';

// A transaction that needs both locks takes the association's first.

/** Puts changes to an association's members, settings and money in a line. Returns its row. */
export const lockAssociation = (tx, id) =>
  tx.row(
    `select id, name, complex_address, unit_count, billing_mode, price_per_month_ron, iban,
       contact_phone
     from associations where id = $1 for no key update`,
    [id],
  );

/** Keeps the caller an admin until the commit. They may have been removed since they were let in. */
export async function lockAdminRights(tx, { membershipId, sessionId }, associationId) {
  await lockAssociation(tx, associationId);
  const isAdmin = await tx.value(
    `select live and role = 'admin' and exists (select from sessions where id = $2)
     from memberships where id = $1`,
    [membershipId, sessionId],
  );
  if (!isAdmin) throw new Refusal('not_allowed');
}

export const lockMembership = (tx, id) =>
  tx.row(
    `select id, association_id, user_id, role, status, live, unit_label, flat_key
     from memberships where id = $1 for no key update`,
    [id],
  );

/** Holds a membership approved until the commit, so nothing is added to one that is ending. */
export async function lockApprovedMembership(tx, id) {
  const membership = await lockMembership(tx, id);
  if (!membership?.live) throw new Refusal('not_found');
  if (membership.status === 'pending') throw new Refusal('proof_needed');
  return membership;
}
