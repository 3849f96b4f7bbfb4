import { sql } from 'kysely';

// Instants are milliseconds since 1970 and booleans are 0 or 1, on both databases.
const STATEMENTS = [
  `create table meta (name text primary key, value text not null)`,
  `create table users (
    id text primary key,
    email text not null unique,
    "passwordHash" text,
    "displayName" text,
    "searchName" text,
    "skillLevel" text,
    "cityId" integer,
    "cityName" text,
    "cityLat" double precision,
    "cityLng" double precision,
    "cityCell" integer,
    "countryCode" text,
    status text not null default 'active',
    "whoCanMessage" text not null default 'city',
    "whoSeesRsvps" text not null default 'everyone',
    "circleRevision" integer not null default 0,
    "createdAt" bigint not null
  )`,
  `create index users_by_name on users ("cityId", "searchName", id)`,
  `create index users_by_cell on users ("cityCell", id)`,
  `create table "signInCodes" (
    email text primary key,
    "codeHash" text not null,
    tries integer not null,
    "expiresAt" bigint not null
  )`,
  `create table sessions (
    id text primary key,
    "userId" text not null references users (id) on delete cascade,
    generation integer not null,
    "confirmedAt" bigint,
    "codeVerifiedAt" bigint,
    "pushToken" text,
    "expiresAt" bigint not null
  )`,
  `create index sessions_by_user on sessions ("userId")`,
  `create table "quotaUses" (subject text not null, kind text not null, "expiresAt" bigint not null)`,
  `create index quota_uses_by_subject on "quotaUses" (subject, kind, "expiresAt")`,
  `create table "requestCounts" (id text primary key, hits integer not null, "expiresAt" bigint not null)`,
  `create table jobs (
    id text primary key,
    kind text not null,
    payload text not null,
    tries integer not null default 0,
    "runAt" bigint not null
  )`,
  `create index jobs_by_time on jobs ("runAt")`,
];

export async function up(db) {
  for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
}
