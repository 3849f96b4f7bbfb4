import { http } from './http';
import { publicHttp } from './transport';

export const fetchConfig = async () => (await publicHttp.get('/config')).data;
export const fetchMe = async () => (await http.get('/me')).data;
export const updateMe = async (changes) => (await http.patch('/me', changes)).data;
export const savePassword = (password) => http.put('/me/password', { password });
export const fetchMyData = async () => (await http.get('/me/export')).data;
