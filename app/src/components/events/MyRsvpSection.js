import { useState } from 'react';
import { eventWords, noteWords } from '../../constants/eventWords';
import { useConfig } from '../../hooks/useConfig';
import { useOnline } from '../../hooks/useOnline';
import { useRsvpDetails } from '../../hooks/useRsvp';
import { toast } from '../../stores/overlays';
import Row from '../common/Row';
import Section from '../common/Section';
import SwitchRow from '../common/SwitchRow';
import NoteSheet from './NoteSheet';

const words = eventWords.mine;

function DetailSwitch({ event, field, ...rest }) {
  const { mutate, isPending, variables } = useRsvpDetails(event.id);
  return (
    <SwitchRow
      label={words[field]}
      value={(isPending ? variables : event.myRsvp)[field]}
      disabled={!useOnline()}
      onChange={(value) => mutate({ [field]: value }, { onError: (error) => toast(error.message) })}
      {...rest}
    />
  );
}

/** What a player who is going can add to their RSVP. */
export default function MyRsvpSection({ event }) {
  const [isWriting, setWriting] = useState(false);
  const details = useRsvpDetails(event.id);
  const isOnline = useOnline();
  const canSendMail = useConfig().data?.canSendMail;
  return (
    <Section flush icon="checkmark-circle-outline" title={words.title}>
      <DetailSwitch event={event} field="bringsSet" icon="grid-outline" />
      <DetailSwitch event={event} field="bringsClock" icon="timer-outline" />
      {canSendMail && !event.isHost ? (
        <DetailSwitch
          event={event}
          field="emailChanges"
          icon="mail-outline"
          hint={words.emailHint}
        />
      ) : null}
      {event.isHost ? null : (
        <Row
          icon="create-outline"
          label={noteWords.toHost.title}
          hint={event.myRsvp.note || noteWords.toHost.hint}
          disabled={!isOnline}
          onPress={() => setWriting(true)}
        />
      )}
      {isWriting ? (
        <NoteSheet
          words={noteWords.toHost}
          note={event.myRsvp.note}
          onSave={(note) => details.mutateAsync({ note })}
          onClose={() => setWriting(false)}
        />
      ) : null}
    </Section>
  );
}
