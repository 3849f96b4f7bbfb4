import { StyleSheet, View } from 'react-native';
import { radius, space, useTheme } from '../../theme';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';

/** An empty or failed view that says what to do next. */
export default function StatusView({ icon, title, hint, actionLabel, onAction, style, children }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.view, style]}>
      {icon ? (
        <View style={[styles.disc, { backgroundColor: colors.primaryTint }]}>
          <Icon name={icon} size={44} tone="accent" />
        </View>
      ) : null}
      <AppText center role="heading" aria-level={2} variant="bar">
        {title}
      </AppText>
      {hint ? (
        <AppText center tone="muted">
          {hint}
        </AppText>
      ) : null}
      {actionLabel && onAction ? (
        <Button label={actionLabel} onPress={() => onAction()} style={styles.action} />
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  view: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xxl,
  },
  disc: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.sm,
    borderRadius: radius.round,
  },
  action: { marginTop: space.md },
});
