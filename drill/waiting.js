import { setTimeout as sleep } from 'node:timers/promises';

/** Asks until `check` gives something, and resolves to how many seconds that took. */
export async function secondsUntil(what, check, limitSeconds = 60) {
  const start = performance.now();
  const elapsed = () => (performance.now() - start) / 1000;
  while (!(await check())) {
    if (elapsed() > limitSeconds) throw new Error(`Waited ${limitSeconds} s in vain until ${what}`);
    await sleep(100);
  }
  return Number(elapsed().toFixed(1));
}
