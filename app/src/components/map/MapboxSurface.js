import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../theme';
import { mapboxStyle } from './mapboxStyle';
import { MAX_ZOOM, MIN_ZOOM } from './projection';
import { useMapColors } from './useMapColors';

const cameraStop = ({ lat, lng, zoom }) => ({ centerCoordinate: [lng, lat], zoomLevel: zoom });

const toFeature = ({ key, kind, lat, lng, count = 0, caption = '' }) => ({
  type: 'Feature',
  geometry: { type: 'Point', coordinates: [lng, lat] },
  properties: { key, kind, caption, count: count > 1 ? String(count) : '' },
});

/** The phone's map with a token. Markers are layers: view markers drift and lose taps on Android. */
export default function MapboxSurface(props) {
  const { Mapbox, camera, markers, mode, label, onMarkerPress, onPress, onFail } = props;
  const { dark } = useTheme();
  const colors = useMapColors();
  const [start] = useState(() => cameraStop(camera.current));
  const lens = useRef(null);
  const hasStyle = useRef(false);
  const canMove = mode !== 'still';
  const shape = useMemo(
    () => ({ type: 'FeatureCollection', features: markers.map(toFeature) }),
    [markers],
  );

  useEffect(() => {
    Mapbox.setTelemetryEnabled(false);
  }, [Mapbox]);

  const { target } = camera;
  useEffect(() => {
    lens.current?.setCamera({ ...cameraStop(target), animationDuration: target.isJump ? 0 : 350 });
  }, [target]);

  const pressMarker = ({ features }) => {
    const keys = features.map((feature) => feature.properties.key);
    const marker = markers.find(({ key, count }) => count && keys.includes(key));
    if (marker) onMarkerPress(marker);
  };

  return (
    <Mapbox.MapView
      style={StyleSheet.absoluteFill}
      accessibilityLabel={label}
      styleURL={mapboxStyle(dark)}
      scrollEnabled={canMove}
      zoomEnabled={canMove}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      attributionPosition={{ bottom: 8, left: 96 }}
      requestDisallowInterceptTouchEvent={canMove}
      onPress={({
        geometry: {
          coordinates: [lng, lat],
        },
      }) => onPress?.({ lat, lng })}
      onMapIdle={({ properties: { center, zoom } }) =>
        camera.onRest({ lat: center[1], lng: center[0], zoom })
      }
      onDidFinishLoadingStyle={() => {
        hasStyle.current = true;
      }}
      onMapLoadingError={() => hasStyle.current || onFail()}
    >
      <Mapbox.Camera
        ref={lens}
        defaultSettings={start}
        minZoomLevel={MIN_ZOOM}
        maxZoomLevel={MAX_ZOOM}
      />
      <Mapbox.ShapeSource id="markers" shape={shape} onPress={onMarkerPress && pressMarker}>
        <Mapbox.CircleLayer
          id="marker-discs"
          style={{
            circleRadius: ['match', ['get', 'kind'], 'cluster', 20, 'device', 7, 13],
            circleColor: ['match', ['get', 'kind'], 'device', colors.device, colors.pin],
            circleStrokeColor: colors.pinEdge,
            circleStrokeWidth: 3,
          }}
        />
        <Mapbox.SymbolLayer
          id="marker-counts"
          style={{
            textField: ['get', 'count'],
            textColor: colors.onPin,
            textSize: 14,
            textAllowOverlap: true,
          }}
        />
        <Mapbox.SymbolLayer
          id="marker-captions"
          style={{
            textField: ['get', 'caption'],
            textAnchor: 'top',
            textOffset: [0, 1.5],
            textSize: 12,
            textColor: colors.cityLabel,
            textHaloColor: colors.halo,
            textHaloWidth: 1.5,
          }}
        />
      </Mapbox.ShapeSource>
    </Mapbox.MapView>
  );
}
