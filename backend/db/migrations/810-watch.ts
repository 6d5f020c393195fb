import { sql, type Kysely } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter table sessions add watch_id uuid unique, add sealed_watch_name bytea;

    create table watch_codes (
      code_hash bytea primary key,
      token_hash bytea not null,
      name text not null,
      expires_at timestamptz not null
    );
    create index on watch_codes (expires_at);

    create table watch_routes (
      route_id uuid primary key references routes on delete cascade,
      owner_id uuid not null references users on delete cascade,
      updated_at timestamptz not null
    );
    create index on watch_routes (owner_id);
  `.execute(db);
}
