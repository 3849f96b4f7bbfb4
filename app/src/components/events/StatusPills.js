import { isOpenState, isUnderWay, stateNow } from '@local-chess/domain';
import { eventWords } from '../../constants/eventWords';
import { useNow } from '../../hooks/useNow';
import { isPlanned } from '../../utils/plans';
import Pill from '../common/Pill';

const words = eventWords.status;
const STATE_TONES = { live: 'success', full: 'warning', cancelled: 'error', hidden: 'error' };

/** What has become of an event. Being live is the usual case, and shows only with `showLive`. */
export default function StatusPills({ event, showLive = false }) {
  const now = useNow();
  const state = stateNow(event, now);
  const isOpen = isOpenState(state);
  return (
    <>
      {isOpen && isUnderWay(event, now) ? (
        <Pill icon="play-circle" tone="success" label={words.onNow} />
      ) : null}
      {showLive || state !== 'live' ? (
        <Pill tone={STATE_TONES[state] ?? 'muted'} label={words[state]} />
      ) : null}
      {event.changedAt && isPlanned(event, now) ? (
        <Pill icon="swap-horizontal" tone="warning" label={words.changed} />
      ) : null}
    </>
  );
}
