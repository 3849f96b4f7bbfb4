import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS, SESSION_DAYS_AHEAD, SKILL_LEVELS, cellOf } from '@local-chess/domain';
import { asEvent } from './present.js';
import * as queries from './queries.js';
import { addDays, toInstant, venueClock, weekdayOf } from '../../venueTime.js';

const HORIZON_MS = SESSION_DAYS_AHEAD * DAY_MS;

/** Each date of the rules from today until a week past the horizon, soonest first. */
function occurrences(rules, timeZone, now) {
  const today = venueClock({ startAt: now, endAt: now }, timeZone).startLocal;
  const dates = Array.from({ length: SESSION_DAYS_AHEAD + 9 }, (_, days) =>
    addDays(today, days).slice(0, 10),
  );
  return dates
    .flatMap((date) =>
      rules
        .filter((rule) => rule.weekday === weekdayOf(date))
        .map((rule) => ({
          rule,
          key: `${rule.id} ${date}`,
          startAt: toInstant(`${date}T${rule.startTime}`, timeZone),
        })),
    )
    .sort((a, b) => a.startAt - b.startAt);
}

/** A club's sessions and tournaments. A `club` here has its `place` and its `sessionRules`. */
export function createClubEvents({ db, clock, cards, hosting }) {
  const sessionFor = (club, { rule, key, startAt }) => ({
    id: randomUUID(),
    type: 'session',
    clubId: club.id,
    occurrence: key,
    placeId: club.place.id,
    cell: cellOf(club.place),
    title: club.name,
    description: '',
    startAt,
    endAt: startAt + rule.durationMin * MINUTE_MS,
    timeControl: rule.timeControl,
    skillMin: SKILL_LEVELS[0],
    skillMax: SKILL_LEVELS.at(-1),
    capacity: rule.capacity,
    isUnlisted: +(club.verification !== 'verified'),
    createdAt: clock.now(),
  });

  const lockUpcoming = async (tx, clubId) =>
    queries.lockEvents(
      tx,
      (await queries.upcomingOfClub(tx, clubId, clock.now())).map(({ id }) => id),
    );

  return {
    /** Adds the missing dates, and returns when the next one comes within reach, if any does. */
    async generateSessions(tx, club) {
      const now = clock.now();
      const dates = occurrences(club.sessionRules, club.place.timeZone, now);
      const due = dates.filter(({ startAt }) => now < startAt && startAt <= now + HORIZON_MS);
      if (due.length) {
        await queries.insertMissingSessions(
          tx,
          due.map((date) => sessionFor(club, date)),
        );
        await queries.touchCells(tx, [cellOf(club.place)]);
      }
      const next = dates.find(({ startAt }) => startAt > now + HORIZON_MS);
      return next && next.startAt - HORIZON_MS;
    },

    /** Brings sessions that have not begun in line with the club. A date that stays keeps its RSVPs. */
    async followRules(tx, club) {
      const now = clock.now();
      const dates = new Map(
        occurrences(club.sessionRules, club.place.timeZone, now).map((date) => [date.key, date]),
      );
      for (const event of await lockUpcoming(tx, club.id)) {
        if (!event.occurrence || event.isCancelled || event.startAt <= now) continue;
        const date = dates.get(event.occurrence);
        if (date?.startAt > now) {
          const { title, timeControl, capacity, startAt, endAt } = sessionFor(club, date);
          const fields = { title, timeControl, capacity: Math.max(capacity, event.goingCount) };
          await hosting.applyEdit(tx, null, event, { fields, place: club.place, startAt, endAt });
        } else {
          await hosting.cancelDate(tx, null, event, '');
          await queries.updateEvents(tx, [event.id], { occurrence: null });
        }
      }
    },

    async setClubListed(tx, clubId, isListed) {
      const events = await queries.markClubUnlisted(tx, clubId, +!isListed);
      if (events.length)
        await queries.touchCells(
          tx,
          events.map(({ cell }) => cell),
        );
    },

    async ofClub(viewer, clubId) {
      const rows = await queries.upcomingOfClub(db, clubId, clock.now());
      return (await cards.find(rows.map(({ id }) => id)))
        .filter((card) => viewer.seesEvent(card) && (card.type !== 'session' || card.occurrence))
        .map((card) => asEvent(viewer, card, clock.now()));
    },

    clubVisitors: async (tx, clubId) =>
      (await queries.visitorsOfClub(tx, clubId)).map(({ userId }) => userId),
  };
}
