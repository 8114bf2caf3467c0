import { BUILT_IN_STANDARDS, companyStandard, createResolver } from '../index.ts';
import { editionsOf, regulation } from './library.ts';

const paragraphs = (...paths) => paths.map((path) => [path]);
const regulations = [
  regulation('FAA', 'Repair stations', '14 CFR 145.209', paragraphs('(h)', '(i)')),
  regulation(
    'FAA',
    'Repair stations',
    '14 CFR 145.211',
    paragraphs('(a)', '(c)(1)', '(c)(1)(i)'),
    'Quality control system.',
  ),
  regulation('FAA', 'Repair stations', '14 CFR 145.221', ['Sample']),
  regulation('EASA', 'Aerodromes', 'ADR.OR.D.005', paragraphs('(a)')),
  regulation('EASA', 'Aerodromes', 'ADR.OR.D.005A', ['Sample']),
  regulation('EASA', 'Aerodromes', 'AMC1 ADR.OR.B.015(b)(1);(2)', paragraphs('(a)')),
  regulation('EASA', 'Part-145', '145.A.40'),
  regulation('Flag', 'Marine safety', 'SOR/2024-133 s. 103', paragraphs('(1)', '(1)(a)')),
  regulation('Flag', 'Lights', '33 CFR 84.02', ['Sample']),
  regulation('Flag', 'Lights', '33 CFR 84.2', ['Sample']),
  regulation('ISM', 'ism', '10', paragraphs('.2', '.3')),
  regulation('ISO', 'ISO 45001:2018 Safety at work', '10.2', paragraphs('(a)')),
  regulation('MARPOL', 'MARPOL Annex I (oil)', 'Reg. 17', paragraphs('.2', '.2.1')),
  regulation('SOLAS', 'Convention', 'V/19', paragraphs('.1')),
  regulation('org:MOE', 'Exposition', 'MOE 2.4', paragraphs('(a)')),
  regulation('org:QM', 'Hangar Handbook', '7.7', ['Sample']),
];
const standards = [
  ...BUILT_IN_STANDARDS,
  ...['MOE', 'QM', 'OPS'].map((code) => companyStandard('org', code)),
];
const { resolve, resolveDeclared } = createResolver({
  standards,
  editions: editionsOf(regulations),
  regulations,
});

test.each([
  ['FAR 145.211 c 1 i', '14 CFR 145.211', '(c)(1)(i)'],
  ['§ 145.209(i)', '14 CFR 145.209', '(i)'],
  ['145.211(c)', '14 CFR 145.211', '(c)'],
  ['14 CFR 145.211 Quality control system', '14 CFR 145.211', null],
  ['adr or d 5 a', 'ADR.OR.D.005', '(a)'],
  ['ADR.OR.D.005A', 'ADR.OR.D.005A', null],
  ['amc1 adr.or.b.015(b)(1);(2)', 'AMC1 ADR.OR.B.015(b)(1);(2)', null],
  ['AMC1 ADR.OR.B.015(b)(1);(2)(a)', 'AMC1 ADR.OR.B.015(b)(1);(2)', '(a)'],
  ['145a40b', '145.A.40', '(b)'],
  ['SOR/2024-133 section 103(1)', 'SOR/2024-133 s. 103', '(1)'],
  ['s. 103(1)(a)', 'SOR/2024-133 s. 103', '(1)(a)'],
  ['33 CFR 84.02', '33 CFR 84.02', null],
  ['ISM Code §10.3', '10', '.3'],
  ['45001 cl. 10.2 a)', '10.2', '(a)'],
  ['I/17.2.1', 'Reg. 17', '.2.1'],
  ['Regulation 17', 'Reg. 17', null],
  ['Ch 5 Reg 19.1', 'V/19', '.1'],
  ['moe2.4(a)', 'MOE 2.4', '(a)'],
  ['QM 7.7', '7.7', null],
  ['Hangar Handbook section 7.7', '7.7', null],
])('"%s" resolves to %s, paragraph %s', (typed, reference, paragraph) => {
  expect(resolve(typed)).toMatchObject({
    status: 'resolved',
    regulation: { reference },
    citation: { paragraph, reference: reference + (paragraph ?? '') },
  });
});

test.each([
  ['14 CFR 145.212', '14 CFR 145.211'],
  ['14 CFR 145.999', '14 CFR 145.221'],
  ['14 CFR 145.211(z)', '14 CFR 145.211(c)'],
  ['14 CFR 145.211(c)(1)(ii)', '14 CFR 145.211(c)(1)(i)'],
  ['SOLAS V/19-1', 'V/19'],
  ['Annex I Reg. 18', 'Reg. 17'],
  ['MOE 2.5', 'MOE 2.4'],
  ['Hangar Handbook 7.8', '7.7'],
])('"%s" is missing from its document, and %s is nearest', (typed, reference) => {
  expect(resolve(typed, 'EASA')).toMatchObject({ status: 'missing', nearest: { reference } });
});

test.each([
  ['FAR 121.373(a)', 'FAA', '14 CFR 121.373', '14 CFR Part 121'],
  ['145a42', 'EASA', '145.A.42', 'Part-145'],
  ['9001 10.2', 'ISO', 'ISO 9001:2015 10.2', 'ISO 9001:2015'],
  ['Annex 2 Reg 17', 'MARPOL', 'Annex II Reg. 17', 'MARPOL Annex II'],
  ['OPS 3.1', 'org:OPS', 'OPS 3.1', 'OPS'],
  ['WCAG 1.4.3', 'IATA', 'WCAG 1.4.3', 'WCAG'],
])('"%s" lies in a document that is not loaded', (typed, standardId, reference, documentName) => {
  expect(resolve(typed, 'IATA')).toMatchObject({
    status: 'not_loaded',
    reading: { standardId, reference, documentName },
  });
});

test('what several standards can mean is offered, the preferred first', () => {
  const offered = (typed, preferred) =>
    resolve(typed, preferred).candidates.map(({ citation }) => citation.standardId);
  expect(offered('10.2', 'ISO')).toEqual(['ISO', 'ISM']);
  expect(offered('V/19', 'MARPOL')).toEqual(['MARPOL', 'SOLAS']);
  expect(offered('10.3', 'org:OPS')).toEqual(['org:OPS', 'ISM']);
  expect(offered('Part 145', 'FAA')).toEqual(['FAA', 'EASA']);
});

test('the standard that a file is declared under settles only its own references', () => {
  expect(resolveDeclared('10.2', 'ISM').citation).toMatchObject({
    standardId: 'ISM',
    paragraph: '.2',
  });
  expect(resolveDeclared('10.2', 'EASA').status).toBe('ambiguous');
  expect(resolveDeclared('33 CFR 84.2', 'FAA').citation.regulationId).toBe('Lights/33 CFR 84.2');
  expect(resolveDeclared('§ 145.211', 'org:MOE').citation.regulationId).toBe(
    'Repair stations/14 CFR 145.211',
  );
});

test('words, nothing and overlong text are not recognised', () => {
  for (const typed of ['tool control', ' ', '1.'.repeat(200)])
    expect(resolve(typed)).toEqual({ status: 'unrecognised' });
});

test("a manual's AMC does not hide the paragraph that it explains", () => {
  const manual = companyStandard('org', 'MOE');
  const rule = regulation(manual.id, 'Manual', 'MOE 2.5', [['(a)'], ['(b)']]);
  const means = {
    ...regulation(manual.id, 'Manual', 'AMC1 MOE 2.5(b)', ['Text']),
    ruleId: rule.id,
  };
  const regulations = [rule, means];
  const resolver = createResolver({
    standards: [manual],
    editions: editionsOf(regulations),
    regulations,
  });
  expect(resolver.resolve('MOE 2.5(b)').citation).toMatchObject({
    regulationId: rule.id,
    paragraph: '(b)',
  });
  expect(resolver.resolve('AMC1 MOE 2.5(b)').citation.regulationId).toBe(means.id);
});
