import type { Citation, Level, Period, Standard } from '@audit/contracts';

import { PLAIN_REFERENCES, REFERENCE_STYLES } from './referenceStyles.ts';

type Vocabulary = Pick<Standard, 'levelWords' | 'periods'>;

const days = (count: number): Period => ({ count, unit: 'days' });
const SAME_DAY = days(0);
const THREE_MONTHS: Period = { count: 3, unit: 'months' };

function vocabulary(words: [string, string, string], first: Period, second: Period): Vocabulary {
  const [level1, level2, observation] = words;
  return {
    levelWords: { level1, level2, observation },
    periods: { level1: first, level2: second },
  };
}

const NUMBERED_LEVELS = vocabulary(['Level 1', 'Level 2', 'Observation'], SAME_DAY, THREE_MONTHS);
const PORT_STATE = vocabulary(
  ['Detainable deficiency', 'Deficiency', 'Observation'],
  SAME_DAY,
  days(14),
);
const MANAGEMENT_SYSTEM = vocabulary(
  ['Major nonconformity', 'Minor nonconformity', 'Opportunity for improvement'],
  days(30),
  days(90),
);

function builtIn(code: keyof typeof REFERENCE_STYLES, title: string, words: Vocabulary): Standard {
  return {
    id: code,
    code,
    title,
    orgId: null,
    ...words,
    references: REFERENCE_STYLES[code],
    rev: 0,
  };
}

/** Working defaults, not legal statements: a stored standard with the same id replaces one. */
export const BUILT_IN_STANDARDS: readonly Standard[] = [
  builtIn('EASA', 'European Union aviation rules', NUMBERED_LEVELS),
  builtIn(
    'ICAO',
    'ICAO Annexes and documents',
    vocabulary(['Significant safety concern', 'Finding', 'Observation'], days(15), days(45)),
  ),
  builtIn(
    'FAA',
    'US federal aviation regulations',
    vocabulary(['Major noncompliance', 'Noncompliance', 'Concern'], SAME_DAY, days(30)),
  ),
  builtIn(
    'IATA',
    'IATA operational safety audit standards',
    vocabulary(['Critical finding', 'Finding', 'Observation'], SAME_DAY, THREE_MONTHS),
  ),
  builtIn('SOLAS', 'Safety of life at sea', PORT_STATE),
  builtIn('MARPOL', 'Prevention of pollution from ships', PORT_STATE),
  builtIn(
    'Class',
    'Classification society rules',
    vocabulary(['Major condition', 'Condition of class', 'Memorandum'], SAME_DAY, THREE_MONTHS),
  ),
  builtIn('Flag', 'Flag state requirements', PORT_STATE),
  builtIn(
    'ISM',
    'International Safety Management Code',
    vocabulary(['Major non-conformity', 'Non-conformity', 'Observation'], SAME_DAY, THREE_MONTHS),
  ),
  builtIn('ISO', 'ISO management system standards', MANAGEMENT_SYSTEM),
  builtIn('OHSAS', 'Occupational health and safety', MANAGEMENT_SYSTEM),
];

/** The built-in standards, each replaced by its stored copy if it has one, then the other stored. */
export function withBuiltInStandards(stored: readonly Standard[]): Standard[] {
  const all = [...BUILT_IN_STANDARDS, ...stored];
  return [...new Map(all.map((standard) => [standard.id, standard])).values()];
}

/** A standard that is not built in: an organisation's manual, or with no `orgId` a public one. */
export function companyStandard(orgId: string | null, code: string, title = code): Standard {
  const id = orgId === null ? code : `${orgId}:${code}`;
  return { id, code, title, orgId, ...NUMBERED_LEVELS, references: PLAIN_REFERENCES, rev: 0 };
}

/** The standard whose words name a finding's level. */
export function wordingStandard(
  standards: readonly Standard[],
  citations: readonly Citation[],
): Standard | undefined {
  return standards.find(({ id }) => id === citations[0]?.standardId);
}

/** With no standard, the levels go by their numbers. */
export function levelWord(
  standard: Pick<Standard, 'levelWords'> | null | undefined,
  level: Level,
): string {
  return (standard ?? NUMBERED_LEVELS).levelWords[level];
}
