import { Kysely, PostgresDialect, PostgresQueryCompiler } from 'kysely';
import pg from 'pg';
import { corkForThisTurn } from '../cork.js';
import { RowSet, slotAfterIn, statementNames } from './statements.js';

const STALE_STATEMENT = '0A000';

/** JSON without escapes is an array literal but for its brackets, and far quicker to write. */
function asArrayLiteral(list) {
  const json = JSON.stringify(list);
  return json.includes('\\') ? list : `{${json.slice(1, -1)}}`;
}

class ArrayCompiler extends PostgresQueryCompiler {
  /** The subquery hides the length, or PostgreSQL would plan again for each short list. */
  appendArray(slot) {
    this.append('(select ');
    this.appendValue(slot.map(asArrayLiteral));
    this.append(`::${slot.type}[])::${slot.type}[]`);
  }

  visitBinaryOperation(node) {
    const list = slotAfterIn(node);
    if (!list) return super.visitBinaryOperation(node);
    this.visitNode(node.leftOperand);
    this.append(' = any(');
    this.appendArray(list);
    this.append(')');
  }

  visitValue(node) {
    if (!(node.value instanceof RowSet)) return super.visitValue(node);
    Object.entries(node.value.types).forEach(([column, type], index) => {
      this.append(index ? ', ' : 'select * from unnest(');
      this.appendArray(node.value.slot.map((rows) => rows.map((row) => row[column]), type));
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

/** Names the statements that are prepared, and writes the queries of one turn of the event loop together. */
export class PreparingClient extends pg.Client {
  query(text, values) {
    const { stream } = this.connection;
    if (!stream.writableCorked) corkForThisTurn(stream);
    return new Promise((resolve, reject) => {
      const query = new pg.Query(text, values, (error, result) => {
        // A migration changed the columns of a prepared statement. A new connection prepares anew.
        if (error?.code === STALE_STATEMENT) this.end();
        if (error) reject(error);
        else resolve(result);
      });
      // Set here, since pg copies an object of options slowly.
      query.name = statementNames.get(text);
      super.query(query);
    });
  }
}
