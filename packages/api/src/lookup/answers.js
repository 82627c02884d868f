import { z } from 'zod';
import { memberDetailAnswer } from '../members/answers.js';
import { passAnswer } from '../passes/answers.js';
import { OPENS_FOR } from './verdict.js';

export const lookupAnswer = z.strictObject({
  number: z.string(),
  opens: z.boolean(),
  reason: z.enum(Object.keys(OPENS_FOR)),
  membership: memberDetailAnswer.optional().describe("The car's owner, or the guest's host"),
  pass: passAnswer.optional(),
  similar: z
    .array(
      z.strictObject({
        number: z.string(),
        isGuest: z.boolean(),
        name: z.string().nullable(),
        unitLabel: z.string().nullable(),
      }),
    )
    .describe('Known plates one character away, each with its owner or host'),
});
