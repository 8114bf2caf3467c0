import { anItem } from '@audit/contracts/fixtures';

import { BUILT_IN_STANDARDS } from '../../regulations/standards.ts';
import { itemSearch } from '../itemSearch.ts';

function item(number: string, question: string, standardId: string, reference: string) {
  const citations = [{ standardId, regulationId: reference, paragraph: null, reference }];
  return anItem({ id: number, number, question, citations });
}

const search = itemSearch(
  [
    item('1.1', 'Are tools calibrated?', 'EASA', '145.A.40(b)'),
    item('1.10', 'Is the dépôt kept at 15 °C?', 'FAA', '14 CFR 145.109(b)'),
    item('2.1', 'Is the quality manual current?', 'FAA', '14 CFR 145.211(c)(1)'),
    item('2.2', 'Are drills held (fire, boat)?', 'SOLAS', 'III/19.3.2'),
  ],
  BUILT_IN_STANDARDS,
);

test.each([
  ['1.1', ['1.1']],
  ['1.10', ['1.10']],
  ['2.', ['2.1', '2.2']],
  ['145a40b', ['1.1']],
  ['Part-145.A.40', ['1.1']],
  ['FAR 145.211', ['2.1']],
  ['145.10', ['1.10']],
  ['14 cfr', ['1.10', '2.1']],
  ['SOLAS Ch 3 Reg 19', ['2.2']],
  ['CALIBRAT tools', ['1.1']],
  ['depot', ['1.10']],
  ['(', ['2.2']],
  ['lifeboat', []],
])('"%s" finds %j', (typed, numbers) => {
  expect(search(typed).map(({ number }) => number)).toEqual(numbers);
});
