import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { removeOldestQuery } from '@tanstack/react-query-persist-client';
import { playerStorage } from './deviceStore';
import { KEPT_MS } from './queryCache';

const PAINT_WAIT_MS = 120;
const REPLY = 'reply:';
// Raise this when a persisted reply changes shape, so that older copies are dropped.
const CACHE_VERSION = '1';

// A failed refetch keeps the last good copy, unless the server said that it is gone.
const isKept = ({ meta, state }) =>
  Boolean(meta?.persist) && state.data !== undefined && state.error?.status !== 404;

const withQueries = (client, queries) => ({
  ...client,
  clientState: { ...client.clientState, queries },
});

/** Each reply has a key of its own, so that a new message does not write thousands of pins again. */
function replyByReply(storage) {
  let written = new Map();
  const repliesOf = (queries) =>
    new Map(queries.map(({ queryHash, state }) => [REPLY + queryHash, state.data]));

  return {
    async serialize(client) {
      // A save starts in the same task as the change that caused it, and would hold back its paint.
      await new Promise((resolve) => setTimeout(resolve, PAINT_WAIT_MS));
      const { queries } = client.clientState;
      const replies = repliesOf(queries);
      const keys = await storage.keysFrom(REPLY);
      for (const key of keys) if (!replies.has(key)) await storage.removeItem(key);
      for (const [key, reply] of replies) {
        if (written.get(key) !== reply || !keys.includes(key))
          await storage.setItem(key, JSON.stringify(reply));
      }
      written = replies;
      const bare = queries.map((query) => ({
        ...query,
        state: { ...query.state, data: undefined },
      }));
      return JSON.stringify(withQueries(client, bare));
    },

    async deserialize(text) {
      const client = JSON.parse(text);
      const queries = await Promise.all(
        client.clientState.queries.map(async (query) => {
          const data = JSON.parse(await storage.getItem(REPLY + query.queryHash));
          return { ...query, state: { data, ...query.state } };
        }),
      );
      written = repliesOf(queries);
      return withQueries(
        client,
        queries.filter(({ state }) => state.data !== null),
      );
    },
  };
}

/** Saves the queries marked `meta: {persist: true}` on the device, for this player only. */
export function persistOptionsFor(userId) {
  const storage = playerStorage(userId);
  return {
    persister: createAsyncStoragePersister({
      storage,
      key: 'queries',
      throttleTime: 250,
      retry: removeOldestQuery,
      ...replyByReply(storage),
    }),
    maxAge: KEPT_MS,
    buster: CACHE_VERSION,
    dehydrateOptions: { shouldDehydrateQuery: isKept, shouldDehydrateMutation: () => false },
  };
}
