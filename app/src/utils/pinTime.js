import { DAY_MS } from '@local-chess/domain';
import { formatClock } from './eventTime';
import { printer, reading } from './wallClock';

const weekday = printer({ weekday: 'short' });
const date = printer({ day: 'numeric', month: 'short' });

/** Short enough to sit under a pin: "Tue 19:00" while the weekday is unambiguous, else "30 Mar". */
export function formatPinTime({ startAt, startLocal }, now) {
  if (Date.parse(startAt) - now >= 6 * DAY_MS) return date(reading(startLocal));
  return `${weekday(reading(startLocal))} ${formatClock(startLocal)}`;
}
