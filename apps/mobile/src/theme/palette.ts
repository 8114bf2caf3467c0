export type Tone = 'neutral' | 'accent' | 'danger' | 'warning' | 'info';

/** `ink` reads on every ground and on its own `tint`; `onInk` reads on `ink`. */
export type ToneColours = Readonly<{ ink: string; tint: string; onInk: string }>;

export type Palette = Readonly<{
  isDark: boolean;
  ground: string;
  card: string;
  /** Fields and buttons that stand on a card or on the ground. */
  raised: string;
  bar: string;
  text: string;
  quietText: string;
  divider: string;
  outline: string;
  /** Behind a search match. */
  marker: string;
  tones: Readonly<Record<Tone, ToneColours>>;
}>;

export const LIGHT: Palette = {
  isDark: false,
  ground: '#fbfaf7',
  card: '#f1efea',
  raised: '#ffffff',
  bar: '#f5f3ef',
  text: '#1b1c1a',
  quietText: '#5d605b',
  divider: '#e2e0da',
  outline: '#858781',
  marker: '#ffe28a',
  tones: {
    neutral: { ink: '#4c4f4a', tint: '#e4e2dc', onInk: '#ffffff' },
    accent: { ink: '#00714f', tint: '#d9eee4', onInk: '#ffffff' },
    danger: { ink: '#b3261e', tint: '#fae1de', onInk: '#ffffff' },
    warning: { ink: '#855400', tint: '#faeac8', onInk: '#ffffff' },
    info: { ink: '#1a5c9e', tint: '#dde9f7', onInk: '#ffffff' },
  },
};

export const DARK: Palette = {
  isDark: true,
  ground: '#121312',
  card: '#212321',
  raised: '#2b2d2b',
  bar: '#1b1c1b',
  text: '#ecedea',
  quietText: '#a6aaa4',
  divider: '#313431',
  outline: '#767a74',
  marker: '#6b5200',
  tones: {
    neutral: { ink: '#c3c7c0', tint: '#343734', onInk: '#121312' },
    accent: { ink: '#3ecf9a', tint: '#15382b', onInk: '#04231a' },
    danger: { ink: '#ff8f87', tint: '#44211e', onInk: '#2e0a07' },
    warning: { ink: '#f0b64d', tint: '#3d2f12', onInk: '#291b00' },
    info: { ink: '#85bbf5', tint: '#192f46', onInk: '#071d33' },
  },
};
