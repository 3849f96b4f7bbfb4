import IconButton from '../../components/common/IconButton';
import QueryView from '../../components/common/QueryView';
import Screen from '../../components/common/Screen';
import StatusView from '../../components/common/StatusView';
import OfflineNotice from '../../components/players/OfflineNotice';
import PlayerDetails from '../../components/players/PlayerDetails';
import PlayerMenu from '../../components/players/PlayerMenu';
import { PROFILE_WORDS as words } from '../../constants/playerWords';
import { usePlayer } from '../../hooks/usePlayers';
import { useShareProfile } from '../../hooks/useShareLink';

export default function PlayerScreen({ route, navigation }) {
  const query = usePlayer(route.params.id);
  // A mistyped link is refused as invalid, which to a player is the same as not found.
  const isGone = ['not_found', 'invalid'].includes(query.error?.code);
  const player = isGone ? undefined : query.data;
  const share = useShareProfile(player);
  const showPlayers = () => navigation.popTo('Tabs', { screen: 'Players' });

  const actions = player && (
    <>
      <IconButton icon="share-outline" label={words.shareProfile} onPress={share} />
      {player.relationship === 'self' ? null : (
        <PlayerMenu player={player} onBlocked={showPlayers} />
      )}
    </>
  );

  return (
    <Screen back scroll title={words.title} actions={actions}>
      <OfflineNotice />
      {isGone ? (
        <StatusView
          icon="person-outline"
          title={words.unavailable}
          hint={words.unavailableHint}
          actionLabel={words.toPlayers}
          onAction={showPlayers}
        />
      ) : (
        <QueryView query={query}>{(loaded) => <PlayerDetails player={loaded} />}</QueryView>
      )}
    </Screen>
  );
}
