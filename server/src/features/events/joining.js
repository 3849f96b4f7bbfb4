import { eventState, isOpenState } from '@local-chess/domain';
import { distinct } from '../../db/batched.js';
import { conflict, invalid, notFound } from '../../errors.js';
import { requireActive } from '../players/service.js';
import { noticeAbout } from './announcements.js';
import * as queries from './queries.js';
import * as rsvpQueries from './rsvpQueries.js';
import { refuse } from './seating.js';

export const asColumns = (values) =>
  Object.fromEntries(
    Object.entries(values).map(([name, value]) => [
      name,
      typeof value === 'boolean' ? +value : value,
    ]),
  );

/** A seat can be given up even while its event is hidden or its club is under review. */
const seesOrAttends = async (viewer, event, tx) =>
  viewer.seesEvent(event) ||
  (viewer.seesPlayer(event.hostId) && rsvpQueries.seatOf(tx, event.id, viewer.id));

export function createJoining(parts) {
  const { db, transact, clock, visibility, players, notifications, announcements } = parts;
  const stateOf = (event) => eventState(event, clock.now());

  /** Runs `change(tx, viewer, event, input)` with the player and the event locked. */
  const onEvent =
    (change, isKnown = (viewer, event) => viewer.seesEvent(event)) =>
    (user, eventId, input) =>
      transact(async (tx) => {
        const viewer = (await players.lock(tx, [user.id])).get(user.id);
        const [event] = await queries.lockEvents(tx, [eventId]);
        if (!event || !(await isKnown(viewer, event, tx))) throw notFound('event');
        await change(tx, viewer, event, input);
      });

  /** Frees a player's seat on a locked event, if they hold one. */
  async function freeSeat(tx, event, userId, state = 'cancelled') {
    if (
      !(await rsvpQueries.updateGoing(tx, event.id, userId, { state, ...rsvpQueries.NO_DETAILS }))
    )
      return;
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

    leave: onEvent(async (tx, viewer, event) => {
      if (stateOf(event) === 'ended') throw refuse('ended');
      await freeSeat(tx, event, viewer.id);
    }, seesOrAttends),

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
      const sees = await visibility.whoSees(tx, [event.hostId]);
      const notices = (await rsvpQueries.addInvitations(tx, rows))
        .filter(({ userId }) => sees(event.hostId, userId))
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
