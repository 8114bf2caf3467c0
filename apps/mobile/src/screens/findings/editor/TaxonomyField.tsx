import type { TaxonomyNode } from '@audit/contracts';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { EditorContext } from '../../../application/findings/openFinding.ts';
import { Chip, ChipRow } from '../../../components/Chip.tsx';
import { PickerField } from '../../../components/Field.tsx';
import { TaxonomyPicker } from './TaxonomyPicker.tsx';

type Props = Readonly<{
  kind: TaxonomyNode['kind'];
  context: EditorContext;
  chosenId: string | null;
  shown: string | null;
  onChoose(id: string | null): void;
}>;

const LABELS = { category: 'Category', department: 'Responsible department', location: 'Location' };
const AT_HAND = 5;

export function TaxonomyField({ kind, context, chosenId, shown, onChoose }: Props): ReactElement {
  const [picking, setPicking] = useState(false);
  const { taxonomy, recentIds } = context;
  const { entries, recent, atHand } = useMemo(() => {
    const all = [...taxonomy.values()].filter((entry) => entry.kind === kind);
    const chosen = recentIds
      .flatMap((id) => taxonomy.get(id) ?? [])
      .filter((entry) => entry.kind === kind)
      .slice(0, AT_HAND);
    // Only a category is needed to close, so only it is offered before anything has been chosen.
    const tops = kind === 'category' ? all.filter(({ ancestors }) => ancestors.length === 0) : [];
    const offered = [...new Set([...chosen, ...tops])].slice(0, AT_HAND);
    return { entries: all, recent: chosen, atHand: offered };
  }, [kind, recentIds, taxonomy]);

  return (
    <View>
      <PickerField label={LABELS[kind]} value={shown} onPress={() => setPicking(true)} />
      {chosenId === null && atHand.length > 0 && (
        <ChipRow>
          {atHand.map(({ id, label }) => (
            <Chip
              key={id}
              label={label}
              spokenLabel={`Set ${kind} to ${label}`}
              onPress={() => onChoose(id)}
            />
          ))}
        </ChipRow>
      )}
      {picking && (
        <TaxonomyPicker
          title={LABELS[kind]}
          auditId={context.access.audit.id}
          {...{ kind, entries, recent, chosenId, onChoose }}
          onClose={() => setPicking(false)}
        />
      )}
    </View>
  );
}
