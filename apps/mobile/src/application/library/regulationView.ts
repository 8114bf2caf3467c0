import { editionKey, type Edition, type Regulation } from '@audit/contracts';

import { downloadOf } from '../../db/repositories/downloads.ts';
import {
  familyOf,
  headingAt,
  regulationIn,
  type RegulationHeading,
} from '../../db/repositories/regulations.ts';
import { auditAccess } from '../fieldwork/access.ts';
import type { Reader } from '../workspace.ts';
import { holdingsOf, type Holdings, type LibraryScope } from './holdings.ts';

export type RegulationView = Readonly<{
  regulation: Regulation;
  edition: Edition;
  /** What its references can lead to. */
  holdings: Holdings;
  /** The rule that it belongs to, if it is an acceptable means or guidance. */
  rule: RegulationHeading | null;
  /** The acceptable means and guidance of that rule, or its own, without itself. */
  companions: readonly RegulationHeading[];
  previous: RegulationHeading | null;
  next: RegulationHeading | null;
}>;

/** Null if the regulation is not on the device, or not in the edition that the audit has pinned. */
export async function regulationView(
  db: Reader,
  scope: LibraryScope,
  regulationId: string,
): Promise<RegulationView | null> {
  const holdings = await holdingsOf(db, scope);
  const regulation = await regulationIn(db, holdings.editions.map(editionKey), regulationId);
  const edition = holdings.editions.find((held) => held.documentId === regulation?.documentId);
  if (!regulation || !edition) return null;

  const ruleId = regulation.ruleId ?? regulation.id;
  const ofStandard = holdings.editions.filter((held) => held.standardId === edition.standardId);
  const family = await familyOf(db, ofStandard.map(editionKey), ruleId);
  const others = family.filter(({ id }) => id !== regulation.id);
  return {
    regulation,
    edition,
    holdings,
    rule: others.find(({ id }) => id === ruleId) ?? null,
    companions: others.filter(({ id }) => id !== ruleId),
    previous: await headingAt(db, editionKey(edition), regulation.position - 1),
    next: await headingAt(db, editionKey(edition), regulation.position + 1),
  };
}

/** Whether a citation can start a finding: the user may raise one, and the audit is downloaded. */
export async function mayCite(db: Reader, scope: LibraryScope): Promise<boolean> {
  if (!('auditId' in scope)) return false;
  const { refusal } = await auditAccess(db, scope.auditId);
  return refusal('raise') === null && (await downloadOf(db, scope.auditId)) !== null;
}
