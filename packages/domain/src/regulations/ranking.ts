import type { Term } from './textMatches.ts';
import type { Passage, Weigh } from './wordWeights.ts';

/** The passages that hold every word of the terms, by position, best first. Word order is not checked. */
export type Ranking = (terms: readonly Term[], weigh: Weigh) => Iterable<number>;

// The usual constants of Okapi BM25.
const SATURATION = 1.2;
const LENGTH_EFFECT = 0.75;

export function createRanking(passages: readonly Passage[]): Ranking {
  const total = passages.length;
  const meanLength = passages.reduce((sum, { folded }) => sum + folded.length, 1) / total;
  const damping = Float32Array.from(
    passages,
    ({ folded }) => SATURATION * (1 - LENGTH_EFFECT + (LENGTH_EFFECT * folded.length) / meanLength),
  );

  return function* ranked(terms, weigh) {
    const scores = new Float32Array(total);
    let found: number[] | undefined;
    for (const { words, isOpen } of terms) {
      for (const [at, word] of words.entries()) {
        const weights = new Float32Array(total);
        const holders = weigh(word, isOpen && at === words.length - 1, weights);
        const rarity = Math.log(1 + (total - holders.length + 0.5) / (holders.length + 0.5));
        found = found?.filter((position) => weights[position] !== 0) ?? holders;
        if (found.length === 0) return;
        found.forEach((position) => {
          const weight = weights[position] as number;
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
