import { batched, byId, distinct } from '../../db/batched.js';
import { revisionCache } from '../../db/revisionCache.js';
import { notFound } from '../../errors.js';
import * as queries from './queries.js';
import { rsvpsOf, seatAlertsOf } from './rsvpQueries.js';
import { venueClock } from '../../venueTime.js';

const publicPart = ({ id, displayName, cityName, skillLevel, whoSeesRsvps }) => ({
  id,
  displayName,
  cityName,
  skillLevel,
  whoSeesRsvps,
});

const asAttendee = (user, { bringsSet, bringsClock, emailChanges, note, createdAt }) =>
  Object.assign(publicPart(user), { bringsSet, bringsClock, emailChanges, note, createdAt });

export const withAttendee = (card, user, details) => ({
  ...card,
  goingCount: card.goingCount + 1,
  going: [...card.going, asAttendee(user, details)],
});

/** A card is all there is to know about an event, before any viewer's limits are applied. */
export function createCards({ db, players }) {
  async function load(executor, ids) {
    const [events, rsvps, alerts] = await Promise.all([
      queries.eventsById(executor, ids),
      rsvpsOf(executor, ids),
      seatAlertsOf(executor, ids),
    ]);
    const [venues, users] = await Promise.all([
      queries.placesById(executor, distinct(events.map(({ placeId }) => placeId))),
      players.find(
        [...events.map(({ hostId }) => hostId), ...rsvps.map(({ userId }) => userId)],
        executor,
      ),
    ]);
    const places = byId(venues);
    const people = byId(users.map(publicPart));

    const cards = byId(
      events.map((event) => {
        const place = places.get(event.placeId);
        return {
          place,
          host: people.get(event.hostId),
          going: [],
          removedIds: [],
          alertIds: [],
          ...venueClock(event, place.timeZone),
          ...event,
        };
      }),
    );
    for (const rsvp of rsvps) {
      const [card, user] = [cards.get(rsvp.eventId), people.get(rsvp.userId)];
      if (rsvp.state === 'removed') card.removedIds.push(rsvp.userId);
      // An account can be deleted between the two reads.
      else if (user) card.going.push(asAttendee(user, rsvp));
    }
    for (const { eventId, userId } of alerts) cards.get(eventId).alertIds.push(userId);
    return cards;
  }

  const cached = revisionCache({ load, maxSize: 150_000, sizeOf: (card) => 3 + card.going.length });

  /** The current cards for a list of ids, in that order, leaving out those that do not exist. */
  const find = batched(async (idLists) => {
    const cards = await cached.at(db, await queries.eventRevisions(db, distinct(idLists.flat())));
    return idLists.map((ids) => ids.map((id) => cards.get(id)).filter(Boolean));
  });

  return {
    ...cached,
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
