import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useMemo, useRef, useState } from 'react';
import {
  claimClub,
  editClub,
  fetchClub,
  fetchMyClubs,
  fetchNearbyClubs,
  submitClub,
} from '../services/clubs';
import { clubsPassing, clubsWithDates, withClubPins } from '../utils/clubListing';

// Under 'events' and with its dates as pages, so that an RSVP or a cancellation made anywhere
// reaches a club as it reaches every other list.
const clubKey = (id) => ['events', 'club', id];
const paged = ({ sessions, tournaments, ...club }) => ({
  club,
  pages: [{ events: sessions }, { events: tournaments }],
});
const unpaged = ({ club, pages: [sessions, tournaments] }) => ({
  ...club,
  sessions: sessions.events,
  tournaments: tournaments.events,
});

export const useClub = (id) =>
  useQuery({
    queryKey: clubKey(id),
    queryFn: () => fetchClub(id).then(paged),
    select: unpaged,
    staleTime: 0,
    meta: { persist: true },
  });

export const useMyClubs = () =>
  useQuery({ queryKey: ['events', 'myClubs'], queryFn: fetchMyClubs, staleTime: 0 });

/** The verified clubs within reach that pass the chips, and `eventPins` with a pin for each. */
export function useNearbyClubs({ isDevice, lat, lng }, filters, eventPins) {
  const query = useQuery({
    queryKey: ['events', 'clubs', { lat, lng }],
    queryFn: () => fetchNearbyClubs({ lat, lng }),
    meta: { persist: !isDevice },
  });
  const { data } = query;
  const listing = useMemo(() => {
    const all = data ?? [];
    const clubs = clubsWithDates(clubsPassing(all, filters), eventPins, filters);
    return { clubs, pins: withClubPins(eventPins, clubs), clubTotal: all.length };
  }, [data, filters, eventPins]);
  return { ...listing, query };
}

/** Saves the club with this id, or submits a new one. */
export function useSaveClub(id) {
  const queryClient = useQueryClient();
  const [newId] = useState(() => randomUUID());
  const wasSent = useRef(false);

  async function submit(fields) {
    const isRetry = wasSent.current;
    wasSent.current = true;
    const club = await submitClub({ ...fields, id: newId });
    // If an earlier try arrived and only its reply was lost, the server kept that version.
    return isRetry ? editClub(newId, fields) : club;
  }

  return useMutation({
    mutationFn: (fields) => (id ? editClub(id, fields) : submit(fields)),
    onSuccess(club) {
      queryClient.setQueryData(clubKey(club.id), paged(club));
      queryClient.invalidateQueries({ queryKey: ['events'] });
    },
  });
}

export function useClaimClub(id) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (claim) => claimClub(id, claim),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: clubKey(id) }),
  });
}
