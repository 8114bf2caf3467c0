import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';

import { isPostgres } from './dialect.ts';
import type { Db } from './tables.ts';

async function createTables(db: Db): Promise<void> {
  const statements = `
    create table server_state (id integer primary key, epoch text not null);
    create table organisation (
      id text primary key, name text not null, type text not null, clock bigint not null);
    create table account (
      id text primary key, email text not null unique, display_name text not null,
      password_hash text not null, demo integer not null, last_synced_at bigint);
    create table session (
      id text primary key, family text not null, parent_id text, user_id text not null,
      token_hash text not null unique, refresh_hash text not null unique,
      expires_at bigint not null, refresh_expires_at bigint not null);
    create index session_by_family on session (family);
    create table sign_in_attempt (
      key text primary key, count integer not null, window_start bigint not null);
    create table record (
      entity text not null, id text not null, org_id text not null, audit_id text, reader_id text,
      stamp bigint not null, rev integer not null, writer text not null,
      other_writer_rev integer not null, deleted integer not null, body text not null,
      primary key (entity, id));
    create index record_by_stamp on record (org_id, stamp);
    create index record_by_audit on record (audit_id, stamp);
    create index record_by_reader on record (reader_id) where reader_id is not null;
    create table audit_member (
      user_id text not null, audit_id text not null, org_id text not null, stamp bigint not null,
      active integer not null, primary key (user_id, audit_id));
    create index member_by_audit on audit_member (audit_id);
    create table change_log (
      user_id text not null, change_id text not null, writer text not null, stamp bigint not null,
      position integer not null, org_id text, audit_id text, entity text not null,
      entity_id text not null, op text not null, payload text, outcome text not null,
      primary key (user_id, change_id));
    create table edition (
      document_id text not null, version integer not null, org_id text, body text not null,
      primary key (document_id, version));
    create table regulation (
      document_id text not null, version integer not null, position integer not null,
      id text not null, body text not null, primary key (document_id, version, position));
    create index regulation_by_id on regulation (id);
    create table checklist (
      id text not null, version integer not null, org_id text, item_ids text not null,
      body text not null, primary key (id, version));
    create table device_letter (
      audit_id text not null, writer text not null, letter text not null,
      primary key (audit_id, writer));
    create table photo (
      id text primary key, audit_id text not null, user_id text not null,
      received_at bigint not null, jpeg ${isPostgres(db) ? 'bytea' : 'blob'} not null);
    create index photo_by_audit on photo (audit_id);
    create table workflow (
      id text primary key, org_id text not null, audit_id text not null, body text not null);
    create index workflow_by_organisation on workflow (org_id)`;
  for (const statement of statements.split(';')) await sql.raw(statement).execute(db);
  await db.insertInto('server_state').values({ id: 1, epoch: randomUUID() }).execute();
}

/** Append only: entry n takes a database from version n to n + 1. */
const MIGRATIONS: readonly ((db: Db) => Promise<void>)[] = [createTables];

const MIGRATION_LOCK = 7_145_001;

async function storedVersion(db: Db): Promise<number> {
  const tables = await db.introspection.getTables();
  if (!tables.some(({ name }) => name === 'schema_version')) return 0;
  const { rows } = await sql<{ version: number }>`select version from schema_version`.execute(db);
  const version = rows[0]?.version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new Error('This database was written by a newer audit-server. Upgrade to open it.');
  }
  return version;
}

export async function refuseNewer(db: Db): Promise<void> {
  await storedVersion(db);
}

/**
 * All pending migrations are one transaction under one lock, so a kill leaves none half done and
 * processes that start together run them once. Kysely's migrator gives SQLite neither.
 */
export async function migrate(database: Db): Promise<void> {
  if ((await storedVersion(database)) === MIGRATIONS.length) return;
  await database.connection().execute(async (db) => {
    await sql.raw(isPostgres(db) ? 'begin' : 'begin immediate').execute(db);
    try {
      if (isPostgres(db)) await sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`.execute(db);
      for (const step of MIGRATIONS.slice(await storedVersion(db))) await step(db);
      await sql`create table if not exists schema_version (version integer not null)`.execute(db);
      await sql`delete from schema_version`.execute(db);
      await sql`insert into schema_version values (${MIGRATIONS.length})`.execute(db);
      await sql`commit`.execute(db);
    } catch (error) {
      await sql`rollback`.execute(db);
      throw error;
    }
  });
}
