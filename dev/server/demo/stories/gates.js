import { addingPlate, neighboursBy } from './moving-in.js';

export function planGates(stage, teilor, salcami) {
  planConnectedGate(stage, teilor);
  planManualGate(stage, salcami);
}

/** Entries that Ograda did not make, plates that the gate rejects, and one that it has yet to answer. */
function planConnectedGate(stage, complex) {
  const { chance, daysAgo, gate, hoursAgo, invent } = stage;
  const adding = (member, answer) => addingPlate(stage, complex, member, invent.plate(), answer);

  for (const plate of ['IS10SAL', 'IS55GAZ', 'B112AMB']) {
    daysAgo(complex.admin.joined, () => gate.typeIn(complex.id, plate));
  }
  for (const day of [4, 2]) {
    daysAgo(day, adding(chance.pick(neighboursBy(complex, day)), 'not_recognised'));
  }
  daysAgo(1, adding(complex.resident, 'not_recognised'));
  hoursAgo(0.1, adding(complex.resident, 'silent'));
}

/** A barrier with no connection, whose admin has two plates to enter and one to take off. */
function planManualGate(stage, complex) {
  const { daysAgo, gate, hoursAgo, invent, runJobs } = stage;
  const admin = complex.admin.actor;
  const drivers = neighboursBy(complex, 4).filter(({ plates }) => plates.length > 0);
  const [seller, buyer] = drivers;

  daysAgo(complex.admin.joined, () => gate.setConnected(complex.id, false));
  for (const { joined, plates } of drivers) {
    daysAgo(joined, async () => {
      await runJobs();
      for (const plate of plates) {
        await admin.put(`/associations/${complex.id}/gate/plates/${plate}`, {
          answer: 'recognised',
        });
      }
    });
  }

  hoursAgo(2, async () => {
    const { items } = await seller.actor.get(`/memberships/${seller.id}/plates`);
    await seller.actor.delete(`/plates/${items[0].id}`);
  });
  for (const member of [seller, buyer])
    hoursAgo(1, addingPlate(stage, complex, member, invent.plate()));
}
