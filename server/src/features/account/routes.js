import { notificationPrefs } from '@local-chess/domain';
import { z } from 'zod';
import { action, route } from '../../http/routes.js';
import { me, players, ratingLink } from '../../shapes.js';

const myData = z.object({
  account: me,
  notificationPrefs,
  ratings: z.array(ratingLink),
  friends: players,
  sentFriendRequests: players,
  records: z.record(z.string(), z.array(z.looseObject({}))),
});

export default function accountRoutes(app, { account }) {
  route(app, 'GET /me/export', { summary: 'All the data I supplied', gives: myData }, ({ user }) =>
    account.export(user),
  );
  action(app, 'DELETE /me', { summary: 'Delete my account and my data' }, ({ user }) =>
    account.delete(user),
  );
}
