import { isDeepStrictEqual } from 'node:util';
import { makeCalls, reachBarrier } from './calls.js';
import { chooseCall, settlePlate } from './decisions.js';
import { clearManualGate } from './manual-gate.js';
import { findNextPassEdge, listGatePlates, saveGatePlates, saveOwnership } from './queries.js';
import { reportPlates, reportSite } from './reports.js';
import { nextVisitAt, settleSite } from './schedule.js';
import { releaseSite } from './sites.js';

/** Adds the plates that the gate holds and Ograda has not met. */
function withStrangers(plates, held) {
  const known = new Set(plates.map(({ number }) => number));
  const strangers = [...(held?.keys() ?? [])].filter((number) => !known.has(number));
  return plates.concat(
    strangers.map((number) => ({ number, wanted: false, owned: false, version: 0 })),
  );
}

async function savePlates(tx, site, changes) {
  const plates = changes.map(({ after }) => after);
  const saved = new Set(await saveGatePlates(tx, site.associationId, plates));
  await reportPlates(
    tx,
    site,
    changes.filter(({ after }) => saved.has(after.number)),
  );
}

/** Brings a leased site's gate in line with the plates wanted there, and lets the site go. */
export async function reconcileSite(services, leased) {
  const { db, clock } = services;
  const { associationId } = leased;

  const { barrier, manual, readHeld } = await reachBarrier(services, leased);
  const askedAt = clock.now();
  const known = await listGatePlates(db, askedAt, { associationId, manual });
  const nextPassEdge = await findNextPassEdge(db, askedAt, associationId);
  // Read after the plates, so that an admin's tick is never undone by an older list.
  const held = await readHeld();

  const steps = withStrangers(known, held).map((plate) => {
    const state = held?.get(plate.number) ?? null;
    return { plate, held: state, call: held && chooseCall(plate, state) };
  });
  const calls = steps.filter(({ call }) => call);
  const numbers = calls.map(({ plate }) => plate.number);
  if (numbers.length > 0) await saveOwnership(db, associationId, numbers);
  const replies = await makeCalls(services, barrier, associationId, calls);

  const now = clock.now();
  const plates = steps.map(({ plate, ...step }) =>
    settlePlate(plate, held && { ...step, reply: replies.get(plate.number) }, now),
  );
  const changes = plates
    .map((after, index) => ({ before: steps[index].plate, after }))
    .filter(({ before, after }, index) => steps[index].call || !isDeepStrictEqual(before, after));
  const site = settleSite(leased, { manual, isReached: held !== null }, now);
  const hasCallsLeft = replies.size < calls.length;
  const dueAt = nextVisitAt(site, { plates, hasCallsLeft, nextPassEdge }, now);

  await db.transaction({ now }, async (tx) => {
    if (!(await releaseSite(tx, { ...site, dueAt }))) return;
    if (leased.manual && !manual) await clearManualGate(tx, associationId);
    if (changes.length > 0) await savePlates(tx, site, changes);
    await reportSite(tx, { before: leased, after: site });
  });
}
