import { sql, type Kysely } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create extension if not exists postgis;

    create table packs (
      name text primary key,
      version text not null,
      imported_at timestamptz not null
    );
  `.execute(db);
}
