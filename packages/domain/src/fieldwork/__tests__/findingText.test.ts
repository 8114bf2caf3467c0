import { aFinding } from '@audit/contracts/fixtures';
import * as fc from 'fast-check';

import { joinRequirement, proposedTitle, splitRequirement } from '../findingText.ts';
import { findingErrors } from '../validation.ts';

const cited = (reference: string, text: string) => ({
  citation: { standardId: 'ISM', regulationId: null, paragraph: null, reference },
  text,
});

test('any question gives a valid title', () => {
  const question = fc.string({ unit: 'grapheme', maxLength: 400, size: 'max' });
  fc.assert(
    fc.property(question, (text) => {
      expect(findingErrors(aFinding({ title: proposedTitle(text, 'level2') }))).toEqual({});
    }),
    { seed: 1 },
  );
});

test('a long question is cut between words', () => {
  expect(proposedTitle('Is every tool\ncalibrated '.repeat(20), 'level1')).toMatch(
    /^Not met: Is every tool calibrated .* (Is|every|tool|calibrated)…$/,
  );
});

test('several cited texts stand under their references, before the auditor’s own', () => {
  const texts = [cited('A 1', 'One.'), cited('B 2', ''), cited('C 3', 'Three.')];
  expect(joinRequirement(texts, 'Two.')).toBe('A 1\nOne.\n\nC 3\nThree.\n\nTwo.');
});

test('cited texts past the limit are cut to a valid requirement', () => {
  const long = 'word '.repeat(3000);
  const requirement = joinRequirement([cited('A', long), cited('B', long)], '');
  expect(findingErrors(aFinding({ requirement }))).toEqual({});
});

test('opening and saving never changes a frozen requirement', () => {
  const text = fc.string({ unit: fc.constantFrom('a', 'b', '\n'), maxLength: 5 });
  const texts = fc.array(
    text.map((words) => cited('a', words)),
    { maxLength: 3 },
  );
  fc.assert(
    fc.property(text, texts, fc.boolean(), (own, all, joined) => {
      const frozen = joined ? joinRequirement(all, own) : own;
      const parts = splitRequirement(frozen, all);
      expect(joinRequirement(parts.cited, parts.own)).toBe(frozen);
    }),
    { seed: 1, numRuns: 500 },
  );
});
