import { rsvpRefusal, RSVP_REFUSALS, stateNow } from '@local-chess/domain';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { eventWords } from '../constants/eventWords';
import {
  fetchEvent,
  giveUpSeat,
  saveRsvpDetails,
  setSeatAlert,
  takeSeat,
} from '../services/events';
import { askForPushPermission } from '../services/push';
import { cancelReminder } from '../services/reminders';
import { toast } from '../stores/overlays';
import { holdsSeat, seatsAfter } from '../utils/plans';
import { useMe } from './useAccount';
import { eventKey, storeEvent } from './useEvent';
import { MY_EVENTS_KEY } from './useMyEvents';
import { useNow } from './useNow';
import { useOnline } from './useOnline';

/** Why the player cannot change their RSVP now, in words, or null. */
function useRsvpObstacle(event) {
  const now = useNow();
  const isOnline = useOnline();
  const isSuspended = useMe().data?.status === 'suspended';
  const refusal = holdsSeat(event, now)
    ? null
    : rsvpRefusal({ state: stateNow(event, now), wasRemoved: event.wasRemoved, isSuspended });
  if (refusal) return { refusal, obstacle: RSVP_REFUSALS[refusal] };
  return { refusal, obstacle: isOnline ? null : eventWords.rsvp.offline };
}

async function warnIfOverlapping(eventId) {
  // The seat is taken either way, so a warning that cannot be loaded is no error.
  const event = await fetchEvent(eventId).catch(() => null);
  if (!event?.overlaps.length) return;
  const { overlap, overlapTitle } = eventWords.rsvp;
  toast(overlap(event.overlaps), { title: overlapTitle, icon: 'warning' });
}

/**
 * Takes or gives up a seat. Every copy shows it at once, and goes back if the server refuses.
 * `warnOfOverlap` is for cards, which do not know of an overlap beforehand.
 */
export function useRsvp(event, { warnOfOverlap = false } = {}) {
  const queryClient = useQueryClient();
  const { mutate, isPending } = useMutation({
    mutationFn: ({ before, isGoing }) => (isGoing ? takeSeat : giveUpSeat)(before.id),
    onMutate: async ({ before, isGoing }) => {
      await queryClient.cancelQueries({ queryKey: eventKey(before.id) });
      storeEvent(queryClient, seatsAfter(before, isGoing, Date.now()));
    },
    onSuccess: (saved) => {
      storeEvent(queryClient, saved);
      if (saved.isGoing) askForPushPermission();
      else if (!saved.isHost) cancelReminder(saved.id);
      if (saved.isGoing && warnOfOverlap) warnIfOverlapping(saved.id);
      queryClient.invalidateQueries({ queryKey: MY_EVENTS_KEY });
      // The overlap warnings of this event and of others may have changed.
      queryClient.invalidateQueries({ queryKey: ['events', 'detail'] });
    },
    onError: (error, { before }) => {
      storeEvent(queryClient, seatsAfter(before, before.isGoing, Date.now()));
      toast(error.message);
      queryClient.invalidateQueries({ queryKey: ['events'] });
    },
  });
  return {
    ...useRsvpObstacle(event),
    isPending,
    setGoing: (isGoing, onSettled) => mutate({ before: event, isGoing }, { onSettled }),
  };
}

/** Saves what the player brings, their note to the host, or their wish for e-mail. */
export function useRsvpDetails(eventId) {
  const queryClient = useQueryClient();
  return useMutation({
    // One at a time, so that quick taps on two switches cannot be answered out of order.
    scope: { id: `rsvp-details:${eventId}` },
    mutationFn: (details) => saveRsvpDetails(eventId, details),
    onSuccess: (saved) => storeEvent(queryClient, saved),
  });
}

export function useSeatAlert(eventId) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (wanted) => setSeatAlert(eventId, wanted),
    onSuccess: (_saved, wanted) => {
      storeEvent(queryClient, { id: eventId, wantsSeatAlert: wanted });
      if (wanted) askForPushPermission();
    },
    onError: (error) => toast(error.message),
  });
}
