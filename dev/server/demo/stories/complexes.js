import { TEST_LOGINS } from '../../test-logins.js';
import {
  addingPlate,
  planJoining,
  planMovingIn,
  planProof,
  planRegistration,
} from './moving-in.js';

const TEILOR = {
  name: 'Teilor Residence',
  complexAddress: 'Strada Teilor 12, Iași',
  unitCount: 216,
  billingMode: 'individual',
  pricePerMonthRon: 50,
  iban: 'RO49AAAA1B31007593840000',
  contactPhone: '+40700000012',
  unitLabel: 'Bl. A, Ap. 1',
};

const SALCAMI = {
  name: 'Grădina cu Salcâmi',
  complexAddress: 'Aleea Salcâmilor 4, Iași',
  unitCount: 24,
  billingMode: 'collective',
  pricePerMonthRon: 35,
  contactPhone: '+40700000004',
};

const numbers = (from, to) => Array.from({ length: to - from + 1 }, (_, index) => from + index);

/** Plans who lives where: a large complex, and a small one with a hired administrator. */
export function planComplexes(stage) {
  const login = (role, name) =>
    stage.actor({ email: TEST_LOGINS[role].email, name, phone: stage.invent.phone() });
  const dual = login('dual', 'Mihai Dumitru');

  const teilor = planRegistration(stage, {
    actor: login('admin', 'Ioana Marin'),
    on: 380,
    details: TEILOR,
  });
  stage.daysAgo(380, addingPlate(stage, teilor, teilor.admin, 'IS07MAR'));
  teilor.resident = planMovingIn(stage, teilor, {
    actor: login('resident', 'Ana Pop'),
    on: 378,
    unitLabel: 'Bl. B, Ap. 2',
    proof: { type: 'ownership' },
    plates: ['IS04ANA', 'B707POP'],
  });
  teilor.dual = planMovingIn(stage, teilor, {
    actor: dual,
    on: 378,
    unitLabel: 'Bl. C, Ap. 3',
    proof: { type: 'tenancy', asPdf: true },
    plates: ['IS09DUM'],
  });
  stage.daysAgo(378, stage.runJobs);

  // The first four flats of each block are kept for the people who are named here.
  const flats = ['A', 'B', 'C'].flatMap((block) =>
    numbers(5, 72).map((flat) => `Bl. ${block}, Ap. ${flat}`),
  );
  planNeighbours(stage, teilor, flats, 377);
  planNewcomers(stage, teilor, login('pending', 'Victor Stanciu'));
  planResidentWithoutAccount(stage, teilor);
  planTenantWhoLeft(stage, teilor);

  const salcami = planRegistration(stage, { actor: dual, on: 160, details: SALCAMI });
  planNeighbours(
    stage,
    salcami,
    numbers(1, 24).map((flat) => `Ap. ${flat}`),
    159,
  );

  return { teilor, salcami };
}

/** Most flats join soon after the poster goes up, some trickle in later, and some never do. */
function planNeighbours(stage, complex, flats, posterDay) {
  const { chance, invent } = stage;

  complex.neighbours = flats
    .filter(() => chance.odds(0.85))
    .map((unitLabel) => {
      const on = chance.odds(0.7)
        ? posterDay - chance.between(0, 12)
        : chance.between(2, posterDay);
      const actor = stage.actor(invent.person());
      const type = chance.odds(0.7) ? 'ownership' : 'tenancy';
      // The file of an older proof has been deleted by now, so the quickest kind to make will do.
      const proof = (on < 30 || chance.odds(0.25)) && { type, asPdf: on >= 30 };
      const plates = Array.from({ length: chance.pick([0, 1, 1, 1, 1, 1, 2, 2]) }, invent.plate);
      const inCrowd = { ...stage, daysAgo: stage.oneOfCrowd() };
      const member = planMovingIn(inCrowd, complex, { actor, on, unitLabel, proof, plates });

      const lastVisit = chance.between(1, Math.min(on - 1, 38));
      inCrowd.daysAgo(lastVisit, () => actor.get(`/associations/${complex.id}`));
      return member;
    });
}

/** Pending members: with a proof that waits, with one that was rejected, and with none. */
function planNewcomers(stage, complex, pendingLogin) {
  const rejection = {
    status: 'rejected',
    reason: 'Fotografia este neclară. Vă rugăm să o refaceți.',
  };
  const newcomers = [
    { on: 16, unitLabel: 'Bl. A, Ap. 3' },
    { on: 9, unitLabel: 'Bl. C, Ap. 1', proof: { type: 'tenancy', decision: rejection } },
    { on: 3, unitLabel: 'Bl. B, Ap. 4', proof: { type: 'ownership', asPdf: true } },
    { on: 2, unitLabel: complex.neighbours[7].unitLabel, proof: { type: 'tenancy' } },
    { on: 1, unitLabel: 'Bl. C, Ap. 4', proof: { type: 'ownership' } },
    { on: 1, unitLabel: 'Bl. A, Ap. 2', actor: pendingLogin },
  ];

  for (const { proof, actor = stage.actor(stage.invent.person()), ...joining } of newcomers) {
    const member = planJoining(stage, complex, { actor, ...joining });
    if (proof) planProof(stage, complex, member, proof);
  }
}

function planResidentWithoutAccount(stage, complex) {
  const { actor } = complex.admin;
  const details = { name: 'Aurica Zamfir', unitLabel: 'Bl. B, Ap. 1', phone: stage.invent.phone() };
  const member = { actor, joined: 200, plates: ['IS03ZAM'] };

  stage.daysAgo(member.joined, async () => {
    member.id = (await actor.post(`/associations/${complex.id}/memberships`, details)).id;
  });
  stage.daysAgo(member.joined, addingPlate(stage, complex, member, member.plates[0]));
  complex.withoutAccount = member;
}

function planTenantWhoLeft(stage, complex) {
  const tenant = planMovingIn(stage, complex, {
    actor: stage.actor(stage.invent.person()),
    on: 300,
    unitLabel: 'Bl. C, Ap. 4',
    plates: [stage.invent.plate()],
  });
  stage.daysAgo(8, () => complex.admin.actor.delete(`/memberships/${tenant.id}`));
}
