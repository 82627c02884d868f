import { PENDING_DAYS } from '@ograda/shared/billing';
import { MAX_MONTHS } from '@ograda/shared/limits';
import { holdsNeighbourOf, holdsTwinOf, wasSettledAround } from './lookalikes.js';
import { indexBy, indexPayments } from './payment-index.js';
import { daysBetween } from './reading/dates.js';

/**
 * @typedef {import('./reading/credits.js').Credit & Decision} Line
 * @typedef {object} Decision
 * @property {string} match
 * @property {object} [named] The payment whose reference the line carries.
 * @property {object} [payment] The payment that is this money, if there is one yet.
 * @property {number} [months] What the money pays for.
 * @property {boolean} isHeld Whether `payment` holds the line's key already.
 * @property {string} [doubt] Set if only an admin can tell whether `payment` is this money.
 */

const MATCH_BY_STATUS = { pending: 'exact', succeeded: 'already_settled', reversed: 'none' };

const doubtAbout = (payment) => (payment.line ? 'other_format' : 'cash');

function toLine(credit, index, held) {
  const named = credit.references.flatMap(index.withReference);
  const fitting = named.filter(({ bani }) => bani === credit.bani);
  return {
    ...credit,
    named: fitting.find(({ status }) => status === 'pending') ?? fitting[0] ?? named[0],
    namesSeveralPayers: new Set(named.map(({ payer }) => payer?.id)).size > 1,
    isHeld: credit.key in held,
  };
}

function monthsPaidBy({ bani, date, named }, priceInBani) {
  // Money that came while its transfer could still wait keeps the price that it was asked at.
  const cameInTime = daysBetween(named.createdOn, date) <= PENDING_DAYS;
  if (named.status === 'failed' && named.bani === bani && cameInTime) return named.months;

  const months = bani / priceInBani;
  return Number.isInteger(months) && months <= MAX_MONTHS ? months : undefined;
}

/**
 * Decides what each credit is. A payment goes to one line at most, and the surer rules pick
 * first. A reversed payment keeps its line out of the one tap, but free for an admin to record.
 */
export function matchCredits(credits, { payments, held, period, priceInBani }) {
  const index = indexPayments(payments);
  const byId = new Map(payments.map((payment) => [payment.id, payment]));
  const lines = credits.map((credit) => toLine(credit, index, held));
  // The oldest line takes the oldest payment, which leaves no later line without its own.
  const oldestFirst = lines.toSorted((a, b) => daysBetween(b.date, a.date));

  const taken = new Set();
  const freeFor = (line, candidates) =>
    candidates.filter((payment) => !taken.has(payment) && payment.bani === line.bani);
  const pendingAmong = (line, candidates) =>
    freeFor(line, candidates).find(({ status }) => status === 'pending');
  const holdersOf = ({ named }) => (named ? index.holdingReference(named.reference) : []);
  const twinAmong = (line, candidates) =>
    freeFor(line, candidates).find((payment) => holdsTwinOf(payment, line, period));
  const settledAmong = (line, candidates) =>
    twinAmong(line, candidates) ??
    freeFor(line, candidates).find((each) => !each.isCash && wasSettledAround(each, line));
  const possibleAmong = (line, candidates) =>
    freeFor(line, candidates).find(
      (each) => holdsNeighbourOf(each, line) || (each.isCash && wasSettledAround(each, line)),
    );
  // When a run of equal lines is dated later, each takes the next one's payment and the last none.
  const linesNaming = indexBy(lines, ({ named }) => named);
  const leftOverFor = (line) =>
    freeFor(line, holdersOf(line)).find((payment) =>
      linesNaming(line.named).some(
        (each) => each.bani === line.bani && holdsNeighbourOf(payment, each),
      ),
    );
  const paymentsOfPayer = (line) =>
    line.named ? index.ofPayer(line.named.payer?.id) : index.namedIn(line);

  function give(line, payment, match = MATCH_BY_STATUS[payment.status]) {
    taken.add(payment);
    Object.assign(line, { payment, match, months: payment.months });
  }

  function pair(findPayment, { inDoubt } = {}) {
    for (const line of oldestFirst) {
      const payment = !line.match && findPayment(line);
      if (!payment) continue;
      give(line, payment);
      if (inDoubt && payment.status === 'succeeded') line.doubt = doubtAbout(payment);
    }
  }

  const holdersOnDayOf = (line) => holdersOf(line).filter((each) => each.line.date === line.date);
  pair((line) => byId.get(held[line.key]));
  pair((line) => twinAmong(line, holdersOnDayOf(line)));
  pair((line) => twinAmong(line, holdersOf(line)));
  pair((line) => possibleAmong(line, holdersOf(line)), { inDoubt: true });
  pair(leftOverFor, { inDoubt: true });
  pair((line) => line.named && pendingAmong(line, [line.named]));
  pair((line) => line.named && settledAmong(line, [line.named]));
  pair((line) => line.named && settledAmong(line, paymentsOfPayer(line)));
  pair((line) => !line.named && settledAmong(line, paymentsOfPayer(line)));
  pair((line) => possibleAmong(line, paymentsOfPayer(line)), { inDoubt: true });

  function matchNewMoney(line) {
    const { named } = line;
    if (!named) return { match: 'none' };
    // While a payment lacks its own line, another amount under its reference may be meant for it.
    const awaitsLine = named.status === 'pending' || wasSettledAround(named, line);
    if ((awaitsLine && !taken.has(named)) || line.namesSeveralPayers) {
      return { match: 'amount_differs' };
    }
    if (!named.payer?.membershipId) return { match: 'none' };
    const months = monthsPaidBy(line, priceInBani);
    return { match: months ? 'renewal' : 'amount_differs', months };
  }

  for (const line of lines) if (!line.match) Object.assign(line, matchNewMoney(line));

  // People start a transfer in the app, then pay from a template that has an old reference.
  for (const line of oldestFirst.filter(({ match }) => match === 'renewal')) {
    const started = pendingAmong(line, index.ofPayer(line.named.payer.id));
    if (started) give(line, started, 'renewal');
  }

  return {
    /** @type {Line[]} */
    lines,
    pendingOf: (userId) => index.ofPayer(userId).find(({ status }) => status === 'pending'),
    /** What a line for this user looks like, among settled payments that no other line has. */
    lookalikesOf(userId, line) {
      const settled = index.ofPayer(userId).filter(({ status }) => status === 'succeeded');
      return {
        sure: settledAmong(line, settled),
        possible: line.doubt ? line.payment : possibleAmong(line, settled),
      };
    },
  };
}
