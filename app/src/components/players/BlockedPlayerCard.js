import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import Card from '../common/Card';
import PlayerSummary from './PlayerSummary';
import UnblockButton from './UnblockButton';

export default function BlockedPlayerCard({ player }) {
  return (
    <Card style={styles.card}>
      <PlayerSummary player={player} />
      <UnblockButton player={player} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: space.md, gap: space.sm },
});
