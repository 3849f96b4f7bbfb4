import { fonts } from '../../theme';
import { FINE_GRID_ZOOM, GRID_OPACITY, RING_OPACITY } from './scenery';

const feature = (type, coordinates, properties = {}) => ({
  type: 'Feature',
  geometry: { type, coordinates },
  properties,
});
const source = (features) => ({ type: 'geojson', data: { type: 'FeatureCollection', features } });
const polygons = (shapes) => source(shapes.map((rings) => feature('Polygon', rings)));
const lines = (shapes) => source(shapes.map((line) => feature('LineString', line)));

const fill = (id, color) => ({ id, type: 'fill', source: id, paint: { 'fill-color': color } });
const line = (id, paint) => ({ id, type: 'line', source: id, paint });

/** A MapLibre style that needs no tile, glyph or sprite server. */
export function localStyle(scenery, colors) {
  const grid = { 'line-color': colors.grid, 'line-opacity': GRID_OPACITY };
  const labels = scenery.labels.map(({ lat, lng, text, size, tone }, rank) =>
    feature('Point', [lng, lat], { text, size, rank, color: colors[tone] }),
  );
  return {
    version: 8,
    transition: { duration: 0 },
    sources: {
      sea: polygons(scenery.sea),
      uncharted: polygons(scenery.uncharted),
      outskirts: polygons(scenery.outskirts),
      towns: polygons(scenery.towns),
      coarseGrid: lines(scenery.coarseGrid),
      fineGrid: lines(scenery.fineGrid),
      rings: lines(scenery.rings),
      labels: source(labels),
    },
    layers: [
      { id: 'ground', type: 'background', paint: { 'background-color': colors.land } },
      fill('outskirts', colors.outskirts),
      fill('towns', colors.town),
      fill('sea', colors.water),
      line('coarseGrid', grid),
      { ...line('fineGrid', grid), minzoom: FINE_GRID_ZOOM },
      fill('uncharted', colors.uncharted),
      line('rings', {
        'line-color': colors.ring,
        'line-opacity': RING_OPACITY,
        'line-width': 1.5,
        'line-dasharray': [3, 3],
      }),
      {
        id: 'labels',
        type: 'symbol',
        source: 'labels',
        layout: {
          'text-field': ['get', 'text'],
          'text-size': ['get', 'size'],
          'text-font': [fonts.semibold],
          'text-padding': 16,
          'symbol-sort-key': ['get', 'rank'],
        },
        paint: {
          'text-color': ['get', 'color'],
          'text-halo-color': colors.halo,
          'text-halo-width': 1,
        },
      },
    ],
  };
}
