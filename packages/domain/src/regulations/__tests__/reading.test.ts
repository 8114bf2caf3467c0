import { LIMITS } from '@audit/contracts';

import {
  BUILT_IN_STANDARDS,
  citationAt,
  createLibrarySearch,
  findMatches,
  paragraphRange,
  referenceLinks,
  requirementText,
} from '../index.ts';
import { editionsOf, regulation } from './library.ts';

const tools = regulation(
  'FAA',
  'Part 7',
  '99 CFR 7.1',
  [
    'Every workshop must:',
    ['(a)', 0, '(a) Label its tools.'],
    ['(b)', 0, '(b) Keep a register of—'],
    ['(b)(1)', 1, '(1) Gauges, by'],
    ['(b)(1)(i)', 2, '(i) serial number; and'],
    [undefined, 2, 'Gauge\tSerial', 'header_row'],
    ['(b)(2)', 1, '(2) Torque wrenches.'],
    [undefined, 0, 'The register is kept on site.'],
    ['(c)', 0, '(c) Name a store keeper.'],
  ],
  'Tools',
);
const stores = regulation(
  'FAA',
  'Part 7',
  '99 CFR 7.2',
  ['A keeper checks the store, and each store has a keeper.'],
  'Stores',
);
const audits = regulation('Flag', 'Port rules', 'SOR/2099-1 s. 103', [
  ['(1)', 0, '(1) Le BÂTIMENT est vérifié.'],
  ['(1)(a)', 1, '(a) Yearly.'],
  ['(1)(b)', 1, '(b) 安全管理体系'],
]);
const aprons = regulation('EASA', 'Aprons', 'ADR.OR.Z.005', [
  ['(b)', 0, '(b) Pre-flight sweeping needs no tools.'],
]);
const regulations = [tools, stores, audits, aprons];
const library = createLibrarySearch({
  standards: BUILT_IN_STANDARDS,
  editions: editionsOf(regulations),
  regulations,
});
const cut = (text, spans) => spans.map(({ start, end }) => text.slice(start, end));

test('a paragraph runs over its children and no further', () => {
  expect(paragraphRange(tools, '(b)')).toEqual({ start: 2, end: 8 });
  expect(paragraphRange(tools, '(b)(1)')).toEqual({ start: 3, end: 6 });
  expect(paragraphRange(tools, '(b)(2)')).toEqual({ start: 6, end: 7 });
  expect(paragraphRange(tools, '(d)')).toBeNull();
});

test('each line is cited by the paragraph that it opens or continues', () => {
  const paths = tools.outline.map((_, line) => citationAt(tools, line).paragraph);
  expect(paths).toEqual([
    null,
    '(a)',
    '(b)',
    '(b)(1)',
    '(b)(1)(i)',
    '(b)(1)(i)',
    '(b)(2)',
    '(b)',
    '(c)',
  ]);
  expect(citationAt(tools, 6).reference).toBe('99 CFR 7.1(b)(2)');
});

test('a requirement reads whole, with its lead-in and without its neighbours', () => {
  expect(requirementText(tools, '(b)(2)')).toBe(
    'Every workshop must:\n(b) Keep a register of—\n(2) Torque wrenches.',
  );
  expect(requirementText(tools, null)).toBe(tools.text);
  const long = regulation('ISM', 'Long', '1', ['word '.repeat(LIMITS.requirement)]);
  expect(requirementText(long, null)).toHaveLength(LIMITS.requirement);
});

test.each([
  [stores, 'See § 7.1(b)(1).', { '§ 7.1(b)(1)': '99 CFR 7.1(b)(1)' }],
  [
    stores,
    'Under §§ 7.1 and 7.2, within 7.1 days',
    { '§§ 7.1': '99 CFR 7.1', '7.2': '99 CFR 7.2' },
  ],
  [
    tools,
    '(c) As paragraphs (a) and (b)(2) of this section say',
    { 'paragraphs (a)': '99 CFR 7.1(a)', '(b)(2)': '99 CFR 7.1(b)(2)' },
  ],
  [stores, 'paragraph (c) of § 7.1', { 'paragraph (c)': '99 CFR 7.1(c)', '§ 7.1': '99 CFR 7.1' }],
  [tools, 'as in point ADR.OR.Z.005(b);', { 'point ADR.OR.Z.005(b)': 'ADR.OR.Z.005(b)' }],
  [
    audits,
    'under section 103 or paragraph (a)',
    { 'section 103': 'SOR/2099-1 s. 103', 'paragraph (a)': 'SOR/2099-1 s. 103(1)(a)' },
  ],
  [audits, 'section 103 of the Harbour Act, or paragraph (1) of that Act', {}],
  [tools, 'section 103, § 7.9 and paragraph (z)', {}],
])('links in running text lead to what is loaded: %#', (from, text, expected) => {
  const links = referenceLinks(text, from.outline.length - 1, from, library.resolver());
  expect(
    Object.fromEntries(
      links.map(({ start, end, citation }) => [text.slice(start, end), citation.reference]),
    ),
  ).toEqual(expected);
});

test('finding in a text ignores case, accents and spacing, and points into the original', () => {
  const text = 'İzmir: le Bâtiment\u00a0 neuf, le batiment neuf (a+b)';
  expect(cut(text, findMatches(text, 'BATIMENT neuf'))).toEqual([
    'Bâtiment\u00a0 neuf',
    'batiment neuf',
  ]);
  expect(cut(text, findMatches(text, '(a+b)'))).toEqual(['(a+b)']);
  expect(findMatches(text, ' ')).toEqual([]);
});

test.each([
  ['tools', [tools, aprons]],
  ['wrench', [tools]],
  ['store keeper', [tools, stores]],
  ['"store keeper"', [tools]],
  ['"keeper store"', []],
  ['"wrench"', []],
  ['orque', []],
  ['gauges sweeping', []],
  ['batiment VERIFIE', [audits]],
  ['pre flight', [aprons]],
  ['管理', [audits]],
  ['adr or z 5', [aprons]],
  ['" * (', []],
])('searching for %s', (query, expected) => {
  expect(library.search(query).hits.map((hit) => hit.regulation)).toEqual(expected);
});

test('a hit shows the matching paragraph with its matches marked', () => {
  const { citation, snippet, marks } = library.search('torque wrench').hits[0].preview();
  expect(citation.reference).toBe('99 CFR 7.1(b)(2)');
  expect(cut(snippet, marks)).toEqual(['Torque', 'wrenches']);
});

test('a reference opens at its paragraph, and one that is absent can still be cited', () => {
  expect(library.search('99cfr7.1 b 2').hits[0].preview()).toMatchObject({
    line: 6,
    citation: { paragraph: '(b)(2)' },
  });
  expect(library.search('99 CFR 7.3').hits).toMatchObject([{ by: 'nearest', regulation: stores }]);
  expect(library.search('145a40b').absent).toEqual([
    { standardId: 'EASA', regulationId: null, paragraph: '(b)', reference: '145.A.40(b)' },
  ]);
});

test('a limit says that it left some out, and an empty library finds nothing', () => {
  expect(library.search('tools', { limit: 1 })).toMatchObject({
    hits: [{ regulation: tools }],
    more: true,
  });
  expect(
    createLibrarySearch({ standards: [], editions: [], regulations: [] }).search('tools 1').hits,
  ).toEqual([]);
});
