import { SqliteDriver } from 'kysely';

/**
 * On a full disk SQLite rolls the transaction back by itself. Kysely's own rollback would then fail
 * and hide the cause, and a statement that was already waiting would commit alone.
 */
export class CarefulDriver extends SqliteDriver {
  #file;

  constructor(config, file) {
    super(config);
    this.#file = file;
  }

  async acquireConnection() {
    const connection = await super.acquireConnection();
    const lent = {
      hasBegun: false,
      hasFailed: false,
      streamQuery: (...query) => connection.streamQuery(...query),
      executeQuery: (query) =>
        lent.hasFailed || (lent.hasBegun && !this.#file.inTransaction)
          ? Promise.reject(new Error('The transaction is over.'))
          : connection.executeQuery(query),
    };
    return lent;
  }

  async beginTransaction(lent) {
    await super.beginTransaction(lent);
    lent.hasBegun = true;
  }

  async rollbackTransaction(lent) {
    lent.hasFailed = true;
    if (this.#file.inTransaction) this.#file.exec('rollback');
  }
}
