import { LEVELS } from '@audit/contracts';

import {
  BUILT_IN_STANDARDS,
  companyStandard,
  isBeyondPeriod,
  levelWord,
  proposedDueDay,
  withBuiltInStandards,
} from '../index.ts';

const standard = (code) => BUILT_IN_STANDARDS.find(({ id }) => id === code);

test.each([
  ['EASA', 'Level 1|Level 2|Observation', '01-01', '04-01'],
  ['ICAO', 'Significant safety concern|Finding|Observation', '01-16', '02-15'],
  ['FAA', 'Major noncompliance|Noncompliance|Concern', '01-01', '01-31'],
  ['IATA', 'Critical finding|Finding|Observation', '01-01', '04-01'],
  ['SOLAS MARPOL Flag', 'Detainable deficiency|Deficiency|Observation', '01-01', '01-15'],
  ['Class', 'Major condition|Condition of class|Memorandum', '01-01', '04-01'],
  [
    'ISO OHSAS',
    'Major nonconformity|Minor nonconformity|Opportunity for improvement',
    '01-31',
    '03-31',
  ],
  ['ISM', 'Major non-conformity|Non-conformity|Observation', '01-01', '04-01'],
])('%s has its own words and periods', (codes, words, first, second) => {
  for (const one of codes.split(' ').map(standard)) {
    expect(LEVELS.map((level) => levelWord(one, level)).join('|')).toBe(words);
    expect(LEVELS.map((level) => proposedDueDay(level, [one], '2028-01-01'))).toEqual([
      `2028-${first}`,
      `2028-${second}`,
      null,
    ]);
  }
});

test('the earliest period is proposed, and a short month ends one early', () => {
  expect(proposedDueDay('level2', ['EASA', 'Flag', 'FAA'].map(standard), '2027-12-25')).toBe(
    '2028-01-08',
  );
  expect(proposedDueDay('level2', [standard('EASA')], '2027-11-30')).toBe('2028-02-29');
  expect(proposedDueDay('level2', [], '2027-11-30')).toBeNull();
});

test('a day is beyond the period only after its last day, and never for an observation', () => {
  const beyond = (due, level) => isBeyondPeriod(due, level, [standard('FAA')], '2027-01-01');
  expect([
    beyond('2027-01-31', 'level2'),
    beyond('2027-02-01', 'level2'),
    beyond('2030-01-01', 'observation'),
  ]).toEqual([false, true, false]);
});

test('a stored standard replaces the built-in one, and a manual joins them', () => {
  const stored = [companyStandard('org', 'MOE'), { ...standard('EASA'), title: 'Ours', rev: 1 }];
  const all = withBuiltInStandards(stored);
  expect(all).toHaveLength(12);
  expect([all[0].title, all[11].id]).toEqual(['Ours', 'org:MOE']);
});
