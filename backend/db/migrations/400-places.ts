import { sql, type Kysely } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table places (
      id text collate "C" primary key,
      type text not null,
      name text not null,
      other_names text,
      lat double precision not null,
      lon double precision not null,
      ele real,
      grade text,
      grade_is_minimum boolean not null,
      untested boolean not null,
      unstaffed boolean not null,
      description text,
      locality text,
      country text,
      beds integer,
      phone text,
      email text,
      website text,
      opening_hours text,
      data_at timestamptz,
      is_sample boolean not null
    );

    create table place_twins (
      id text collate "C" primary key,
      place_id text collate "C" not null
    );

    -- No foreign key: a list outlives the places, and is matched again after each map import.
    create table hut_entries (
      id integer generated always as identity primary key,
      list text not null,
      row integer not null,
      osm_id text,
      name text,
      lat double precision,
      lon double precision,
      place_id text collate "C" unique,
      season text,
      hours text,
      status_override text,
      comment text,
      beds integer,
      phone text,
      email text,
      website text,
      imported_at timestamptz not null
    );
  `.execute(db);
}
