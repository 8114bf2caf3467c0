import type { Finding } from '@audit/contracts';
import { aFinding } from '@audit/contracts/fixtures';

import { BUILT_IN_STANDARDS } from '../../regulations/standards.ts';
import { findingHints, twinsAmong } from '../findingHints.ts';

const standards = BUILT_IN_STANDARDS.filter(({ id }) => id === 'EASA');
const THOROUGH = { evidence: 'Seen.', description: 'Not met.', departmentId: 'stores' };

function hintsOf(fields: Partial<Finding>, others: Finding[] = []) {
  const finding = aFinding({ ...THOROUGH, ...fields });
  const twinOf = twinsAmong([finding, ...others]);
  return findingHints(finding, { standards, twinOf, today: '2027-01-08' }).map(({ kind }) => kind);
}

test.each<[Partial<Finding>, string[]]>([
  [{}, []],
  [{ evidence: ' ' }, ['no_evidence']],
  [{ evidence: '', photoIds: ['p'] }, []],
  [{ description: '', departmentId: null }, ['no_statement', 'no_department']],
  [{ proposedDue: '2027-01-07' }, ['due_passed']],
  [{ proposedDue: '2027-01-08' }, []],
  [{ proposedDue: '2027-04-04' }, []],
  [{ proposedDue: '2027-04-07' }, ['due_beyond_period']],
  [{ proposedDue: '2028-01-01', level: 'observation' }, []],
  [{ evidence: '', proposedDue: '2020-01-01', state: 'in_workflow' }, []],
])('%j gives the hints %j', (fields, kinds) => {
  expect(hintsOf(fields)).toEqual(kinds);
});

test.each<[Partial<Finding>, boolean]>([
  [{ title: 'In bay 2, the EXITS are blocked.' }, true],
  [{ title: 'Something else', itemIds: ['item-9', 'item-1'] }, true],
  [{ title: 'Exit blocked in bay 3' }, false],
  [{ title: 'Exit not blocked in bay 2' }, false],
])('%j is a likely duplicate: %s', (fields, expected) => {
  const other = aFinding({ id: 'other', title: 'Exit blocked in bay 2', itemIds: ['item-1'] });
  expect(hintsOf(fields, [other])).toEqual(expected ? ['likely_duplicate'] : []);
});
