// A script cannot delete an HttpOnly cookie, so this mark is what makes an offline sign-out stick.
const SIGNED_OUT = 'signedOut';
const COOKIE_LEFT = 'cookieLeft';

const isMarked = (mark) => Boolean(window.localStorage.getItem(mark));
const setMark = (mark, isOn) =>
  isOn ? window.localStorage.setItem(mark, '1') : window.localStorage.removeItem(mark);

/** The refresh token lives in a cookie that only the server reads; no token is stored here. */
export const tokenStore = {
  authHeaders: { 'X-Refresh-Cookie': '1' },
  load: async () => (isMarked(SIGNED_OUT) ? null : {}),
  async save() {
    setMark(SIGNED_OUT, false);
    // The cookie is now the new session's, which must not be ended in the old one's place.
    setMark(COOKIE_LEFT, false);
  },
  clear: async () => setMark(SIGNED_OUT, true),
  loadUnended: async () => (isMarked(COOKIE_LEFT) ? [{}] : []),
  saveUnended: async (sessions) => setMark(COOKIE_LEFT, sessions.length > 0),
};
