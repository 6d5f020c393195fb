import { sql, type Kysely } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table live_shares (
      id uuid primary key,
      owner_id uuid not null references users on delete cascade,
      session_hash bytea not null references sessions on delete cascade,
      token_hash bytea not null unique,
      key_hash bytea not null unique,
      expires_at timestamptz not null,
      revision integer not null,
      sealed_status bytea not null,
      sealed_route bytea not null
    );
    create index on live_shares (owner_id);
    create index on live_shares (session_hash);
  `.execute(db);
}
