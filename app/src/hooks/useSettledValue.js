import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 250;

/** `value`, once it has stopped changing for `delayMs`. */
export function useSettledValue(value, delayMs = TYPING_PAUSE_MS) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return settled;
}
