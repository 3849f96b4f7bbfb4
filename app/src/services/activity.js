import { http } from './http';

const PREFS = '/me/notification-prefs';

export const fetchNotices = async (cursor) =>
  (await http.get('/me/notifications', { params: { cursor } })).data;
export const markNoticesRead = () => http.post('/me/notifications/read');
export const fetchNotificationPrefs = async () => (await http.get(PREFS)).data;
export const saveNotificationPrefs = async (changes) => (await http.patch(PREFS, changes)).data;
export const savePushToken = (token) => http.put('/me/push-token', { token });
