import { DARK, LIGHT } from '../palette.ts';

/** As WCAG 2 defines it. */
function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function contrast(one: string, other: string) {
  const [a, b] = [luminance(one) + 0.05, luminance(other) + 0.05];
  return Math.max(a / b, b / a);
}

function fainterThan(least: number, inks: string[], grounds: string[]) {
  return inks.flatMap((ink) =>
    grounds.filter((ground) => contrast(ink, ground) < least).map((on) => `${ink} on ${on}`),
  );
}

test('the measure agrees with known pairs', () => {
  expect(contrast('#000000', '#ffffff')).toBeCloseTo(21);
  expect(contrast('#767676', '#ffffff')).toBeCloseTo(4.54);
});

describe.each([
  ['light', LIGHT],
  ['dark', DARK],
])('the %s palette', (_name, palette) => {
  const grounds = [palette.ground, palette.card, palette.raised, palette.bar];
  const tones = Object.values(palette.tones);

  test('keeps text readable on every ground, tint and search match', () => {
    const tints = tones.map(({ tint }) => tint);
    expect(fainterThan(4.5, [palette.text, palette.quietText], [...grounds, ...tints])).toEqual([]);
    expect(fainterThan(4.5, [palette.text], [palette.marker])).toEqual([]);
  });

  test.each(Object.entries(palette.tones))('keeps %s readable', (_tone, { ink, tint, onInk }) => {
    expect(fainterThan(4.5, [ink], [...grounds, tint, onInk])).toEqual([]);
  });

  test('keeps the edge of a field visible', () => {
    expect(fainterThan(3, [palette.outline], grounds)).toEqual([]);
  });
});
