import {
  editionKey,
  type Audit,
  type Checklist,
  type DriftNotice,
  type Edition,
} from '@audit/contracts';
import { itemsOf } from '@audit/domain';
import { isDeepStrictEqual } from 'node:util';

import {
  allEditions,
  editionsHolding,
  findChecklist,
  regulationsOf,
  type StoredChecklist,
} from '../../db/repositories/content.ts';
import { recordsWhere } from '../../db/repositories/records.ts';
import type { Db } from '../../db/tables.ts';
import { storeAudit } from '../auditRecords.ts';
import { isReferenceOnlyDocument } from '../imports/ids.ts';
import type { Write } from '../server.ts';

type AuditContent = Pick<
  Audit,
  'checklistId' | 'checklistVersion' | 'itemCount' | 'checklistBytes' | 'standardIds' | 'editions'
>;

function citedIds(checklist: Checklist): string[] {
  const citations = itemsOf(checklist).flatMap((item) => item.citations);
  return [...new Set(citations.flatMap(({ regulationId }) => regulationId ?? []))];
}

/** For each cited document, the newest edition that still has everything the checklist cites. */
export async function contentOf(
  db: Db,
  { checklist, bytes }: StoredChecklist,
): Promise<AuditContent> {
  const holding = await editionsHolding(db, citedIds(checklist));
  holding.sort((a, b) => a.count - b.count || a.version - b.version);
  const chosen = new Map(holding.map((edition) => [edition.documentId, editionKey(edition)]));
  const items = itemsOf(checklist);
  const cited = items.flatMap((item) => item.citations.map(({ standardId }) => standardId));
  return {
    checklistId: checklist.id,
    checklistVersion: checklist.version,
    itemCount: items.length,
    checklistBytes: bytes,
    standardIds: [...new Set([checklist.standardId, ...cited])],
    editions: (await allEditions(db)).filter(
      (edition) => chosen.get(edition.documentId) === editionKey(edition),
    ),
  };
}

async function amendedIn(
  db: Db,
  pinned: Edition,
  newest: Edition,
  ids: string[],
): Promise<string[]> {
  const texts = new Map((await regulationsOf(db, newest, ids)).map(({ id, text }) => [id, text]));
  const before = await regulationsOf(db, pinned, ids);
  return before.filter(({ id, text }) => texts.get(id) !== text).map(({ reference }) => reference);
}

async function driftOf(db: Db, audit: Audit, newest: Checklist): Promise<DriftNotice | null> {
  const pinned =
    (await findChecklist(db, audit.checklistId, audit.checklistVersion))?.checklist ?? newest;
  const latest = new Map((await allEditions(db)).map((edition) => [edition.documentId, edition]));
  const newerEditions: DriftNotice['newerEditions'] = [];
  const amended: string[] = [];
  for (const edition of audit.editions) {
    const newer = latest.get(edition.documentId);
    if (!newer || newer.version === edition.version) continue;
    // It grows whenever another checklist cites more of its document, which changes no text.
    if (isReferenceOnlyDocument(edition.documentId)) continue;
    newerEditions.push({ name: newer.name, label: newer.label });
    amended.push(...(await amendedIn(db, edition, newer, citedIds(pinned))));
  }
  if (newest.version === pinned.version && newerEditions.length === 0) return null;
  const [before, after] = [itemsOf(pinned), itemsOf(newest)];
  const was = new Map(before.map(({ id, question }) => [id, question]));
  const is = new Map(after.map(({ id, question }) => [id, question]));
  const numbers = (items: typeof before): string[] => items.map(({ number }) => number);
  return {
    checklistVersion: newest.version,
    added: numbers(after.filter(({ id }) => !was.has(id))),
    removed: numbers(before.filter(({ id }) => !is.has(id))),
    reworded: numbers(before.filter(({ id, question }) => (is.get(id) ?? question) !== question)),
    newerEditions,
    amended,
  };
}

/** After an import: audits that nobody has downloaded follow it, and the others get a notice. */
export async function refreshAudits(write: Write): Promise<void> {
  const { db } = write;
  const updates = new Map<string, Partial<Audit>>();
  for (const audit of await recordsWhere(db, 'audit')) {
    if (audit.state === 'submitted') continue;
    const { checklistId, checklistVersion, downloaded, editions } = audit;
    const key = JSON.stringify([
      checklistId,
      downloaded && [checklistVersion, editions.map(editionKey)],
    ]);
    if (!updates.has(key)) {
      const newest = await findChecklist(db, checklistId);
      if (!newest) continue;
      updates.set(
        key,
        downloaded
          ? { drift: await driftOf(db, audit, newest.checklist) }
          : await contentOf(db, newest),
      );
    }
    const refreshed = { ...audit, ...updates.get(key) };
    if (!isDeepStrictEqual(refreshed, audit)) await storeAudit(write, refreshed);
  }
}
