import { LIMITS } from '@audit/contracts';
import { counted, representativeErrors } from '@audit/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { readiness, type Readiness } from '../../application/closing/readiness.ts';
import { commandAudit } from '../../application/fieldwork/commands.ts';
import { Button } from '../../components/Button.tsx';
import { Notice } from '../../components/Notice.tsx';
import { List } from '../../components/List.tsx';
import { Page } from '../../components/Page.tsx';
import { TextField } from '../../components/TextField.tsx';
import { useToast } from '../../components/Toast.tsx';
import { useWorkspace } from '../../hooks/services.ts';
import { useLive } from '../../hooks/useLive.ts';
import { useToday } from '../../hooks/useToday.ts';
import { space } from '../../theme/metrics.ts';
import type { ScreenProps } from '../routes.ts';
import { Loaded } from '../shared/Loaded.tsx';
import { readinessRows } from './readinessRows.tsx';

export function ReadyToCloseScreen({
  navigation,
  route,
}: ScreenProps<'ReadyToClose'>): ReactElement {
  const { auditId } = route.params;
  const workspace = useWorkspace();
  const toast = useToast();
  const live = useLive(readiness, auditId, useToday());
  const [typed, setTyped] = useState<string | null>(null);
  const view = live.value;
  const representative = typed ?? view?.audit.representative ?? '';

  async function close(): Promise<void> {
    await commandAudit(workspace, auditId, { action: 'close', representative });
    toast({ message: 'Audit closed. It can be reopened until it is submitted.' });
    navigation.goBack();
  }

  function heading({ blockers }: Readiness): ReactElement {
    return (
      <View style={styles.heading}>
        {blockers.length > 0 ? (
          <Notice
            tone="danger"
            title={`${counted(blockers.length, 'thing')} to settle before closing`}
            message="Tap one to go straight to it."
          />
        ) : (
          <>
            <Notice
              tone="accent"
              title="Nothing blocks closing"
              message="Closing makes the audit read-only, and works offline."
            />
            <TextField
              label="Auditee's representative"
              hint="Optional. The name goes on the report."
              value={representative}
              onChangeText={setTyped}
              limit={LIMITS.label}
              error={representativeErrors(representative).representative}
              autoCapitalize="words"
            />
          </>
        )}
      </View>
    );
  }

  const blocked = view && view.blockers.length > 0 ? 'Settle what is listed above first.' : null;
  return (
    <Page
      bare
      title="Ready to close?"
      subtitle={view?.audit.title}
      onBack={navigation.goBack}
      footer={
        view && (
          <Button
            icon="lock-outline"
            label="Close audit"
            disabledBecause={view.refusal ?? blocked}
            onPress={close}
          />
        )
      }
    >
      <Loaded live={live}>
        {(value) => (
          <List
            data={readinessRows(value, navigation)}
            keyExtractor={({ key }) => String(key)}
            renderItem={({ item }) => item}
            ListHeaderComponent={heading(value)}
          />
        )}
      </Loaded>
    </Page>
  );
}

const styles = StyleSheet.create({ heading: { gap: space.lg, paddingBottom: space.md } });
