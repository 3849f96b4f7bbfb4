import { StyleSheet, View } from 'react-native';
import { findWords } from '../../constants/findWords';
import { space } from '../../theme';
import AppText from '../common/AppText';
import Row from '../common/Row';
import Sheet from '../common/Sheet';
import CitySearch from '../places/CitySearch';

/** Moves the search to another city or to the device, without changing the home city. */
export default function AreaSheet({ area, onClose }) {
  const { home, isAway, lookAt, locate } = area;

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
      {isAway ? (
        <Row
          icon="home-outline"
          label={findWords.backTo(home.name)}
          onPress={() => chooseCity(home)}
        />
      ) : null}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingBottom: space.sm, gap: space.md },
});
