import { sql, type Kysely } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table map_features_a (
      level smallint not null,
      min_zoom smallint not null,
      layer text collate "C" not null,
      properties jsonb not null,
      geom geometry(Geometry, 3857) not null
    );
    create table map_features_b (like map_features_a);
  `.execute(db);
}
