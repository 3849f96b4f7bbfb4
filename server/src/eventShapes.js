import {
  DISTANCE_BANDS,
  EVENT_STATES,
  EVENT_TYPES,
  SKILL_LEVELS,
  TIME_CONTROLS,
} from '@local-chess/domain';
import { z } from 'zod';
import { isoInstant, place, player, players } from './shapes.js';

const venueTime = z.string().describe("On the venue's clock, such as 2027-03-30T19:00");

const listing = z.object({
  id: z.string(),
  type: z.enum(EVENT_TYPES),
  clubId: z.string().nullable(),
  title: z.string(),
  startAt: isoInstant,
  endAt: isoInstant,
  startLocal: venueTime,
  endLocal: venueTime,
  zoneName: z.string(),
  timeControl: z.enum(TIME_CONTROLS),
  skillMin: z.enum(SKILL_LEVELS),
  skillMax: z.enum(SKILL_LEVELS),
});

export const pin = listing.extend({
  lat: z.number(),
  lng: z.number(),
  placeName: z.string(),
  hasFriends: z.boolean(),
});

export const event = listing.extend({
  description: z.string(),
  place,
  capacity: z.int(),
  goingCount: z.int(),
  state: z.enum(EVENT_STATES),
  host: player.nullable(),
  seriesId: z.string().nullable(),
  isGoing: z.boolean(),
  isHost: z.boolean(),
  venueHasBoards: z.boolean(),
  hostNote: z.string(),
  cancelReason: z.string(),
  changedAt: isoInstant.nullable(),
  friendsGoing: players,
  attendeePreview: players,
});

export const nearbyEvent = event.extend({ distanceBand: z.enum(DISTANCE_BANDS) });

const brings = { bringsSet: z.boolean(), bringsClock: z.boolean() };

export const eventInFull = event.extend({
  attendees: z.array(player.extend({ ...brings, note: z.string().nullable() })),
  boards: z.object({ sets: z.int(), clocks: z.int() }),
  skillSpread: z.object(Object.fromEntries(SKILL_LEVELS.map((level) => [level, z.int()]))),
  myRsvp: z.object({ ...brings, note: z.string(), emailChanges: z.boolean() }).nullable(),
  wasRemoved: z.boolean(),
  wantsSeatAlert: z.boolean(),
  directions: z.object({ apple: z.string(), geo: z.string() }),
});

export const eventDetail = eventInFull.extend({
  overlaps: z.array(z.object({ id: z.string(), title: z.string() })),
  series: z
    .object({
      nextId: z.string().nullable().describe('The next date that is still on'),
      laterCount: z.int(),
      laterGoingCount: z.int(),
      lastStartAt: isoInstant,
      extendableWeeks: z.int(),
    })
    .nullable(),
});
