import { distanceKm } from '@local-chess/domain';
import { searchKey } from '../../gazetteer/searchKey.js';

export const SPOT_KM = { anyName: 0.015, sameName: 0.1 };

/** The text in which a venue is searched. */
export const venueKey = ({ name, otherNames = '', address, cityName }) =>
  searchKey(`${name} ${otherNames} ${address} ${cityName}`);

/** Pins a few doors apart may be a café and a home, so those must also agree on the name. */
export function isSameSpot(one, other) {
  const isSameName = searchKey(one.name) === searchKey(other.name);
  return distanceKm(one, other) <= (isSameName ? SPOT_KM.sameName : SPOT_KM.anyName);
}

function fit(venue, words) {
  const name = searchKey(venue.name);
  if (name.startsWith(words.join(' '))) return 2;
  return words.every((word) => name.includes(word)) ? 1 : 0;
}

/** Best first: by how well the name fits, then the player's own, chess spots, and the nearest. */
export function rankVenues(venues, { words, near, userId }) {
  const standing = (venue) => (venue.authorId === userId ? 2 : Number(venue.isChessSpot ?? 0));
  return venues
    .map((venue) => ({ venue, fit: fit(venue, words), km: near ? distanceKm(venue, near) : 0 }))
    .sort((a, b) => b.fit - a.fit || standing(b.venue) - standing(a.venue) || a.km - b.km)
    .map(({ venue }) => venue);
}

/** The first `count` venues, leaving out those that repeat an earlier one's name and spot. */
export function firstDistinct(venues, count) {
  const kept = [];
  for (const venue of venues) {
    if (kept.length === count) break;
    const repeats = (earlier) =>
      distanceKm(earlier, venue) <= SPOT_KM.sameName &&
      searchKey(earlier.name) === searchKey(venue.name);
    if (!kept.some(repeats)) kept.push(venue);
  }
  return kept;
}
