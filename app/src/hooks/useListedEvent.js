import { useQueryClient } from '@tanstack/react-query';

/**
 * The newest copy of an event in any cached list, as `{event, updatedAt}`, or undefined. It has
 * the time and the address, but no attendees or directions.
 */
export function useListedEvent(id, { enabled }) {
  const queryClient = useQueryClient();
  if (!enabled) return undefined;
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: ['events'] })
    .map(({ state }) => ({
      event: state.data?.pages?.flatMap((page) => page.events).find((event) => event.id === id),
      updatedAt: state.dataUpdatedAt,
    }))
    .filter(({ event }) => event)
    .sort((a, b) => b.updatedAt - a.updatedAt)[0];
}
