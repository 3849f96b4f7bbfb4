import { DAY_MS, EVENT_LIMITS, MIN_LEAD_MINUTES, MINUTE_MS } from './limits.js';

const instant = (value) => new Date(value).getTime();

/** The state that follows from what happened to an event, its seats and the clock. */
export function eventState({ isHidden, isCancelled, endAt, goingCount, capacity }, now) {
  if (isHidden) return 'hidden';
  if (isCancelled) return 'cancelled';
  if (now >= instant(endAt)) return 'ended';
  return goingCount >= capacity ? 'full' : 'live';
}

/** The state of an event that was fetched earlier and may have ended since. */
export const stateNow = (event, now) =>
  eventState(
    { ...event, isHidden: event.state === 'hidden', isCancelled: event.state === 'cancelled' },
    now,
  );

/** Live and full events are listed; the other states are final for a player. */
export const isOpenState = (state) => state === 'live' || state === 'full';

export const isUnderWay = ({ startAt, endAt }, now) =>
  instant(startAt) <= now && now < instant(endAt);

export const seatsLeft = ({ capacity, goingCount }) => Math.max(0, capacity - goingCount);

export const RSVP_REFUSALS = {
  suspended: 'Your account is suspended, so you cannot RSVP.',
  hidden: 'No longer available',
  cancelled: 'This event was cancelled.',
  ended: 'This event has ended.',
  removed: 'The host removed you from this event.',
  full: 'This event is full.',
};

/** The key in `RSVP_REFUSALS` that stops a player from taking a seat, or null. */
export function rsvpRefusal({ state, wasRemoved, isSuspended }) {
  if (isSuspended) return 'suspended';
  if (!isOpenState(state)) return state;
  if (wasRemoved) return 'removed';
  return state === 'full' ? 'full' : null;
}

/** What is wrong with a start time, in words for the form, or null. */
export function startProblem(startAt, now, type = 'meetup') {
  const { daysAhead } = EVENT_LIMITS[type];
  const lead = instant(startAt) - now;
  if (lead < MIN_LEAD_MINUTES * MINUTE_MS) {
    return `Start at least ${MIN_LEAD_MINUTES} minutes from now.`;
  }
  return lead > daysAhead * DAY_MS ? `Start within ${daysAhead} days.` : null;
}

/** How many more sets the players going need. Two share a board; an odd one waits a turn. */
export const setsNeeded = ({ goingCount, sets, venueHasBoards }) =>
  venueHasBoards
    ? 0
    : Math.max(0, Math.max(Math.floor(goingCount / 2), Math.min(goingCount, 1)) - sets);
