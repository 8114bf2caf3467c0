import { formatDay, levelWord, wordingStandard } from '@audit/domain';
import { useState, type ReactElement } from 'react';

import { type ListedFinding } from '../../../application/findings/auditFindings.ts';
import { contentOf, type FindingInput } from '../../../application/findings/findingDraft.ts';
import type { EditorContext } from '../../../application/findings/openFinding.ts';
import { Notice } from '../../../components/Notice.tsx';
import { ConflictNotice } from '../ConflictNotice.tsx';

type Props = Readonly<{
  resumed: boolean;
  context: EditorContext;
  saved: ListedFinding | null;
  input: FindingInput;
}>;

export function FormNotices({ resumed, context, saved, input }: Props): ReactElement {
  // Coming back from another screen reads the draft again, which is no resuming.
  const [wasResumed] = useState(resumed);
  const standard = wordingStandard(context.standards, contentOf(input).citations);
  const earlier = context.earlier
    .filter(({ itemId }) => input.itemIds.includes(itemId))
    .map(({ title, level, date }) =>
      [title, level && levelWord(standard, level), formatDay(date)].filter(Boolean).join(' · '),
    );
  return (
    <>
      {saved && <ConflictNotice listed={saved} />}
      {wasResumed && <Notice icon="restore" message="Your unsaved work is back as you left it." />}
      {saved?.finding.state === 'reviewed' && (
        <Notice
          tone="accent"
          icon="check-decagram"
          message="Reviewed. Saving a change returns it to draft."
        />
      )}
      {input.repeat && earlier.length > 0 && (
        <Notice
          tone="warning"
          icon="history"
          title="Repeat of a finding in the last audit"
          message={[...new Set(earlier)].join('\n')}
        />
      )}
    </>
  );
}
