import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { DAY } from '../packages/api/src/lib/clock.js';
import { formOf } from '../packages/api/test/support/client.js';
import { TEILOR } from '../packages/api/test/support/people.js';
import { SAMPLE_PDF, samplePicture } from '../packages/api/test/support/samples.js';

const ASSOCIATIONS = 4;
const MAX_RESIDENTS_EACH = 100;
const PAUSE_MS = 120;
const MAX_LOOKS = 3000;

export const PHOTO = await samplePicture(640, 480).jpeg().toBuffer();
export const PHOTOS = [PHOTO, PHOTO];

/**
 * A steady stream of residents who join, prove residence, add plates, invite guests, file tickets
 * and pay. `ledger` lists, by table, each write that the server acknowledged.
 */
export function startLoad({ newUser }) {
  const ledger = {};
  const residents = [];
  let plates = 10_000;
  let stopping = false;

  const record = (table, ...ids) => (ledger[table] ??= []).push(...ids);

  async function create(table, user, path, fields, encode = (json) => json) {
    await sleep(PAUSE_MS);
    const created = await user.post(path, encode({ id: randomUUID(), ...fields }));
    record(table, created.id);
    return created.id;
  }

  async function moveIn({ admin, associationId, code }, unitLabel) {
    const user = await newUser();
    const { id: membershipId } = await user.post('/memberships', { code, unitLabel });
    const [association, member] = [
      `/associations/${associationId}`,
      `/memberships/${membershipId}`,
    ];

    const proof = { type: 'ownership', file: SAMPLE_PDF };
    const proofId = await create('documents', user, `${member}/documents`, proof, formOf);
    await admin.patch(`/documents/${proofId}`, { status: 'approved' });
    residents.push({ ...user, associationId, membershipId });

    for (let count = 0; count < 2; count++) {
      const hours = { startsAt: new Date(), endsAt: new Date(Date.now() + DAY) };
      const pass = { plate: `CJ${plates++}`, guestName: 'Maria Pop', ...hours };
      await create('plates', user, `${member}/plates`, { number: `IS${plates++}` });
      await create('passes', user, `${association}/passes`, pass);
    }

    const ticket = { title: 'Light out', description: 'At the ramp.', photos: PHOTOS };
    const ticketId = await create('tickets', user, `${association}/tickets`, ticket, formOf);
    await create('messages', admin, `/tickets/${ticketId}/messages`, { body: 'On its way.' });

    const payment = { associationId, membershipId, months: 1, method: 'transfer' };
    await admin.post(`/payments/${await create('payments', user, '/payments', payment)}/confirm`);
  }

  async function fillAssociation() {
    const admin = await newUser();
    const associationId = await create('associations', admin, '/associations', TEILOR);
    const { code } = await admin.get(`/associations/${associationId}/invite-code`);
    for (let flat = 1; flat <= MAX_RESIDENTS_EACH && !stopping; flat++) {
      await moveIn({ admin, associationId, code }, `Ap. ${flat}`);
    }
  }

  /** Residents open Parking at a steady rate, however long the ones before them are kept waiting. */
  async function lookAround() {
    const failures = [];
    for (let count = 0; count < MAX_LOOKS && !stopping; count++) {
      await sleep(PAUSE_MS);
      const resident = residents[count % residents.length];
      const look = resident?.get(`/memberships/${resident.membershipId}/plates`);
      failures.push(
        look?.then(
          () => null,
          (error) => error,
        ),
      );
    }
    const failure = (await Promise.all(failures)).find(Boolean);
    if (failure) throw failure;
  }

  const filling = Array.from({ length: ASSOCIATIONS }, fillAssociation);
  const streams = Promise.allSettled([...filling, lookAround()]);

  /** Lets each resident finish, and throws if any was refused. */
  async function stop() {
    stopping = true;
    const failed = (await streams).find(({ status }) => status === 'rejected');
    if (failed) throw failed.reason;
  }

  return { ledger, record, residents, stop };
}
