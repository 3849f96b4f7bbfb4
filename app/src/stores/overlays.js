import { create } from 'zustand';

export const useOverlays = create(() => ({ question: null, toast: null }));

/** Asks `{title, message, confirmLabel, cancelLabel, destructive}` and resolves to the answer. */
export function confirm(question) {
  useOverlays.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (agreed) => {
      useOverlays.setState({ question: null });
      resolve(agreed);
    };
    useOverlays.setState({ question: { ...question, answer } });
  });
}

/** Shows a passing message, in place of any other. Options: `{title, icon, onPress}`. */
export const toast = (message, options) => useOverlays.setState({ toast: { message, ...options } });

export const dismissToast = () => useOverlays.setState({ toast: null });
