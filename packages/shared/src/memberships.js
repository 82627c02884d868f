import { z } from 'zod';
import { nameField, phoneField } from './accounts.js';
import { clearable, idField } from './fields.js';
import { flatField } from './flats.js';
import { inviteCodeField } from './invites.js';

export const MEMBER_ROLES = ['admin', 'resident'];

export const MEMBER_FILTERS = [
  'needs_contact',
  'pending',
  'expired',
  'never_paid',
  'subscription_valid',
  'active',
];

export const joinSchema = z.object({ code: inviteCodeField, unitLabel: clearable(flatField) });

/** A resident with no account, whom an admin enters and looks after. */
export const enteredMemberSchema = z.object({
  id: idField.optional(),
  name: nameField,
  unitLabel: flatField,
  phone: clearable(phoneField),
});

export const membershipChangeSchema = z
  .object({
    unitLabel: clearable(flatField),
    role: z.enum(MEMBER_ROLES),
    status: z.enum(['approved', 'rejected', 'removed']),
    name: nameField.describe('Only for a member with no account'),
    phone: clearable(phoneField).describe('Only for a member with no account'),
  })
  .partial();
