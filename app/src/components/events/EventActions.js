import { isOpenState, stateNow } from '@local-chess/domain';
import { useNavigation } from '@react-navigation/native';
import { recipientWords } from '../../constants/chatWords';
import { eventWords } from '../../constants/eventWords';
import { useNow } from '../../hooks/useNow';
import { useOnline } from '../../hooks/useOnline';
import { useReminder } from '../../hooks/useReminder';
import Card from '../common/Card';
import Row from '../common/Row';
import SwitchRow from '../common/SwitchRow';

const words = eventWords.actions;

/** The lesser things to do with an event. `actions` comes from `useEventActions(event)`. */
export default function EventActions({ event, actions }) {
  const navigation = useNavigation();
  const isOnline = useOnline();
  const isOpen = isOpenState(stateNow(event, useNow()));
  const reminder = useReminder(event);
  if (!isOpen && event.isHost) return null;

  const report = () =>
    navigation.navigate('Report', {
      targetType: 'event',
      targetId: event.id,
      name: event.title,
      userId: event.host?.id,
    });

  return (
    <Card flush>
      {reminder.isOffered ? (
        <SwitchRow
          icon="alarm-outline"
          label={eventWords.reminder.label}
          hint={eventWords.reminder.hint}
          value={reminder.isOn}
          onChange={reminder.setOn}
        />
      ) : null}
      {isOpen ? (
        <>
          <Row
            icon="calendar-outline"
            label={words.calendar}
            disabled={!isOnline || actions.isAddingToCalendar}
            onPress={actions.addToCalendar}
          />
          <Row
            icon="person-add-outline"
            label={words.invite}
            disabled={!isOnline}
            onPress={() => navigation.navigate('Invite', { eventId: event.id })}
          />
          <Row
            icon="paper-plane-outline"
            label={recipientWords.sendMeetup}
            disabled={!isOnline}
            onPress={() => navigation.navigate('NewConversation', { eventId: event.id })}
          />
        </>
      ) : null}
      {event.isHost ? null : (
        <Row tone="error" icon="flag-outline" label={words.report} onPress={report} />
      )}
    </Card>
  );
}
