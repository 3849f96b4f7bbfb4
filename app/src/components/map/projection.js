import { EARTH_RADIUS_KM } from '@local-chess/domain';

/** Mapbox and MapLibre draw the world 512 points wide at zoom 0; the drawn map does the same. */
export const WORLD_POINTS = 512;
export const MIN_ZOOM = 7;
export const MAX_ZOOM = 17;

const RADIAN = Math.PI / 180;
const MAX_LAT = 85;
export const KM_PER_DEGREE = EARTH_RADIUS_KM * RADIAN;

const clamp = (value, min, max) => Math.min(max, Math.max(min, value));
const worldSize = (zoom) => WORLD_POINTS * 2 ** zoom;
const mercatorY = (lat) => Math.asinh(Math.tan(clamp(lat, -MAX_LAT, MAX_LAT) * RADIAN));

export const clampZoom = (zoom) => clamp(zoom, MIN_ZOOM, MAX_ZOOM);
export const wrapLng = (lng) => lng - 360 * Math.round(lng / 360);

/** How far a place is from the middle of the screen, in points, the short way round the world. */
export function offsetOf(place, camera) {
  const size = worldSize(camera.zoom);
  return {
    x: (wrapLng(place.lng - camera.lng) / 360) * size,
    y: ((mercatorY(camera.lat) - mercatorY(place.lat)) / (2 * Math.PI)) * size,
  };
}

/** The inverse of `offsetOf`. */
export function placeAt({ x, y }, camera) {
  const size = worldSize(camera.zoom);
  const lat = Math.atan(Math.sinh(mercatorY(camera.lat) - (y / size) * 2 * Math.PI)) / RADIAN;
  return { lat: clamp(lat, -MAX_LAT, MAX_LAT), lng: wrapLng(camera.lng + (x / size) * 360) };
}

/** Zooms while the place under `focus`, an offset from the middle, stays where it is. */
export function zoomAround(camera, focus, steps) {
  const zoom = clampZoom(camera.zoom + steps);
  return { ...placeAt({ x: -focus.x, y: -focus.y }, { ...placeAt(focus, camera), zoom }), zoom };
}

/** `[west, south, east, north]` of a `{width, height}` area around the camera. */
export function boundsOf(camera, { width, height }) {
  const southWest = placeAt({ x: -width / 2, y: height / 2 }, camera);
  const northEast = placeAt({ x: width / 2, y: -height / 2 }, camera);
  return [southWest.lng, southWest.lat, northEast.lng, northEast.lat];
}

/** The closest camera, up to `maxZoom`, that shows all the places in a `{width, height}` area. */
export function cameraShowing(places, { width, height }, maxZoom) {
  const anchor = { ...places[0], zoom: 0 };
  const offsets = places.map((place) => offsetOf(place, anchor));
  const [x, y] = ['x', 'y'].map((axis) => {
    const low = offsets.reduce((least, offset) => Math.min(least, offset[axis]), 0);
    const high = offsets.reduce((most, offset) => Math.max(most, offset[axis]), 0);
    return { middle: (low + high) / 2, span: high - low };
  });
  const zoom = Math.log2(Math.min(Math.max(width, 1) / x.span, Math.max(height, 1) / y.span));
  return {
    ...placeAt({ x: x.middle, y: y.middle }, anchor),
    zoom: clampZoom(Math.min(zoom, maxZoom)),
  };
}

/** The `[lng, lat]` at a distance and bearing. The longitude may pass 180, to keep shapes whole. */
export function travel(from, km, bearing) {
  const arc = km / EARTH_RADIUS_KM;
  const start = from.lat * RADIAN;
  const lat = Math.asin(
    Math.sin(start) * Math.cos(arc) + Math.cos(start) * Math.sin(arc) * Math.cos(bearing),
  );
  const turn = Math.atan2(
    Math.sin(bearing) * Math.sin(arc) * Math.cos(start),
    Math.cos(arc) - Math.sin(start) * Math.sin(lat),
  );
  return [from.lng + turn / RADIAN, lat / RADIAN];
}
