import { LRUCache } from 'lru-cache';
import { Temporal } from 'temporal-polyfill';

/** A skipped local time moves forward by the gap, and a repeated one takes the first. */
export const toInstant = (local, timeZone) =>
  Temporal.PlainDateTime.from(local).toZonedDateTime(timeZone, { disambiguation: 'compatible' })
    .epochMilliseconds;

export const addDays = (local, days) => Temporal.PlainDateTime.from(local).add({ days }).toString();

export const daysBetween = (fromLocal, toLocal) =>
  Temporal.PlainDate.from(fromLocal).until(Temporal.PlainDate.from(toLocal)).days;

const zoneFormats = new LRUCache({
  max: 600,
  memoMethod: (timeZone) => new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'short' }),
});

const readings = new LRUCache({
  max: 50_000,
  memoMethod: (_key, _stale, { context: { at, timeZone } }) => ({
    local: Temporal.Instant.fromEpochMilliseconds(at)
      .toZonedDateTimeISO(timeZone)
      .toPlainDateTime()
      .toString({ smallestUnit: 'minute' }),
    zoneName: zoneFormats
      .memo(timeZone)
      .formatToParts(at)
      .find(({ type }) => type === 'timeZoneName').value,
  }),
});

export const readClock = (at, timeZone) =>
  readings.memo(`${at} ${timeZone}`, { context: { at, timeZone } });

/** An event's times on the clock of its venue. */
export function venueClock({ startAt, endAt }, timeZone) {
  const { local: startLocal, zoneName } = readClock(startAt, timeZone);
  return { startLocal, endLocal: readClock(endAt, timeZone).local, zoneName };
}

/** 0 is Sunday. */
export const weekdayOf = (date) => Temporal.PlainDate.from(date).dayOfWeek % 7;
