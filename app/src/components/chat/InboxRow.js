import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { inboxWords as words } from '../../constants/chatWords';
import { useNow } from '../../hooks/useNow';
import { useHasBlocked } from '../../hooks/useSafety';
import { useOutbox } from '../../stores/outbox';
import { radius, space, useTheme } from '../../theme';
import { messageMoment, withoutMeetupLink } from '../../utils/threadRows';
import AppText from '../common/AppText';
import Avatar from '../common/Avatar';
import CountBadge from '../common/CountBadge';
import Icon from '../common/Icon';

function usePreview({ with: other, lastMessage, unread }) {
  const draft = useOutbox((state) => state.drafts[other.id]);
  const failed = useOutbox((state) =>
    state.unsent.find(({ to, status }) => to === other.id && status === 'failed'),
  );
  const hasBlocked = useHasBlocked(other.id);
  const text = withoutMeetupLink(lastMessage.text);
  if (hasBlocked) return { text: words.blocked, tone: 'muted' };
  if (unread) return { text, tone: 'text' };
  if (failed) return { text: words.unsent(failed.text), tone: 'error' };
  if (draft) return { text: words.draft(withoutMeetupLink(draft)), tone: 'primary' };
  const isMine = lastMessage.senderId !== other.id;
  return { text: isMine ? words.mine(text) : text, tone: 'muted' };
}

function InboxRow({ conversation }) {
  const { with: other, lastMessage, unread, isMuted } = conversation;
  const { colors, shadows } = useTheme();
  const navigation = useNavigation();
  const preview = usePreview(conversation);
  const moment = messageMoment(lastMessage.sentAt, useNow());
  const marks = [unread && words.unread(unread), isMuted && words.muted];
  return (
    <Pressable
      role="button"
      aria-label={[other.displayName, ...marks, preview.text, moment].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Thread', { userId: other.id })}
      style={({ pressed }) => [
        styles.row,
        shadows.row,
        { backgroundColor: unread ? colors.unread : colors.card },
        pressed && { backgroundColor: colors.fill },
      ]}
    >
      <Avatar
        name={other.displayName}
        size={56}
        style={unread > 0 && [styles.ring, { borderColor: colors.accent }]}
      />
      <View style={styles.words}>
        <View style={styles.line}>
          <AppText variant={unread ? 'strong' : 'label'} numberOfLines={1} style={styles.grow}>
            {other.displayName}
          </AppText>
          <AppText variant="caption" tone={unread ? 'primary' : 'muted'}>
            {moment}
          </AppText>
        </View>
        <View style={styles.line}>
          <AppText
            variant={unread ? 'smallStrong' : 'small'}
            tone={preview.tone}
            numberOfLines={1}
            style={styles.grow}
          >
            {preview.text}
          </AppText>
          {isMuted ? <Icon name="notifications-off-outline" size={16} tone="muted" /> : null}
          <CountBadge count={unread} />
        </View>
      </View>
    </Pressable>
  );
}

export default memo(InboxRow);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.chip,
  },
  ring: { borderWidth: 3 },
  words: { flex: 1, gap: space.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  grow: { flex: 1 },
});
