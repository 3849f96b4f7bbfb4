import { StyleSheet, View } from 'react-native';
import { commonWords } from '../../constants/commonWords';
import { radius, space, tonePair, useTheme } from '../../theme';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';
import IconButton from './IconButton';

const ICONS = { error: 'alert-circle', warning: 'warning', success: 'checkmark-circle' };

/** An inline notice. `tone`: info, primary, success, warning or error. Empty, it draws nothing. */
export default function Banner({
  tone = 'info',
  icon,
  title,
  message,
  actionLabel,
  onAction,
  onDismiss,
  style,
}) {
  const { colors } = useTheme();
  if (!message && !title) return null;
  const { ground, ink } = tonePair(colors, tone);
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: ground }, style]}
    >
      <Icon name={icon ?? ICONS[tone] ?? 'information-circle'} color={ink} />
      <View style={styles.words}>
        {title ? <AppText variant="smallStrong">{title}</AppText> : null}
        {message ? <AppText variant="small">{message}</AppText> : null}
      </View>
      {actionLabel && onAction ? (
        <Button compact variant="text" label={actionLabel} onPress={onAction} style={styles.end} />
      ) : null}
      {onDismiss ? (
        <IconButton
          icon="close"
          size={20}
          label={commonWords.dismiss}
          onPress={onDismiss}
          style={styles.end}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.field,
  },
  words: { flex: 1, paddingVertical: space.md },
  end: { marginEnd: -space.sm, maxWidth: '45%' },
});
