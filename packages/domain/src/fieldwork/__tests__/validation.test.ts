import { aFinding, anAnswer, anInspection } from '@audit/contracts/fixtures';

import {
  answerErrors,
  dueDateError,
  findingErrors,
  inspectionErrors,
  inspectionFromPayload,
  labelErrors,
  photoFieldsOf,
  proposedNode,
  refuseErrors,
  representativeErrors,
} from '../index.ts';

const NOW = '2027-01-05T12:00:00.000Z';
const photos = (count: number) => Array.from({ length: count }, (_, at) => `photo-${at}`);

test.each<[string, number, (text: string) => object]>([
  ['title', 150, (title) => findingErrors(aFinding({ title }))],
  ['description', 4000, (description) => findingErrors(aFinding({ description }))],
  ['evidence', 4000, (evidence) => findingErrors(aFinding({ evidence }))],
  ['requirement', 20_000, (requirement) => findingErrors(aFinding({ requirement }))],
  ['comment', 2000, (comment) => answerErrors(anAnswer({ comment }))],
  ['subject', 150, (subject) => inspectionErrors(anInspection({ subject }))],
  ['notes', 4000, (notes) => inspectionErrors(anInspection({ notes }))],
  ['label', 150, labelErrors],
  ['representative', 150, representativeErrors],
])('the %s takes %i characters, an emoji being one', (field, limit, errorsOf) => {
  expect(errorsOf('😀'.repeat(limit))).toEqual({});
  expect(errorsOf('x'.repeat(limit + 1))).toEqual({
    [field]: expect.stringContaining(`at most ${limit.toLocaleString('en-US')} characters`),
  });
});

test('a title needs three characters, not counting the spaces around it', () => {
  const errors = ['abc', 'ab', '  ab  ', '😀😀'].map((title) => findingErrors(aFinding({ title })));
  const short = { title: 'The title needs at least 3 characters.' };
  expect(errors).toEqual([{}, short, short, short]);
});

test('each kind of record takes ten photos', () => {
  const errorsWith = (photoIds: string[]) => [
    answerErrors(anAnswer({ photoIds })),
    findingErrors(aFinding({ photoIds })),
    inspectionErrors(anInspection({ photoIds })),
  ];
  expect(errorsWith(photos(10))).toEqual([{}, {}, {}]);
  expect(errorsWith(photos(11))).toEqual(
    Array(3).fill({ photoIds: 'A record can have at most 10 photos.' }),
  );
});

test('a record keeps each photo once, and notes only for the photos that it has', () => {
  const note = (id: string) => ({ id, takenAt: NOW, caption: id });
  expect(photoFieldsOf({ photoIds: ['b', 'a', 'b'], photoNotes: ['a', 'c'].map(note) })).toEqual({
    photoIds: ['b', 'a'],
    photoNotes: [note('a')],
  });
});

test('a due date may be today but not yesterday, and one that passed since is no error', () => {
  expect(dueDateError('2027-01-05', '2027-01-05')).toBeUndefined();
  expect(dueDateError('2027-01-04', '2027-01-05')).toBe('The due date cannot be in the past.');
  expect(findingErrors(aFinding({ proposedDue: '2001-01-01' }))).toEqual({});
});

test('a refusal carries the error of every field', () => {
  const errors = findingErrors(aFinding({ title: '', evidence: 'x'.repeat(4001) }));
  expect(() => refuseErrors(errors)).toThrow(/title needs .* evidence can/);
});

test('an inspection is stored trimmed and in UTC, and never as edited in the future', () => {
  const payload = anInspection({
    subject: ' Bay 2 ',
    at: '2027-01-05T01:00:00+13:00',
    updatedAt: '2099-01-01T00:00:00Z',
  });
  expect(inspectionFromPayload('i1', payload, 'member', NOW)).toMatchObject({
    subject: 'Bay 2',
    at: '2027-01-04T12:00:00.000Z',
    updatedAt: NOW,
    authorId: 'member',
  });
});

test('a taxonomy entry from a device is marked as proposed, and needs a name', () => {
  const payload = { orgId: 'org-1', kind: 'location', label: ' Ramp ' } as const;
  expect(proposedNode('n1', payload)).toMatchObject({ label: 'Ramp', proposed: true });
  expect(() => proposedNode('n1', { ...payload, label: ' ' })).toThrow('The name is empty.');
});
