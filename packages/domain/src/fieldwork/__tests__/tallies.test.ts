import type { Level } from '@audit/contracts';

import { BUILT_IN_STANDARDS } from '../../regulations/standards.ts';
import { levelCounts, standardTallies } from '../tallies.ts';

function finding(level: Level | null, ...standardIds: string[]) {
  const cite = (standardId: string) => ({
    standardId,
    regulationId: null,
    paragraph: null,
    reference: '1',
  });
  return { level, citations: standardIds.map(cite) };
}

test("findings are counted by level, in their first citation's words", () => {
  const findings = [
    finding('level2', 'SOLAS', 'ISM'),
    finding('level2', 'ISM'),
    finding('level2', 'SOLAS'),
    finding(null),
  ];
  expect(levelCounts(findings, BUILT_IN_STANDARDS, 'ISM')).toEqual([
    { level: 'level1', word: 'Major non-conformity', count: 0 },
    { level: 'level2', word: 'Deficiency', count: 2 },
    { level: 'level2', word: 'Non-conformity', count: 1 },
    { level: 'observation', word: 'Observation', count: 0 },
  ]);
});

test("items and findings count once for each standard cited, or else for the audit's own", () => {
  const items = [
    { standardIds: ['EASA', 'FAA', 'FAA'], isAnswered: true },
    { standardIds: [], isAnswered: false },
  ];
  const findings = [finding('level1', 'FAA', 'ISO'), finding(null)];
  expect(standardTallies(['EASA', 'FAA', 'ICAO'], items, findings)).toEqual([
    { standardId: 'EASA', answered: 1, total: 2, findings: 1 },
    { standardId: 'FAA', answered: 1, total: 1, findings: 1 },
    { standardId: 'ISO', answered: 0, total: 0, findings: 1 },
  ]);
});
