import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';

import { TitleBarBadge } from './TitleBar.tsx';
import { ToastProvider, useToaster } from './Toast.tsx';

type Props = Readonly<{ visible: boolean; label: string; onClose(): void; children: ReactNode }>;

/** Covers the screen, usually with a `Page`. It is a window of its own, with its own toasts. */
export function FullScreen({ visible, label, onClose, children }: Props): ReactElement | null {
  const { describeFailure } = useToaster();
  if (!visible) return null;
  return (
    <Modal
      aria-label={label}
      animationType="slide"
      onRequestClose={onClose}
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
    >
      <SafeAreaProvider>
        <BottomTabBarHeightContext value={undefined}>
          <TitleBarBadge value={null}>
            <ToastProvider describeFailure={describeFailure}>{children}</ToastProvider>
          </TitleBarBadge>
        </BottomTabBarHeightContext>
      </SafeAreaProvider>
    </Modal>
  );
}
