import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { DARK, LIGHT, type Palette } from './palette.ts';

export type ThemeMode = 'system' | 'light' | 'dark';

const PaletteContext = createContext<Palette>(LIGHT);

type Props = Readonly<{ mode: ThemeMode; children: ReactNode }>;

export function PaletteProvider({ mode, children }: Props): ReactElement {
  const system = useColorScheme();
  const isDark = (mode === 'system' ? system : mode) === 'dark';
  return <PaletteContext value={isDark ? DARK : LIGHT}>{children}</PaletteContext>;
}

export function usePalette(): Palette {
  return useContext(PaletteContext);
}
