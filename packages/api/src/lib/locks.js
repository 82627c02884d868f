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
