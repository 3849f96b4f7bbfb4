import { memo, useCallback, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ClubsFault from '../../components/clubs/ClubsFault';
import Banner from '../../components/common/Banner';
import Screen from '../../components/common/Screen';
import NextEventBar from '../../components/events/NextEventBar';
import AreaSheet from '../../components/find/AreaSheet';
import EventDayList from '../../components/find/EventDayList';
import FilterChips from '../../components/find/FilterChips';
import FindHeader from '../../components/find/FindHeader';
import MapStatus from '../../components/find/MapStatus';
import PostButton from '../../components/find/PostButton';
import EventsMap from '../../components/map/EventsMap';
import OfflineBar from '../../components/places/OfflineBar';
import { findWords } from '../../constants/findWords';
import { useMe } from '../../hooks/useAccount';
import { useNearbyClubs } from '../../hooks/useClubs';
import { useNearbyEvents, useNearbyPins, useNearbyRefresh } from '../../hooks/useNearbyEvents';
import { useNow } from '../../hooks/useNow';
import { useOnline } from '../../hooks/useOnline';
import { useSearchOrigin } from '../../hooks/useSearchOrigin';
import { hasFilters, useFilters } from '../../stores/filters';
import { chooseFindView, useFindView } from '../../stores/findView';
import { toast } from '../../stores/overlays';
import { space } from '../../theme';

function usePostingBar() {
  const isOnline = useOnline();
  const isSuspended = useMe().data?.status === 'suspended';
  if (!isOnline) return findWords.postOffline;
  return isSuspended ? findWords.postSuspended : null;
}

const FindResults = memo(function FindResults({ navigation, filters }) {
  const now = useNow();
  const area = useSearchOrigin();
  const { origin } = area;
  const clearFilters = useFilters((state) => state.clearFilters);
  const map = useNearbyPins(origin, filters, now);
  const list = useNearbyEvents(origin, filters, now);
  const { clubs, pins, clubTotal, query: clubQuery } = useNearbyClubs(origin, filters, map.pins);
  useNearbyRefresh();

  const chosenView = useFindView();
  const view = useDeferredValue(chosenView);
  const [isChoosingArea, setChoosingArea] = useState(false);
  const [size, setSize] = useState(null);
  const postingBar = usePostingBar();

  const openPin = useCallback(
    ({ id, type }) => navigation.navigate(type === 'club' ? 'Club' : 'Event', { id }),
    [navigation],
  );
  const post = () => (postingBar ? toast(postingBar) : navigation.navigate('PostMeetup'));
  const empty =
    hasFilters(filters) && map.total > 0
      ? {
          hint: findWords.hiddenByFilters(map.total),
          actionLabel: findWords.clearFilters,
          onAction: clearFilters,
        }
      : { hint: findWords.emptyHint, actionLabel: findWords.emptyAction, onAction: post };
  empty.title = findWords.empty;

  const count = map.query.data ? findWords.within(map.pins.length) : findWords.reach;
  const isMap = view === 'map';

  return (
    <Screen
      header={
        <>
          <FindHeader
            origin={origin}
            summary={area.isLocating ? findWords.locating : count}
            view={chosenView}
            onChangeArea={() => setChoosingArea(true)}
            onChangeView={chooseFindView}
          />
          <FilterChips now={now} />
        </>
      }
    >
      <OfflineBar updatedAt={(isMap ? map : list).query.dataUpdatedAt} />
      {map.query.isError ? null : <ClubsFault query={clubQuery} style={styles.notice} />}
      {area.isExplaining ? (
        <Banner
          message={findWords.locationExplained(origin.name)}
          onDismiss={area.dismissExplanation}
          style={styles.notice}
        />
      ) : null}
      <View
        style={styles.results}
        onLayout={({ nativeEvent: { layout } }) => layout.width && setSize(layout)}
      >
        {isMap && size ? (
          <EventsMap
            origin={origin}
            pins={pins}
            total={map.total + clubTotal}
            size={size}
            now={now}
            onOpen={openPin}
            onLocate={area.locate}
          />
        ) : null}
        {view === 'list' ? <EventDayList {...list} clubs={clubs} now={now} empty={empty} /> : null}
        <View style={styles.floating}>
          {isMap && pins.length === 0 ? <MapStatus query={map.query} empty={empty} /> : null}
          <PostButton isBarred={Boolean(postingBar)} onPress={post} />
        </View>
      </View>
      <NextEventBar />
      {isChoosingArea ? <AreaSheet area={area} onClose={() => setChoosingArea(false)} /> : null}
    </Screen>
  );
});

/** A chip answers at once, as the toggle does. The results follow in a render that yields. */
export default function FindScreen({ navigation }) {
  const filters = useDeferredValue(useFilters((state) => state.filters));
  return <FindResults navigation={navigation} filters={filters} />;
}

const styles = StyleSheet.create({
  results: { flex: 1 },
  notice: { borderRadius: 0 },
  floating: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    bottom: space.xxl + space.xs,
    alignItems: 'flex-end',
    gap: space.md,
    pointerEvents: 'box-none',
  },
});
