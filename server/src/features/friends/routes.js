import { z } from 'zod';
import { action, route } from '../../http/routes.js';
import { players, userIdParams } from '../../shapes.js';

export default function friendRoutes(app, { friends }) {
  const change = (methodAndUrl, summary, run) =>
    action(app, methodAndUrl, { summary, params: userIdParams }, ({ user, params }) =>
      run(user, params.userId),
    );

  route(
    app,
    'GET /friends',
    {
      summary: 'My friends and requests',
      gives: z.object({ friends: players, incoming: players, outgoing: players }),
    },
    ({ user }) => friends.list(user),
  );
  change('POST /friends/:userId', 'Ask to be friends', friends.request);
  change('POST /friends/:userId/accept', 'Accept a request', friends.accept);
  change('POST /friends/:userId/decline', 'Decline a request', friends.decline);
  change('DELETE /friends/:userId', 'Withdraw a request or end a friendship', friends.remove);
}
