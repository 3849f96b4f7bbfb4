import { useNavigation } from '@react-navigation/native';
import { recipientWords } from '../../constants/chatWords';
import { useThread } from '../../hooks/useThread';
import Button from '../common/Button';
import RefusalNotice from './RefusalNotice';

/** Opens the thread with a player, or says why there can be none. */
export default function MessageButton({
  player,
  label = recipientWords.message,
  compact,
  offersFriendship,
}) {
  const navigation = useNavigation();
  const { data: thread } = useThread(player.id);
  return (
    <>
      <Button
        compact={compact}
        variant="outline"
        icon="chatbubble-outline"
        label={label}
        disabled={Boolean(thread?.refusal && !thread.conversation)}
        onPress={() => navigation.navigate('Thread', { userId: player.id })}
      />
      {thread?.refusal ? (
        <RefusalNotice thread={thread} offersFriendship={offersFriendship} />
      ) : null}
    </>
  );
}
