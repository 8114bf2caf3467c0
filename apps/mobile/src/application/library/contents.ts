import { editionKey, type Edition, type Standard } from '@audit/contracts';

import { headingsOf, type RegulationHeading } from '../../db/repositories/regulations.ts';
import type { Reader } from '../workspace.ts';
import { holdingsOf, type LibraryScope } from './holdings.ts';

export type { RegulationHeading };

export type DocumentContents = Readonly<{
  edition: Edition;
  standard: Standard | undefined;
  /** In the document's own order. */
  headings: readonly RegulationHeading[];
}>;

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
    headings: await headingsOf(db, editionKey(edition)),
  };
}
