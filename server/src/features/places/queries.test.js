import assert from 'node:assert/strict';
import { test } from 'node:test';
import { connect } from '../../db/index.js';
import { migrate } from '../../db/schema.js';
import { scratchConfig } from '../../testing/database.js';
import { findVenues } from './queries.js';

/** The index through which SQLite would read places, for each query of a search. */
async function indexesOf(db, wanted) {
  // A subquery passes through a plugin too, but has no result.
  const [built, nodes] = [new Map(), []];
  const recording = db.withPlugin({
    transformQuery: ({ queryId, node }) => built.set(queryId, node) && node,
    transformResult: ({ queryId, result }) => nodes.push(built.get(queryId)) && result,
  });
  await findVenues(recording, 'ann', wanted);
  const plans = nodes.map(async (node) => {
    const query = db.getExecutor().compileQuery(node);
    const { rows } = await db.executeQuery({ ...query, sql: `explain query plan ${query.sql}` });
    return JSON.stringify(rows).match(/places USING INDEX (\w+)/)?.[1];
  });
  return Promise.all(plans);
}

test('with no statistics, SQLite reads venues by area, or else in the order wanted', async (t) => {
  const { db, close } = await connect(await scratchConfig(t, null));
  try {
    await migrate(db);
    assert.deepEqual(await indexesOf(db, { words: ['cafe'], near: { lat: 52.5, lng: 13.4 } }), [
      'placesByAuthor',
      'placesByCell',
      'placesByCell',
    ]);
    assert.deepEqual(await indexesOf(db, { words: [] }), [
      'placesByAuthor',
      'places_by_age',
      'places_by_name_length',
    ]);
  } finally {
    await close();
  }
});
