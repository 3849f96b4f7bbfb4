import { startTransition, useEffect, useState } from 'react';

const TICK_MS = 30_000;

// One timer serves every card in a list.
const listeners = new Set();
let timer;
let now = Date.now();

function tick() {
  now = Date.now();
  // Every card redraws, which in one piece would stall a scroll.
  startTransition(() => listeners.forEach((listener) => listener(now)));
}

function latest() {
  if (listeners.size === 0) now = Date.now();
  return now;
}

function subscribe(listener) {
  if (listeners.size === 0) timer = setInterval(tick, TICK_MS);
  listeners.add(listener);
  listener(now);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(timer);
  };
}

/** The time, renewed twice a minute, so that an event starts and ends on an open screen. */
export function useNow() {
  const [time, setTime] = useState(latest);
  useEffect(() => subscribe(setTime), []);
  return time;
}
