import { MAX_SERIES_WEEKS, localTime } from '@local-chess/domain';
import { useWatch } from 'react-hook-form';
import { fieldLabels as labels, formWords as words } from '../../constants/hostingWords';
import { formatLongDay } from '../../utils/eventTime';
import { addWallClockWeeks } from '../../utils/wallClock';
import FormChoice from './FormChoice';
import FormSwitch from './FormSwitch';

const WEEK_OPTIONS = Array.from({ length: MAX_SERIES_WEEKS - 1 }, (_, index) => ({
  value: index + 2,
  label: String(index + 2),
}));

export default function RepeatFields({ control }) {
  const [repeats, weeks, start] = useWatch({ control, name: ['repeats', 'weeks', 'startLocal'] });
  const lastDate =
    localTime.safeParse(start).success && formatLongDay(addWallClockWeeks(start, weeks - 1));

  return (
    <>
      <FormSwitch
        control={control}
        name="repeats"
        rules={{ deps: 'weeks' }}
        label={words.repeat}
        hint={words.repeatHint}
      />
      {repeats ? (
        <FormChoice
          control={control}
          name="weeks"
          label={labels.weeks}
          options={WEEK_OPTIONS}
          hint={lastDate ? words.lastDate(lastDate) : undefined}
        />
      ) : null}
    </>
  );
}
