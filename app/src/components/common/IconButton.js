import { Pressable, StyleSheet } from 'react-native';
import { commonWords } from '../../constants/commonWords';
import { radius, TOUCH_TARGET, useTheme } from '../../theme';
import CountBadge from './CountBadge';
import Icon from './Icon';

export default function IconButton({
  icon,
  label,
  badge = 0,
  tone,
  color,
  size = 24,
  filled = false,
  disabled,
  style,
  ...rest
}) {
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={badge > 0 ? commonWords.withCount(label, badge) : label}
      disabled={disabled}
      style={({ pressed }) => [
        styles.button,
        filled && { backgroundColor: colors.fill },
        style,
        (pressed || disabled) && styles.dimmed,
      ]}
      {...rest}
    >
      <Icon name={icon} size={size} tone={tone} color={color} />
      <CountBadge count={badge} style={styles.badge} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  dimmed: { opacity: 0.5 },
  badge: { position: 'absolute', top: 1, end: 0 },
});
