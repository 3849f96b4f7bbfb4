import { seatsLeft, stateNow } from '@local-chess/domain';
import { useNavigation } from '@react-navigation/native';
import { Pressable, StyleSheet, View } from 'react-native';
import { recipientWords } from '../../constants/chatWords';
import { skillRangeLabel, SPEEDS, TYPES } from '../../constants/chess';
import { eventWords } from '../../constants/eventWords';
import { useNow } from '../../hooks/useNow';
import { radius, space, TOUCH_TARGET, useLargeText, useTheme } from '../../theme';
import { dayHeading, formatTimeRange } from '../../utils/eventTime';
import MessageButton from '../chat/MessageButton';
import AppText from '../common/AppText';
import Avatar from '../common/Avatar';
import Card from '../common/Card';
import Icon from '../common/Icon';
import Pill from '../common/Pill';
import StatusPills from './StatusPills';

const words = eventWords.detail;

function Fact({ icon, label, value, hint, style }) {
  const { colors } = useTheme();
  const isWide = useLargeText();
  return (
    <View
      accessible
      style={[styles.fact, isWide && styles.wide, { backgroundColor: colors.fill }, style]}
    >
      <View style={styles.factHead}>
        <Icon name={icon} size={18} tone="accent" />
        <AppText variant="caption" tone="muted">
          {label}
        </AppText>
      </View>
      <AppText selectable variant="smallStrong">
        {value}
      </AppText>
      {hint ? (
        <AppText selectable variant="caption" tone="muted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

function HostLink({ host }) {
  const navigation = useNavigation();
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Player', { id: host.id })}
      style={({ pressed }) => [styles.host, pressed && styles.pressed]}
    >
      <Avatar name={host.displayName} size={36} />
      <View style={styles.grow}>
        <AppText variant="caption" tone="muted">
          {words.hostedBy}
        </AppText>
        <AppText variant="smallStrong">{host.displayName}</AppText>
      </View>
      <Icon name="chevron-forward" tone="muted" />
    </Pressable>
  );
}

/** The top of an event: what it is, who hosts it, and the facts that decide whether to go. */
export default function EventSummary({ event }) {
  const now = useNow();
  const speed = SPEEDS[event.timeControl];
  const hasSeats = stateNow(event, now) === 'live';
  return (
    <Card>
      <View style={styles.wrap}>
        <Pill {...TYPES[event.type]} />
        <StatusPills showLive event={event} />
        {event.seriesId ? <Pill icon="repeat" label={eventWords.status.weekly} /> : null}
      </View>
      <AppText role="heading" aria-level={2} variant="headline">
        {event.title}
      </AppText>
      {event.host ? <HostLink host={event.host} /> : null}
      <View style={styles.wrap}>
        <Fact
          icon="calendar-outline"
          label={words.when}
          value={dayHeading(event, now)}
          hint={formatTimeRange(event)}
        />
        <Fact
          icon="people-outline"
          label={words.seats}
          value={eventWords.card.going(event)}
          hint={hasSeats && eventWords.card.seatsLeft(seatsLeft(event))}
        />
        <Fact
          icon="location-outline"
          label={words.where}
          value={event.place.name}
          hint={event.place.address || event.place.cityName}
          style={styles.wide}
        />
        <Fact icon={speed.icon} label={words.timeControl} value={speed.label} hint={speed.hint} />
        <Fact icon="stats-chart-outline" label={words.skill} value={skillRangeLabel(event)} />
      </View>
      {event.host && !event.isHost ? (
        <MessageButton compact player={event.host} label={recipientWords.messageHost} />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  fact: { flexBasis: '40%', flexGrow: 1, gap: 2, padding: 10, borderRadius: radius.field },
  wide: { flexBasis: '100%' },
  factHead: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  host: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: TOUCH_TARGET },
  grow: { flex: 1 },
  pressed: { opacity: 0.6 },
});
