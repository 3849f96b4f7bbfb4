import { DAY_MS } from '@local-chess/domain';
import { formatClock } from './eventTime';

// As in eventTime.js, the venue's clock reading is held as UTC and printed as UTC.
const printer = (options) => new Intl.DateTimeFormat(undefined, { ...options, timeZone: 'UTC' });
const weekday = printer({ weekday: 'short' });
const date = printer({ day: 'numeric', month: 'short' });

/** Short enough to sit under a pin: "Tue 19:00" while the weekday is unambiguous, else "30 Mar". */
export function formatPinTime({ startAt, startLocal }, now) {
  const reading = Date.parse(`${startLocal}:00Z`);
  if (Date.parse(startAt) - now >= 6 * DAY_MS) return date.format(reading);
  return `${weekday.format(reading)} ${formatClock(startLocal)}`;
}
