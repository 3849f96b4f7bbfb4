import { DAY_MS } from '@local-chess/domain';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { notifyManager, QueryClient } from '@tanstack/react-query';
import { removeOldestQuery } from '@tanstack/react-query-persist-client';
import { playerStorage } from './deviceStore';

const KEPT_MS = 7 * DAY_MS;
const PAINT_WAIT_MS = 120;
// Raise this when a persisted reply changes shape, so that older copies are dropped.
const CACHE_VERSION = '1';

// By default each change to the cache gets a timer, and so a render, of its own. One tap makes several.
const dueNotices = [];
notifyManager.setScheduler((notify) => {
  if (dueNotices.push(notify) > 1) return;
  setTimeout(() => dueNotices.splice(0).forEach((due) => due()));
});

const isRefusal = (error) => error?.status >= 400 && error.status < 500;

export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 30_000,
        gcTime: KEPT_MS,
        retry: (failures, error) => failures < 2 && !isRefusal(error),
      },
      // A save fails in front of the player, and is never queued to happen by surprise later.
      mutations: { networkMode: 'always' },
    },
  });

// A failed refetch keeps the last good copy, unless the server said that it is gone.
const isKept = ({ meta, state }) =>
  Boolean(meta?.persist) && state.data !== undefined && state.error?.status !== 404;

// A save starts in the same task as the change that caused it. Writing out thousands of pins there
// would hold back the tap's answer.
async function serializeAfterPaint(client) {
  await new Promise((resolve) => setTimeout(resolve, PAINT_WAIT_MS));
  return JSON.stringify(client);
}

/** Saves the queries marked `meta: {persist: true}` on the device, for this player only. */
export const persistOptionsFor = (userId) => ({
  persister: createAsyncStoragePersister({
    storage: playerStorage(userId),
    key: 'queries',
    throttleTime: 250,
    serialize: serializeAfterPaint,
    retry: removeOldestQuery,
  }),
  maxAge: KEPT_MS,
  buster: CACHE_VERSION,
  dehydrateOptions: { shouldDehydrateQuery: isKept, shouldDehydrateMutation: () => false },
});
