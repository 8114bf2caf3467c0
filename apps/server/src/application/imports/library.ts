import { Refusal, type Edition, type Standard } from '@audit/contracts';
import { companyStandard, fold } from '@audit/domain';

import { allEditions } from '../../db/repositories/content.ts';
import type { Db } from '../../db/tables.ts';
import { standardsFor, storeStandards } from '../setup/content.ts';
import { requireOrganisation } from '../setup/people.ts';
import type { Step } from './plan.ts';

/** What an import may see: public content, and with `orgId` that organisation's own. */
export type Library = Readonly<{
  orgId: string | null;
  standards: readonly Standard[];
  /** The newest edition of each document. */
  editions: readonly Edition[];
}>;

export async function openLibrary(db: Db, orgId: string | null = null): Promise<Library> {
  if (orgId !== null) await requireOrganisation(db, orgId);
  const visible = (await allEditions(db)).filter(
    (one) => one.orgId === null || one.orgId === orgId,
  );
  return {
    orgId,
    standards: await standardsFor(db, orgId),
    editions: [...new Map(visible.map((edition) => [edition.documentId, edition])).values()],
  };
}

/** An organisation's own comes before a public one with the same code. */
export function standardByCode({ standards }: Library, code: string): Standard | undefined {
  const alike = standards.filter((standard) => fold(standard.code) === fold(code.trim()));
  return alike.find(({ orgId }) => orgId !== null) ?? alike[0];
}

export function codeFault(code: string): string | null {
  return /^[\p{L}\p{N}][\p{L}\p{N} ./&_-]{0,59}$/u.test(code)
    ? null
    : `"${code}" cannot be a standard's code. Use up to 60 letters, digits, spaces and . / & _ -`;
}

export function unknownStandard({ standards }: Library, code: string, advice = ''): Refusal {
  const codes = standards.map((standard) => standard.code).join(', ');
  return new Refusal(
    'not_found',
    `There is no standard "${code}". The codes are: ${codes}.${advice}`,
  );
}

/** In an organisation, a code that is new becomes a company manual. */
export function declaredStandard(
  library: Library,
  code: string,
): { standard: Standard; steps: Step[]; notes: string[] } {
  const known = standardByCode(library, code);
  if (known) return { standard: known, steps: [], notes: [] };
  if (library.orgId === null)
    throw unknownStandard(library, code, ' For a company manual, add --org.');
  const fault = codeFault(code.trim());
  if (fault) throw new Refusal('invalid', fault);
  const standard = companyStandard(library.orgId, code.trim());
  return {
    standard,
    steps: [(write) => storeStandards(write, [standard])],
    notes: [`${standard.code} is a new company manual, private to ${library.orgId}.`],
  };
}
