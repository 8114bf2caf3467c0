import { useState, type ReactElement } from 'react';

import { linkItem } from '../../../application/fieldwork/findings.ts';
import type { ListedFinding } from '../../../application/findings/auditFindings.ts';
import type { EditorContext } from '../../../application/findings/openFinding.ts';
import { linkCandidates, searchFindings } from '../../../application/findings/search.ts';
import { Card } from '../../../components/Card.tsx';
import { FullScreen } from '../../../components/FullScreen.tsx';
import { ListRow } from '../../../components/ListRow.tsx';
import { Notice } from '../../../components/Notice.tsx';
import { List } from '../../../components/List.tsx';
import { Page } from '../../../components/Page.tsx';
import { SearchField } from '../../../components/SearchField.tsx';
import { EmptyState } from '../../../components/States.tsx';
import { useToast } from '../../../components/Toast.tsx';
import { useWorkspace } from '../../../hooks/services.ts';
import { FindingCard } from '../list/FindingCard.tsx';
import type { FindingFormState } from './useFindingForm.ts';

type Props = Readonly<{ form: FindingFormState; context: EditorContext; onLinked(): void }>;

/** Offers the audit's findings to an item, in place of the new one that is open. */
export function LinkToExisting({ form, context, onLinked }: Props): ReactElement | null {
  const workspace = useWorkspace();
  const toast = useToast();
  const [query, setQuery] = useState<string | null>(null);
  const { finding: fresh, itemNumbers } = form.preview;
  const { itemId, repeat } = fresh;
  if (itemId === null) return null;
  const covering = context.findings.find(({ finding }) => finding.itemIds.includes(itemId));
  const item = `item ${itemNumbers.join()}`;
  if (covering) {
    const message = `Finding ${covering.finding.number} already covers ${item}. Saving adds another.`;
    return <Notice icon="content-duplicate" message={message} />;
  }
  if (context.findings.length === 0) return null;
  const close = (): void => setQuery(null);

  const link = async ({ finding }: ListedFinding): Promise<void> => {
    await linkItem(workspace, { findingId: finding.id, itemId, repeat, insteadOfId: fresh.id });
    close();
    onLinked();
    const review = finding.state === 'reviewed' ? ', and is a draft again' : '';
    toast({ message: `Finding ${finding.number} now covers ${item}${review}` });
  };

  return (
    <Card flush>
      <ListRow
        icon="link-variant"
        tone="accent"
        title="Link to an existing finding"
        onPress={() => setQuery('')}
      />
      {query !== null && (
        <FullScreen visible label="Link to a finding" onClose={close}>
          <Page
            bare
            title="Link to a finding"
            subtitle={`It will cover ${item} too`}
            onClose={close}
            toolbar={<SearchField label="Search findings" value={query} onChangeText={setQuery} />}
            footer={
              form.unsaved && (
                <Notice tone="warning" message="Linking discards the new finding that you began." />
              )
            }
          >
            <List
              key={query}
              data={searchFindings(linkCandidates(context.findings, fresh), query)}
              keyExtractor={({ finding }) => finding.id}
              renderItem={({ item: listed }) => (
                <FindingCard listed={listed} onPress={() => link(listed)} />
              )}
              ListEmptyComponent={<EmptyState icon="magnify" title="No finding matches" />}
            />
          </Page>
        </FullScreen>
      )}
    </Card>
  );
}
