import { wakeSite } from '../../src/gate/sites.js';
import { MINUTE, SECOND } from '../../src/lib/clock.js';
import { bodyOf } from './client.js';
import { requestPass } from './passes.js';

const platesPath = ({ membershipId }) => `/memberships/${membershipId}/plates`;

export const postPlate = (member, number) => member.post(platesPath(member), { number });

export const readPlates = async (member) => (await member.read(platesPath(member))).items;

/** A member's labels, by number. */
export const labelsOf = async (member) =>
  Object.fromEntries((await readPlates(member)).map((plate) => [plate.number, plate.gateState]));

export const gatePath = ({ associationId }) => `/associations/${associationId}/gate`;

/** The numbers in one of the lists of Admin › Gate. */
export const gateList = async (admin, list) =>
  (await admin.read(`${gatePath(admin)}/plates?list=${list}`)).items.map(({ number }) => number);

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
    issuePass: (host, plate, from, to) =>
      bodyOf(requestPass(host, clock.now(), { plate, startsIn: from, hours: to - from })),

    /** An entry made at the barrier's own console. */
    async enterAtConsole({ associationId }, plate) {
      await gate.put(associationId, plate);
      gate.answerPlate(associationId, plate, 'recognised');
    },
  };
}
