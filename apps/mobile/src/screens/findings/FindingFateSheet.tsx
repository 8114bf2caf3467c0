import type { Finding } from '@audit/contracts';
import { deleteRefusal } from '@audit/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { amendFinding, deleteFinding } from '../../application/fieldwork/findings.ts';
import type { AnswerMove } from '../../application/findings/followUp.ts';
import { Button } from '../../components/Button.tsx';
import { ListRow } from '../../components/ListRow.tsx';
import { Sheet } from '../../components/Sheet.tsx';
import { useToast } from '../../components/Toast.tsx';
import { useWorkspace } from '../../hooks/services.ts';
import { space } from '../../theme/metrics.ts';

type Props = Readonly<{ move: AnswerMove; finding: Finding; onClose(): void }>;

/** Asks what becomes of a finding whose item is no longer non-compliant. Closing it keeps it. */
export function FindingFateSheet({ move, finding, onClose }: Props): ReactElement {
  const workspace = useWorkspace();
  const toast = useToast();
  const [deleting, setDeleting] = useState(false);
  const { id, number, title } = finding;
  const isOnlyItem = finding.itemIds.length === 1;

  const doing = (work: () => Promise<unknown>, outcome: string) => async () => {
    onClose();
    await work();
    toast({ message: `Finding ${number} ${outcome}` });
  };
  const lower = doing(
    () => amendFinding(workspace, id, () => ({ level: 'observation', proposedDue: null })),
    'is now an observation',
  );
  const unlink = doing(
    () =>
      amendFinding(workspace, id, ({ itemIds }) => ({
        itemIds: itemIds.filter((other) => other !== move.item.id),
      })),
    `no longer covers item ${move.item.number}`,
  );
  const remove = doing(() => deleteFinding(workspace, id), 'deleted');

  return (
    <Sheet
      visible
      title={deleting ? `Delete finding ${number}?` : `What becomes of finding ${number}?`}
      message={
        deleting
          ? `“${title}” cannot be brought back.`
          : `Item ${move.item.number} is no longer non-compliant.\n${number} · ${title}`
      }
      onClose={onClose}
    >
      {deleting ? (
        <Button tone="danger" label="Delete finding" onPress={remove} />
      ) : (
        <View style={styles.rows}>
          {isOnlyItem && move.to === 'observation' && finding.level !== 'observation' && (
            <ListRow
              icon="eye-outline"
              title="Make it an observation"
              trailing={null}
              onPress={lower}
            />
          )}
          <ListRow
            icon="link-variant-off"
            title={`Take item ${move.item.number} off it`}
            trailing={null}
            onPress={unlink}
          />
          {isOnlyItem && !deleteRefusal(finding) && (
            <ListRow
              icon="trash-can-outline"
              tone="danger"
              title="Delete it"
              trailing={null}
              onPress={() => setDeleting(true)}
            />
          )}
        </View>
      )}
      <Button variant="outlined" label="Keep it as it is" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -space.lg } });
