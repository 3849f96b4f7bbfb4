import { z } from 'zod';
import { LISTING_TYPES, SERIES_SCOPES } from '../enums.js';
import { listingType, skillRank } from '../filters.js';
import {
  EVENT_LIMITS,
  LENGTHS,
  MAX_INVITES_AT_ONCE,
  MAX_SERIES_WEEKS,
  RADIUS_KM,
} from '../limits.js';
import {
  commaList,
  fromQuery,
  id,
  instant,
  line,
  newPlace,
  paragraph,
  positionQuery,
  skillLevel,
  timeControl,
  toMilliseconds,
  wholeNumber,
} from './fields.js';

const BAD_START = 'Choose a date and time.';

/** A time on the venue's clock, such as `2027-03-30T19:00`. */
export const localTime = z.iso
  .datetime({ local: true, error: BAD_START })
  .overwrite(toMilliseconds)
  .refine((text) => !text.endsWith('Z'), BAD_START);

/** What a host can set on an event of the given type, the start aside. */
export const eventFields = (type) =>
  z.object({
    title: line(LENGTHS.title),
    description: paragraph(LENGTHS.description).optional(),
    place: newPlace,
    durationMin: wholeNumber(EVENT_LIMITS[type].durationMin),
    timeControl,
    skillMin: skillLevel,
    skillMax: skillLevel,
    capacity: wholeNumber(EVENT_LIMITS[type].capacity),
    venueHasBoards: z.boolean().optional(),
  });

const start = { startAt: instant.optional(), startLocal: localTime.optional() };

/** A check for `schema.check()`: the skill range runs upward. */
export const skillsInOrder = z.refine(
  ({ skillMin, skillMax }) => !skillMin || !skillMax || skillRank(skillMin) <= skillRank(skillMax),
  { path: ['skillMax'], error: 'The highest level cannot be below the lowest.' },
);

export const newEvent = (type) =>
  eventFields(type)
    .extend({
      ...start,
      id: id.optional(),
      hostIsPlaying: z.boolean().optional(),
      weeks: wholeNumber({ min: 1, max: type === 'meetup' ? MAX_SERIES_WEEKS : 1 }).optional(),
    })
    .check(skillsInOrder)
    .refine(({ startAt, startLocal }) => startAt || startLocal, {
      path: ['startAt'],
      error: BAD_START,
    });

const scope = z.enum(SERIES_SCOPES).optional();

export const eventChanges = (type) =>
  eventFields(type)
    .partial()
    .extend({ ...start, scope })
    .check(skillsInOrder);

export const cancellation = z.object({ reason: paragraph(LENGTHS.note).optional(), scope });
export const hostNote = z.object({ note: paragraph(LENGTHS.note) });
export const invitations = z.object({ userIds: z.array(id).min(1).max(MAX_INVITES_AT_ONCE) });

export const rsvpDetails = z
  .object({
    bringsSet: z.boolean(),
    bringsClock: z.boolean(),
    note: paragraph(LENGTHS.note),
    emailChanges: z.boolean(),
  })
  .partial();

const BAD_RADIUS = `Use a radius above 0, up to ${RADIUS_KM} km.`;

export const nearbyQuery = positionQuery.extend({
  radius: fromQuery(
    z.number(BAD_RADIUS).positive(BAD_RADIUS).max(RADIUS_KM, BAD_RADIUS).default(RADIUS_KM),
    Number,
  ),
  skill: fromQuery(skillLevel.optional()),
  timeControl: commaList(timeControl),
  type: commaList(z.enum([...LISTING_TYPES, 'session']).overwrite(listingType)),
  until: fromQuery(instant.optional()),
  friendsGoing: fromQuery(z.stringbool().optional()),
});
