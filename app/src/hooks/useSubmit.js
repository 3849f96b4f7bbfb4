import { useRef, useState } from 'react';
import { applyFormErrors } from '../utils/formErrors';

/**
 * Sends a react-hook-form form through `save`, one call at a time. A refusal lands beside its
 * field, and any other failure in `problem`.
 */
export function useSubmit(form, save) {
  const [problem, setProblem] = useState(null);
  const isSending = useRef(false);

  async function send(values) {
    setProblem(null);
    try {
      await save(values);
    } catch (error) {
      setProblem(applyFormErrors(error, form.setError, Object.keys(values)));
    }
  }

  async function submit() {
    if (isSending.current) return;
    isSending.current = true;
    try {
      await form.handleSubmit(send)();
    } finally {
      isSending.current = false;
    }
  }

  return { submit, problem, isBusy: form.formState.isSubmitting };
}
