import {
  MINUTE_MS,
  cellOf,
  eventChanges,
  eventState,
  isOpenState,
  skillsInOrder,
} from '@local-chess/domain';
import { z } from 'zod';
import { forbidden, invalid, notFound, parseOrRefuse } from '../../errors.js';
import { requireActive } from '../players/service.js';
import { asColumns } from './joining.js';
import { requireGoodStart, startOf } from './posting.js';
import * as queries from './queries.js';
import { seatOf } from './rsvpQueries.js';
import { addDays, daysBetween, toInstant, venueClock } from '../../venueTime.js';

const orderedSkills = z.any().check(skillsInOrder);
const planOf = (event, place) => ({ ...venueClock(event, place.timeZone), placeName: place.name });
const isSameSpot = (a, b) =>
  ['name', 'address', 'lat', 'lng'].every((field) => a[field] === b[field]);

export function createHosting({ clock, places, joining, posting, announcements }) {
  const asHost = (change) =>
    joining.onEvent((tx, viewer, event, input) => {
      if (!viewer.hosts(event)) throw forbidden('Only the host can do that.');
      return change(tx, viewer, event, input);
    });

  /** The event alone, or with the later dates of its series that are still on. */
  async function datesInScope(tx, event, scope) {
    if (scope !== 'following' || !event.seriesId) return [event];
    const ids = (await queries.seriesFrom(tx, event)).map(({ id }) => id);
    const later = (await queries.lockEvents(tx, ids)).filter(
      (date) => date.id !== event.id && isOpenState(eventState(date, clock.now())),
    );
    return [event, ...later];
  }

  const placeOf = async (tx, event) => (await queries.placesById(tx, [event.placeId]))[0];

  /** Later dates take the edited date's new time of day, and shift by as many days as it did. */
  function startMover(event, input, oldPlace, newPlace) {
    const localStart = (date, place) => venueClock(date, place.timeZone).startLocal;
    const startAt =
      input.startAt || input.startLocal ? startOf(input, newPlace.timeZone) : event.startAt;
    // The form's clock has no seconds, so sending back the minute it was given is no change.
    const isUnmoved =
      startAt === event.startAt ||
      (input.startLocal && Math.abs(startAt - event.startAt) < MINUTE_MS);
    if (isUnmoved) return (date) => date.startAt;

    const movedTo = localStart({ startAt, endAt: startAt }, newPlace);
    return (date, place) => {
      if (date.id === event.id) return startAt;
      const days = daysBetween(localStart(event, oldPlace), localStart(date, place));
      return toInstant(addDays(movedTo, days), newPlace.timeZone);
    };
  }

  async function editDate(tx, host, date, { input, newPlace, moveStart }) {
    const {
      place: _place,
      startAt: _at,
      startLocal: _local,
      scope: _scope,
      durationMin,
      ...fields
    } = input;
    parseOrRefuse(orderedSkills, { ...date, ...fields });
    if (fields.capacity < date.goingCount) {
      throw invalid({
        capacity: `${date.goingCount} are going, so keep at least that many seats.`,
      });
    }
    const oldPlace = await placeOf(tx, date);
    const place = newPlace ?? oldPlace;
    const startAt = moveStart(date, oldPlace);
    if (startAt !== date.startAt) requireGoodStart(input, startAt, clock.now(), date.type);
    const endAt = startAt + (durationMin ? durationMin * MINUTE_MS : date.endAt - date.startAt);
    await applyEdit(tx, host, date, { fields, place, startAt, endAt });
  }

  async function applyEdit(tx, host, date, { fields, place, startAt, endAt }) {
    const oldPlace = await placeOf(tx, date);
    const hasMoved =
      startAt !== date.startAt || endAt !== date.endAt || !isSameSpot(place, oldPlace);

    const changes = {
      ...asColumns(fields),
      ...(hasMoved && {
        startAt,
        endAt,
        placeId: place.id,
        cell: cellOf(place),
        changedAt: clock.now(),
        sequence: date.sequence + 1,
      }),
    };
    const edited = { ...date, ...changes };
    await queries.updateEvents(tx, [date.id], changes);
    await queries.touchCells(tx, [date.cell, edited.cell]);
    const change = hasMoved && {
      change: 'moved',
      from: planOf(date, oldPlace),
      to: planOf(edited, place),
    };
    await announcements.toAttendees(tx, edited, host, change);
    if (edited.capacity > date.capacity) await announcements.seatOpened(tx, edited);
    if (hasMoved && date.seriesId) await announcements.lastOfSeries(tx, edited);
  }

  async function cancelDate(tx, host, date, reason) {
    await queries.updateEvents(tx, [date.id], {
      isCancelled: 1,
      cancelReason: reason,
      sequence: date.sequence + 1,
    });
    await queries.touchCells(tx, [date.cell]);
    await announcements.toAttendees(tx, date, host, { change: 'cancelled', text: reason });
  }

  return {
    applyEdit,
    cancelDate,

    edit: asHost(async (tx, host, event, input) => {
      parseOrRefuse(eventChanges(event.type), input);
      requireActive(host.user);
      joining.requireOpen(event);
      const oldPlace = await placeOf(tx, event);
      const keepsPlace = !input.place || input.place.id === oldPlace.id;
      const newPlace = keepsPlace ? null : await places.resolve(tx, host.id, input.place);
      const moveStart = startMover(event, input, oldPlace, newPlace ?? oldPlace);
      for (const date of await datesInScope(tx, event, input.scope)) {
        await editDate(tx, host, date, { input, newPlace, moveStart });
      }
    }),

    cancel: asHost(async (tx, host, event, { reason = '', scope }) => {
      for (const date of await datesInScope(tx, event, scope)) {
        if (!date.isCancelled) await cancelDate(tx, host, date, reason);
      }
    }),

    extend: asHost((tx, host, event) => {
      requireActive(host.user);
      return posting.extend(tx, host, event);
    }),

    setNote: asHost(async (tx, host, event, { note }) => {
      requireActive(host.user);
      joining.requireOpen(event);
      if (note === event.hostNote) return;
      await queries.updateEvents(tx, [event.id], { hostNote: note });
      await announcements.toAttendees(tx, event, host, note && { change: 'note', text: note });
    }),

    removeAttendee: asHost(async (tx, host, event, userId) => {
      joining.requireOpen(event);
      if (userId === host.id) throw invalid({ userId: 'Cancel your own RSVP instead.' });
      const rsvp = await seatOf(tx, event.id, userId);
      if (!rsvp) throw notFound('attendee');
      await joining.freeSeat(tx, event, userId, 'removed');
      await announcements.toAttendees(tx, event, host, { change: 'removed' }, [rsvp]);
    }),
  };
}
