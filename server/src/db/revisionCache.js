import { LRUCache } from 'lru-cache';
import { chunks } from './batched.js';

/**
 * Keeps what `load(executor, ids) -> Map` builds for as long as the row's revision stands. The
 * caller reads revisions from the database each time, so no process can serve a stale value.
 * `at(executor, [{id, revision}])` gives values by id; `keep` adds one that a commit has just made.
 */
export function revisionCache({ load, maxSize, sizeOf }) {
  const kept = new LRUCache({ maxSize, sizeCalculation: ({ value }) => 1 + sizeOf(value) });

  const keep = (id, revision, value) => kept.set(id, { revision, value });

  async function at(executor, rows) {
    const found = new Map();
    const stale = [];
    for (const row of rows) {
      const entry = kept.get(row.id);
      if (entry?.revision === row.revision) found.set(row.id, entry.value);
      else stale.push(row);
    }
    for (const some of chunks(stale)) {
      const loaded = await load(
        executor,
        some.map(({ id }) => id),
      );
      for (const { id, revision } of some.filter((row) => loaded.has(row.id))) {
        keep(id, revision, loaded.get(id));
        found.set(id, loaded.get(id));
      }
    }
    return found;
  }

  return { at, keep };
}
