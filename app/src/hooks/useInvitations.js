import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { fetchInvitedIds, sendInvitations } from '../services/friends';

const invitedKey = (eventId) => ['invitations', eventId];

export function useInvitedIds(eventId) {
  return useQuery({ queryKey: invitedKey(eventId), queryFn: () => fetchInvitedIds(eventId) });
}

export function useInvite(eventId) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (userIds) => sendInvitations(eventId, userIds),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: invitedKey(eventId) }),
  });
}
