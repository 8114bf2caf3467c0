import type { Workflow } from '@audit/contracts';

import { insertRows } from '../dialect.ts';
import type { Db, Tables } from '../tables.ts';

/** The first upload of an id stands. Returns the audit that the id belongs to. */
export async function insertPhotoOnce(db: Db, photo: Tables['photo']): Promise<string> {
  await db
    .insertInto('photo')
    .values(photo)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const row = await db
    .selectFrom('photo')
    .select('audit_id')
    .where('id', '=', photo.id)
    .executeTakeFirstOrThrow();
  return row.audit_id;
}

export function findPhoto(db: Db, id: string): Promise<Tables['photo'] | undefined> {
  return db.selectFrom('photo').selectAll().where('id', '=', id).executeTakeFirst();
}

export async function photoIdsOf(db: Db, auditId: string): Promise<string[]> {
  const rows = await db.selectFrom('photo').select('id').where('audit_id', '=', auditId).execute();
  return rows.map(({ id }) => id);
}

export async function insertWorkflows(db: Db, workflows: readonly Workflow[]): Promise<void> {
  const rows = workflows.map((workflow) => ({
    id: workflow.id,
    org_id: workflow.orgId,
    audit_id: workflow.auditId,
    body: JSON.stringify(workflow),
  }));
  await insertRows(db, 'workflow', rows);
}

export async function workflowsOf(db: Db, orgId: string): Promise<Workflow[]> {
  const rows = await db
    .selectFrom('workflow')
    .select('body')
    .where('org_id', '=', orgId)
    .orderBy('id')
    .execute();
  return rows.map((row) => JSON.parse(row.body));
}
