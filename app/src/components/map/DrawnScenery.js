import { useMemo } from 'react';
import Svg, { G, Path, Text } from 'react-native-svg';
import { fonts } from '../../theme';
import { offsetOf } from './projection';
import { FINE_GRID_ZOOM, GRID_OPACITY, RING_OPACITY } from './scenery';
import { useMapColors } from './useMapColors';

/** Paths are built once at this zoom; a drag or a pinch changes only their transform. */
const PATH_ZOOM = 12;
const MAX_LABELS = 24;
const LABEL_GAP = 28;

function buildPaths({ origin, sea, uncharted, outskirts, towns, coarseGrid, fineGrid, rings }) {
  const anchor = { ...origin, zoom: PATH_ZOOM };
  const corner = ([lng, lat]) => {
    const { x, y } = offsetOf({ lat, lng }, anchor);
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  };
  const path = (lines) => lines.map((line) => `M${line.map(corner).join('L')}`).join('');
  return {
    sea: path(sea.flat()),
    uncharted: path(uncharted.flat()),
    outskirts: path(outskirts.flat()),
    towns: path(towns.flat()),
    coarseGrid: path(coarseGrid),
    fineGrid: path(fineGrid),
    rings: path(rings),
  };
}

function labelsThatFit(labels, camera, { width, height }) {
  const placed = [];
  for (const label of labels) {
    const { x, y } = offsetOf(label, camera);
    const reach = label.text.length * label.size * 0.3;
    const isOnScreen = Math.abs(x) < width / 2 + reach && Math.abs(y) < height / 2 + label.size;
    const touches = (other) =>
      Math.abs(other.x - x) < other.reach + reach + LABEL_GAP &&
      Math.abs(other.y - y) < label.size + LABEL_GAP;
    if (isOnScreen && !placed.some(touches)) placed.push({ ...label, x, y, reach });
    if (placed.length === MAX_LABELS) break;
  }
  return placed;
}

export default function DrawnScenery({ scenery, camera, size }) {
  const colors = useMapColors();
  const paths = useMemo(() => buildPaths(scenery), [scenery]);
  const origin = offsetOf(scenery.origin, camera);
  const scale = 2 ** (camera.zoom - PATH_ZOOM);

  return (
    <Svg width={size.width} height={size.height} aria-hidden>
      <G transform={`translate(${size.width / 2} ${size.height / 2})`}>
        <G transform={`translate(${origin.x} ${origin.y}) scale(${scale})`}>
          <Path d={paths.outskirts} fill={colors.outskirts} />
          <Path d={paths.towns} fill={colors.town} />
          <Path d={paths.sea} fill={colors.water} fillRule="evenodd" />
          <Path
            d={camera.zoom >= FINE_GRID_ZOOM ? paths.fineGrid : paths.coarseGrid}
            fill="none"
            stroke={colors.grid}
            strokeOpacity={GRID_OPACITY}
            strokeWidth={1 / scale}
          />
          <Path d={paths.uncharted} fill={colors.uncharted} fillRule="evenodd" />
          <Path
            d={paths.rings}
            fill="none"
            stroke={colors.ring}
            strokeOpacity={RING_OPACITY}
            strokeWidth={1.5 / scale}
          />
        </G>
        {labelsThatFit(scenery.labels, camera, size).map((label) => (
          <Text
            key={`${label.text} ${label.lat} ${label.lng}`}
            x={label.x}
            y={label.y + label.size / 3}
            fill={colors[label.tone]}
            fontFamily={fonts.semibold}
            fontSize={label.size}
            textAnchor="middle"
          >
            {label.text}
          </Text>
        ))}
      </G>
    </Svg>
  );
}
