import { randomUUID } from 'node:crypto';
import { distanceKm, RADIUS_KM } from '@local-chess/domain';
import { invalid } from '../../errors.js';
import { searchKey } from '../../gazetteer/searchKey.js';
import {
  allCredits,
  findPinsAround,
  findUsablePlace,
  findVenues,
  forgetPin,
  insertPlace,
  pinsOf,
  toPlace,
  withdrawPin,
} from './queries.js';
import { firstDistinct, isSameSpot, rankVenues, SPOT_KM } from './ranking.js';
import { loadStarterVenues } from './starterVenues.js';

const MAX_VENUES = 20;
const MAX_DISTANT_VENUES = 3;

export function createPlaces({ db, gazetteer, clock }) {
  const starterVenues = loadStarterVenues(gazetteer);

  async function matchingVenues(userId, wanted) {
    const { words, near } = wanted;
    const bundled = [...starterVenues.values()].filter((venue) =>
      words.every((word) => venue.searchKey.includes(word)),
    );
    const venues = [...bundled, ...(await findVenues(db, userId, wanted))];
    return near ? venues.filter((venue) => distanceKm(venue, near) <= RADIUS_KM) : venues;
  }

  async function searchVenues(userId, text, near) {
    const words = searchKey(text).split(' ').filter(Boolean);
    const listsNearby = near && text === '';
    if (words.length === 0 && !listsNearby) return [];

    let venues = await matchingVenues(userId, { words, near });
    if (venues.length === 0 && near && !listsNearby) {
      // A host may name a venue for a trip, but "park" should not list the parks of the world.
      const distant = await matchingVenues(userId, { words, anyFew: MAX_DISTANT_VENUES + 1 });
      if (distant.length <= MAX_DISTANT_VENUES) venues = distant;
    }
    return firstDistinct(rankVenues(venues, { words, near, userId }), MAX_VENUES).map(toPlace);
  }

  /** Cities and venues, best first, each with its `kind`. */
  async function search(userId, { q = '', kind, lat, lng }) {
    const near = lat === undefined || lng === undefined ? undefined : { lat, lng };
    const cities = kind === 'venue' ? [] : gazetteer.searchCities(q, near);
    const venues = kind === 'city' ? [] : await searchVenues(userId, q, near);

    const cityResults = cities.map((city) => ({ kind: 'city', ...city }));
    const venueResults = venues.map((venue) => ({ kind: 'venue', ...venue }));
    // A venue's whole name outranks a village that merely resembles it.
    const isNamed = ({ name }) => searchKey(name) === searchKey(q);
    const venuesLead = venues.some(isNamed) && !cities.slice(0, 1).some(isNamed);
    return venuesLead ? [...venueResults, ...cityResults] : [...cityResults, ...venueResults];
  }

  async function resolveId(tx, userId, id) {
    if (starterVenues.has(id)) {
      const place = toPlace(starterVenues.get(id));
      await insertPlace(tx, { ...place, source: 'starter', createdAt: clock.now() });
      return place;
    }
    const place = await findUsablePlace(tx, userId, id);
    if (!place) throw invalid({ place: 'This place is not available. Choose another.' });
    return place;
  }

  async function resolvePin(tx, userId, { name, address = '', lat, lng }) {
    const pin = { name, address, lat, lng };
    const neighbours = await findPinsAround(tx, pin, SPOT_KM.sameName);
    const repeated = neighbours.find(
      (other) =>
        other.authorId === userId && Object.keys(pin).every((key) => other[key] === pin[key]),
    );
    if (repeated) return toPlace(repeated);

    const place = {
      id: randomUUID(),
      ...pin,
      cityName: gazetteer.cityAt(pin).name,
      timeZone: gazetteer.timeZoneAt(pin),
    };
    await insertPlace(tx, {
      ...place,
      source: 'pin',
      authorId: userId,
      spotId: neighbours.find((other) => isSameSpot(other, pin))?.spotId ?? randomUUID(),
      createdAt: clock.now(),
    });
    return place;
  }

  return {
    search,
    credits: () => allCredits(db),
    cityAt: gazetteer.cityAt,
    basemap: gazetteer.basemap,

    /** Turns a search result's id or a host's pin into a Place that is stored in `places`. */
    resolve: (tx, userId, newPlace) =>
      newPlace.id ? resolveId(tx, userId, newPlace.id) : resolvePin(tx, userId, newPlace),

    /** Drops a pin from search, for when a moderator hides what was posted there. */
    withdraw: withdrawPin,
    forgetPin,
    pinsOf,
  };
}
