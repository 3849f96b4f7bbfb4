import { DEFAULT_NOTIFICATION_PREFS, NOTICE_LIFE_MS } from '@local-chess/domain';
import { TIME_CURSOR, readCursor, toPage } from '../../paging.js';
import { asNotice, withStart } from './notice.js';
import * as queries from './queries.js';

/** A player's Activity list: their stored notices, merged with the feeds of other features. */
export function createActivity({ db, clock, visibility }) {
  const feeds = [];

  async function switchTimes(userId) {
    const rows = await queries.prefsOf(db, [userId]);
    return (name) => {
      const { isOn = DEFAULT_NOTIFICATION_PREFS[name], changedAt = 0 } =
        rows.find((row) => row.name === name) ?? {};
      return isOn ? changedAt : null;
    };
  }

  return {
    /**
     * A feed lists notices straight from the rows that caused them, which spares a write for each
     * reader. `feed(db, viewer, {since, onSince})` gives a list of selects of `id`, `type`,
     * `actorId`, `eventId` and `createdAt`, from the instant `since`. `onSince(name)` is when that
     * switch came on, or null while it is off.
     */
    addFeed: (feed) => feeds.push(feed),

    async list(user, { cursor, limit }) {
      const onSince = await switchTimes(user.id);
      const viewer = (await visibility.viewers(db, [user])).get(user.id);
      const oldest = clock.now() - NOTICE_LIFE_MS;
      const fedSince = (since) => feeds.flatMap((feed) => feed(db, viewer, { since, onSince }));
      const paging = { after: readCursor(cursor, TIME_CURSOR), limit };
      const [rows, { unread }] = await Promise.all([
        queries.noticePage(db, user, fedSince(oldest), paging),
        queries.countUnread(db, user, fedSince(Math.max(oldest, user.activityReadAt + 1))),
      ]);
      const { page, nextCursor } = toPage(rows, limit, (row) => [row.createdAt, row.id]);
      const notifications = page.map((row) =>
        asNotice(
          {
            ...row,
            detail: withStart(
              row.detail ? JSON.parse(row.detail) : { title: row.title ?? undefined },
              row,
            ),
          },
          row.actorId && viewer.asPlayer({ ...row, id: row.actorId }),
        ),
      );
      return { notifications, nextCursor, unread };
    },
  };
}
