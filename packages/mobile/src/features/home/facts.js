import { daysFromToday, formatDay, joinFacts } from '../../lib/format';

const ENDS_SOON_DAYS = 7;

export function greeting(t, { name }) {
  const hour = new Date().getHours();
  const [firstName] = name.split(' ');
  if (hour < 5 || hour >= 18) return t('greeting.evening', { name: firstName });
  return t(hour < 12 ? 'greeting.morning' : 'greeting.day', { name: firstName });
}

const waitingWork = ({ waiting }) => Object.entries(waiting).filter(([, count]) => count > 0);

function paymentDue(t, { status, validTo }) {
  if (status === 'none') return null;
  if (status === 'expired') return t('fact.expired');
  const count = daysFromToday(validTo);
  if (count > ENDS_SOON_DAYS) return null;
  if (count > 1) return t('fact.endsIn', { count });
  return t(count === 1 ? 'fact.endsTomorrow' : 'fact.endsToday');
}

/** The one thing that the user most needs to know, or that all is well. */
export function mostUrgent(t, { status, subscription, home }, view) {
  if (status === 'pending') {
    if (home.documentStatus === 'pending') return t('fact.proofSent');
    return t(home.documentStatus === 'rejected' ? 'fact.proofRejected' : 'fact.proofNeeded');
  }
  const { notRecognised, total } = home.plates;
  if (home.moveRequest) return t('fact.moveCar');
  if (notRecognised > 1) return t('fact.carsStuck');
  if (notRecognised === 1) return t(total === 1 ? 'fact.onlyCarStuck' : 'fact.oneCarStuck');

  const due = paymentDue(t, subscription);
  if (due) return home.transferPending ? t('fact.transferPending') : due;
  if (home.tickets.unreadReplies > 0) return t('fact.reply');
  if (view === 'admin') return t(waitingWork(home).length > 0 ? 'fact.adminWork' : 'fact.allWell');
  return t(total === 0 ? 'fact.noCar' : 'fact.allWell');
}

function parkingLine(t, { subscription, home }) {
  if (subscription.status === 'active')
    return t('card.paidUntil', { day: formatDay(subscription.validTo) });
  if (home.transferPending) return t('card.transferPending');
  if (subscription.status === 'expired') return t('card.expired');
  return home.plates.total > 0 ? t('card.cars', { count: home.plates.total }) : t('card.addCar');
}

function guestsLine(t, { active, scheduled }) {
  if (active > 0) return t('card.guestsNow', { count: active });
  return scheduled > 0 ? t('card.guestsExpected', { count: scheduled }) : t('card.invite');
}

function ticketsLine(t, { open, unreadReplies }) {
  if (unreadReplies > 0) return t('card.replies', { count: unreadReplies });
  return open > 0 ? t('card.openTickets', { count: open }) : t('card.report');
}

/** What each of Home's four cards says under its name. */
export function cardLines(t, membership) {
  const { home, status } = membership;
  if (status === 'pending') {
    const locked = t('card.locked');
    const proof = { pending: 'card.proofSent', rejected: 'card.proofRejected' }[
      home.documentStatus
    ];
    return {
      parking: locked,
      guests: locked,
      tickets: locked,
      documents: t(proof ?? 'card.proofNeeded'),
    };
  }
  return {
    parking: parkingLine(t, membership),
    guests: guestsLine(t, home.passes),
    tickets: ticketsLine(t, home.tickets),
    documents: t(home.documentStatus === 'approved' ? 'card.proofApproved' : 'card.fullAccess'),
  };
}

export function adminLine(t, { home }) {
  // A number stays on the line of what it counts.
  const work = waitingWork(home).map(([kind, count]) =>
    t(`waiting.${kind}`, { count }).replace(/(\d) /, '$1\u00A0'),
  );
  return work.length > 0
    ? t('card.waiting', { work: joinFacts(...work) })
    : t('card.nothingWaiting');
}
