import {
  DAY_MS,
  QUOTAS,
  RADIUS_KM,
  cellsAround,
  distanceKm,
  eventState,
  isOpenState,
} from '@local-chess/domain';
import { topics } from '../../realtime/bus.js';
import { changeMail } from './changeMail.js';
import * as queries from './queries.js';
import { rsvpsOf, takeSeatAlerts } from './rsvpQueries.js';

const RECIPIENTS_A_JOB = 200;
const SERIES_WARNING_MS = 6 * DAY_MS;

export const noticeAbout = (event, notice) => ({
  ...notice,
  eventId: event.id,
  detail: { title: event.title, ...notice.detail },
});

/** Who is told what about an event. All of it is stored in the transaction of the change. */
export function createAnnouncements(parts) {
  const { db, transact, bus, clock, config, jobs, mailer, quotas, players, notifications, cards } =
    parts;
  const isOpen = (event) => event && isOpenState(eventState(event, clock.now()));

  function changed(tx, event, userIds = []) {
    const frame = { type: 'event:changed', eventId: event.id };
    bus.send(tx, [topics.event(event.id), ...userIds.map(topics.user)], frame);
  }

  jobs.handle('changeMail', async ({ userId, eventId, detail }) => {
    const [user] = await players.find([userId]);
    const link = config.publicUrl && `${config.publicUrl}/e/${eventId}`;
    if (user) await mailer?.send({ to: user.email, ...changeMail(detail, link) });
  });

  /** Tells the given RSVPs, by default all who are going, of a change to their plans. */
  async function toAttendees(tx, event, host, change, rsvps) {
    const going = rsvps ?? (await rsvpsOf(tx, [event.id])).filter(({ state }) => state === 'going');
    changed(
      tx,
      event,
      going.map(({ userId }) => userId),
    );
    if (!change) return;
    // A club speaks for itself, so its news also reaches a player who has a block with an organiser.
    const from = event.clubId ? null : host;
    const detail = { title: event.title, ...change };
    await notifications.send(
      tx,
      going.map(({ userId }) => noticeAbout(event, { userId, type: 'eventChange', from, detail })),
    );
    for (const { userId } of going.filter(
      (rsvp) => rsvp.emailChanges && rsvp.userId !== host?.id,
    )) {
      await jobs.add(tx, 'changeMail', { userId, eventId: event.id, detail });
    }
  }

  async function seatOpened(tx, event) {
    if (!isOpen(event)) return;
    const waiting = await takeSeatAlerts(tx, { eventId: event.id });
    await notifications.send(
      tx,
      waiting.map(({ userId }) => noticeAbout(event, { userId, type: 'seatOpened' })),
    );
  }

  async function tellNeighbours(tx, card, neighbourIds) {
    // The host stays unlocked, so that what they do next never waits for a city to be told.
    const ids = await players.hold(tx, neighbourIds);
    const host = await players.viewerOf(card.hostId, tx);
    const prefsOf = await notifications.prefsOf(tx, ids);
    const willing = ids.filter(
      (id) => id !== host.id && host.seesPlayer(id) && prefsOf(id).nearbyMeetup,
    );
    const allowed = await quotas.spendEach(tx, willing, 'nearbyNotices', QUOTAS.nearbyNotices);
    const notice = { type: 'nearbyMeetup', from: host, onceKey: `nearby ${card.id}` };
    await notifications.send(
      tx,
      allowed.map((userId) => noticeAbout(card, { ...notice, userId })),
    );
  }

  // One job tells one slice of a cell and leaves the next behind, so requests run in between.
  jobs.handle('nearbyMeetup', async ({ eventId, cells, afterId = '' }, finish) => {
    const [card] = await cards.find([eventId]);
    if (!isOpen(card)) return;
    const slice = await players.inCell(cells[0], afterId, RECIPIENTS_A_JOB);
    const ids = slice
      .filter((city) => distanceKm(city, card.place) <= RADIUS_KM)
      .map(({ id }) => id);
    const next =
      slice.length === RECIPIENTS_A_JOB
        ? { cells, afterId: slice.at(-1).id }
        : { cells: cells.slice(1) };
    await transact(async (tx) => {
      // Run twice, a slice would spend its recipients' quota twice.
      if (!(await finish(tx))) return;
      if (ids.length) await tellNeighbours(tx, card, ids);
      const id = `nearby ${eventId} ${next.cells.length} ${next.afterId}`;
      if (next.cells.length) await jobs.add(tx, 'nearbyMeetup', { eventId, ...next }, { id });
    });
  });

  jobs.handle('seriesEnding', async ({ eventId }) => {
    const [card] = await cards.find([eventId]);
    if (!isOpen(card) || (await queries.seriesFrom(db, card)).length > 1) return;
    const notice = { userId: card.hostId, type: 'seriesEnding', onceKey: `series ${card.id}` };
    await transact((tx) => notifications.send(tx, [noticeAbout(card, notice)]));
  });

  return {
    changed,
    toAttendees,
    seatOpened,
    posted: (tx, event, place) =>
      jobs.add(tx, 'nearbyMeetup', { eventId: event.id, cells: cellsAround(place, RADIUS_KM) }),
    lastOfSeries: (tx, event) =>
      jobs.add(
        tx,
        'seriesEnding',
        { eventId: event.id },
        { runAt: event.startAt - SERIES_WARNING_MS },
      ),
  };
}
