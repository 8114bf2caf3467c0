import type { AnswerResult, Level } from '@audit/contracts';

import { LEVEL_LOOKS, RESULT_LOOKS } from '../../components/looks.ts';
import type { Look } from '../../components/Tag.tsx';

export function resultLook(result: AnswerResult | null | undefined): Look {
  return result
    ? RESULT_LOOKS[result]
    : { label: 'Unanswered', icon: 'circle-outline', tone: 'neutral' };
}

export function findingLook(level: Level | null): Omit<Look, 'label'> {
  return level ? LEVEL_LOOKS[level] : { icon: 'flag', tone: 'neutral' };
}
