import { useQuery } from '@tanstack/react-query';
import { fetchVenueCredits } from '../services/placeSearch';

/** The sources of the venue lists that this server's operator imported. */
export const useVenueCredits = () =>
  useQuery({
    queryKey: ['places', 'credits'],
    queryFn: fetchVenueCredits,
    meta: { persist: true },
  });
