import { StyleSheet, View } from 'react-native';
import { radius, useTheme } from '../../theme';

/** Drawn by hand: the browser's Switch holds an input, which would be a second tab stop. */
export default function Toggle({ value }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.track, { backgroundColor: value ? colors.accent : colors.outline }]}>
      <View style={[styles.thumb, { backgroundColor: colors.thumb }, value && styles.on]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: radius.round, transitionDuration: '120ms' },
  thumb: { width: 22, height: 22, borderRadius: radius.round, transitionDuration: '120ms' },
  on: { marginStart: 20 },
});
