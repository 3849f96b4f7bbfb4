import { sql } from 'kysely';

const STATEMENTS = [
  `alter table messages add column "isHidden" integer not null default 0`,
  // The decision that closed a report, so that undoing it opens the report again.
  `alter table reports add column "resolvedBy" text`,
  `alter table "moderationLog" add column "claimantId" text references users (id) on delete cascade`,
  `create table "venueCredits" (credit text primary key, url text)`,
];

export async function up(db) {
  for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
}
