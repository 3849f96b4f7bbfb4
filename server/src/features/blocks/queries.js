export const insertBlock = (tx, block) =>
  tx
    .insertInto('blocks')
    .values(block)
    .onConflict((conflict) => conflict.doNothing())
    .execute();

export const deleteBlock = (tx, block) =>
  tx
    .deleteFrom('blocks')
    .where((eb) => eb.and(block))
    .returning('blockedId')
    .executeTakeFirst();

export const blockedBy = (db, blockerId) =>
  db.selectFrom('blocks').select('blockedId').where('blockerId', '=', blockerId).execute();
