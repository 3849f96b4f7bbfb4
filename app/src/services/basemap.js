import { http } from './http';

export const fetchBasemap = async ({ lat, lng }) =>
  (await http.get('/places/basemap', { params: { lat, lng } })).data;
