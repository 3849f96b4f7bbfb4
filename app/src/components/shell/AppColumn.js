import { StyleSheet, View } from 'react-native';
import { COLUMN_WIDTH, useTheme } from '../../theme';

/** Fills a phone, and is a centred column on anything wider. */
export default function AppColumn({ children }) {
  const { colors, shadows } = useTheme();
  return (
    <View style={[styles.window, { backgroundColor: colors.fill }]}>
      <View style={[styles.column, shadows.card, { backgroundColor: colors.page }]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, overflow: 'hidden' },
});
