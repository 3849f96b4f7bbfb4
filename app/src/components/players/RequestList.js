import { FRIENDSHIP_WORDS, PLAYERS_WORDS as words } from '../../constants/playerWords';
import { useFriends } from '../../hooks/useFriends';
import StatusView from '../common/StatusView';
import FriendButton from './FriendButton';
import PlayerCard from './PlayerCard';
import PlayerGroups from './PlayerGroups';
import RequestAnswer from './RequestAnswer';

export default function RequestList({ onSearch }) {
  const query = useFriends();
  return (
    <PlayerGroups
      query={query}
      groups={[
        {
          title: words.incoming,
          note: FRIENDSHIP_WORDS.declineNote,
          players: query.data?.incoming,
          draw: (player) => (
            <PlayerCard player={player}>
              <RequestAnswer player={player} />
            </PlayerCard>
          ),
        },
        {
          title: words.outgoing,
          players: query.data?.outgoing,
          draw: (player) => <PlayerCard player={player} right={<FriendButton player={player} />} />,
        },
      ]}
      empty={
        <StatusView
          icon="person-add-outline"
          title={words.noRequests}
          hint={words.noRequestsHint}
          actionLabel={words.findPlayers}
          onAction={onSearch}
        />
      }
    />
  );
}
