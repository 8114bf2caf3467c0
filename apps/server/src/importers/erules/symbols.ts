/** The Symbol font from 0x41 and from 0x61, where other fonts have A to Z and a to z. */
const GREEK_CAPITALS = 'ΑΒΧΔΕΦΓΗΙϑΚΛΜΝΟΠΘΡΣΤΥςΩΞΨΖ';
const GREEK_SMALL = 'αβχδεφγηιϕκλμνοπθρστυϖωξψζ';
const SIGNS: Record<number, string> = {
  0x2d: '−',
  0xa3: '≤',
  0xa5: '∞',
  0xae: '→',
  0xb0: '°',
  0xb1: '±',
  0xb3: '≥',
  0xb4: '×',
  0xb7: '•',
  0xb8: '÷',
  0xb9: '≠',
  0xbb: '≈',
  0xbe: '—',
  0xd6: '√',
  0xd7: '⋅',
};

/** A character that Word stores as a place in a font. Those of picture fonts are mostly tick boxes. */
export function symbolOf(font: string, hexadecimal: string): string {
  const code = parseInt(hexadecimal, 16) & 0xff;
  if (font !== 'Symbol') return '□';
  const plain = code >= 0x20 && code < 0x40 ? String.fromCharCode(code) : '□';
  return SIGNS[code] ?? GREEK_CAPITALS[code - 0x41] ?? GREEK_SMALL[code - 0x61] ?? plain;
}
