import type { Checklist, Regulation, TaxonomyNode } from '@audit/contracts';
import { citationOf, companyStandard, type Grants } from '@audit/domain';

import { change, type Server } from '../application/server.ts';
import { addAudit } from '../application/setup/audits.ts';
import {
  storeChecklist,
  storeEdition,
  storeStandards,
  storeTaxonomy,
} from '../application/setup/content.ts';
import { addOrganisation, addUser, grantAccess } from '../application/setup/people.ts';

export const PASSWORD = 'test-password';

export const ALL_GRANTS: Grants = {
  canAnswer: true,
  canRaiseFindings: true,
  canClose: true,
  canSubmit: true,
};
const MEMBER: Grants = { ...ALL_GRANTS, canClose: false, canSubmit: false };

/** A user's id is their key, and their e-mail address is `<key>@example.com`. */
export const USERS = {
  lead: { name: 'Test Lead', orgs: { mro: ALL_GRANTS, sea: ALL_GRANTS } },
  member: { name: 'Test Member', orgs: { mro: MEMBER } },
  answerer: { name: 'Test Answerer', orgs: { mro: { ...MEMBER, canRaiseFindings: false } } },
  /** In the organisation, but on no team. */
  colleague: { name: 'Test Colleague', orgs: { mro: ALL_GRANTS } },
  /** In the other organisation alone, on its audit's team. */
  outsider: { name: 'Test Outsider', orgs: { sea: ALL_GRANTS } },
};
export type TestUser = keyof typeof USERS;

export const emailOf = (user: TestUser) => `${user}@example.com`;

const MANUAL_LINES = [
  '(a) Each tool carries a label with its serial number.',
  '(b) Test equipment is calibrated:',
  '(1) at the interval that its maker sets; and',
  '(2) after every repair.',
  '(c) Calibration records are kept for three years.',
];

function manual(orgId: string): Regulation[] {
  const common = {
    standardId: `${orgId}:MOE`,
    documentId: `${orgId}-moe`,
    version: 1,
    kind: 'rule',
    ruleId: null,
  } as const;
  const paragraphs = ['(a)', '(b)', '(b)(1)', '(b)(2)', '(c)'];
  return [
    {
      ...common,
      id: `${orgId}-tools`,
      reference: 'MOE 2.5',
      title: 'Tools and calibration',
      group: 'Part 2',
      text: MANUAL_LINES.join('\n'),
      outline: paragraphs.map((paragraph) => ({ depth: paragraph.length > 3 ? 1 : 0, paragraph })),
    },
    {
      ...common,
      id: `${orgId}-training`,
      reference: 'MOE 3.4',
      title: 'Training',
      group: 'Part 3',
      text: 'Staff are trained before they use the tools of MOE 2.5(b).',
      outline: [{ depth: 0 }],
    },
  ];
}

/** Items `item-1` and on, half in section `tools` (1.1, 1.2, ...) and half in `people` (2.1, ...). */
export function testChecklist(orgId: string, itemCount: number, version = 1): Checklist {
  const [tools, training] = manual(orgId) as [Regulation, Regulation];
  const half = Math.ceil(itemCount / 2);
  const section = (id: string, title: string, prefix: number, from: number, to: number) => ({
    id,
    title,
    items: Array.from({ length: to - from }, (_, index) => {
      const citation = prefix === 1 ? citationOf(tools, '(b)') : citationOf(training);
      return {
        id: `item-${from + index + 1}`,
        number: `${prefix}.${index + 1}`,
        question:
          prefix === 1 ? `Is tool ${index + 1} calibrated?` : `Is mechanic ${index + 1} trained?`,
        guidance: index === 0 ? 'Sample three records.' : '',
        regulationId: citation.regulationId,
        citations: [citation],
      };
    }),
  });
  const sections = [
    section('tools', 'Tools', 1, 0, half),
    section('people', 'People', 2, half, itemCount),
  ];
  return {
    id: `${orgId}-checklist`,
    standardId: orgId === 'mro' ? 'EASA' : 'ISM',
    title: 'Test checklist',
    version,
    sections,
  };
}

function taxonomy(orgId: string): TaxonomyNode[] {
  const node = (id: string, kind: TaxonomyNode['kind'], label: string, parent?: string) => {
    return {
      id: `${orgId}-${id}`,
      orgId,
      parentId: parent ? `${orgId}-${parent}` : null,
      label,
      kind,
      proposed: false,
      rev: 0,
    };
  };
  return [
    node('tooling', 'category', 'Tooling'),
    node('calibration', 'category', 'Calibration', 'tooling'),
    node('competence', 'category', 'Competence'),
    node('stores', 'department', 'Stores'),
    node('bay-2', 'location', 'Bay 2'),
  ];
}

/** Two organisations with one audit each: `hangar` in `mro`, and `vessel` in `sea`. */
export async function seedWorld(server: Server, { itemCount = 4 } = {}): Promise<void> {
  await addOrganisation(server, { id: 'mro', name: 'Test Maintenance', type: 'maintenance' });
  await addOrganisation(server, { id: 'sea', name: 'Test Shipping', type: 'ship_operator' });
  for (const [id, { name, orgs }] of Object.entries(USERS)) {
    const email = emailOf(id as TestUser);
    await addUser(server, { id, email, name, password: PASSWORD });
    for (const [orgId, grants] of Object.entries(orgs))
      await grantAccess(server, email, orgId, grants);
  }
  await change(server, 'all', async (write) => {
    for (const orgId of ['mro', 'sea']) {
      const standard = companyStandard(orgId, 'MOE', 'Test manual');
      await storeStandards(write, [standard]);
      const edition = { documentId: `${orgId}-moe`, version: 1, standardId: standard.id, orgId };
      await storeEdition(
        write,
        { ...edition, name: 'Test manual', label: 'Issue 1' },
        manual(orgId),
      );
      await storeChecklist(write, testChecklist(orgId, itemCount), orgId);
      await storeTaxonomy(write, taxonomy(orgId));
    }
  });
  const common = { plannedDate: '2027-03-01', leadEmail: emailOf('lead') };
  await addAudit(server, {
    ...common,
    id: 'hangar',
    orgId: 'mro',
    checklistId: 'mro-checklist',
    title: 'Hangar audit',
    site: 'Hangar 2',
    scope: 'Base maintenance',
    teamEmails: [emailOf('member'), emailOf('answerer')],
  });
  await addAudit(server, {
    ...common,
    id: 'vessel',
    orgId: 'sea',
    checklistId: 'sea-checklist',
    title: 'Vessel audit',
    site: 'Test Vessel',
    teamEmails: [emailOf('outsider')],
  });
}
