import { isOpenState, stateNow } from '@local-chess/domain';
import { composerWords as words } from '../../constants/chatWords';
import { TYPES } from '../../constants/chess';
import { loadedEvents, useMyEvents } from '../../hooks/useMyEvents';
import { useNow } from '../../hooks/useNow';
import { formatWhen } from '../../utils/eventTime';
import QueryView from '../common/QueryView';
import Row from '../common/Row';
import Sheet from '../common/Sheet';
import StatusView from '../common/StatusView';

export default function MeetupPicker({ onPick, onClose }) {
  const now = useNow();
  const lists = [useMyEvents('going'), useMyEvents('hosting')];
  const byId = new Map(lists.flatMap(loadedEvents).map((event) => [event.id, event]));
  const events = [...byId.values()]
    .filter((event) => isOpenState(stateNow(event, now)))
    .sort((a, b) => a.startAt.localeCompare(b.startAt));

  const rows = events.map((event) => (
    <Row
      key={event.id}
      icon={TYPES[event.type].icon}
      label={event.title}
      hint={`${formatWhen(event, now)} · ${event.place.name}`}
      onPress={() => onPick(event)}
    />
  ));
  const empty = (
    <StatusView icon="calendar-outline" title={words.noMeetups} hint={words.noMeetupsHint} />
  );

  return (
    <Sheet flush title={words.sendMeetup} onClose={onClose}>
      <QueryView query={lists.find(({ data }) => !data) ?? lists[0]}>
        {() => (rows.length ? rows : empty)}
      </QueryView>
    </Sheet>
  );
}
