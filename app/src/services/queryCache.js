import { DAY_MS } from '@local-chess/domain';
import { notifyManager, QueryClient } from '@tanstack/react-query';

export const KEPT_MS = 7 * DAY_MS;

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
