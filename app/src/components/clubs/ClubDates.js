import { isOpenState, stateNow } from '@local-chess/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { SPEEDS } from '../../constants/chess';
import { eventWords } from '../../constants/eventWords';
import { useNow } from '../../hooks/useNow';
import { useRsvp } from '../../hooks/useRsvp';
import { space } from '../../theme';
import { formatWhen } from '../../utils/eventTime';
import AppText from '../common/AppText';
import FieldNote from '../common/FieldNote';
import Row from '../common/Row';
import Section from '../common/Section';
import RsvpButton from '../events/RsvpButton';
import StatusPills from '../events/StatusPills';

function DateRow({ event }) {
  const navigation = useNavigation();
  const now = useNow();
  const rsvp = useRsvp(event, { warnOfOverlap: true });
  const when = formatWhen(event, now);
  const isSession = event.type === 'session';
  const facts = [!isSession && when, SPEEDS[event.timeControl].label, eventWords.card.going(event)];
  const isOpen = isOpenState(stateNow(event, now));
  const label = isSession ? when : event.title;
  return (
    <View role="article" aria-label={label}>
      <View style={styles.line}>
        <Row
          label={label}
          hint={facts.filter(Boolean).join(' · ')}
          right={null}
          onPress={() => navigation.navigate('Event', { id: event.id })}
          style={styles.grow}
        />
        {isOpen ? (
          <RsvpButton compact icon={null} event={event} rsvp={rsvp} />
        ) : (
          <StatusPills event={event} />
        )}
      </View>
      <FieldNote hint={isOpen && rsvp.obstacle} style={styles.note} />
    </View>
  );
}

/** A club's sessions or its tournaments, each with an RSVP. */
export default function ClubDates({ title, icon, events, emptyText }) {
  return (
    <Section flush title={title} icon={icon}>
      {events.map((event) => (
        <DateRow key={event.id} event={event} />
      ))}
      {events.length === 0 ? (
        <AppText tone="muted" style={styles.note}>
          {emptyText}
        </AppText>
      ) : null}
    </Section>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', paddingEnd: space.lg },
  grow: { flex: 1 },
  note: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
