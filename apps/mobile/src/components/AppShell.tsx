import { useFonts } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Appearance, Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { FONT_FILES } from '../theme/typography.ts';
import { PaletteProvider, usePalette, type ThemeMode } from '../theme/usePalette.tsx';
import { ICON_FONT } from './Icon.tsx';
import { Recovery } from './Recovery.tsx';
import { ToastProvider } from './Toast.tsx';

void preventAutoHideAsync();

type Props = Readonly<{
  mode: ThemeMode;
  describeFailure(error: unknown): string;
  children: ReactNode;
}>;

function ThemedStatusBar(): ReactElement {
  return <StatusBar style={usePalette().isDark ? 'light' : 'dark'} />;
}

export function AppShell({ mode, describeFailure, children }: Props): ReactElement | null {
  const [loaded, fontError] = useFonts({ ...FONT_FILES, ...ICON_FONT });
  const ready = loaded || fontError !== null;

  useEffect(() => {
    if (ready) hide();
  }, [ready]);

  // The system's own parts, such as sheets and date dialogs, follow the chosen theme too.
  useEffect(() => {
    if (Platform.OS !== 'web') Appearance.setColorScheme(mode === 'system' ? 'auto' : mode);
  }, [mode]);

  if (!ready) return null;
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <PaletteProvider mode={mode}>
            <ThemedStatusBar />
            <ToastProvider describeFailure={describeFailure}>
              <Recovery>{children}</Recovery>
            </ToastProvider>
          </PaletteProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
