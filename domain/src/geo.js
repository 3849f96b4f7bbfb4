import { DISTANCE_BANDS } from './enums.js';

export const EARTH_RADIUS_KM = 6371;

const radians = (degrees) => (degrees * Math.PI) / 180;
const degrees = (angle) => (angle * 180) / Math.PI;

/** Haversine distance between two `{lat, lng}` points. */
export function distanceKm(from, to) {
  const half =
    Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(radians(from.lat)) *
      Math.cos(radians(to.lat)) *
      Math.sin(radians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(half)));
}

export const distanceBand = (km) => DISTANCE_BANDS[km < 5 ? 0 : km < 20 ? 1 : 2];

/** A device position blurred to about a kilometre, the only form that leaves the device. */
export const coarsePosition = ({ lat, lng }) => ({
  lat: Math.round(lat * 100) / 100,
  lng: Math.round(lng * 100) / 100,
});

const cellRow = (lat) => Math.min(179, Math.max(0, Math.floor(lat + 90)));
const cellAt = (row, column) => row * 360 + ((column + 360) % 360);

/** The number of the 1° by 1° square that holds a point. */
export const cellOf = ({ lat, lng }) => cellAt(cellRow(lat), Math.floor(lng + 180));

/** Every cell that a circle may touch, across the date line and over a pole. */
export function cellsAround({ lat, lng }, radiusKm) {
  const reach = radiusKm / EARTH_RADIUS_KM + 1e-9;
  const coversPole = Math.abs(lat) + degrees(reach) >= 90;
  const halfWidth = degrees(Math.asin(Math.sin(reach) / Math.cos(radians(lat))));
  const west = coversPole ? 0 : Math.floor(lng + 180 - halfWidth);
  const east = coversPole ? 359 : Math.floor(lng + 180 + halfWidth);

  const cells = [];
  for (let row = cellRow(lat - degrees(reach)); row <= cellRow(lat + degrees(reach)); row++) {
    for (let column = west; column <= east; column++) cells.push(cellAt(row, column));
  }
  return cells;
}
