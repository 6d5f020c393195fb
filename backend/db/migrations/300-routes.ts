import { sql, type Kysely } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table routes (
      id uuid primary key,
      owner_id uuid not null references users on delete cascade,
      visibility text not null check (visibility in ('private', 'public')),
      revision integer not null,
      share_token_hash bytea not null unique,
      sealed_summary bytea not null,
      sealed_content bytea not null,
      updated_at timestamptz(3) not null
    );
    create index on routes (owner_id, updated_at, id);
    -- Ciphertext does not compress, and a list should find each summary in its row.
    alter table routes alter sealed_content set storage external, alter sealed_summary set storage main;

    create table route_edits (
      id uuid,
      owner_id uuid references users on delete cascade,
      route_id uuid not null references routes on delete cascade,
      primary key (owner_id, id)
    );
    create index on route_edits (route_id);

    create table deleted_routes (
      id uuid primary key,
      owner_id uuid not null references users on delete cascade
    );
    create index on deleted_routes (owner_id);
  `.execute(db);
}
