import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ageMoveRequest, ageOwnMembership, agePass } from '@ograda/shared/ageing';
import { HOUR, MINUTE } from '../src/lib/clock.js';
import { startApi } from './support/api.js';
import { bodyOf } from './support/client.js';
import { postPlate } from './support/parking.js';
import { requestPass } from './support/passes.js';
import { recordCash } from './support/payments.js';

const { clock, newAdmin, newResident } = await startApi();

const statusesOf = ({ membership: { subscription, home }, pass, request }) => ({
  subscription,
  passes: home.passes,
  moveRequest: home.moveRequest,
  pass: pass.status,
  request: request.status,
});

for (const [lastDay, paidAt, paidTimeEndsAt] of [
  ['the last of winter time', '2032-02-27T10:00Z', '2032-03-27T22:00Z'],
  ['the first of summer time', '2032-02-28T10:00Z', '2032-03-28T21:00Z'],
  ['the last of summer time', '2032-09-30T10:00Z', '2032-10-30T21:00Z'],
]) {
  test(`an aged answer is what the API says by then, when the last paid day is ${lastDay}`, async () => {
    clock.set(paidAt);
    const admin = await newAdmin();
    const ana = await newResident(admin);
    const association = `/associations/${ana.associationId}`;
    await recordCash(admin, ana);
    await bodyOf(postPlate(ana, 'B123ABC'));
    await bodyOf(requestPass(ana, new Date(paidAt), { startsIn: 1, hours: 2 }));
    await bodyOf(admin.post(`${association}/move-requests`, { plate: 'B123ABC' }));

    const firstOf = async (path) => (await ana.read(path)).items[0];
    const readAll = async () => ({
      membership: await firstOf('/me/memberships'),
      pass: await firstOf(`${association}/passes`),
      request: await firstOf(`${association}/move-requests`),
    });
    const { membership, pass, request } = await readAll();

    const edges = [1, 3, 12]
      .map((hours) => Date.parse(paidAt) + hours * HOUR)
      .concat(Date.parse(paidTimeEndsAt));
    for (const now of edges.flatMap((edge) => [edge - MINUTE, edge + MINUTE])) {
      clock.set(new Date(now));
      const hasCome = (moment) => moment <= now;
      const aged = {
        membership: ageOwnMembership(membership, hasCome),
        pass: agePass(pass, hasCome),
        request: ageMoveRequest(request, hasCome),
      };
      assert.deepEqual(statusesOf(aged), statusesOf(await readAll()));
    }
  });
}
