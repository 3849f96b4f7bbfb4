import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import Card from '../common/Card';
import Icon from '../common/Icon';
import Pill from '../common/Pill';
import PlayerSummary from './PlayerSummary';

/** A friend to tick, or, with a `status`, one who needs no invitation. */
export default function InviteeRow({ player, status, isChosen, onToggle }) {
  if (status) {
    return (
      <Card style={styles.card}>
        <PlayerSummary player={player} />
        <View>
          <Pill tone="success" icon="checkmark" label={status} />
        </View>
      </Card>
    );
  }
  return (
    <Card role="checkbox" aria-checked={isChosen} onPress={onToggle} style={styles.card}>
      <PlayerSummary player={player} />
      <Icon
        name={isChosen ? 'checkbox' : 'square-outline'}
        tone={isChosen ? 'accent' : 'outline'}
        size={26}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: space.md, gap: space.sm },
});
