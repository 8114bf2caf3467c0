import { editionKey, type Edition, type Standard } from '@audit/contracts';

import { headingsOf, type RegulationHeading } from '../../db/repositories/regulations.ts';
import type { Reader } from '../workspace.ts';
import { holdingsOf, type LibraryScope } from './holdings.ts';

export type { RegulationHeading };

export type ContentsEntry = RegulationHeading & Readonly<{ companionCount: number }>;

export type DocumentContents = Readonly<{
  edition: Edition;
  standard: Standard | undefined;
  /** In the document's own order. */
  entries: readonly ContentsEntry[];
}>;

/** Acceptable means and guidance outnumber the rules, so they are counted under their rule. */
function entriesOf(headings: readonly RegulationHeading[]): ContentsEntry[] {
  const counts = new Map(headings.filter(({ ruleId }) => !ruleId).map(({ id }) => [id, 0]));
  const listed = headings.filter(({ ruleId }) => !ruleId || !counts.has(ruleId));
  for (const { ruleId } of headings) {
    if (ruleId) counts.set(ruleId, (counts.get(ruleId) ?? 0) + 1);
  }
  return listed.map((heading) => ({ ...heading, companionCount: counts.get(heading.id) ?? 0 }));
}

/** Null if the document is not on the device. */
export async function documentContents(
  db: Reader,
  scope: LibraryScope,
  documentId: string,
): Promise<DocumentContents | null> {
  const { editions, standards } = await holdingsOf(db, scope);
  const edition = editions.find((held) => held.documentId === documentId);
  if (!edition) return null;
  return {
    edition,
    standard: standards.find(({ id }) => id === edition.standardId),
    entries: entriesOf(await headingsOf(db, editionKey(edition))),
  };
}
