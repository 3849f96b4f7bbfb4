import { HOUR_MS, isOpenState, MINUTE_MS, stateNow } from '@local-chess/domain';

const REMINDER_LEADS_MS = [HOUR_MS, 10 * MINUTE_MS];

const startOf = (event) => new Date(event.startAt).getTime();

/** Whether the player is still expected at an event. */
export const isPlanned = (event, now) =>
  Boolean(event.isGoing || event.isHost) && isOpenState(stateNow(event, now));

/** Whether there is a seat to give up. A hidden event keeps its seats, as it may come back. */
export const holdsSeat = (event, now) =>
  event.isGoing && event.state !== 'cancelled' && now < Date.parse(event.endAt);

export const nextPlan = (events, now) =>
  events.filter((event) => isPlanned(event, now)).sort((a, b) => startOf(a) - startOf(b))[0];

/** An hour before the start, ten minutes before when that has passed, or null for none. */
export function reminderTime(event, now) {
  if (!isPlanned(event, now)) return null;
  return REMINDER_LEADS_MS.map((lead) => startOf(event) - lead).find((at) => at > now) ?? null;
}

/** The seat fields as they will be once the server accepts an RSVP or its cancellation. */
export function seatsAfter(event, isGoing, now) {
  const goingCount = event.goingCount + Number(isGoing) - Number(event.isGoing);
  return { id: event.id, isGoing, goingCount, state: stateNow({ ...event, goingCount }, now) };
}
