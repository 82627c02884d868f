/**
 * Who may call a route. Each declares one of these as `config.access`.
 *
 * `table` holds the row that the route's `:id` names: `associations`, `memberships`, or any table
 * with `association_id` and `membership_id`. The options are:
 * - `whilePending`: a pending member may call it too.
 * - `evenIfEnded`: so may the row's owner after their membership has ended.
 * - `idInBody`: the field of the body that holds the id, where the path has none.
 */
export const allow = {
  anyone: { who: 'anyone' },
  signedIn: { who: 'signedIn' },
  /** Any member of the row's association. */
  member: (table, options) => ({ who: 'member', table, ...options }),
  /** The member whom the row belongs to, and the association's admins. */
  own: (table, options) => ({ who: 'own', table, ...options }),
  admin: (table, options) => ({ who: 'admin', table, ...options }),
};

/** The code with which `rule` turns a signed-in caller away, or null if it lets them in. */
export function judgeAccess(rule, caller, subject) {
  if (rule.evenIfEnded && subject.isOwn) return null;
  if (!caller.membershipId) return 'not_found';
  if (caller.isAdmin) return null;

  const isVisible = subject.isOwn || rule.who === 'member' || rule.table === 'associations';
  if (!isVisible) return 'not_found';
  if (rule.who === 'admin') return 'not_allowed';
  return caller.isPending && !rule.whilePending ? 'proof_needed' : null;
}
