import type { Db } from '../tables.ts';
import { SERVER_WRITER } from './records.ts';

/** The stamp of each document's latest import. */
export async function documentStamps(db: Db): Promise<Map<string, number>> {
  const rows = await db
    .selectFrom('change_log')
    .select(({ fn }) => ['entity_id', fn.max('stamp').as('stamp')])
    .where('user_id', '=', SERVER_WRITER)
    .where('entity', '=', 'document')
    .groupBy('entity_id')
    .execute();
  return new Map(rows.map(({ entity_id, stamp }) => [entity_id, stamp]));
}
