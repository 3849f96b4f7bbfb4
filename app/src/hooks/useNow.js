import { useSyncExternalStore } from 'react';

const TICK_MS = 30_000;

// One timer serves every card in a list.
const listeners = new Set();
let timer;
let now = Date.now();

function tick() {
  now = Date.now();
  listeners.forEach((listener) => listener());
}

function subscribe(listener) {
  if (listeners.size === 0) {
    now = Date.now();
    timer = setInterval(tick, TICK_MS);
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(timer);
  };
}

/** The time, renewed twice a minute, so that an event starts and ends on an open screen. */
export const useNow = () => useSyncExternalStore(subscribe, () => now);
