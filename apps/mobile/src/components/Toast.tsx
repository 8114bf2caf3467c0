import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, Platform, Pressable, StyleSheet, View } from 'react-native';

import { column, radius, space, TARGET } from '../theme/metrics.ts';
import { DARK, LIGHT } from '../theme/palette.ts';
import { usePalette } from '../theme/usePalette.tsx';
import { Text } from './Text.tsx';

export type ToastContent = Readonly<{
  message: string;
  action?: Readonly<{ label: string; onPress(): unknown }>;
  isError?: boolean;
}>;

type Toaster = Readonly<{
  /** Null takes the current toast away. */
  show(toast: ToastContent | null): void;
  reportFailure(error: unknown): void;
  describeFailure(error: unknown): string;
  /** How much of the screen's foot the page needs for itself. */
  keepClear(height: number): void;
}>;

const SHOWN_MS = 5000;
const ERROR_SHOWN_MS = 10_000;

const ToasterContext = createContext<Toaster | null>(null);

export function useToaster(): Toaster {
  const toaster = useContext(ToasterContext);
  if (!toaster) throw new Error('This component was shown outside the app shell.');
  return toaster;
}

export function useToast(): Toaster['show'] {
  return useToaster().show;
}

export function useReportFailure(): Toaster['reportFailure'] {
  return useToaster().reportFailure;
}

type Props = Readonly<{ describeFailure(error: unknown): string; children: ReactNode }>;

export function ToastProvider({ describeFailure, children }: Props): ReactElement {
  const [toast, show] = useState<ToastContent | null>(null);
  const [clearance, keepClear] = useState(0);
  const inverse = usePalette().isDark ? LIGHT : DARK;
  const toaster = useMemo<Toaster>(
    () => ({
      show,
      keepClear,
      describeFailure,
      reportFailure: (error) => show({ message: describeFailure(error), isError: true }),
    }),
    [describeFailure],
  );

  useEffect(() => {
    if (!toast) return undefined;
    // VoiceOver has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => show(null), toast.isError ? ERROR_SHOWN_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function act(): void {
    show(null);
    Promise.resolve(toast?.action?.onPress()).catch(toaster.reportFailure);
  }

  const actionLabel = toast?.action?.label ?? (toast?.isError ? 'Dismiss' : null);
  return (
    <ToasterContext value={toaster}>
      {children}
      <View aria-live="polite" style={[styles.host, { bottom: clearance + space.sm }]}>
        {toast && (
          <View
            role={toast.isError ? 'alert' : 'status'}
            style={[column, styles.toast, { backgroundColor: inverse.card }]}
          >
            <Text variant="small" style={[styles.message, { color: inverse.text }]}>
              {toast.message}
            </Text>
            {actionLabel && (
              <Pressable role="button" onPress={act} style={styles.action}>
                <Text variant="label" style={{ color: inverse.tones.accent.ink }}>
                  {actionLabel}
                </Text>
              </Pressable>
            )}
          </View>
        )}
      </View>
    </ToasterContext>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: space.lg, right: space.lg, pointerEvents: 'box-none' },
  toast: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.field },
  message: { flex: 1, paddingHorizontal: space.lg, paddingVertical: 14 },
  action: { minHeight: TARGET, justifyContent: 'center', paddingHorizontal: space.lg },
});
