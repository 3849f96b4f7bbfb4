import { MESSAGE_REFUSALS } from '@local-chess/domain';
import { StyleSheet, View } from 'react-native';
import { SEND_FAILURES, threadWords as words } from '../../constants/chatWords';
import { useEvent } from '../../hooks/useEvent';
import { useNow } from '../../hooks/useNow';
import { useChatConnected } from '../../hooks/useThreadPresence';
import { forgetUnsent, transmit } from '../../services/chat/delivery';
import { space, useTheme } from '../../theme';
import { linkedEventId, messageDay, withoutMeetupLink } from '../../utils/threadRows';
import AppText from '../common/AppText';
import Button from '../common/Button';
import EventCard from '../events/EventCard';
import Bubble from './Bubble';

function Divider({ label, isUnread }) {
  const { colors } = useTheme();
  const rule = [styles.rule, { backgroundColor: isUnread ? colors.accent : colors.border }];
  return (
    <View style={styles.divider}>
      <View style={rule} />
      <AppText variant="captionStrong" tone={isUnread ? 'primary' : 'muted'}>
        {label}
      </AppText>
      <View style={rule} />
    </View>
  );
}

function DayDivider({ sentAt }) {
  return <Divider label={messageDay(sentAt, useNow())} />;
}

/** A card takes the link's place. A link to an event that the reader may not see stays as text. */
function MeetupMessage({ eventId, message, ...bubble }) {
  const { colors } = useTheme();
  const { data, error } = useEvent(eventId);
  if (error?.code === 'not_found') return <Bubble message={message} {...bubble} />;
  return (
    <>
      <Bubble message={{ ...message, text: withoutMeetupLink(message.text) }} {...bubble} />
      {data ? (
        <EventCard
          event={data}
          style={[styles.card, { borderColor: colors.border }, message.isMine && styles.end]}
        />
      ) : null}
    </>
  );
}

function Failure({ message }) {
  const isConnected = useChatConnected();
  const why = SEND_FAILURES[message.reason] ?? MESSAGE_REFUSALS[message.reason];
  return (
    <View style={styles.failure}>
      <AppText role="alert" variant="caption" tone="error" style={styles.why}>
        {[words.statuses.failed, why].filter(Boolean).join('. ')}
      </AppText>
      <Button
        compact
        variant="text"
        label={words.discard}
        onPress={() => forgetUnsent([message])}
      />
      <Button
        compact
        variant="tinted"
        icon="refresh"
        label={words.retry}
        disabled={!isConnected}
        onPress={() => transmit(message)}
      />
    </View>
  );
}

/** One message, with the dividers above it and whatever belongs under it. */
export default function ThreadRow({ message, onSelect }) {
  const eventId = linkedEventId(message.text);
  const bubble = { message, onPress: () => onSelect(message) };
  return (
    <View style={styles.row}>
      {message.startsDay ? <DayDivider sentAt={message.sentAt} /> : null}
      {message.startsUnread ? <Divider isUnread label={words.unreadMarker} /> : null}
      {eventId ? <MeetupMessage eventId={eventId} {...bubble} /> : <Bubble {...bubble} />}
      {message.status === 'failed' ? <Failure message={message} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.xs, paddingVertical: 3 },
  divider: { flexDirection: 'row', alignItems: 'center', gap: space.md, marginVertical: space.sm },
  rule: { flex: 1, height: 1 },
  card: { width: '92%', borderWidth: 1 },
  end: { alignSelf: 'flex-end' },
  failure: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  why: { flexShrink: 1, textAlign: 'right' },
});
