import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { WEEKDAYS, clubFormWords as words, clubWords } from '../../constants/clubWords';
import { space } from '../../theme';
import FieldNote from '../common/FieldNote';
import FormField from '../common/FormField';
import Section from '../common/Section';
import FormSwitch from '../hosting/FormSwitch';

const ENDS = { open: words.opens, close: words.closes };

function DayFields({ control, name, label }) {
  const isOpen = useWatch({ control, name: `${name}.isOpen` });
  return (
    <View>
      <FormSwitch control={control} name={`${name}.isOpen`} label={label} />
      {isOpen ? (
        <View style={styles.times}>
          {Object.entries(ENDS).map(([end, endLabel]) => (
            <FormField
              key={end}
              control={control}
              name={`${name}.${end}`}
              label={endLabel}
              aria-label={words.ofDay(label, endLabel)}
              inputMode="numeric"
              style={styles.time}
            />
          ))}
        </View>
      ) : null}
    </View>
  );
}

export default function HoursFields({ control }) {
  return (
    <Section icon="time-outline" title={clubWords.hours}>
      <FieldNote hint={words.hoursHint} />
      <View>
        {WEEKDAYS.map(({ label }, index) => (
          <DayFields key={label} control={control} name={`days.${index}`} label={label} />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  times: { flexDirection: 'row', gap: space.md, paddingBottom: space.sm },
  time: { flex: 1 },
});
