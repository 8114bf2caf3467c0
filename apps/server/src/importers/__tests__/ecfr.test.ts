import { expect, test } from '@jest/globals';

import { readRegulations } from '../index.ts';
import { file, ownSample, published, testOnPublished } from './files.ts';

const part = (body: string) =>
  file(`<DIV5 N="9" NODE="99:1"><HEAD>PART 9—KITES</HEAD>${body}</DIV5>`, 'part.xml');
const section = async (body: string) =>
  (await readRegulations(part(`<DIV8 N="§ 9.1"><HEAD>§ 9.1 Lines.</HEAD>${body}</DIV8>`)))
    .regulations[0];
const sample = (name: string) => readRegulations(published(`regulations/${name}.xml`));

function occurrences({ regulations }: Awaited<ReturnType<typeof sample>>, phrase: string) {
  return (
    regulations
      .map(({ title, text }) => `${title}\n${text}`)
      .join('\n')
      .toLowerCase()
      .split(phrase).length - 1
  );
}

test('a part gives its sections, appendices, paragraphs and tables', async () => {
  const { name, regulations, notes } = await readRegulations(ownSample('ecfr.xml'));
  expect(name).toBe('99 CFR Part 900 — EXAMPLE KITE STATIONS');
  expect(regulations.map(({ reference, title, group }) => [reference, title, group])).toEqual([
    ['99 CFR 900.1', 'Lines.', 'Subpart A—Equipment'],
    ['99 CFR 900.2', '[Reserved]', 'Subpart A—Equipment'],
    ['99 CFR 900.10', 'Flight log.', 'Subpart B—Records'],
    ['99 CFR Part 900 Appendix A', 'Knots', ''],
  ]);
  expect(regulations[0].outline.map(({ paragraph, kind }) => paragraph ?? kind).join(' ')).toBe(
    '(a)(1) (a)(1)(i) (a)(1)(ii) (a)(2) (b) header_row row row',
  );
  expect(regulations[0].text).toContain('Sail area (m²)\tStrength (N)\nUp to 2\t500');
  expect(regulations[3].text).toBe('[Image not shown: knots.gif]');
  expect(notes).toEqual(['Left out 1 note of authority, source and amendment history.']);
});

test('notes, footnotes, formulas, fractions and unknown elements all leave their text', async () => {
  const { text, outline } = await section(`<P>(a) Use 2<FR>1/2</FR> m.<SU>1</SU><FTREF/></P>
    <FTNT><P><SU>1</SU> When dry.</P></FTNT><MATH DEEP="9"><MID>EC01.002</MID></MATH>
    <NOTE><HED>Note:</HED><P>(1) See below.</P></NOTE><NEW>Loose <B>words</B></NEW>`);
  expect(text.split('\n')).toEqual([
    '(a) Use 2 1/2 m.¹',
    '¹ When dry.',
    '[Image not shown: formula EC01.002]',
    'Note:',
    '(1) See below.',
    'Loose words',
  ]);
  expect(outline.flatMap(({ paragraph }) => paragraph ?? [])).toEqual(['(a)']);
});

test('an italic marker is the fifth level, where a plain one returns to the second', async () => {
  const markers = ['a', '1', 'i', 'A', '<I>1</I>', '<I>2</I>', 'B', '<I>1</I>', '2'];
  const { outline } = await section(markers.map((marker) => `<P>(${marker}) Text.</P>`).join(''));
  expect(outline.slice(-2).map(({ paragraph }) => paragraph)).toEqual([
    '(a)(1)(i)(B)(1)',
    '(a)(2)',
  ]);
});

test('merged table cells keep the other cells in their columns', async () => {
  const { text } = await section(`<TABLE><TR><TH rowspan="2">Size</TH><TH colspan="2">Load</TH></TR>
    <TR><TH>Dry</TH><TH>Wet</TH></TR><TR><TD>S</TD><TD/><TD>4</TD></TR></TABLE>`);
  expect(text).toBe('Size\tLoad\t\n\tDry\tWet\nS\t\t4');
});

test("a subpart's own note, subject groups and special regulations are kept", async () => {
  const { regulations } = await readRegulations(
    part(`<DIV9 N="Special Federal Aviation Regulation No. 7"><HEAD>Special Federal Aviation Regulation No. 7—Storms</HEAD><P>1. Scope.</P></DIV9>
    <DIV6 N="A"><HEAD>Subpart A—All</HEAD><NOTE><P>Read first.</P></NOTE>
    <DIV7><HEAD>Lines</HEAD><DIV8 N="9.1"><HEAD>§ 9.1 Scope.</HEAD><P>Text.</P></DIV8></DIV7></DIV6>`),
  );
  expect(regulations).toMatchObject([
    { reference: '99 CFR Part 9 SFAR 7', title: 'Storms' },
    { reference: '99 CFR 9.1', group: 'Subpart A—All', text: 'Text.\nSubpart A—All: Read first.' },
  ]);
});

test('a file that does not name its title asks for --document', async () => {
  const path = file('<DIV5 N="9"><DIV8 N="9.1"><HEAD>§ 9.1 Scope.</HEAD></DIV8></DIV5>', 'a.xml');
  await expect(readRegulations(path)).rejects.toThrow('--document');
  const { regulations } = await readRegulations(path, { document: '99 CFR Part 9' });
  expect(regulations[0].reference).toBe('99 CFR 9.1');
});

testOnPublished('14 CFR 145 has its 37 sections in 5 subparts', async () => {
  const document = await sample('ecfr-14-part145');
  const find = (number: string) =>
    document.regulations.find(({ reference }) => reference === `14 CFR ${number}`)!;
  expect(document.regulations).toHaveLength(37);
  expect(new Set(document.regulations.map(({ group }) => group)).size).toBe(5);
  expect(find('145.211').title).toBe('Quality control system.');
  expect(find('145.12').text).toBe('[Reserved]');
  expect(find('145.209').outline).toContainEqual({ depth: 0, paragraph: '(i)' });
  expect(find('145.211').outline).toContainEqual({ depth: 2, paragraph: '(c)(1)(i)' });
  expect(occurrences(document, 'accountable manager')).toBe(2);
});

testOnPublished('33 CFR 84 has 14 sections, a table and an image', async () => {
  const document = await sample('ecfr-33-part84');
  const kinds = document.regulations.flatMap(({ outline }) => outline.map(({ kind }) => kind));
  expect(document.regulations).toHaveLength(14);
  expect(kinds.filter((kind) => kind === 'header_row' || kind === 'image')).toEqual([
    'header_row',
    'image',
  ]);
  expect(occurrences(document, 'masthead light')).toBe(35);
});

testOnPublished('a whole title has its 288 sections, and a reserved part has none', async () => {
  const { regulations } = await sample('ecfr-bulk-title1');
  expect(regulations).toHaveLength(288);
  expect(regulations.filter(({ title }) => title === '[Reserved]')).toHaveLength(17);
  expect(await sample('ecfr-33-part85-reserved')).toMatchObject({
    name: '33 CFR Part 85',
    regulations: [],
  });
});
