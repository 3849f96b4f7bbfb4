import { DAY_MS, MINUTE_MS } from '@local-chess/domain';
import { timeWords } from '../constants/commonWords';
import { printer, reading } from './wallClock';

const dayNumber = (wallMs) => Math.floor(wallMs / DAY_MS);
const deviceOffset = (instant) => -new Date(instant).getTimezoneOffset() * MINUTE_MS;

function venueOffset({ startAt, startLocal }) {
  return (
    Math.round((reading(startLocal) - Date.parse(startAt)) / (15 * MINUTE_MS)) * 15 * MINUTE_MS
  );
}

const clock = printer({ hour: 'numeric', minute: '2-digit' });
const shortDay = printer({ weekday: 'short', day: 'numeric', month: 'short' });
const longDay = printer({ weekday: 'long', day: 'numeric', month: 'long' });

/** "19:00" or "7:00 PM". */
export const formatClock = (local) => clock(reading(local));

/** An instant on the device's own clock, in the same style. */
export const formatDeviceClock = (instant) => clock(Date.parse(instant) + deviceOffset(instant));

/** "Tue 30 Mar". */
export const formatDay = (local) => shortDay(reading(local));

/** "Tuesday 30 March". */
export const formatLongDay = (local) => longDay(reading(local));

/** "Tue 30 Mar, 19:00". */
export const formatLocal = (local) => `${formatDay(local)}, ${formatClock(local)}`;

/** The venue's zone name when its clocks differ from the device's at the start, else null. */
export function zoneLabel(event) {
  if (!event.startAt || venueOffset(event) === deviceOffset(event.startAt)) return null;
  return event.zoneName ?? null;
}

const withZone = (text, event) => [text, zoneLabel(event)].filter(Boolean).join(' ');

function nearDay(event, now) {
  const offset = event.startAt ? venueOffset(event) : deviceOffset(now);
  const daysAway = dayNumber(reading(event.startLocal)) - dayNumber(Number(now) + offset);
  return [timeWords.yesterday, timeWords.today, timeWords.tomorrow][daysAway + 1];
}

/** "Today", "Tomorrow" or "Tuesday 30 March", by the venue's calendar. */
export const dayHeading = (event, now = Date.now()) =>
  nearDay(event, now) ?? formatLongDay(event.startLocal);

const dayLabel = (event, now) => nearDay(event, now) ?? formatDay(event.startLocal);

/** "Tomorrow, 19:00". */
export const formatStart = (event, now = Date.now()) =>
  withZone(`${dayLabel(event, now)}, ${formatClock(event.startLocal)}`, event);

/** "19:00 – 22:00". The end names its day when the event lasts a day or more. */
export function formatTimeRange(event) {
  const { startLocal, endLocal } = event;
  if (!endLocal) return withZone(formatClock(startLocal), event);
  const isLong = reading(endLocal) - reading(startLocal) >= DAY_MS;
  const end = isLong ? formatLocal(endLocal) : formatClock(endLocal);
  return withZone(`${formatClock(startLocal)} – ${end}`, event);
}

/** "Tue 30 Mar, 19:00 – 22:00". */
export const formatWhen = (event, now = Date.now()) =>
  `${dayLabel(event, now)}, ${formatTimeRange(event)}`;

/** "45 min", "2 h" or "1 h 30 min". */
export function formatDuration(minutes) {
  const hours = Math.floor(minutes / 60);
  const rest = minutes % 60;
  if (hours === 0) return timeWords.minutes(rest);
  return rest ? `${timeWords.hours(hours)} ${timeWords.minutes(rest)}` : timeWords.hours(hours);
}

/** How long ago an instant was: "5 min ago", then its date on the device after a day. */
export function formatAge(instant, now = Date.now()) {
  const then = new Date(instant).getTime();
  const minutes = Math.floor((now - then) / MINUTE_MS);
  if (minutes < 1) return timeWords.justNow;
  if (minutes < 60) return timeWords.ago(timeWords.minutes(minutes));
  if (now - then < DAY_MS) return timeWords.ago(timeWords.hours(Math.floor(minutes / 60)));
  return shortDay(then + deviceOffset(then));
}
