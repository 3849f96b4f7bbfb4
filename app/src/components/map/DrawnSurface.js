import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import DrawnScenery from './DrawnScenery';
import MapMarker, { MARKER_SIZE } from './MapMarker';
import { clampZoom, offsetOf, placeAt, zoomAround } from './projection';

const fromMiddle = (x, y, { width, height }) => ({ x: x - width / 2, y: y - height / 2 });

/** The phone's map without a token: SVG scenery under ordinary views, moved by gestures. */
export default function DrawnSurface(props) {
  const { scenery, camera, markers, mode, label, onMarkerPress, onPress } = props;
  const { target, onRest } = camera;
  const [size, setSize] = useState(null);
  const [view, setView] = useState(camera.current);
  const [followed, setFollowed] = useState(target);
  const [activeGestures, setActiveGestures] = useState(0);

  if (followed !== target) {
    setFollowed(target);
    setView({ lat: target.lat, lng: target.lng, zoom: clampZoom(target.zoom) });
  }

  useEffect(() => {
    if (!activeGestures) onRest(view);
  }, [activeGestures, view, onRest]);

  const moves = useMemo(() => {
    const tracked = (gesture, testId) =>
      gesture
        .withTestId(testId)
        .runOnJS(true)
        .enabled(mode !== 'still')
        .onStart(() => setActiveGestures((count) => count + 1))
        .onEnd(() => setActiveGestures((count) => count - 1));
    const pan = tracked(Gesture.Pan(), 'map-pan')
      .averageTouches(true)
      .onChange(({ changeX, changeY }) =>
        setView((from) => ({ ...placeAt({ x: -changeX, y: -changeY }, from), zoom: from.zoom })),
      );
    const pinch = tracked(Gesture.Pinch(), 'map-pinch').onChange(
      ({ focalX, focalY, scaleChange }) =>
        setView((from) =>
          zoomAround(from, fromMiddle(focalX, focalY, size), Math.log2(scaleChange)),
        ),
    );
    return Gesture.Simultaneous(pan, pinch);
  }, [mode, size]);

  const tap = Gesture.Tap()
    .withTestId('map-tap')
    .runOnJS(true)
    .enabled(Boolean(onPress))
    .onEnd(({ x, y }, isTap) => isTap && onPress(placeAt(fromMiddle(x, y, size), view)));

  const positionOf = (marker) => {
    const { x, y } = offsetOf(marker, view);
    return { left: (size.width - MARKER_SIZE) / 2 + x, top: (size.height - MARKER_SIZE) / 2 + y };
  };

  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={Gesture.Race(moves, tap)}>
        <View
          collapsable={false}
          role="region"
          aria-label={label}
          style={styles.surface}
          onLayout={({ nativeEvent: { layout } }) => layout.width && setSize(layout)}
        >
          {size && <DrawnScenery scenery={scenery} camera={view} size={size} />}
          {size &&
            markers.map((marker) => (
              <View key={marker.key} style={[styles.marker, positionOf(marker)]}>
                <MapMarker marker={marker} onPress={onMarkerPress} />
              </View>
            ))}
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, overflow: 'hidden' },
  marker: { position: 'absolute', pointerEvents: 'box-none' },
});
