import { distanceKm, isUnderWay } from '@local-chess/domain';
import { memo, useCallback, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { TYPES } from '../../constants/chess';
import { mapWords } from '../../constants/mapWords';
import { formatStart } from '../../utils/eventTime';
import { formatPinTime } from '../../utils/pinTime';
import IconButton from '../common/IconButton';
import MapCanvas from './MapCanvas';
import VenueChooser from './VenueChooser';
import { clusterPins } from './clustering';
import { cameraShowing } from './projection';
import { useMapCamera } from './useMapCamera';

const CITY_ZOOM = 10.6;
const CLOSEST_OPENING_ZOOM = 11.5;
/** Room at the edges for captions and the floating buttons. */
const MARGIN = { width: 130, height: 200 };

const isSamePlace = (a, b) => distanceKm(a, b) < 0.01;
const isSameView = (a, b) => isSamePlace(a, b) && Math.abs(a.zoom - b.zoom) < 0.01;

function openingCamera(origin, pins, { width, height }) {
  const center = { lat: origin.lat, lng: origin.lng };
  if (pins.length === 0) return { ...center, zoom: CITY_ZOOM };
  const room = { width: width - MARGIN.width, height: height - MARGIN.height };
  return cameraShowing([center, ...pins], room, CLOSEST_OPENING_ZOOM);
}

function describe(marker, now) {
  const { kind, count, pins, hasFriends } = marker;
  const told = (label) => (hasFriends ? mapWords.withFriends(label) : label);
  if (kind === 'cluster') return { ...marker, label: told(mapWords.cluster(count)) };
  const [next] = pins;
  if (!next.startAt) {
    const caption = TYPES.club.label;
    return { ...marker, caption, label: mapWords.pin(next.title, next.placeName, caption) };
  }
  const label =
    count > 1
      ? mapWords.venue(count, next.placeName)
      : mapWords.pin(next.title, next.placeName, formatStart(next, now));
  const caption = isUnderWay(next, now) ? mapWords.onNow : formatPinTime(next, now);
  return { ...marker, label: told(label), caption };
}

/**
 * The clustered pins around `origin`, on a map of the given `size`. `total` counts the pins before
 * filtering: when it changes they are framed afresh, unless the player has moved the map.
 */
function EventsMap({ origin, pins, total, size, now, onOpen, onLocate }) {
  const camera = useMapCamera(() => openingCamera(origin, pins, size));
  const [framed, setFramed] = useState({ origin, total, camera: camera.current });
  const [choices, setChoices] = useState(null);

  const isElsewhere = !isSamePlace(framed.origin, origin);
  if (isElsewhere || framed.total !== total) {
    const isUntouched = isSameView(framed.camera, camera.current);
    const next = isElsewhere || isUntouched ? openingCamera(origin, pins, size) : null;
    setFramed({ origin, total, camera: next ?? framed.camera });
    if (next) camera.jumpTo(next);
  }

  const clusters = useMemo(() => clusterPins(pins), [pins]);
  const view = camera.current;
  const markers = useMemo(() => {
    const { lat, lng, isDevice } = origin;
    const device = isDevice
      ? [{ key: 'device', kind: 'device', lat, lng, label: mapWords.device }]
      : [];
    return [
      ...device,
      ...clusters.markersAround(view, size).map((marker) => describe(marker, now)),
    ];
  }, [clusters, view, size, origin, now]);

  const { moveTo } = camera;
  const pressMarker = useCallback(
    (marker) => {
      const outcome = clusters.tap(marker);
      if (outcome.camera) moveTo(outcome.camera);
      else if (outcome.pins.length === 1) onOpen(outcome.pins[0]);
      else setChoices(outcome.pins);
    },
    [clusters, moveTo, onOpen],
  );

  return (
    <>
      <MapCanvas
        withRings
        mode="full"
        label={mapWords.eventsMap}
        origin={origin}
        camera={camera}
        markers={markers}
        onMarkerPress={pressMarker}
        style={StyleSheet.absoluteFill}
        controls={
          <>
            <IconButton
              icon="scan-outline"
              size={20}
              label={mapWords.showAll}
              onPress={() => moveTo(openingCamera(origin, pins, size))}
            />
            <IconButton
              icon={origin.isDevice ? 'navigate' : 'navigate-outline'}
              tone={origin.isDevice ? 'accent' : 'text'}
              size={20}
              label={mapWords.locate}
              onPress={onLocate}
            />
          </>
        }
      />
      {choices ? (
        <VenueChooser
          pins={choices}
          now={now}
          onClose={() => setChoices(null)}
          onChoose={(pin) => {
            setChoices(null);
            onOpen(pin);
          }}
        />
      ) : null}
    </>
  );
}

export default memo(EventsMap);
