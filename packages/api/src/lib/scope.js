import { z } from 'zod';
import { pageQuery } from './paging.js';
import { Refusal } from './refusal.js';

/** For a list of the caller's own things, which an admin can widen to everyone's. */
export const scopedPageQuery = pageQuery.extend({
  scope: z.enum(['own', 'all']).default('own').describe('Only an admin may ask for all'),
});

/** The membership whose things the request asks for, or null for the whole association's. */
export function ownerInScope({ caller, query }) {
  if (query.scope === 'own') return caller.membershipId;
  if (!caller.isAdmin) throw new Refusal('not_allowed');
  return null;
}
