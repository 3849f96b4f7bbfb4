import { StyleSheet } from 'react-native';
import { BLOCK_WORDS as words } from '../../constants/safetyWords';
import { useOnline } from '../../hooks/useOnline';
import { useUnblock } from '../../hooks/useSafety';
import { confirm, toast } from '../../stores/overlays';
import { space } from '../../theme';
import Button from '../common/Button';
import Card from '../common/Card';
import PlayerSummary from './PlayerSummary';

export default function BlockedPlayerCard({ player }) {
  const unblock = useUnblock();
  const isOnline = useOnline();

  async function askAndUnblock() {
    if (!(await confirm(words.unblockQuestion(player.displayName)))) return;
    unblock.mutate(player.id, { onError: (error) => toast(error.message) });
  }

  return (
    <Card style={styles.card}>
      <PlayerSummary player={player} />
      <Button
        compact
        variant="outline"
        label={words.unblock}
        aria-label={words.unblockSpoken(player.displayName)}
        busy={unblock.isPending}
        disabled={!isOnline}
        onPress={askAndUnblock}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: space.md, gap: space.sm },
});
