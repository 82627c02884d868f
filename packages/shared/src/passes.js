import { z } from 'zod';
import { idField, lineField } from './fields.js';
import { MAX_LENGTH, MAX_PASS_HOURS } from './limits.js';
import { plateField } from './plates.js';

export const PASS_STATUSES = ['scheduled', 'active', 'expired', 'revoked'];

/** An open pass is scheduled or active; an ended one is expired or revoked. */
export const PASS_FILTERS = ['open', 'active', 'scheduled', 'ended'];

export const isOpenPass = ({ status }) => status === 'active' || status === 'scheduled';

// Elapsed time, so a change of the clocks gives no pass an hour more or less.
const LONGEST_PASS_MS = MAX_PASS_HOURS * 60 * 60 * 1000;

const momentField = z.iso
  .datetime({ offset: true })
  .pipe(z.coerce.date().max(new Date('2100-01-01'), 'too_far'));

// The hours are judged even while the plate or the name is wrong, so a form shows all at once.
const aboutTheEnd = (error) => ({
  error,
  path: ['endsAt'],
  when: ({ value }) => value?.startsAt instanceof Date && value.endsAt instanceof Date,
});

export const newPassSchema = z
  .object({
    id: idField.optional(),
    plate: plateField,
    guestName: lineField(MAX_LENGTH.name),
    startsAt: momentField,
    endsAt: momentField,
  })
  .refine(({ startsAt, endsAt }) => endsAt > startsAt, aboutTheEnd('before_start'))
  .refine(
    ({ startsAt, endsAt }) => endsAt - startsAt <= LONGEST_PASS_MS,
    aboutTheEnd('pass_too_long'),
  );
