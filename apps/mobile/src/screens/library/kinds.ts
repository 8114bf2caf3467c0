import type { Edition, Regulation } from '@audit/contracts';
import { counted } from '@audit/domain';

import type { Look } from '../../components/Tag.tsx';

/** What accompanies a rule is not binding as the rule is, so it is always labelled. */
export const KIND_LOOKS: Readonly<Record<Regulation['kind'], Look | null>> = {
  rule: null,
  acceptable_means: { label: 'Acceptable means', icon: 'check-decagram-outline', tone: 'warning' },
  guidance: { label: 'Guidance', icon: 'lightbulb-outline', tone: 'info' },
};

export const NO_TEXT: Look = {
  label: 'Text not loaded',
  icon: 'text-box-remove-outline',
  tone: 'neutral',
};

export function editionLine({ label, regulationCount }: Edition): string {
  return `Edition: ${label} · ${counted(regulationCount, 'entry', 'entries')}`;
}
