import { z } from 'zod';
import { action, route } from '../../http/routes.js';
import { players, userIdParams } from '../../shapes.js';

export default function blockRoutes(app, { blocks }) {
  route(
    app,
    'GET /blocks',
    { summary: 'The players I have blocked', gives: z.object({ players }) },
    async ({ user }) => ({ players: await blocks.list(user) }),
  );
  action(
    app,
    'PUT /blocks/:userId',
    { summary: 'Block a player', params: userIdParams },
    ({ user, params }) => blocks.block(user, params.userId),
  );
  action(
    app,
    'DELETE /blocks/:userId',
    { summary: 'Unblock a player', params: userIdParams },
    ({ user, params }) => blocks.unblock(user, params.userId),
  );
}
