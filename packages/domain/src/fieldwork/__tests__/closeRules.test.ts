import type { AnswerResult, Finding } from '@audit/contracts';
import { aFinding, anItem } from '@audit/contracts/fixtures';

import { closeBlockers, describeBlocker, describeBlockers } from '../index.ts';

const ITEMS = ['1', '2', '3'].map((number) => anItem({ id: number, number }));
const complete = (fields: Partial<Finding>) =>
  aFinding({ categoryId: 'tools', regulationId: 'rule', ...fields });

function blockers(results: (AnswerResult | null)[], ...findings: Finding[]) {
  const byItem = new Map(results.map((result, at) => [ITEMS[at]!.id, result]));
  return closeBlockers(ITEMS, byItem, findings);
}

test('any result answers an item, and only non-compliant needs a finding', () => {
  expect(blockers(['compliant', 'observation', 'na'])).toEqual([]);
});

test('an answer that was undone blocks like one never given', () => {
  expect(blockers(['non_compliant', null]).map(describeBlocker)).toEqual([
    'Item 1 is non-compliant and has no finding.',
    'Item 2 is unanswered.',
    'Item 3 is unanswered.',
  ]);
});

test('one draft finding covers each of its items and no other', () => {
  const results = ITEMS.map(() => 'non_compliant' as const);
  expect(blockers(results, complete({ itemIds: ['3', '1'] }))).toEqual([
    { kind: 'needs_finding', item: ITEMS[1] },
  ]);
});

test('every finding must be complete, even one with no item', () => {
  const found = blockers(
    ['na', 'na', 'na'],
    aFinding({ title: ' ', level: null }),
    complete({ number: 'A2', categoryId: null }),
  );
  expect(found.map(describeBlocker)).toEqual([
    'Finding A1 needs a title, a level, a category and a regulation.',
    'Finding A2 needs a category.',
  ]);
});

test('a typed reference counts as a regulation', () => {
  const citations = [
    { standardId: 'ISM', regulationId: null, paragraph: null, reference: 'ISM 7' },
  ];
  expect(blockers(['na', 'na', 'na'], complete({ regulationId: null, citations }))).toEqual([]);
});

test('a refusal names the first blocker and counts the rest', () => {
  expect(describeBlockers(blockers([]))).toBe('Item 1 is unanswered. 2 more to settle.');
  expect(describeBlockers([])).toBe('');
});
