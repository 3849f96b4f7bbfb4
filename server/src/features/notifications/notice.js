import { toIso } from '../../shapes.js';
import { readClock } from '../../venueTime.js';

/** Adds which date a notice is about, since the dates of a series share a title. */
export const withStart = (detail, { startAt, timeZone } = {}) =>
  timeZone ? { startLocal: readClock(startAt, timeZone).local, ...detail } : detail;

export const asNotice = ({ id, type, eventId, detail = {}, createdAt, readAt }, actor) => ({
  id,
  type,
  eventId: eventId ?? undefined,
  actor,
  detail,
  createdAt: toIso(createdAt),
  readAt: toIso(readAt),
});
