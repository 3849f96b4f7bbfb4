import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { mapWords } from '../../constants/mapWords';
import { basemapCenter } from '../../hooks/useBasemap';
import { radius } from '../../theme';
import MapCanvas from './MapCanvas';
import { useMapCamera } from './useMapCamera';

const PICKER_ZOOM = 11.5;

const toMetre = (degrees) => Math.round(degrees * 1e5) / 1e5;
const keyOf = ({ lat, lng }) => `${lat},${lng}`;

/** A map that takes a pin. `value` is `{lat, lng}` or null, and `center` is shown until it is set. */
export default function PinPicker({ center, value, onChange, style }) {
  const { lat, lng } = value ?? center;
  const camera = useMapCamera({ lat, lng, zoom: PICKER_ZOOM });
  const [shown, setShown] = useState(keyOf({ lat, lng }));
  const [tapped, setTapped] = useState(null);

  // The map follows a searched or pasted place, but stays put under the player's own tap.
  const wanted = keyOf({ lat, lng });
  if (shown !== wanted) {
    setShown(wanted);
    if (wanted !== tapped)
      camera.jumpTo({ lat, lng, zoom: Math.max(PICKER_ZOOM, camera.current.zoom) });
  }

  function dropPin(place) {
    const pin = { lat: toMetre(place.lat), lng: toMetre(place.lng) };
    setTapped(keyOf(pin));
    onChange(pin);
  }

  return (
    <MapCanvas
      mode="inline"
      label={mapWords.pickerMap}
      origin={basemapCenter({ lat, lng })}
      camera={camera}
      markers={value ? [{ key: 'pin', kind: 'place', lat, lng, label: mapWords.chosenPlace }] : []}
      onPress={dropPin}
      style={[styles.map, style]}
    />
  );
}

const styles = StyleSheet.create({ map: { height: 240, borderRadius: radius.field } });
