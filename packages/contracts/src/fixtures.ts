import type { Audit } from './audit.ts';
import type { ChecklistItem } from './content.ts';
import type { Answer, Finding, Inspection } from './fieldwork.ts';

// Valid records for tests, which override the fields that they are about.

const NOON = '2027-01-05T12:00:00.000Z';

export function anAudit(fields: Partial<Audit> = {}): Audit {
  return {
    id: 'audit-1',
    orgId: 'org-1',
    title: 'Hangar audit',
    scope: '',
    site: 'Hangar 2',
    plannedDate: '2027-01-05',
    checklistId: 'checklist-1',
    checklistVersion: 1,
    itemCount: 1,
    checklistBytes: 100,
    standardIds: ['EASA'],
    editions: [],
    downloaded: true,
    drift: null,
    leadUserId: 'lead',
    teamUserIds: ['member'],
    state: 'in_progress',
    closedAt: null,
    representative: '',
    submittedAt: null,
    updatedAt: NOON,
    rev: 1,
    ...fields,
  };
}

export function anItem(fields: Partial<ChecklistItem> = {}): ChecklistItem {
  const question = 'Are the sampled tools within their calibration interval?';
  return {
    id: 'item-1',
    number: '1.1',
    question,
    guidance: '',
    regulationId: null,
    citations: [],
    ...fields,
  };
}

export function anAnswer(fields: Partial<Answer> = {}): Answer {
  const { auditId = 'audit-1', itemId = 'item-1' } = fields;
  return {
    id: `${auditId}:${itemId}`,
    auditId,
    itemId,
    result: 'compliant',
    comment: '',
    photoIds: [],
    authorId: 'lead',
    updatedAt: NOON,
    rev: 0,
    ...fields,
  };
}

export function aFinding(fields: Partial<Finding> = {}): Finding {
  return {
    id: 'finding-1',
    auditId: 'audit-1',
    number: 'A1',
    itemId: null,
    itemIds: [],
    title: 'Torque wrench out of calibration',
    requirement: '',
    evidence: '',
    description: '',
    level: 'level2',
    regulationId: null,
    citations: [],
    categoryId: null,
    departmentId: null,
    locationId: null,
    proposedDue: null,
    correctedOnSpot: false,
    repeat: false,
    photoIds: [],
    state: 'draft',
    serverWorkflowId: null,
    authorId: 'lead',
    updatedAt: NOON,
    rev: 0,
    ...fields,
  };
}

export function anInspection(fields: Partial<Inspection> = {}): Inspection {
  return {
    id: 'inspection-1',
    auditId: 'audit-1',
    subject: 'Fire extinguishers, bay 2',
    kind: 'inspection',
    at: NOON,
    result: 'satisfactory',
    notes: '',
    photoIds: [],
    authorId: 'lead',
    updatedAt: NOON,
    rev: 0,
    ...fields,
  };
}
