import Mapbox from '@rnmapbox/maps';
import { fireEvent, render, screen } from '@testing-library/react-native';
import MapSurface from './MapSurface';

// The package's own stand-ins replace the native map, so this shows our side of the calls only.
test('with a token, Mapbox starts without telemetry, and reports taps and a refusal', () => {
  const view = { lat: 52.5, lng: 13.4, zoom: 10 };
  const marker = { key: 'park', kind: 'pin', count: 1, ...view };
  const handlers = { onMarkerPress: jest.fn(), onPress: jest.fn(), onTokenFail: jest.fn() };
  render(
    <MapSurface
      token="pk.test"
      label="Map"
      mode="full"
      camera={{ current: view, target: view }}
      markers={[marker]}
      {...handlers}
    />,
  );
  expect(Mapbox.setAccessToken).toHaveBeenCalledWith('pk.test');
  expect(Mapbox.setTelemetryEnabled).toHaveBeenCalledWith(false);

  const map = screen.UNSAFE_getByType(Mapbox.MapView);
  fireEvent(map.children[0], 'layout', { nativeEvent: { layout: { width: 390, height: 600 } } });
  const { shape, onPress } = screen.UNSAFE_getByType(Mapbox.ShapeSource).props;
  onPress(shape);
  expect(handlers.onMarkerPress).toHaveBeenCalledWith(marker);

  map.props.onPress({ geometry: { coordinates: [13, 52] } });
  expect(handlers.onPress).toHaveBeenCalledWith({ lat: 52, lng: 13 });
  map.props.onMapLoadingError();
  expect(handlers.onTokenFail).toHaveBeenCalled();
});
