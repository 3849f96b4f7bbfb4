import { useEffect, useState } from 'react';

/** Whole seconds left, and a function to start over. It reads the clock, as timers sleep with the app. */
export function useCountdown(seconds) {
  const [startedAt, setStartedAt] = useState(Date.now);
  const [now, setNow] = useState(startedAt);
  const left = Math.max(0, seconds - Math.floor(Math.max(0, now - startedAt) / 1000));
  const isRunning = left > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isRunning]);

  return [left, () => setStartedAt(Date.now())];
}
