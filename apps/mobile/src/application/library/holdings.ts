import type { Edition, Standard } from '@audit/contracts';
import { preferredFirst } from '@audit/domain';

import { heldEditions } from '../../db/repositories/downloads.ts';
import { auditAccess } from '../fieldwork/access.ts';
import { standardsOf } from '../standards.ts';
import type { Reader } from '../workspace.ts';

/** From where the library is seen: an organisation, or one of its audits. */
export type LibraryScope = Readonly<{ orgId: string } | { auditId: string }>;

export type Holdings = Readonly<{
  standards: readonly Standard[];
  /** One edition of each document, ordered by name. */
  editions: readonly Edition[];
  /** The audit's own standard; undefined outside an audit. */
  preferredStandardId: string | undefined;
}>;

/** Part 91 comes before Part 145. */
const BY_NAME = new Intl.Collator('en', { numeric: true });

/**
 * The downloaded documents that are public or the organisation's own. Each is in its newest edition
 * on the device, unless the audit has pinned one: then it is in that edition or left out.
 */
export async function holdingsOf(db: Reader, scope: LibraryScope): Promise<Holdings> {
  const {
    orgId,
    editions: pinned,
    standardIds,
  } = 'auditId' in scope
    ? (await auditAccess(db, scope.auditId)).audit
    : { orgId: scope.orgId, editions: [], standardIds: [] };
  const pinnedVersions = new Map(pinned.map(({ documentId, version }) => [documentId, version]));
  const visible = (await heldEditions(db))
    .filter((edition) => edition.orgId === null || edition.orgId === orgId)
    .filter(({ documentId, version }) => (pinnedVersions.get(documentId) ?? version) === version)
    .sort((a, b) => a.version - b.version);
  const newest = new Map(visible.map((edition) => [edition.documentId, edition]));
  return {
    standards: await standardsOf(db, orgId),
    editions: [...newest.values()].sort((a, b) => BY_NAME.compare(a.name, b.name)),
    preferredStandardId: standardIds[0],
  };
}

export type Shelf = Readonly<{ standard: Standard; editions: readonly Edition[] }>;

/** The standards that have documents on the device, the audit's own first. */
export function shelvesOf({ standards, editions, preferredStandardId }: Holdings): Shelf[] {
  const shelves = standards.map((standard) => ({
    standard,
    editions: editions.filter(({ standardId }) => standardId === standard.id),
  }));
  return preferredFirst(
    shelves.filter((shelf) => shelf.editions.length > 0),
    ({ standard }) => standard.id === preferredStandardId,
  );
}
