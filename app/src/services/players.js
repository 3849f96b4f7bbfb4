import { http } from './http';

export const searchPlayers = async (params, signal) =>
  (await http.get('/users', { params, signal })).data;

export const fetchPlayer = async (id) => (await http.get(`/users/${encodeURIComponent(id)}`)).data;
