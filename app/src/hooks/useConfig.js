import { HOUR_MS } from '@local-chess/domain';
import { useQuery } from '@tanstack/react-query';
import { fetchConfig } from '../services/account';

/** The server's public settings. */
export const useConfig = () =>
  useQuery({
    queryKey: ['config'],
    queryFn: fetchConfig,
    staleTime: HOUR_MS,
    meta: { persist: true },
  });
