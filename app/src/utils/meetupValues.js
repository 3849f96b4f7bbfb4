import { DAY_MS, HOUR_MS, MINUTE_MS, SKILL_LEVELS } from '@local-chess/domain';
import { addWallClockWeeks, deviceWallClock } from './wallClock';

const WEEK_MS = 7 * DAY_MS;

/** A new form: tomorrow evening, open to all, so that a title and a place are enough. */
export const blankValues = (now) => ({
  title: '',
  description: '',
  timeControl: 'mixed',
  placeMode: 'search',
  venue: null,
  coordinates: '',
  placeName: '',
  address: '',
  startLocal: `${deviceWallClock(now + DAY_MS).slice(0, 10)}T19:00`,
  durationMin: '120',
  repeats: false,
  weeks: 4,
  skillMin: SKILL_LEVELS[0],
  skillMax: SKILL_LEVELS[SKILL_LEVELS.length - 1],
  capacity: '8',
  hostIsPlaying: false,
  venueHasBoards: false,
  scope: 'one',
});

export const valuesOfEvent = (event, now) => ({
  ...blankValues(now),
  title: event.title,
  description: event.description ?? '',
  timeControl: event.timeControl,
  venue: event.place,
  startLocal: event.startLocal,
  durationMin: String(Math.round((new Date(event.endAt) - new Date(event.startAt)) / MINUTE_MS)),
  skillMin: event.skillMin,
  skillMax: event.skillMax,
  capacity: String(event.capacity),
  venueHasBoards: event.venueHasBoards,
});

/** "Post again": the same weekday and time, in the first later week that is still ahead. */
export function valuesOfCopy(event, now) {
  const weeksLater = Math.max(1, Math.ceil((now + HOUR_MS - new Date(event.startAt)) / WEEK_MS));
  return {
    ...valuesOfEvent(event, now),
    startLocal: addWallClockWeeks(event.startLocal, weeksLater),
    hostIsPlaying: event.isGoing,
  };
}

/** The entries of `after` that differ from `before`. */
export const differences = (before, after) =>
  Object.fromEntries(
    Object.entries(after).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(before[name]),
    ),
  );

/** The RSVPs, the host's own aside, that a change to one date or to the later ones too reaches. */
export function reachOf(event, scope) {
  const later = scope === 'following' ? event.series : null;
  return {
    dates: 1 + (later?.laterCount ?? 0),
    rsvps: event.goingCount - (event.isGoing ? 1 : 0) + (later?.laterGoingCount ?? 0),
  };
}
