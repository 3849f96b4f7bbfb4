import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { blockPlayer, fetchBlockedPlayers, sendReport, unblockPlayer } from '../services/safety';
import { eventKey } from './useEvent';
import { refreshPeople } from './useFriends';

export function useBlockedPlayers() {
  return useQuery({ queryKey: ['players', 'blocked'], queryFn: fetchBlockedPlayers });
}

export function useBlock() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: blockPlayer,
    onSuccess: () => {
      // A block reaches lists, events and the activity feed, so nothing cached is trusted.
      queryClient.invalidateQueries();
    },
  });
}

export function useUnblock() {
  const queryClient = useQueryClient();
  return useMutation({ mutationFn: unblockPlayer, onSuccess: () => refreshPeople(queryClient) });
}

/** The player that a report is about. An event is reported from its screen, so it is cached. */
export function useReportedPlayerId({ targetType, targetId, userId }) {
  const queryClient = useQueryClient();
  if (targetType === 'user') return targetId;
  return userId ?? queryClient.getQueryData(eventKey(targetId))?.host?.id;
}

export function useReport() {
  return useMutation({ mutationFn: sendReport });
}
