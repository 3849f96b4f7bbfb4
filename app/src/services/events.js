import { http } from './http';

const body = (response) => response.data;

export const fetchEvent = (id) => http.get(`/events/${id}`).then(body);

export const fetchMyEvents = (list, cursor) =>
  http.get('/me/events', { params: { list, cursor } }).then(body);

export const takeSeat = (id) => http.post(`/events/${id}/rsvp`).then(body);

export const giveUpSeat = (id) => http.delete(`/events/${id}/rsvp`).then(body);

export const saveRsvpDetails = (id, details) =>
  http.patch(`/events/${id}/rsvp`, details).then(body);

export const setSeatAlert = (id, wanted) =>
  http.request({ method: wanted ? 'put' : 'delete', url: `/events/${id}/seat-alert` }).then(body);

export const fetchCalendarText = (id) =>
  http.get(`/events/${id}/calendar.ics`, { responseType: 'text' }).then(body);
