import { sql } from 'kysely';

// A list or a set of rows is sent as one parameter, so that a statement's text does not depend on
// its length. It can then be compiled once here, and planned once by the database.

/** Stands for a value that `pick(args)` takes from a statement's arguments at each call. */
class Slot {
  constructor(pick, type = 'text') {
    this.pick = pick;
    this.type = type;
  }

  map = (change, type) => new Slot((args) => change(this.pick(args)), type);
  /** Names the SQL type of a list that is not text. */
  of = (type) => new Slot(this.pick, type);
}

export class RowSet {
  constructor(slot, types) {
    this.slot = slot;
    this.types = types;
  }
}

/** In a prepared statement, a `select` of the objects in `slot`. `types` is `{column: SQL type}`. */
export const rowsOf = (slot, types) => sql.val(new RowSet(slot, types));

export const insertRows = (db, table, slot, types) =>
  db.insertInto(table).columns(Object.keys(types)).expression(rowsOf(slot, types));

/** The slot on the right of `in`, if there is one. */
export const slotAfterIn = ({ operator, rightOperand: { value } }) =>
  operator.operator === 'in' && value instanceof Slot ? value : null;

/** The name under which PostgreSQL keeps the plan of each prepared statement, by its text. */
export const statementNames = new Map();

export function named(text) {
  if (!statementNames.has(text)) statementNames.set(text, `s${statementNames.size}`);
  return text;
}

/**
 * For busy queries by key, where one plan suits all values: `build(db, ...slots)` runs once, not at
 * each call. Returns `(db, ...args) -> rows`, whose `compile(db, args)` gives the query unsent.
 */
export function prepared(build) {
  const slots = Array.from({ length: build.length - 1 }, (_, at) => new Slot((args) => args[at]));
  const byDialect = new Map();

  function compile(db, args) {
    const dialect = db.getExecutor().adapter.constructor;
    if (!byDialect.has(dialect)) {
      byDialect.set(dialect, build(db, ...slots).compile());
      named(byDialect.get(dialect).sql);
    }
    const query = byDialect.get(dialect);
    const parameters = query.parameters.map((one) => (one instanceof Slot ? one.pick(args) : one));
    return { ...query, parameters };
  }

  const run = async (db, ...args) => (await db.getExecutor().executeQuery(compile(db, args))).rows;
  return Object.assign(run, { compile });
}

/** For an upsert: these columns take the values of the row that met a conflict. */
export const fromExcluded = (columns) => (eb) =>
  Object.fromEntries(columns.map((name) => [name, eb.ref(`excluded.${name}`)]));
