import type { SqlConnection } from './connection.ts';
import { inTransaction } from './transaction.ts';

/** Append only: entry n takes a database from `user_version` n to n + 1. */
const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE setting (key TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID;

  -- The server's copy of every synced record. The parent is its audit, or else its organisation.
  -- A null body is a tombstone.
  CREATE TABLE record (
    entity TEXT NOT NULL,
    id TEXT NOT NULL,
    parent_id TEXT NOT NULL,
    rev INTEGER NOT NULL,
    body TEXT,
    UNIQUE (id, entity)
  );
  CREATE INDEX record_by_parent ON record (entity, parent_id);

  -- The payload is the edited record itself, so an edit and its queue row are one write.
  -- Changes that share a subject must reach the server in order.
  CREATE TABLE pending_change (
    seq INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL,
    entity TEXT NOT NULL,
    entity_id TEXT NOT NULL,
    parent_id TEXT NOT NULL,
    subject TEXT NOT NULL,
    op TEXT NOT NULL,
    payload TEXT,
    base_rev INTEGER NOT NULL,
    created_at TEXT NOT NULL,
    label TEXT NOT NULL,
    status TEXT NOT NULL DEFAULT 'queued',
    attempts INTEGER NOT NULL DEFAULT 0,
    last_error TEXT
  );
  CREATE INDEX pending_by_subject ON pending_change (subject);
  CREATE INDEX pending_commands ON pending_change (parent_id) WHERE entity = 'audit';

  -- Kept for a while, to be sent again if the server is restored from a backup.
  CREATE TABLE accepted_change (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL,
    entity TEXT NOT NULL,
    entity_id TEXT NOT NULL,
    parent_id TEXT NOT NULL,
    subject TEXT NOT NULL,
    op TEXT NOT NULL,
    payload TEXT,
    created_at TEXT NOT NULL,
    label TEXT NOT NULL,
    accepted_at TEXT
  );
  CREATE INDEX accepted_by_time ON accepted_change (accepted_at);

  CREATE TABLE photo (
    id TEXT PRIMARY KEY,
    audit_id TEXT NOT NULL,
    file_name TEXT NOT NULL,
    remote_path TEXT,
    width INTEGER,
    height INTEGER,
    bytes INTEGER NOT NULL,
    status TEXT NOT NULL,
    label TEXT NOT NULL DEFAULT '',
    attempts INTEGER NOT NULL DEFAULT 0,
    last_error TEXT,
    uploaded_at TEXT
  );
  CREATE INDEX photo_by_status ON photo (status);

  -- What is typed in a form and not yet saved.
  CREATE TABLE draft (
    id TEXT PRIMARY KEY,
    audit_id TEXT NOT NULL,
    entity TEXT NOT NULL,
    seen_rev INTEGER NOT NULL,
    body TEXT NOT NULL
  );

  CREATE TABLE download (
    audit_id TEXT PRIMARY KEY,
    checklist_title TEXT NOT NULL,
    checklist_version INTEGER NOT NULL,
    device_letter TEXT NOT NULL,
    edition_keys TEXT NOT NULL,
    earlier_findings TEXT NOT NULL,
    bytes INTEGER NOT NULL
  );

  CREATE TABLE checklist_section (
    audit_id TEXT NOT NULL,
    position INTEGER NOT NULL,
    id TEXT NOT NULL,
    title TEXT NOT NULL,
    item_count INTEGER NOT NULL,
    PRIMARY KEY (audit_id, position)
  ) WITHOUT ROWID;

  CREATE TABLE checklist_item (
    audit_id TEXT NOT NULL,
    position INTEGER NOT NULL,
    id TEXT NOT NULL,
    section_id TEXT NOT NULL,
    body TEXT NOT NULL,
    PRIMARY KEY (audit_id, position)
  );
  CREATE UNIQUE INDEX item_by_id ON checklist_item (audit_id, id);
  CREATE INDEX item_by_section ON checklist_item (audit_id, section_id, position, id);

  -- An edition is stored once, however many audits use it.
  CREATE TABLE edition (key TEXT PRIMARY KEY, body TEXT NOT NULL) WITHOUT ROWID;

  CREATE TABLE regulation (
    edition_key TEXT NOT NULL,
    position INTEGER NOT NULL,
    id TEXT NOT NULL,
    heading TEXT NOT NULL,
    outline TEXT NOT NULL,
    text TEXT NOT NULL,
    PRIMARY KEY (edition_key, position)
  );
  CREATE INDEX regulation_by_id ON regulation (id);
  `,
];

export async function migrate(connection: SqlConnection): Promise<void> {
  const [row] = await connection.all<{ user_version: number }>('PRAGMA user_version');
  const stored = row?.user_version ?? 0;
  if (stored > MIGRATIONS.length) {
    throw new Error(
      'This data was saved by a newer version of the app. Update the app to open it.',
    );
  }
  for (const [index, sql] of MIGRATIONS.entries()) {
    if (index < stored) continue;
    await inTransaction(connection, () =>
      connection.script(`${sql}; PRAGMA user_version = ${index + 1};`),
    );
  }
}
