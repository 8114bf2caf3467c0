import type { Checklist, Edition, Regulation } from '@audit/contracts';
import { itemsOf } from '@audit/domain';

import { anyOf, insertRows } from '../dialect.ts';
import type { Db } from '../tables.ts';

// Editions and checklist versions are never changed once they are stored.

type EditionRef = Pick<Edition, 'documentId' | 'version'>;

/** Bounds the text that one statement has to parse. */
const REGULATIONS_PER_INSERT = 200;

export async function insertEdition(
  db: Db,
  edition: Edition,
  regulations: readonly Regulation[],
): Promise<void> {
  const { documentId: document_id, version, orgId: org_id } = edition;
  await db
    .insertInto('edition')
    .values({ document_id, version, org_id, body: JSON.stringify(edition) })
    .execute();
  for (let start = 0; start < regulations.length; start += REGULATIONS_PER_INSERT) {
    const rows = regulations
      .slice(start, start + REGULATIONS_PER_INSERT)
      .map((regulation, index) => ({
        document_id,
        version,
        position: start + index,
        id: regulation.id,
        body: JSON.stringify(regulation),
      }));
    await insertRows(db, 'regulation', rows);
  }
}

/** Every edition of every document, each document's oldest first. */
export async function allEditions(db: Db): Promise<Edition[]> {
  const rows = await db
    .selectFrom('edition')
    .select('body')
    .orderBy('document_id')
    .orderBy('version')
    .execute();
  return rows.map((row) => JSON.parse(row.body));
}

/** In their order, as JSON text; with ids, those alone. */
export async function regulationBodies(
  db: Db,
  { documentId, version }: EditionRef,
  ids?: readonly string[],
): Promise<string[]> {
  const all = db
    .selectFrom('regulation')
    .select('body')
    .where('document_id', '=', documentId)
    .where('version', '=', version)
    .orderBy('position');
  const rows = await (ids ? all.where('id', 'in', anyOf(db, ids)) : all).execute();
  return rows.map((row) => row.body);
}

export async function regulationsOf(
  db: Db,
  edition: EditionRef,
  ids?: readonly string[],
): Promise<Regulation[]> {
  return (await regulationBodies(db, edition, ids)).map((body) => JSON.parse(body));
}

/** The editions that hold any of these regulations, each with how many of them it holds. */
export async function editionsHolding(
  db: Db,
  regulationIds: readonly string[],
): Promise<(EditionRef & { count: number })[]> {
  return db
    .selectFrom('regulation')
    .select(({ fn }) => ['document_id as documentId', 'version', fn.countAll<number>().as('count')])
    .where('id', 'in', anyOf(db, regulationIds))
    .groupBy(['document_id', 'version'])
    .execute();
}

/** The newest text of a regulation that is public or the organisation's own. */
export async function visibleRegulation(
  db: Db,
  id: string,
  orgId: string,
): Promise<Regulation | null> {
  const row = await db
    .selectFrom('regulation as r')
    .innerJoin('edition as e', (join) =>
      join.onRef('e.document_id', '=', 'r.document_id').onRef('e.version', '=', 'r.version'),
    )
    .select('r.body')
    .where('r.id', '=', id)
    .where((column) => column.or([column('e.org_id', 'is', null), column('e.org_id', '=', orgId)]))
    .orderBy('r.version', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row ? JSON.parse(row.body) : null;
}

export async function insertChecklist(
  db: Db,
  checklist: Checklist,
  orgId: string | null,
): Promise<void> {
  await db
    .insertInto('checklist')
    .values({
      id: checklist.id,
      version: checklist.version,
      org_id: orgId,
      item_ids: JSON.stringify(itemsOf(checklist).map(({ id }) => id)),
      body: JSON.stringify(checklist),
    })
    .execute();
}

export type StoredChecklist = Readonly<{
  checklist: Checklist;
  orgId: string | null;
  bytes: number;
}>;

/** With no version, the newest. */
export async function findChecklist(
  db: Db,
  id: string,
  version?: number,
): Promise<StoredChecklist | null> {
  const all = db.selectFrom('checklist').select(['body', 'org_id']).where('id', '=', id);
  const row = await (version === undefined ? all : all.where('version', '=', version))
    .orderBy('version', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row
    ? { checklist: JSON.parse(row.body), orgId: row.org_id, bytes: Buffer.byteLength(row.body) }
    : null;
}

export async function checklistItemIds(db: Db, id: string, version: number): Promise<Set<string>> {
  const row = await db
    .selectFrom('checklist')
    .select('item_ids')
    .where('id', '=', id)
    .where('version', '=', version)
    .executeTakeFirstOrThrow();
  return new Set(JSON.parse(row.item_ids));
}
