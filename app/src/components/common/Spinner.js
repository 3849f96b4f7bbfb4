import { ActivityIndicator, StyleSheet } from 'react-native';
import { commonWords } from '../../constants/commonWords';
import { space, useTheme } from '../../theme';

export default function Spinner({ size = 'large', style }) {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={commonWords.loading}
      size={size}
      color={colors.accent}
      style={[styles.spinner, style]}
    />
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: space.xxl } });
