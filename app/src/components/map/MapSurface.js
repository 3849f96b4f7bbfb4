import { useEffect, useMemo } from 'react';
import DrawnSurface from './DrawnSurface';
import MapboxSurface from './MapboxSurface';

/** Expo Go lacks Mapbox's native module, and merely importing the package throws there. */
function startMapbox(token) {
  try {
    const Mapbox = require('@rnmapbox/maps').default;
    Mapbox.setAccessToken(token);
    return Mapbox;
  } catch {
    return null;
  }
}

export default function MapSurface({ token, onTokenFail, ...props }) {
  const Mapbox = useMemo(() => (token ? startMapbox(token) : null), [token]);

  useEffect(() => {
    if (token && !Mapbox) onTokenFail();
  }, [token, Mapbox, onTokenFail]);

  if (!Mapbox) return <DrawnSurface {...props} />;
  return <MapboxSurface {...props} Mapbox={Mapbox} onFail={onTokenFail} />;
}
