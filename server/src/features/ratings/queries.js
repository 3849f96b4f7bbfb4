export const linksOf = (db, userId) =>
  db
    .selectFrom('ratingLinks')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('source', 'desc')
    .execute();

export const saveLink = (db, row) =>
  db
    .insertInto('ratingLinks')
    .values(row)
    .onConflict((conflict) => conflict.columns(['userId', 'source']).doUpdateSet(row))
    .execute();

export const updateLink = (db, { userId, source, handle }, changes) =>
  db
    .updateTable('ratingLinks')
    .set(changes)
    .where((eb) => eb.and({ userId, source, handle }))
    .execute();

export const deleteLink = (db, userId, source) =>
  db
    .deleteFrom('ratingLinks')
    .where((eb) => eb.and({ userId, source }))
    .execute();

export const dueLinks = (db, source, now, limit) =>
  db
    .selectFrom('ratingLinks')
    .selectAll()
    .where('source', '=', source)
    .where('dueAt', '<=', now)
    .orderBy('dueAt')
    .limit(limit)
    .execute();

/** Moves those of the links that are still due to `dueAt`, and returns them. */
export const takeLinks = (db, source, links, now, dueAt) =>
  db
    .updateTable('ratingLinks')
    .set({ dueAt })
    .where('source', '=', source)
    .where('dueAt', '<=', now)
    .where(
      'userId',
      'in',
      links.map(({ userId }) => userId),
    )
    .returningAll()
    .execute();
