import { mkdirSync } from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import { Kysely, SqliteAdapter, SqliteDialect, SqliteQueryCompiler } from 'kysely';
import { LRUCache } from 'lru-cache';

/** SQLite runs one transaction at a time, so the row locks that PostgreSQL needs are left out. */
class LocklessCompiler extends SqliteQueryCompiler {
  visitSelectModifier(node) {
    if (node.modifier !== 'ForNoKeyUpdate') super.visitSelectModifier(node);
  }
}

/** SQLite can roll a schema change back, so a crash never leaves half a migration. */
class AtomicMigrations extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

class Dialect extends SqliteDialect {
  createAdapter() {
    return new AtomicMigrations();
  }

  createQueryCompiler() {
    return new LocklessCompiler();
  }
}

export function connectSqlite(dataDir) {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const file = new Database(path.join(dataDir, 'local-chess.sqlite'));
  for (const pragma of [
    'journal_mode=WAL',
    'synchronous=FULL',
    'secure_delete=ON',
    'foreign_keys=ON',
  ]) {
    file.pragma(pragma);
  }
  const statements = new LRUCache({ max: 500, memoMethod: (text) => file.prepare(text) });
  const database = { prepare: (text) => statements.memo(text), close: () => file.close() };
  const db = new Kysely({ dialect: new Dialect({ database }) });
  let hear = () => {};

  return {
    db,
    async commit(work) {
      const announced = [];
      const result = await db.transaction().execute((tx) => work(tx, announced));
      hear(announced);
      return result;
    },
    listen: async ({ onHeard }) => (hear = onHeard),
    isListening: () => true,
    close: () => db.destroy(),
  };
}
