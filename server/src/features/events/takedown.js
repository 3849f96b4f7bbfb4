import { chunks } from '../../db/batched.js';
import { notFound } from '../../errors.js';
import * as queries from './queries.js';

const CLEARED = { description: '', hostNote: '', cancelReason: '' };

/** What a moderator's decision, or a deleted account, does to events. */
export function createTakedown({ transact, clock, jobs, places, announcements, joining, hosting }) {
  async function forget(tx, event) {
    await queries.updateEvents(tx, [event.id], { ...CLEARED, title: 'Past event' });
    await queries.deleteNoticesAbout(tx, event.id);
    await places.forgetPin(tx, event.placeId, clock.now());
    await queries.renewEventsAt(tx, event.placeId);
  }

  jobs.handle('forgetEvent', ({ eventId }) =>
    transact(async (tx) => forget(tx, ...(await queries.lockEvents(tx, [eventId])))),
  );

  return {
    async setHidden(tx, eventId, isHidden) {
      const [event] = await queries.lockEvents(tx, [eventId]);
      if (!event) throw notFound('event');
      if (event.isHidden === +isHidden) return;
      await queries.updateEvents(tx, [eventId], {
        isHidden: +isHidden,
        sequence: event.sequence + 1,
      });
      await queries.touchCells(tx, [event.cell]);
      if (isHidden) {
        await places.withdraw(tx, event.placeId);
        await queries.deleteNoticesAbout(tx, eventId);
      }
      await announcements.toAttendees(
        tx,
        { ...event, title: '' },
        null,
        isHidden && { change: 'unavailable' },
      );
    },

    /** Frees a leaving player's seats and cancels what they host, but for the clubs that carry on. */
    async dropPlayer(tx, userId, continuingClubIds) {
      for (const ids of chunks(await queries.idsJoinedBy(tx, userId))) {
        for (const event of await queries.lockEvents(tx, ids)) {
          await joining.freeSeat(tx, event, userId);
          if (event.hostId !== userId) continue;

          await queries.updateEvents(tx, [event.id], { ...CLEARED, hostId: null });
          await queries.touchCells(tx, [event.cell]);
          if (event.endAt <= clock.now()) {
            await forget(tx, event);
            continue;
          }
          if (!continuingClubIds.includes(event.clubId))
            await hosting.cancelDate(tx, null, event, '');
          await jobs.add(tx, 'forgetEvent', { eventId: event.id }, { runAt: event.endAt });
        }
      }
    },
  };
}
