/** Choices that come out the same on every run. */
export function createChance(seed) {
  let state = seed;
  const next = () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
  const between = (low, high) => low + Math.floor(next() * (high - low + 1));

  return {
    between,
    odds: (probability) => next() < probability,
    pick: (choices) => choices[between(0, choices.length - 1)],
  };
}
