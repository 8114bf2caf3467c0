import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';

import { PaletteProvider } from '../../theme/usePalette.tsx';
import { FullScreen } from '../FullScreen.tsx';

type Props = Readonly<{ label: string; onClose(): void; children: ReactNode }>;

/** A full screen that is dark in either theme, as pictures are best seen. */
export function Darkroom({ label, onClose, children }: Props): ReactElement {
  return (
    <PaletteProvider mode="dark">
      <FullScreen visible label={label} onClose={onClose}>
        <StatusBar style="light" />
        {children}
      </FullScreen>
    </PaletteProvider>
  );
}
