import { publicHttp } from '../transport';
import { tokenStore } from './tokenStore';

async function post(path, body) {
  const { data } = await publicHttp.post(path, body, { headers: tokenStore.authHeaders });
  return data;
}

const serverAuth = {
  requestCode: ({ email }) => post('/auth/code', { email }),
  verifyCode: ({ email, code }) => post('/auth/verify', { email, code }),
  verifyPassword: ({ email, password }) => post('/auth/password', { email, password }),
  refresh: ({ refreshToken }) => post('/auth/refresh', { refreshToken }),
  revoke: ({ refreshToken }) => post('/auth/sign-out', { refreshToken }),
};

let current = serverAuth;

export const authService = () => current;

/** Puts a stand-in in the server's place, or the server back when given nothing. */
export function setAuthService(service = serverAuth) {
  current = service;
}
