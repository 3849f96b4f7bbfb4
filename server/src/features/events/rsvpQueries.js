const DETAILS = ['state', 'bringsSet', 'bringsClock', 'emailChanges', 'note', 'createdAt'];

export const rsvpsOf = (db, eventIds) =>
  db
    .selectFrom('rsvps')
    .selectAll()
    .where('eventId', 'in', eventIds)
    .where('state', '!=', 'cancelled')
    .orderBy('createdAt')
    .execute();

export const rsvpsAmong = (tx, eventIds, userIds) =>
  tx
    .selectFrom('rsvps')
    .selectAll()
    .where('eventId', 'in', eventIds)
    .where('userId', 'in', userIds)
    .execute();

export const saveRsvps = (tx, rows) =>
  tx
    .insertInto('rsvps')
    .values(rows)
    .onConflict((conflict) =>
      conflict
        .columns(['eventId', 'userId'])
        .doUpdateSet((eb) =>
          Object.fromEntries(DETAILS.map((name) => [name, eb.ref(`excluded.${name}`)])),
        ),
    )
    .execute();

/** Returns the row when the player was going, and nothing otherwise. */
export const updateGoing = (tx, eventId, userId, changes) =>
  tx
    .updateTable('rsvps')
    .set({ state: 'going', ...changes })
    .where((eb) => eb.and({ eventId, userId, state: 'going' }))
    .returning('userId')
    .executeTakeFirst();

export const seatAlertsOf = (db, eventIds) =>
  db.selectFrom('seatAlerts').selectAll().where('eventId', 'in', eventIds).execute();

export const addSeatAlert = (tx, alert) =>
  tx
    .insertInto('seatAlerts')
    .values(alert)
    .onConflict((conflict) => conflict.doNothing())
    .execute();

export const takeSeatAlerts = (tx, match) =>
  tx
    .deleteFrom('seatAlerts')
    .where((eb) => eb.and(match))
    .returning('userId')
    .execute();

/** Returns those who had not been invited by this sender before. */
export const addInvitations = (tx, rows) =>
  tx
    .insertInto('invitations')
    .values(rows)
    .onConflict((conflict) => conflict.doNothing())
    .returning('userId')
    .execute();

export const invitedBy = (db, eventId, senderId) =>
  db
    .selectFrom('invitations')
    .select('userId')
    .where((eb) => eb.and({ eventId, senderId }))
    .execute();
