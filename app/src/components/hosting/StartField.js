import { localTime } from '@local-chess/domain';
import { useId } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { fieldLabels as labels, formWords as words } from '../../constants/hostingWords';
import { formatLongDay } from '../../utils/eventTime';
import { deviceZone } from '../../utils/wallClock';
import AppText from '../common/AppText';
import FieldNote from '../common/FieldNote';
import StartPicker from './StartPicker';

export default function StartField({ control }) {
  const noteId = useId();
  const [placeMode, venue] = useWatch({ control, name: ['placeMode', 'venue'] });
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'startLocal', rules: { deps: 'weeks' } });
  const isAbroad = placeMode === 'search' && venue && venue.timeZone !== deviceZone();
  const clock = isAbroad ? words.otherClock(venue.cityName) : words.venueClock;
  // A browser's 01/07 may be January or July, and it names no weekday.
  const hint = localTime.safeParse(value).success ? `${formatLongDay(value)}. ${clock}` : clock;

  return (
    <View style={styles.field}>
      <AppText variant="label">{labels.startLocal}</AppText>
      <StartPicker
        ref={ref}
        label={labels.startLocal}
        value={value}
        isInvalid={Boolean(error)}
        noteId={noteId}
        onChange={onChange}
      />
      <FieldNote id={noteId} error={error?.message} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
