import { sql } from 'kysely';
import { revisionCache } from '../db/revisionCache.js';
import { prepared } from '../db/statements.js';

// Who may see whom. Lists that are paged in SQL use `isNotBlocked`; everything that is shown
// passes through a viewer, which holds one player's friends, blocks and clubs.

/** SQL condition: no block stands, either way, between the viewer and the player in `column`. */
export const isNotBlocked = (
  viewerId,
  column,
) => sql`(${sql.ref(column)} is null or ${sql.ref(column)} not in (
  select "blockedId" from blocks where "blockerId" = ${viewerId}
  union all select "blockerId" from blocks where "blockedId" = ${viewerId}))`;

/** A player's friends, as rows of `friendId` and `since`. */
export function friendsOf(db, userId) {
  const side = (mine, theirs) =>
    db
      .selectFrom('friendships')
      .select([`${theirs} as friendId`, 'changedAt as since'])
      .where(mine, '=', userId)
      .where('state', '=', 'accepted');
  return side('requesterId', 'addresseeId').unionAll(side('addresseeId', 'requesterId'));
}

async function loadCircles(executor, ids) {
  const ties = (table, mine, theirs, tie) =>
    executor
      .selectFrom(table)
      .select([`${mine} as id`, `${theirs} as otherId`, tie.as('tie')])
      .where(mine, 'in', ids);
  const friendships = (mine, theirs, pending) =>
    ties(
      'friendships',
      mine,
      theirs,
      sql`case state when 'accepted' then 'friends' else ${sql.lit(pending)} end`,
    ).where('state', '!=', 'declined');

  const rows = await friendships('requesterId', 'addresseeId', 'outgoing')
    .unionAll(friendships('addresseeId', 'requesterId', 'incoming'))
    .unionAll(ties('blocks', 'blockerId', 'blockedId', sql.lit('blocked')))
    .unionAll(ties('blocks', 'blockedId', 'blockerId', sql.lit('blocked')))
    .unionAll(
      ties('organisers', 'userId', 'clubId', sql.lit('organiser')).where('state', '=', 'active'),
    )
    .execute();

  const circles = new Map(ids.map((id) => [id, new Map()]));
  for (const { id, otherId, tie } of rows) circles.get(id).set(otherId, tie);
  return circles;
}

const blocksOf = prepared((db, ids) =>
  db
    .selectFrom('blocks')
    .select(['blockerId', 'blockedId'])
    .where((eb) => eb.or([eb('blockerId', 'in', ids), eb('blockedId', 'in', ids)])),
);

const MIRRORED = { outgoing: 'incoming', incoming: 'outgoing' };

class Viewer {
  constructor(user, circle, isModerator) {
    this.isModerator = isModerator;
    this.id = user.id;
    this.user = user;
    this.circle = circle;
  }

  relationship(userId) {
    return userId === this.id ? 'self' : (this.circle.get(userId) ?? 'none');
  }

  isFriend = (userId) => this.circle.get(userId) === 'friends';
  seesPlayer = (userId) => this.circle.get(userId) !== 'blocked';
  organises = (clubId) => this.circle.get(clubId) === 'organiser';
  hosts = (event) => event.hostId === this.id || this.organises(event.clubId);
  seesClub = (clubId, isVerified) => isVerified || this.isModerator || this.organises(clubId);
  seesEvent = (event) =>
    !event.isHidden &&
    this.seesPlayer(event.hostId) &&
    this.seesClub(event.clubId, !event.isUnlisted);

  idsOf(relationship) {
    return [...this.circle.keys()].filter((id) => this.circle.get(id) === relationship);
  }

  seesRsvp(attendee, event) {
    if (!this.seesPlayer(attendee.id)) return false;
    if (attendee.whoSeesRsvps === 'everyone' || this.isFriend(attendee.id)) return true;
    return attendee.id === this.id || this.hosts(event);
  }

  /** Whether an event looks to this viewer as it does to any stranger. */
  isStrangerTo(event) {
    const isTied = (id) => id === this.id || this.circle.has(id);
    return (
      !event.isUnlisted &&
      !isTied(event.hostId) &&
      !isTied(event.clubId) &&
      !event.going.some(({ id }) => isTied(id))
    );
  }

  /** All that this viewer may be told about a player. */
  asPlayer({ id, displayName, cityName, skillLevel }) {
    const relationship = this.seesPlayer(id) ? this.relationship(id) : 'none';
    return { id, displayName, cityName, skillLevel, isFriend: this.isFriend(id), relationship };
  }

  /** This viewer as another player sees them. */
  shownTo(userId) {
    const tie = this.relationship(userId);
    const relationship = MIRRORED[tie] ?? tie;
    return Object.assign(this.asPlayer(this.user), { isFriend: tie === 'friends', relationship });
  }
}

export function createVisibility({ config }) {
  const isModerator = ({ email, status }) =>
    status === 'active' && config.moderatorEmails.includes(email);
  const circles = revisionCache({
    load: loadCircles,
    maxSize: 500_000,
    sizeOf: (ties) => ties.size,
  });

  return {
    /** A viewer for each user row, by id. Call it before the transaction changes any tie. */
    async viewers(executor, users) {
      const revisions = users.map(({ id, circleRevision }) => ({ id, revision: circleRevision }));
      const ties = await circles.at(executor, revisions);
      return new Map(
        users.map((user) => [user.id, new Viewer(user, ties.get(user.id), isModerator(user))]),
      );
    },
    /** Returns `(id, otherId) -> boolean`: whether one of these players and another see each other. */
    async whoSees(executor, ids) {
      const blocks = await blocksOf(executor, ids);
      const pairs = new Set(blocks.map(({ blockerId, blockedId }) => blockerId + blockedId));
      return (id, otherId) => !pairs.size || !(pairs.has(id + otherId) || pairs.has(otherId + id));
    },
    /** Must follow every change to a friendship, a block or an organiser, in the same transaction. */
    tiesChanged: (tx, userIds) =>
      tx
        .updateTable('users')
        .set((eb) => ({ circleRevision: eb('circleRevision', '+', 1) }))
        .where('id', 'in', userIds)
        .execute(),
  };
}
