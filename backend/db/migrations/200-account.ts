import { sql, type Kysely } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table lookup_key (
      id boolean primary key check (id),
      wrapped_key bytea not null
    );

    create table users (
      id uuid primary key,
      email_hash bytea not null unique,
      wrapped_key bytea not null,
      sealed_profile bytea not null,
      created_at timestamptz not null
    );

    create table sessions (
      token_hash bytea primary key,
      owner_id uuid not null references users on delete cascade,
      created_at timestamptz not null,
      updated_at timestamptz not null
    );
    create index on sessions (owner_id);
    create index on sessions (updated_at);

    create table sign_in_codes (
      email_hash bytea primary key,
      code_hash bytea not null,
      tries integer not null,
      expires_at timestamptz not null
    );
    create index on sign_in_codes (expires_at);

    create table allowances (
      subject_hash bytea,
      name text,
      used integer not null,
      expires_at timestamptz not null,
      primary key (subject_hash, name)
    );
    create index on allowances (expires_at);
  `.execute(db);
}
