import { SKILL_LEVELS } from '@local-chess/domain';
import { StyleSheet, View } from 'react-native';
import { SKILLS } from '../../constants/chess';
import { eventWords } from '../../constants/eventWords';
import { space, useTheme } from '../../theme';
import AppText from '../common/AppText';

const TONES = {
  beginner: 'success',
  intermediate: 'secondary',
  advanced: 'warning',
  expert: 'accent',
};

/** How many of those going play at each level, as one bar with its key. */
export default function SkillSpread({ spread, style }) {
  const { colors } = useTheme();
  const levels = SKILL_LEVELS.filter((level) => spread[level] > 0);
  if (levels.length === 0) return null;
  const fill = (level) => ({ backgroundColor: colors[TONES[level]] });
  return (
    <View style={[styles.spread, style]}>
      <View aria-hidden style={styles.bar}>
        {levels.map((level) => (
          <View key={level} style={[fill(level), { flex: spread[level] }]} />
        ))}
      </View>
      <View style={styles.key}>
        {levels.map((level) => (
          <View key={level} style={styles.entry}>
            <View style={[styles.dot, fill(level)]} />
            <AppText variant="caption" tone="muted">
              {eventWords.attendees.level(SKILLS[level].label, spread[level])}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  spread: { gap: space.sm, paddingTop: space.sm },
  bar: { flexDirection: 'row', gap: 2, height: 8, borderRadius: 4, overflow: 'hidden' },
  key: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: space.xs },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  dot: { width: 8, height: 8, borderRadius: 4 },
});
