import { useEffect, useRef } from 'react';

/** A browser takes the focus from a busy, disabled button. This ref gets it back afterwards. */
export function useKeptFocus(isBusy) {
  const control = useRef(null);
  const wasBusy = useRef(isBusy);
  useEffect(() => {
    if (wasBusy.current && !isBusy && document.activeElement === document.body) {
      control.current?.focus({ preventScroll: true });
    }
    wasBusy.current = isBusy;
  }, [isBusy]);
  return control;
}
