// A backup is gzipped JSON, one value a line: a header, then `{table, columns, rows}` for each
// batch of rows with parents before children, then `{total}`.
import { randomBytes } from 'node:crypto';
import {
  createReadStream,
  createWriteStream,
  existsSync,
  openSync,
  renameSync,
  rmSync,
} from 'node:fs';
import { pipeline as connectStreams } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { constants, createGunzip, createGzip } from 'node:zlib';
import split from 'split2';

const FORMAT = 'local-chess-backup';
const MAX_LINE_LENGTH = 64 * 1024 * 1024;

async function* toLines(header, batches) {
  let total = 0;
  yield `${JSON.stringify({ format: FORMAT, ...header })}\n`;
  for await (const batch of batches) {
    total += batch.rows.length;
    yield `${JSON.stringify(batch)}\n`;
  }
  yield `${JSON.stringify({ total })}\n`;
}

/** Writes a file that only its owner can read, and that gets its name once it is all on disk. */
export async function writeBackupFile(file, header, batches, signal) {
  if (existsSync(file)) throw new Error('That file exists already. Choose a new name.');
  const draft = `${file}.${randomBytes(4).toString('hex')}.partial`;
  // Opened at once: a stream would make the file later, perhaps after a failure has been cleared up.
  const fd = openSync(draft, 'wx', 0o600);
  try {
    await pipeline(
      toLines(header, batches),
      createGzip({ level: constants.Z_BEST_SPEED, chunkSize: 256 * 1024 }),
      createWriteStream(draft, { fd, flush: true }),
      { signal },
    );
    renameSync(draft, file);
  } catch (error) {
    rmSync(draft, { force: true });
    throw error;
  }
}

/** Yields the header and then each batch. It ends without an error only if the file is whole. */
export async function* readBackupFile(file) {
  const lines = connectStreams(
    createReadStream(file),
    createGunzip({ chunkSize: 256 * 1024 }),
    split(JSON.parse, { maxLength: MAX_LINE_LENGTH }),
    // The loop below is handed any failure.
    () => {},
  );
  let header;
  let total;
  let count = 0;
  try {
    for await (const line of lines) {
      if (!header) {
        if (line.format !== FORMAT) break;
        yield (header = line);
      } else if (line.table) {
        count += line.rows.length;
        yield line;
      } else ({ total } = line);
    }
  } catch (error) {
    if (error.syscall) throw error;
    // Bad JSON, or gzip's own check of the length and the checksum.
    total = undefined;
  }
  if (!header) throw new Error('It is not a Local Chess backup, or its start is damaged.');
  if (total !== count) throw new Error('The file is cut short or damaged.');
}
