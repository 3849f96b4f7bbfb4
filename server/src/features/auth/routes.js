import {
  codeRequest,
  codeSignIn,
  newPassword,
  passwordSignIn,
  pushToken,
} from '@local-chess/domain';
import { z } from 'zod';
import { action, route } from '../../http/routes.js';
import { me } from '../../shapes.js';
import { SESSION_LIFE_MS } from './sessions.js';

const COOKIE = 'refresh';
const signedIn = z.object({
  accessToken: z.string(),
  refreshToken: z.string().optional(),
  user: me,
});
const refreshBody = z.object({ refreshToken: z.string().max(200).optional() }).nullish();

// Another site cannot set this header, so it also stops forged requests that ride on the cookie.
const usesCookie = (request) => Boolean(request.headers['x-refresh-cookie']);
const refreshTokenOf = (request) =>
  usesCookie(request) ? request.cookies[COOKIE] : request.body?.refreshToken;

export function signInRoutes(app, { auth, players, config }) {
  const cookieOptions = {
    path: '/auth',
    httpOnly: true,
    sameSite: 'strict',
    secure: config.publicUrl?.startsWith('https:') || 'auto',
    maxAge: SESSION_LIFE_MS / 1000,
  };

  function issue(url, summary, body, signIn) {
    route(app, `POST ${url}`, { summary, body, gives: signedIn }, async (request, reply) => {
      const { accessToken, refreshToken, user } = await signIn(request);
      const answer = { accessToken, user: players.asMe(user) };
      if (!usesCookie(request)) return { ...answer, refreshToken };
      reply.setCookie(COOKIE, refreshToken, cookieOptions);
      return answer;
    });
  }

  action(
    app,
    'POST /auth/code',
    { summary: 'Send a sign-in code', body: codeRequest },
    ({ body }) => auth.requestCode(body),
  );
  issue('/auth/verify', 'Sign in with a code', codeSignIn, ({ body }) => auth.signInByCode(body));
  issue('/auth/password', 'Sign in with a password', passwordSignIn, ({ body }) =>
    auth.signInByPassword(body),
  );
  issue('/auth/refresh', 'Trade a refresh token for a new pair', refreshBody, (request) =>
    auth.refresh(refreshTokenOf(request)),
  );
  action(
    app,
    'POST /auth/sign-out',
    { summary: 'End a session', body: refreshBody },
    (request, reply) => {
      if (usesCookie(request)) reply.clearCookie(COOKIE, cookieOptions);
      return auth.signOut(refreshTokenOf(request));
    },
  );
}

export default function credentialRoutes(app, { auth }) {
  action(
    app,
    'PUT /me/password',
    { summary: 'Set my password, after a code', body: newPassword },
    ({ user, body }) => auth.setPassword(user, body.password),
  );
  action(
    app,
    'PUT /me/push-token',
    { summary: "Save this device's push token", body: pushToken },
    ({ user, body }) => auth.setPushToken(user, body.token),
  );
}
