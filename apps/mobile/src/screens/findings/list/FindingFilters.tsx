import { FINDING_STATES, LEVELS, type Finding, type Level } from '@audit/contracts';
import { FINDING_STATE_WORDS, levelWord } from '@audit/domain';
import type { ReactElement } from 'react';

import type { ListedFinding } from '../../../application/findings/auditFindings.ts';
import { Chip, ChipRow } from '../../../components/Chip.tsx';

export type Filters = Readonly<{
  level: Level | null;
  state: Finding['state'] | null;
  incomplete: boolean;
}>;

export const NO_FILTERS: Filters = { level: null, state: null, incomplete: false };

export function passesFilters(filters: Filters, { finding, gaps }: ListedFinding): boolean {
  const { level, state, incomplete } = filters;
  return (
    (!level || finding.level === level) &&
    (!state || finding.state === state) &&
    (!incomplete || gaps.length > 0)
  );
}

type Props = Readonly<{
  findings: readonly ListedFinding[];
  filters: Filters;
  onChange(filters: Filters): void;
}>;

/** Only filters that would leave something are offered, each with its count. */
export function FindingFilters({ findings, filters, onChange }: Props): ReactElement {
  function chip<Key extends keyof Filters>(
    key: Key,
    value: Filters[Key],
    wordFor: (passing: readonly ListedFinding[]) => string,
  ): ReactElement | null {
    const alone = { ...NO_FILTERS, [key]: value };
    const passing = findings.filter((listed) => passesFilters(alone, listed));
    const selected = filters[key] === value;
    if (passing.length === 0 && !selected) return null;
    return (
      <Chip
        key={String(value)}
        role="checkbox"
        label={`${wordFor(passing)} (${passing.length})`}
        selected={selected}
        onPress={() => onChange({ ...filters, [key]: selected ? NO_FILTERS[key] : value })}
      />
    );
  }

  return (
    <ChipRow>
      {chip('incomplete', true, () => 'Incomplete')}
      {LEVELS.map((level) =>
        chip('level', level, (passing) => {
          const words = new Set(passing.map((listed) => listed.level));
          return [...words].join(' / ') || levelWord(null, level);
        }),
      )}
      {FINDING_STATES.map((state) => chip('state', state, () => FINDING_STATE_WORDS[state]))}
    </ChipRow>
  );
}
