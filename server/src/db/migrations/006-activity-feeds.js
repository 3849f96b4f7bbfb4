import { sql } from 'kysely';

const STATEMENTS = [
  // An RSVP or a thread carries its own notice, in place of a stored copy for each reader.
  `alter table rsvps add column "noticeId" text`,
  `alter table rsvps add column "noticeAt" bigint`,
  `drop index rsvps_by_user`,
  `create index rsvps_by_user on rsvps ("userId", "noticeAt")`,
  `alter table threads add column "noticeId" text`,
  `alter table threads add column "noticeAt" bigint`,
  `alter table users add column "activityReadAt" bigint not null default 0`,
  `alter table "notificationPrefs" add column "changedAt" bigint not null default 0`,
  // With no index on what a message changes, PostgreSQL updates a thread in place.
  `drop index threads_by_time`,
  // For deleting an account.
  `create index threads_by_other on threads ("otherId")`,
  `create index messages_by_recipient on messages ("recipientId")`,
  `create index invitations_by_sender on invitations ("senderId")`,
  `create index invitations_by_user on invitations ("userId")`,
  // For the sweep.
  `create index notices_by_time on notices ("createdAt")`,
  `create index sessions_by_expiry on sessions ("expiresAt")`,
  `create index quota_uses_by_expiry on "quotaUses" ("expiresAt")`,
];

export async function up(db) {
  for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
}
