import { unusable } from '../db/index.js';
import { LEDGER, refuseNewer, tablesAt } from '../db/schema.js';
import { openSnapshot } from '../db/snapshot.js';
import { version as release } from '../version.js';
import { writeBackupFile } from './file.js';

async function schemaVersionOf(snapshot) {
  const names = [];
  for await (const rows of snapshot.read(LEDGER, ['name'])) names.push(...rows.flat());
  if (!names.length) throw new Error('It holds no Local Chess data.');
  return names.sort().at(-1);
}

/** Copies the database, as of one instant and at its own schema version. Returns the row count. */
export async function backUp(config, file, { signal, onBatch } = {}) {
  const blameDatabase = (error) => Promise.reject(unusable(config, error));
  const snapshot = await openSnapshot(config).catch(blameDatabase);
  let count = 0;

  async function* batchesOf(tables) {
    for (const table of tables) {
      const columns = table.columns.map(({ name }) => name);
      for await (const rows of snapshot.read(table.name, columns)) {
        count += rows.length;
        await onBatch?.();
        yield { table: table.name, columns, rows };
      }
    }
  }

  let batches;
  try {
    const schema = await schemaVersionOf(snapshot).catch(blameDatabase);
    refuseNewer(schema);
    batches = batchesOf(await tablesAt(schema));
    const header = { release, schema, takenAt: new Date().toISOString() };
    await writeBackupFile(file, header, batches, signal);
    return count;
  } finally {
    // SQLite does not close in the middle of a read.
    await batches?.return();
    await snapshot.close();
  }
}
