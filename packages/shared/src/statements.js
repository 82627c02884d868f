import { z } from 'zod';
import { countField, idField } from './fields.js';
import { MAX_MONTHS } from './limits.js';

/** The matches that one tap settles. */
export const READY_MATCHES = ['exact', 'renewal'];
export const CREDIT_MATCHES = [...READY_MATCHES, 'amount_differs', 'already_settled', 'none'];

export const statementSettlingSchema = z.object({
  except: z
    .string()
    .regex(/^(\d{1,6}(,\d{1,6})*)?$/)
    .optional()
    .describe('Credits to leave out, by their places in `credits`: "0,17"'),
});

export const creditRecordSchema = z.object({
  credit: countField(0, 999_999).describe("The credit's place in `credits`"),
  membershipId: idField,
  months: countField(1, MAX_MONTHS),
  lookalike: z
    .enum(['same', 'other'])
    .optional()
    .describe('Whether the line is the cash, or the line of another format, that it resembles'),
  pendingTransfer: z
    .enum(['same', 'other'])
    .optional()
    .describe('For a member with a pending transfer: whether this money is that one'),
});
