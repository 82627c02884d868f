import { toBani } from '@ograda/shared/money';
import { READY_MATCHES } from '@ograda/shared/statements';

export const CREDIT_GROUPS = ['ready', 'unclear', 'settled'];

function groupOf({ match, doubt }, leftOut) {
  if (match === 'already_settled' && !doubt) return 'settled';
  return READY_MATCHES.includes(match) && !leftOut ? 'ready' : 'unclear';
}

/** `all` the credits and those of each group, given the ids that the admin has left out. */
export function groupCredits(credits, leftOutIds) {
  const all = credits.map((credit) => {
    const leftOut = READY_MATCHES.includes(credit.match) && leftOutIds.includes(credit.id);
    return { ...credit, leftOut, group: groupOf(credit, leftOut) };
  });
  const groups = CREDIT_GROUPS.map((name) => [name, all.filter(({ group }) => group === name)]);
  return { all, ...Object.fromEntries(groups) };
}

export const sumOfCredits = (credits) =>
  credits.reduce((bani, { amountRon }) => bani + toBani(amountRon), 0) / 100;

/** The key under which a credit's state is worded. */
export function stateOfCredit({ match, doubt, leftOut, reversed, reference }) {
  if (doubt) return doubt;
  if (leftOut) return 'left_out';
  if (reversed) return 'reversed';
  return match === 'none' && reference ? 'closed' : match;
}

export const nameSender = (t, { member, payer }) => member?.name ?? payer ?? t('unknownPayer');
