import { RSVP_REFUSALS, eventState, isOpenState, rsvpRefusal } from '@local-chess/domain';
import { batched, byId, distinct } from '../../db/batched.js';
import { conflict, forbidden, invalid, notFound, suspended } from '../../errors.js';
import { requireActive, requireOnboarded } from '../players/service.js';
import { noticeAbout } from './announcements.js';
import * as queries from './queries.js';
import * as rsvpQueries from './rsvpQueries.js';

export const NO_DETAILS = { bringsSet: 0, bringsClock: 0, emailChanges: 0, note: '' };

export function refuse(reason) {
  const message = RSVP_REFUSALS[reason];
  if (reason === 'suspended') return suspended(message);
  if (reason === 'removed') return forbidden(message);
  return conflict(message, reason === 'full' ? 'event_full' : 'event_closed');
}

export const asColumns = (values) =>
  Object.fromEntries(
    Object.entries(values).map(([name, value]) => [
      name,
      typeof value === 'boolean' ? +value : value,
    ]),
  );

function arrivalNotices(viewer, event) {
  const tell = (type) => (userId) =>
    noticeAbout(event, { userId, type, from: viewer, onceKey: `${type} ${viewer.id} ${event.id}` });
  return [
    ...distinct([event.hostId]).map(tell('newAttendee')),
    ...(event.isUnlisted ? [] : viewer.idsOf('friends')).map(tell('friendRsvp')),
  ];
}

export function createJoining({ db, transact, clock, players, notifications, announcements }) {
  const stateOf = (event) => eventState(event, clock.now());

  /** Decides a batch of RSVPs in order of arrival, under one set of locks and one commit. */
  async function seat(tx, wishes) {
    const userIds = distinct(wishes.map(({ userId }) => userId));
    const eventIds = distinct(wishes.map(({ eventId }) => eventId));
    const viewers = await players.lock(tx, userIds);
    const events = byId(await queries.lockEvents(tx, eventIds));
    const earlier = await rsvpQueries.rsvpsAmong(tx, eventIds, userIds);
    const states = new Map(earlier.map(({ eventId, userId, state }) => [eventId + userId, state]));
    const seated = [];

    const outcomes = wishes.map(({ userId, eventId }) => {
      const [viewer, event] = [viewers.get(userId), events.get(eventId)];
      if (!event || !viewer?.seesEvent(event)) return notFound('event');
      const [state, mine] = [stateOf(event), states.get(eventId + userId)];
      if (mine === 'going' && isOpenState(state)) return null;
      const isSuspended = viewer.user.status === 'suspended';
      const reason = rsvpRefusal({ state, wasRemoved: mine === 'removed', isSuspended });
      if (reason) return refuse(reason);
      event.goingCount++;
      states.set(eventId + userId, 'going');
      seated.push({ eventId, userId, state: 'going', ...NO_DETAILS, createdAt: clock.now() });
      return null;
    });
    if (!seated.length) return outcomes;

    const changedIds = distinct(seated.map(({ eventId }) => eventId));
    await rsvpQueries.saveRsvps(tx, seated);
    await queries.recountSeats(tx, changedIds);
    for (const id of changedIds) announcements.changed(tx, events.get(id));

    // A friend who has a block with the host must not hear of the event.
    const hostIds = changedIds.map((id) => events.get(id).hostId);
    const hosts = await players.viewers(tx, hostIds);
    const notices = seated.flatMap(({ userId, eventId }) => {
      const event = events.get(eventId);
      const host = hosts.get(event.hostId);
      return arrivalNotices(viewers.get(userId), event).filter(
        (notice) => host?.seesPlayer(notice.userId) ?? true,
      );
    });
    await notifications.send(tx, notices);
    return outcomes;
  }

  const takeSeat = batched((wishes) => transact((tx) => seat(tx, wishes)));

  /** Runs `change(tx, viewer, event, input)` with the player and the event locked. */
  const onEvent = (change) => (user, eventId, input) =>
    transact(async (tx) => {
      const viewer = (await players.lock(tx, [user.id])).get(user.id);
      const [event] = await queries.lockEvents(tx, [eventId]);
      if (!event || !viewer.seesEvent(event)) throw notFound('event');
      await change(tx, viewer, event, input);
    });

  /** Frees a player's seat on a locked event, if they hold one. */
  async function freeSeat(tx, event, userId, state = 'cancelled') {
    if (!(await rsvpQueries.updateGoing(tx, event.id, userId, { state, ...NO_DETAILS }))) return;
    await queries.recountSeats(tx, [event.id]);
    announcements.changed(tx, event, [userId]);
    await announcements.seatOpened(tx, event);
  }

  function requireOpen(event) {
    if (!isOpenState(stateOf(event))) throw refuse(stateOf(event));
  }

  return {
    onEvent,
    freeSeat,
    requireOpen,

    async join(user, eventId) {
      requireOnboarded(user);
      await takeSeat({ userId: user.id, eventId });
    },

    leave: onEvent(async (tx, viewer, event) => {
      if (stateOf(event) === 'ended') throw refuse('ended');
      await freeSeat(tx, event, viewer.id);
    }),

    setRsvpDetails: onEvent(async (tx, viewer, event, details) => {
      requireActive(viewer.user);
      requireOpen(event);
      const isGoing = await rsvpQueries.updateGoing(tx, event.id, viewer.id, asColumns(details));
      if (!isGoing) throw conflict('RSVP first.');
      await queries.updateEvents(tx, [event.id]);
      announcements.changed(tx, event);
    }),

    setSeatAlert: onEvent(async (tx, viewer, event, isWanted) => {
      const alert = { eventId: event.id, userId: viewer.id };
      if (isWanted) {
        requireOpen(event);
        if (stateOf(event) !== 'full') throw conflict('A seat is free now.');
        await rsvpQueries.addSeatAlert(tx, alert);
      } else {
        await rsvpQueries.takeSeatAlerts(tx, alert);
      }
      await queries.updateEvents(tx, [event.id]);
    }),

    invite: onEvent(async (tx, viewer, event, userIds) => {
      requireActive(viewer.user);
      requireOpen(event);
      if (!userIds.every(viewer.isFriend))
        throw invalid({ userIds: 'You can invite only friends.' });
      const rows = distinct(userIds).map((userId) => ({
        eventId: event.id,
        senderId: viewer.id,
        userId,
      }));
      const host = (await players.viewers(tx, [event.hostId])).get(event.hostId);
      const notices = (await rsvpQueries.addInvitations(tx, rows))
        .filter(({ userId }) => host?.seesPlayer(userId) ?? true)
        .map(({ userId }) => noticeAbout(event, { userId, type: 'invitation', from: viewer }));
      await notifications.send(tx, notices);
    }),

    async invitedBy(viewer, eventId) {
      const rows = await rsvpQueries.invitedBy(db, eventId, viewer.id);
      return rows.map(({ userId }) => userId).filter(viewer.isFriend);
    },

    /** For a block: ends a player's seats and seat alerts at a host's coming meetups. */
    async leaveHost(tx, userId, hostId) {
      const hosted = await queries.upcomingHostedBy(tx, hostId, clock.now());
      for (const event of await queries.lockEvents(
        tx,
        hosted.map(({ id }) => id),
      )) {
        const alerts = await rsvpQueries.takeSeatAlerts(tx, { eventId: event.id, userId });
        if (alerts.length) await queries.updateEvents(tx, [event.id]);
        await freeSeat(tx, event, userId);
      }
    },
  };
}
