import { zodResolver } from '@hookform/resolvers/zod';
import { LENGTHS, rsvpDetails } from '@local-chess/domain';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { eventWords } from '../../constants/eventWords';
import { useRsvpDetails } from '../../hooks/useRsvp';
import { confirm } from '../../stores/overlays';
import { applyFormErrors } from '../../utils/formErrors';
import Banner from '../common/Banner';
import Button from '../common/Button';
import FormField from '../common/FormField';
import Sheet from '../common/Sheet';

const words = eventWords.mine;

export default function RsvpNoteSheet({ event, onClose }) {
  const save = useRsvpDetails(event.id);
  const [failure, setFailure] = useState(null);
  const {
    control,
    handleSubmit,
    setError,
    formState: { isDirty },
  } = useForm({
    resolver: zodResolver(rsvpDetails),
    defaultValues: { note: event.myRsvp.note ?? '' },
  });

  const submit = handleSubmit((details) =>
    save.mutate(details, {
      onSuccess: onClose,
      onError: (error) => setFailure(applyFormErrors(error, setError, ['note'])),
    }),
  );

  async function close() {
    const question = {
      title: words.discardTitle,
      confirmLabel: words.discard,
      cancelLabel: words.keepWriting,
      destructive: true,
    };
    if (!isDirty || (await confirm(question))) onClose();
  }

  return (
    <Sheet
      title={words.note}
      onClose={close}
      footer={
        <Button
          label={failure ? words.retry : words.saveNote}
          busy={save.isPending}
          onPress={submit}
        />
      }
    >
      <Banner tone="error" message={failure} />
      <FormField
        autoFocus
        multiline
        control={control}
        name="note"
        label={words.noteField}
        hint={words.noteHint}
        placeholder={words.notePlaceholder}
        limit={LENGTHS.note.max}
      />
    </Sheet>
  );
}
