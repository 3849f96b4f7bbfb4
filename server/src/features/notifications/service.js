import { randomUUID } from 'node:crypto';
import { DEFAULT_NOTIFICATION_PREFS, NOTICE_RULES, isPushed } from '@local-chess/domain';
import { byId, chunks, distinct } from '../../db/batched.js';
import { topics } from '../../realtime/bus.js';
import { createActivity } from './activity.js';
import { asNotice, withStart } from './notice.js';
import * as queries from './queries.js';

export { isSwitchedOn } from './queries.js';

export function createNotifications(parts) {
  const { db, transact, bus, clock } = parts;
  const activity = createActivity(parts);

  /** Tells players that their Activity list has changed. A push says so by itself. */
  const announce = (tx, userIds) =>
    bus.send(tx, userIds.map(topics.user), { type: 'activity:changed' });

  /** Pushes a notice to players who all stand in the same relationship to its `from`. */
  function push(tx, userIds, notice) {
    const notification = asNotice(notice, notice.from?.shownTo(userIds[0]) ?? null);
    bus.send(tx, userIds.map(topics.user), { type: 'push', notification });
  }

  /** Returns a function that gives the switches of any of these players. */
  async function prefsOf(executor, userIds) {
    const changed = new Map();
    for (const { userId, name, isOn } of await queries.prefsOf(executor, userIds)) {
      changed.set(userId, {
        ...DEFAULT_NOTIFICATION_PREFS,
        ...changed.get(userId),
        [name]: !!isOn,
      });
    }
    return (userId) => changed.get(userId) ?? DEFAULT_NOTIFICATION_PREFS;
  }

  async function store(tx, notices) {
    const prefs = await prefsOf(tx, distinct(notices.map(({ userId }) => userId)));
    const pushes = ({ type, userId }) => isPushed(type, prefs(userId));
    const wanted = notices
      .filter((notice) => pushes(notice) || NOTICE_RULES[notice.type].alwaysListed)
      .map((notice) => ({ id: randomUUID(), createdAt: clock.now(), ...notice }));
    if (!wanted.length) return;

    const rows = wanted.map((notice) => ({
      actorId: notice.from?.id,
      ...notice,
      detail: JSON.stringify(notice.detail ?? {}),
    }));
    const storedIds = byId(await queries.insertNotices(tx, rows));
    const stored = wanted.filter(({ id }) => storedIds.has(id));
    const starts = byId(await queries.startsOf(tx, distinct(stored.map(({ eventId }) => eventId))));
    for (const notice of stored.filter(pushes)) {
      push(tx, [notice.userId], {
        ...notice,
        detail: withStart(notice.detail, starts.get(notice.eventId)),
      });
    }
    announce(
      tx,
      stored.filter((notice) => !pushes(notice)).map(({ userId }) => userId),
    );
  }

  const prefs = async (userId) => (await prefsOf(db, [userId]))(userId);

  return {
    prefs,
    prefsOf,
    announce,
    push,
    addFeed: activity.addFeed,

    /**
     * Stores notices with the change that causes them, and pushes those that the switches allow.
     * Each is `{userId, type, from?, eventId?, detail?, onceKey?}`, where `from` is a viewer.
     */
    async send(tx, notices) {
      const deliverable = notices.filter(
        ({ userId, from }) => !from || (from.id !== userId && from.seesPlayer(userId)),
      );
      for (const some of chunks(deliverable)) await store(tx, some);
    },

    async setPrefs(userId, changes) {
      const before = await prefs(userId);
      const rows = Object.entries(changes)
        .filter(([name, isOn]) => isOn !== before[name])
        .map(([name, isOn]) => ({ userId, name, isOn: +isOn, changedAt: clock.now() }));
      if (rows.length) await queries.savePrefs(db, rows);
      return prefs(userId);
    },

    list: activity.list,

    markRead: (userId) =>
      transact(async (tx) => {
        await queries.markRead(tx, userId, clock.now());
        announce(tx, [userId]);
      }),
  };
}
