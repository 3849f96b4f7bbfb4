import { EVENT_LIMITS, MAX_SESSION_RULES } from '@local-chess/domain';
import { useFieldArray } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { TIME_CONTROL_OPTIONS } from '../../constants/chess';
import { WEEKDAYS, clubFormWords as words, clubWords } from '../../constants/clubWords';
import { fieldLabels as labels, formWords } from '../../constants/hostingWords';
import { space } from '../../theme';
import { BLANK_SESSION } from '../../utils/clubValues';
import AppText from '../common/AppText';
import Button from '../common/Button';
import FieldNote from '../common/FieldNote';
import FormField from '../common/FormField';
import IconButton from '../common/IconButton';
import Section from '../common/Section';
import FormChoice from '../hosting/FormChoice';

const limits = EVENT_LIMITS.session;

function RuleFields({ control, index, onRemove }) {
  const field = (part) => ({ control, name: `sessionRules.${index}.${part}` });
  return (
    <View role="group" aria-label={words.session(index)} style={styles.rule}>
      <View style={styles.head}>
        <AppText variant="strong">{words.session(index)}</AppText>
        <IconButton icon="trash-outline" label={words.removeSession} onPress={onRemove} />
      </View>
      <FormChoice {...field('weekday')} label={words.weekday} options={WEEKDAYS} />
      <FormField {...field('startTime')} label={words.startTime} inputMode="numeric" />
      <FormField
        {...field('durationMin')}
        label={labels.durationMin}
        inputMode="numeric"
        hint={formWords.minutes(limits.durationMin)}
      />
      <FormChoice
        {...field('timeControl')}
        label={labels.timeControl}
        options={TIME_CONTROL_OPTIONS}
      />
      <FormField
        {...field('capacity')}
        label={labels.capacity}
        inputMode="numeric"
        hint={formWords.seats(limits.capacity)}
      />
    </View>
  );
}

export default function SessionFields({ control, hasDates }) {
  const { fields, append, remove } = useFieldArray({ control, name: 'sessionRules' });
  return (
    <Section icon="repeat" title={clubWords.sessions}>
      <FieldNote hint={hasDates ? words.removalHint : words.sessionsHint} />
      {fields.map(({ id }, index) => (
        <RuleFields key={id} control={control} index={index} onRemove={() => remove(index)} />
      ))}
      {fields.length < MAX_SESSION_RULES ? (
        <Button
          compact
          variant="tinted"
          icon="add"
          label={words.addSession}
          onPress={() => append(BLANK_SESSION, { shouldFocus: false })}
        />
      ) : null}
    </Section>
  );
}

const styles = StyleSheet.create({
  rule: { gap: space.md },
  head: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
