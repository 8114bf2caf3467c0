import { useState, type ReactElement } from 'react';

import { messageOf } from '../application/messages.ts';
import type { Gate } from '../application/session/gate.ts';
import { AppShell } from '../components/AppShell.tsx';
import { GateContext, useSignal, WorkspaceContext } from '../hooks/services.ts';
import { SignInScreen } from '../screens/entry/SignInScreen.tsx';
import { StartingScreen } from '../screens/entry/StartingScreen.tsx';
import type { ThemeMode } from '../theme/usePalette.tsx';
import { SignedIn } from './SignedIn.tsx';

type Props = Readonly<{ gate: Gate }>;

function Entry({
  gate,
  onThemeMode,
}: Props & Readonly<{ onThemeMode(mode: ThemeMode): void }>): ReactElement {
  const state = useSignal(gate.state);
  if (state.phase === 'open') {
    return (
      <WorkspaceContext key={state.workspace.deviceId} value={state.workspace}>
        <SignedIn onThemeMode={onThemeMode} />
      </WorkspaceContext>
    );
  }
  if (state.phase === 'signed_out' || (state.phase === 'locked' && !state.askingServer)) {
    return <SignInScreen state={state} />;
  }
  return <StartingScreen error={state.phase === 'failed' && state.error} onRetry={gate.start} />;
}

export function Root({ gate }: Props): ReactElement {
  const [themeMode, setThemeMode] = useState<ThemeMode>('system');
  return (
    <GateContext value={gate}>
      <AppShell mode={themeMode} describeFailure={messageOf}>
        <Entry gate={gate} onThemeMode={setThemeMode} />
      </AppShell>
    </GateContext>
  );
}
