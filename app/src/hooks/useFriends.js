import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { changeFriendship, fetchFriends, fetchSuggestions } from '../services/friends';
import { useFrame } from './useFrame';

const FRIENDS_KEY = ['players', 'friends'];

/** Friendships and blocks colour player lists and events alike. Resolves once players are fresh. */
function refreshPeople(queryClient) {
  queryClient.invalidateQueries({ queryKey: ['events'] });
  return queryClient.invalidateQueries({ queryKey: ['players'] });
}

export function useFriends() {
  return useQuery({ queryKey: FRIENDS_KEY, queryFn: fetchFriends, meta: { persist: true } });
}

export function usePlayedWith() {
  return useQuery({ queryKey: ['players', 'suggestions'], queryFn: fetchSuggestions });
}

/** For the tab bar, which is always mounted and so also keeps every friendship on screen live. */
export function useIncomingRequestCount() {
  const queryClient = useQueryClient();
  useFrame('friends:changed', () => refreshPeople(queryClient));
  return useFriends().data?.incoming.length ?? 0;
}

/** Read from the one friends list, so that every button for a player agrees. */
export function useRelationship(player) {
  const { data: lists } = useFriends();
  if (!lists || player.relationship === 'self') return player.relationship;
  const holdsPlayer = (name) => lists[name].some(({ id }) => id === player.id);
  return ['friends', 'incoming', 'outgoing'].find(holdsPlayer) ?? 'none';
}

export function useFriendshipChange(playerId) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (step) => changeFriendship(playerId, step),
    // A refusal usually means that the other player moved first, so it refreshes too.
    onSettled: () => refreshPeople(queryClient),
  });
}
