import { http } from './http';

export const fetchBlockedPlayers = async () => (await http.get('/blocks')).data.players;
export const blockPlayer = (id) => http.put(`/blocks/${id}`);
export const unblockPlayer = (id) => http.delete(`/blocks/${id}`);
export const sendReport = (report) => http.post('/reports', report);
