import { containsText } from '../../db/textSearch.js';
import { isNotBlocked } from '../../visibility/index.js';

/** Deletes the user, which cascades, and the rows that name them without a foreign key. */
export async function eraseUser(tx, { id, email }) {
  const messageIds = tx
    .selectFrom('messages')
    .select('id')
    .where((eb) => eb.or({ senderId: id, recipientId: id }));
  for (const table of ['reports', 'moderationLog']) {
    await tx
      .deleteFrom(table)
      .where((eb) => eb.or([eb('targetId', '=', id), eb('targetId', 'in', messageIds)]))
      .execute();
  }
  await tx.deleteFrom('quotaUses').where('subject', 'in', [id, email]).execute();
  await tx.deleteFrom('signInCodes').where('email', '=', email).execute();
  await tx.deleteFrom('jobs').where(containsText('payload', id)).execute();
  await tx.deleteFrom('users').where('id', '=', id).execute();
}

// What a player gave us, by name: the table, the column that names them, the columns to hand out,
// and any of those that names another player, whom a block hides.
const SUPPLIED = {
  hostedEvents: [
    'events',
    'hostId',
    'id type title description placeId startAt endAt timeControl skillMin skillMax capacity hostNote cancelReason',
  ],
  pinnedPlaces: ['places', 'authorId', 'id name address lat lng'],
  rsvps: ['rsvps', 'userId', 'eventId state bringsSet bringsClock emailChanges note createdAt'],
  seatAlerts: ['seatAlerts', 'userId', 'eventId'],
  sentInvitations: ['invitations', 'senderId', 'eventId userId', 'userId'],
  blocks: ['blocks', 'blockerId', 'blockedId createdAt'],
  sentMessages: ['messages', 'senderId', 'id conversationId text sentAt'],
  clubs: ['organisers', 'userId', 'clubId state note'],
  reports: ['reports', 'reporterId', 'targetType reason createdAt'],
};

export async function suppliedBy(db, userId) {
  const lists = {};
  for (const [name, [table, owner, columns, other]] of Object.entries(SUPPLIED)) {
    lists[name] = await db
      .selectFrom(table)
      .select(columns.split(' '))
      .where(owner, '=', userId)
      .$if(Boolean(other), (query) => query.where(isNotBlocked(userId, other)))
      .execute();
  }
  return lists;
}
