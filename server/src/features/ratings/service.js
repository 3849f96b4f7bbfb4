import { DAY_MS, HOUR_MS, QUOTAS } from '@local-chess/domain';
import { Refusal } from '../../errors.js';
import { toIso } from '../../shapes.js';
import { createProviders } from './providers.js';
import * as queries from './queries.js';

const NO_RATINGS = { ratings: '{}', provisional: '[]', fetchedAt: null };

const asLink = (row) => ({
  ...row,
  ratings: JSON.parse(row.ratings),
  provisional: JSON.parse(row.provisional),
  fetchedAt: toIso(row.fetchedAt),
});

export function createRatings(parts) {
  const { db, transact, clock, jobs, quotas, players } = parts;
  const providers = createProviders(parts);

  /** Refreshes fall on the hour, so that links share a job and Lichess gets them in bulk. */
  async function planRefresh(source, delayMs) {
    const runAt = Math.ceil((clock.now() + delayMs) / HOUR_MS) * HOUR_MS;
    await jobs.add(db, 'refreshRatings', { source }, { runAt, id: `ratings ${source} ${runAt}` });
    return runAt;
  }

  /** The columns to write after a fetch. A failure, which is undefined, changes only the next try. */
  const afterFetch = async (source, found) => ({
    ...(found && {
      ratings: JSON.stringify(found.ratings),
      provisional: JSON.stringify(found.provisional),
      fetchedAt: clock.now(),
    }),
    dueAt: await planRefresh(source, found === undefined ? HOUR_MS : DAY_MS),
  });

  jobs.handle('refreshRatings', async ({ source }) => {
    const { many, batchSize } = providers[source];
    const due = await queries.dueLinks(db, source, clock.now(), batchSize);
    if (!due.length) return;
    // Put off before the fetch, so that another server's refresh leaves them alone.
    const retryAt = await planRefresh(source, HOUR_MS);
    const links = await queries.takeLinks(db, source, due, clock.now(), retryAt);
    const handles = links.map(({ handle }) => handle);
    const results = handles.length ? await many(handles).catch(() => []) : [];
    for (const [index, link] of links.entries())
      await queries.updateLink(db, link, await afterFetch(source, results[index]));
    await jobs.add(db, 'refreshRatings', { source });
  });

  async function fetchNew(userId, source, handle) {
    await transact(async (tx) => {
      await players.lock(tx, [userId]);
      await quotas.spend(
        tx,
        userId,
        'ratingLookups',
        QUOTAS.ratingLookups,
        'Too many names were tried. Try again tomorrow.',
      );
    });
    const found = await providers[source].one(handle).catch(() => undefined);
    if (found === null) throw new Refusal(404, 'not_found', 'Not found', { handle: 'Not found' });
    return { ...NO_RATINGS, ...(await afterFetch(source, found)) };
  }

  return {
    async link(userId, source, { handle, isPrivate, ratings }) {
      const earlier = (await queries.linksOf(db, userId)).find((link) => link.source === source);
      const isSame = earlier?.handle.toLowerCase() === handle.toLowerCase();
      const values = isSame
        ? earlier
        : providers[source]
          ? await fetchNew(userId, source, handle)
          : NO_RATINGS;
      const row = {
        ...values,
        ...(ratings && { ratings: JSON.stringify(ratings) }),
        userId,
        source,
        handle,
        isPrivate: +(isPrivate ?? earlier?.isPrivate ?? false),
      };
      await queries.saveLink(db, row);
      return asLink(row);
    },

    unlink: (userId, source) => queries.deleteLink(db, userId, source),

    /** A private link is left out whole, for all but its owner. */
    shownTo: async (viewerId, userId) =>
      (await queries.linksOf(db, userId))
        .filter((link) => viewerId === userId || !link.isPrivate)
        .map(asLink),
  };
}
