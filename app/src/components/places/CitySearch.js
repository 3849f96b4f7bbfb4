import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { placeWords } from '../../constants/placeWords';
import { usePlaceSearch } from '../../hooks/usePlaces';
import { space } from '../../theme';
import { cityContext, cityLabel } from '../../utils/cityLabel';
import Banner from '../common/Banner';
import Row from '../common/Row';
import SearchField from '../search/SearchField';

const MOST_SHOWN = 6;

function SearchNotice({ search }) {
  if (search.isPaused) return <Banner tone="warning" message={placeWords.needsNetwork} />;
  if (search.isError) {
    return (
      <Banner
        tone="error"
        message={search.error.message}
        actionLabel={placeWords.retry}
        onAction={() => search.refetch()}
      />
    );
  }
  return search.data?.length === 0 ? <Banner message={placeWords.noMatch} /> : null;
}

/** Finds any city in the world and hands it to `onSelect`. Other props go to the text field. */
export default function CitySearch({ onSelect, ...fieldProps }) {
  const [text, setText] = useState('');
  const search = usePlaceSearch({ q: text, kind: 'city' });

  function choose(city) {
    Keyboard.dismiss();
    onSelect(city);
  }

  return (
    <View style={styles.search}>
      <SearchField
        label={placeWords.search}
        placeholder={placeWords.searchExample}
        value={text}
        onChange={setText}
        isBusy={search.isFetching}
        {...fieldProps}
      />
      <SearchNotice search={search} />
      {search.data?.slice(0, MOST_SHOWN).map((city) => (
        <Row
          key={city.id}
          icon="location-outline"
          label={city.name}
          hint={cityContext(city)}
          aria-label={cityLabel(city)}
          right={null}
          onPress={() => choose(city)}
          style={styles.result}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  search: { gap: space.xs },
  result: { paddingHorizontal: 0, paddingVertical: space.xs },
});
