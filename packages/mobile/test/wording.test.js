import { adminLine, mostUrgent } from '../src/features/home/facts';
import { explainError, explainField } from '../src/lib/errors';
import { formatDay, formatDaysAgo, formatMoment, formatRon, joinFacts } from '../src/lib/format';
import { i18n } from '../src/lib/i18n';
import { aMembership } from './support/people';

jest.useFakeTimers({ now: new Date(2027, 0, 28, 12) });

beforeEach(() => i18n.changeLanguage('en'));

test.each([
  ['en', '8 April', '31 December 2026', 'tomorrow, 19:30', '21 days ago', '1,047.90 RON'],
  ['ro', '8 aprilie', '31 decembrie 2026', 'mâine, 19:30', 'acum 21 de zile', '1.047,90 RON'],
  ['ru', '8 апреля', '31 декабря 2026', 'завтра, 19:30', '21 день назад', '1 047,90 RON'],
  ['de', '8. April', '31. Dezember 2026', 'morgen, 19:30', 'vor 21 Tagen', '1.047,90 RON'],
])('dates and amounts in %s', async (language, ...expected) => {
  await i18n.changeLanguage(language);
  expect([
    formatDay('2027-04-08'),
    formatDay('2026-12-31'),
    formatMoment(new Date(2027, 0, 29, 19, 30)),
    formatDaysAgo('2027-01-07'),
    formatRon(1047.9).replace(/\s/g, ' '),
  ]).toEqual(expected);
});

test('facts leave out what is missing, and keep each part of a flat on one line', () => {
  expect(joinFacts('Dr. Pop', null, 'Bl. A, sc. B, ap. 3')).toBe(
    'Dr. Pop · Bl.\u00a0A, sc.\u00a0B, ap.\u00a03',
  );
});

test('an error is told by its limit, by its code in any feature, or else in general words', () => {
  expect(explainError({ code: 'too_many', limit: 'uploads' })).toMatch(/60 photos/);
  expect(explainError({ code: 'too_many', limit: 'newer' })).toMatch(/too many tries/);
  expect(explainError({ code: 'apple_failed' })).toMatch(/Apple/);
  expect(explainError(new TypeError('x is null'))).toMatch(/^Something went wrong/);
  expect(explainField('code_not_valid')).toBe('Code not valid');
});

test("a user's text stays as it was typed", () => {
  const name = '{{role}} <Tei> & $t(save)';
  expect(i18n.t('home:picker.open', { name, role: 'Admin' })).toContain(`${name} Admin.`);
});

describe('Home', () => {
  const t = i18n.getFixedT('en', 'home');
  const plates = { total: 2, notRecognised: 0 };
  const expired = { status: 'expired', validTo: '2027-01-02' };
  const paidTo = (validTo) => ({ status: 'active', validTo });

  test.each([
    ['One step left', { status: 'pending' }],
    ['another proof', { status: 'pending', home: { documentStatus: 'rejected' } }],
    ['a car moved', { subscription: expired, home: { moveRequest: {} } }],
    [
      'One of your cars',
      { subscription: expired, home: { plates: { total: 2, notRecognised: 1 } } },
    ],
    ['has expired', { subscription: expired }],
    ['ends today', { subscription: paidTo('2027-01-28') }],
    ['ends in 7 days', { subscription: paidTo('2027-02-04') }],
    ['transfer', { subscription: expired, home: { plates, transferPending: true } }],
    ['All is well', { subscription: paidTo('2027-02-05'), home: { plates } }],
  ])('says "%s" first', (fact, membership) => {
    expect(mostUrgent(t, aMembership(membership), 'resident')).toContain(fact);
  });

  test('counts what waits for an admin', () => {
    const home = { waiting: { documents: 3, transfers: 0, tickets: 1 } };
    expect(adminLine(t, { home })).toBe('Waiting: 3\u00A0proofs · 1\u00A0ticket');
  });
});
