import { lazy, Suspense, useState } from 'react';
import { mapWords } from '../../constants/mapWords';
import StatusView from '../common/StatusView';
import GlSurface from './GlSurface';

const Unavailable = () => <StatusView icon="map-outline" title={mapWords.unavailable} />;
const DrawnSurface = lazy(() => import('./DrawnSurface').catch(() => ({ default: Unavailable })));

/** A browser without WebGL gets the map that phones draw. */
export default function MapSurface({ token, onTokenFail, ...props }) {
  const [hasGl, setHasGl] = useState(true);
  if (token) return <GlSurface key={token} {...props} token={token} onFail={onTokenFail} />;
  if (hasGl) return <GlSurface {...props} onFail={() => setHasGl(false)} />;
  return (
    <Suspense>
      <DrawnSurface {...props} />
    </Suspense>
  );
}
