import type { Audit, Citation, Finding, Standard } from '@audit/contracts';
import {
  byFindingNumber,
  findingGaps,
  findingHints,
  levelWord,
  standardsCounted,
  twinsAmong,
  wordingStandard,
  type FindingGap,
  type FindingHint,
  type SyncState,
  type WordedFinding,
} from '@audit/domain';

import { itemNumbersOf } from '../../db/repositories/checklist.ts';
import { shownRecords } from '../../db/repositories/shown.ts';
import { auditAccess, type AuditAccess } from '../fieldwork/access.ts';
import { namesIn } from '../people.ts';
import { standardsOf } from '../standards.ts';
import type { Reader } from '../workspace.ts';
import { pathOf, taxonomyOf, type TaxonomyEntry } from './taxonomy.ts';

export type DescribedFinding = WordedFinding &
  Readonly<{ gaps: readonly FindingGap[]; hints: readonly FindingHint[] }>;

export type ListedFinding = DescribedFinding & Readonly<{ sync: SyncState }>;

export type AuditFindings = Readonly<{
  access: AuditAccess;
  /** In the order of their numbers. */
  findings: readonly ListedFinding[];
  /** For any version of a finding of this audit, such as the server's side of a conflict. */
  describe(finding: Finding): DescribedFinding;
  standards: readonly Standard[];
  taxonomy: ReadonlyMap<string, TaxonomyEntry>;
  itemNumbers: ReadonlyMap<string, string>;
}>;

/** The standards whose periods apply: the cited ones, or else the checklist's own. */
export function standardsInForce(
  standards: readonly Standard[],
  audit: Pick<Audit, 'standardIds'>,
  citations: readonly Citation[],
): Standard[] {
  const cited = citations.map(({ standardId }) => standardId);
  const ids = standardsCounted(cited, audit.standardIds);
  return standards.filter(({ id }) => ids.has(id));
}

/** `today` is the device's calendar day, which tells whether a due date has passed. */
export async function auditFindings(
  db: Reader,
  auditId: string,
  today: string,
): Promise<AuditFindings> {
  const access = await auditAccess(db, auditId);
  const { audit } = access;
  const shown = await shownRecords(db, 'finding', auditId);
  shown.sort((a, b) => byFindingNumber(a.record, b.record));
  const standards = await standardsOf(db, audit.orgId);
  const taxonomy = await taxonomyOf(db, audit.orgId);
  const itemNumbers = await itemNumbersOf(db, auditId);
  const nameOf = await namesIn(db, audit.orgId);
  const twinOf = twinsAmong(shown.map(({ record }) => record));

  function labelOf(id: string | null): string | null {
    if (id === null) return null;
    const entry = taxonomy.get(id);
    return entry ? pathOf(entry) + (entry.proposed ? ' (proposed)' : '') : 'Not on this device';
  }

  function describe(finding: Finding): DescribedFinding {
    const { citations, level } = finding;
    const inForce = standardsInForce(standards, audit, citations);
    return {
      finding,
      level: level && levelWord(wordingStandard(standards, citations), level),
      category: labelOf(finding.categoryId),
      department: labelOf(finding.departmentId),
      location: labelOf(finding.locationId),
      author: nameOf(finding.authorId),
      itemNumbers: finding.itemIds.flatMap((id) => itemNumbers.get(id) ?? []),
      gaps: findingGaps(finding),
      hints: findingHints(finding, { standards: inForce, twinOf, today }),
    };
  }

  const findings = shown.map(({ record, sync }) => ({ ...describe(record), sync }));
  return { access, findings, describe, standards, taxonomy, itemNumbers };
}
