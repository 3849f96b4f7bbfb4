import { StyleSheet, View } from 'react-native';
import { radius, useTheme } from '../../theme';
import AppText from './AppText';

export default function CountBadge({ count, style }) {
  const { colors } = useTheme();
  if (!(count > 0)) return null;
  return (
    <View style={[styles.badge, { backgroundColor: colors.primary }, style]}>
      <AppText variant="captionStrong" tone="onPrimary" maxFontSizeMultiplier={1.2}>
        {count > 99 ? '99+' : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    height: 20,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
