import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { threadWords as words } from '../../constants/chatWords';
import { useThreadMessages } from '../../hooks/useThread';
import { useOtherIsTyping, useViewing } from '../../hooks/useThreadPresence';
import { useOutbox } from '../../stores/outbox';
import { space, useTheme } from '../../theme';
import AppText from '../common/AppText';
import QueryView from '../common/QueryView';
import Screen from '../common/Screen';
import StatusView from '../common/StatusView';
import OfflineBar from '../places/OfflineBar';
import Composer from './Composer';
import RefusalNotice from './RefusalNotice';
import StrangerPrompt from './StrangerPrompt';
import ThreadMenu from './ThreadMenu';
import Transcript from './Transcript';

function ThreadFooter({ thread, rows }) {
  const { with: other, conversation, refusal } = thread;
  const [isReplying, setReplying] = useState(false);
  const hasDraft = useOutbox((state) => other.id in state.drafts);
  // Whoever has begun to write keeps the composer, even if they then clear it.
  const [hasBegun, setBegun] = useState(false);
  if (hasDraft && !hasBegun) setBegun(true);
  const isUnanswered =
    rows.length > 0 && !conversation?.hasWritten && !rows.some(({ isMine }) => isMine);

  if (refusal) return <RefusalNotice thread={thread} />;
  if (isUnanswered && !other.isFriend && !isReplying && !hasBegun) {
    return <StrangerPrompt stranger={other} message={rows[0]} onReply={() => setReplying(true)} />;
  }
  return <Composer to={other.id} conversationId={conversation?.id} autoFocus={isReplying} />;
}

export default function ThreadView({ thread }) {
  const { with: other, conversation, refusal } = thread;
  const { colors } = useTheme();
  const { query, rows, older, newestUnreadSeq } = useThreadMessages(other, conversation?.id);
  const isTyping = useOtherIsTyping(conversation?.id, other.id);
  useViewing(conversation?.id, newestUnreadSeq);

  function body() {
    if (rows.length) return <Transcript rows={rows} other={other} older={older} />;
    if (conversation) return <QueryView query={query}>{() => null}</QueryView>;
    if (refusal) return null;
    const title = words.empty(other.displayName);
    return <StatusView icon="chatbubbles-outline" title={title} hint={words.emptyHint} />;
  }

  return (
    <Screen
      back
      title={other.displayName}
      actions={<ThreadMenu thread={thread} />}
      header={<OfflineBar updatedAt={query.dataUpdatedAt} />}
      footer={<ThreadFooter thread={thread} rows={rows} />}
      contentStyle={{ backgroundColor: colors.card }}
    >
      {body()}
      {/* Always there, so that the messages do not move when it fills. */}
      <AppText variant="caption" tone="muted" numberOfLines={1} style={styles.typing}>
        {isTyping ? words.typing(other.displayName) : ' '}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  typing: { minHeight: space.xl, paddingHorizontal: space.lg, paddingBottom: space.xs },
});
