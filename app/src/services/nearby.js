import { http } from './http';

const commaList = (values) => values?.join(',') || undefined;

export const fetchPins = async ({ lat, lng }) =>
  (await http.get('/events/pins', { params: { lat, lng } })).data;

export async function fetchNearbyEvents({ lat, lng }, criteria, cursor) {
  const params = {
    lat,
    lng,
    skill: criteria.skill ?? undefined,
    timeControl: commaList(criteria.timeControl),
    type: commaList(criteria.type),
    until: criteria.until ?? undefined,
    friendsGoing: criteria.friendsGoing || undefined,
    cursor,
  };
  return (await http.get('/events', { params })).data;
}
