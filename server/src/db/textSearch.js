import { sql } from 'kysely';

/** SQL condition: the column holds this text, with `%` and `_` meaning themselves. */
export const containsText = (column, text) =>
  sql`${sql.ref(column)} like ${`%${text.replace(/[!%_]/g, '!$&')}%`} escape '!'`;
