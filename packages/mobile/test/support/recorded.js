import { pageOf } from './app';
import { readFilesUnder } from './locale-files';

// What the real API answered about an association in which one resident has one of everything.
const [, latest] = readFilesUnder('api/test/fixtures/releases', /answers\.json$/)
  .sort()
  .at(-1);
const recording = JSON.parse(latest);

const recorded = (pattern) => recording.answers.find(({ path }) => pattern.test(path)).body;
const theOneOf = (collection) => recorded(new RegExp(`^/${collection}/[^/]+$`));

export const RECORDED_AT = new Date(recording.now);

const member = theOneOf('memberships');
const association = `/associations/${member.associationId}`;

/** What a route's parameter stands for, by the part of the path before it. */
export const RECORDED_IDS = {
  join: recorded(/invite-code$/).code,
  members: member.id,
  passes: theOneOf('passes').id,
  payments: theOneOf('payments').id,
  tickets: theOneOf('tickets').id,
};

const quote = ({ params: { months, membershipId } }) => ({
  amountRon: 50 * months,
  pricePerMonthRon: 50,
  months,
  methods: ['transfer'],
  pendingTransferId: null,
  ...(membershipId
    ? { validTo: member.subscription.validTo, flatmateValidTo: null }
    : {
        units: [{ key: '101', unitLabel: member.unitLabel, name: null, validTo: null }],
        exceedsUnitCount: false,
      }),
});

/** `openApp`'s options for that resident, in the given `role`. */
export function recordedHousehold(role) {
  const [own] = recorded(/^\/me\/memberships$/).items;
  const waiting = role === 'admin' ? recorded(/summary$/).waiting : null;
  return {
    user: recorded(/^\/me$/),
    answers: {
      ...Object.fromEntries(
        recording.answers.map(({ path, body }) => [
          `GET ${path}`,
          () => JSON.parse(JSON.stringify(body)),
        ]),
      ),
      'GET /me/memberships': pageOf({ ...own, role, home: { ...own.home, waiting } }),
      // The recording lacks these three.
      [`GET /memberships/${member.id}/history`]: recorded(/history$/),
      [`GET ${association}/quote`]: quote,
      [`GET ${association}/plate-lookup`]: {
        number: 'B123ABC',
        opens: true,
        reason: 'resident',
        membership: member,
        similar: [{ number: 'B128ABC', isGuest: true, name: null, unitLabel: 'Ap. 4' }],
      },
    },
  };
}
