import { z } from 'zod';
import { EVENT_LIMITS, LENGTHS, MAX_OPENING_SPANS, MAX_SESSION_RULES } from '../limits.js';
import { id, line, newPlace, paragraph, timeControl, wholeNumber } from './fields.js';

const BAD_TIME = 'Use a time such as 19:00.';
const clockTime = z
  .string(BAD_TIME)
  .trim()
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, BAD_TIME);

/** 0 is Sunday. */
const weekday = wholeNumber({ min: 0, max: 6 });

const contact = (schema) =>
  z.preprocess((text) => (typeof text === 'string' ? text.trim() || null : text), schema.nullish());

const BAD_WEBSITE = 'Use an address that starts with https:// or http://.';

export const sessionRule = z.object({
  id: id.optional(),
  weekday,
  startTime: clockTime,
  durationMin: wholeNumber(EVENT_LIMITS.session.durationMin),
  timeControl,
  capacity: wholeNumber(EVENT_LIMITS.session.capacity),
});

export const newClub = z.object({
  id: id.optional(),
  name: line(LENGTHS.title),
  place: newPlace,
  // A closing time before the opening time means past midnight.
  hours: z
    .array(z.object({ weekday, open: clockTime, close: clockTime }))
    .max(MAX_OPENING_SPANS, `Use at most ${MAX_OPENING_SPANS} spans of hours a week.`),
  contactPhone: contact(
    z.string().regex(/^\+?[\d ()./-]{5,25}$/, 'Use digits, like +49 30 123456.'),
  ),
  contactWebsite: contact(
    line({ min: 1, max: 200 }).pipe(z.url({ protocol: /^https?$/, error: BAD_WEBSITE })),
  ),
  sessionRules: z
    .array(sessionRule)
    .max(MAX_SESSION_RULES, `Use at most ${MAX_SESSION_RULES} sessions a week.`)
    .optional(),
});

export const clubChanges = newClub.omit({ id: true }).partial();
export const clubClaim = z.object({ note: paragraph(LENGTHS.description).optional() });
