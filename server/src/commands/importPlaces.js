import { readFileSync } from 'node:fs';
import { readConfig } from '../config.js';
import { openDatabase } from '../db/index.js';
import { importVenues } from '../features/places/importing.js';
import { readVenueFile } from '../features/places/venueFile.js';
import { openGazetteer } from '../gazetteer/index.js';

const print = (line) => console.log(line);

export async function importPlaces(file, { encoding, credit, creditUrl, ...flags }) {
  const rows = readVenueFile(readFileSync(file), encoding);
  const gazetteer = await openGazetteer({ onProgress: print });
  const database = await openDatabase(readConfig(flags, process.env));
  const { added, known, skipped } = await importVenues(
    { ...database, gazetteer, clock: Date },
    rows,
    (done, total) => print(`Checked ${done} of ${total}`),
    { credit, creditUrl },
  ).finally(database.close);

  print(`Added ${added}, already there ${known}, skipped ${rows.length - added - known}.`);
  for (const [fault, where] of skipped) {
    const first = where.slice(0, 3).join(', ');
    print(`  ${fault}: ${where.length} (${first}${where.length > 3 ? ', ...' : ''})`);
  }
  if (added + known === 0) throw new Error('It has no usable venue.');
}
