import { http } from './http';

const body = (response) => response.data;

export const postMeetup = (meetup) => http.post('/events', meetup).then(body);
export const editEvent = (id, changes) => http.patch(`/events/${id}`, changes).then(body);
export const cancelEvent = (id, details) => http.post(`/events/${id}/cancel`, details).then(body);
export const extendSeries = (id) => http.post(`/events/${id}/extend`).then(body);
export const saveHostNote = (id, note) => http.put(`/events/${id}/note`, { note }).then(body);

export const removeAttendee = (id, userId) =>
  http.delete(`/events/${id}/attendees/${userId}`).then(body);

export const fetchRecentVenues = () => http.get('/me/venues').then(({ data }) => data.places);
