import { expect, test } from '@jest/globals';
import * as fc from 'fast-check';

import { outlined } from '../outline/outline.ts';
import { blocksOfCell } from '../outline/typedText.ts';

const paths = (cell: string, reference = '') =>
  outlined(blocksOfCell(cell), reference)
    .outline.map(({ paragraph }) => paragraph ?? '-')
    .join(' ');
const marked = (markers: string) =>
  markers
    .split(' ')
    .map((marker) => `${marker} Text.`)
    .join('\n');
const UP_TO_H = '(a) (b) (c) (d) (e) (f) (g) (h)';

test.each([
  ['(i) (j)', '(i) (j)'],
  ['(i)', '(i)'],
  ['(i) (ii) (i)', '(h)(i) (h)(ii) (i)'],
  ['(1) (2) (i)', '(h)(1) (h)(2) (i)'],
  ['(1) (2) (i) (j)', '(h)(1) (h)(2) (i) (j)'],
  ['(1) (i) (ii) (2) (i) (1) (2)', '(h)(1) (h)(1)(i) (h)(1)(ii) (h)(2) (i) (i)(1) (i)(2)'],
  ['(1) (i) (2)', '(h)(1) (h)(1)(i) (h)(2)'],
])('the lines that follow settle whether (i) is a letter: (h) %s', (markers, expected) => {
  expect(paths(marked(`${UP_TO_H} ${markers}`))).toBe(`${UP_TO_H} ${expected}`);
});

test.each([
  [
    '(a) (1) (i) (A) (B) (ii) (2) (b)',
    '(a) (a)(1) (a)(1)(i) (a)(1)(i)(A) (a)(1)(i)(B) (a)(1)(ii) (a)(2) (b)',
  ],
  ['(1) (a) (i) (ii) (b) (2)', '(1) (1)(a) (1)(a)(i) (1)(a)(ii) (1)(b) (2)'],
  ['(a)(1) (2) (b)(1) (b)(2)', '(a)(1) (a)(2) (b)(1) (b)(2)'],
  ['(a) (b) (e) (f)', '(a) (b) (e) (f)'],
  ['(a) (1) (1a) (2) (b) (ba) (c)', '(a) (a)(1) (a)(1a) (a)(2) (b) (ba) (c)'],
  ['a) 1) 2) b)', '(a) (a)(1) (a)(2) (b)'],
  ['.1 .2 .3', '.1 .2 .3'],
  ['1 2 2.1 .1 .2 2.2 3', '.1 .2 .2.1 .2.1.1 .2.1.2 .2.2 .3'],
  ['G135.1 G135.1.1 (a) (b) G135.2', '.1 .1.1 .1.1(a) .1.1(b) .2'],
])('markers become paths: %s', (markers, expected) => {
  expect(paths(marked(markers))).toBe(expected);
});

test('one line opens two levels after a heading, but not with a list inside its sentence', () => {
  expect(
    paths('(a) Ratings. (1) Class 1.\n(2) Class 2.\n(b) Keep: (1) logs; (2) tags.\n(c) End.'),
  ).toBe('(a)(1) (a)(2) (b) (c)');
});

test('lists inside definitions cannot be cited, and the numbering goes on after them', () => {
  const cell =
    '(a) Terms:\nKite means:\n(1) a sail; or\n(2) a wing.\nLine means:\n(1) a cord.\n(b) End.';
  expect(paths(cell)).toBe('(a) - - - - - (b)');
  expect(outlined(blocksOfCell(cell)).outline.map(({ depth }) => depth)).toEqual([
    0, 0, 1, 1, 0, 1, 0,
  ]);
});

test("a clause's own number is not repeated in its paths", () => {
  expect(paths('1.2.1 Aims.\n1.2.2 The company:\n.1 plans; and\n.2 checks.', 'ISM 1.2')).toBe(
    '.1 .2 .2.1 .2.2',
  );
});

test('markers typed on one line are split, and mentions of paragraphs are not', () => {
  expect(paths('The master shall: (a) log it; and (b) report it under paragraph (a) above.')).toBe(
    '- (a) (b)',
  );
});

test('a quantity at the start of a line is no marker', () => {
  expect(paths('Lengths:\n24 m or more\n2.5 times the beam\n(Reserved) for later')).toBe('- - - -');
});

test('whatever the markers, every line keeps its text and no path names two lines', () => {
  const marker = fc.constantFrom(
    '(a)',
    '(b)',
    '(h)',
    '(i)',
    '(ii)',
    '(1)',
    '(2)',
    '(A)',
    '.1',
    '1.2',
    '2.',
    'X means',
    '(a)(1)',
    '—',
  );
  fc.assert(
    fc.property(fc.array(marker, { minLength: 1, maxLength: 40 }), (markers) => {
      const lines = markers.map((one) => `${one} Text.`);
      const { text, outline } = outlined(lines.map((line) => ({ text: line })));
      const cited = outline.flatMap(({ paragraph }) => paragraph ?? []);
      expect(text).toBe(lines.join('\n'));
      expect(outline).toHaveLength(lines.length);
      expect(new Set(cited).size).toBe(cited.length);
    }),
    { seed: 4, numRuns: 200 },
  );
});
