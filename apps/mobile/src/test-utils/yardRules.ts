import type { OutlineEntry, Regulation } from '@audit/contracts';
import { citationOf, companyStandard } from '@audit/domain';
import {
  addAudit,
  change,
  emailOf,
  seededStandIn,
  storeChecklist,
  storeEdition,
  storeStandards,
  type StandIn,
} from '@audit/server/test-utils';

// A fictional public rule book, and audits of `mro` that cite it.

type Line = [text: string, entry?: Partial<OutlineEntry>];

export function regulationOf(
  reference: string,
  title: string,
  lines: Line[],
  fields: Partial<Regulation> = {},
): Regulation {
  return {
    id: reference,
    standardId: 'YARD',
    documentId: 'yard',
    version: 1,
    reference,
    title,
    kind: 'rule',
    ruleId: null,
    group: 'Subpart A',
    text: lines.map(([text]) => text).join('\n'),
    outline: lines.map(([, entry]) => ({ depth: 0, ...entry })),
    ...fields,
  };
}

export function yardRules(interval = 'six months'): Regulation[] {
  const lifting = regulationOf('YARD 2.5', 'Lifting gear', [
    ['(a) Each sling carries its safe load.', { paragraph: '(a)' }],
    ['(b) The yard examines each crane:', { paragraph: '(b)' }],
    [`(1) every ${interval}; and`, { paragraph: '(b)(1)', depth: 1 }],
    ['(2) after a repair under YARD 2.10(b).', { paragraph: '(b)(2)', depth: 1 }],
    ['(c) A worn sling is destroyed.', { paragraph: '(c)' }],
    ['Gear\tProof load', { kind: 'header_row' }],
    ['Wire sling\tTwice the safe load', { kind: 'row' }],
    ['[Image not shown: colour codes]', { kind: 'image' }],
  ]);
  const means = regulationOf('Means 1', 'Examining cranes', [['Look at every rope.']], {
    kind: 'acceptable_means',
    ruleId: lifting.id,
  });
  const guidance = regulationOf('Guide 1', 'Why gear fails', [['Salt wears wire.']], {
    kind: 'guidance',
    ruleId: lifting.id,
  });
  const repairs = regulationOf(
    'YARD 2.10',
    'Repairs',
    [
      ['(a) The chargé de sécurité approves each repair.', { paragraph: '(a)' }],
      ['(b) A load is safe only once a welded sling is tested.', { paragraph: '(b)' }],
    ],
    { group: 'Subpart B' },
  );
  const listed = regulationOf('YARD 3.1', 'Diving', [], { group: 'Subpart B' });
  return [lifting, means, guidance, repairs, listed];
}

/** Stores an edition of the rules, and adds an audit whose one item cites their first entry. */
export async function addYardAudit(
  { server }: StandIn,
  id: string,
  regulations: Regulation[],
  version = 1,
): Promise<void> {
  const citation = citationOf(regulations[0]!, regulations[0]!.outline[1]?.paragraph);
  const item = { id: 'item-1', number: '1', question: 'Are the cranes examined?', guidance: '' };
  const items = [{ ...item, regulationId: citation.regulationId, citations: [citation] }];
  const sections = [{ id: 'gear', title: 'Gear', items }];
  await change(server, 'all', async (write) => {
    await storeStandards(write, [companyStandard(null, 'YARD', 'Rules for yards')]);
    const edition = { documentId: 'yard', version, standardId: 'YARD', orgId: null };
    await storeEdition(
      write,
      { ...edition, name: 'Yard rules', label: `Issue ${version}` },
      regulations.map((regulation) => ({ ...regulation, version })),
    );
    await storeChecklist(write, { id, standardId: 'YARD', title: id, version: 1, sections }, null);
  });
  await addAudit(server, {
    id,
    orgId: 'mro',
    checklistId: id,
    title: `Audit of the ${id}`,
    site: 'Test Yard',
    plannedDate: '2027-03-01',
    leadEmail: emailOf('lead'),
    teamEmails: [emailOf('answerer')],
  });
}

/** The usual two audits, and `yard`. */
export async function yardStandIn(regulations = yardRules()): Promise<StandIn> {
  const standIn = await seededStandIn();
  await addYardAudit(standIn, 'yard', regulations);
  return standIn;
}
