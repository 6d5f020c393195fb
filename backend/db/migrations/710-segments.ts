import { sql, type Kysely } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table activity_efforts (
      activity_id uuid primary key references activities on delete cascade,
      owner_id uuid not null references users on delete cascade,
      map_id uuid not null,
      sealed_efforts bytea not null
    );
    create index on activity_efforts (owner_id, map_id);
    alter table activity_efforts alter sealed_efforts set storage external;

    create table segment_files (
      owner_id uuid references users on delete cascade,
      name_hash bytea,
      sealed_file bytea not null,
      primary key (owner_id, name_hash)
    );
    alter table segment_files alter sealed_file set storage external;

    create table pace_samples (
      activity_id uuid primary key references activities on delete cascade,
      owner_id uuid not null references users on delete cascade,
      sealed_sample bytea not null
    );
    create index on pace_samples (owner_id);
  `.execute(db);
}
