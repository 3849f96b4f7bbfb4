import Supercluster from 'supercluster';
import { boundsOf, MAX_ZOOM, WORLD_POINTS } from './projection';

const CLUSTER_RADIUS = 54;
/** Clusters exist for whole zooms only. Parting them a little early shows more pins. */
const levelOf = ({ zoom }) => Math.floor(zoom + 0.3);
/** Markers a screen away are drawn too, so that a drag does not uncover an empty map. */
const SCREENS_DRAWN = 3;

// A club with no session ahead has no start, and comes last.
const startOf = ({ startAt }) => (startAt ? Date.parse(startAt) : Number.MAX_SAFE_INTEGER);
const byStart = (a, b) => startOf(a) - startOf(b);

function venueFeatures(pins) {
  const venues = new Map();
  for (const pin of pins) {
    const key = `${pin.lat},${pin.lng}`;
    if (!venues.has(key)) venues.set(key, []);
    venues.get(key).push(pin);
  }
  return [...venues].map(([key, here]) => ({
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [here[0].lng, here[0].lat] },
    properties: {
      key,
      pins: here.sort(byStart),
      count: here.length,
      hasFriends: here.some((pin) => pin.hasFriends),
    },
  }));
}

function toMarker({ geometry, properties }) {
  const [lng, lat] = geometry.coordinates;
  const { cluster, cluster_id: clusterId, key, pins, count, hasFriends } = properties;
  const shared = { lat, lng, count, hasFriends };
  return cluster
    ? { ...shared, kind: 'cluster', key: `cluster-${clusterId}`, clusterId }
    : { ...shared, kind: 'venue', key, pins };
}

/** Groups pins into markers and decides what a tap on one does, for every map surface. */
export function clusterPins(pins) {
  const index = new Supercluster({
    radius: CLUSTER_RADIUS,
    extent: WORLD_POINTS,
    maxZoom: MAX_ZOOM,
    map: ({ count, hasFriends }) => ({ count, hasFriends }),
    reduce: (total, { count, hasFriends }) => {
      total.count += count;
      total.hasFriends = total.hasFriends || hasFriends;
    },
  }).load(venueFeatures(pins));

  return {
    markersAround(camera, { width, height }) {
      const area = { width: width * SCREENS_DRAWN, height: height * SCREENS_DRAWN };
      return index.getClusters(boundsOf(camera, area), levelOf(camera)).map(toMarker);
    },

    /** `{camera}` to move to, or the `{pins}` to open. */
    tap({ kind, clusterId, lat, lng, pins: here }) {
      if (kind === 'venue') return { pins: here };
      const zoom = index.getClusterExpansionZoom(clusterId);
      if (zoom <= MAX_ZOOM) return { camera: { lat, lng, zoom: Math.min(MAX_ZOOM, zoom + 0.4) } };
      // Venues a few metres apart never separate, however far the map zooms.
      const venues = index.getLeaves(clusterId, Infinity);
      return { pins: venues.flatMap((venue) => venue.properties.pins).sort(byStart) };
    },
  };
}
