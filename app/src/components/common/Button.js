import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';
import { radius, space, TOUCH_TARGET, useTheme } from '../../theme';
import AppText from './AppText';
import Icon from './Icon';
import { useKeptFocus } from './useKeptFocus';

const CLEAR = 'transparent';

function paint(colors, variant, disabled) {
  if (disabled) return { ground: variant === 'text' ? CLEAR : colors.fill, ink: colors.muted };
  const variants = {
    primary: { ground: colors.primary, ink: colors.onPrimary },
    outline: { ground: CLEAR, ink: colors.primary, edge: colors.primary },
    tinted: { ground: colors.primaryTint, ink: colors.primary },
    neutral: { ground: colors.fill, ink: colors.text },
    success: { ground: colors.successTint, ink: colors.success },
    danger: { ground: colors.error, ink: colors.onPrimary },
    dangerOutline: { ground: CLEAR, ink: colors.error, edge: colors.error },
    text: { ground: CLEAR, ink: colors.primary },
  };
  return variants[variant] ?? variants.outline;
}

/** `variant`: primary, outline, tinted, neutral, success, danger, dangerOutline or text. */
export default function Button({
  label,
  icon,
  variant = 'primary',
  compact = false,
  busy = false,
  disabled = false,
  onPress,
  style,
  ...rest
}) {
  const { colors } = useTheme();
  const { ground, ink, edge = CLEAR } = paint(colors, variant, disabled);
  const control = useKeptFocus(busy);
  return (
    <Pressable
      ref={control}
      role="button"
      aria-busy={busy}
      disabled={Boolean(disabled || busy)}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        (compact || variant === 'text') && styles.compact,
        { backgroundColor: ground, borderColor: edge },
        pressed && styles.pressed,
        style,
      ]}
      {...rest}
    >
      {busy ? <ActivityIndicator aria-hidden size="small" color={ink} /> : null}
      {icon && !busy ? <Icon name={icon} size={compact ? 18 : 20} color={ink} /> : null}
      <AppText
        center
        variant={compact ? 'smallStrong' : 'strong'}
        style={[styles.label, { color: ink }]}
      >
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.xs,
    borderRadius: radius.button,
    borderWidth: 1.5,
  },
  compact: { minHeight: TOUCH_TARGET, paddingHorizontal: space.md + 2, gap: 6 },
  pressed: { opacity: 0.75 },
  label: { flexShrink: 1 },
});
