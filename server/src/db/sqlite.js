import { mkdirSync } from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import { Kysely, SqliteAdapter, SqliteDialect, SqliteQueryCompiler } from 'kysely';
import { LRUCache } from 'lru-cache';
import { CarefulDriver } from './sqliteDriver.js';
import { RowSet, slotAfterIn } from './statements.js';

class Compiler extends SqliteQueryCompiler {
  /** SQLite runs one transaction at a time, so the row locks that PostgreSQL needs are left out. */
  visitSelectModifier(node) {
    if (node.modifier !== 'ForNoKeyUpdate') super.visitSelectModifier(node);
  }

  visitBinaryOperation(node) {
    const list = slotAfterIn(node);
    if (!list) return super.visitBinaryOperation(node);
    this.visitNode(node.leftOperand);
    this.append(' in (select value from json_each(');
    this.appendValue(list.map(JSON.stringify));
    this.append('))');
  }

  visitValue(node) {
    if (!(node.value instanceof RowSet)) return super.visitValue(node);
    const columns = Object.keys(node.value.types);
    this.append(`select ${columns.map((_, index) => `value ->> ${index}`)} from json_each(`);
    this.appendValue(
      node.value.slot.map((rows) =>
        JSON.stringify(rows.map((row) => columns.map((name) => row[name]))),
      ),
    );
    // Without a `where`, an `on conflict` that follows is read as part of a join.
    this.append(') where true');
  }
}

/** SQLite can roll a schema change back, so a crash never leaves half a migration. */
class AtomicMigrations extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

class Dialect extends SqliteDialect {
  constructor(database, file) {
    super({ database });
    this.createDriver = () => new CarefulDriver({ database }, file);
  }

  createAdapter() {
    return new AtomicMigrations();
  }

  createQueryCompiler() {
    return new Compiler();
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
  const db = new Kysely({ dialect: new Dialect(database, file) });
  let hear = () => {};

  return {
    db,
    async commit(work) {
      const [announced, writes] = [[], []];
      const result = await db.transaction().execute(async (tx) => {
        const outcome = await work(tx, { announced, writes });
        for (const write of writes) await tx.executeQuery(write);
        return outcome;
      });
      hear(announced);
      return result;
    },
    listen: async ({ onHeard }) => (hear = onHeard),
    isListening: () => true,
    close: () => db.destroy(),
  };
}
