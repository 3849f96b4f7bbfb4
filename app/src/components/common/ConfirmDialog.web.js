import { Modal, StyleSheet, View } from 'react-native';
import { commonWords } from '../../constants/commonWords';
import { radius, space, useTheme } from '../../theme';
import AppText from './AppText';
import Button from './Button';

export default function ConfirmDialog({ question }) {
  const { colors, shadows } = useTheme();
  const { title, message, confirmLabel, cancelLabel, destructive, answer } = question;
  return (
    <Modal transparent aria-label={title} onRequestClose={() => answer(false)}>
      <View style={[styles.scrim, { backgroundColor: colors.scrim }]}>
        <View style={[styles.dialog, shadows.floating, { backgroundColor: colors.card }]}>
          <AppText role="heading" aria-level={2} variant="bar">
            {title}
          </AppText>
          {message ? <AppText tone="muted">{message}</AppText> : null}
          <View style={styles.buttons}>
            <Button
              variant="neutral"
              label={cancelLabel ?? commonWords.cancel}
              onPress={() => answer(false)}
              style={styles.button}
            />
            <Button
              variant={destructive ? 'danger' : 'primary'}
              label={confirmLabel ?? commonWords.confirm}
              onPress={() => answer(true)}
              style={styles.button}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.xxl },
  dialog: {
    width: '100%',
    maxWidth: 400,
    gap: space.sm,
    padding: space.xl,
    borderRadius: radius.sheet,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.md },
  button: { flexGrow: 1, maxWidth: '100%' },
});
