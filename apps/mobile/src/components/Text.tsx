import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import type { Tone } from '../theme/palette.ts';
import { typography, type TextVariant } from '../theme/typography.ts';
import { usePalette } from '../theme/usePalette.tsx';

type Props = TextProps & Readonly<{ variant?: TextVariant; tone?: Tone | 'quiet' }>;

export function Text({ variant = 'body', tone, style, ...rest }: Props): ReactElement {
  const { text, quietText, tones } = usePalette();
  const color = tone === 'quiet' ? quietText : tone ? tones[tone].ink : text;
  return <NativeText {...rest} style={[typography[variant], { color }, style]} />;
}
