const isFrom = (eb, requesterId, addresseeId) => eb.and({ requesterId, addresseeId });

export const request = (tx, requesterId, addresseeId) =>
  tx
    .selectFrom('friendships')
    .selectAll()
    .where((eb) => isFrom(eb, requesterId, addresseeId))
    .executeTakeFirst();

export const saveRequest = (tx, row) =>
  tx
    .insertInto('friendships')
    .values(row)
    .onConflict((conflict) => conflict.columns(['requesterId', 'addresseeId']).doUpdateSet(row))
    .execute();

/** A declined request stays, since it holds the sender's wait. */
export const deleteTies = (tx, oneId, otherId) =>
  tx
    .deleteFrom('friendships')
    .where((eb) => eb.or([isFrom(eb, oneId, otherId), isFrom(eb, otherId, oneId)]))
    .where('state', '!=', 'declined')
    .execute();
