import { sql, type Kysely } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- The map's tiles are a pack.
    drop table map_features_a, map_features_b;

    -- A wide view shows the longest.
    create index on winter_features (length_m desc nulls last);
  `.execute(db);
}
