import { isRefusalCode, LinkFailure, photoPath, Refusal, refuseProblems } from '../index.ts';

test('a refusal has the status and the message of its code, unless it says more', () => {
  expect(new Refusal('not_closed')).toMatchObject({
    status: 409,
    message: 'Close the audit before submitting it.',
  });
  expect(new Refusal('photos_missing', 'One photo.', { photoIds: ['p'] })).toMatchObject({
    status: 409,
    message: 'One photo.',
    extra: { photoIds: ['p'] },
  });
});

test('only the catalogue’s own codes count as refusals', () => {
  expect(['no_access', 'constructor', 'teapot'].filter(isRefusalCode)).toEqual(['no_access']);
});

test('a failed link is no refusal, since the server may have acted', () => {
  const failure = new LinkFailure('timeout');
  expect(failure).not.toBeInstanceOf(Refusal);
  expect(failure.message).toBe('The server took too long to answer.');
});

test('an import’s problems come at once, in the order of the file', () => {
  const problem = (row: number) => ({ place: { name: `Row ${row}`, order: row }, message: 'Bad.' });
  expect(() => refuseProblems([])).not.toThrow();
  expect(() => refuseProblems([problem(10), problem(9)])).toThrow(
    'Nothing was imported. The file has 2 problems:\n  Row 9: Bad.\n  Row 10: Bad.',
  );
});

test('a photo’s id stays one segment of its path', () => {
  expect(photoPath('../a b?c')).toBe('/photos/..%2Fa%20b%3Fc');
});
