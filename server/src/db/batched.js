import DataLoader from 'dataloader';

const MAX_BATCH = 200;

/**
 * Turns `run(items) -> results` into a function of one item. Calls that arrive while a batch is
 * running form the next, in order, so under load many requests share a query or a commit.
 * A result that is an Error rejects only its own call.
 */
export function batched(run) {
  let running = Promise.resolve();
  const loader = new DataLoader(
    (items) => {
      const results = running.then(() => run(items));
      running = results.catch(() => {});
      return results;
    },
    {
      cache: false,
      maxBatchSize: MAX_BATCH,
      batchScheduleFn: (dispatch) => running.then(() => setImmediate(dispatch)),
    },
  );
  return (item) => loader.load(item);
}

export const byId = (rows) => new Map(rows.map((row) => [row.id, row]));
export const distinct = (values) => [...new Set(values)].filter((value) => value != null);

/** Lists short enough for one statement's parameters on either database. */
export function* chunks(items, size = 2000) {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}
