import type { Reader } from '../store.ts';
import { topics } from '../topics.ts';

/** The bytes of the photos on this device, by audit. */
export async function photoBytesByAudit(db: Reader): Promise<Map<string, number>> {
  db.watch(topics.photos);
  const rows = await db.all<{ auditId: string; bytes: number }>(
    'SELECT audit_id AS auditId, sum(bytes) AS bytes FROM photo GROUP BY audit_id',
  );
  return new Map(rows.map(({ auditId, bytes }) => [auditId, bytes]));
}
