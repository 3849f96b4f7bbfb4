import { useMe } from '../../hooks/useAccount';
import { useRelationship } from '../../hooks/useFriends';
import FriendshipStepButton from './FriendshipStepButton';

const NEXT_STEP = {
  none: 'request',
  outgoing: 'withdraw',
  incoming: 'accept',
  friends: 'unfriend',
};

/** Shows where a friendship stands and takes its next step. Draws nothing for oneself. */
export default function FriendButton({ player, ...rest }) {
  const { data: me } = useMe();
  const step = NEXT_STEP[useRelationship(player)];
  if (!step || player.id === me?.id) return null;
  return <FriendshipStepButton player={player} step={step} {...rest} />;
}
