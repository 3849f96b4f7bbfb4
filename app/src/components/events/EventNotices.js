import { isOpenState, RSVP_REFUSALS, stateNow } from '@local-chess/domain';
import { useNavigation } from '@react-navigation/native';
import { eventWords } from '../../constants/eventWords';
import { useNow } from '../../hooks/useNow';
import Banner from '../common/Banner';

const words = eventWords.detail;

/** What a player must know before setting out. */
export default function EventNotices({ event }) {
  const navigation = useNavigation();
  const now = useNow();
  const state = stateNow(event, now);
  if (state === 'cancelled') {
    return <Banner tone="error" title={RSVP_REFUSALS.cancelled} message={event.cancelReason} />;
  }
  if (!isOpenState(state)) return null;
  const overlaps = event.overlaps ?? [];

  return (
    <>
      {event.changedAt && event.isGoing && !event.isHost ? (
        <Banner tone="warning" title={words.moved} message={words.movedTo(event)} />
      ) : null}
      {event.hostNote ? (
        <Banner tone="primary" icon="megaphone" title={words.hostNote} message={event.hostNote} />
      ) : null}
      {overlaps.length > 0 ? (
        <Banner
          tone="warning"
          title={eventWords.rsvp.overlapTitle}
          message={eventWords.rsvp.overlap(overlaps)}
          actionLabel={eventWords.rsvp.view}
          onAction={() => navigation.push('Event', { id: overlaps[0].id })}
        />
      ) : null}
    </>
  );
}
