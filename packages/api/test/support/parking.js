import { wakeSite } from '../../src/gate/sites.js';
import { HOUR, MINUTE, SECOND } from '../../src/lib/clock.js';
import { bodyOf } from './client.js';

const platesPath = ({ membershipId }) => `/memberships/${membershipId}/plates`;

export const postPlate = (member, number) => member.post(platesPath(member), { number });

export const readPlates = async (member) => (await member.read(platesPath(member))).items;

/** A member's labels, by number. */
export const labelsOf = async (member) =>
  Object.fromEntries((await readPlates(member)).map((plate) => [plate.number, plate.gateState]));

/** The titles of a person's notifications of one kind, oldest first. */
export async function noticeTitles(person, kind) {
  const { items } = await person.read('/notifications');
  return items
    .filter((item) => item.kind === kind)
    .map(({ title }) => title)
    .reverse();
}

/** Steps that the tests of plates and gates share, on the result of `startApi`. */
export function parkingSteps({ clock, db, gate, runJobs }) {
  async function letPass(ms) {
    await runJobs();
    clock.advance(ms);
    await runJobs();
  }

  return {
    letPass,
    /** Long enough for the test gate to learn what it has been sent. */
    letGateLearn: () => letPass(5 * SECOND),
    /** Long enough for a change that Ograda was not told of to be found. */
    letRoutineVisitCome: () => letPass(5 * MINUTE),

    /** Has the gate asked again now. */
    async askGate({ associationId }) {
      await db.transaction({ now: clock.now() }, (tx) => wakeSite(tx, associationId));
      await runJobs();
    },

    heldFor: ({ associationId }) =>
      gate
        .held(associationId)
        .map(({ plate }) => plate)
        .sort(),

    /** A pass that starts and ends so many hours from now. */
    issuePass(member, plate, from, to) {
      const [startsAt, endsAt] = [from, to].map((hours) => new Date(+clock.now() + hours * HOUR));
      const pass = { plate, guestName: 'Dan', startsAt, endsAt };
      return bodyOf(member.post(`/associations/${member.associationId}/passes`, pass));
    },

    /** An entry made at the barrier's own console. */
    async enterAtConsole({ associationId }, plate) {
      await gate.put(associationId, plate);
      gate.answerPlate(associationId, plate, 'recognised');
    },
  };
}
