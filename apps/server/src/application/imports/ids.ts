import type { Standard } from '@audit/contracts';
import { fold, referenceKey } from '@audit/domain';

import { digest } from '../digest.ts';

// Stored records and devices hold these ids, so how they are made must not change.

const REFERENCE_ONLY = 'ref-';

export function derivedId(...parts: string[]): string {
  return digest(...parts).slice(0, 16);
}

/** A name without its case, accents and punctuation. */
export function nameKey(name: string): string {
  return (fold(name).match(/[\p{L}\p{N}]+/gu) ?? [name]).join(' ');
}

export function documentIdOf(standard: Standard, orgId: string | null, name: string): string {
  return derivedId(standard.id, orgId ?? '', nameKey(name));
}

/** The document that gathers what checklists cite of one that is not loaded. */
export function referenceOnlyDocumentId(
  standard: Standard,
  orgId: string | null,
  name: string,
): string {
  return REFERENCE_ONLY + documentIdOf(standard, orgId, name);
}

export function isReferenceOnlyDocument(id: string): boolean {
  return id.startsWith(REFERENCE_ONLY);
}

export function regulationId(standard: Standard, document: string, reference: string): string {
  return derivedId(document, referenceKey(standard, reference));
}
