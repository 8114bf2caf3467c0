import type { PushResult } from '@audit/contracts';
import { randomUUID } from 'node:crypto';

import { insertRows, rowsByKey } from '../dialect.ts';
import type { ChangeLogRow, Db } from '../tables.ts';
import type { Write } from '../transactions.ts';
import { SERVER_WRITER } from './records.ts';

// Append only. It is the history of every record, and what makes a repeated change apply once.

export async function storedOutcomes(
  db: Db,
  userId: string,
  changeIds: readonly string[],
): Promise<Map<string, PushResult>> {
  const rows = await rowsByKey(db, 'change_log', ['user_id', userId], ['change_id', changeIds]);
  return new Map(rows.map((row) => [row.change_id, JSON.parse(row.outcome)]));
}

export async function appendToLog(db: Db, rows: readonly ChangeLogRow[]): Promise<void> {
  await insertRows(db, 'change_log', rows, 'on conflict do nothing');
}

export type LoggedAct = Readonly<{
  /** Absent for the quality manager's commands. */
  userId?: string;
  orgId?: string | null;
  auditId?: string;
  entity: string;
  entityId: string;
  op: string;
  detail?: unknown;
}>;

/** Logs what was not a pushed change: a submit, or one of the quality manager's commands. */
export function logAct({ db, stamp }: Write, act: LoggedAct): Promise<void> {
  const id = randomUUID();
  return appendToLog(db, [
    {
      user_id: act.userId ?? SERVER_WRITER,
      change_id: id,
      writer: SERVER_WRITER,
      stamp,
      position: 0,
      org_id: act.orgId ?? null,
      audit_id: act.auditId ?? null,
      entity: act.entity,
      entity_id: act.entityId,
      op: act.op,
      payload: act.detail === undefined ? null : JSON.stringify(act.detail),
      outcome: JSON.stringify({ id, status: 'accepted', code: 200 }),
    },
  ]);
}

export function logOfAudit(db: Db, auditId: string): Promise<ChangeLogRow[]> {
  return db
    .selectFrom('change_log')
    .selectAll()
    .where('audit_id', '=', auditId)
    .orderBy('stamp')
    .orderBy('position')
    .execute();
}
