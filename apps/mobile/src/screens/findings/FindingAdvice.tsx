import { describeGaps, type FindingGap, type FindingHint } from '@audit/domain';
import type { ReactElement } from 'react';

import { Notice, type Action } from '../../components/Notice.tsx';

type GapProps = Readonly<{ gaps: readonly FindingGap[]; fix?: Action | null }>;

export function GapNotice({ gaps, fix }: GapProps): ReactElement | null {
  if (gaps.length === 0) return null;
  const message = `Needs ${describeGaps(gaps)} before the audit can close.`;
  return <Notice tone="warning" message={message} action={fix} />;
}

export function HintNotice({
  hints,
}: Readonly<{ hints: readonly FindingHint[] }>): ReactElement | null {
  if (hints.length === 0) return null;
  const message = hints.map((hint) => hint.message).join('\n');
  return (
    <Notice tone="neutral" icon="lightbulb-on-outline" title="Worth a look" message={message} />
  );
}
