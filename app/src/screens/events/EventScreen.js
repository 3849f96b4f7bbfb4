import { isOpenState, stateNow } from '@local-chess/domain';
import ClubLink from '../../components/clubs/ClubLink';
import IconButton from '../../components/common/IconButton';
import QueryView from '../../components/common/QueryView';
import Screen from '../../components/common/Screen';
import AttendeeList from '../../components/events/AttendeeList';
import BoardsSection from '../../components/events/BoardsSection';
import EventActions from '../../components/events/EventActions';
import EventDescription from '../../components/events/EventDescription';
import EventNotices from '../../components/events/EventNotices';
import EventSummary from '../../components/events/EventSummary';
import GoneEvent from '../../components/events/GoneEvent';
import MyRsvpSection from '../../components/events/MyRsvpSection';
import NextDateLink from '../../components/events/NextDateLink';
import RsvpFooter from '../../components/events/RsvpFooter';
import VenueSection from '../../components/events/VenueSection';
import HostPanel from '../../components/hosting/HostPanel';
import OfflineBar from '../../components/places/OfflineBar';
import { TYPES } from '../../constants/chess';
import { eventWords } from '../../constants/eventWords';
import { useEvent, useWatchEvent } from '../../hooks/useEvent';
import { useEventActions } from '../../hooks/useEventActions';
import { useListedEvent } from '../../hooks/useListedEvent';
import { useNow } from '../../hooks/useNow';

const words = eventWords.detail;

/** A list's copy, `listed`, shows at once and offline. The rest joins it when `query` answers. */
function LoadedEvent({ event, query, listed }) {
  const actions = useEventActions(event);
  const state = stateNow(event, useNow());
  const isOpen = isOpenState(state);
  // A host needs no explanation of why their own event takes no RSVPs.
  const hasFooter = !event.isHost || state === 'live' || (isOpen && event.isGoing);
  return (
    <Screen
      back
      scroll
      title={TYPES[event.type].label}
      actions={
        <IconButton
          icon="share-social-outline"
          label={eventWords.actions.share}
          onPress={actions.share}
        />
      }
      header={<OfflineBar updatedAt={listed?.updatedAt ?? query.dataUpdatedAt} />}
      footer={hasFooter ? <RsvpFooter event={event} /> : null}
    >
      <EventNotices event={event} />
      <EventSummary event={event} />
      {event.isHost && !listed ? <HostPanel event={event} /> : null}
      {isOpen && event.isGoing && event.myRsvp ? <MyRsvpSection event={event} /> : null}
      {event.series?.nextId ? <NextDateLink id={event.series.nextId} /> : null}
      <EventDescription text={event.description} />
      {event.clubId ? <ClubLink clubId={event.clubId} /> : null}
      <VenueSection place={event.place} onDirections={actions.showDirections} />
      <QueryView query={query}>
        {() => (
          <>
            <AttendeeList event={event} />
            {isOpen ? <BoardsSection event={event} /> : null}
          </>
        )}
      </QueryView>
      <EventActions event={event} actions={actions} />
    </Screen>
  );
}

export default function EventScreen({ route }) {
  const { id } = route.params;
  const query = useEvent(id);
  useWatchEvent(id);
  const listed = useListedEvent(id, { enabled: !query.data });
  const event = query.data ?? listed?.event;

  // A link with a mangled id is refused as invalid.
  if (['not_found', 'invalid'].includes(query.error?.code)) return <GoneEvent />;
  if (event?.state === 'hidden') return <GoneEvent heldSeat={event.isGoing ? event : null} />;
  if (event) return <LoadedEvent key={id} event={event} query={query} listed={listed} />;
  return (
    <Screen back title={words.title}>
      <QueryView query={query} />
    </Screen>
  );
}
