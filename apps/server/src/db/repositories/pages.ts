import type { Entity } from '@audit/contracts';
import { sql, type RawBuilder } from 'kysely';

import type { Db } from '../tables.ts';

export type PageRequest = Readonly<{
  userId: string;
  orgId: string;
  /** Rows after this stamp and up to `clock`. */
  since: number;
  clock: number;
  /** Its rows are left out, since its device has them already. */
  ownWriter: string | null;
  size: number;
}>;

export type Page = Readonly<{ rows: { entity: Entity; body: string }[]; cursor: number }>;

/** For one user, an audit's older rows count as stamped when it was shared with them. */
function visible(
  request: PageRequest,
  until: number,
  columns: RawBuilder<unknown>,
): RawBuilder<unknown> {
  const { userId, orgId, since, ownWriter } = request;
  const forUser = sql`(r.reader_id is null or r.reader_id = ${userId})`;
  return sql`
    select r.stamp as stamp ${columns} from record r
    left join audit_member m on m.user_id = ${userId} and m.audit_id = r.audit_id
    where r.org_id = ${orgId} and r.stamp > ${since} and r.stamp <= ${until} and ${forUser}
      and (r.audit_id is null or (m.active = 1 and r.stamp > m.stamp))
      and r.writer != ${ownWriter ?? ''}
    union all
    select m.stamp as stamp ${columns} from audit_member m
    cross join record r
    where m.user_id = ${userId} and m.org_id = ${orgId} and m.active = 1
      and m.stamp > ${since} and m.stamp <= ${until}
      and r.audit_id = m.audit_id and r.stamp <= m.stamp and ${forUser}
    union all
    select r.stamp as stamp ${columns} from record r
    where r.org_id = '' and r.stamp > ${since} and r.stamp <= ${until}`;
}

/** A page ends between stamps, so it runs past its size to finish the last transaction. */
export async function readPage(db: Db, request: PageRequest): Promise<Page> {
  const { since, clock, size } = request;
  if (since >= clock) return { rows: [], cursor: clock };
  const edge = await sql<{ stamp: number }>`
    ${visible(request, clock, sql``)} order by stamp limit 2 offset ${size - 1}`.execute(db);
  const [last, beyond] = edge.rows;
  const cursor = last && beyond ? last.stamp : clock;
  const { rows } = await sql<Page['rows'][0]>`
    ${visible(request, cursor, sql`, r.entity as entity, r.body as body`)}`.execute(db);
  return { rows, cursor };
}
