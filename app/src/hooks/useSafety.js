import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { blockPlayer, fetchBlockedPlayers, sendReport, unblockPlayer } from '../services/safety';

const blockedQuery = {
  queryKey: ['players', 'blocked'],
  queryFn: fetchBlockedPlayers,
  meta: { persist: true },
};

export const useBlockedPlayers = () => useQuery(blockedQuery);

/** Whether the signed-in player has blocked this one. A block the other way is never revealed. */
export const useHasBlocked = (playerId) =>
  useQuery({ ...blockedQuery, select: (players) => players.some(({ id }) => id === playerId) })
    .data ?? false;

function useBlockChange(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    // A block reaches lists, events, threads and the activity feed, so nothing cached is trusted.
    onSuccess: () => void queryClient.invalidateQueries(),
  });
}

export const useBlock = () => useBlockChange(blockPlayer);
export const useUnblock = () => useBlockChange(unblockPlayer);

/** The text of a reported message, from its thread. It is kept out of the route and its address. */
export const useReportedText = ({ targetType, targetId }) =>
  useQueryClient()
    .getQueriesData({ queryKey: ['chat', 'history'] })
    .flatMap(([, history]) => (targetType === 'message' && history?.messages) || [])
    .find(({ id }) => id === targetId)?.text;

export function useReport() {
  return useMutation({ mutationFn: sendReport });
}
