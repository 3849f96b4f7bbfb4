import { zodResolver } from '@hookform/resolvers/zod';
import { LENGTHS, hostNote } from '@local-chess/domain';
import { useForm } from 'react-hook-form';
import { noteWords } from '../../constants/eventWords';
import { useSubmit } from '../../hooks/useSubmit';
import { confirm, toast } from '../../stores/overlays';
import Banner from '../common/Banner';
import Button from '../common/Button';
import FormField from '../common/FormField';
import Sheet from '../common/Sheet';

/** Writes a note to the host, or from them. `words` is the matching half of `noteWords`. */
export default function NoteSheet({ words, note: saved, onSave, onClose }) {
  const form = useForm({ resolver: zodResolver(hostNote), defaultValues: { note: saved } });
  const { isDirty } = form.formState;
  const { submit, problem, isBusy } = useSubmit(form, async ({ note }) => {
    if (note !== saved) {
      await onSave(note);
      toast(note ? words.saved : noteWords.removed);
    }
    onClose();
  });

  function remove() {
    form.setValue('note', '');
    submit();
  }

  async function close() {
    if (!isDirty || (await confirm(noteWords.discard))) onClose();
  }

  const footer = (
    <>
      <Banner tone="error" message={problem} />
      <Button label={problem ? noteWords.retry : words.save} busy={isBusy} onPress={submit} />
      {saved ? (
        <Button variant="text" label={noteWords.remove} disabled={isBusy} onPress={remove} />
      ) : null}
    </>
  );
  return (
    <Sheet title={words.title} onClose={close} footer={footer}>
      <FormField
        autoFocus
        multiline
        control={form.control}
        name="note"
        label={words.label}
        hint={words.hint}
        placeholder={words.example}
        limit={LENGTHS.note.max}
      />
    </Sheet>
  );
}
