import { z } from 'zod';
import { SKILL_LEVELS, TIME_CONTROLS } from '../enums.js';
import { LENGTHS, PAGE_SIZE } from '../limits.js';
import { textLength } from '../text.js';

// Control characters other than tab and line breaks, and halves of a surrogate pair.
// eslint-disable-next-line no-control-regex
const UNSTORABLE = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\u007f]|[\ud800-\udfff]/u;

function sizedText({ min, max }, tidy) {
  const tooShort = min > 1 ? `Use at least ${min} characters.` : 'Fill this in.';
  return z
    .string('Fill this in.')
    .overwrite(tidy)
    .refine((text) => !UNSTORABLE.test(text), 'Remove the unreadable characters.')
    .refine((text) => textLength(text) >= min, tooShort)
    .refine((text) => textLength(text) <= max, `Use at most ${max} characters.`)
    .meta({ minLength: min, maxLength: max });
}

/** Text of one line: trimmed, with tabs and line breaks turned into a space. */
export const line = (length) => sizedText(length, (text) => text.replace(/[\t\r\n]+/g, ' ').trim());

/** Text that may span lines: trimmed only. */
export const paragraph = (length) => sizedText(length, (text) => text.trim());

/** A short value that is tidied before it is checked. Tidying a page of text could take seconds. */
export const pasted = (message) => z.string(message).max(300, { error: message, abort: true });

export function wholeNumber({ min, max }) {
  const message = `Use a whole number from ${min} to ${max}.`;
  return z.int(message).min(min, message).max(max, message);
}

export const id = z.guid('This is not a valid id.').toLowerCase();

/** ISO 8601 allows any number of decimals, and date libraries do not. */
export const toMilliseconds = (time) => time.replace(/(\.\d{3})\d+/, '$1');

export const instant = z.iso
  .datetime({ offset: true, error: 'Use an ISO 8601 date and time.' })
  .overwrite(toMilliseconds);
export const skillLevel = z.enum(SKILL_LEVELS, 'Choose a skill level.');
export const timeControl = z.enum(TIME_CONTROLS, 'Choose a time control.');

function coordinate(name, max) {
  const message = `Use a ${name} from -${max} to ${max}.`;
  return z.number(message).min(-max, message).max(max, message);
}
export const lat = coordinate('latitude', 90);
export const lng = coordinate('longitude', 180);

/** A query-string value, where an empty one counts as left out. */
export const fromQuery = (schema, read = String) =>
  z.preprocess((value) => {
    if (typeof value !== 'string') return value;
    return value.trim() === '' ? undefined : read(value.trim());
  }, schema);

export const commaList = (schema) =>
  fromQuery(z.array(schema).optional(), (text) => text.split(/[,\s]+/).filter(Boolean));

export const positionQuery = z.object({ lat: fromQuery(lat, Number), lng: fromQuery(lng, Number) });
export const searchText = line(LENGTHS.query);

export const pageQuery = z.object({
  limit: fromQuery(wholeNumber({ min: 1, max: PAGE_SIZE.max }).default(PAGE_SIZE.default), Number),
  cursor: fromQuery(z.string().max(2000).optional()),
});

const pinnedPlace = z.object({
  name: line(LENGTHS.placeName),
  address: line(LENGTHS.address).default(''),
  lat,
  lng,
});

/** A search result by its id, or the host's own pin. */
export const newPlace = z.union([z.object({ id }), pinnedPlace], 'Choose a place.');
