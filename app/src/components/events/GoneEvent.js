import { useNavigation } from '@react-navigation/native';
import { eventWords } from '../../constants/eventWords';
import { useRsvp } from '../../hooks/useRsvp';
import Screen from '../common/Screen';
import StatusView from '../common/StatusView';
import RsvpButton from './RsvpButton';

const words = eventWords.detail;

function GiveUpSeat({ event }) {
  const rsvp = useRsvp(event);
  return rsvp.refusal ? null : <RsvpButton event={event} rsvp={rsvp} />;
}

/** What is left of a hidden or unknown event. `heldSeat` is the event, if the player has a seat. */
export default function GoneEvent({ heldSeat }) {
  const navigation = useNavigation();
  return (
    <Screen back title={words.title}>
      <StatusView
        icon="eye-off-outline"
        title={words.gone}
        hint={heldSeat ? words.goneWithSeat : words.goneHint}
        actionLabel={eventWords.myEvents.find}
        onAction={() => navigation.popTo('Tabs', { screen: 'Map' })}
      >
        {heldSeat ? <GiveUpSeat event={heldSeat} /> : null}
      </StatusView>
    </Screen>
  );
}
