import { useQuery } from '@tanstack/react-query';
import { DAY_MS } from '@local-chess/domain';
import { fetchBasemap } from '../services/basemap';

/** Places a few kilometres apart share one basemap, so a city's copy serves its venues offline. */
const snap = (degrees) => Math.round(degrees * 5) / 5;

export const basemapCenter = ({ lat, lng }) => ({ lat: snap(lat), lng: snap(lng) });

/** The coast and towns around a place. The one around the device is never saved. */
export function useBasemap(place, { enabled }) {
  const center = basemapCenter(place);
  return useQuery({
    queryKey: ['basemap', place.isDevice ? 'device' : 'place', center.lat, center.lng],
    queryFn: () => fetchBasemap(center),
    enabled,
    staleTime: DAY_MS,
    meta: { persist: !place.isDevice },
  });
}
