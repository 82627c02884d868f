import { DAY, HOUR } from '@ograda/api/src/lib/clock.js';

const FIRST_HOUR_UTC = 6;
const WAKING_HOURS = 12;

/** Things that happened, noted in any order and then played out with the clock set to each. */
export function createTimeline(clock, chance) {
  const now = clock.now().getTime();
  const midnight = now - (now % DAY);
  const days = new Map();
  const moments = [];

  return {
    /** A day's steps keep their order, and are spread over its waking hours. */
    daysAgo: (count, step) => days.set(count, [...(days.get(count) ?? []), step]),
    hoursAgo: (count, step) => moments.push({ time: now - count * HOUR, step }),

    async play() {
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
    },
  };
}
