import type { Checklist, Citation } from '@audit/contracts';
import { itemsOf } from '@audit/domain';

import { regulationsOf } from '../../db/repositories/content.ts';
import { newestChecklists } from '../../db/repositories/listings.ts';
import type { Db } from '../../db/tables.ts';
import type { Write } from '../server.ts';
import { storeChecklist } from '../setup/content.ts';
import { citationReader } from './citations.ts';
import { isReferenceOnlyDocument } from './ids.ts';
import { openLibrary, type Library } from './library.ts';
import { isSameJson, listed } from './plan.ts';

type Shelf = Readonly<{
  isReferenceOnly(citation: Citation): boolean;
  read(citation: Citation): Promise<Citation | 'lacking'>;
}>;

async function shelfOf(db: Db, library: Library): Promise<Shelf> {
  const ids = new Set<string | null>();
  for (const edition of library.editions) {
    if (!isReferenceOnlyDocument(edition.documentId)) continue;
    for (const { id } of await regulationsOf(db, edition)) ids.add(id);
  }
  const readers = new Map<string, ReturnType<typeof citationReader>>();
  return {
    isReferenceOnly: ({ regulationId }) => ids.has(regulationId),
    async read(citation) {
      const standard = library.standards.find(({ id }) => id === citation.standardId);
      if (!standard) return citation;
      const reader = readers.get(standard.id) ?? citationReader(db, library, standard);
      readers.set(standard.id, reader);
      const [cited, rival] = (await reader)(citation.reference);
      if (!cited || rival) return citation;
      if ('fault' in cited) return 'lacking';
      return cited.notLoaded ? citation : cited.citation;
    },
  };
}

async function relinked(
  checklist: Checklist,
  shelf: Shelf,
): Promise<{ linked: Checklist; lacking: Set<string> }> {
  const linked = structuredClone(checklist);
  const lacking = new Set<string>();
  for (const item of itemsOf(linked)) {
    for (const [at, citation] of item.citations.entries()) {
      const read = shelf.isReferenceOnly(citation) ? await shelf.read(citation) : citation;
      if (read === 'lacking') lacking.add(citation.reference);
      else item.citations[at] = read;
    }
    item.regulationId = item.citations[0]?.regulationId ?? null;
  }
  return { linked, lacking };
}

/**
 * Gives each checklist whose reference-only entries now have text the version that importing it again
 * would. Returns a note for each.
 */
export async function relinkChecklists(write: Write): Promise<string[]> {
  const { db } = write;
  const notes: string[] = [];
  for (const [orgId, own] of Map.groupBy(await newestChecklists(db), ({ orgId }) => orgId)) {
    const shelf = await shelfOf(db, await openLibrary(db, orgId));
    for (const { checklist } of own) {
      const { linked, lacking } = await relinked(checklist, shelf);
      if (isSameJson(linked, checklist)) continue;
      const version = checklist.version + 1;
      await storeChecklist(write, { ...linked, version }, orgId);
      const rest = lacking.size > 0 ? ` Not found in it: ${listed([...lacking])}.` : '';
      notes.push(`The checklist "${checklist.id}" cites this text from version ${version}.${rest}`);
    }
  }
  return notes;
}
