import type { Db, Tables } from '../tables.ts';

export function lettersOf(db: Db, auditId: string): Promise<Tables['device_letter'][]> {
  return db.selectFrom('device_letter').selectAll().where('audit_id', '=', auditId).execute();
}

export async function insertLetter(db: Db, row: Tables['device_letter']): Promise<void> {
  await db.insertInto('device_letter').values(row).execute();
}
