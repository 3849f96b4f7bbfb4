import { sql } from 'kysely';

const user = 'text not null references users (id) on delete cascade';
const club = 'text not null references clubs (id) on delete cascade';

const STATEMENTS = [
  `create table clubs (
    id text primary key,
    name text not null,
    "placeId" text not null references places (id),
    cell integer not null,
    hours text not null,
    "contactPhone" text,
    "contactWebsite" text,
    verification text not null,
    "createdAt" bigint not null
  )`,
  `create index clubs_by_cell on clubs (verification, cell)`,
  `create table organisers (
    "clubId" ${club},
    "userId" ${user},
    state text not null,
    note text not null default '',
    primary key ("clubId", "userId")
  )`,
  `create index organisers_by_user on organisers ("userId")`,
  `create table "sessionRules" (
    id text primary key,
    "clubId" ${club},
    weekday integer not null,
    "startTime" text not null,
    "durationMin" integer not null,
    "timeControl" text not null,
    capacity integer not null
  )`,
  `create index session_rules_by_club on "sessionRules" ("clubId")`,
  // A rule's id and a local date: what keeps a cancelled session from being made again.
  `alter table events add column occurrence text`,
  `alter table events add column "isUnlisted" integer not null default 0`,
  `create unique index events_by_occurrence on events (occurrence) where occurrence is not null`,
  `create index events_by_club on events ("clubId", "endAt") where "clubId" is not null`,
  `create index notices_by_event on notices ("eventId")`,
  `create index notices_by_actor on notices ("actorId")`,
  `create table "ratingLinks" (
    "userId" ${user},
    source text not null,
    handle text not null,
    ratings text not null,
    provisional text not null,
    "isPrivate" integer not null,
    "fetchedAt" bigint,
    "dueAt" bigint,
    primary key ("userId", source)
  )`,
  `create index rating_links_by_due on "ratingLinks" (source, "dueAt")`,
  `create table "moderationLog" (
    id text primary key,
    "moderatorId" text references users (id) on delete set null,
    action text not null,
    "targetId" text not null,
    "createdAt" bigint not null
  )`,
];

export async function up(db) {
  for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
}
