import { useState } from 'react';
import { eventWords } from '../../constants/eventWords';
import { useConfig } from '../../hooks/useConfig';
import { useOnline } from '../../hooks/useOnline';
import { useRsvpDetails } from '../../hooks/useRsvp';
import { toast } from '../../stores/overlays';
import Row from '../common/Row';
import Section from '../common/Section';
import SwitchRow from '../common/SwitchRow';
import RsvpNoteSheet from './RsvpNoteSheet';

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
          label={words.note}
          hint={event.myRsvp.note || words.noteHint}
          disabled={!isOnline}
          onPress={() => setWriting(true)}
        />
      )}
      {isWriting ? <RsvpNoteSheet event={event} onClose={() => setWriting(false)} /> : null}
    </Section>
  );
}
