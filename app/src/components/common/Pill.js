import { StyleSheet, View } from 'react-native';
import { radius, space, tonePair, useTheme } from '../../theme';
import AppText from './AppText';
import Icon from './Icon';

/** A small fact. Grey with a raspberry icon, or tinted by `tone`. */
export default function Pill({ label, icon, tone, style }) {
  const { colors } = useTheme();
  const { ground, ink } = tonePair(colors, tone);
  const isPlain = ink === colors.text;
  return (
    <View style={[styles.pill, { backgroundColor: ground }, style]}>
      {icon ? <Icon name={icon} size={15} color={isPlain ? colors.accent : ink} /> : null}
      <AppText
        variant={isPlain ? 'caption' : 'captionStrong'}
        style={[styles.label, { color: ink }]}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radius.chip,
  },
  label: { flexShrink: 1 },
});
