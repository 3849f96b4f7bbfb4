import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import Card from '../common/Card';
import PlayerRow from './PlayerRow';

export default function PlayerCard({ player, right, children }) {
  return (
    <Card style={styles.card}>
      <PlayerRow player={player} right={right} markFriend={false} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.md, paddingVertical: space.sm, gap: space.sm },
});
