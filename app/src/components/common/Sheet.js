import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonWords } from '../../constants/commonWords';
import { COLUMN_WIDTH, radius, space, useTheme } from '../../theme';
import AppText from './AppText';
import IconButton from './IconButton';

/** A panel from the bottom edge, closed by its button, a tap outside, Back or Escape. */
export default function Sheet({
  visible = true,
  title,
  onClose,
  footer,
  scroll = true,
  flush = false,
  children,
}) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  if (!visible) return null;
  const body = flush ? null : styles.body;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.scrim, { backgroundColor: colors.scrim }]}
      >
        <View
          style={[
            styles.panel,
            { backgroundColor: colors.card, paddingBottom: insets.bottom + space.sm },
          ]}
        >
          <View style={styles.head}>
            <AppText
              role="heading"
              aria-level={2}
              variant="heading"
              numberOfLines={3}
              style={styles.title}
            >
              {title}
            </AppText>
            <IconButton icon="close" label={commonWords.close} onPress={() => onClose()} />
          </View>
          {scroll ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={body}>
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.shrink, body]}>{children}</View>
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
        {/* Last in the tree, so that focus starts in the panel. */}
        <Pressable aria-hidden tabIndex={-1} onPress={() => onClose()} style={styles.outside} />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, flexDirection: 'column-reverse' },
  outside: { flex: 1 },
  panel: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    maxHeight: '85%',
    alignSelf: 'center',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  head: { flexDirection: 'row', alignItems: 'center', padding: space.sm, paddingStart: space.lg },
  title: { flex: 1 },
  shrink: { flexShrink: 1 },
  body: { gap: space.lg, paddingHorizontal: space.lg, paddingVertical: space.sm },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
