import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { MINUTE } from '../src/lib/clock.js';
import { startApi } from './support/api.js';
import { bodyOf } from './support/client.js';
import { labelsOf, parkingSteps, postPlate } from './support/parking.js';

const api = await startApi();
const { clock, gate, newAdmin, newResident, runJobs, signIn } = api;
const { enterAtConsole, heldFor, letGateLearn, letRoutineVisitCome } = parkingSteps(api);
const [adminUser, ...residentUsers] = [await signIn(), await signIn(), await signIn()];

const FOREIGN = 'B112SMU';
const LEAD = 5 * MINUTE;

const pick = (list, index) => list[index % list.length];

/** Each step acts through the API, and keeps `plates` and `passes` as a plain model of it. */
const STEPS = {
  async add({ members, plates }, { index, number }) {
    const { status, body } = await postPlate(pick(members, index), number);
    if (status === 201) plates.push(body);
  },
  async delete(site, { index }) {
    const plate = pick(site.plates, index);
    if (plate) await bodyOf(site.admin.delete(`/plates/${plate.id}`));
    site.plates = site.plates.filter((other) => other !== plate);
  },
  async invite({ admin, members, passes }, { index, number, minutes }) {
    // Waits are whole tens of minutes, so the odd 2 keep every edge clear of the final check.
    const startsAt = new Date(+clock.now() + ((index % 3) * 20 + 2) * MINUTE);
    const pass = {
      plate: number,
      guestName: 'Dan',
      startsAt,
      endsAt: new Date(+startsAt + minutes * MINUTE),
    };
    const { status, body } = await pick(members, index).post(
      `/associations/${admin.associationId}/passes`,
      pass,
    );
    if (status === 201) passes.push(body);
  },
  async revoke(site, { index }) {
    const pass = pick(site.passes, index);
    if (pass) await site.admin.post(`/passes/${pass.id}/revoke`);
    site.passes = site.passes.filter((other) => other !== pass);
  },
  async replaceMember(site, { index }) {
    const member = pick(site.members, index);
    await bodyOf(site.admin.delete(`/memberships/${member.membershipId}`));
    const isKept = ({ membershipId }) => membershipId !== member.membershipId;
    site.plates = site.plates.filter(isKept);
    site.passes = site.passes.filter(isKept);
    site.members = [
      ...site.members.filter(isKept),
      await newResident(site.admin, { user: member }),
    ];
  },
  reset({ admin }) {
    for (const plate of heldFor(admin))
      if (plate !== FOREIGN) gate.forget(admin.associationId, plate);
  },
  changeMood: (site, { index }) => gate.answerAll(pick(['down', 'recognised', 'silent'], index)),
  wait: (site, { minutes }) => clock.advance(minutes * MINUTE),
};

const step = fc.record({
  name: fc.constantFrom('add', 'invite', ...Object.keys(STEPS)),
  index: fc.nat(11),
  number: fc.constantFrom('B10AAA', 'B20BBB', 'B30CCC', 'B40DDD'),
  minutes: fc.constantFrom(10, 30, 90),
  isWorkerAwake: fc.boolean(),
});

/** Each wanted number with its `validUntil`. */
function wantedBy({ plates, passes }) {
  const now = clock.now();
  const current = passes
    .filter((pass) => new Date(pass.startsAt) - LEAD <= now && now < new Date(pass.endsAt))
    .sort((a, b) => a.endsAt.localeCompare(b.endsAt));
  return Object.fromEntries([
    ...current.map((pass) => [pass.plate, pass.endsAt]),
    ...plates.map((plate) => [plate.number, null]),
  ]);
}

async function playAndCheck(steps) {
  const admin = await newAdmin({ user: adminUser });
  const members = await Promise.all(residentUsers.map((user) => newResident(admin, { user })));
  const site = { admin, members, plates: [], passes: [] };
  await enterAtConsole(admin, FOREIGN);

  for (const { name, isWorkerAwake, ...values } of steps) {
    await STEPS[name](site, values);
    if (isWorkerAwake) await runJobs();
  }
  gate.answerAll('recognised');
  await letRoutineVisitCome();
  await letGateLearn();

  const held = heldFor(admin).map((plate) => [plate, gate.validUntil(admin.associationId, plate)]);
  assert.deepEqual(Object.fromEntries(held), { [FOREIGN]: null, ...wantedBy(site) });
  const labels = Object.assign(...(await Promise.all(site.members.map(labelsOf))));
  assert.deepEqual(
    labels,
    Object.fromEntries(site.plates.map(({ number }) => [number, 'recognised'])),
  );
}

test('after any adds, deletes, passes, removals, outages and resets, the gate holds what is wanted', () =>
  fc.assert(fc.asyncProperty(fc.array(step, { minLength: 20, maxLength: 40 }), playAndCheck), {
    seed: 2027,
    numRuns: 8,
    endOnFailure: true,
  }));
