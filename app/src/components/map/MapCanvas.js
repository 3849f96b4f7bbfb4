import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { mapWords } from '../../constants/mapWords';
import { useBasemap } from '../../hooks/useBasemap';
import { useConfig } from '../../hooks/useConfig';
import { useOnline } from '../../hooks/useOnline';
import { radius, space, useTheme } from '../../theme';
import AppText from '../common/AppText';
import IconButton from '../common/IconButton';
import MapSurface from './MapSurface';
import { clampZoom } from './projection';
import { buildScenery } from './scenery';
import { useMapColors } from './useMapColors';

/**
 * A map around `origin`: Mapbox when there is a token and a network, else the local drawing.
 * `mode` is 'full', 'inline' inside a form, or 'still'. `controls` are buttons under the zoom pair.
 */
export default function MapCanvas({ origin, withRings = false, controls, style, ...surface }) {
  const { camera, mode } = surface;
  const { colors, shadows } = useTheme();
  const mapColors = useMapColors();
  const config = useConfig();
  const isOnline = useOnline();
  const [hasTokenFailed, setTokenFailed] = useState(false);
  const onTokenFail = useCallback(() => setTokenFailed(true), []);
  const token = isOnline && !hasTokenFailed ? config.data?.mapboxToken : null;

  // The home screen's copy is fetched even with a token, as it stands in for Mapbox offline.
  const { data: basemap } = useBasemap(origin, { enabled: !token || mode === 'full' });
  const { lat, lng } = origin;
  const scenery = useMemo(
    () => buildScenery({ origin: { lat, lng }, basemap, withRings }),
    [lat, lng, basemap, withRings],
  );

  const zoomBy = (steps) =>
    camera.moveTo({ ...camera.current, zoom: clampZoom(camera.current.zoom + steps) });
  const panel = [styles.panel, shadows.card, { backgroundColor: colors.card }];

  return (
    <View style={[styles.canvas, { backgroundColor: mapColors.land }, style]}>
      <View style={styles.surface}>
        {config.isLoading ? null : (
          <MapSurface {...surface} token={token} scenery={scenery} onTokenFail={onTokenFail} />
        )}
      </View>
      {mode !== 'still' && (
        <View style={styles.controls}>
          <View style={panel}>
            <IconButton icon="add" size={22} label={mapWords.zoomIn} onPress={() => zoomBy(1)} />
            <View style={[styles.rule, { backgroundColor: colors.border }]} />
            <IconButton
              icon="remove"
              size={22}
              label={mapWords.zoomOut}
              onPress={() => zoomBy(-1)}
            />
          </View>
          {controls ? <View style={panel}>{controls}</View> : null}
        </View>
      )}
      {token ? null : (
        <AppText
          variant="caption"
          maxFontSizeMultiplier={1.3}
          style={[styles.credit, { color: mapColors.label, backgroundColor: mapColors.halo }]}
        >
          {mapWords.noStreets}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { overflow: 'hidden' },
  surface: { flex: 1 },
  controls: {
    position: 'absolute',
    top: space.md,
    right: space.md,
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  panel: { borderRadius: radius.card },
  rule: { height: StyleSheet.hairlineWidth, marginHorizontal: space.sm },
  credit: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderTopRightRadius: radius.field,
    pointerEvents: 'none',
  },
});
