import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { fieldLabels } from '../constants/hostingWords';
import { dropDraft, newDraft, openDraft, saveDraft } from '../services/meetupDrafts';
import { applyFormErrors } from '../utils/formErrors';
import { formFieldFor, meetupSchema } from '../utils/meetupSchema';
import { differences } from '../utils/meetupValues';

const hasEntries = (object) => Object.keys(object).length > 0;

/** Keeps what is typed into `form` on the device, and puts it back when the form opens. */
function useDraft(name, form, baseValues) {
  const draft = useRef(null);
  const [opened, setOpened] = useState(null);

  useEffect(() => {
    let isMounted = true;
    openDraft(name).then((found) => {
      if (!isMounted) return;
      form.reset({ ...baseValues, ...found.draft.typed });
      draft.current = found.draft;
      setOpened({ isRestored: hasEntries(found.draft.typed), postedId: found.postedId });
    });
    const unsubscribe = form.subscribe({
      formState: { values: true },
      callback({ values }) {
        if (!draft.current) return;
        draft.current = { ...draft.current, typed: differences(baseValues, values) };
        if (hasEntries(draft.current.typed)) saveDraft(name, draft.current);
        else dropDraft(name);
      },
    });
    return () => {
      isMounted = false;
      unsubscribe();
    };
  }, [name, form, baseValues]);

  return {
    opened,
    async beginAttempt() {
      const { id, wasSent } = draft.current;
      draft.current = { ...draft.current, wasSent: true };
      await saveDraft(name, draft.current);
      return { id, isRetry: wasSent };
    },
    finish() {
      draft.current = null;
      return dropDraft(name);
    },
    startOver() {
      draft.current = newDraft();
      form.reset(baseValues);
      dropDraft(name);
      setOpened({ isRestored: false });
    },
  };
}

/**
 * The meetup form's state. `save({values, baseValues, beginAttempt})` resolves to the saved event,
 * or to null if the host thought better of it. `event` is the one being edited, if any.
 */
export function useMeetupForm({ draftName, initialValues, event, type, save, onSaved }) {
  // A refetch of the event must not pull the form from under the host's fingers.
  const [baseValues] = useState(initialValues);
  const [failure, setFailure] = useState(null);
  const form = useForm({
    defaultValues: baseValues,
    resolver: zodResolver(meetupSchema(event, type)),
  });
  const { opened, beginAttempt, finish, startOver } = useDraft(draftName, form, baseValues);

  function showFailure(error, values) {
    const fields = Object.fromEntries(
      Object.entries(error.fields ?? {}).map(([name, text]) => [formFieldFor(name, values), text]),
    );
    const { message } = error;
    setFailure(applyFormErrors({ message, fields }, form.setError, Object.keys(fieldLabels)));
  }

  async function send(values) {
    try {
      const saved = await save({ values, baseValues, beginAttempt });
      if (!saved) return;
      await finish();
      onSaved(saved);
    } catch (error) {
      showFailure(error, values);
    }
  }

  function submit() {
    setFailure(null);
    return form.handleSubmit(send)();
  }

  return { form, draft: opened, failure, submit, startOver };
}
