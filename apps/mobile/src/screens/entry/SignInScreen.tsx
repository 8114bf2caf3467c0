import { useEffect, useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { Image, StyleSheet, type TextInput } from 'react-native';

import { messageOf } from '../../application/messages.ts';
import { CONNECTION_NEEDED, type GateState } from '../../application/session/gate.ts';
import { Button } from '../../components/Button.tsx';
import { Notice } from '../../components/Notice.tsx';
import { Page } from '../../components/Page.tsx';
import { Row } from '../../components/Row.tsx';
import { Text } from '../../components/Text.tsx';
import { TextField } from '../../components/TextField.tsx';
import { useGate, useOnline } from '../../hooks/services.ts';
import { APP_ICON } from '../../theme/appIcon.ts';
import { radius, space } from '../../theme/metrics.ts';

type Props = Readonly<{ state: Extract<GateState, { phase: 'signed_out' | 'locked' }> }>;

const OFFLINE = 'You are offline. Connect to sign in.';
const NO_ANSWER = 'The server did not answer. Check the connection and the server address.';

export function SignInScreen({ state }: Props): ReactElement {
  const gate = useGate();
  const online = useOnline();
  const [server, setServer] = useState(state.last?.serverUrl ?? gate.device.defaultServerUrl);
  const [email, setEmail] = useState(state.last?.email ?? '');
  const [password, setPassword] = useState('');
  const [tried, setTried] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);
  const [busy, setBusy] = useState(false);
  const passwordField = useRef<ComponentRef<typeof TextInput>>(null);
  const canUnlock = state.phase === 'locked' && state.canUnlock;

  useEffect(() => {
    if (canUnlock) void gate.unlock();
  }, [canUnlock, gate]);

  async function signIn(): Promise<void> {
    setTried(true);
    setFailure(null);
    if (busy || !email.trim() || !password) return;
    setBusy(true);
    await gate
      .signIn({ server, email, password })
      .catch((error: unknown) => setFailure(messageOf(error)));
    setBusy(false);
  }

  async function unlock(): Promise<void> {
    setFailure(
      (await gate.unlock())
        ? null
        : 'You were not recognised. Try again, or sign in when you are online.',
    );
  }

  const shutOut = (!online || state.phase === 'locked') && !canUnlock;
  const advice = online ? NO_ANSWER : OFFLINE;
  const problem = failure ?? (shutOut && !busy ? CONNECTION_NEEDED : null);
  return (
    <Page
      title="Audit Inspection"
      footer={
        <>
          {canUnlock && (
            <Button label="Unlock with biometrics" icon="fingerprint" onPress={unlock} />
          )}
          <Button
            label="Sign in"
            variant={canUnlock ? 'outlined' : 'filled'}
            busy={busy}
            onPress={signIn}
          />
        </>
      }
    >
      <Row style={styles.welcome}>
        <Image source={APP_ICON} aria-hidden style={styles.icon} />
        <Text tone="quiet" style={styles.words}>
          {canUnlock
            ? `Welcome back, ${state.last.displayName}. Unlock to carry on offline.`
            : 'Checklists, regulations and findings, with or without a signal.'}
        </Text>
      </Row>
      {state.phase === 'signed_out' && state.sessionEnded && (
        <Notice
          title="Your session ended"
          message="Sign in again. Everything that you saved is still on this device."
        />
      )}
      {problem && (
        <Notice
          tone="danger"
          title={problem}
          message={problem === CONNECTION_NEEDED ? advice : undefined}
        />
      )}
      <TextField
        label="E-mail address"
        value={email}
        onChangeText={setEmail}
        error={tried && !email.trim() ? 'Enter your e-mail address.' : null}
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordField.current?.focus()}
      />
      <TextField
        ref={passwordField}
        label="Password"
        value={password}
        onChangeText={setPassword}
        error={tried && !password ? 'Enter your password.' : null}
        secureTextEntry
        autoComplete="current-password"
        autoCapitalize="none"
        enterKeyHint="go"
        onSubmitEditing={signIn}
      />
      <TextField
        label="Server address"
        hint="Your quality manager has it."
        placeholder="audits.example.com"
        value={server}
        onChangeText={setServer}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={signIn}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  welcome: { gap: space.lg, marginBottom: space.sm },
  icon: { width: 64, height: 64, borderRadius: radius.card },
  words: { flex: 1 },
});
