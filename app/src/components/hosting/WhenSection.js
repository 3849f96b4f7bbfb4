import { useWatch } from 'react-hook-form';
import { fieldLabels as labels, formWords as words } from '../../constants/hostingWords';
import { formatDuration } from '../../utils/eventTime';
import ChoiceChips from '../common/ChoiceChips';
import FormField from '../common/FormField';
import Section from '../common/Section';
import RepeatFields from './RepeatFields';
import StartField from './StartField';

const COMMON_LENGTHS = [60, 90, 120, 180, 240].map((minutes) => ({
  value: String(minutes),
  label: formatDuration(minutes),
}));

export default function WhenSection({ form: { control, setValue }, limits, canRepeat }) {
  const durationMin = useWatch({ control, name: 'durationMin' });
  return (
    <Section title={words.when} icon="calendar-outline">
      <StartField control={control} />
      <FormField
        control={control}
        name="durationMin"
        label={labels.durationMin}
        inputMode="numeric"
        hint={words.minutes(limits.durationMin)}
      />
      <ChoiceChips
        options={COMMON_LENGTHS}
        value={durationMin}
        onChange={(minutes) => setValue('durationMin', minutes, { shouldValidate: true })}
      />
      {canRepeat ? <RepeatFields control={control} /> : null}
    </Section>
  );
}
