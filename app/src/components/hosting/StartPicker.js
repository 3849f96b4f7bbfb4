import { useState } from 'react';
import { Keyboard, Pressable, StyleSheet } from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import { radius, space, useTheme } from '../../theme';
import { formatLocal } from '../../utils/eventTime';
import { deviceWallClock, onDeviceClock } from '../../utils/wallClock';
import AppText from '../common/AppText';
import Icon from '../common/Icon';

/**
 * The system's picker, of which only the clock reading is kept. It runs in the device's zone: on
 * Android the library joins its date and time steps in that zone, whatever `timeZoneName` says.
 */
export default function StartPicker({ label, value, isInvalid, onChange }) {
  const { colors, dark } = useTheme();
  const [isOpen, setOpen] = useState(false);
  const edge = isInvalid ? colors.error : colors.outline;

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={formatLocal(value)}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
        style={({ pressed }) => [
          styles.box,
          { backgroundColor: pressed ? colors.fill : colors.field, borderColor: edge },
        ]}
      >
        <Icon name="calendar-outline" tone="accent" />
        <AppText style={styles.value}>{formatLocal(value)}</AppText>
      </Pressable>
      <DateTimePickerModal
        mode="datetime"
        isVisible={isOpen}
        isDarkModeEnabled={dark}
        date={onDeviceClock(value)}
        onCancel={() => setOpen(false)}
        onConfirm={(date) => {
          setOpen(false);
          onChange(deviceWallClock(date));
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.field,
    borderWidth: 1,
  },
  value: { flex: 1 },
});
