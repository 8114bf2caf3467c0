import type { Entity, Organisation } from '@audit/contracts';
import type { Kysely } from 'kysely';

// Times that are compared are milliseconds; flags are 0 or 1; whole records are JSON text.

export type RecordRow = {
  entity: Entity;
  id: string;
  /** Empty on a record for every organisation. */
  org_id: string;
  /** Set when only that audit's team may see it. */
  audit_id: string | null;
  /** Set when only that user may see it. */
  reader_id: string | null;
  stamp: number;
  rev: number;
  writer: string;
  other_writer_rev: number;
  deleted: number;
  body: string;
};

export type ChangeLogRow = {
  user_id: string;
  change_id: string;
  writer: string;
  stamp: number;
  position: number;
  org_id: string | null;
  audit_id: string | null;
  entity: string;
  entity_id: string;
  op: string;
  payload: string | null;
  outcome: string;
};

export type Tables = {
  server_state: { id: number; epoch: string };
  organisation: Organisation & { clock: number };
  account: {
    id: string;
    email: string;
    display_name: string;
    password_hash: string;
    demo: number;
    last_synced_at: number | null;
  };
  session: {
    id: string;
    family: string;
    parent_id: string | null;
    user_id: string;
    token_hash: string;
    refresh_hash: string;
    expires_at: number;
    refresh_expires_at: number;
  };
  sign_in_attempt: { key: string; count: number; window_start: number };
  record: RecordRow;
  audit_member: {
    audit_id: string;
    user_id: string;
    org_id: string;
    stamp: number;
    active: number;
  };
  change_log: ChangeLogRow;
  edition: { document_id: string; version: number; org_id: string | null; body: string };
  regulation: { document_id: string; version: number; position: number; id: string; body: string };
  checklist: {
    id: string;
    version: number;
    org_id: string | null;
    item_ids: string;
    body: string;
  };
  device_letter: { audit_id: string; writer: string; letter: string };
  photo: { id: string; audit_id: string; user_id: string; received_at: number; jpeg: Uint8Array };
  workflow: { id: string; org_id: string; audit_id: string; body: string };
};

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;
