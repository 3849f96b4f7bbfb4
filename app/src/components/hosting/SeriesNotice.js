import { DAY_MS } from '@local-chess/domain';
import { formWords, panelWords as words } from '../../constants/hostingWords';
import { useExtendSeries } from '../../hooks/useHosting';
import { toast } from '../../stores/overlays';
import Banner from '../common/Banner';
import Button from '../common/Button';

const RUNNING_OUT_MS = 14 * DAY_MS;

/** Where a date stands in its series, and the prompt to extend one that is nearly over. */
export default function SeriesNotice({ event, now, disabled }) {
  const extending = useExtendSeries(event.id);
  const { laterCount, lastStartAt, extendableWeeks } = event.series;
  const canExtend = extendableWeeks > 0;
  const isRunningOut = canExtend && new Date(lastStartAt) - now < RUNNING_OUT_MS;

  return (
    <>
      <Banner
        icon="repeat"
        tone={isRunningOut ? 'warning' : 'info'}
        title={isRunningOut ? words.runningOut : undefined}
        message={laterCount > 0 ? words.laterDates(laterCount) : words.lastOfSeries}
      />
      <Banner
        tone="error"
        message={extending.error && formWords.notSaved(extending.error.message)}
      />
      {canExtend ? (
        <Button
          compact
          icon="add"
          variant={isRunningOut ? 'primary' : 'neutral'}
          label={words.extend(extendableWeeks)}
          busy={extending.isPending}
          disabled={disabled}
          onPress={() => extending.mutate(undefined, { onSuccess: () => toast(words.extended) })}
        />
      ) : null}
    </>
  );
}
