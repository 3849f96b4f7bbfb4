import { foldText } from '@local-chess/domain';
import { Keyboard, View } from 'react-native';
import { formWords as words } from '../../constants/hostingWords';
import { useRecentVenues } from '../../hooks/useHosting';
import { usePlaceSearch } from '../../hooks/usePlaces';
import AppText from '../common/AppText';
import Banner from '../common/Banner';
import Button from '../common/Button';
import VenueRow from './VenueRow';

// Before anything is typed the lists stay short, so that the rest of the form is in reach.
const SHOWN = { browsing: 3, searching: 6 };

function VenueGroup({ heading, icon, venues, onChoose }) {
  if (venues.length === 0) return null;
  return (
    <View role="group" aria-label={heading}>
      <AppText variant="smallStrong" tone="muted">
        {heading}
      </AppText>
      {venues.map((venue) => (
        <VenueRow
          key={venue.id}
          venue={venue}
          icon={icon}
          right={null}
          onPress={() => {
            Keyboard.dismiss();
            onChoose(venue);
          }}
        />
      ))}
    </View>
  );
}

function SearchStatus({ search, isEmpty, noneFound }) {
  if (search.isError) {
    return (
      <Banner
        tone="warning"
        message={words.searchFailed}
        actionLabel={words.retry}
        onAction={() => search.refetch()}
      />
    );
  }
  if (!isEmpty) return null;
  const status = { fetching: words.searching, paused: words.searchOffline, idle: noneFound };
  return (
    <AppText role="status" variant="small" tone="muted">
      {status[search.fetchStatus]}
    </AppText>
  );
}

/** The host's own recent venues first, then what the search finds near their city. */
export default function VenueSuggestions({ text, city, onChoose, onDropPin }) {
  const wanted = foldText(text);
  const most = wanted ? SHOWN.searching : SHOWN.browsing;
  const search = usePlaceSearch({
    q: text,
    kind: 'venue',
    near: city,
  });
  const recent = (useRecentVenues().data ?? [])
    .filter(({ name, address }) => foldText(`${name} ${address}`).includes(wanted))
    .slice(0, most);
  const found = (search.data ?? [])
    .filter((venue) => !recent.some(({ id }) => id === venue.id))
    .slice(0, most);
  const isEmpty = recent.length + found.length === 0;

  return (
    <>
      <VenueGroup
        heading={words.recentVenues}
        icon="time-outline"
        venues={recent}
        onChoose={onChoose}
      />
      <VenueGroup
        heading={wanted ? words.otherVenues : words.nearbyVenues(city.name)}
        icon="location-outline"
        venues={found}
        onChoose={onChoose}
      />
      <SearchStatus
        search={search}
        isEmpty={isEmpty}
        noneFound={wanted ? words.noVenues : words.noVenuesYet(city.name)}
      />
      {wanted || isEmpty ? (
        <Button compact variant="tinted" icon="add" label={words.addVenue} onPress={onDropPin} />
      ) : null}
    </>
  );
}
