import { setTimeout as sleep } from 'node:timers/promises';

/** Waits for a condition, and fails by name when it takes too long. Gives the seconds it took. */
export async function until(what, isMet, limitMs = 90_000) {
  const from = performance.now();
  while (!(await isMet())) {
    if (performance.now() - from > limitMs) throw new Error(`Gave up waiting until ${what}.`);
    await sleep(20);
  }
  return secondsSince(from);
}

export const secondsSince = (from) => +((performance.now() - from) / 1000).toFixed(1);
