import {
  MY_EVENT_LISTS,
  cancellation,
  eventChanges,
  hostNote,
  id,
  invitations,
  nearbyQuery,
  newEvent,
  pageQuery,
  rsvpDetails,
} from '@local-chess/domain';
import { z } from 'zod';
import { action, route } from '../../http/routes.js';
import { listWriter } from '../../http/schemas.js';
import { topics } from '../../realtime/bus.js';
import { idParams, nextCursor, place } from '../../shapes.js';
import { event, eventDetail, eventInFull, nearbyEvent, pin } from '../../eventShapes.js';

const pageOf = (shape) => z.object({ events: z.array(shape), nextCursor });
const writeNearby = listWriter('events', nearbyEvent);
const writePins = listWriter('pins', pin);

export default function eventRoutes(app, { events, players }) {
  const read = (url, schema, run) =>
    route(app, `GET ${url}`, schema, async (request, reply) =>
      run(await players.viewer(request.user), request, reply),
    );

  /** A change to one event, answered with the event as it then stands. */
  const change = (methodAndUrl, schema, run, inputOf = ({ body }) => body ?? {}) =>
    route(
      app,
      methodAndUrl,
      { params: idParams, gives: eventInFull, ...schema },
      async (request) => {
        await run(request.user, request.params.id, inputOf(request));
        return events.one(await players.viewer(request.user), request.params.id);
      },
    );

  read(
    '/events',
    {
      summary: 'Events nearby, by start time',
      querystring: nearbyQuery.extend(pageQuery.shape),
      gives: pageOf(nearbyEvent),
    },
    async (viewer, { query }, reply) => writeNearby(await events.nearby(viewer, query), reply),
  );
  read(
    '/events/pins',
    {
      summary: 'Every event nearby, in brief, for a map',
      querystring: nearbyQuery,
      gives: z.object({ pins: z.array(pin) }),
    },
    async (viewer, { query }, reply) => writePins(await events.pins(viewer, query), reply),
  );
  read(
    '/events/:id',
    { summary: 'One event', params: idParams, gives: eventDetail },
    (viewer, { params }) => events.detail(viewer, params.id),
  );
  read(
    '/events/:id/calendar.ics',
    { summary: 'One event as text/calendar', params: idParams, gives: z.string() },
    async (viewer, { params }, reply) => {
      const text = await events.calendar(viewer, params.id);
      reply.type('text/calendar; charset=utf-8');
      return text;
    },
  );
  read(
    '/events/:id/invitations',
    {
      summary: 'The friends I have invited',
      params: idParams,
      gives: z.object({ userIds: z.array(z.string()) }),
    },
    async (viewer, { params }) => ({ userIds: await events.invitedBy(viewer, params.id) }),
  );
  read(
    '/me/events',
    {
      summary: 'Events I attend, host or took part in',
      querystring: pageQuery.extend({ list: z.enum(MY_EVENT_LISTS).default('going') }),
      gives: pageOf(event),
    },
    (viewer, { query }) => events.mine(viewer, query),
  );
  route(
    app,
    'GET /me/venues',
    { summary: 'Where I hosted lately', gives: z.object({ places: z.array(place) }) },
    async ({ user }) => ({ places: await events.recentVenues(user.id) }),
  );

  route(
    app,
    'POST /events',
    { summary: 'Post a meetup', body: newEvent('meetup'), gives: eventInFull, status: 201 },
    async ({ user, body }) => events.one(await players.viewer(user), await events.post(user, body)),
  );
  change(
    'PATCH /events/:id',
    // The widest limits: the service holds each type of event to its own.
    { summary: 'Edit my event', body: eventChanges('tournament') },
    events.edit,
  );
  change(
    'POST /events/:id/cancel',
    { summary: 'Cancel my meetup', body: cancellation.nullish() },
    events.cancel,
  );
  change('POST /events/:id/extend', { summary: 'Add weeks to my series' }, events.extend);
  change(
    'PUT /events/:id/note',
    { summary: 'Leave a note for everyone going', body: hostNote },
    events.setNote,
  );
  change(
    'DELETE /events/:id/attendees/:userId',
    { summary: 'Remove an attendee for good', params: idParams.extend({ userId: id }) },
    events.removeAttendee,
    ({ params }) => params.userId,
  );

  route(
    app,
    'POST /events/:id/rsvp',
    { summary: 'Take a seat', params: idParams, gives: eventInFull },
    ({ user, params }) => events.join(user, params.id),
  );
  change(
    'PATCH /events/:id/rsvp',
    { summary: 'Change the details of my RSVP', body: rsvpDetails },
    events.setRsvpDetails,
  );
  route(
    app,
    'DELETE /events/:id/rsvp',
    { summary: 'Give up my seat', params: idParams, gives: eventInFull },
    async ({ user, params }) => {
      await events.leave(user, params.id);
      return events.justLeft(await players.viewer(user), params.id);
    },
  );
  change(
    'PUT /events/:id/seat-alert',
    { summary: 'Tell me if a seat opens' },
    events.setSeatAlert,
    () => true,
  );
  change(
    'DELETE /events/:id/seat-alert',
    { summary: 'Stop waiting for a seat' },
    events.setSeatAlert,
    () => false,
  );
  action(
    app,
    'POST /events/:id/invitations',
    { summary: 'Invite friends', params: idParams, body: invitations },
    ({ user, params, body }) => events.invite(user, params.id, body.userIds),
  );
}

export const eventFrames = ({ events, players }) => ({
  async 'event:watching'(userId, { eventId }, client) {
    client.follow('event', null);
    if (!eventId) return;
    await events.one(await players.viewerOf(userId), eventId);
    client.follow('event', topics.event(eventId));
  },
});
