const QUEUE_SIZE = 200;

export const insertReport = (tx, row) => tx.insertInto('reports').values(row).execute();

/** Each open report with the one thing it names: for a message, never the rest of its thread. */
export const openReports = (db) =>
  db
    .selectFrom('reports')
    .leftJoin('events', 'events.id', 'reports.targetId')
    .leftJoin('clubs', 'clubs.id', 'reports.targetId')
    .leftJoin('messages', 'messages.id', 'reports.targetId')
    .leftJoin('users', (join) =>
      join.on((eb) =>
        eb(
          'users.id',
          '=',
          eb.fn.coalesce('messages.senderId', 'events.hostId', 'reports.targetId'),
        ),
      ),
    )
    .select([
      'reports.id',
      'targetType',
      'targetId',
      'reason',
      'reports.createdAt',
      'users.id as authorId',
      'displayName as authorName',
      'events.description as targetDetail',
    ])
    .select(({ fn }) =>
      fn.coalesce('messages.text', 'events.title', 'clubs.name', 'displayName').as('targetText'),
    )
    .where('state', '=', 'open')
    .orderBy('reports.createdAt')
    .limit(QUEUE_SIZE)
    .execute();

/** Resolves the report with this id, or the reports on this target or on messages from it. */
export const resolveReports = (tx, id) =>
  tx
    .updateTable('reports')
    .set({ state: 'resolved' })
    .where('state', '=', 'open')
    .where((eb) =>
      eb.or([
        eb('id', '=', id),
        eb('targetId', '=', id),
        eb(
          'targetId',
          'in',
          eb.selectFrom('messages').select('messages.id').where('senderId', '=', id),
        ),
      ]),
    )
    .returning('id')
    .execute();

export const reopenReport = (tx, id) =>
  tx.updateTable('reports').set({ state: 'open' }).where('id', '=', id).returning('id').execute();

export const insertLogEntry = (tx, row) => tx.insertInto('moderationLog').values(row).execute();

export const latestLog = (db) =>
  db
    .selectFrom('moderationLog as log')
    .leftJoin('users as moderator', 'moderator.id', 'log.moderatorId')
    .leftJoin('users', 'users.id', 'log.targetId')
    .leftJoin('events', 'events.id', 'log.targetId')
    .leftJoin('clubs', 'clubs.id', 'log.targetId')
    .leftJoin('reports', 'reports.id', 'log.targetId')
    .select([
      'log.id',
      'action',
      'log.targetId',
      'log.createdAt',
      'moderator.displayName as moderatorName',
    ])
    .select(({ fn }) =>
      fn
        .coalesce('users.displayName', 'events.title', 'clubs.name', 'reports.reason')
        .as('targetText'),
    )
    .orderBy('log.createdAt', 'desc')
    .limit(QUEUE_SIZE)
    .execute();
