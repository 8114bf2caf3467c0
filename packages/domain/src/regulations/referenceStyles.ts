import type { ReferenceForm, ReferenceStyle } from '@audit/contracts';

function form(typed: string, written: string, document = written): ReferenceForm {
  return { typed, written, document };
}

function style(paragraphs: ReferenceStyle['paragraphs'], forms: ReferenceForm[]): ReferenceStyle {
  return { forms, paragraphs, companions: [] };
}

const EASA_NUMBERED = '{part:21|26|66|145|147}';
const EASA_AIRWORTHINESS = '{part:M|ML|T|CAMO|CAO}';
const EASA_LETTERED =
  '{part:ADR.AR|ADR.OR|ADR.OPS|ATM/ANS.AR|ATM/ANS.OR|ATS.OR|ATS.TR|IS.AR|IS.I.OR|IS.D.OR|ATCO|' +
  'ARO|ORO|CAT|SPA|NCC|NCO|SPO|FCL|SFCL|BFCL|MED|CC|ARA|ORA|DTO|TCO|UAS|SERA|BOP|SAO}';
const FAA_PARTS =
  '{part:21|23|25|27|29|33|39|43|45|61|63|65|91|107|117|119|120|121|125|129|133|135|137|139|141|' +
  '142|145|147|183}';
const SECTION = 'Section|Sec?';
const CLAUSE = 'Clause|Cl|Section|Sec|Chapter|Ch|Paragraph|Para? {clause:clause}';
const REGULATION = 'Regulation|Reg|R|/';
const ANNEX = 'Annex|Ann|An';
const SOCIETY = '{society:DNV|LR|BV|RINA|NK|KR|CCS|IRS}';

function federalCode(title: string): ReferenceForm[] {
  const document = '{title} CFR Part {part}';
  return [
    form(`${title} C.F.R Part? {part:number}`, document),
    form(
      `${title} C.F.R Part|${SECTION} {part:number} {n:section}`,
      '{title} CFR {part}.{n}',
      document,
    ),
  ];
}

/** The forms of a whole document, and of a numbered clause in it. */
function withClauses(typed: string, document: string): ReferenceForm[] {
  return [form(typed, document), form(`${typed} ${CLAUSE}`, `${document} {clause}`, document)];
}

function classRules(typed: string, society: string): ReferenceForm[] {
  const chapter = `${typed} Part|Pt {part:number} Chapter|Ch {chapter:number}`;
  const document = `${society} Pt.{part} Ch.{chapter}`;
  return [
    form(chapter, document),
    form(`${chapter} Section|Sec {n:number}`, `${document} Sec.{n}`, document),
  ];
}

const FAR = '14 CFR Part {part}';
const SOLAS_CHAPTER = 'SOLAS Chapter {chapter}';
const MARPOL_ANNEX = 'MARPOL Annex {annex}';
const CANADIAN = '{series:SOR|DORS} {year:year} {number:number}';
const MARINE_NOTICE = 'RMI? MN {a:number} {b:padded} {c:number}';

export const PLAIN_REFERENCES = style('dots', []);

export const REFERENCE_STYLES = {
  EASA: {
    ...style('brackets', [
      form(`Part? ${EASA_NUMBERED} {s:A|B} {n:section}`, '{part}.{s}.{n}', 'Part-{part}'),
      form(`Part? ${EASA_AIRWORTHINESS} {s:A|B} {n:padded}`, '{part}.{s}.{n}', 'Part-{part}'),
      form(`Part? ${EASA_LETTERED} {s:letters} {n:padded}`, '{part}.{s}.{n}', 'Part-{part}'),
      form(`Part? ${EASA_LETTERED} {n:padded}`, '{part}.{n}', 'Part-{part}'),
      form('CS {part:number} {n:section}', 'CS {part}.{n}', 'CS-{part}'),
      ...[EASA_NUMBERED, EASA_AIRWORTHINESS, EASA_LETTERED].map((part) =>
        form(`Part ${part}`, 'Part-{part}'),
      ),
    ]),
    companions: ['AMC', 'GM'],
  },
  ICAO: style('dots', [
    ...withClauses(`${ANNEX} {n:number} Part|Pt {part:roman}`, 'Annex {n} Part {part}'),
    ...withClauses(`${ANNEX} {n:number} Volume|Vol {part:roman}`, 'Annex {n} Volume {part}'),
    ...withClauses(`${ANNEX} {n:number}`, 'Annex {n}'),
    ...withClauses('Doc {n:number}', 'Doc {n}'),
  ]),
  FAA: style('brackets', [
    ...federalCode('{title:number}'),
    form('FAR|CFR Part? {part:number}', FAR),
    form(`Part ${FAA_PARTS}`, FAR),
    form('FAR|CFR|FAA|§ Part? {part:number} {n:section}', '14 CFR {part}.{n}', FAR),
    form(`Part|${SECTION} ${FAA_PARTS} {n:section}`, '14 CFR {part}.{n}', FAR),
  ]),
  IATA: style('brackets', [
    form(
      'IOSA? {section:ORG|FLT|DSP|MNT|CAB|GRH|CGO|SEC} {clause:clause}',
      '{section} {clause}',
      'IOSA {section}',
    ),
    form('IOSA {section:ORG|FLT|DSP|MNT|CAB|GRH|CGO|SEC}', 'IOSA {section}'),
  ]),
  MARPOL: style('dots', [
    form(`${ANNEX} {annex:roman6}`, MARPOL_ANNEX),
    ...[`${ANNEX}? {annex:roman6} ${REGULATION}`, `MARPOL ${ANNEX}? {annex:roman6}`].map((typed) =>
      form(`${typed} {n:section}`, 'Annex {annex} Reg. {n}', MARPOL_ANNEX),
    ),
  ]),
  SOLAS: style('dots', [
    form('Chapter|Ch {chapter:roman15}', SOLAS_CHAPTER),
    form('SOLAS {chapter:roman15}', SOLAS_CHAPTER),
    ...[
      `Chapter|Ch|Regulation|Reg? {chapter:roman15} ${REGULATION}`,
      'SOLAS Chapter|Ch? {chapter:roman15}',
    ].map((typed) => form(`${typed} {n:section}`, '{chapter}/{n}', SOLAS_CHAPTER)),
  ]),
  Class: style('dots', [
    ...classRules(SOCIETY, '{society}'),
    ...classRules('DNV?', 'DNV'),
    form('ABS {a:number} {b:number} {c:number}', 'ABS {a}-{b}-{c}', 'ABS Part {a}'),
    form('IACS? UR {series:letters} {n:decimal}', 'IACS UR {series}{n}'),
  ]),
  Flag: style('brackets', [
    form(CANADIAN, '{series}/{year}-{number}'),
    form(
      `${CANADIAN} Subsection|Section|Sec|ss|s? {n:decimal}`,
      '{series}/{year}-{number} s. {n}',
      '{series}/{year}-{number}',
    ),
    ...withClauses(MARINE_NOTICE, 'RMI MN {a}-{b}-{c}'),
    ...withClauses(
      'Liberia? {series:ADM|FIR|INS|ISM|ISP|MLC|POL|RAD|SAF|SEA|TEC} - {n:padded}',
      'Liberia {series}-{n}',
    ),
    ...federalCode('{title:33|46}'),
  ]),
  ISO: style('dots', [
    ...withClauses('ISO? {n:9001|14001|27001|45001} {year:year}', 'ISO {n}:{year}'),
    ...withClauses('ISO? {n:9001|14001}', 'ISO {n}:2015'),
    ...withClauses('ISO? 45001', 'ISO 45001:2018'),
    ...withClauses('ISO IEC? {n:number} {year:year}', 'ISO {n}:{year}'),
    form(CLAUSE, 'ISO {clause}', 'ISO'),
    ...withClauses('ISO IEC? {n:serial}', 'ISO {n}'),
  ]),
  OHSAS: style('dots', withClauses('OHSAS? 18001 2007?', 'OHSAS 18001:2007')),
  ISM: style('dots', [
    form('ISM Code?', 'ISM Code'),
    form(`Code? ${CLAUSE}`, 'ISM {clause}', 'ISM Code'),
  ]),
} satisfies Record<string, ReferenceStyle>;
