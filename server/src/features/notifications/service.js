import { randomUUID } from 'node:crypto';
import { DEFAULT_NOTIFICATION_PREFS, NOTICE_RULES, isPushed } from '@local-chess/domain';
import { byId, chunks, distinct } from '../../db/batched.js';
import { TIME_CURSOR, readCursor, toPage } from '../../paging.js';
import { topics } from '../../realtime/bus.js';
import { toIso } from '../../shapes.js';
import * as queries from './queries.js';

const asNotice = (row, actor) => ({
  id: row.id,
  type: row.type,
  eventId: row.eventId ?? undefined,
  actor,
  detail: JSON.parse(row.detail),
  createdAt: toIso(row.createdAt),
  readAt: toIso(row.readAt),
});

export function createNotifications({ db, transact, bus, clock, visibility }) {
  const announce = (tx, userId) => bus.send(tx, topics.user(userId), { type: 'activity:changed' });

  async function prefsOf(executor, userIds) {
    const prefs = new Map(userIds.map((id) => [id, { ...DEFAULT_NOTIFICATION_PREFS }]));
    for (const { userId, name, isOn } of await queries.prefsOf(executor, userIds)) {
      prefs.get(userId)[name] = Boolean(isOn);
    }
    return prefs;
  }

  async function store(tx, notices) {
    const prefs = await prefsOf(tx, distinct(notices.map(({ userId }) => userId)));
    const wanted = notices
      .map((notice) => ({ ...notice, pushes: isPushed(notice.type, prefs.get(notice.userId)) }))
      .filter(({ type, pushes }) => pushes || NOTICE_RULES[type].alwaysListed);
    if (!wanted.length) return;

    const rows = wanted.map(({ userId, type, from, eventId, detail, onceKey }) => ({
      id: randomUUID(),
      userId,
      type,
      actorId: from?.id ?? null,
      eventId: eventId ?? null,
      detail: JSON.stringify(detail ?? {}),
      onceKey: onceKey ?? null,
      createdAt: clock.now(),
    }));
    const stored = byId(await queries.insertNotices(tx, rows));

    wanted.forEach(({ userId, from, pushes }, index) => {
      if (!stored.has(rows[index].id)) return;
      const notification = pushes && asNotice(rows[index], from?.shownTo(userId) ?? null);
      if (notification) bus.send(tx, topics.user(userId), { type: 'push', notification });
      announce(tx, userId);
    });
  }

  const prefs = async (userId) => (await prefsOf(db, [userId])).get(userId);

  return {
    prefs,
    prefsOf,
    announce,

    /** Takes back the notices stored under each `{userId, onceKey}`, so the key can be used again. */
    withdraw: (tx, notices) => notices.length && queries.deleteNotices(tx, notices),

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
      const rows = Object.entries(changes).map(([name, isOn]) => ({ userId, name, isOn: +isOn }));
      if (rows.length) await queries.savePrefs(db, rows);
      return prefs(userId);
    },

    async list(user, { cursor, limit }) {
      const viewer = (await visibility.viewers(db, [user])).get(user.id);
      const rows = await queries.noticePage(db, user.id, {
        after: readCursor(cursor, TIME_CURSOR),
        limit,
      });
      const { page, nextCursor } = toPage(rows, limit, (row) => [row.createdAt, row.id]);
      const notifications = page.map((row) =>
        asNotice(row, row.actorId && viewer.asPlayer({ ...row, id: row.actorId })),
      );
      return { notifications, nextCursor, ...(await queries.countUnread(db, user.id)) };
    },

    markRead: (userId) =>
      transact(async (tx) => {
        await queries.markRead(tx, userId, clock.now());
        announce(tx, userId);
      }),
  };
}
