import { http } from '../http';

const get = async (path, params, signal) => (await http.get(path, { params, signal })).data;

export const fetchConversations = ({ q, cursor }, signal) =>
  get('/conversations', { q: q || undefined, cursor: cursor ?? undefined }, signal);

export const fetchThread = (userId, signal) => get(`/users/${userId}/thread`, {}, signal);

export const fetchMessages = (conversationId, cursor) =>
  get(`/conversations/${conversationId}/messages`, { cursor });

export const saveMuted = (conversationId, isMuted) =>
  http.patch(`/conversations/${conversationId}`, { isMuted });
