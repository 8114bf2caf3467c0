import type { AnswerResult, Audit, Finding, Inspection, Organisation } from '@audit/contracts';

// What screens and reports call each stored value. Levels are worded by their standard.

export const RESULT_WORDS: Readonly<Record<AnswerResult, string>> = {
  compliant: 'Compliant',
  non_compliant: 'Non-compliant',
  observation: 'Observation',
  na: 'Not applicable',
};

export const AUDIT_STATE_WORDS: Readonly<Record<Audit['state'], string>> = {
  assigned: 'Assigned',
  in_progress: 'In progress',
  closed: 'Closed',
  submitted: 'Submitted',
};

export const FINDING_STATE_WORDS: Readonly<Record<Finding['state'], string>> = {
  draft: 'Draft',
  reviewed: 'Reviewed',
  submitted: 'Submitted',
  in_workflow: 'In workflow',
};

export const INSPECTION_KIND_WORDS: Readonly<Record<Inspection['kind'], string>> = {
  inspection: 'Inspection',
  observation: 'Observation',
};

export const INSPECTION_RESULT_WORDS: Readonly<Record<Inspection['result'], string>> = {
  satisfactory: 'Satisfactory',
  unsatisfactory: 'Unsatisfactory',
  note: 'Note',
};

export const ORGANISATION_TYPE_WORDS: Readonly<Record<Organisation['type'], string>> = {
  airline: 'Airline',
  airport: 'Airport',
  maintenance: 'Maintenance organisation',
  ship_operator: 'Ship operator',
  other: 'Other',
};
