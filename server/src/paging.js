import { invalid } from './errors.js';
import { z } from 'zod';

const sortText = z.string().refine((text) => text.isWellFormed() && !text.includes('\0'));
export const TIME_CURSOR = z.tuple([z.int(), sortText]);
/** For an `integer` column, which PostgreSQL will not compare with a larger number. */
export const SEQ_CURSOR = z.tuple([z.int32(), sortText]);
export const NAME_CURSOR = z.tuple([sortText, sortText]);

/** The sort key of the last row of the page before, or null on the first page. */
export function readCursor(cursor, shape) {
  if (!cursor) return null;
  try {
    return shape.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalid({ cursor: 'Use the nextCursor of the page before.' });
  }
}

/** Cuts rows, fetched with one to spare, into a page and the cursor of the next. */
export function toPage(rows, limit, sortKey) {
  const page = rows.slice(0, limit);
  const next = rows.length > limit && JSON.stringify(sortKey(page.at(-1)));
  return { page, nextCursor: next ? Buffer.from(next).toString('base64url') : null };
}

/** Orders a query by two columns and takes the rows past the cursor, with one to spare. */
export function pageOf(query, [first, second], { after, limit, direction = 'asc' }) {
  return query
    .$if(Boolean(after), (rest) =>
      rest.where(({ eb, refTuple, tuple }) =>
        eb(refTuple(first, second), direction === 'asc' ? '>' : '<', tuple(...after)),
      ),
    )
    .orderBy(first, direction)
    .orderBy(second, direction)
    .limit(limit + 1)
    .execute();
}
