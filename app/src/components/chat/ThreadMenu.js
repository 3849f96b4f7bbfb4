import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { messagePrivacyWords, threadWords as words } from '../../constants/chatWords';
import { BLOCK_WORDS, REPORT_WORDS } from '../../constants/safetyWords';
import { useAskToBlock } from '../../hooks/useAskToBlock';
import { useOnline } from '../../hooks/useOnline';
import { useHasBlocked } from '../../hooks/useSafety';
import { useMute } from '../../hooks/useThread';
import IconButton from '../common/IconButton';
import Row from '../common/Row';
import Sheet from '../common/Sheet';

export default function ThreadMenu({ thread }) {
  const { with: other, conversation, refusal } = thread;
  const navigation = useNavigation();
  const [isOpen, setOpen] = useState(false);
  const isOnline = useOnline();
  const mute = useMute(thread);
  const askToBlock = useAskToBlock(other);
  const hasBlocked = useHasBlocked(other.id);
  const close = () => setOpen(false);

  const opens = (name, params) => () => {
    close();
    navigation.navigate(name, params);
  };
  const report = { targetType: 'user', targetId: other.id, name: other.displayName };

  return (
    <>
      <IconButton icon="ellipsis-vertical" label={words.options} onPress={() => setOpen(true)} />
      <Sheet flush visible={isOpen} title={other.displayName} onClose={close}>
        {refusal === 'unavailable' ? null : (
          <Row
            icon="person-outline"
            label={words.profile}
            onPress={opens('Player', { id: other.id })}
          />
        )}
        {conversation && !hasBlocked ? (
          <Row
            icon={conversation.isMuted ? 'notifications-outline' : 'notifications-off-outline'}
            label={conversation.isMuted ? words.unmute : words.mute}
            hint={conversation.isMuted ? null : words.muteHint}
            disabled={!isOnline || mute.isPending}
            right={null}
            onPress={() => mute.mutate(!conversation.isMuted, { onSettled: close })}
          />
        ) : null}
        {refusal === 'unavailable' ? null : (
          <Row icon="flag-outline" label={REPORT_WORDS.title} onPress={opens('Report', report)} />
        )}
        <Row
          icon="shield-checkmark-outline"
          label={messagePrivacyWords.title}
          onPress={opens('Privacy')}
        />
        {hasBlocked ? null : (
          <Row
            icon="ban-outline"
            tone="error"
            label={BLOCK_WORDS.block}
            disabled={!isOnline}
            right={null}
            onPress={() => askToBlock().then(close)}
          />
        )}
      </Sheet>
    </>
  );
}
