import { MINUTE_MS } from '@local-chess/domain';
import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { cityAt, searchPlaces } from '../services/placeSearch';
import { currentPosition } from '../services/position';

const TYPING_PAUSE_MS = 200;

function useSettledText(text) {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}

/** A query whose `data` is the list of results. With `near` and no text, it lists nearby venues. */
export function usePlaceSearch({ q = '', kind, near }) {
  const text = useSettledText(q.trim());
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
