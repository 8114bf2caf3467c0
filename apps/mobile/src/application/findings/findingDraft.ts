import type { Finding, Standard } from '@audit/contracts';
import { joinRequirement, photoFieldsOf, proposedDueDay, type CitedText } from '@audit/domain';

import { draftsOf, type Draft } from '../../db/repositories/drafts.ts';
import type { FindingContent } from '../fieldwork/findings.ts';
import type { Reader } from '../workspace.ts';

/** What the editor holds. */
export type FindingInput = Omit<FindingContent, 'citations' | 'requirement'> &
  Readonly<{
    cited: readonly CitedText[];
    /** What the auditor typed of a requirement whose text is not on the device. */
    ownRequirement: string;
    /** Until the auditor picks a day, the due date follows the level and the citations. */
    dueIsProposed: boolean;
    /** The item or inspection that a new finding was started from, where it is resumed too. */
    originId: string | null;
  }>;

export type FindingDraft = Draft<FindingInput>;

export function findingDrafts(db: Reader, auditId: string): Promise<FindingDraft[]> {
  return draftsOf<FindingInput>(db, 'finding', auditId);
}

export function contentOf(input: FindingInput): FindingContent {
  const { cited, ownRequirement, dueIsProposed, originId, photoNotes, ...rest } = input;
  return {
    ...rest,
    ...photoFieldsOf(input),
    citations: cited.map(({ citation }) => citation),
    requirement: joinRequirement(cited, ownRequirement),
  };
}

export function withProposedDue(
  input: FindingInput,
  inForce: readonly Standard[],
  today: string,
): FindingInput {
  if (!input.dueIsProposed) return input;
  return { ...input, proposedDue: proposedDueDay(input.level, inForce, today) };
}

/** The finding as it would be if it were saved now, for hints and for reading. */
export function previewOf(
  { id, auditId, body, seenRev }: FindingDraft,
  about: Pick<Finding, 'number' | 'authorId' | 'updatedAt'>,
): Finding {
  const content = contentOf(body);
  return {
    ...content,
    ...about,
    id,
    auditId,
    itemId: content.itemIds[0] ?? null,
    regulationId: content.citations[0]?.regulationId ?? null,
    state: 'draft',
    serverWorkflowId: null,
    rev: seenRev,
  };
}
