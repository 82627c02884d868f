import { DAY, HOUR } from '@ograda/api/src/lib/clock.js';

const FIRST_HOUR_UTC = 6;
const WAKING_HOURS = 12;

const append = (lists, key, item) => lists.set(key, [...(lists.get(key) ?? []), item]);

/** Things that happened, noted in any order and then played out with the clock set to each. */
export function createTimeline(clock, chance) {
  const now = clock.now().getTime();
  const midnight = now - (now % DAY);
  const days = new Map();
  const crowds = new Map();
  const moments = [];

  /** A day's steps keep their order, and are spread over its waking hours. */
  const daysAgo = (count, step) => append(days, count, step);

  /** A `daysAgo` for one of a crowd, whose steps run beside the others' of that day, for speed. */
  function oneOfCrowd() {
    const ownSteps = new Map();
    return (count, step) => {
      if (!crowds.has(count)) daysAgo(count, () => playCrowd(count));
      if (!ownSteps.has(count)) append(crowds, count, ownSteps);
      append(ownSteps, count, step);
    };
  }

  const playCrowd = (count) =>
    Promise.all(
      crowds.get(count).map(async (ownSteps) => {
        for (const step of ownSteps.get(count)) await step();
      }),
    );

  async function play() {
    for (const [count, steps] of days) {
      const morning = midnight - count * DAY + FIRST_HOUR_UTC * HOUR;
      const times = steps.map(() => morning + chance.between(0, WAKING_HOURS * HOUR)).sort();
      moments.push(...steps.map((step, index) => ({ time: times[index], step })));
    }
    for (const { time, step } of moments.sort((a, b) => a.time - b.time)) {
      clock.set(time);
      await step();
    }
    clock.set(Date.now());
  }

  const hoursAgo = (count, step) => moments.push({ time: now - count * HOUR, step });
  return { daysAgo, hoursAgo, oneOfCrowd, play };
}
