import { isUnderWay } from '@local-chess/domain';
import { useNavigation } from '@react-navigation/native';
import { Pressable, StyleSheet, View } from 'react-native';
import { eventWords } from '../../constants/eventWords';
import { useEvent } from '../../hooks/useEvent';
import { useNextEvent } from '../../hooks/useMyEvents';
import { useNow } from '../../hooks/useNow';
import { space, TOUCH_TARGET, useLargeText, useTheme } from '../../theme';
import { formatStart } from '../../utils/eventTime';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Icon from '../common/Icon';
import IconButton from '../common/IconButton';

const words = eventWords.myEvents;

function Bar({ event, style }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const now = useNow();
  const isLarge = useLargeText();
  // Loaded ahead, so that its directions and attendees are there when the signal is not.
  useEvent(event.id);

  const when = isUnderWay(event, now) ? eventWords.status.onNow : formatStart(event, now);
  const line = [words.next, when, event.changedAt && eventWords.status.changed];
  const showAll = () =>
    navigation.navigate('MyEvents', { list: event.isGoing ? 'going' : 'hosting' });

  return (
    <View style={[styles.bar, { backgroundColor: colors.primaryTint }, style]}>
      <Pressable
        role="button"
        onPress={() => navigation.navigate('Event', { id: event.id })}
        style={({ pressed }) => [styles.next, pressed && styles.pressed]}
      >
        <Icon name="time-outline" tone="primary" />
        <View style={styles.words}>
          <AppText variant="captionStrong" tone="primary" numberOfLines={1}>
            {line.filter(Boolean).join(' · ')}
          </AppText>
          <AppText variant="smallStrong" numberOfLines={1}>
            {event.title}
          </AppText>
        </View>
      </Pressable>
      {isLarge ? (
        <IconButton icon="calendar-outline" tone="primary" label={words.title} onPress={showAll} />
      ) : (
        <Button variant="text" label={words.title} onPress={showAll} />
      )}
    </View>
  );
}

/** The player's next event, one tap away. With none, it draws nothing. */
export default function NextEventBar({ style }) {
  const event = useNextEvent();
  return event ? <Bar event={event} style={style} /> : null;
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center' },
  next: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: TOUCH_TARGET,
    paddingLeft: space.lg,
    paddingVertical: space.xs,
  },
  words: { flex: 1 },
  pressed: { opacity: 0.6 },
});
