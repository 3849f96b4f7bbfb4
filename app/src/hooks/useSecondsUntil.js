import { useEffect, useState } from 'react';

const secondsUntil = (instant) => Math.max(0, Math.ceil((instant - Date.now()) / 1000));

/** Whole seconds left. It reads the clock, as timers sleep with the app. */
export function useSecondsUntil(instant) {
  const [seconds, setSeconds] = useState(() => secondsUntil(instant));
  useEffect(() => {
    let timer;
    function tick() {
      const left = secondsUntil(instant);
      setSeconds(left);
      if (left > 0) timer = setTimeout(tick, (instant - Date.now()) % 1000 || 1000);
    }
    tick();
    return () => clearTimeout(timer);
  }, [instant]);
  return seconds;
}
