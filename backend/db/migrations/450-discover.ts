import { sql, type Kysely } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table photos (
      id uuid primary key,
      owner_id uuid not null references users on delete cascade,
      subject_id uuid not null,
      visibility text not null check (visibility in ('private', 'public')),
      created_at timestamptz(3) not null
    );
    create index on photos (owner_id, subject_id);

    create table photo_spots (
      id uuid primary key,
      owner_id uuid not null references users on delete cascade,
      state text not null check (state in ('shown', 'hidden', 'approved')),
      cell_hash bytea not null,
      sealed_spot bytea not null,
      created_at timestamptz(3) not null
    );
    create index on photo_spots (owner_id, created_at);
    create index on photo_spots (cell_hash);
    create index on photo_spots (created_at);

    create table photo_spot_reports (
      spot_id uuid references photo_spots on delete cascade,
      owner_id uuid references users on delete cascade,
      sealed_reason bytea not null,
      primary key (spot_id, owner_id)
    );
    create index on photo_spot_reports (owner_id);

    create table races (
      id text collate "C" primary key,
      list text not null,
      name text not null,
      sport text not null,
      -- As 2027-07-31: the driver would turn a date into an instant in its own zone.
      date text collate "C" not null,
      lat double precision not null,
      lon double precision not null,
      locality text,
      distance_m double precision,
      ascent_m integer,
      website text,
      is_sample boolean not null
    );
  `.execute(db);
}
