import { LIMITS } from '@audit/contracts';
import { counted } from '@audit/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SectionHeading } from '../../application/checklist/outline.ts';
import { markRestNotApplicable } from '../../application/fieldwork/answers.ts';
import { messageOf } from '../../application/messages.ts';
import { Button, IconButton } from '../../components/Button.tsx';
import { Sheet } from '../../components/Sheet.tsx';
import { TextField } from '../../components/TextField.tsx';
import { useToast } from '../../components/Toast.tsx';
import { useWorkspace } from '../../hooks/services.ts';
import { space } from '../../theme/metrics.ts';
import { useAnswered, useChecklist } from './checklistScope.ts';

type Props = Readonly<{ section: SectionHeading; compact?: boolean }>;

const ICON = 'playlist-minus';

export function RestNotApplicable({ section, compact }: Props): ReactElement | null {
  const workspace = useWorkspace();
  const toast = useToast();
  const { auditId, readOnlyBecause } = useChecklist();
  const rest = section.itemCount - (useAnswered(section.id) ?? 0);
  const [asking, setAsking] = useState(false);
  const [reason, setReason] = useState('');
  const [error, setError] = useState<string | null>(null);
  if (readOnlyBecause) return null;

  function ask(): void {
    setError(null);
    setAsking(true);
  }

  async function mark(): Promise<void> {
    try {
      const count = await markRestNotApplicable(workspace, {
        auditId,
        sectionId: section.id,
        reason,
      });
      setAsking(false);
      setReason('');
      toast({ message: `${counted(count, 'item')} marked not applicable` });
    } catch (failure) {
      setError(messageOf(failure));
    }
  }

  return (
    <>
      {compact ? (
        <View style={styles.corner}>
          <IconButton
            icon={ICON}
            label="Mark the rest of this section not applicable"
            disabled={rest === 0}
            onPress={ask}
          />
        </View>
      ) : (
        rest > 0 && (
          <Button variant="outlined" icon={ICON} label="Rest not applicable" onPress={ask} />
        )
      )}
      <Sheet
        visible={asking}
        title="Rest of section not applicable"
        message={`${counted(rest, 'unanswered item')} in “${section.title}” will get this reason as a comment. Answers already given stay.`}
        onClose={() => setAsking(false)}
      >
        <TextField
          label="Reason"
          placeholder="Why these items do not apply"
          multiline
          limit={LIMITS.comment}
          value={reason}
          error={error}
          onChangeText={(text) => {
            setReason(text);
            setError(null);
          }}
        />
        <Button label={`Mark ${counted(rest, 'item')}`} onPress={mark} />
        <Button variant="outlined" label="Cancel" onPress={() => setAsking(false)} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ corner: { marginRight: -space.md } });
