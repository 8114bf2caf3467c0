import { deleteRefusal } from '@audit/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AuditAccess } from '../../application/fieldwork/access.ts';
import { deleteFinding } from '../../application/fieldwork/findings.ts';
import type { DescribedFinding } from '../../application/findings/auditFindings.ts';
import { Button } from '../../components/Button.tsx';
import { ListRow } from '../../components/ListRow.tsx';
import { Sheet } from '../../components/Sheet.tsx';
import { useToast } from '../../components/Toast.tsx';
import { useWorkspace } from '../../hooks/services.ts';
import { space } from '../../theme/metrics.ts';
import { useShareFinding } from './useShareFinding.ts';

type Props = Readonly<{
  access: AuditAccess;
  /** Null for a finding that was never saved. */
  saved: DescribedFinding | null;
  /** Null when nothing is unsaved. */
  onDiscard: (() => Promise<unknown>) | null;
  onDeleted?(): void;
  onClose(): void;
}>;

/** Share, discard and delete. It asks in the same sheet, since a phone shows one at a time. */
export function FindingMenu({ access, saved, onDiscard, onDeleted, onClose }: Props): ReactElement {
  const workspace = useWorkspace();
  const toast = useToast();
  const share = useShareFinding(access.audit);
  const [asking, setAsking] = useState<'discard' | 'delete' | null>(saved ? null : 'discard');
  const closing = (work: () => unknown) => (): unknown => {
    onClose();
    return work();
  };

  if (!saved || asking === 'discard') {
    return (
      <Sheet
        visible
        title={saved ? 'Discard your changes?' : 'Discard this finding?'}
        message="What you typed, and the photos that you added, cannot be brought back."
        onClose={onClose}
      >
        <Button tone="danger" label="Discard" onPress={closing(() => onDiscard?.())} />
        <Button variant="outlined" label="Cancel" onPress={onClose} />
      </Sheet>
    );
  }

  const { id, number, title } = saved.finding;
  async function remove(): Promise<void> {
    await deleteFinding(workspace, id);
    toast({ message: `Finding ${number} deleted` });
    onDeleted?.();
  }
  const refusal = access.refusal('raise') ?? deleteRefusal(saved.finding);
  return (
    <Sheet
      visible
      title={asking ? `Delete finding ${number}?` : `Finding ${number}`}
      message={asking ? `“${title}” cannot be brought back.` : title}
      onClose={onClose}
    >
      {asking ? (
        <Button tone="danger" label="Delete finding" onPress={closing(remove)} />
      ) : (
        <View style={styles.rows}>
          <ListRow
            icon="share-variant-outline"
            title="Share as text"
            detail={onDiscard && 'As it was last saved'}
            trailing={null}
            // The system's share sheet rests on this one, and would be dismissed with it.
            onPress={() => share(saved).finally(onClose)}
          />
          {onDiscard && (
            <ListRow
              icon="undo-variant"
              title="Discard unsaved changes"
              trailing={null}
              onPress={() => setAsking('discard')}
            />
          )}
          <ListRow
            icon="trash-can-outline"
            tone={refusal ? undefined : 'danger'}
            title="Delete"
            detail={refusal?.message}
            disabled={refusal !== null}
            trailing={null}
            onPress={() => setAsking('delete')}
          />
        </View>
      )}
      <Button variant="outlined" label="Cancel" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -space.lg } });
