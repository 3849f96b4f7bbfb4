import {
  DISTANCE_BANDS,
  clubChanges,
  clubClaim,
  nearbyQuery,
  newClub,
  newEvent,
} from '@local-chess/domain';
import { z } from 'zod';
import { event, eventInFull } from '../../eventShapes.js';
import { action, route } from '../../http/routes.js';
import { club, idParams } from '../../shapes.js';

const clubInFull = club.extend({ sessions: z.array(event), tournaments: z.array(event) });
const listOf = (shape) => z.object({ clubs: z.array(shape) });

export default function clubRoutes(app, { clubs, events, players }) {
  const show = async (user, id) => clubs.show(await players.viewer(user), id);

  route(
    app,
    'GET /clubs',
    {
      summary: 'Verified clubs nearby',
      querystring: nearbyQuery,
      gives: listOf(club.extend({ distanceBand: z.enum(DISTANCE_BANDS) })),
    },
    async ({ user, query }) => ({ clubs: await clubs.nearby(await players.viewer(user), query) }),
  );
  route(
    app,
    'GET /me/clubs',
    { summary: 'The clubs I organise', gives: listOf(club) },
    async ({ user }) => ({ clubs: await clubs.mine(await players.viewer(user)) }),
  );
  route(
    app,
    'GET /clubs/:id',
    { summary: 'One club', params: idParams, gives: clubInFull },
    ({ user, params }) => show(user, params.id),
  );
  route(
    app,
    'POST /clubs',
    { summary: 'Submit a club for review', body: newClub, gives: clubInFull, status: 201 },
    async ({ user, body }) => {
      const id = await clubs.submit(user, body);
      // Read again, since the player has just become an organiser.
      return show(...(await players.find([user.id])), id);
    },
  );
  route(
    app,
    'PATCH /clubs/:id',
    { summary: 'Edit my club', params: idParams, body: clubChanges, gives: clubInFull },
    async ({ user, params, body }) => {
      await clubs.edit(user, params.id, body);
      return show(user, params.id);
    },
  );
  route(
    app,
    'POST /clubs/:id/tournaments',
    {
      summary: 'Post a tournament',
      params: idParams,
      body: newEvent('tournament'),
      gives: eventInFull,
      status: 201,
    },
    async ({ user, params, body }) =>
      events.one(await players.viewer(user), await clubs.postTournament(user, params.id, body)),
  );
  action(
    app,
    'POST /clubs/:id/claim',
    { summary: 'Ask to become an organiser', params: idParams, body: clubClaim.nullish() },
    ({ user, params, body }) => clubs.claim(user, params.id, body?.note),
  );
}
