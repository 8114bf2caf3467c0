import type { Checklist } from '@audit/contracts';

import type { Db } from '../tables.ts';

export type AccountListing = Readonly<{
  id: string;
  email: string;
  displayName: string;
  demo: number;
}>;

export function allAccounts(db: Db): Promise<AccountListing[]> {
  return db
    .selectFrom('account')
    .select(['id', 'email', 'display_name as displayName', 'demo'])
    .orderBy('email')
    .execute();
}

export async function newestChecklists(
  db: Db,
): Promise<{ checklist: Checklist; orgId: string | null }[]> {
  const rows = await db
    .selectFrom('checklist as c')
    .select(['body', 'org_id'])
    .where('version', '=', ({ selectFrom }) =>
      selectFrom('checklist')
        .select(({ fn }) => fn.max('version').as('newest'))
        .whereRef('id', '=', 'c.id'),
    )
    .orderBy('id')
    .execute();
  return rows.map((row) => ({ checklist: JSON.parse(row.body), orgId: row.org_id }));
}
