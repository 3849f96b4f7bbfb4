import { fromQuery, pageQuery, profileChanges, searchText, skillLevel } from '@local-chess/domain';
import { z } from 'zod';
import { route } from '../../http/routes.js';
import * as shapes from '../../shapes.js';
import { event } from '../../eventShapes.js';

const profile = shapes.player.extend({
  ratings: z.array(shapes.ratingLink),
  hostedCount: z.int(),
  mutualFriends: shapes.players,
  mutualEvents: z.array(event),
});
const searchQuery = pageQuery.extend({
  q: searchText.optional(),
  skill: fromQuery(skillLevel.optional()),
});

export default function profileRoutes(app, { profiles, players }) {
  route(app, 'GET /me', { summary: 'My account', gives: shapes.me }, ({ user }) =>
    players.asMe(user),
  );
  route(
    app,
    'PATCH /me',
    { summary: 'Change my profile or privacy', body: profileChanges, gives: shapes.me },
    ({ user, body }) => profiles.update(user, body),
  );
  route(
    app,
    'GET /users',
    {
      summary: 'Search the players in my city',
      querystring: searchQuery,
      gives: z.object({ players: shapes.players, nextCursor: shapes.nextCursor }),
    },
    async ({ user, query }) => players.search(await players.viewer(user), query),
  );
  route(
    app,
    'GET /users/:id',
    { summary: "A player's profile", params: shapes.idParams, gives: profile },
    ({ user, params }) => profiles.show(user, params.id),
  );
  route(
    app,
    'GET /friends/suggestions',
    { summary: 'People I have played with', gives: z.object({ players: shapes.players }) },
    async ({ user }) => ({ players: await profiles.suggestions(user) }),
  );
}
