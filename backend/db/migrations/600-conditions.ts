import { sql, type Kysely } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table forecasts (
      id text collate "C" primary key,
      name text,
      publisher text not null,
      lat double precision not null,
      lon double precision not null,
      ele double precision not null,
      issued_at timestamptz not null,
      is_sample boolean not null,
      -- Hours since 1970.
      first_hour integer not null,
      end_hour integer not null,
      steps json not null
    );
    create index on forecasts (lat, lon);

    create table weather_history (
      forecast_id text collate "C" references forecasts on delete cascade,
      first_hour integer,
      steps json not null,
      primary key (forecast_id, first_hour)
    );
    create index on weather_history (first_hour);

    create table avalanche_regions (
      id text not null,
      in_force daterange not null,
      outline geometry(MultiPolygon, 4326) not null
    );
    create index on avalanche_regions using gist (outline);

    create table avalanche_region_names (
      id text primary key,
      name text not null
    );

    create table avalanche_bulletins (
      region_id text,
      issued_at timestamptz,
      valid_from timestamptz,
      valid_to timestamptz not null,
      level smallint check (level between 1 and 5),
      publisher text,
      is_sample boolean not null,
      details json not null,
      primary key (region_id, issued_at, valid_from)
    );

    create table winter_features (
      id text primary key,
      facts json not null,
      length_m integer,
      line geometry(LineString, 4326) not null
    );
    create index on winter_features using gist (line);

    -- No foreign key, so that a status outlasts a new import of the map.
    create table winter_statuses (
      feature_id text primary key,
      open boolean not null,
      status_at timestamptz not null,
      is_sample boolean not null
    );
  `.execute(db);
}
