import { useNavigation } from '@react-navigation/native';
import { Pressable, StyleSheet, View } from 'react-native';
import { PLAYERS_WORDS } from '../../constants/playerWords';
import { space, useLargeText } from '../../theme';
import PlayerSummary from './PlayerSummary';

/** A player who opens their profile. `right` is a sibling, so buttons never nest. */
export default function PlayerRow({ player, right, markFriend = player.isFriend }) {
  const navigation = useNavigation();
  const isStacked = useLargeText();
  return (
    <View style={isStacked ? styles.stack : styles.row}>
      <Pressable
        role="button"
        accessibilityHint={PLAYERS_WORDS.openProfile(player.displayName)}
        onPress={() => navigation.push('Player', { id: player.id })}
        style={({ pressed }) => [styles.link, !isStacked && styles.grow, pressed && styles.pressed]}
      >
        <PlayerSummary player={player} markFriend={markFriend} />
      </Pressable>
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  stack: { gap: space.xs, paddingBottom: space.xs },
  grow: { flex: 1 },
  link: { flexDirection: 'row', paddingVertical: space.xs },
  pressed: { opacity: 0.6 },
});
