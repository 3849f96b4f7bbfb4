import { isOpenState, seatsLeft, stateNow } from '@local-chess/domain';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { BAND_LABELS, skillRangeLabel, SPEEDS, TYPES } from '../../constants/chess';
import { eventWords } from '../../constants/eventWords';
import { useNow } from '../../hooks/useNow';
import { useRsvp } from '../../hooks/useRsvp';
import { space } from '../../theme';
import { formatWhen } from '../../utils/eventTime';
import AppText from '../common/AppText';
import Avatar from '../common/Avatar';
import Button from '../common/Button';
import Card from '../common/Card';
import Pill from '../common/Pill';
import AttendeeFaces from './AttendeeFaces';
import RsvpButton from './RsvpButton';
import StatusPills from './StatusPills';

const words = eventWords.card;

function EventCard({ event, style }) {
  const navigation = useNavigation();
  const now = useNow();
  const rsvp = useRsvp(event, { warnOfOverlap: true });
  const state = stateNow(event, now);
  const isOpen = isOpenState(state);
  const offersRsvp = isOpen && !event.isHost;
  // A club hosts its sessions, which carry its name.
  const hostName = event.type === 'session' ? event.title : event.host?.displayName;
  const open = () => navigation.navigate('Event', { id: event.id });

  return (
    <Card role="article" aria-label={event.title} style={style}>
      {/* The buttons below do the same for keyboards and screen readers, which read this as text. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={open}
        style={({ pressed }) => [styles.body, pressed && styles.pressed]}
      >
        <View style={styles.head}>
          <Avatar name={hostName} />
          <View style={styles.grow}>
            <AppText variant="smallStrong" numberOfLines={1}>
              {hostName ?? words.noHost}
            </AppText>
            <AppText variant="caption" tone="muted">
              {event.isHost ? words.youHost : words.host}
            </AppText>
          </View>
          <Pill {...TYPES[event.type]} />
        </View>
        <AppText role="heading" aria-level={3} variant="heading" tone={isOpen ? 'text' : 'muted'}>
          {event.title}
        </AppText>
        <View style={styles.pills}>
          <StatusPills event={event} />
          {isOpen && event.isGoing ? (
            <Pill icon="checkmark-circle" tone="success" label={eventWords.status.going} />
          ) : null}
          <Pill icon="calendar-outline" label={formatWhen(event, now)} />
          {event.place.name ? <Pill icon="location-outline" label={event.place.name} /> : null}
          {event.distanceBand ? (
            <Pill icon="navigate-outline" label={BAND_LABELS[event.distanceBand]} />
          ) : null}
          <Pill icon={SPEEDS[event.timeControl].icon} label={SPEEDS[event.timeControl].label} />
          <Pill icon="stats-chart-outline" label={skillRangeLabel(event)} />
          {state === 'live' ? (
            <Pill icon="people-outline" label={words.seatsLeft(seatsLeft(event))} />
          ) : null}
        </View>
        {event.description ? (
          <AppText variant="small" tone="muted" numberOfLines={3}>
            {event.description}
          </AppText>
        ) : null}
        {isOpen ? <AttendeeFaces event={event} /> : null}
      </Pressable>
      <View style={styles.buttons}>
        {offersRsvp ? <RsvpButton compact event={event} rsvp={rsvp} style={styles.button} /> : null}
        <Button
          compact
          variant={isOpen && event.isHost ? 'outline' : 'neutral'}
          label={isOpen && event.isHost ? words.manage : words.details}
          accessibilityHint={event.title}
          onPress={open}
          style={styles.button}
        />
      </View>
      {offersRsvp && rsvp.obstacle && rsvp.refusal !== 'full' ? (
        <AppText center variant="caption" tone="muted">
          {rsvp.obstacle}
        </AppText>
      ) : null}
    </Card>
  );
}

export default memo(EventCard);

const styles = StyleSheet.create({
  body: { gap: space.md },
  pressed: { opacity: 0.6 },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  grow: { flex: 1 },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1, minWidth: '35%' },
});
