import { isUnderWay } from '@local-chess/domain';
import { useDeferredValue, useMemo } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { findWords } from '../../constants/findWords';
import { space } from '../../theme';
import { dayHeading } from '../../utils/eventTime';
import NearbyClubs from '../clubs/NearbyClubs';
import AppText from '../common/AppText';
import PagedList from '../common/PagedList';
import StatusView from '../common/StatusView';
import EventCard from '../events/EventCard';
import { POST_BUTTON_SIZE } from './PostButton';

function withHeadings(events, now) {
  const rows = [];
  let current;
  for (const event of events) {
    const heading = isUnderWay(event, now) ? findWords.onNow : dayHeading(event, now);
    if (heading !== current) rows.push({ id: `before-${event.id}`, heading });
    current = heading;
    rows.push({ id: event.id, event });
  }
  return rows;
}

const renderRow = ({ item: { heading, event } }) =>
  event ? (
    <EventCard event={event} style={styles.card} />
  ) : (
    <AppText role="heading" aria-level={2} variant="heading">
      {heading}
    </AppText>
  );

/** Events in start order, under a heading for each day. */
export default function EventDayList({ query, events, clubs, now, empty }) {
  // A page that arrives in mid-scroll is drawn in a render that yields. The first is drawn at once.
  const settled = useDeferredValue(events);
  const shown = settled.length && events.length ? settled : events;
  const rows = useMemo(() => withHeadings(shown, now), [shown, now]);
  return (
    <PagedList
      query={query}
      items={rows}
      header={clubs.length > 0 ? <NearbyClubs clubs={clubs} /> : null}
      renderItem={renderRow}
      // A card is half a screen tall, and a batch of rows is drawn in one task.
      initialNumToRender={3}
      maxToRenderPerBatch={1}
      windowSize={7}
      empty={<StatusView icon="location-outline" {...empty} />}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: POST_BUTTON_SIZE + 2 * space.xl },
  // A browser then lays out and paints only the cards near the screen.
  card: Platform.select({
    web: { contentVisibility: 'auto', containIntrinsicHeight: 'auto 320px' },
  }),
});
