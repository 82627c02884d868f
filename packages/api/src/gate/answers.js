import { GATE_LISTS, GATE_TICKS } from '@ograda/shared/gate';
import { GATE_STATES } from '@ograda/shared/plates';
import { z } from 'zod';

export const gateOverviewAnswer = z.strictObject({
  manual: z.boolean().describe('Whether admins enter plates into the barrier by hand'),
  answeredAt: z.iso.datetime().nullable().describe('When a connected gate last answered'),
  silentSince: z.iso.datetime().nullable(),
  counts: z.record(z.enum(GATE_LISTS), z.int()),
});

export const gateEntryAnswer = z.strictObject({
  number: z.string(),
  gateState: z.enum(GATE_STATES).nullable().describe('Null if no member or guest needs the plate'),
  tick: z.enum(GATE_TICKS).nullable().describe("An admin's tick that can still be undone"),
  member: z
    .strictObject({ id: z.guid(), name: z.string().nullable(), unitLabel: z.string().nullable() })
    .nullable()
    .describe("The car's owner, or the guest's host"),
  pass: z
    .strictObject({
      id: z.guid(),
      guestName: z.string(),
      startsAt: z.iso.datetime(),
      endsAt: z.iso.datetime(),
    })
    .nullable(),
});
