import { Switch, View } from 'react-native';
import { useTheme } from '../../theme';

/** The picture of a switch. Its row takes the taps and speaks for it. */
export default function Toggle({ value }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={{ pointerEvents: 'none' }}>
      <Switch
        value={value}
        thumbColor={colors.thumb}
        trackColor={{ true: colors.accent, false: colors.outline }}
      />
    </View>
  );
}
