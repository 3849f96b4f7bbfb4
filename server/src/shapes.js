import { RATING_SOURCES, RELATIONSHIPS, SKILL_LEVELS, id, sessionRule } from '@local-chess/domain';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';

// Response shapes that several features share. A field that is not listed is never sent.

export const isoInstant = z.string().describe('ISO 8601, in UTC');
export const nextCursor = z.string().nullable();
export const noContent = { 204: z.null().describe('Done') };
export const idParams = z.object({ id });
export const userIdParams = z.object({ userId: id });

const position = { lat: z.number(), lng: z.number(), timeZone: z.string() };

export const city = z.object({
  id: z.int(),
  name: z.string(),
  region: z.string().nullable(),
  countryCode: z.string(),
  country: z.string().optional(),
  ...position,
});

export const place = z.object({
  id: z.string(),
  name: z.string(),
  address: z.string(),
  cityName: z.string(),
  ...position,
});

export const player = z.object({
  id: z.string(),
  displayName: z.string(),
  cityName: z.string(),
  skillLevel: z.enum(SKILL_LEVELS),
  isFriend: z.boolean(),
  relationship: z.enum(RELATIONSHIPS),
});

export const players = z.array(player);

export const me = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string().nullable(),
  skillLevel: z.string().nullable(),
  city: city.nullable(),
  role: z.enum(['player', 'moderator']),
  status: z.enum(['active', 'suspended']),
  onboarded: z.boolean(),
  hasPassword: z.boolean(),
  whoCanMessage: z.string(),
  whoSeesRsvps: z.string(),
});

// The same few instants are written again and again, and toISOString is slow.
const isoTexts = new LRUCache({ max: 20_000, memoMethod: (ms) => new Date(ms).toISOString() });
export const toIso = (ms) => (ms == null ? null : isoTexts.memo(ms));

export const club = z.object({
  id: z.string(),
  name: z.string(),
  place,
  hours: z.array(z.object({ weekday: z.int(), open: z.string(), close: z.string() })),
  contactPhone: z.string().nullable(),
  contactWebsite: z.string().nullable(),
  verification: z.enum(['pending', 'verified', 'rejected']),
  sessionRules: z.array(sessionRule),
  isOrganiser: z.boolean(),
  hasClaimed: z.boolean(),
});

export const ratingLink = z.object({
  source: z.enum(RATING_SOURCES),
  handle: z.string(),
  ratings: z.record(z.string(), z.int()),
  provisional: z.array(z.string()).describe('The time controls whose rating is provisional'),
  fetchedAt: isoInstant.nullable(),
  isPrivate: z.boolean(),
});
