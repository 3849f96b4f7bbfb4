import PagedList from '../../components/common/PagedList';
import Screen from '../../components/common/Screen';
import StatusView from '../../components/common/StatusView';
import BlockedPlayerCard from '../../components/players/BlockedPlayerCard';
import OfflineNotice from '../../components/players/OfflineNotice';
import { BLOCK_WORDS as words } from '../../constants/safetyWords';
import { useBlockedPlayers } from '../../hooks/useSafety';

export default function BlockedScreen() {
  const query = useBlockedPlayers();
  return (
    <Screen back title={words.title}>
      <PagedList
        query={query}
        items={query.data ?? []}
        header={<OfflineNotice />}
        renderItem={({ item }) => <BlockedPlayerCard player={item} />}
        empty={<StatusView icon="ban-outline" title={words.none} hint={words.noneHint} />}
      />
    </Screen>
  );
}
