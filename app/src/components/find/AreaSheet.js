import { StyleSheet, View } from 'react-native';
import { findWords } from '../../constants/findWords';
import { space } from '../../theme';
import AppText from '../common/AppText';
import Row from '../common/Row';
import Sheet from '../common/Sheet';
import CitySearch from '../places/CitySearch';

/** Moves the search to another city or to the device, without changing the home city. */
export default function AreaSheet({ area, onClose }) {
  const { home, waysBack, lookAt, locate } = area;

  function chooseCity(city) {
    lookAt(city);
    onClose();
  }

  function chooseDevice() {
    locate();
    onClose();
  }

  return (
    <Sheet flush title={findWords.areaTitle} onClose={onClose}>
      <View style={styles.search}>
        <AppText variant="small" tone="muted">
          {findWords.areaHint(home.name)}
        </AppText>
        <CitySearch onSelect={chooseCity} />
      </View>
      <Row
        icon="navigate-outline"
        label={findWords.useLocation}
        hint={findWords.useLocationHint}
        onPress={chooseDevice}
      />
      {waysBack.map((city) => (
        <Row
          key={city.id}
          icon={city === home ? 'home-outline' : 'time-outline'}
          label={findWords.backTo(city.name)}
          onPress={() => chooseCity(city)}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingBottom: space.sm, gap: space.md },
});
