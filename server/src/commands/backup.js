import { backUp } from '../backup/backUp.js';
import { restore } from '../backup/restore.js';
import { readConfig } from '../config.js';
import { placeOfData } from '../db/index.js';

export async function backupTo(file, flags) {
  const config = readConfig(flags, process.env);
  // Caught, so that the half-written file is removed. A restore just ends, and is rolled back.
  const stop = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => stop.abort());
  const count = await backUp(config, file, { signal: stop.signal });
  console.log(`Saved ${count} rows from ${placeOfData(config)} to ${file}.`);
}

export async function restoreFrom(file, flags) {
  const config = readConfig(flags, process.env);
  const { count, takenAt } = await restore(config, file);
  console.log(`Restored ${count} rows, as of ${takenAt}, into ${placeOfData(config)}.`);
}
