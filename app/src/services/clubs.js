import { http } from './http';

const body = (response) => response.data;

export const fetchClub = (id) => http.get(`/clubs/${id}`).then(body);
export const fetchMyClubs = () => http.get('/me/clubs').then(({ data }) => data.clubs);

export const fetchNearbyClubs = ({ lat, lng }) =>
  http.get('/clubs', { params: { lat, lng } }).then(({ data }) => data.clubs);

export const submitClub = (club) => http.post('/clubs', club).then(body);
export const editClub = (id, changes) => http.patch(`/clubs/${id}`, changes).then(body);
export const claimClub = (id, claim) => http.post(`/clubs/${id}/claim`, claim);

export const postTournament = (id, tournament) =>
  http.post(`/clubs/${id}/tournaments`, tournament).then(body);
