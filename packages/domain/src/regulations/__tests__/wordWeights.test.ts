import * as fc from 'fast-check';

import { BUILT_IN_STANDARDS, createLibrarySearch } from '../index.ts';

const word = fc.constantFrom(
  'tool',
  'tools',
  'Toolé',
  'stool',
  'record',
  'of',
  '(a)',
  'a-b',
  '船',
  '舶',
  '\n',
  ',',
);
const words = (maxLength) => fc.array(word, { maxLength }).map((list) => list.join(' '));

test('a search gives the same hits, in the same order, before and after its index is built', () => {
  const passages = fc.array(fc.record({ title: words(3), text: words(30) }), { maxLength: 12 });
  fc.assert(
    fc.property(passages, words(3), fc.boolean(), (entries, typed, quoted) => {
      const regulations = entries.map((entry, at) => ({
        ...entry,
        id: `${at}`,
        standardId: 'ISM',
        documentId: 'd',
        reference: `ISM ${at}`,
        outline: [],
      }));
      const { search, indexSome } = createLibrarySearch({
        standards: BUILT_IN_STANDARDS,
        editions: [],
        regulations,
      });
      const ids = () =>
        search(quoted ? `"${typed}"` : typed).hits.map(({ regulation }) => regulation.id);
      const byReading = ids();
      while (!indexSome());
      expect(ids()).toEqual(byReading);
    }),
    { seed: 20270106, numRuns: 300 },
  );
});
