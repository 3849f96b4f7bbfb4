import { zodResolver } from '@hookform/resolvers/zod';
import { LENGTHS, cancellation } from '@local-chess/domain';
import { useForm, useWatch } from 'react-hook-form';
import { formWords, panelWords as words } from '../../constants/hostingWords';
import { useCancelEvent } from '../../hooks/useHosting';
import { toast } from '../../stores/overlays';
import { reachOf } from '../../utils/meetupValues';
import AppText from '../common/AppText';
import Banner from '../common/Banner';
import Button from '../common/Button';
import FormField from '../common/FormField';
import Sheet from '../common/Sheet';
import ScopeChoice from './ScopeChoice';

export default function CancelSheet({ event, visible, onClose }) {
  const cancelling = useCancelEvent(event.id);
  const { control, handleSubmit } = useForm({
    defaultValues: { reason: '', scope: 'one' },
    resolver: zodResolver(cancellation),
  });
  const reach = reachOf(event, useWatch({ control, name: 'scope' }));

  const cancel = (details) =>
    cancelling.mutate(details, {
      onSuccess() {
        onClose();
        toast(words.cancelled(reach.dates));
      },
    });

  const footer = (
    <>
      <Banner
        tone="error"
        message={cancelling.error && formWords.notSaved(cancelling.error.message)}
      />
      <Button
        variant="danger"
        label={words.confirmCancel(reach.dates)}
        busy={cancelling.isPending}
        onPress={handleSubmit(cancel)}
      />
      <Button variant="text" label={words.keep} onPress={onClose} />
    </>
  );

  return (
    <Sheet visible={visible} title={words.cancelTitle} onClose={onClose} footer={footer}>
      <ScopeChoice control={control} event={event} label={formWords.scope} />
      <AppText>{words.cancelMessage(reach)}</AppText>
      <FormField
        control={control}
        name="reason"
        label={words.cancelReason}
        placeholder={words.cancelExample}
        limit={LENGTHS.note.max}
      />
    </Sheet>
  );
}
