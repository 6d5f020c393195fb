import { sql } from "kysely";

/** Every table but PostGIS's own. A user table names an owner, or hangs on `users` through foreign keys. */
export async function listTables(db) {
  const { rows } = await sql`
    with recursive owned (oid) as (
      select 'users'::regclass::oid
      union select conrelid from pg_constraint join owned on confrelid = owned.oid
    )
    select
      class.oid::regclass::text as name,
      class.oid in (select oid from owned) or bool_or(attname ~ '(owner|user)_id') as is_user_table,
      array_agg(attname || ' ' || typname) as columns
    from pg_class class
    join pg_attribute on attrelid = class.oid and attnum > 0
    join pg_type on pg_type.oid = atttypid
    where relkind = 'r' and relname <> 'spatial_ref_sys'
      and relnamespace::regnamespace::text not in ('pg_catalog', 'information_schema')
    group by class.oid
  `.execute(db);
  return rows;
}

/** Each row as text, with bytes in hex as pg_dump writes them. */
export async function dump(db, tables) {
  const selects = tables.map(({ name }) => sql`select ${sql.lit(name)} || t::text as line from ${sql.raw(name)} t`);
  const { rows } = await sql`${sql.join(selects, sql` union all `)} order by line`.execute(db);
  return rows.map(({ line }) => line);
}
