import { z } from 'zod';
import { countField, idField, paragraphsField } from './fields.js';
import { MAX_LENGTH, MAX_MONTHS } from './limits.js';

export const STORE_METHODS = ['card', 'wallet'];
/** The ways in which money reaches an admin, who then records it. */
export const RECEIVED_METHODS = ['cash', 'transfer'];
export const PAYMENT_METHODS = [...STORE_METHODS, ...RECEIVED_METHODS];
export const PAYMENT_STATUSES = ['pending', 'succeeded', 'failed', 'reversed'];
const STORE_NAMES = ['app_store', 'play_store'];

/** How long a payment may stay pending. */
export const PENDING_DAYS = 14;

export const paymentOrderSchema = z.object({
  membershipId: idField.nullish().describe('None for a collective payment'),
  months: countField(1, MAX_MONTHS),
  uncoveredOnly: z.boolean().optional().describe('Leaves out the flats that are paid for today'),
});

export const newPaymentSchema = paymentOrderSchema
  .extend({
    id: idField.optional(),
    associationId: idField,
    method: z.enum(PAYMENT_METHODS),
    received: z.boolean().optional().describe('An admin records cash or a transfer as settled'),
  })
  .refine(({ method, received }) => !received || RECEIVED_METHODS.includes(method), {
    path: ['method'],
    error: 'invalid',
  });

export const storeReceiptSchema = z.object({
  store: z.enum(STORE_NAMES),
  token: z
    .string()
    .regex(/^[!-~]{1,2000}$/)
    .describe("The App Store's transaction id, or Google Play's purchase token"),
});

export const reversalSchema = z.object({ reason: paragraphsField(MAX_LENGTH.reason) });
