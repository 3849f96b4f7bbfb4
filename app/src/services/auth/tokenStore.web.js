// A script cannot delete an HttpOnly cookie, so this mark is what makes an offline sign-out stick.
const SIGNED_OUT = 'signedOut';

/** The refresh token lives in a cookie that only the server reads; no token is stored here. */
export const tokenStore = {
  authHeaders: { 'X-Refresh-Cookie': '1' },
  outlivesSignOut: true,
  load: async () => (window.localStorage.getItem(SIGNED_OUT) ? null : {}),
  save: async () => window.localStorage.removeItem(SIGNED_OUT),
  clear: async () => window.localStorage.setItem(SIGNED_OUT, '1'),
};
