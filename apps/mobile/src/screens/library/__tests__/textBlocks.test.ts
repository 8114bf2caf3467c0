import * as fc from 'fast-check';

import { regulationOf } from '../../../test-utils/yardRules.ts';
import { textRuns } from '../textRuns.ts';
import { spansWithin, textBlocks, type Piece, type TextBlock } from '../viewer/textBlocks.ts';

const blocksOf = (...lines: Parameters<typeof regulationOf>[2]) =>
  textBlocks(regulationOf('YARD 1.1', '', lines));

function piecesOf(block: TextBlock): Piece[] {
  if (block.kind === 'table') return block.rows.flatMap(({ cells }) => cells);
  return block.marker ? [block.marker, block.body] : [block.body];
}

test('a marker hangs beside its paragraph, and a number that only begins a sentence does not', () => {
  const blocks = blocksOf(['(a) One'], ['.2 Two', { paragraph: '.2' }], ['30 days are allowed']);
  expect(blocks.map((block) => piecesOf(block).map(({ text }) => text))).toEqual([
    ['(a)', 'One'],
    ['.2', 'Two'],
    ['30 days are allowed'],
  ]);
});

test('a header row after other rows begins a table of its own', () => {
  const table = (head: string): Parameters<typeof blocksOf> => [
    [head, { kind: 'header_row' }],
    ['1\t2', { kind: 'row' }],
  ];
  expect(blocksOf(...table('a\tbb'), ...table('ccc\td'))).toMatchObject([
    { kind: 'table', columnLengths: [1, 2] },
    { kind: 'table', columnLengths: [3, 1] },
  ]);
});

test('blocks are small, and hold every word once at its own offset', () => {
  const words = fc.constantFrom(
    '(a) ',
    'Short. ',
    'word ',
    '\t',
    '😀'.repeat(1100),
    'long '.repeat(500),
  );
  const line = fc.tuple(
    fc.array(words, { maxLength: 5 }).map((parts) => parts.join('')),
    fc.constantFrom({}, { kind: 'row' as const }, { kind: 'header_row' as const }),
    fc.constantFrom(1, 1, 1, 45),
  );
  fc.assert(
    fc.property(fc.array(line, { maxLength: 6 }), (lines) => {
      const repeated = lines.flatMap(([text, entry, times]) => Array(times).fill([text, entry]));
      const regulation = regulationOf('YARD 1.1', '', repeated);
      const blocks = textBlocks(regulation);
      const pieces = blocks.flatMap(piecesOf);
      const squeezed = (text: string) => text.replace(/\s/g, '');
      expect(squeezed(pieces.map(({ text }) => text).join(''))).toBe(squeezed(regulation.text));
      expect(pieces.every(({ text, start }) => regulation.text.startsWith(text, start))).toBe(true);
      expect(pieces.every(({ text }) => text.isWellFormed())).toBe(true);
      const isSmall = (block: TextBlock) =>
        block.kind === 'table' ? block.rows.length <= 30 : block.body.text.length <= 2000;
      expect(blocks.every(isSmall)).toBe(true);
    }),
    { seed: 4, numRuns: 60 },
  );
});

test('a match that runs over the edge of a piece is marked in the part that it covers', () => {
  const spans = [
    { start: 0, end: 2 },
    { start: 8, end: 12 },
    { start: 14, end: 30 },
  ];
  expect(spansWithin(spans, { text: 'abcdef', line: 0, start: 10 })).toEqual([
    { start: 0, end: 2 },
    { start: 4, end: 6 },
  ]);
});

test('a mark that overlaps a link keeps both', () => {
  const runs = textRuns('see rule 4', [{ start: 0, end: 6 }], [{ start: 4, end: 10 }]);
  expect(runs.map(({ text, mark, link }) => [text, Boolean(mark), Boolean(link)])).toEqual([
    ['see ', true, false],
    ['ru', true, true],
    ['le 4', false, true],
  ]);
});
