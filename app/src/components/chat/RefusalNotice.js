import { MESSAGE_REFUSALS } from '@local-chess/domain';
import { threadWords } from '../../constants/chatWords';
import { useHasBlocked } from '../../hooks/useSafety';
import Banner from '../common/Banner';
import FriendButton from '../players/FriendButton';
import UnblockButton from '../players/UnblockButton';

const LIFTED_BY_FRIENDSHIP = ['friendsOnly', 'otherCity'];

/** Why the player cannot write, and Add friend or Unblock where that would help. */
export default function RefusalNotice({ thread, offersFriendship = true }) {
  if (useHasBlocked(thread.with.id)) {
    return (
      <>
        <Banner icon="ban-outline" message={threadWords.blocked(thread.with.displayName)} />
        <UnblockButton player={thread.with} />
      </>
    );
  }
  return (
    <>
      <Banner icon="chatbubble-outline" message={MESSAGE_REFUSALS[thread.refusal]} />
      {offersFriendship && LIFTED_BY_FRIENDSHIP.includes(thread.refusal) ? (
        <FriendButton spelledOut player={thread.with} />
      ) : null}
    </>
  );
}
