import { sql } from 'kysely';

const user = 'text not null references users (id) on delete cascade';

const STATEMENTS = [
  // One row for each of a conversation's two players, so that a list is one index range.
  `create table threads (
    "conversationId" text not null,
    "userId" ${user},
    "otherId" ${user},
    unread integer not null,
    "isMuted" integer not null,
    "hasWritten" integer not null,
    "lastSeq" integer not null,
    "lastMessageAt" bigint not null,
    primary key ("userId", "otherId")
  )`,
  `create index threads_by_time on threads ("userId", "lastMessageAt", "conversationId")`,
  `create index threads_by_conversation on threads ("conversationId")`,
  `create table messages (
    id text primary key,
    "conversationId" text not null,
    seq integer not null,
    "senderId" ${user},
    "recipientId" ${user},
    text text not null,
    "sentAt" bigint not null,
    "readAt" bigint,
    unique ("conversationId", seq)
  )`,
  `create index messages_by_sender on messages ("senderId", "sentAt")`,
  `create table "threadViews" (
    "socketId" text primary key,
    "userId" ${user},
    "conversationId" text not null,
    "expiresAt" bigint not null
  )`,
  `create index thread_views_by_user on "threadViews" ("userId")`,
];

export async function up(db) {
  for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
}
