const UNUSUAL = /[^\0-\x7f§]/g;
const STAND_INS: Record<string, string> = {
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '‐': '-',
  '‑': '-',
  '–': '-',
  '—': '-',
  '−': '-',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};

const folded = new Map<string, string>();

function foldCharacter(character: string): string {
  let plain = folded.get(character);
  if (plain === undefined) {
    // Only a letter with accents loses its tail: a Hangul syllable also decomposes, into letters.
    const base = /^(.)[\u0300-\u036f]+$/.exec(character.normalize('NFD'))?.[1] ?? character;
    plain = /\s/.test(base) ? ' ' : (STAND_INS[base] ?? base);
    folded.set(character, plain);
  }
  return plain;
}

/** Lower case without accents, and always as long as the original, so offsets carry over. */
export function fold(text: string): string {
  const lower = text.toLowerCase();
  // The dotted capital I is the one letter whose lower case is longer.
  const aligned = lower.length === text.length ? lower : text.replaceAll('İ', 'i').toLowerCase();
  return aligned.replace(UNUSUAL, foldCharacter);
}
