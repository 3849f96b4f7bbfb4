import { randomUUID } from 'node:crypto';
import { MAX_SERIES_WEEKS, MINUTE_MS, QUOTAS, cellOf, startProblem } from '@local-chess/domain';
import { conflict, invalid } from '../../errors.js';
import { requireActive } from '../players/service.js';
import { asColumns } from './joining.js';
import * as queries from './queries.js';
import { NO_DETAILS, saveRsvps, seatOf } from './rsvpQueries.js';
import { addDays, toInstant, venueClock } from '../../venueTime.js';

const REPEATED = [
  'type',
  'hostId',
  'clubId',
  'isUnlisted',
  'seriesId',
  'placeId',
  'cell',
  'title',
  'description',
  'timeControl',
  'skillMin',
  'skillMax',
  'capacity',
  'venueHasBoards',
];

/** The start that a request names, as an instant. */
export const startOf = ({ startAt, startLocal }, timeZone) =>
  startLocal ? toInstant(startLocal, timeZone) : Date.parse(startAt);

export function requireGoodStart(input, startAt, now, type) {
  const problem = startProblem(startAt, now, type);
  if (problem) throw invalid({ [input.startLocal ? 'startLocal' : 'startAt']: problem });
}

const weeklyStarts = (local, timeZone, count) =>
  Array.from({ length: count }, (_, index) => toInstant(addDays(local, 7 * (index + 1)), timeZone));

/** The starts that would continue a series past its last date, as far ahead as may be posted. */
export const furtherStarts = (last, timeZone, now) =>
  weeklyStarts(venueClock(last, timeZone).startLocal, timeZone, MAX_SERIES_WEEKS).filter(
    (startAt) => !startProblem(startAt, now),
  );

export function createPosting({ transact, clock, quotas, players, places, announcements }) {
  const repeatAt = (event, startAt) => ({
    ...Object.fromEntries(REPEATED.map((name) => [name, event[name]])),
    id: randomUUID(),
    startAt,
    endAt: startAt + event.endAt - event.startAt,
  });

  const spendPost = (tx, userId) =>
    quotas.spend(
      tx,
      userId,
      'posts',
      QUOTAS.posts,
      `You can post ${QUOTAS.posts.max} times a day.`,
    );

  async function publish(tx, host, dates, hostIsPlaying) {
    const createdAt = clock.now();
    await spendPost(tx, host.id);
    await queries.insertEvents(
      tx,
      dates.map((date) => ({ ...date, goingCount: +hostIsPlaying, createdAt })),
    );
    if (hostIsPlaying) {
      await saveRsvps(
        tx,
        dates.map(({ id }) => ({
          eventId: id,
          userId: host.id,
          state: 'going',
          ...NO_DETAILS,
          createdAt,
        })),
      );
    }
    await queries.touchCells(tx, [dates[0].cell]);
    if (dates[0].seriesId) await announcements.lastOfSeries(tx, dates.at(-1));
  }

  /** Returns the id of the first date. `kind` is `{type, clubId, isUnlisted, place?}`. */
  async function postIn(tx, host, input, kind) {
    const { id = randomUUID(), weeks = 1, hostIsPlaying = false } = input;
    const [earlier] = await queries.eventsById(tx, [id]);
    if (earlier && earlier.hostId !== host.id) throw conflict('This id is taken.');
    if (earlier) return id;

    const place = kind.place || (await places.resolve(tx, host.id, input.place));
    const startAt = startOf(input, place.timeZone);
    requireGoodStart(input, startAt, clock.now(), kind.type);
    const seriesId = weeks > 1 ? id : null;
    const columns = {
      ...asColumns(input),
      ...kind,
      hostId: host.id,
      seriesId,
      placeId: place.id,
      cell: cellOf(place),
    };
    const model = {
      description: '',
      venueHasBoards: 0,
      ...columns,
      startAt,
      endAt: startAt + input.durationMin * MINUTE_MS,
    };

    const local = input.startLocal ?? venueClock(model, place.timeZone).startLocal;
    const later = weeklyStarts(local, place.timeZone, weeks - 1);
    const fitting = 1 + later.filter((start) => !startProblem(start, clock.now())).length;
    if (fitting < weeks)
      throw invalid({ weeks: `From that date, only ${fitting} can be posted yet.` });

    const dates = [
      { ...repeatAt(model, startAt), id },
      ...later.map((start) => repeatAt(model, start)),
    ];
    await publish(tx, host, dates, hostIsPlaying);
    if (!kind.clubId) await announcements.posted(tx, dates[0], place);
    return id;
  }

  return {
    postIn,
    spendPost,

    post: (user, input) =>
      transact(async (tx) => {
        const host = (await players.lock(tx, [user.id])).get(user.id);
        requireActive(host.user);
        return postIn(tx, host, input, { type: 'meetup', clubId: null, isUnlisted: 0 });
      }),

    async extend(tx, host, event) {
      if (!event.seriesId) throw conflict('This meetup does not repeat.');
      const last = (await queries.seriesFrom(tx, event)).at(-1);
      const [{ timeZone }] = await queries.placesById(tx, [last.placeId]);
      const dates = furtherStarts(last, timeZone, clock.now()).map((start) =>
        repeatAt(last, start),
      );
      if (!dates.length) throw conflict('The next date is too far ahead to post yet.');
      await publish(tx, host, dates, Boolean(await seatOf(tx, last.id, host.id)));
    },
  };
}
