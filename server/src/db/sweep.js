import { setImmediate as breathe } from 'node:timers/promises';
import { NOTICE_LIFE_MS } from '@local-chess/domain';

export const SLICE_ROWS = 500;

const hasExpired = (eb, now) => eb('expiresAt', '<', now);

// A notice is also the record that stops a second push about its event, so it outlives the event.
const isOldNotice = ({ eb, not, exists, selectFrom }, now) =>
  eb('notices.createdAt', '<', now - NOTICE_LIFE_MS).and(
    not(
      exists(
        selectFrom('events')
          .select('events.id')
          .whereRef('events.id', '=', 'notices.eventId')
          .where('events.endAt', '>', now),
      ),
    ),
  );

const SWEPT = [
  { table: 'signInCodes', key: ['email'], isDue: hasExpired },
  { table: 'sessions', key: ['id'], isDue: hasExpired },
  { table: 'quotaUses', key: ['subject', 'kind', 'expiresAt'], isDue: hasExpired },
  { table: 'requestCounts', key: ['id'], isDue: hasExpired },
  { table: 'threadViews', key: ['socketId'], isDue: hasExpired },
  { table: 'notices', key: ['id'], isDue: isOldNotice },
];

async function deleteSlice(tx, { table, key, isDue }, now) {
  const due = (eb) => isDue(eb, now);
  const slice = tx.selectFrom(table).select(key).where(due).limit(SLICE_ROWS);
  const { numDeletedRows } = await tx
    .deleteFrom(table)
    .where((eb) => eb(eb.refTuple(...key), 'in', slice))
    // Asked again: on PostgreSQL a row can be renewed between being picked and being locked.
    .where(due)
    .executeTakeFirst();
  return numDeletedRows > 0;
}

/** Deletes what has had its time, a slice to a transaction, so that requests run in between. */
export async function sweep({ transact, clock, isStopped = () => false }) {
  const now = clock.now();
  for (const rule of SWEPT) {
    while (!isStopped() && (await transact((tx) => deleteSlice(tx, rule, now)))) await breathe();
  }
}
