import assert from 'node:assert/strict';
import { bodyOf } from '../../packages/api/test/support/client.js';
import { createPeople } from '../../packages/api/test/support/people.js';
import { listenAs } from '../../packages/api/test/support/socket.js';
import { postTicket } from '../../packages/api/test/support/tickets.js';
import { medianMs } from '../timing.js';
import { secondsUntil } from '../waiting.js';

const TICKETS = 20;

export const live = {
  title: 'a change made on one replica or by a worker',
  underLoad: true,

  async run({ apis: [here, there], smtp, gate, relay, load, after }, note) {
    const { newAdmin, newPending, newResident } = createPeople(here.url, smtp.inbox);
    const [admin, otherAdmin] = [await newAdmin(), await newAdmin()];
    const author = await newResident(admin);
    const outsiders = [await newResident(admin), await newPending(admin), otherAdmin];
    load.record('associations', admin.associationId, otherAdmin.associationId);

    const listen = (person) => listenAs({ after }, there.url, person);
    const readers = await Promise.all([author, admin].map(listen));
    const others = await Promise.all(outsiders.map(listen));

    const changes = [];
    for (let count = 0; count < TICKETS; count++) {
      const start = performance.now();
      const { id } = await bodyOf(postTicket(author));
      await Promise.all(readers.map(({ hears }) => hears({ id })));
      changes.push({ id, ms: Math.round(performance.now() - start) });
      load.record('tickets', id);
    }
    note(
      `${TICKETS} tickets reached the other replica's sockets, in a median ${medianMs(changes)} ms`,
    );

    const number = 'B123ABC';
    const plates = `/memberships/${author.membershipId}/plates`;
    gate.barrier.answerPlate(admin.associationId, number, 'silent');
    const plate = await bodyOf(author.post(plates, { number }));
    load.record('plates', plate.id);
    await readers[0].hears({ entity: 'plate' });
    await secondsUntil(
      'the plate is sent',
      () => gate.barrier.held(admin.associationId).length > 0,
    );
    readers[0].heard.length = 0;
    gate.barrier.answerPlate(admin.associationId, number, 'recognised');
    await readers[0].hears({ entity: 'plate' });
    assert.equal((await author.read(plates)).items[0].gateState, 'recognised');
    note("the gate's answer reached the plate's owner from a worker");

    // This reaches everyone, and after all that went before.
    relay.cut();
    await Promise.all([...readers, ...others].map(({ hears }) => hears({ entity: 'all' })));
    note('every socket was told to fetch again after the database connections were cut');

    const overheard = others.flatMap(({ heard }) => heard.map(({ entity }) => entity));
    assert.deepEqual(
      overheard.filter((entity) => ['ticket', 'plate', 'gate'].includes(entity)),
      [],
    );
    note("a neighbour, a pending member and another association's admin heard of none");
  },
};
