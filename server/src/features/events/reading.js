import { eventState, isOpenState } from '@local-chess/domain';
import { byId } from '../../db/batched.js';
import { TIME_CURSOR, readCursor, toPage } from '../../paging.js';
import { toIso } from '../../shapes.js';
import { toCalendar } from './calendar.js';
import { furtherStarts } from './posting.js';
import { asEvent, asEventInFull } from './present.js';
import * as queries from './queries.js';

const RECENT_VENUES = 5;
const RECENT_EVENTS = 30;

export function createReading({ db, clock, config, cards }) {
  const cardsOf = (rows) => cards.find(rows.map(({ id }) => id));

  async function seriesOf(card) {
    if (!card.seriesId) return null;
    const dates = await queries.seriesFrom(db, card);
    const later = dates.filter(
      (date) => date.id !== card.id && isOpenState(eventState(date, clock.now())),
    );
    return {
      nextId: later[0]?.id ?? null,
      laterCount: later.length,
      laterGoingCount: (await cardsOf(later))
        .flatMap(({ going }) => going)
        .filter(({ id }) => id !== card.hostId).length,
      lastStartAt: toIso((later.at(-1) ?? card).startAt),
      extendableWeeks: furtherStarts(dates.at(-1), card.place.timeZone, clock.now()).length,
    };
  }

  const tookPart = (viewer, card, userId) =>
    card.hostId === userId ||
    card.going.some((attendee) => attendee.id === userId && viewer.seesRsvp(attendee, card));

  return {
    one: async (viewer, id) => asEventInFull(viewer, await cards.require(viewer, id), clock.now()),

    /** For a player who has just given up their seat, so it may be one that they can no longer open. */
    justLeft: async (viewer, id) => asEventInFull(viewer, (await cards.find([id]))[0], clock.now()),

    async detail(viewer, id) {
      const card = await cards.require(viewer, id);
      return {
        ...asEventInFull(viewer, card, clock.now()),
        overlaps: await queries.overlapping(db, viewer.id, card),
        series: await seriesOf(card),
      };
    },

    async calendar(viewer, id) {
      const now = clock.now();
      return toCalendar(asEvent(viewer, await cards.require(viewer, id), now), { ...config, now });
    },

    async mine(viewer, { list, cursor, limit }) {
      const after = readCursor(cursor, TIME_CURSOR);
      const rows = await queries.myEventPage(db, viewer.id, list, clock.now(), { after, limit });
      const { page, nextCursor } = toPage(rows, limit, ({ startAt, id }) => [startAt, id]);
      return {
        events: (await cardsOf(page)).map((card) => asEvent(viewer, card, clock.now())),
        nextCursor,
      };
    },

    async recentVenues(userId) {
      const ids = (await queries.recentPlaceIds(db, userId, RECENT_VENUES)).map(
        ({ placeId }) => placeId,
      );
      const found = byId(ids.length ? await queries.placesById(db, ids) : []);
      return ids.map((id) => found.get(id));
    },

    async mutual(viewer, otherId) {
      return (await cardsOf(await queries.sharedBy(db, viewer.id, otherId, RECENT_EVENTS)))
        .filter((card) => viewer.seesEvent(card) && tookPart(viewer, card, otherId))
        .map((card) => asEvent(viewer, card, clock.now()));
    },

    /** Those the viewer may see among the hosts and attendees of their latest past meetups. */
    async playedWith(viewer) {
      const rows = await queries.myEventPage(db, viewer.id, 'past', clock.now(), {
        limit: RECENT_EVENTS,
      });
      const people = (await cardsOf(rows))
        .filter((card) => viewer.seesEvent(card) && !card.isCancelled)
        .flatMap((card) =>
          [card.host, ...card.going].filter((one) => one && tookPart(viewer, card, one.id)),
        );
      return [...byId(people).values()];
    },

    countHosted: (userId) => queries.countHosted(db, userId, clock.now()),
  };
}
