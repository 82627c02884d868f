import { BILLING_MODES } from '@ograda/shared/associations';
import { MEMBER_FILTERS } from '@ograda/shared/memberships';
import { z } from 'zod';
import { documentAnswer } from '../documents/answers.js';

const whilePending = z.strictObject({
  id: z.guid(),
  name: z.string(),
  complexAddress: z.string(),
  contactPhone: z.e164().nullable(),
});

export const associationAnswer = whilePending.extend({
  unitCount: z.int(),
  billingMode: z.enum(BILLING_MODES),
  iban: z.string().nullable(),
  pricePerMonthRon: z.number(),
  createdBy: z.guid(),
  manualGate: z.boolean().describe("Whether an admin enters plates at the barrier's console"),
});

export const visibleAssociationAnswer = z.union([
  associationAnswer,
  whilePending.describe('What a pending member sees'),
]);

export const waitingAnswer = z.strictObject({
  documents: z.int(),
  transfers: z.int(),
  tickets: z.int().describe('Those with no answer yet'),
  gate: z.int().describe('Plates to enter or take off by hand'),
});

export const summaryAnswer = z.strictObject({
  members: z.record(z.enum(['all', ...MEMBER_FILTERS]), z.int()),
  waiting: waitingAnswer,
  activePasses: z.int(),
  openTickets: z.int(),
  oldestDocuments: z.array(
    documentAnswer
      .pick({ id: true, membershipId: true, type: true, createdAt: true })
      .extend({ name: z.string().nullable(), unitLabel: z.string().nullable() }),
  ),
});
