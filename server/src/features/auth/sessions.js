import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@local-chess/domain';
import { batched, distinct } from '../../db/batched.js';
import { unauthorized } from '../../errors.js';
import { topics } from '../../realtime/bus.js';
import * as queries from './queries.js';

export const SESSION_LIFE_MS = 90 * DAY_MS;
const GRACE_MS = MINUTE_MS;

export function createSessions({ db, transact, bus, clock, tokens }) {
  const userOfSession = batched(async (ids) => {
    const users = await queries.usersOfSessions(db, distinct(ids));
    const bySession = new Map(users.map((user) => [user.sessionId, user]));
    return ids.map((id) => bySession.get(id));
  });

  async function end(tx, id) {
    await queries.deleteSession(tx, id);
    bus.disconnect(tx, topics.session(id));
  }

  /** The session as it stands once the claimed token is spent, or null when that is refused. */
  async function rotate(tx, claim) {
    const now = clock.now();
    const session = await queries.lockSession(tx, claim.id);
    if (!session || session.expiresAt <= now) return null;

    if (claim.generation === session.generation) {
      const next = { generation: session.generation + 1, confirmedAt: null };
      await queries.updateSession(tx, session, next);
      return { ...session, ...next };
    }
    // The grace starts when the new tokens are first used: until then the reply may have been lost.
    const isInGrace = now < (session.confirmedAt ?? now) + GRACE_MS;
    if (claim.generation === session.generation - 1 && isInGrace) return session;

    // A spent token came back, so two parties hold this session.
    await end(tx, session.id);
    return null;
  }

  return {
    async begin(tx, user, { byCode }) {
      const now = clock.now();
      const session = {
        id: randomUUID(),
        userId: user.id,
        generation: 0,
        confirmedAt: now,
        codeVerifiedAt: byCode ? now : null,
        expiresAt: now + SESSION_LIFE_MS,
      };
      await queries.insertSession(tx, session);
      return { ...tokens.issue(session), user };
    },

    async authenticate(accessToken) {
      const claim = tokens.readAccess(accessToken);
      const user = claim && (await userOfSession(claim.id));
      if (!user) throw unauthorized();
      if (user.confirmedAt === null && claim.generation === user.generation) {
        await queries.updateSession(db, claim, { confirmedAt: clock.now() });
      }
      return { tokenExpiresAt: claim.expiresAt, ...user };
    },

    sessionIdOf: (accessToken) => tokens.readAccess(accessToken)?.id,

    async refresh(refreshToken) {
      const claim = tokens.readRefresh(refreshToken);
      const session = claim && (await transact((tx) => rotate(tx, claim)));
      if (!session) throw unauthorized();
      return { ...tokens.issue(session), user: await userOfSession(session.id) };
    },

    async signOut(refreshToken) {
      const claim = tokens.readRefresh(refreshToken);
      if (claim) await transact((tx) => end(tx, claim.id));
    },

    async endOthers(tx, user) {
      const ended = await queries.deleteOtherSessions(tx, user.id, user.sessionId);
      for (const { id } of ended) bus.disconnect(tx, topics.session(id));
    },

    /** The token is kept with the session, so signing out clears it. */
    setPushToken: (user, pushToken) =>
      queries.updateSession(db, { id: user.sessionId }, { pushToken }),
  };
}
