import { DAY_MS } from '@local-chess/domain';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

// A venue's time is text such as `2027-03-30T19:00`, with no zone. It is held as if it were UTC and
// printed in UTC, so the device needs no zone data and its own clock changes cannot shift it. Only
// the server turns it into an instant.
export const reading = (local) => Date.parse(`${local.slice(0, 16)}:00Z`);

/** Prints readings. Building a formatter is slow, and a list prints hundreds of times. */
export function printer(options) {
  let formatter;
  return (wallMs) => {
    formatter ??= new Intl.DateTimeFormat(undefined, { ...options, timeZone: 'UTC' });
    return formatter.format(wallMs);
  };
}

export const deviceWallClock = (instant) => format(instant, "yyyy-MM-dd'T'HH:mm");

/** The instant at which the device's own clock shows this reading. */
export const onDeviceClock = (local) => parseISO(local);

export const deviceZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone;

export const addWallClockWeeks = (local, weeks) =>
  new Date(reading(local) + weeks * 7 * DAY_MS).toISOString().slice(0, 16);
