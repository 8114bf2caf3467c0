import { LIMITS, Refusal, type Answer, type Finding, type Inspection } from '@audit/contracts';

/** A message for each field at fault; empty when the record is valid. */
export type FieldErrors<Field extends string> = Partial<Record<Field, string>>;

/** Counts characters as people do, so an emoji is one and not two. */
export function characterCount(text: string): number {
  return Array.from(text).length;
}

function tooLong(name: string, text: string, limit: number): string | undefined {
  if (text.length <= limit || characterCount(text) <= limit) return undefined;
  return `${name} can have at most ${limit.toLocaleString('en-US')} characters.`;
}

function titleError(name: string, title: string): string | undefined {
  return characterCount(title.trim()) < LIMITS.titleMin
    ? `${name} needs at least ${LIMITS.titleMin} characters.`
    : tooLong(name, title.trim(), LIMITS.title);
}

function photosError(record: Pick<Answer, 'photoIds' | 'photoNotes'>): string | undefined {
  if (Math.max(record.photoIds.length, record.photoNotes?.length ?? 0) > LIMITS.photosPerRecord) {
    return `A record can have at most ${LIMITS.photosPerRecord} photos.`;
  }
  return record.photoNotes
    ?.map((note) => tooLong('A caption', note.caption, LIMITS.caption))
    .find(Boolean);
}

function present<Field extends string>(
  checks: Record<Field, string | undefined>,
): FieldErrors<Field> {
  const errors: FieldErrors<Field> = {};
  for (const field in checks) if (checks[field]) errors[field] = checks[field];
  return errors;
}

export function answerErrors(
  answer: Pick<Answer, 'comment' | 'photoIds' | 'photoNotes'>,
): FieldErrors<'comment' | 'photoIds'> {
  return present({
    comment: tooLong('The comment', answer.comment, LIMITS.comment),
    photoIds: photosError(answer),
  });
}

type FindingField = 'title' | 'description' | 'evidence' | 'requirement' | 'citations' | 'photoIds';

/** A draft needs only a valid title; the close rules ask for the rest. */
export function findingErrors(
  finding: Pick<Finding, FindingField | 'photoNotes'>,
): FieldErrors<FindingField> {
  return present({
    title: titleError('The title', finding.title),
    description: tooLong('The description', finding.description, LIMITS.description),
    evidence: tooLong('The evidence', finding.evidence, LIMITS.evidence),
    requirement: tooLong('The requirement', finding.requirement, LIMITS.requirement),
    citations:
      finding.citations.length > LIMITS.citationsPerRecord
        ? `A finding can have at most ${LIMITS.citationsPerRecord} citations.`
        : undefined,
    photoIds: photosError(finding),
  });
}

/** For the moment a date is chosen. One that has passed since blocks neither sync nor submit. */
export function dueDateError(due: string, today: string): string | undefined {
  return due < today ? 'The due date cannot be in the past.' : undefined;
}

export function inspectionErrors(
  inspection: Pick<Inspection, 'subject' | 'notes' | 'photoIds' | 'photoNotes'>,
): FieldErrors<'subject' | 'notes' | 'photoIds'> {
  return present({
    subject: titleError('The object inspected', inspection.subject),
    notes: tooLong('The notes', inspection.notes, LIMITS.notes),
    photoIds: photosError(inspection),
  });
}

export function labelErrors(label: string): FieldErrors<'label'> {
  return present({
    label: label.trim() ? tooLong('The name', label.trim(), LIMITS.label) : 'The name is empty.',
  });
}

export function representativeErrors(name: string): FieldErrors<'representative'> {
  return present({ representative: tooLong("The representative's name", name, LIMITS.label) });
}

export function refuseErrors(errors: FieldErrors<string>): void {
  const messages = Object.values(errors);
  if (messages.length > 0) throw new Refusal('invalid', messages.join(' '));
}
