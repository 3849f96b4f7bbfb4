import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import FriendshipStepButton from './FriendshipStepButton';

export default function RequestAnswer({ player, compact }) {
  return (
    <View style={styles.answers}>
      <FriendshipStepButton player={player} step="accept" compact={compact} style={styles.half} />
      <FriendshipStepButton player={player} step="decline" compact={compact} style={styles.half} />
    </View>
  );
}

const styles = StyleSheet.create({
  answers: { flexDirection: 'row', gap: space.md },
  half: { flex: 1 },
});
