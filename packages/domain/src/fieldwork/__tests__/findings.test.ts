import { FINDING_STATES, Refusal, type Finding, type FindingPayload } from '@audit/contracts';
import { aFinding } from '@audit/contracts/fixtures';
import * as fc from 'fast-check';

import {
  byFindingNumber,
  conflicts,
  deleteRefusal,
  deviceLetter,
  findingAfterEdit,
  trailAfterWrite,
  type WriteTrail,
} from '../index.ts';

const citing = (regulationId: string) => ({
  standardId: 'ISM',
  regulationId,
  paragraph: null,
  reference: regulationId,
});
const STORED = aFinding({
  itemId: 'one',
  itemIds: ['one', 'two'],
  regulationId: 'r1',
  citations: [citing('r1'), citing('r2')],
  evidence: 'Label expired.',
  rev: 3,
});

function edited(current: Finding | null, payload: FindingPayload, userId = 'lead') {
  const reviewRefusal = userId === 'lead' ? null : new Refusal('not_permitted');
  const now = STORED.updatedAt;
  return findingAfterEdit({ id: STORED.id, payload, current, userId, reviewRefusal, now });
}

test('a title is enough for a draft', () => {
  expect(edited(null, { auditId: 'audit-1', title: ' Leak ' })).toEqual(
    aFinding({ title: 'Leak', number: '', level: null }),
  );
});

test('an edit cannot change the number or the author, or submit', () => {
  const payload = { ...STORED, number: 'Z9', state: 'in_workflow', serverWorkflowId: 'x' } as const;
  expect(edited(STORED, payload, 'member')).toEqual(STORED);
});

test('a client that leaves out the added fields keeps them', () => {
  const { itemIds, citations, evidence, ...plain } = STORED;
  expect(edited(STORED, plain)).toEqual(STORED);
});

test.each<[Partial<FindingPayload>, Partial<Finding>]>([
  [{ itemId: 'three' }, { itemId: 'three', itemIds: ['three', 'two'] }],
  [{ itemId: null }, { itemId: 'two', itemIds: ['two'] }],
  [{ itemIds: ['one', 'three', 'one'] }, { itemIds: ['one', 'three'] }],
  [{ regulationId: 'r3' }, { regulationId: 'r3', citations: [] }],
  [{ regulationId: null }, { regulationId: null, citations: [] }],
  [{ citations: [citing('r2')] }, { regulationId: 'r2', citations: [citing('r2')] }],
])('a first item or regulation and its list stay in step after %j', (change, result) => {
  expect(edited(STORED, { ...STORED, ...change })).toEqual({ ...STORED, ...result });
});

test('a teammate cannot review, and their edit undoes a review', () => {
  const reviewed = edited(STORED, { ...STORED, state: 'reviewed' });
  expect(reviewed.state).toBe('reviewed');
  expect(() => edited(STORED, reviewed, 'member')).toThrow('permission');
  expect(edited(reviewed, reviewed, 'member').state).toBe('reviewed');
  expect(edited(reviewed, { ...reviewed, evidence: 'More.' }, 'member').state).toBe('draft');
});

test('a submitted finding cannot be edited, and only a draft can be deleted', () => {
  for (const state of ['submitted', 'in_workflow'] as const)
    expect(() => edited({ ...STORED, state }, STORED)).toThrow('cannot change');
  expect(FINDING_STATES.filter((state) => !deleteRefusal({ state }))).toEqual(['draft']);
});

test('an edit conflicts exactly when another device wrote after its baseRev', () => {
  const writer = fc.constantFrom('a', 'b', 'c');
  fc.assert(
    fc.property(fc.array(writer, { minLength: 1 }), writer, fc.nat(12), (writes, next, baseRev) => {
      const trail = writes.reduce<WriteTrail | null>(trailAfterWrite, null)!;
      const isUnseen = writes.slice(baseRev).some((other) => other !== next);
      expect(conflicts(trail, next, baseRev)).toBe(isUnseen);
    }),
    { seed: 15, numRuns: 500 },
  );
});

test('no two devices get the same letter', () => {
  const letters = Array.from({ length: 800 }, (_, index) => deviceLetter(index));
  expect([0, 25, 26, 701, 702].map(deviceLetter)).toEqual(['A', 'Z', 'AA', 'ZZ', 'AAA']);
  expect(new Set(letters).size).toBe(800);
});

test('findings sort by device and then by count', () => {
  const numbers = ['2', '10', 'A2', 'A10', 'B1', 'Z1', 'AA1'].map((number) => ({ number }));
  expect([...numbers].reverse().sort(byFindingNumber)).toEqual(numbers);
});
