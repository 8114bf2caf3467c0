import { checked, matches, ReferenceForm, Standard } from '@audit/contracts';
import * as fc from 'fast-check';

import {
  BUILT_IN_STANDARDS,
  companyStandard,
  recogniseReference,
  referenceKey,
  sortByReference,
  splitReferences,
} from '../index.ts';

const SEEDED = { seed: 145, numRuns: 200 };
const standard = (code) => BUILT_IN_STANDARDS.find(({ id }) => id === code);
const read = (typed, preferred?) => recogniseReference(typed, BUILT_IN_STANDARDS, preferred);
const sorted = (code, references) =>
  sortByReference(
    standard(code),
    references.map((reference) => ({ reference })),
  ).map(({ reference }) => reference);

test.each([
  [
    'EASA',
    '145.A.40',
    '(b)',
    'Part-145',
    ['145.A.40(b)', '145a40b', '145A40B', 'EASA 145.A.40 (b)'],
  ],
  ['EASA', '145.A.40', null, 'Part-145', ['Part-145.A.40']],
  ['EASA', 'AMC1 145.A.30(e)', null, 'Part-145', ['amc 1 145a30e']],
  ['EASA', 'AMC 21.A.3', null, 'Part-21', []],
  ['EASA', 'ORO.GEN.200', '(a)(6)', 'Part-ORO', ['oro gen 200 a 6']],
  ['EASA', 'ORO.GEN.200', null, 'Part-ORO', ['oro gen 200']],
  ['EASA', 'ADR.OR.C.020', null, 'Part-ADR.OR', ['adr or c 20']],
  ['EASA', 'ADR.OR.D.005A', null, 'Part-ADR.OR', []],
  ['EASA', 'CAT.OP.MPA.100', null, 'Part-CAT', []],
  ['EASA', 'M.A.201', '(h)', 'Part-M', ['MA201h']],
  [
    'EASA',
    'AMC1 ADR.OR.B.015(b)(1);(2)',
    null,
    'Part-ADR.OR',
    ['amc1\u00a0adr.or.b.015 (b)(1); (2)'],
  ],
  ['FAA', '14 CFR 145.211', '(c)(1)(i)', '14 CFR Part 145', ['145.211c1i']],
  ['FAA', '14 CFR 121.373', null, '14 CFR Part 121', ['14 C.F.R. § 121.373']],
  ['FAA', '14 CFR 145.211', null, '14 CFR Part 145', ['FAR 145.211', '§ 145.211', '14CFR145.211']],
  [
    'ICAO',
    'Annex 6 Part I 4.3.6',
    null,
    'Annex 6 Part I',
    ['An6 Pt1 4.3.6', 'ICAO Annex 6, Part I, 4.3.6'],
  ],
  ['ICAO', 'Annex 19 4.1', null, 'Annex 19', []],
  ['ICAO', 'Doc 9859', null, 'Doc 9859', []],
  ['IATA', 'ORG 1.1.1', null, 'IOSA ORG', ['ORG1.1.1']],
  ['IATA', 'FLT 3.11.1', null, 'IOSA FLT', ['IOSA flt 3.11.1']],
  ['SOLAS', 'II-2/10', '.2.1.6', 'SOLAS Chapter II-2', ['SOLAS Ch. II–2, Reg. 10.2.1.6']],
  ['SOLAS', 'III/19', '.3.2', 'SOLAS Chapter III', []],
  ['SOLAS', 'V/19-1', null, 'SOLAS Chapter V', []],
  ['SOLAS', 'III/19', null, 'SOLAS Chapter III', ['Ch 3 Reg 19', 'SOLAS III Reg. 19']],
  ['MARPOL', 'Annex I Reg. 17', null, 'MARPOL Annex I', ['Annex 1 Regulation 17']],
  ['MARPOL', 'Annex VI Reg. 14', '.1', 'MARPOL Annex VI', ['VI/14.1']],
  ['MARPOL', 'Annex I Reg. 12A', null, 'MARPOL Annex I', ['I/12A', 'marpol i/12a']],
  ['Class', 'DNV Pt.4 Ch.8 Sec.2', null, 'DNV Pt.4 Ch.8', []],
  ['Class', 'DNV Pt.4 Ch.8', null, 'DNV Pt.4 Ch.8', ['Pt4Ch8']],
  ['Class', 'ABS 4-8-2', null, 'ABS Part 4', ['abs 4.8.2']],
  ['Class', 'IACS UR Z7', null, 'IACS UR Z7', ['ur z 7']],
  ['Flag', 'RMI MN 2-011-13', null, 'RMI MN 2-011-13', ['mn 2-11-13']],
  ['Flag', 'Liberia ADM-007', null, 'Liberia ADM-007', ['ADM-7']],
  ['Flag', 'SOR/2024-133 s. 103', null, 'SOR/2024-133', ['sor 2024-133, section 103']],
  ['Flag', 'SOR/2024-133 s. 103', '(1)', 'SOR/2024-133', []],
  ['ISO', 'ISO 9001:2015 7.1.5.2', null, 'ISO 9001:2015', ['9001 cl. 7.1.5.2']],
  ['ISO', 'ISO 45001:2018 6.1.2', null, 'ISO 45001:2018', ['ISO 45001 6.1.2']],
  ['OHSAS', 'OHSAS 18001:2007 4.3.1', null, 'OHSAS 18001:2007', ['18001 §4.3.1']],
  ['ISM', 'ISM 1.2.3', null, 'ISM Code', []],
  ['ISM', 'ISM 10.3', null, 'ISM Code', ['ISM Code §10.3']],
])(
  '%s reads %s, paragraph %s, in each of its spellings',
  (standardId, reference, paragraph, documentName, others) => {
    const written = reference + (paragraph ?? '');
    for (const typed of [written, ...others]) {
      expect(read(typed, standardId)[0]).toEqual({
        standardId,
        reference,
        paragraph,
        documentName,
      });
      expect(referenceKey(standard(standardId), typed)).toBe(
        referenceKey(standard(standardId), written),
      );
    }
  },
);

test.each([
  ['Part 145', 'EASA', 'FAA'],
  ['10.2', 'ISM', 'ISO'],
  ['Annex 6', 'ICAO', 'MARPOL'],
])('"%s" offers %s and %s, the preferred one first', (typed, one, other) => {
  expect(read(typed, one).map(({ standardId }) => standardId)).toEqual([one, other]);
  expect(read(typed, other).map(({ standardId }) => standardId)).toEqual([other, one]);
});

test.each(['', 'tool calibration', 'Catering 5', 'Manual 4', '14 CFR 145.211 and more'])(
  '"%s" is no reference',
  (typed) => {
    expect(read(typed)).toEqual([]);
  },
);

test('references that differ only in what is glued to a number have different keys', () => {
  const keys = (code, references) =>
    new Set(references.map((one) => referenceKey(standard(code), one))).size;
  expect(keys('SOLAS', ['V/19-1', 'V/19.1', 'V/19'])).toBe(3);
  expect(keys('EASA', ['ADR.OR.D.005A', 'ADR.OR.D.005(a)'])).toBe(2);
  expect(keys('FAA', ['33 CFR 84.20', '33 CFR 84.2', '33 CFR 84.02'])).toBe(3);
});

test.each([
  [
    'EASA',
    [
      '145.A.30',
      'AMC1 145.A.30(e)',
      'AMC2 145.A.30(e)',
      'GM1 145.A.30(e)',
      'AMC1 145.A.30(f)',
      '145.A.35',
      '145.A.200',
    ],
  ],
  ['FAA', ['121.97', '121.135']],
  [
    'FAA',
    [
      '145.209(h)',
      '145.209(i)',
      '145.209(j)',
      '145.211(c)(1)(i)',
      '145.211(c)(1)(v)',
      '145.211(c)(1)(ix)',
    ],
  ],
  ['ISM', ['9.2', 'ISM 10', '10.2', 'ISM 10.10']],
  ['SOLAS', ['II-1', 'II-2', 'III', 'V', 'IX', 'XI-1']],
  ['SOLAS', ['II-1/30', 'II-2/1', 'V/19', 'V/19.2', 'V/19-1', 'V/20', 'IX/1']],
  ['MARPOL', ['I/12', 'I/12A', 'Annex I Reg. 14', 'IV/1', 'V/1']],
])('%s orders %j', (code, references) => {
  expect(sorted(code, [...references].reverse())).toEqual(references);
});

test('a cell splits at semicolons and new lines, but not inside the name of an AMC', () => {
  expect(splitReferences(' AMC1 ADR.OR.B.015(b)(1);(2); ISM 10.3\r\n\n145.A.40(b);')).toEqual([
    'AMC1 ADR.OR.B.015(b)(1);(2)',
    'ISM 10.3',
    '145.A.40(b)',
  ]);
});

test('a standard with its own forms is read by them, and a regular expression is no form', () => {
  for (const builtIn of BUILT_IN_STANDARDS) checked(Standard, builtIn, builtIn.code);
  const form = { typed: 'Standard|Std? A {n:clause}', written: 'MLC A{n}', document: 'MLC 2006' };
  const mlc = {
    ...companyStandard(null, 'MLC'),
    references: { forms: [form], paragraphs: 'brackets', companions: [] },
  };
  expect(recogniseReference('mlc std a2.3 (5)', [checked(Standard, mlc, 'MLC')])).toEqual([
    { standardId: 'MLC', reference: 'MLC A2.3', paragraph: '(5)', documentName: 'MLC 2006' },
  ]);
  expect(matches(ReferenceForm, { ...form, typed: '(a+)+$' })).toBe(false);
});

test('any text is read without failing, and a reading reads back as itself', () => {
  const piece = fc.constantFrom(
    ...'145 A 40 . ( ) b i AMC1 CFR 14 Annex III / - Reg ISO 9001 § ORO GEN é ;'.split(' '),
    ' ',
    ' ',
  );
  const text = fc.oneof(
    fc.string(),
    fc.array(piece, { maxLength: 7 }).map((pieces) => pieces.join('')),
  );
  fc.assert(
    fc.property(text, (typed) => {
      for (const reading of read(typed)) {
        expect(read(reading.reference + (reading.paragraph ?? ''), reading.standardId)[0]).toEqual(
          reading,
        );
      }
    }),
    { ...SEEDED, numRuns: 3000 },
  );
});

test('case and spacing never change what a reference means', () => {
  const gap = fc.constantFrom('.', ' ', '', '. ');
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 999 }),
      fc.constantFrom(...'abchijvx'),
      gap,
      gap,
      (n, letter, one, two) => {
        expect(read(`145${one}a${two}${n} ${letter}`)).toEqual(read(`145.A.${n}(${letter})`));
        expect(read(`145.A.${n}(${letter})`)).toHaveLength(1);
      },
    ),
    SEEDED,
  );
});

test('any shuffle of numbered clauses sorts by its numbers', () => {
  const clause = fc.array(fc.integer({ min: 1, max: 25 }), { minLength: 1, maxLength: 4 });
  const byNumbers = (a, b) =>
    a.map((n, at) => n - (b[at] ?? 0)).find(Boolean) ?? a.length - b.length;
  const written = (clauses) => clauses.map((numbers) => `ISO 9001:2015 ${numbers.join('.')}`);
  fc.assert(
    fc.property(fc.array(clause), (clauses) => {
      expect(sorted('ISO', written(clauses))).toEqual(written([...clauses].sort(byNumbers)));
    }),
    SEEDED,
  );
});
