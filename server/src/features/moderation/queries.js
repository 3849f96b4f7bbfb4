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
      'users.status as authorStatus',
      'events.description as targetDetail',
    ])
    .select(({ fn }) =>
      fn.coalesce('messages.text', 'events.title', 'clubs.name', 'displayName').as('targetText'),
    )
    .where('state', '=', 'open')
    .orderBy('reports.createdAt')
    .limit(QUEUE_SIZE)
    .execute();

export const anyReportOn = (tx, targetId) =>
  tx.selectFrom('reports').select('id').where('targetId', '=', targetId).executeTakeFirst();

const setReports = (tx, match, changes) =>
  tx
    .updateTable('reports')
    .set(changes)
    .where((eb) => eb.and(match))
    .returning('id')
    .execute();

export const resolveReports = (tx, match, resolvedBy) =>
  setReports(tx, { ...match, state: 'open' }, { state: 'resolved', resolvedBy });

export const reopenReports = (tx, match) =>
  setReports(tx, { ...match, state: 'resolved' }, { state: 'open', resolvedBy: null });

export const insertLogEntry = (tx, row) => tx.insertInto('moderationLog').values(row).execute();

export const latestLog = (db) =>
  db
    .selectFrom('moderationLog as log')
    .leftJoin('users as moderator', 'moderator.id', 'log.moderatorId')
    .leftJoin('users as claimant', 'claimant.id', 'log.claimantId')
    .leftJoin('users', 'users.id', 'log.targetId')
    .leftJoin('events', 'events.id', 'log.targetId')
    .leftJoin('clubs', 'clubs.id', 'log.targetId')
    .leftJoin('messages', 'messages.id', 'log.targetId')
    .leftJoin('reports', 'reports.id', 'log.targetId')
    .leftJoin('users as author', (join) =>
      join.on((eb) => eb('author.id', '=', eb.fn.coalesce('messages.senderId', 'events.hostId'))),
    )
    .select([
      'log.id',
      'action',
      'log.targetId',
      'log.createdAt',
      'moderator.displayName as moderatorName',
      'claimantId',
      'claimant.displayName as claimantName',
      'author.id as authorId',
      'author.displayName as authorName',
      'author.status as authorStatus',
    ])
    .select(({ fn }) =>
      fn
        .coalesce(
          'users.displayName',
          'events.title',
          'clubs.name',
          'messages.text',
          'reports.reason',
        )
        .as('targetText'),
    )
    .orderBy('log.createdAt', 'desc')
    .limit(QUEUE_SIZE)
    .execute();
