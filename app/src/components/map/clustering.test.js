import { clusterPins } from './clustering';
import { cameraShowing, MAX_ZOOM, offsetOf, placeAt, zoomAround } from './projection';

const PHONE = { width: 390, height: 600 };
const pin = (id, lat, lng, more) => ({ id, lat, lng, startAt: '2027-03-30T17:00:00Z', ...more });

test('a cluster counts events rather than venues, and remembers friends', () => {
  const clusters = clusterPins([
    pin('a', 52.5, 13.4),
    pin('b', 52.5, 13.4),
    pin('c', 52.501, 13.4, { hasFriends: true }),
  ]);
  expect(clusters.markersAround({ lat: 52.5, lng: 13.4, zoom: 10 }, PHONE)).toMatchObject([
    { kind: 'cluster', count: 3, hasFriends: true },
  ]);
});

test('venues too close to part at any zoom open together', () => {
  const clusters = clusterPins([pin('a', 52.5, 13.4), pin('b', 52.50002, 13.4)]);
  const [cluster] = clusters.markersAround({ lat: 52.5, lng: 13.4, zoom: MAX_ZOOM }, PHONE);
  expect(clusters.tap(cluster).pins).toHaveLength(2);
});

test('pins on both sides of the date line are framed together', () => {
  const pins = [pin('west', -16.8, 179.9), pin('east', -16.8, -179.9)];
  const camera = cameraShowing(pins, PHONE, 12);
  expect(camera.zoom).toBeGreaterThan(10);
  expect(clusterPins(pins).markersAround(camera, PHONE)).toHaveLength(2);
});

test('a pinch keeps the place under the fingers still', () => {
  const camera = { lat: 52.5, lng: 13.4, zoom: 10 };
  const fingers = { x: 120, y: -80 };
  const after = offsetOf(placeAt(fingers, camera), zoomAround(camera, fingers, 1.5));
  expect(after.x).toBeCloseTo(fingers.x);
  expect(after.y).toBeCloseTo(fingers.y);
});
