const GROUPS = ['admins', 'approved', 'pending'];

/**
 * @typedef {object} Audience Who in an association hears of something.
 * @property {string} associationId
 * @property {string[]} to Membership ids, and the groups 'admins', 'approved' and 'pending'.
 * @property {boolean} [evenIfEnded] Also reaches a membership, named by id, that has ended.
 */

/** The arguments of the SQL function `audience`. */
export const audienceValues = ({ associationId, to, evenIfEnded = false }) => [
  associationId,
  to.filter((entry) => GROUPS.includes(entry)),
  to.filter((entry) => entry && !GROUPS.includes(entry)),
  evenIfEnded,
];
