import { PAYMENT_METHODS, PAYMENT_STATUSES } from '@ograda/shared/billing';
import { z } from 'zod';

export const subscriptionAnswer = z.strictObject({
  id: z.guid().nullable(),
  membershipId: z.guid(),
  paidBy: z.enum(['self', 'association']).nullable(),
  validFrom: z.iso.date().nullable(),
  validTo: z.iso.date().nullable(),
  status: z.enum(['active', 'expired', 'none']),
});

const moment = z.iso.datetime();

export const paymentAnswer = z.strictObject({
  id: z.guid(),
  associationId: z.guid(),
  membershipId: z.guid().nullable().describe('Null for a collective payment'),
  payerName: z.string().nullable(),
  unitLabel: z.string().nullable(),
  unitCount: z.int().nullable().describe('How many flats a collective payment is for'),
  amountRon: z.number(),
  months: z.int(),
  method: z.enum(PAYMENT_METHODS),
  productId: z.string().nullable().describe("The stores' product, for card and wallet"),
  reference: z.string().nullable(),
  iban: z.string().nullable(),
  status: z.enum(PAYMENT_STATUSES),
  failure: z.enum(['cancelled', 'timed_out', 'membership_ended']).nullable(),
  reason: z.string().nullable().describe('Why it was reversed'),
  createdAt: moment,
  settledAt: moment.nullable(),
  reversedAt: moment.nullable(),
  expiresAt: moment.nullable().describe('When it is cancelled if it is still pending'),
});

export const paymentDetailAnswer = paymentAnswer.extend({
  paidOn: z.iso.date().nullable().describe('The Romanian date from which it counts'),
  beneficiary: z.string(),
  unitLabels: z
    .array(z.string().nullable())
    .describe("A collective payment's flats, with null for a resident who has none"),
});

const quote = z.strictObject({
  amountRon: z.number(),
  pricePerMonthRon: z.number(),
  months: z.int(),
  methods: z.array(z.enum(PAYMENT_METHODS)).describe('Empty under the other billing mode'),
  pendingTransferId: z.guid().nullable(),
});

export const quoteAnswer = z.union([
  quote.extend({
    validTo: z.iso.date().describe('The end date if it were settled today'),
    flatmateValidTo: z.iso.date().nullable().describe('Until when a flatmate has already paid'),
  }),
  quote.extend({
    units: z.array(
      z.strictObject({
        key: z.string(),
        unitLabel: z.string().nullable(),
        name: z.string().nullable().describe('Of a resident who has no flat'),
        validTo: z.iso.date().nullable().describe('Null unless it is paid for today'),
      }),
    ),
    exceedsUnitCount: z.boolean(),
  }),
]);

export const monthlyTotalsAnswer = z.strictObject({
  amountRon: z.number(),
  months: z.array(
    z.strictObject({
      month: z.iso.date().describe('Its first day'),
      amountRon: z.number(),
      count: z.int(),
    }),
  ),
});
