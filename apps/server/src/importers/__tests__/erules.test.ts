import { readFileSync } from 'node:fs';

import { expect, test } from '@jest/globals';

import { splitTopicTitle } from '../erules/topicTitle.ts';
import { readRegulations } from '../index.ts';
import { file, ownSample, published, testOnPublished, zipped } from './files.ts';

const EXPORT = readFileSync(ownSample('erules.xml'), 'utf8');
const run = (text: string) => `<w:r><w:t>${text}</w:t></w:r>`;

/** The sample's AMC with another body, and further parts of the package. */
async function textOf(body: string, parts = '') {
  const xml = EXPORT.replace(/<w:p><w:r><w:t>The whole.*/, body).replace(
    '</pkg:package>',
    `${parts}</pkg:package>`,
  );
  return (await readRegulations(file(xml))).regulations[1].text;
}

test('an export gives its rules and their AMC, and says what front matter it left out', async () => {
  const document = await readRegulations(ownSample('erules.xml'));
  expect(document).toMatchObject({
    name: 'Example rules for kites (Part-KITE)',
    label: 'Published 2026-01-15',
  });
  expect(document.regulations).toMatchObject([
    { reference: 'KITE.A.005', title: 'Lines', kind: 'rule', group: 'SUBPART A — EQUIPMENT' },
    { reference: 'AMC1 KITE.A.005(a);(b)', kind: 'acceptable_means', ruleReference: 'KITE.A.005' },
  ]);
  expect(document.regulations[0].outline.map(({ paragraph }) => paragraph)).toEqual([
    '(a)',
    '(a)(1)',
    '(a)(2)',
    '(b)',
  ]);
  expect(document.notes.join()).toContain('1 topic of front matter: Disclaimer');
});

test('an export is read from the zip that it is published in', async () => {
  const { regulations } = await readRegulations(file(zipped({ 'Rules.xml': EXPORT }), 'rules.zip'));
  expect(regulations).toHaveLength(2);
});

test.each([
  ['145.A.30', 'Personnel requirements'],
  ['AMC 145.A.30(e)', 'Personnel requirements'],
  ['GM1 ADR.OR.F.065(a)(2);(a)(3)', 'Personnel requirements'],
  ['AMC No 1 to 21.A.163(c)', 'Computer-generated signature'],
  ['AMC1 CAT.POL.A.200(b) and (c)', 'General'],
  ['ATM/ANS.OR.B.005', 'Management system'],
  ['CS 25J901', 'Installation'],
  ['CS-E 510', 'Safety analysis'],
  ['CS ADR-DSN.B.015', 'Number of runways'],
  ['AMC 20-115D', 'Airborne software'],
  ['GM1 Article 2(1)', 'Definitions'],
  ['Appendix II to AMC1 145.A.30(e)', 'Fuel tank safety'],
  ['', 'Definitions of 3 terms'],
])('a topic title splits into "%s" and "%s"', (reference, title) => {
  expect(splitTopicTitle(`${reference} ${title}`.trim())).toEqual({ reference, title });
});

test('field codes are dropped, while symbols, formulas, pictures and footnotes are kept', async () => {
  const text = await textOf(
    `<w:p><w:r><w:instrText>REF x</w:instrText></w:r>${run('Load')}<w:r><w:footnoteReference w:id="2"/>
     <w:tab/><w:sym w:font="Symbol" w:char="F0A3"/><w:tab/></w:r>
     <m:oMath><m:f><m:num><m:t>1</m:t></m:num><m:den><m:t>2</m:t></m:den></m:f></m:oMath></w:p>
     <w:p><w:r><w:drawing><wp:docPr descr="Knot"/></w:drawing></w:r></w:p>`,
    `<pkg:part pkg:name="/word/footnotes.xml"><w:footnote w:id="2"><w:p>${run('When dry.')}</w:p></w:footnote></pkg:part>`,
  );
  expect(text).toBe('Load ≤ (1/2)\nFootnote: When dry.\n[Image not shown: Knot]');
});

test("Word's automatic lists get their markers", async () => {
  const item = `<w:p><w:pPr><w:numPr><w:ilvl w:val="0"/><w:numId w:val="5"/></w:numPr></w:pPr>${run('Step.')}</w:p>`;
  const numbering = `<pkg:part pkg:name="/word/numbering.xml"><w:numbering><w:abstractNum w:abstractNumId="1">
    <w:lvl w:ilvl="0"><w:numFmt w:val="lowerLetter"/><w:lvlText w:val="(%1)"/></w:lvl></w:abstractNum>
    <w:num w:numId="5"><w:abstractNumId w:val="1"/></w:num></w:numbering></pkg:part>`;
  expect(await textOf(item + item, numbering)).toBe('(a) Step.\n(b) Step.');
});

test('a topic whose text is missing is a problem that names it', async () => {
  const { problems } = await readRegulations(file(EXPORT.replace('<w:id w:val="4"/>', '')));
  expect(problems).toMatchObject([{ place: { name: expect.stringContaining('AMC1 KITE.A.005') } }]);
});

testOnPublished("Part-ADR.OR agrees with EASA's own conversion, topic by topic", async () => {
  const { regulations } = await readRegulations(published('regulations/erules-part-adr-or.xml'));
  const kinds = Object.groupBy(regulations, ({ kind }) => kind);
  expect([kinds.rule?.length, kinds.acceptable_means?.length, kinds.guidance?.length]).toEqual([
    53, 80, 70,
  ]);

  // The conversion has no tabs, no-break hyphens, bullets, tables, pictures or footnotes, and only
  // some of the lines that name a topic's source.
  const squeezed = (lines: string[]) => lines.join('').replace(/[\s—-]/g, '');
  const rows = readFileSync(published('regulations/erules-part-adr-or-easa-output.csv'), 'utf8')
    .split(/#\r?\n/)
    .slice(1, -1)
    .map((line) => line.split('#'));
  const topics = [...Map.groupBy(rows, (row) => row[1]).values()];
  expect(topics).toHaveLength(regulations.length);
  for (const [at, { reference, title, text, outline }] of regulations.entries()) {
    const [heading, ...theirs] = topics[at].map((row) => row.slice(5).join('#'));
    const ours = text
      .split('\n')
      .filter(
        (line, index) =>
          !/row|image/.test(outline[index].kind ?? '') && !line.startsWith('Footnote: '),
      );
    const hasSource = squeezed([theirs[0]]) === squeezed([ours[0]]);
    expect(squeezed([reference, title, ...ours.slice(hasSource ? 0 : 1)])).toBe(
      squeezed([heading, ...theirs]),
    );
  }
});
