import { plainWords } from './reading/words.js';

export function indexBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(item);
  }
  return (key) => groups.get(key) ?? [];
}

/** Ways to find a line's candidates among `payments` without going through them all. */
export function indexPayments(payments) {
  const names = payments
    .filter(({ payer, settledOn }) => payer?.name && settledOn)
    .map((payment) => ({ payment, words: plainWords(payment.payer.name).split(' ') }))
    .filter(({ words }) => words.length > 1);
  const withLastName = indexBy(names, ({ words }) => words.at(-1));

  return {
    withReference: indexBy(payments, (payment) => payment.reference),
    holdingReference: indexBy(payments, (payment) => payment.line?.reference),
    /** With no id, the association's own. */
    ofPayer: indexBy(payments, (payment) => payment.payer?.id),
    /** The settled ones whose payer's whole name is in the line, in any order. */
    namedIn({ payer, text }) {
      const written = new Set(plainWords(`${payer ?? ''} ${text}`).split(' '));
      return [...written]
        .flatMap(withLastName)
        .filter(({ words }) => words.every((word) => written.has(word)))
        .map(({ payment }) => payment);
    },
  };
}
