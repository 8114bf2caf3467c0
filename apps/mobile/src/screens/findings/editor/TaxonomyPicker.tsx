import type { TaxonomyNode } from '@audit/contracts';
import { fold, labelErrors } from '@audit/domain';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { proposeTaxonomyEntry } from '../../../application/fieldwork/proposals.ts';
import { matching } from '../../../application/findings/search.ts';
import { pathOf, type TaxonomyEntry } from '../../../application/findings/taxonomy.ts';
import { Button } from '../../../components/Button.tsx';
import { FullScreen } from '../../../components/FullScreen.tsx';
import { ListRow } from '../../../components/ListRow.tsx';
import { Page } from '../../../components/Page.tsx';
import { SearchField } from '../../../components/SearchField.tsx';
import { EmptyState } from '../../../components/States.tsx';
import { Text } from '../../../components/Text.tsx';
import { useWorkspace } from '../../../hooks/services.ts';
import { space } from '../../../theme/metrics.ts';

type Props = Readonly<{
  title: string;
  auditId: string;
  kind: TaxonomyNode['kind'];
  /** In tree order. */
  entries: readonly TaxonomyEntry[];
  recent: readonly TaxonomyEntry[];
  chosenId: string | null;
  onChoose(id: string | null): void;
  onClose(): void;
}>;

/** A heading, or an entry: indented in the tree, and elsewhere with its path beneath. */
type Line = string | Readonly<{ entry: TaxonomyEntry; inTree: boolean }>;

const DEEPEST_INDENT = 4;

function linesOf({ entries, recent }: Props, typed: string): Line[] {
  const loose = (entry: TaxonomyEntry): Line => ({ entry, inTree: false });
  if (typed) return matching(entries, typed, pathOf).map(loose);
  const tree = entries.map((entry) => ({ entry, inTree: true }));
  return recent.length > 0 ? ['Recent', ...recent.map(loose), 'All', ...tree] : tree;
}

export function TaxonomyPicker(props: Props): ReactElement {
  const { title, auditId, kind, entries, chosenId, onChoose, onClose } = props;
  const workspace = useWorkspace();
  const [query, setQuery] = useState('');
  const typed = query.trim();
  const isNew = typed !== '' && !entries.some(({ label }) => fold(label) === fold(typed));

  function choose(id: string | null): void {
    onChoose(id);
    onClose();
  }

  async function propose(): Promise<void> {
    const entry = { auditId, kind, label: typed, parentId: null };
    choose((await proposeTaxonomyEntry(workspace, entry)).id);
  }

  function renderLine({ item }: Readonly<{ item: Line }>): ReactElement {
    if (typeof item === 'string') {
      return (
        <Text role="heading" aria-level={2} variant="label" tone="quiet" style={styles.heading}>
          {item}
        </Text>
      );
    }
    const { id, label, ancestors, proposed } = item.entry;
    const depth = item.inTree ? Math.min(ancestors.length, DEEPEST_INDENT) : 0;
    const detail = [!item.inTree && ancestors.join(' › '), proposed && 'Proposed'];
    return (
      <View style={{ paddingLeft: Math.max(depth - 1, 0) * space.xl }}>
        <ListRow
          role="radio"
          icon={depth > 0 ? 'subdirectory-arrow-right' : undefined}
          title={label}
          detail={detail.filter(Boolean).join(' · ')}
          checked={id === chosenId}
          onPress={() => choose(id)}
        />
      </View>
    );
  }

  const footer = isNew ? (
    <Button
      variant="tonal"
      icon="plus"
      label={`Propose as a new ${kind}`}
      disabledBecause={labelErrors(typed).label}
      onPress={propose}
    />
  ) : (
    chosenId && <Button variant="outlined" label={`No ${kind}`} onPress={() => choose(null)} />
  );
  return (
    <FullScreen visible label={title} onClose={onClose}>
      <Page
        bare
        title={title}
        onClose={onClose}
        toolbar={
          <SearchField label="Search, or type a new name" value={query} onChangeText={setQuery} />
        }
        footer={footer}
      >
        <FlashList
          key={typed}
          data={linesOf(props, typed)}
          getItemType={(line) => typeof line}
          renderItem={renderLine}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          ListEmptyComponent={
            <EmptyState
              icon="tag-plus-outline"
              title={typed ? `No ${kind} matches` : `No ${kind} is set up`}
              message="Type a name and propose it. You can use it at once, and your quality manager sees it after the next sync."
            />
          }
        />
      </Page>
    </FullScreen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs },
});
