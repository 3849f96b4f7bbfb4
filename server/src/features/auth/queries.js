import { randomUUID } from 'node:crypto';
import { prepared } from '../../db/statements.js';

export const userByEmail = (db, email) =>
  db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();

export const ensureUser = (tx, email, createdAt) =>
  tx
    .insertInto('users')
    .values({ id: randomUUID(), email, createdAt })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returningAll()
    .executeTakeFirst();

export const setPasswordHash = (tx, id, passwordHash) =>
  tx.updateTable('users').set({ passwordHash }).where('id', '=', id).execute();

/** Locks the address's row, making an expired one if need be, so that tries are counted one by one. */
export const lockCode = (tx, email) =>
  tx
    .insertInto('signInCodes')
    .values({ email, codeHash: '', tries: 0, expiresAt: 0 })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returningAll()
    .executeTakeFirst();

export const updateCode = (tx, email, changes) =>
  tx.updateTable('signInCodes').set(changes).where('email', '=', email).execute();

export const insertSession = (tx, session) => tx.insertInto('sessions').values(session).execute();

export const lockSession = (tx, id) =>
  tx.selectFrom('sessions').selectAll().where('id', '=', id).forNoKeyUpdate().executeTakeFirst();

export const updateSession = (db, { id, generation }, changes) =>
  db
    .updateTable('sessions')
    .set(changes)
    .where('id', '=', id)
    .$if(generation !== undefined, (query) => query.where('generation', '=', generation))
    .execute();

export const deleteSession = (tx, id) => tx.deleteFrom('sessions').where('id', '=', id).execute();

export const deleteOtherSessions = (tx, userId, keptId) =>
  tx
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('id', '!=', keptId)
    .returning('id')
    .execute();

export const usersOfSessions = prepared((db, ids) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .selectAll('users')
    .select(['sessions.id as sessionId', 'generation', 'confirmedAt', 'codeVerifiedAt'])
    .where('sessions.id', 'in', ids),
);
