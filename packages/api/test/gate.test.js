import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { HOUR, MINUTE } from '../src/lib/clock.js';
import { startApi } from './support/api.js';
import { bodyOf, outcomeOf } from './support/client.js';
import { noticeTitles } from './support/notices.js';
import {
  gateList,
  gatePath,
  labelsOf,
  parkingSteps,
  postPlate,
  readPlates,
} from './support/parking.js';

const api = await startApi();
const { clock, gate, newAdmin, newResident, runJobs } = api;
const { askGate, enterAtConsole, heldFor, issuePass, letGateLearn, letPass, letRoutineVisitCome } =
  parkingSteps(api);

afterEach(() => gate.answerAll('recognised'));

async function ownerOfRecognised(number) {
  const owner = await newAdmin();
  const { id } = await bodyOf(postPlate(owner, number));
  await letGateLearn();
  return { ...owner, plateId: id };
}

const passLabel = async (member, pass) => (await member.read(`/passes/${pass.id}`)).gateState;

/** Has `happen` take place while the gate's next call of one kind is on its way back. */
function duringNext(t, method, happen) {
  const original = gate[method];
  t.mock.method(gate, method).mock.mockImplementationOnce(async (...call) => {
    const answer = await original(...call);
    await happen();
    return answer;
  });
}

test('a silent gate gives not_recognised at 24 hours and not before, and a late answer applies', async () => {
  const ana = await newAdmin();
  gate.answerAll('silent');
  await postPlate(ana, 'B24SIL');
  await letPass(24 * HOUR - MINUTE);
  assert.deepEqual(await labelsOf(ana), { B24SIL: 'checking' });
  await letPass(MINUTE);
  assert.deepEqual(await labelsOf(ana), { B24SIL: 'not_recognised' });
  await letRoutineVisitCome();
  assert.deepEqual(await labelsOf(ana), { B24SIL: 'not_recognised' });

  gate.answerPlate(ana.associationId, 'B24SIL', 'recognised');
  await letRoutineVisitCome();
  assert.deepEqual(await labelsOf(ana), { B24SIL: 'recognised' });
});

test('Try again starts the 24 hours afresh', async () => {
  const ana = await newAdmin();
  gate.answerAll('silent');
  const { id } = await bodyOf(postPlate(ana, 'B24TRY'));
  await letPass(25 * HOUR);
  await ana.post(`/plates/${id}/retry`);
  await letPass(23 * HOUR);
  assert.deepEqual(await labelsOf(ana), { B24TRY: 'checking' });
});

test('through an outage answers stand and the 24 hours run; then the gate catches up', async () => {
  const ana = await ownerOfRecognised('B10OLD');
  const gone = await bodyOf(postPlate(ana, 'B10DEL'));
  await letPass(HOUR);
  const answered = (await readPlates(ana)).at(-1);
  assert.equal(answered.gateCheckedAt, (await ana.read(gatePath(ana))).answeredAt);

  gate.answerAll('down');
  await ana.delete(`/plates/${gone.id}`);
  await postPlate(ana, 'B10NEW');
  await letPass(24 * HOUR);
  assert.deepEqual(await labelsOf(ana), { B10OLD: 'recognised', B10NEW: 'not_recognised' });
  assert.deepEqual((await readPlates(ana)).at(-1), answered);

  gate.answerAll('recognised');
  await letRoutineVisitCome();
  await letGateLearn();
  assert.deepEqual(heldFor(ana), ['B10NEW', 'B10OLD']);
  assert.deepEqual(await labelsOf(ana), { B10OLD: 'recognised', B10NEW: 'recognised' });
});

test('admins hear once of a gate that has been silent for 15 minutes', async () => {
  const admin = await ownerOfRecognised('B15MIN');
  gate.answerAll('down');
  await askGate(admin);
  await letPass(14 * MINUTE);
  assert.deepEqual(await noticeTitles(admin, 'gate'), []);
  for (const wait of [MINUTE, HOUR]) {
    await letPass(wait);
    assert.deepEqual(await noticeTitles(admin, 'gate'), ['The gate is not answering']);
  }
  const { manual, answeredAt, silentSince } = await admin.read(gatePath(admin));
  assert.deepEqual([manual, answeredAt < silentSince], [false, true]);

  gate.answerAll('recognised');
  await letRoutineVisitCome();
  assert.equal((await admin.read(gatePath(admin))).silentSince, null);
});

test('a plate lost in a reset is checking, is sent again, and troubles nobody', async () => {
  const ana = await ownerOfRecognised('B10RST');
  gate.forget(ana.associationId, 'B10RST');
  gate.answerAll('silent');
  await letRoutineVisitCome();
  assert.deepEqual([await labelsOf(ana), heldFor(ana)], [{ B10RST: 'checking' }, ['B10RST']]);

  gate.answerAll('recognised');
  await letGateLearn();
  assert.deepEqual(await labelsOf(ana), { B10RST: 'recognised' });
  assert.equal((await noticeTitles(ana, 'plate_state')).length, 1);
});

test("a guest's plate is at the gate from 5 minutes before the start until the end", async () => {
  const host = await newAdmin();
  const pass = await issuePass(host, 'IS44DAN', 1, 2);
  await letPass(54 * MINUTE);
  assert.deepEqual([heldFor(host), await passLabel(host, pass)], [[], null]);
  await letPass(MINUTE);
  assert.equal(gate.validUntil(host.associationId, 'IS44DAN'), pass.endsAt);
  await letPass(64 * MINUTE);
  assert.deepEqual([heldFor(host), await passLabel(host, pass)], [['IS44DAN'], 'recognised']);
  await letPass(MINUTE);
  assert.deepEqual([heldFor(host), await passLabel(host, pass)], [[], null]);
});

test('a revoked pass leaves the gate, unless another pass keeps its plate there', async () => {
  const host = await newAdmin();
  const [short, long] = [
    await issuePass(host, 'B20TWO', 0, 1),
    await issuePass(host, 'B20TWO', 0, 5),
  ];
  await runJobs();
  assert.equal(gate.validUntil(host.associationId, 'B20TWO'), long.endsAt);
  await host.post(`/passes/${long.id}/revoke`);
  await runJobs();
  assert.equal(gate.validUntil(host.associationId, 'B20TWO'), short.endsAt);
  await host.post(`/passes/${short.id}/revoke`);
  await runJobs();
  assert.deepEqual(heldFor(host), []);
});

test('a plate shared with an ended pass stays at the gate, with no end', async () => {
  const host = await newAdmin();
  await issuePass(host, 'B30RES', 0, 1);
  await letGateLearn();
  await postPlate(await newResident(host), 'B30RES');
  await letPass(2 * HOUR);
  assert.deepEqual(
    [heldFor(host), gate.validUntil(host.associationId, 'B30RES')],
    [['B30RES'], null],
  );
});

test("a host is told when the gate rejects a guest's plate", async () => {
  const host = await newAdmin();
  gate.answerAll('not_recognised');
  const pass = await issuePass(host, 'B40REJ', 0, 1);
  await runJobs();
  assert.equal(await passLabel(host, pass), 'not_recognised');
  assert.deepEqual(await noticeTitles(host, 'pass'), ['Your guest’s plate is not working yet']);
});

test("someone else's entry is never changed, until an admin who is told of it removes it", async () => {
  const admin = await newAdmin();
  await enterAtConsole(admin, 'B112SMU');
  await enterAtConsole(admin, 'salubris-1');
  const pass = await issuePass(admin, 'B112SMU', 0, 1);
  await runJobs();
  assert.equal(await passLabel(admin, pass), 'recognised');
  assert.equal(gate.validUntil(admin.associationId, 'B112SMU'), null);

  await letPass(HOUR);
  await letRoutineVisitCome();
  assert.deepEqual(await gateList(admin, 'foreign'), ['B112SMU', 'salubris-1']);
  assert.deepEqual(await noticeTitles(admin, 'gate'), ['The gate still opens for B 112 SMU']);

  assert.equal(outcomeOf(await admin.delete(`${gatePath(admin)}/plates/salubris-1`)), '204');
  await runJobs();
  assert.deepEqual([heldFor(admin), await gateList(admin, 'foreign')], [['B112SMU'], ['B112SMU']]);
});

test('a call that lands within an hour of a removal is undone, and a later entry is left', async () => {
  const ana = await ownerOfRecognised('B60LAT');
  await ana.delete(`/plates/${ana.plateId}`);
  await letPass(30 * MINUTE);
  await gate.put(ana.associationId, 'B60LAT');
  await letRoutineVisitCome();
  assert.deepEqual(heldFor(ana), []);

  await letPass(HOUR);
  await enterAtConsole(ana, 'B60LAT');
  await letRoutineVisitCome();
  assert.deepEqual(heldFor(ana), ['B60LAT']);
});

test("a plate whose call got through without an answer is still Ograda's to remove", async (t) => {
  const ana = await newAdmin();
  await runJobs();
  duringNext(t, 'put', () => Promise.reject(new Error('timed out')));
  const { id } = await bodyOf(postPlate(ana, 'B70OWN'));
  await runJobs();
  await ana.delete(`/plates/${id}`);
  await runJobs();
  assert.deepEqual(heldFor(ana), []);
});

test('what changes while the worker is talking to the gate is not lost', async (t) => {
  const ana = await newAdmin();
  await runJobs();
  gate.answerAll('not_recognised');
  const { id } = await bodyOf(postPlate(ana, 'B80ONE'));
  duringNext(t, 'put', async () => {
    gate.answerAll('silent');
    await ana.post(`/plates/${id}/retry`);
    await postPlate(ana, 'B80TWO');
  });
  await runJobs();
  assert.deepEqual(heldFor(ana), ['B80ONE', 'B80TWO']);
  assert.deepEqual(await labelsOf(ana), { B80ONE: 'checking', B80TWO: 'checking' });
  assert.deepEqual(await noticeTitles(ana, 'plate_state'), []);
});

test('a gate that hangs holds up no other site, and its own is taken over after the lease', async (t) => {
  const [slow, other] = [await newAdmin(), await newAdmin()];
  await runJobs();
  await postPlate(slow, 'B90SLO');
  let heldMeanwhile;
  duringNext(t, 'put', async () => {
    await postPlate(other, 'B90OTH');
    await runJobs();
    heldMeanwhile = heldFor(other);
    clock.advance(MINUTE);
    await runJobs();
  });
  await runJobs();
  assert.deepEqual(heldMeanwhile, ['B90OTH']);
  assert.deepEqual(await labelsOf(slow), { B90SLO: 'recognised' });
});

test('a settled gate is left alone between routine visits', async (t) => {
  const { associationId } = await ownerOfRecognised('B99IDL');
  const spies = ['list', 'put', 'remove'].map((method) => t.mock.method(gate, method));
  const callCounts = () =>
    spies.map(
      ({ mock }) => mock.calls.filter((call) => call.arguments[0] === associationId).length,
    );
  await letPass(4 * MINUTE);
  assert.deepEqual(callCounts(), [0, 0, 0]);
  await letPass(MINUTE);
  assert.deepEqual(callCounts(), [1, 0, 0]);
});
