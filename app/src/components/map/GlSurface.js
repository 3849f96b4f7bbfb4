import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useTheme } from '../../theme';
import Spinner from '../common/Spinner';
import GlMarker from './GlMarker';
import MapMarker from './MapMarker';
import { loadGlLibrary } from './glLibrary';
import { localStyle } from './localStyle';
import { mapboxStyle } from './mapboxStyle';
import { MAX_ZOOM, MIN_ZOOM, wrapLng } from './projection';
import { useMapColors } from './useMapColors';

const FILL = { position: 'absolute', inset: 0 };
const TEARDOWN_WAIT_MS = 300;

const glCamera = ({ lat, lng, zoom }) => ({ center: [lng, lat], zoom });
const toPlace = ({ lat, lng }) => ({ lat, lng: wrapLng(lng) });

/** The browser's map: Mapbox GL with a token, MapLibre with the local style without one. */
export default function GlSurface(props) {
  const { token, scenery, camera, markers, mode, label, onMarkerPress, onPress, onFail } = props;
  const { dark } = useTheme();
  const colors = useMapColors();
  const container = useRef(null);
  const [gl, setGl] = useState(null);
  const style = useMemo(
    () => (token ? mapboxStyle(dark) : localStyle(scenery, colors)),
    [token, dark, scenery, colors],
  );
  const drawnStyle = useRef(null);

  const rested = useEffectEvent((map) =>
    camera.onRest({ ...toPlace(map.getCenter()), zoom: map.getZoom() }),
  );
  const pressed = useEffectEvent(({ lngLat }) => onPress?.(toPlace(lngLat)));
  const failed = useEffectEvent(() => onFail());

  const createMap = useEffectEvent((library) => {
    drawnStyle.current = style;
    const map = new library.Map({
      ...glCamera(camera.current),
      ...(token && { accessToken: token, performanceMetricsCollection: false }),
      container: container.current,
      style,
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      maxPitch: 0,
      dragRotate: false,
      // The library's own watcher would also redraw a map that has just been hidden or removed.
      trackResize: false,
      interactive: mode !== 'still',
      // Inside a form, the wheel belongs to the page.
      scrollZoom: mode === 'full',
      attributionControl: Boolean(token),
      locale: { 'Map.Title': label },
    });
    map.touchZoomRotate.disableRotation();
    map.keyboard.disableRotation();
    return map;
  });

  useEffect(() => {
    let map;
    let isGone = false;
    const resizes = new ResizeObserver(([{ contentRect }]) => contentRect.width && map?.resize());
    resizes.observe(container.current);
    loadGlLibrary(token)
      .then((library) => {
        if (isGone) return;
        map = createMap(library);
        map.on('moveend', () => rested(map));
        map.on('click', (event) => pressed(event));
        if (token) {
          // A style that never arrives means a refused token or no route to Mapbox.
          const giveUp = () => failed();
          map.on('error', giveUp);
          map.once('style.load', () => map.off('error', giveUp));
        }
        setGl({ library, map });
      })
      .catch(() => isGone || failed());
    return () => {
      isGone = true;
      resizes.disconnect();
      // Freeing the GPU's memory is slow, so the next screen is drawn first.
      setTimeout(() => map?.remove(), TEARDOWN_WAIT_MS);
    };
  }, [token]);

  useEffect(() => {
    if (!gl || drawnStyle.current === style) return;
    drawnStyle.current = style;
    gl.map.setStyle(style, { diff: false });
  }, [gl, style]);

  const { target } = camera;
  const followed = useRef(target);
  useEffect(() => {
    if (!gl || followed.current === target) return;
    followed.current = target;
    gl.map.easeTo({ ...glCamera(target), duration: target.isJump ? 0 : 350 });
  }, [gl, target]);

  return (
    <div ref={container} style={FILL}>
      {!gl && <Spinner style={FILL} />}
      {gl &&
        markers.map((marker) => (
          <GlMarker key={marker.key} {...gl} lat={marker.lat} lng={marker.lng}>
            <MapMarker marker={marker} onPress={onMarkerPress} />
          </GlMarker>
        ))}
    </div>
  );
}
