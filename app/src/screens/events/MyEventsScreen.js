import { MY_EVENT_LISTS } from '@local-chess/domain';
import PagedList from '../../components/common/PagedList';
import Screen from '../../components/common/Screen';
import SegmentTabs from '../../components/common/SegmentTabs';
import StatusView from '../../components/common/StatusView';
import EventCard from '../../components/events/EventCard';
import OfflineBar from '../../components/places/OfflineBar';
import { eventWords } from '../../constants/eventWords';
import { useMyEvents } from '../../hooks/useMyEvents';

const words = eventWords.myEvents;
const TABS = MY_EVENT_LISTS.map((value) => ({ value, label: words.tabs[value] }));
const renderEvent = ({ item }) => <EventCard event={item} />;

export default function MyEventsScreen({ navigation, route }) {
  const list = MY_EVENT_LISTS.includes(route.params?.list) ? route.params.list : 'going';
  const query = useMyEvents(list);
  const wayForward =
    list === 'hosting'
      ? { actionLabel: words.post, onAction: () => navigation.navigate('PostMeetup') }
      : { actionLabel: words.find, onAction: () => navigation.popTo('Tabs', { screen: 'Map' }) };

  return (
    <Screen
      back
      title={words.title}
      header={
        <SegmentTabs
          label={words.title}
          options={TABS}
          value={list}
          onChange={(chosen) => navigation.setParams({ list: chosen })}
        />
      }
    >
      <OfflineBar updatedAt={query.dataUpdatedAt} />
      <PagedList
        key={list}
        query={query}
        field="events"
        renderItem={renderEvent}
        empty={<StatusView icon="calendar-outline" {...words.empty[list]} {...wayForward} />}
      />
    </Screen>
  );
}
