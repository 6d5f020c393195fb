import { sql, type Kysely } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table summit_visits (
      id uuid primary key,
      owner_id uuid not null references users on delete cascade,
      place_day_hash bytea not null,
      sealed_visit bytea
    );
    create index on summit_visits (owner_id, place_day_hash);
  `.execute(db);
}
