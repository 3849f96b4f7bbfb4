import { MAX_OPENING_SPANS } from '@local-chess/domain';
import { useFieldArray, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { WEEKDAYS, clubFormWords as words, clubWords } from '../../constants/clubWords';
import { space } from '../../theme';
import { BLANK_HOURS } from '../../utils/clubValues';
import Button from '../common/Button';
import FieldNote from '../common/FieldNote';
import FormField from '../common/FormField';
import IconButton from '../common/IconButton';
import Section from '../common/Section';
import FormSwitch from '../hosting/FormSwitch';

const ENDS = { open: words.opens, close: words.closes };
const SPANS_A_DAY = MAX_OPENING_SPANS / WEEKDAYS.length;

function SpanFields({ control, name, day }) {
  const { fields, append, remove } = useFieldArray({ control, name });
  return (
    <>
      {fields.map(({ id }, index) => (
        <View key={id} style={styles.times}>
          {Object.entries(ENDS).map(([end, label]) => (
            <FormField
              key={end}
              control={control}
              name={`${name}.${index}.${end}`}
              label={label}
              aria-label={words.ofDay(day, label, index)}
              inputMode="numeric"
              style={styles.time}
            />
          ))}
          {fields.length > 1 ? (
            <IconButton
              icon="trash-outline"
              label={words.ofDay(day, words.removeHours, index)}
              onPress={() => remove(index)}
              style={styles.remove}
            />
          ) : null}
        </View>
      ))}
      {fields.length < SPANS_A_DAY ? (
        <Button
          compact
          variant="text"
          icon="add"
          label={words.addHours(day)}
          onPress={() => append(BLANK_HOURS, { shouldFocus: false })}
          style={styles.add}
        />
      ) : null}
    </>
  );
}

function DayFields({ control, name, label }) {
  const isOpen = useWatch({ control, name: `${name}.isOpen` });
  return (
    <View>
      <FormSwitch control={control} name={`${name}.isOpen`} label={label} />
      {isOpen ? <SpanFields control={control} name={`${name}.spans`} day={label} /> : null}
    </View>
  );
}

export default function HoursFields({ control, error }) {
  return (
    <Section icon="time-outline" title={clubWords.hours}>
      <FieldNote hint={words.hoursHint} error={error} />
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
  // Level with the inputs, which stand under their labels.
  remove: { marginTop: space.xxl },
  add: { alignSelf: 'flex-start' },
});
