import { StyleSheet, View } from 'react-native';
import { SKILLS } from '../../constants/chess';
import { PLAYERS_WORDS } from '../../constants/playerWords';
import { space } from '../../theme';
import AppText from '../common/AppText';
import Avatar from '../common/Avatar';
import Pill from '../common/Pill';

/** Avatar, name, level and city, laid out to fill a row that the caller provides. */
export default function PlayerSummary({ player, markFriend = false }) {
  const facts = [SKILLS[player.skillLevel]?.label, player.cityName].filter(Boolean);
  return (
    <View style={styles.summary}>
      <Avatar name={player.displayName} size={50} />
      <View style={styles.words}>
        <View style={styles.nameLine}>
          <AppText variant="strong" numberOfLines={2} style={styles.name}>
            {player.displayName}
          </AppText>
          {markFriend ? <Pill tone="success" icon="people" label={PLAYERS_WORDS.friend} /> : null}
        </View>
        <AppText variant="small" tone="muted" numberOfLines={2}>
          {facts.join(' · ')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  nameLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  name: { flexShrink: 1 },
});
