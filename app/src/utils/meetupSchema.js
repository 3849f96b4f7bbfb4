import {
  EVENT_LIMITS,
  LENGTHS,
  eventFields,
  line,
  localTime,
  skillsInOrder,
  startProblem,
} from '@local-chess/domain';
import { z } from 'zod';
import { formWords } from '../constants/hostingWords';
import { parseCoordinates } from './coordinates';
import { addWallClockWeeks, deviceZone, onDeviceClock } from './wallClock';

export function placeOf({ placeMode, venue, coordinates, placeName, address }) {
  if (placeMode === 'search') return venue && { id: venue.id };
  return { name: placeName.trim(), address: address.trim(), ...parseCoordinates(coordinates) };
}

/** The form's values as the fields that both posting and editing send. */
export const eventFieldsOf = (values) => ({
  title: values.title.trim(),
  description: values.description.trim(),
  place: placeOf(values),
  startLocal: values.startLocal,
  durationMin: Number(values.durationMin),
  timeControl: values.timeControl,
  skillMin: values.skillMin,
  skillMax: values.skillMax,
  capacity: Number(values.capacity),
  venueHasBoards: values.venueHasBoards,
});

export const weeksOf = ({ repeats, weeks }) => (repeats ? weeks : 1);

const problem = (name, message) => ({ path: [name], message });
const problemsOf = (schema, value) => schema.safeParse(value).error?.issues ?? [];

const pinLabel = z.object({ placeName: line(LENGTHS.placeName), address: line(LENGTHS.address) });

export function placeProblems(values) {
  if (values.placeMode === 'search') {
    return values.venue ? [] : [problem('venue', formWords.needsVenue)];
  }
  const labelProblems = problemsOf(pinLabel, values);
  if (parseCoordinates(values.coordinates)) return labelProblems;
  const message = values.coordinates.trim() ? formWords.badCoordinates : formWords.needsPin;
  return [problem('coordinates', message), ...labelProblems];
}

function startProblems(values, type, now) {
  const unreadable = problemsOf(z.object({ startLocal: localTime }), values);
  // A start on any clock but the device's takes zone arithmetic, which the server does.
  const isOnDeviceClock = values.placeMode === 'search' && values.venue?.timeZone === deviceZone();
  if (unreadable.length > 0 || !isOnDeviceClock) return unreadable;

  const message = startProblem(onDeviceClock(values.startLocal), now, type);
  if (message) return [problem('startLocal', message)];
  const lastStart = addWallClockWeeks(values.startLocal, weeksOf(values) - 1);
  return startProblem(onDeviceClock(lastStart), now, type)
    ? [problem('weeks', formWords.seriesTooLong(EVENT_LIMITS[type].daysAhead))]
    : [];
}

/**
 * The domain's rules, applied to the form's values. `event` is the one being edited, if any:
 * its own start stays valid however near it is.
 */
export function meetupSchema(event, type = event?.type ?? 'meetup') {
  const fields = eventFields(type).omit({ place: true }).check(skillsInOrder);

  return z.any().superRefine((values, context) => {
    const keepsStart = values.startLocal === event?.startLocal;
    [
      ...problemsOf(fields, eventFieldsOf(values)),
      ...placeProblems(values),
      ...(keepsStart ? [] : startProblems(values, type, Date.now())),
    ].forEach(({ path, message }) => context.addIssue({ code: 'custom', path, message }));
  });
}

const PIN_FIELDS = { 'place.name': 'placeName', 'place.address': 'address' };

/** The form field that shows what the server said about one of its own fields. */
export function formFieldFor(serverField, { placeMode }) {
  if (serverField === 'startAt') return 'startLocal';
  if (!serverField.startsWith('place')) return serverField;
  return placeMode === 'search' ? 'venue' : (PIN_FIELDS[serverField] ?? 'coordinates');
}
