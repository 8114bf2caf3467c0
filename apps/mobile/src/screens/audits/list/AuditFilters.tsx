import { AUDIT_STATES, type Audit } from '@audit/contracts';
import { useState, type ReactElement } from 'react';

import type { AuditList } from '../../../application/audits/auditList.ts';
import { Chip, ChipRow } from '../../../components/Chip.tsx';
import { AUDIT_STATE_LOOKS } from '../../../components/looks.ts';
import { ChoiceSheet } from '../../../components/Sheet.tsx';

type Filters = Readonly<{ state: Audit['state'] | null; standardId: string | null }>;

export const NO_FILTERS: Filters = { state: null, standardId: null };

export function passesFilters({ state, standardId }: Filters, audit: Audit): boolean {
  return (
    (state === null || audit.state === state) &&
    (standardId === null || audit.standardIds.includes(standardId))
  );
}

type Props = Readonly<{ list: AuditList; filters: Filters; onChange(filters: Filters): void }>;

export function AuditFilters({ list, filters, onChange }: Props): ReactElement {
  const [choosing, setChoosing] = useState(false);
  const code = list.standards.find(({ id }) => id === filters.standardId)?.code;
  const standards = list.standards.map((standard) => ({
    value: standard.id,
    label: standard.code,
    detail: standard.title,
  }));
  return (
    <>
      <ChipRow>
        <Chip
          label={code ?? 'Standard'}
          spokenLabel={`Standard: ${code ?? 'all'}`}
          trailingIcon="chevron-down"
          selected={filters.standardId !== null}
          onPress={() => setChoosing(true)}
        />
        {AUDIT_STATES.map((state) => (
          <Chip
            key={state}
            role="checkbox"
            label={AUDIT_STATE_LOOKS[state].label}
            selected={state === filters.state}
            onPress={() => onChange({ ...filters, state: state === filters.state ? null : state })}
          />
        ))}
      </ChipRow>
      <ChoiceSheet<string | null>
        visible={choosing}
        title="Standard"
        choices={[{ value: null, label: 'All standards' }, ...standards]}
        value={filters.standardId}
        onChoose={(standardId) => onChange({ ...filters, standardId })}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}
