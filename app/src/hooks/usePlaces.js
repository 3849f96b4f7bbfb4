import { MINUTE_MS } from '@local-chess/domain';
import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { cityAt, searchPlaces } from '../services/placeSearch';
import { currentPosition } from '../services/position';
import { useSettledValue } from './useSettledValue';

/** A query whose `data` is the list of results. With `near` and no text, it lists nearby venues. */
export function usePlaceSearch({ q = '', kind, near }) {
  const text = useSettledValue(q.trim());
  const enabled = text !== '' || (kind === 'venue' && Boolean(near));
  return useQuery({
    queryKey: ['places', 'search', kind, text, near?.lat, near?.lng],
    queryFn: ({ signal }) => searchPlaces({ q: text, kind, near }, signal),
    enabled,
    placeholderData: enabled ? keepPreviousData : undefined,
    gcTime: 5 * MINUTE_MS,
  });
}

/** Gives the city the device is in, or null with no position. The position itself is not kept. */
export const useLocateCity = () =>
  useMutation({
    async mutationFn() {
      const position = await currentPosition();
      return position && cityAt(position);
    },
  });
