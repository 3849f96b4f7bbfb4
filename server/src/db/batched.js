import DataLoader from 'dataloader';
import PQueue from 'p-queue';

const MAX_BATCH = 200;

/** With several, the database writes one batch while the server prepares or answers another. */
export const WRITE_LANES = 3;

/**
 * Turns `run(items) -> results` into a function of one item. Calls that arrive while `lanes`
 * batches are running form the next, in order, so under load many requests share a query or a
 * commit. A result that is an Error rejects only its own call.
 */
export function batched(run, lanes = 1) {
  const queue = new PQueue({ concurrency: lanes });
  const loader = new DataLoader((items) => queue.add(() => run(items)), {
    cache: false,
    maxBatchSize: MAX_BATCH,
    batchScheduleFn: (dispatch) => queue.add(() => void setImmediate(dispatch)),
  });
  return (item) => loader.load(item);
}

export const byId = (rows) => new Map(rows.map((row) => [row.id, row]));
export const distinct = (values) => [...new Set(values)].filter((value) => value != null);

/** Lists short enough for one statement's parameters on either database. */
export function* chunks(items, size = 2000) {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}
