import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { findWords } from '../../constants/findWords';
import { radius, space, useTheme } from '../../theme';
import AppText from '../common/AppText';
import Button from '../common/Button';

function messageFor(query, empty) {
  if (query.data) return empty;
  if (query.isPaused) return { title: findWords.notSaved };
  if (!query.isError) return null;
  return { title: findWords.loadFailed, actionLabel: findWords.retry, onAction: query.refetch };
}

/** The card over a map with no pins: loading, failed, or `empty` and what to do about it. */
export default function MapStatus({ query, empty }) {
  const { colors, shadows } = useTheme();
  const message = messageFor(query, empty);
  const surface = [shadows.card, { backgroundColor: colors.card }];

  if (!message) {
    return (
      <View style={[styles.waiting, surface]}>
        <ActivityIndicator aria-label={findWords.loading} color={colors.accent} />
      </View>
    );
  }
  const { title, hint, actionLabel, onAction } = message;
  return (
    <View role="status" style={[styles.card, surface]}>
      <AppText variant="heading">{title}</AppText>
      {hint ? (
        <AppText variant="small" tone="muted">
          {hint}
        </AppText>
      ) : null}
      {onAction ? (
        <Button
          compact
          variant="tinted"
          label={actionLabel}
          onPress={() => onAction()}
          style={styles.action}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  waiting: { alignSelf: 'center', padding: space.md, borderRadius: radius.round },
  card: { alignSelf: 'stretch', padding: space.lg, gap: space.xs, borderRadius: radius.card },
  action: { marginTop: space.sm },
});
