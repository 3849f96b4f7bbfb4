import { Pressable, StyleSheet, View } from 'react-native';
import { threadWords as words } from '../../constants/chatWords';
import { radius, space, TOUCH_TARGET, useTheme } from '../../theme';
import { messageClock } from '../../utils/threadRows';
import AppText from '../common/AppText';
import Icon from '../common/Icon';

const TAIL = 5;
const STATUS_ICONS = {
  sending: 'time-outline',
  sent: 'checkmark',
  read: 'checkmark-done',
  failed: 'alert-circle',
};

function paint(colors, { isMine, status }) {
  if (status === 'failed') return { ground: colors.errorTint, ink: 'text', detail: 'error' };
  if (isMine) return { ground: colors.primary, ink: 'onPrimary', detail: 'onPrimary' };
  return { ground: colors.fill, ink: 'text', detail: 'muted' };
}

export default function Bubble({ message, onPress }) {
  const { text, sentAt, isMine, status, otherName } = message;
  const { colors } = useTheme();
  const { ground, ink, detail } = paint(colors, message);
  const clock = messageClock(sentAt);
  const spoken = isMine
    ? `${words.you}: ${text}, ${clock}, ${words.statuses[status]}`
    : `${otherName}: ${text}, ${clock}`;
  return (
    <Pressable
      role="button"
      aria-label={spoken}
      accessibilityHint={words.optionsHint}
      onPress={onPress}
      onLongPress={onPress}
      style={({ pressed }) => [
        styles.bubble,
        isMine ? styles.mine : styles.theirs,
        { backgroundColor: ground },
        pressed && styles.pressed,
      ]}
    >
      <AppText tone={ink}>{text}</AppText>
      <View style={styles.details}>
        <AppText variant="caption" tone={detail}>
          {clock}
        </AppText>
        {isMine ? <Icon name={STATUS_ICONS[status]} size={15} tone={detail} /> : null}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '78%',
    minHeight: TOUCH_TARGET,
    gap: 2,
    paddingHorizontal: space.md + 2,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
  },
  mine: { alignSelf: 'flex-end', borderBottomEndRadius: TAIL },
  theirs: { alignSelf: 'flex-start', borderBottomStartRadius: TAIL },
  pressed: { opacity: 0.8 },
  details: { flexDirection: 'row', alignSelf: 'flex-end', alignItems: 'center', gap: space.xs },
});
