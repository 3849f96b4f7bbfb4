import { NOTICE_TYPES, notificationPrefs, pageQuery } from '@local-chess/domain';
import { z } from 'zod';
import { action, route } from '../../http/routes.js';
import { isoInstant, nextCursor, player } from '../../shapes.js';

const plan = z.object({
  startLocal: z.string(),
  endLocal: z.string(),
  zoneName: z.string(),
  placeName: z.string(),
});

const notice = z.object({
  id: z.string(),
  type: z.enum(NOTICE_TYPES),
  eventId: z.string().optional(),
  actor: player.nullable(),
  detail: z
    .object({
      title: z.string(),
      startLocal: z.string().describe("The event's start, on the venue's clock"),
      clubId: z.string(),
      change: z.string(),
      from: plan,
      to: plan,
      text: z.string(),
    })
    .partial(),
  createdAt: isoInstant,
  readAt: isoInstant.nullable(),
});

export default function notificationRoutes(app, { notifications }) {
  route(
    app,
    'GET /me/notifications',
    {
      summary: 'My activity, newest first',
      querystring: pageQuery,
      gives: z.object({ notifications: z.array(notice), nextCursor, unread: z.int() }),
    },
    ({ user, query }) => notifications.list(user, query),
  );
  action(app, 'POST /me/notifications/read', { summary: 'Mark my activity as read' }, ({ user }) =>
    notifications.markRead(user.id),
  );
  route(
    app,
    'GET /me/notification-prefs',
    { summary: 'My six switches', gives: notificationPrefs },
    ({ user }) => notifications.prefs(user.id),
  );
  route(
    app,
    'PATCH /me/notification-prefs',
    { summary: 'Change my switches', body: notificationPrefs.partial(), gives: notificationPrefs },
    ({ user, body }) => notifications.setPrefs(user.id, body),
  );
}
