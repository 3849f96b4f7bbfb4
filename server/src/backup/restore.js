import { bulkLoad, expectBulkLoad } from '../db/bulkLoad.js';
import { connect, placeOfData } from '../db/index.js';
import { createAt, migrate, refuseNewer, tablesAt } from '../db/schema.js';
import { readBackupFile } from './file.js';

/** Reads the file to its end, so that a bad one is refused before the database is touched. */
async function inspect(file) {
  let header;
  for await (const line of readBackupFile(file)) {
    header ??= line;
    refuseNewer(header.schema);
  }
  return header;
}

async function refuseUnlessEmpty(db, config) {
  // Hosted PostgreSQL comes with tables of its own in other schemas.
  const tables = await db.introspection.getTables();
  if (!tables.some(({ schema = 'public', isView }) => schema === 'public' && !isView)) return;
  throw new Error(
    `There is data in ${placeOfData(config)} already. Restore into a new one, before any server starts on it.`,
  );
}

async function load(tx, config, file, tables) {
  // A migration may write rows of its own, and the backup has those too.
  for (const { name } of tables.toReversed()) await tx.deleteFrom(name).execute();
  let count = 0;
  await bulkLoad(tx, config, async (insert) => {
    for await (const { table, columns, rows } of readBackupFile(file)) {
      if (!table) continue;
      await insert(table, columns, rows);
      count += rows.length;
    }
  });
  return count;
}

/** Loads a backup into an empty database in one transaction, and then migrates it. */
export async function restore(config, file) {
  const { schema, takenAt } = await inspect(file);
  const tables = await tablesAt(schema);
  const { db, close } = await connect(config);
  try {
    await refuseUnlessEmpty(db, config);
    await expectBulkLoad(db, config);
    const count = await createAt(db, schema, (tx) => load(tx, config, file, tables));
    await migrate(db);
    return { count, takenAt };
  } finally {
    await close();
  }
}
