import { fold } from './folding.ts';
import { wordsOf, type Term } from './textMatches.ts';

export type Passage = Readonly<{ heading: string; text: string }>;

/** The passages that hold every word of the terms, by position, best first. Word order is not checked. */
export type WordIndex = (terms: readonly Term[]) => Iterable<number>;

const HEADING_WEIGHT = 4;
/** What a longer word counts for, where only its start was asked. */
const PREFIX_WEIGHT = 0.4;
// The usual constants of Okapi BM25.
const SATURATION = 1.2;
const LENGTH_EFFECT = 0.75;

/**
 * Phones run this without a JIT, so the text is only split at spaces, which the engine does natively.
 * Folding and punctuation are dealt with afterwards, once for each distinct spelling.
 */
function occurrencesByWord(passages: readonly Passage[]): Map<string, number[][]> {
  const bySpelling = new Map<string, number[]>();
  passages.forEach(({ heading, text }, position) => {
    const spellings = (`${heading} `.repeat(HEADING_WEIGHT) + text).split(' ');
    for (let at = 0, count = spellings.length; at < count; at++) {
      const spelling = spellings[at] as string;
      const positions = bySpelling.get(spelling);
      if (positions === undefined) bySpelling.set(spelling, [position]);
      else positions.push(position);
    }
  });
  const byWord = new Map<string, number[][]>();
  bySpelling.forEach((positions, spelling) => {
    for (const word of wordsOf(fold(spelling))) {
      const lists = byWord.get(word);
      if (lists === undefined) byWord.set(word, [positions]);
      else lists.push(positions);
    }
  });
  return byWord;
}

/** The first place in a sorted list whose entry is not less than the key. */
export function lowerBound(sorted: readonly string[], key: string): number {
  let [low, high] = [0, sorted.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((sorted[middle] ?? '') < key) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function createWordIndex(passages: readonly Passage[]): WordIndex {
  const byWord = occurrencesByWord(passages);
  const vocabulary = [...byWord.keys()].sort();
  const total = passages.length;
  const meanLength = passages.reduce((sum, { text }) => sum + text.length, 1) / total;
  const damping = Float32Array.from(
    passages,
    ({ text }) => SATURATION * (1 - LENGTH_EFFECT + (LENGTH_EFFECT * text.length) / meanLength),
  );

  /** Adds up a word's weight in each passage, and returns the passages that have any. */
  function count(word: string, isOpen: boolean, counts: Float32Array): number[] {
    const holders: number[] = [];
    const forms = isOpen
      ? vocabulary.slice(lowerBound(vocabulary, word), lowerBound(vocabulary, `${word}\uffff`))
      : [word];
    for (const form of forms) {
      const weight = form === word ? 1 : PREFIX_WEIGHT;
      for (const positions of byWord.get(form) ?? []) {
        for (let at = 0, length = positions.length; at < length; at++) {
          const position = positions[at] as number;
          const sofar = counts[position] as number;
          if (sofar === 0) holders.push(position);
          counts[position] = sofar + weight;
        }
      }
    }
    return holders;
  }

  return function* ranked(terms) {
    const scores = new Float32Array(total);
    let found: number[] | undefined;
    for (const { words, isOpen } of terms) {
      for (const [at, word] of words.entries()) {
        const counts = new Float32Array(total);
        const holders = count(word, isOpen && at === words.length - 1, counts);
        const rarity = Math.log(1 + (total - holders.length + 0.5) / (holders.length + 0.5));
        found = found?.filter((position) => counts[position] !== 0) ?? holders;
        if (found.length === 0) return;
        found.forEach((position) => {
          const weight = counts[position] as number;
          scores[position] =
            (scores[position] as number) +
            (rarity * weight) / (weight + (damping[position] as number));
        });
      }
    }
    // Score and position share one number, so the engine sorts with no call back into script.
    const keys = (found ?? []).map(
      (position) => position - Math.ceil((scores[position] as number) * 1e6) * total,
    );
    for (const key of new Float64Array(keys).sort()) yield ((key % total) + total) % total;
  };
}
