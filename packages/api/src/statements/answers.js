import { CREDIT_MATCHES } from '@ograda/shared/statements';
import { z } from 'zod';

const creditAnswer = z.strictObject({
  date: z.iso.date(),
  amountRon: z.number(),
  payer: z.string().nullable().describe('As the bank names them'),
  text: z.string(),
  reference: z.string().nullable(),
  paymentId: z.guid().nullable().describe('The payment whose reference the line carries'),
  expectedRon: z.number().nullable().describe("That payment's amount"),
  match: z.enum(CREDIT_MATCHES),
  member: z
    .strictObject({
      id: z.guid().nullable().describe('Null for someone who is no longer an approved member'),
      name: z.string().nullable(),
      unitLabel: z.string().nullable(),
    })
    .nullable(),
  months: z.int().nullable(),
  settledOn: z.iso.date().nullable(),
  linked: z.boolean().describe('Whether a payment holds the line. Settling links the others.'),
  doubt: z
    .enum(['cash', 'other_format'])
    .nullable()
    .describe('What an `already_settled` line only resembles. Settling leaves it to an admin.'),
  reversed: z.boolean().describe("Whether the line's payment was reversed"),
});

export const statementAnswer = z.strictObject({ credits: z.array(creditAnswer) });

export const settledStatementAnswer = statementAnswer.extend({
  settled: z.int().describe('How many payments this request settled'),
});

export function toCreditAnswer({ named, payment, ...line }) {
  const payer = (payment ?? named)?.payer;
  return {
    date: line.date,
    amountRon: line.bani / 100,
    payer: line.payer,
    text: line.text,
    reference: named?.reference ?? null,
    paymentId: named?.id ?? null,
    expectedRon: named ? named.bani / 100 : null,
    match: line.match,
    member: payer ? { id: payer.membershipId, name: payer.name, unitLabel: payer.unitLabel } : null,
    months: line.months ?? null,
    settledOn: payment?.settledOn ?? null,
    linked: line.isHeld,
    doubt: line.doubt ?? null,
    reversed: payment?.status === 'reversed',
  };
}
