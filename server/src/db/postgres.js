import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';

const CHANNEL = 'local_chess';
const DEADLOCK = '40P01';
const RELISTEN_MS = 500;

// A NOTIFY payload stops at 8,000 bytes, and a code point takes up to four.
const PIECE = /.{1,1900}/gsu;

// Instants are stored as milliseconds, which fit a JavaScript number.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);

/**
 * One transaction's notifications arrive together and in order. Each piece starts with how many
 * follow it, which also stops PostgreSQL from merging two that are alike.
 */
function announce(tx, announced) {
  const pieces = JSON.stringify(announced)
    .match(PIECE)
    .map((piece, index, all) => `${all.length - 1 - index} ${piece}`);
  return sql`select pg_notify(${CHANNEL}, piece) from unnest(${pieces}::text[]) piece`.execute(tx);
}

export function connectPostgres(connectionString) {
  const options = { connectionString, types, connectionTimeoutMillis: 5000, keepAlive: true };
  const pool = new pg.Pool(options);
  // A broken connection fails the query that uses it and the pool replaces it. Without these
  // listeners it would also end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  const db = new Kysely({ dialect: new PostgresDialect({ pool }) });
  let listener = null;
  let isClosed = false;

  async function commit(work, triesLeft = 3) {
    try {
      return await db.transaction().execute(async (tx) => {
        const announced = [];
        const result = await work(tx, announced);
        if (announced.length) await announce(tx, announced);
        return result;
      });
    } catch (error) {
      if (error.code === DEADLOCK && triesLeft) return commit(work, triesLeft - 1);
      throw error;
    }
  }

  async function listen(handlers) {
    const client = new pg.Client(options);
    let text = '';
    client.on('error', () => {});
    client.on('notification', ({ payload }) => {
      text += payload.slice(payload.indexOf(' ') + 1);
      if (!payload.startsWith('0 ')) return;
      const announced = JSON.parse(text);
      text = '';
      handlers.onHeard(announced);
    });
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
    if (isClosed) return client.end();
    listener = client;
    client.once('end', () => {
      listener = null;
      handlers.onGap();
      listenAgain(handlers);
    });
  }

  function listenAgain(handlers) {
    if (isClosed) return;
    setTimeout(() => listen(handlers).catch(() => listenAgain(handlers)), RELISTEN_MS).unref();
  }

  return {
    db,
    commit,
    listen,
    isListening: () => listener !== null,
    async close() {
      isClosed = true;
      await listener?.end();
      await db.destroy();
    },
  };
}
