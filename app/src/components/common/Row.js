import { Pressable, StyleSheet, View } from 'react-native';
import { radius, space, tonePair, useLargeText, useTheme } from '../../theme';
import { onSpaceKey } from '../../utils/spaceKey';
import AppText from './AppText';
import Icon from './Icon';

/** A line of a menu: icon disc, label and hint, then `right` or a chevron. Pads itself. */
export default function Row({
  icon,
  label,
  hint,
  numberOfLines,
  value,
  tone = 'primary',
  right,
  onPress,
  disabled,
  style,
  ...rest
}) {
  const { colors } = useTheme();
  const { ground, ink } = tonePair(colors, tone);
  // Large words need the icon's room.
  const hasDisc = !useLargeText() && icon;
  const chevron = onPress ? <Icon name="chevron-forward" tone="muted" /> : null;
  const content = (
    <>
      {hasDisc ? (
        <View style={[styles.disc, { backgroundColor: ground }]}>
          <Icon name={icon} color={ink} />
        </View>
      ) : null}
      <View style={styles.words}>
        <AppText
          variant="label"
          tone={ink === colors.error ? 'error' : 'text'}
          numberOfLines={numberOfLines}
        >
          {label}
        </AppText>
        {hint ? (
          <AppText variant="small" tone="muted" numberOfLines={numberOfLines}>
            {hint}
          </AppText>
        ) : null}
      </View>
      {value ? (
        <AppText variant="small" tone="muted" numberOfLines={2} style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {right === undefined ? chevron : right}
    </>
  );

  if (!onPress) {
    return (
      <View style={[styles.row, style]} {...rest}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={onPress}
      // Browsers give the space bar to buttons only.
      onKeyDown={rest.role && !disabled ? onSpaceKey(onPress) : undefined}
      style={({ pressed }) => [
        styles.row,
        style,
        pressed && { backgroundColor: colors.fill },
        disabled && styles.dimmed,
      ]}
      {...rest}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
  },
  disc: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  words: { flex: 1 },
  value: { maxWidth: '45%' },
  dimmed: { opacity: 0.55 },
});
