import { plateField } from '@ograda/shared/plates';
import { z } from 'zod';
import { allow } from '../lib/access-rules.js';
import { readMember } from '../members/directory.js';
import { lookupAnswer } from './answers.js';
import { findCar, listKnownCars } from './queries.js';
import { nearNumbers, OPENS_FOR, reasonFor } from './verdict.js';

export async function routes(app, { db, clock }) {
  app.get('/associations/:id/plate-lookup', {
    config: { access: allow.admin('associations') },
    schema: {
      summary: 'Whose car this is, and whether the gate opens for it',
      querystring: z.object({ number: plateField }),
      response: { 200: lookupAnswer },
    },
    async handler({ params, query: { number }, caller }) {
      const now = clock.now();
      const [car, similar] = await Promise.all([
        findCar(db, now, params.id, number),
        listKnownCars(db, now, params.id, nearNumbers(number)),
      ]);
      const reason = reasonFor(car);
      return {
        number,
        opens: OPENS_FOR[reason],
        reason,
        ...(car.membershipId && {
          membership: await readMember(db, now, car.membershipId, caller),
        }),
        ...(car.pass && { pass: car.pass }),
        similar,
      };
    },
  });
}
