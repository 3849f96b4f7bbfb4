import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { moveWords } from '../constants/hostingWords';
import { postTournament } from '../services/clubs';
import { fetchEvent } from '../services/events';
import {
  cancelEvent,
  editEvent,
  extendSeries,
  fetchRecentVenues,
  postMeetup,
  removeAttendee,
  saveHostNote,
} from '../services/hosting';
import { askForPushPermission } from '../services/push';
import { confirm } from '../stores/overlays';
import { eventFieldsOf, weeksOf } from '../utils/meetupSchema';
import { differences, reachOf, valuesOfEvent } from '../utils/meetupValues';
import { useMe } from './useAccount';
import { storeEvent } from './useEvent';
import { useOnline } from './useOnline';

// Under 'events', so that the list is refreshed by whatever a host saves.
export const useRecentVenues = () =>
  useQuery({ queryKey: ['events', 'venues'], queryFn: fetchRecentVenues });

/** What stops the player from hosting right now: 'offline', 'suspended' or null. */
export function useHostingObstacle() {
  const isOnline = useOnline();
  const { data: me } = useMe();
  if (!isOnline) return 'offline';
  return me?.status === 'suspended' ? 'suspended' : null;
}

/** A change may move pins, reorder lists and reach other dates, so all of them are refreshed. */
function useHostMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess(event) {
      if (event?.id) storeEvent(queryClient, event);
      queryClient.invalidateQueries({ queryKey: ['events'] });
    },
  });
}

const changesBetween = (before, after) => differences(eventFieldsOf(before), eventFieldsOf(after));

async function post({ id, clubId, values, isRetry }) {
  const send = clubId ? (fields) => postTournament(clubId, fields) : postMeetup;
  const event = await send({
    ...eventFieldsOf(values),
    id,
    weeks: weeksOf(values),
    hostIsPlaying: values.hostIsPlaying,
  });
  askForPushPermission();
  if (!isRetry) return event;

  // If an earlier try arrived and only its reply was lost, the server answers with that version.
  const changes = changesBetween(valuesOfEvent(event, Date.now()), values);
  if (Object.keys(changes).length === 0) return event;
  return editEvent(event.id, { ...changes, scope: event.seriesId ? 'following' : 'one' });
}

async function confirmMove(id, changes, scope) {
  const moves = {
    time: 'startLocal' in changes || 'durationMin' in changes,
    place: 'place' in changes,
  };
  if (!moves.time && !moves.place) return true;

  // Players may have joined while the form was open.
  const reach = reachOf(await fetchEvent(id), scope);
  if (reach.rsvps === 0) return true;
  return confirm({
    title: moveWords.title(moves),
    message: moveWords.message(reach),
    confirmLabel: moveWords.confirm,
    cancelLabel: moveWords.decline,
  });
}

/** Sends only what changed, so that an edit to later dates keeps their other differences. */
async function edit(id, { values, baseValues }) {
  const changes = changesBetween(baseValues, values);
  if (Object.keys(changes).length === 0) return { id };
  if (!(await confirmMove(id, changes, values.scope))) return null;
  // A new place may keep another clock, and the time in the form is meant on that one.
  const start = changes.place && { startLocal: values.startLocal };
  return editEvent(id, { ...changes, ...start, scope: values.scope });
}

export const usePostMeetup = () => useHostMutation(post);
export const useEditEvent = (id) => useHostMutation((form) => edit(id, form));
export const useCancelEvent = (id) => useHostMutation((details) => cancelEvent(id, details));
export const useExtendSeries = (id) => useHostMutation(() => extendSeries(id));
export const useHostNote = (id) => useHostMutation((note) => saveHostNote(id, note));
export const useRemoveAttendee = (id) => useHostMutation((userId) => removeAttendee(id, userId));
