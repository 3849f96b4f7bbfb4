import { http } from './http';

export async function searchPlaces({ q, kind, near }, signal) {
  const params = { q, kind, lat: near?.lat, lng: near?.lng };
  return (await http.get('/places/search', { params, signal })).data.results;
}

export async function cityAt({ lat, lng }) {
  return (await http.get('/places/reverse', { params: { lat, lng } })).data.city;
}

export const fetchVenueCredits = () => http.get('/places/credits').then(({ data }) => data.credits);
