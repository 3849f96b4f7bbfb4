import { StyleSheet } from 'react-native';
import { mapWords } from '../../constants/mapWords';
import { radius } from '../../theme';
import MapCanvas from './MapCanvas';
import { useMapCamera } from './useMapCamera';

/** Wide enough for the map without streets to name a neighbouring district. */
const VENUE_ZOOM = 11.5;

function StillMap({ place: { lat, lng, name }, style }) {
  const camera = useMapCamera({ lat, lng, zoom: VENUE_ZOOM });
  return (
    <MapCanvas
      mode="still"
      label={mapWords.venueMap(name)}
      origin={{ lat, lng }}
      camera={camera}
      markers={[{ key: 'place', kind: 'place', lat, lng, label: name }]}
      style={[styles.map, style]}
    />
  );
}

/** A still picture of where a place is. */
export default function VenueMap({ place, style }) {
  return <StillMap key={`${place.lat},${place.lng}`} place={place} style={style} />;
}

const styles = StyleSheet.create({
  map: { height: 200, borderRadius: radius.field, pointerEvents: 'box-none' },
});
