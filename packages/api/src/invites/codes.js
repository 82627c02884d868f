import { INVITE_ALPHABET, INVITE_CODE_LENGTH, readInviteCode } from '@ograda/shared/invites';
import { HOUR } from '../lib/clock.js';
import { limitGuesses } from '../lib/quotas.js';
import { drawCode } from '../lib/secrets.js';
import { findInvitingAssociation, insertCode, revokeActiveCode } from './queries.js';

export async function issueInviteCode(tx, associationId) {
  await revokeActiveCode(tx, associationId);
  let issued;
  do issued = await insertCode(tx, associationId, drawCode(INVITE_ALPHABET, INVITE_CODE_LENGTH));
  while (!issued);
}

/** The association that a typed code invites to. A wrong code counts against the caller. */
export function followInviteCode(request, typed) {
  const { userId } = request.caller;
  const quota = { limit: 'wrong_invite_codes', per: userId, max: 10, windowMs: HOUR };
  return limitGuesses(request, [quota], (tx) => findInvitingAssociation(tx, readInviteCode(typed)));
}
