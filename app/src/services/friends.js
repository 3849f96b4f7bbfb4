import { http } from './http';

export const fetchFriends = async () => (await http.get('/friends')).data;
export const fetchSuggestions = async () => (await http.get('/friends/suggestions')).data.players;

const FRIENDSHIP_CALLS = {
  request: (id) => http.post(`/friends/${id}`),
  accept: (id) => http.post(`/friends/${id}/accept`),
  decline: (id) => http.post(`/friends/${id}/decline`),
  withdraw: (id) => http.delete(`/friends/${id}`),
  unfriend: (id) => http.delete(`/friends/${id}`),
};

export const changeFriendship = (playerId, step) => FRIENDSHIP_CALLS[step](playerId);

export const fetchInvitedIds = async (eventId) =>
  (await http.get(`/events/${eventId}/invitations`)).data.userIds;

export const sendInvitations = (eventId, userIds) =>
  http.post(`/events/${eventId}/invitations`, { userIds });
