import {
  cellsAround,
  distanceBand,
  distanceKm,
  eventState,
  matchesFilters,
} from '@local-chess/domain';
import { batched, distinct } from '../../db/batched.js';
import { revisionCache } from '../../db/revisionCache.js';
import { TIME_CURSOR, readCursor, toPage } from '../../paging.js';
import { toIso } from '../../shapes.js';
import { asEvent } from './present.js';
import * as queries from './queries.js';
import { venueClock } from '../../venueTime.js';

const byStart = (a, b) => a.startAt - b.startAt || (a.id < b.id ? -1 : Number(a.id > b.id));

const strangersViews = new WeakMap();

/** Strangers share one object for each card, state and band, so it is serialised only once. */
function asNearby(viewer, card, band, now) {
  const build = () => Object.assign(asEvent(viewer, card, now), { distanceBand: band });
  if (!viewer.isStrangerTo(card)) return build();
  if (!strangersViews.has(card)) strangersViews.set(card, {});
  return (strangersViews.get(card)[eventState(card, now) + band] ??= build());
}

const pinViews = new WeakMap();

/** Likewise there are only two pins for a listing: with friends going, and without. */
function asPin(listing, hasFriends) {
  if (!pinViews.has(listing)) pinViews.set(listing, []);
  return (pinViews.get(listing)[+hasFriends] ??= Object.assign(
    venueClock(listing, listing.timeZone),
    listing,
    { startAt: toIso(listing.startAt), endAt: toIso(listing.endAt), hasFriends },
  ));
}

/** Searches in memory, over each 1° cell's upcoming events as of the cell's current revision. */
export function createNearby({ db, clock, cards }) {
  const cached = revisionCache({
    maxSize: 300_000,
    sizeOf: (listings) => listings.length,
    async load(executor, cells) {
      const byCell = new Map(cells.map((cell) => [cell, []]));
      const listings = await queries.listedInCells(executor, cells, clock.now());
      for (const listing of listings.sort(byStart)) byCell.get(listing.cell).push(listing);
      return byCell;
    },
  });

  const listingsIn = batched(async (cellLists) => {
    const byCell = await cached.at(db, await queries.cellRevisions(db, distinct(cellLists.flat())));
    return cellLists.map((cells) => cells.map((cell) => byCell.get(cell) ?? []));
  });

  async function idsWithFriends(viewer) {
    const friendIds = viewer.idsOf('friends');
    const events = friendIds.length
      ? await queries.upcomingAttendedBy(db, friendIds, clock.now())
      : [];
    return new Set(events.map(({ id }) => id));
  }

  /** The first `limit` matches by start time, past `after`. */
  async function search(viewer, query, { after, limit = Infinity } = {}) {
    const now = clock.now();
    const withFriends = query.friendsGoing && (await idsWithFriends(viewer));
    const isMatch = (listing) =>
      listing.endAt > now &&
      (!after || byStart(listing, after) > 0) &&
      (!withFriends || withFriends.has(listing.id)) &&
      matchesFilters(listing, query, now) &&
      viewer.seesEvent(listing) &&
      distanceKm(query, listing) <= query.radius;

    const found = [];
    for (const listings of await listingsIn(cellsAround(query, query.radius))) {
      const enough = found.length + limit;
      for (let index = 0; index < listings.length && found.length < enough; index++) {
        if (isMatch(listings[index])) found.push(listings[index]);
      }
    }
    return found.sort(byStart).slice(0, limit);
  }

  return {
    async nearby(viewer, query) {
      const [startAt, id] = readCursor(query.cursor, TIME_CURSOR) ?? [];
      const found = await search(viewer, query, {
        after: id && { startAt, id },
        limit: query.limit + 1,
      });
      const { page, nextCursor } = toPage(found, query.limit, (last) => [last.startAt, last.id]);
      const events = (await cards.find(page.map((listing) => listing.id))).map((card) =>
        asNearby(viewer, card, distanceBand(distanceKm(query, card.place)), clock.now()),
      );
      return { events, nextCursor };
    },

    async pins(viewer, query) {
      const withFriends = await idsWithFriends(viewer);
      const pins = (await search(viewer, query)).map((listing) =>
        asPin(listing, withFriends.has(listing.id)),
      );
      return { pins };
    },
  };
}
