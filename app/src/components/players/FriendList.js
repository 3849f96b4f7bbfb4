import { PLAYERS_WORDS as words } from '../../constants/playerWords';
import { useFriends, usePlayedWith } from '../../hooks/useFriends';
import Banner from '../common/Banner';
import StatusView from '../common/StatusView';
import FriendButton from './FriendButton';
import PlayerCard from './PlayerCard';
import PlayerGroups from './PlayerGroups';

const withButton = (player) => (
  <PlayerCard player={player} right={<FriendButton player={player} />} />
);

export default function FriendList({ onSearch }) {
  const query = useFriends();
  const { data: playedWith } = usePlayedWith();
  const friends = query.data?.friends;
  const hasOnlySuggestions = friends?.length === 0 && playedWith?.length > 0;

  return (
    <PlayerGroups
      query={query}
      groups={[
        { title: words.yourFriends, players: friends, draw: withButton },
        { title: words.playedWith, players: playedWith, draw: withButton },
      ]}
      header={
        hasOnlySuggestions ? (
          <Banner
            tone="primary"
            icon="people-outline"
            title={words.noFriends}
            actionLabel={words.findPlayers}
            onAction={onSearch}
          />
        ) : null
      }
      empty={
        <StatusView
          icon="people-outline"
          title={words.noFriends}
          hint={words.noFriendsHint}
          actionLabel={words.findPlayers}
          onAction={onSearch}
        />
      }
    />
  );
}
