import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import type { Tone } from '../theme/palette.ts';
import { usePalette } from '../theme/usePalette.tsx';

export const ICON_FONT = MaterialCommunityIcons.font;

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

type Props = Readonly<{ name: IconName; size?: number; tone?: Tone | 'quiet'; colour?: string }>;

/** Decorative: the word beside it, or its button's label, is what a screen reader says. */
export function Icon({ name, size = 24, tone, colour }: Props): ReactElement {
  const { text, quietText, tones } = usePalette();
  const ink = tone === 'quiet' ? quietText : tone ? tones[tone].ink : text;
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colour ?? ink} />;
}
