import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, afterEach, test } from 'node:test';
import { FAULTS } from '../../../../dev/loopback/behaviour.js';
import { startLoopbackGate } from '../../../../dev/loopback/gate.js';
import { createHttpGate } from '../../src/adapters/gate.js';

const bridge = await startLoopbackGate();
const gate = createHttpGate(bridge.settings);

afterEach(() => bridge.behave('normal'));
after(() => bridge.close());

test('plates are sent, listed with their answers, and removed', async () => {
  const site = randomUUID();
  assert.equal(await gate.put(site, 'B123ABC', {}), 'pending');
  bridge.barrier.answerPlate(site, 'B123ABC', 'recognised');
  bridge.barrier.answerPlate(site, 'CJ01XYZ', 'not_recognised');
  assert.equal(await gate.put(site, 'CJ01XYZ', {}), 'rejected');
  assert.deepEqual(await gate.list(site), [
    { plate: 'B123ABC', state: 'present' },
    { plate: 'CJ01XYZ', state: 'rejected' },
  ]);

  await gate.remove(site, 'B123ABC');
  assert.deepEqual(await gate.list(site), [{ plate: 'CJ01XYZ', state: 'rejected' }]);
});

test("a guest's plate carries its end, which goes once a resident has the plate", async () => {
  const site = randomUUID();
  await gate.put(site, 'B123ABC', { validUntil: new Date('2027-03-01T10:00:00Z') });
  assert.equal(bridge.barrier.validUntil(site, 'B123ABC'), '2027-03-01T10:00:00.000Z');
  await gate.put(site, 'B123ABC', { validUntil: null });
  assert.equal(bridge.barrier.validUntil(site, 'B123ABC'), null);
});

test('a site that is not connected has no list, takes no plate, and has none to remove', async () => {
  const site = randomUUID();
  bridge.barrier.setConnected(site, false);
  assert.equal(await gate.list(site), null);
  await assert.rejects(gate.put(site, 'B123ABC', {}), /404/);
  await assert.doesNotReject(gate.remove(site, 'B123ABC'));
});

test('with no GATE_URL, no site is connected', async () => {
  assert.equal(await createHttpGate({}).list(randomUUID()), null);
});

test('a GATE_URL may end in a slash', async () => {
  const slashed = createHttpGate({ ...bridge.settings, GATE_URL: `${bridge.url}/` });
  assert.deepEqual(await slashed.list(randomUUID()), []);
});

test('a wrong token is no answer', async () => {
  const stranger = createHttpGate({ ...bridge.settings, GATE_TOKEN: 'wrong' });
  await assert.rejects(stranger.list(randomUUID()), /401/);
});

for (const fault of FAULTS) {
  test(`a gate that is ${fault} gives no answer to any call`, async () => {
    const impatient = createHttpGate(bridge.settings, { timeoutMs: 100 });
    const site = randomUUID();
    bridge.behave(fault);
    await assert.rejects(impatient.list(site));
    await assert.rejects(impatient.put(site, 'B123ABC', {}));
    await assert.rejects(impatient.remove(site, 'B123ABC'));
  });
}
