import { StyleSheet, View } from 'react-native';
import { eventWords } from '../../constants/eventWords';
import { useOnline } from '../../hooks/useOnline';
import { useRsvp, useSeatAlert } from '../../hooks/useRsvp';
import { space } from '../../theme';
import AppText from '../common/AppText';
import SwitchRow from '../common/SwitchRow';
import RsvpButton from './RsvpButton';

const words = eventWords.rsvp;

function SeatAlertSwitch({ event }) {
  const { mutate, isPending, variables } = useSeatAlert(event.id);
  return (
    <SwitchRow
      bare
      label={words.seatAlert}
      hint={words.seatAlertHint}
      value={isPending ? variables : event.wantsSeatAlert}
      disabled={!useOnline()}
      onChange={mutate}
    />
  );
}

/** The event's main button, with the reason whenever it cannot be pressed. */
export default function RsvpFooter({ event }) {
  const rsvp = useRsvp(event);
  const line = rsvp.obstacle ?? (event.isGoing ? words.going : null);
  return (
    <View style={styles.footer}>
      {line ? (
        <AppText
          center={rsvp.refusal !== 'full'}
          aria-live="polite"
          variant="smallStrong"
          tone={rsvp.obstacle ? 'muted' : 'success'}
        >
          {line}
        </AppText>
      ) : null}
      {rsvp.refusal === 'full' ? <SeatAlertSwitch event={event} /> : null}
      <RsvpButton event={event} rsvp={rsvp} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: space.sm },
});
