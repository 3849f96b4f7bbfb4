import { sql } from 'kysely';

const user = 'text not null references users (id) on delete cascade';
const event = 'text not null references events (id) on delete cascade';
const flag = 'integer not null default 0';

const STATEMENTS = [
  `create table events (
    id text primary key,
    type text not null,
    "hostId" text references users (id) on delete set null,
    "clubId" text,
    "seriesId" text,
    "placeId" text not null references places (id),
    cell integer not null,
    title text not null,
    description text not null,
    "startAt" bigint not null,
    "endAt" bigint not null,
    "timeControl" text not null,
    "skillMin" text not null,
    "skillMax" text not null,
    capacity integer not null,
    "goingCount" integer not null default 0,
    "venueHasBoards" ${flag},
    "hostNote" text not null default '',
    "cancelReason" text not null default '',
    "isCancelled" ${flag},
    "isHidden" ${flag},
    "changedAt" bigint,
    sequence integer not null default 0,
    revision integer not null default 0,
    "createdAt" bigint not null,
    check ("goingCount" between 0 and capacity)
  )`,
  `create index events_by_cell on events (cell, "endAt")`,
  `create index events_by_host on events ("hostId", "startAt")`,
  `create index events_by_place on events ("placeId")`,
  `create index events_by_series on events ("seriesId", "startAt") where "seriesId" is not null`,
  `create table cells (id integer primary key, revision integer not null)`,
  `create table rsvps (
    "eventId" ${event},
    "userId" ${user},
    state text not null,
    "bringsSet" ${flag},
    "bringsClock" ${flag},
    "emailChanges" ${flag},
    note text not null default '',
    "createdAt" bigint not null,
    primary key ("eventId", "userId")
  )`,
  `create index rsvps_by_user on rsvps ("userId")`,
  `create table "seatAlerts" ("eventId" ${event}, "userId" ${user}, primary key ("eventId", "userId"))`,
  `create index seat_alerts_by_user on "seatAlerts" ("userId")`,
  `create table invitations (
    "eventId" ${event},
    "senderId" ${user},
    "userId" ${user},
    primary key ("eventId", "senderId", "userId")
  )`,
  `create table friendships (
    "requesterId" ${user},
    "addresseeId" ${user},
    state text not null,
    "changedAt" bigint not null,
    primary key ("requesterId", "addresseeId")
  )`,
  `create index friendships_by_addressee on friendships ("addresseeId")`,
  `create table blocks (
    "blockerId" ${user},
    "blockedId" ${user},
    "createdAt" bigint not null,
    primary key ("blockerId", "blockedId")
  )`,
  `create index blocks_by_blocked on blocks ("blockedId")`,
  `create table "notificationPrefs" (
    "userId" ${user},
    name text not null,
    "isOn" integer not null,
    primary key ("userId", name)
  )`,
  `create table notices (
    id text primary key,
    "userId" ${user},
    type text not null,
    "actorId" text references users (id) on delete cascade,
    "eventId" text references events (id) on delete cascade,
    detail text not null,
    "onceKey" text,
    "createdAt" bigint not null,
    "readAt" bigint
  )`,
  `create index notices_by_user on notices ("userId", "createdAt", id)`,
  `create unique index notices_once on notices ("userId", "onceKey") where "onceKey" is not null`,
  `create table reports (
    id text primary key,
    "reporterId" ${user},
    "targetType" text not null,
    "targetId" text not null,
    reason text not null,
    state text not null default 'open',
    "createdAt" bigint not null
  )`,
];

export async function up(db) {
  for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
}
