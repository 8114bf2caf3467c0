import { findTerm, wordsOf } from './textMatches.ts';

/** Folded, with the heading in front of the text. */
export type Passage = Readonly<{ folded: string; headingEnd: number }>;

/** Adds a word's weight in each passage to `weights`, and returns the passages that have any. */
export type Weigh = (word: string, isOpen: boolean, weights: Float32Array) => number[];

const HEADING_WEIGHT = 4;
/** What a longer word counts for, where only its start was asked. */
const PREFIX_WEIGHT = 0.5;
/** A few milliseconds of work on a phone. */
const SLICE_LENGTH = 20_000;

/** Needs no preparation: the engine finds the word natively, and script sees only the matches. */
export function weighByReading(passages: readonly Passage[]): Weigh {
  return (word, isOpen, weights) => {
    const term = { words: [word], isOpen };
    const holders: number[] = [];
    passages.forEach(({ folded, headingEnd }, position) => {
      let weight = 0;
      for (let at = findTerm(folded, term); at; at = findTerm(folded, term, at.end)) {
        const share = at.end - at.start === word.length ? 1 : PREFIX_WEIGHT;
        weight += at.start < headingEnd ? share * HEADING_WEIGHT : share;
      }
      weights[position] = weight;
      if (weight > 0) holders.push(position);
    });
    return holders;
  };
}

/** The first place in a sorted list whose entry is not less than the key. */
function lowerBound(sorted: readonly string[], key: string): number {
  let [low, high] = [0, sorted.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((sorted[middle] ?? '') < key) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** A word's passages in order, each followed by the word's weight in it. */
type Postings = Map<string, number[]>;

function post(postings: Postings, text: string, position: number, weight: number): void {
  for (const word of wordsOf(text)) {
    const list = postings.get(word);
    if (list === undefined) postings.set(word, [position, weight]);
    else if (list[list.length - 2] === position) (list[list.length - 1] as number) += weight;
    else list.push(position, weight);
  }
}

/** The same weights from an index, which takes seconds to build and so pauses after each slice. */
export function* weighByIndex(passages: readonly Passage[]): Generator<void, Weigh> {
  const postings: Postings = new Map();
  let sliceLength = 0;
  for (const [position, { folded, headingEnd }] of passages.entries()) {
    post(postings, folded.slice(0, headingEnd), position, HEADING_WEIGHT);
    post(postings, folded.slice(headingEnd), position, 1);
    sliceLength += folded.length;
    if (sliceLength < SLICE_LENGTH) continue;
    sliceLength = 0;
    yield;
  }
  const vocabulary = [...postings.keys()].sort();
  return (word, isOpen, weights) => {
    const holders: number[] = [];
    const forms = isOpen
      ? vocabulary.slice(lowerBound(vocabulary, word), lowerBound(vocabulary, `${word}\uffff`))
      : [word];
    for (const form of forms) {
      const share = form === word ? 1 : PREFIX_WEIGHT;
      const list = postings.get(form) ?? [];
      for (let at = 0, length = list.length; at < length; at += 2) {
        const position = list[at] as number;
        const sofar = weights[position] as number;
        if (sofar === 0) holders.push(position);
        weights[position] = sofar + share * (list[at + 1] as number);
      }
    }
    return holders;
  };
}
