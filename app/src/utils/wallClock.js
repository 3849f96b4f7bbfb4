import { DAY_MS } from '@local-chess/domain';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

// A venue's time is text such as `2027-03-30T19:00`, with no zone. Holding it in a UTC date keeps
// the device's own clock changes from shifting it; only the server turns it into an instant.
const wallClockToDate = (local) => new Date(`${local.slice(0, 16)}:00Z`);
const dateToWallClock = (date) => date.toISOString().slice(0, 16);

export const deviceWallClock = (instant) => format(instant, "yyyy-MM-dd'T'HH:mm");

/** The instant at which the device's own clock shows this reading. */
export const onDeviceClock = (local) => parseISO(local);

export const deviceZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone;

export const addWallClockWeeks = (local, weeks) =>
  dateToWallClock(new Date(wallClockToDate(local).getTime() + weeks * 7 * DAY_MS));
