import { MESSAGE_REFUSALS } from '@local-chess/domain';
import Banner from '../common/Banner';
import FriendButton from '../players/FriendButton';

const LIFTED_BY_FRIENDSHIP = ['friendsOnly', 'otherCity'];

/** Why the player cannot write, and Add friend where that would help. */
export default function RefusalNotice({ thread, offersFriendship = true }) {
  return (
    <>
      <Banner icon="chatbubble-outline" message={MESSAGE_REFUSALS[thread.refusal]} />
      {offersFriendship && LIFTED_BY_FRIENDSHIP.includes(thread.refusal) ? (
        <FriendButton player={thread.with} />
      ) : null}
    </>
  );
}
