import { editionKey, type Citation } from '@audit/contracts';
import { requirementText } from '@audit/domain';

import { regulationIn } from '../../db/repositories/regulations.ts';
import type { Reader } from '../workspace.ts';
import { holdingsOf } from './holdings.ts';

/** What a citation requires, in the audit's pinned edition; empty if the device has no such text. */
export async function citedText(db: Reader, auditId: string, citation: Citation): Promise<string> {
  if (citation.regulationId === null) return '';
  const { editions } = await holdingsOf(db, { auditId });
  const regulation = await regulationIn(db, editions.map(editionKey), citation.regulationId);
  return regulation ? requirementText(regulation, citation.paragraph) : '';
}
