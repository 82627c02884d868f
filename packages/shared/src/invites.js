import { stripSeparators, toLatinCapitals, typedField } from './fields.js';

/** Letters and digits that cannot be mistaken for one another on a poster. */
export const INVITE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
export const INVITE_CODE_LENGTH = 6;

const INVITE_CODE = new RegExp(`^[${INVITE_ALPHABET}]{${INVITE_CODE_LENGTH}}$`);

/** The invite code in what was typed, pasted or scanned (the code or its link), or null. */
export function readInviteCode(typed) {
  const code = toLatinCapitals(stripSeparators(/\/join\/([\w-]+)/i.exec(typed)?.[1] ?? typed));
  return INVITE_CODE.test(code) ? code : null;
}

export const inviteCodeField = typedField(readInviteCode, 'code_not_valid');
