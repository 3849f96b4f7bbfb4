import { Kysely, PostgresDialect, PostgresQueryCompiler } from 'kysely';
import pg from 'pg';
import { corkForThisTurn } from '../cork.js';
import { RowSet, listAfterIn } from './statements.js';

const MAX_NAMED = 500;
const MAX_NAMED_PARAMETERS = 30;
const STALE_STATEMENT = '0A000';

class ArrayCompiler extends PostgresQueryCompiler {
  visitBinaryOperation(node) {
    const list = listAfterIn(node);
    if (!list) return super.visitBinaryOperation(node);
    this.visitNode(node.leftOperand);
    this.append(' = any(');
    this.appendValue(list);
    this.append(')');
  }

  visitValue(node) {
    if (!(node.value instanceof RowSet)) return super.visitValue(node);
    Object.entries(node.value.types).forEach(([column, type], index) => {
      this.append(index ? ', ' : 'select * from unnest(');
      this.appendValue(node.value.slot.map((rows) => rows.map((row) => row[column])));
      this.append(`::${type}[]`);
    });
    this.append(')');
  }
}

class Dialect extends PostgresDialect {
  createQueryCompiler() {
    return new ArrayCompiler();
  }
}

export const queryBuilderOn = (pool) => new Kysely({ dialect: new Dialect({ pool }) });

const names = new Map();

/** Statements with long lists of values differ each time, so they are not worth a name. */
function nameOf(text, values) {
  const isWorthIt = values.length <= MAX_NAMED_PARAMETERS && names.size < MAX_NAMED;
  if (isWorthIt && !names.has(text)) names.set(text, `s${names.size}`);
  return names.get(text);
}

/** Prepares each statement once, and writes those of one turn of the event loop together. */
export class PreparingClient extends pg.Client {
  query(text, values) {
    const { stream } = this.connection;
    if (!stream.writableCorked) corkForThisTurn(stream);
    if (!values?.length) return super.query(text);
    return super.query({ name: nameOf(text, values), text, values }).catch((error) => {
      // A migration changed the columns of a prepared statement. A new connection prepares anew.
      if (error.code === STALE_STATEMENT) this.end();
      throw error;
    });
  }
}
