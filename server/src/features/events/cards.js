import { batched, byId, chunks, distinct } from '../../db/batched.js';
import { revisionCache } from '../../db/revisionCache.js';
import { notFound } from '../../errors.js';
import * as queries from './queries.js';
import { rsvpsOf, seatAlertsOf } from './rsvpQueries.js';
import { venueClock } from './venueTime.js';

const publicPart = ({ id, displayName, cityName, skillLevel, whoSeesRsvps }) => ({
  id,
  displayName,
  cityName,
  skillLevel,
  whoSeesRsvps,
});

/** A card is all there is to know about an event, before any viewer's limits are applied. */
export function createCards({ db, players }) {
  async function load(executor, ids) {
    const [events, rsvps, alerts] = await Promise.all([
      queries.eventsById(executor, ids),
      rsvpsOf(executor, ids),
      seatAlertsOf(executor, ids),
    ]);
    const places = byId(
      await queries.placesById(executor, distinct(events.map(({ placeId }) => placeId))),
    );
    const people = new Map();
    for (const some of chunks(
      distinct([...events.map(({ hostId }) => hostId), ...rsvps.map(({ userId }) => userId)]),
    )) {
      for (const user of await players.find(some, executor)) people.set(user.id, publicPart(user));
    }

    const cards = byId(
      events.map((event) => {
        const place = places.get(event.placeId);
        const lists = { going: [], removedIds: [], alertIds: [] };
        return {
          ...event,
          ...venueClock(event, place.timeZone),
          place,
          host: people.get(event.hostId),
          ...lists,
        };
      }),
    );
    for (const { eventId, userId, state, ...details } of rsvps) {
      if (state === 'removed') cards.get(eventId).removedIds.push(userId);
      else cards.get(eventId).going.push({ ...people.get(userId), ...details });
    }
    for (const { eventId, userId } of alerts) cards.get(eventId).alertIds.push(userId);
    return cards;
  }

  const cached = revisionCache({ load, maxSize: 150_000, sizeOf: (card) => 3 + card.going.length });

  /** The current cards for a list of ids, in that order, leaving out those that do not exist. */
  const find = batched(async (idLists) => {
    const revisions = [];
    for (const some of chunks(distinct(idLists.flat()))) {
      revisions.push(...(await queries.revisionsOf(db, 'events', some)));
    }
    const cards = await cached(db, revisions);
    return idLists.map((ids) => ids.map((id) => cards.get(id)).filter(Boolean));
  });

  return {
    find,
    /** Its host and those going still find a hidden event, to learn that it is gone. */
    async require(viewer, id) {
      const [card] = await find([id]);
      const wasGoing =
        card && (viewer.hosts(card) || card.going.some(({ id }) => id === viewer.id));
      const isKnown =
        card && (viewer.seesEvent(card) || (wasGoing && viewer.seesPlayer(card.hostId)));
      if (!isKnown) throw notFound('event');
      return card;
    },
  };
}
