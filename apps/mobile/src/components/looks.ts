import type { AnswerResult, Audit, Finding, Inspection, Level } from '@audit/contracts';
import {
  AUDIT_STATE_WORDS,
  FINDING_STATE_WORDS,
  INSPECTION_RESULT_WORDS,
  RESULT_WORDS,
  type SyncState,
} from '@audit/domain';

import type { Look } from './Tag.tsx';

// How each state is drawn, for `<Tag {...look} />` and for the buttons that choose it.

export const RESULT_LOOKS: Readonly<Record<AnswerResult, Look>> = {
  compliant: { label: RESULT_WORDS.compliant, icon: 'check-circle', tone: 'accent' },
  non_compliant: { label: RESULT_WORDS.non_compliant, icon: 'close-circle', tone: 'danger' },
  observation: { label: RESULT_WORDS.observation, icon: 'eye', tone: 'warning' },
  na: { label: RESULT_WORDS.na, icon: 'minus-circle', tone: 'neutral' },
};

export const AUDIT_STATE_LOOKS: Readonly<Record<Audit['state'], Look>> = {
  assigned: { label: AUDIT_STATE_WORDS.assigned, icon: 'calendar-blank', tone: 'neutral' },
  in_progress: { label: AUDIT_STATE_WORDS.in_progress, icon: 'progress-pencil', tone: 'info' },
  closed: { label: AUDIT_STATE_WORDS.closed, icon: 'lock', tone: 'warning' },
  submitted: { label: AUDIT_STATE_WORDS.submitted, icon: 'send-check', tone: 'accent' },
};

export const FINDING_STATE_LOOKS: Readonly<Record<Finding['state'], Look>> = {
  draft: { label: FINDING_STATE_WORDS.draft, icon: 'pencil', tone: 'neutral' },
  reviewed: { label: FINDING_STATE_WORDS.reviewed, icon: 'check-decagram', tone: 'accent' },
  submitted: { label: FINDING_STATE_WORDS.submitted, icon: 'send-check', tone: 'info' },
  in_workflow: { label: FINDING_STATE_WORDS.in_workflow, icon: 'sitemap', tone: 'info' },
};

export const INSPECTION_RESULT_LOOKS: Readonly<Record<Inspection['result'], Look>> = {
  satisfactory: { ...RESULT_LOOKS.compliant, label: INSPECTION_RESULT_WORDS.satisfactory },
  unsatisfactory: { ...RESULT_LOOKS.non_compliant, label: INSPECTION_RESULT_WORDS.unsatisfactory },
  note: { label: INSPECTION_RESULT_WORDS.note, icon: 'note-text', tone: 'neutral' },
};

/** The label is the standard's own word for the level. */
export const LEVEL_LOOKS: Readonly<Record<Level, Omit<Look, 'label'>>> = {
  level1: { icon: 'alert-octagon', tone: 'danger' },
  level2: { icon: 'alert', tone: 'warning' },
  observation: { icon: 'eye', tone: 'info' },
};

export const SYNC_LOOKS: Readonly<Record<SyncState, Look>> = {
  synced: { label: 'Synced', icon: 'cloud-check-outline', tone: 'neutral' },
  pending: { label: 'Pending', icon: 'cloud-upload-outline', tone: 'warning' },
  conflict: { label: 'Conflict', icon: 'call-split', tone: 'danger' },
  error: { label: 'Error', icon: 'cloud-alert', tone: 'danger' },
};
