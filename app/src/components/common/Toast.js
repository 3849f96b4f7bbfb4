import { useEffect } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonWords } from '../../constants/commonWords';
import { dismissToast } from '../../stores/overlays';
import { COLUMN_WIDTH, radius, space, useTheme } from '../../theme';
import AppText from './AppText';
import Icon from './Icon';
import IconButton from './IconButton';

const READING_MS = 4000;
const ACTING_MS = 8000;

export default function Toast({ toast }) {
  const { colors, shadows } = useTheme();
  const insets = useSafeAreaInsets();
  const { title, message, icon, onPress } = toast;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility([toast.title, toast.message].join(' ').trim());
    const timer = setTimeout(dismissToast, toast.onPress ? ACTING_MS : READING_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function open() {
    dismissToast();
    onPress();
  }

  const content = (
    <>
      {icon ? <Icon name={icon} tone="onInverse" /> : null}
      <View style={styles.words}>
        {title ? (
          <AppText variant="smallStrong" tone="onInverse" numberOfLines={2}>
            {title}
          </AppText>
        ) : null}
        <AppText variant="small" tone="onInverse" numberOfLines={4}>
          {message}
        </AppText>
      </View>
    </>
  );

  // It sits under the title bar, clear of Back, the keyboard and each screen's main button.
  return (
    <View style={[styles.place, { top: insets.top + 60 }]}>
      <View
        role="alert"
        style={[
          styles.toast,
          shadows.floating,
          { backgroundColor: colors.inverse, pointerEvents: onPress ? 'auto' : 'none' },
        ]}
      >
        {onPress ? (
          <>
            <Pressable
              role="button"
              onPress={open}
              style={({ pressed }) => [styles.body, pressed && styles.pressed]}
            >
              {content}
            </Pressable>
            <IconButton
              icon="close"
              size={20}
              tone="onInverse"
              label={commonWords.dismiss}
              onPress={dismissToast}
            />
          </>
        ) : (
          <View style={styles.body}>{content}</View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: COLUMN_WIDTH - 2 * space.md,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.card,
  },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, padding: 14 },
  words: { flex: 1 },
  pressed: { opacity: 0.7 },
});
