import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { threadWords as words } from '../../constants/chatWords';
import { useThreadMessages, useThreadRows } from '../../hooks/useThread';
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

function ThreadFooter({ thread, messages }) {
  const { with: other, conversation, refusal } = thread;
  const [isReplying, setReplying] = useState(false);
  const hasDraft = useOutbox((state) => other.id in state.drafts);
  // Whoever has begun to write keeps the composer, even if they then clear it.
  const [hasBegun, setBegun] = useState(false);
  if (hasDraft && !hasBegun) setBegun(true);
  const hasUnsent = useOutbox((state) => state.unsent.some(({ to }) => to === other.id));
  const isUnanswered =
    messages.length > 0 &&
    !conversation?.hasWritten &&
    !hasUnsent &&
    messages.every(({ senderId }) => senderId === other.id);

  if (refusal) return <RefusalNotice thread={thread} />;
  if (isUnanswered && !other.isFriend && !isReplying && !hasBegun) {
    return (
      <StrangerPrompt stranger={other} message={messages[0]} onReply={() => setReplying(true)} />
    );
  }
  return <Composer to={other.id} conversationId={conversation?.id} autoFocus={isReplying} />;
}

function ThreadBody({ thread: { with: other, conversation, refusal }, history }) {
  const rows = useThreadRows(other, history);
  if (rows.length) return <Transcript rows={rows} other={other} older={history.older} />;
  if (conversation) return <QueryView query={history.query}>{() => null}</QueryView>;
  if (refusal) return null;
  const title = words.empty(other.displayName);
  return <StatusView icon="chatbubbles-outline" title={title} hint={words.emptyHint} />;
}

export default function ThreadView({ thread }) {
  const { with: other, conversation } = thread;
  const { colors } = useTheme();
  const history = useThreadMessages(other.id, conversation?.id);
  const isTyping = useOtherIsTyping(conversation?.id, other.id);
  useViewing(conversation?.id, history.newestUnreadSeq);

  return (
    <Screen
      back
      title={other.displayName}
      actions={<ThreadMenu thread={thread} />}
      header={<OfflineBar updatedAt={history.query.dataUpdatedAt} />}
      footer={<ThreadFooter thread={thread} messages={history.messages} />}
      contentStyle={{ backgroundColor: colors.card }}
    >
      <ThreadBody thread={thread} history={history} />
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
