import { zodResolver } from '@hookform/resolvers/zod';
import { LENGTHS, hostNote } from '@local-chess/domain';
import { useForm } from 'react-hook-form';
import { formWords, panelWords as words } from '../../constants/hostingWords';
import { useHostNote } from '../../hooks/useHosting';
import { toast } from '../../stores/overlays';
import Banner from '../common/Banner';
import Button from '../common/Button';
import FormField from '../common/FormField';
import Sheet from '../common/Sheet';

/** Stays mounted while closed, so that a stray tap outside loses no text. */
export default function NoteSheet({ event, visible, onClose }) {
  const saving = useHostNote(event.id);
  const { control, handleSubmit } = useForm({
    values: { note: event.hostNote ?? '' },
    resolver: zodResolver(hostNote),
  });

  function save({ note }) {
    if (note === (event.hostNote ?? '')) return onClose();
    saving.mutate(note, {
      onSuccess() {
        onClose();
        toast(note ? words.noteSent : words.noteRemoved);
      },
    });
  }

  const footer = (
    <>
      <Banner tone="error" message={saving.error && formWords.notSaved(saving.error.message)} />
      <Button label={words.sendNote} busy={saving.isPending} onPress={handleSubmit(save)} />
      {event.hostNote ? (
        <Button
          variant="text"
          label={words.removeNote}
          disabled={saving.isPending}
          onPress={() => save({ note: '' })}
        />
      ) : null}
    </>
  );

  return (
    <Sheet visible={visible} title={words.noteTitle} onClose={onClose} footer={footer}>
      <FormField
        multiline
        control={control}
        name="note"
        label={words.noteLabel}
        placeholder={words.noteExample}
        hint={words.noteHint}
        limit={LENGTHS.note.max}
      />
    </Sheet>
  );
}
