import { Pressable, StyleSheet, View } from 'react-native';
import { radius, space, TOUCH_TARGET, useTheme } from '../../theme';
import { onSpaceKey } from '../../utils/spaceKey';
import AppText from './AppText';
import Icon from './Icon';

/** A toggle button, unless `role` makes it a radio or a checkbox. */
export default function Chip({
  label,
  icon,
  trailingIcon,
  selected,
  disabled,
  role = 'button',
  onPress,
  style,
  ...rest
}) {
  const { colors } = useTheme();
  // Browsers read aria-pressed on a button, and phones read accessibilityState.
  const state =
    role === 'button'
      ? { 'aria-pressed': selected, accessibilityState: { selected } }
      : {
          'aria-checked': Boolean(selected),
          onKeyDown: disabled ? undefined : onSpaceKey(onPress),
        };
  const iconTone = selected ? 'primary' : 'muted';
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [styles.target, (pressed || disabled) && styles.dimmed, style]}
      {...state}
      {...rest}
    >
      <View
        style={[
          styles.chip,
          selected
            ? { backgroundColor: colors.primaryTint, borderColor: colors.accent }
            : { backgroundColor: colors.card, borderColor: colors.disabled },
        ]}
      >
        {icon ? <Icon name={icon} size={16} tone={iconTone} /> : null}
        <AppText
          variant={selected ? 'smallStrong' : 'small'}
          tone={selected ? 'primary' : 'text'}
          style={styles.label}
        >
          {label}
        </AppText>
        {trailingIcon ? <Icon name={trailingIcon} size={16} tone={iconTone} /> : null}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, maxWidth: '100%', justifyContent: 'center' },
  dimmed: { opacity: 0.55 },
  chip: {
    minWidth: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: space.sm - 1,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
