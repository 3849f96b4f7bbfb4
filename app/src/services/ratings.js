import { http } from './http';

export const saveRatingLink = async (source, link) =>
  (await http.put(`/me/ratings/${source}`, link)).data;
export const removeRatingLink = (source) => http.delete(`/me/ratings/${source}`);
