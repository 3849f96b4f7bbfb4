import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { SKILLS } from '../../constants/chess';
import { PROFILE_WORDS } from '../../constants/playerWords';
import { space, useTheme } from '../../theme';
import AppText from '../common/AppText';
import Avatar from '../common/Avatar';
import Card from '../common/Card';
import Pill from '../common/Pill';

const AVATAR_SIZE = 104;

/** The top of a profile. Its children are the actions under the name. */
export default function IdentityCard({ name, cityName, skillLevel, hostedCount, children }) {
  const { colors } = useTheme();
  const skill = SKILLS[skillLevel];
  const hosted = PROFILE_WORDS.hosted(hostedCount);
  return (
    <Card flush>
      <LinearGradient colors={colors.gradient} style={styles.band} />
      <View style={styles.body}>
        <Avatar ring name={name} size={AVATAR_SIZE} style={styles.avatar} />
        <AppText center role="heading" aria-level={2} variant="title">
          {name}
        </AppText>
        <View style={styles.facts}>
          <Pill icon="location-outline" label={cityName} />
          <Pill icon={skill.icon} label={skill.label} />
          {hosted ? <Pill icon="megaphone-outline" label={hosted} /> : null}
        </View>
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  band: { height: 84 },
  body: { padding: space.lg, paddingTop: 0, gap: space.md },
  avatar: { alignSelf: 'center', marginTop: -AVATAR_SIZE / 2, marginBottom: -space.xs },
  facts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.sm },
});
