import { Pressable, StyleSheet, View } from 'react-native';
import { radius, space, useTheme } from '../../theme';
import { onSpaceKey } from '../../utils/spaceKey';

/** `flush` drops the padding, for rows that run from edge to edge. */
export default function Card({ onPress, flush = false, style, ...rest }) {
  const { colors, shadows } = useTheme();
  const look = [flush ? styles.flush : styles.card, shadows.card, { backgroundColor: colors.card }];
  if (!onPress) return <View style={[look, style]} {...rest} />;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      onKeyDown={rest.role ? onSpaceKey(onPress) : undefined}
      style={({ pressed }) => [look, style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: space.lg, gap: space.md, borderRadius: radius.card },
  flush: { borderRadius: radius.card, overflow: 'hidden' },
  pressed: { opacity: 0.8 },
});
