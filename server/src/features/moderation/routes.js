import { newReport } from '@local-chess/domain';
import { action } from '../../http/routes.js';

export default function moderationRoutes(app, { moderation }) {
  action(
    app,
    'POST /reports',
    { summary: 'Report a player, an event or a message', body: newReport },
    ({ user, body }) => moderation.report(user, body),
  );
}
