import { HOUR } from '@ograda/api/src/lib/clock.js';
import { neighboursBy } from './moving-in.js';

export function planGuests(stage, teilor, salcami) {
  const { chance, clock, daysAgo, hoursAgo, invent } = stage;
  const { resident, admin } = teilor;
  const someone = (complex) => chance.pick(neighboursBy(complex, 30));

  function invite(complex, host, { startsIn = 0, hours, ...guest }) {
    const startsAt = new Date(Math.round(clock.now() / HOUR + startsIn) * HOUR);
    return host.actor.post(`/associations/${complex.id}/passes`, {
      guestName: invent.person().name,
      plate: invent.plate(),
      ...guest,
      startsAt,
      endsAt: new Date(startsAt.getTime() + hours * HOUR),
    });
  }

  const mother = { guestName: 'Maria Pop', plate: 'NT22POP' };
  daysAgo(33, () => invite(teilor, resident, { ...mother, hours: 48 }));
  daysAgo(21, () => invite(teilor, resident, { guestName: 'Instalator', hours: 3 }));
  hoursAgo(1.5, () => invite(teilor, resident, { ...mother, hours: 72 }));
  hoursAgo(1.4, () => invite(teilor, resident, { startsIn: 46, hours: 5 }));

  for (const day of [19, 17, 13, 10, 9, 6, 5, 4, 2, 2, 1, 1]) {
    daysAgo(day, () => invite(teilor, someone(teilor), { hours: chance.pick([3, 8, 24, 72]) }));
  }
  daysAgo(3, async () => {
    const { id } = await invite(teilor, someone(teilor), { hours: 72 });
    await admin.actor.post(`/passes/${id}/revoke`);
  });
  hoursAgo(0.8, () => invite(teilor, someone(teilor), { startsIn: 20, hours: 24 }));
  hoursAgo(0.5, () => invite(salcami, someone(salcami), { startsIn: 18, hours: 48 }));
}

/** Blocked cars: one that was moved, one that nobody knows, and one of the resident's just now. */
export function planMoveRequests({ daysAgo, hoursAgo, invent }, complex) {
  const { resident, dual, withoutAccount } = complex;
  const ask = (member, plate) =>
    member.actor.post(`/associations/${complex.id}/move-requests`, { plate });

  daysAgo(15, () => ask(dual, withoutAccount.plates[0]));
  daysAgo(9, () => ask(dual, invent.plate()));
  daysAgo(6, async () => {
    const { id } = await ask(resident, dual.plates[0]);
    await dual.actor.post(`/move-requests/${id}/answer`);
  });
  hoursAgo(0.08, () => ask(dual, resident.plates[0]));
}
