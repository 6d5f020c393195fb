import { sql, type Kysely } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table job_runners (
      id text primary key,
      seen_at timestamptz not null
    );

    create table activities (
      id uuid primary key,
      owner_id uuid not null references users on delete cascade,
      twin_of_id uuid references activities on delete cascade,
      visibility text not null check (visibility in ('private', 'public')),
      external_hash bytea not null,
      sealed_record bytea not null,
      sealed_track bytea not null,
      unique (owner_id, external_hash)
    );
    create index on activities (twin_of_id) where twin_of_id is not null;
    alter table activities alter sealed_track set storage external, alter sealed_record set storage main;

    create table feed_pages (
      id uuid primary key,
      owner_id uuid not null references users on delete cascade,
      sealed_head bytea not null,
      sealed_entries bytea not null
    );
    create index on feed_pages (owner_id);
    alter table feed_pages alter sealed_entries set storage external;

    create table deleted_activities (
      owner_id uuid references users on delete cascade,
      external_hash bytea,
      primary key (owner_id, external_hash)
    );

    create table imports (
      id uuid primary key,
      owner_id uuid not null references users on delete cascade,
      state text not null check (state in ('running', 'done', 'failed')),
      sealed_progress bytea not null,
      created_at timestamptz(3) not null
    );
    create index on imports (owner_id, created_at, id);

    create table source_grants (
      owner_id uuid references users on delete cascade,
      provider_hash bytea,
      sealed_grant bytea not null,
      primary key (owner_id, provider_hash)
    );
  `.execute(db);
}
