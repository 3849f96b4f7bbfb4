import { useNavigation } from '@react-navigation/native';
import { Pressable, StyleSheet, View } from 'react-native';
import { PLAYERS_WORDS } from '../../constants/playerWords';
import { space } from '../../theme';
import PlayerSummary from './PlayerSummary';

/** A player who opens their profile. `right` is a sibling, so buttons never nest. */
export default function PlayerRow({ player, right, markFriend = player.isFriend }) {
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <Pressable
        role="button"
        accessibilityHint={PLAYERS_WORDS.openProfile(player.displayName)}
        onPress={() => navigation.push('Player', { id: player.id })}
        style={({ pressed }) => [styles.link, pressed && styles.pressed]}
      >
        <PlayerSummary player={player} markFriend={markFriend} />
      </Pressable>
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  link: { flex: 1, flexDirection: 'row', paddingVertical: space.xs },
  pressed: { opacity: 0.6 },
});
