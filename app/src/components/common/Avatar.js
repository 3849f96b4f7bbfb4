import { StyleSheet, View } from 'react-native';
import { fonts, tonePair, useTheme } from '../../theme';
import AppText from './AppText';

const TONES = ['primary', 'secondary', 'success', 'warning'];

/** An initial on a tint that follows from the name, so a player looks the same everywhere. */
export default function Avatar({ name, size = 40, ring = false, style }) {
  const { colors } = useTheme();
  const letters = [...(name ?? '').trim()];
  const sum = letters.reduce((total, letter) => total + letter.codePointAt(0), 0);
  const { ground, ink } = tonePair(colors, letters.length ? TONES[sum % TONES.length] : 'muted');
  return (
    <View
      aria-hidden
      style={[
        styles.disc,
        { width: size, height: size, borderRadius: size / 2, backgroundColor: ground },
        ring && { borderWidth: size > 80 ? 4 : 2, borderColor: colors.card },
        style,
      ]}
    >
      <AppText
        allowFontScaling={false}
        style={[
          styles.initial,
          { color: ink, fontSize: Math.max(12, size * 0.42), lineHeight: size * 0.6 },
        ]}
      >
        {letters[0]?.toUpperCase() ?? '?'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center' },
  initial: { fontFamily: fonts.bold },
});
