import { LIMITS, type Citation, type Regulation } from '@audit/contracts';

import { readingIn, REFERENCE_LENGTH, shownReference, type ReferenceRules } from './readings.ts';

type Lines = Pick<Regulation, 'text' | 'outline'>;
type Named = Pick<Regulation, 'id' | 'standardId' | 'reference'>;

/** Lines of a regulation's text, counted from zero; `end` is the first line after them. */
export type LineRange = Readonly<{ start: number; end: number }>;

/** On one line, as a checklist's cell would list them. */
export function referenceList(citations: readonly Citation[]): string {
  return citations.map(({ reference }) => reference).join('; ');
}

export function citationOf(regulation: Named, paragraph: string | null = null): Citation {
  const { id, standardId, reference } = regulation;
  return {
    standardId,
    regulationId: id,
    paragraph,
    reference: shownReference({ reference, paragraph }),
  };
}

/** A reference that is not on the device, as a standard writes it; null if it is empty or too long. */
export function typedCitation(standard: ReferenceRules, typed: string): Citation | null {
  if (typed.length > REFERENCE_LENGTH) return null;
  const reading = readingIn(standard, typed);
  const { paragraph } = reading;
  const reference = shownReference(reading);
  const fits = reference.length <= REFERENCE_LENGTH && (paragraph ?? '').length <= LIMITS.label;
  return reference && fits
    ? { standardId: standard.id, regulationId: null, paragraph, reference }
    : null;
}

function isWithin(path: string, parent: string): boolean {
  return path.startsWith(parent) && /^[.(]/.test(path.slice(parent.length));
}

/** Where a paragraph stands with its children, or null if the regulation has no such paragraph. */
export function paragraphRange(
  { outline }: Pick<Regulation, 'outline'>,
  paragraph: string,
): LineRange | null {
  // A line such as "(a)(1) ..." opens (a) too, though the outline names only the deeper one.
  const start = outline.findIndex(
    (line) => line.paragraph === paragraph || isWithin(line.paragraph ?? '', paragraph),
  );
  return start < 0 ? null : { start, end: endOf(outline, start, paragraph) };
}

function endOf(outline: Regulation['outline'], start: number, paragraph: string): number {
  const depth = outline[start]?.depth ?? 0;
  let end = start + 1;
  for (let line = outline[end]; line; line = outline[++end]) {
    const continues = line.paragraph
      ? isWithin(line.paragraph, paragraph)
      : line.depth > depth || (line.depth === depth && line.kind !== 'heading');
    if (!continues) break;
  }
  return end;
}

/** The paragraph that a line opens or continues, or null outside any. */
export function paragraphAt({ outline }: Pick<Regulation, 'outline'>, line: number): string | null {
  let depth = outline[line]?.depth ?? 0;
  for (let at = line; at >= 0; at--) {
    const entry = outline[at];
    if (!entry || entry.depth > depth) continue;
    if (entry.paragraph) return entry.paragraph;
    depth = entry.kind === 'heading' ? entry.depth - 1 : entry.depth;
  }
  return null;
}

export function citationAt(
  regulation: Named & Pick<Regulation, 'outline'>,
  line: number,
): Citation {
  return citationOf(regulation, paragraphAt(regulation, line));
}

/** The lines above a paragraph that its sentence begins in: its parents, and the words before a list. */
function leadIn(
  outline: Regulation['outline'],
  lines: string[],
  start: number,
  paragraph: string,
): string[] {
  const above: string[] = [];
  let listBegins = true;
  for (let at = start - 1; at >= 0; at--) {
    const [entry, line = ''] = [outline[at], lines[at]];
    if (entry?.paragraph) {
      if (isWithin(paragraph, entry.paragraph)) above.push(line);
      listBegins = true;
    } else {
      const opensList = listBegins && !entry?.kind && /[^.;)\s]\s*$/.test(line);
      const owner = opensList ? paragraphAt({ outline }, at) : paragraph;
      if (owner === null || isWithin(paragraph, owner)) above.push(line);
      listBegins = false;
    }
  }
  return above.reverse();
}

/** The cited text as a finding freezes it: whole sentences, cut short only at the field's limit. */
export function requirementText(regulation: Lines, paragraph: string | null): string {
  const range = paragraph === null ? null : paragraphRange(regulation, paragraph);
  let { text } = regulation;
  if (paragraph !== null && range) {
    const lines = text.split('\n');
    const above = leadIn(regulation.outline, lines, range.start, paragraph);
    text = [...above, ...lines.slice(range.start, range.end)].join('\n');
  }
  if (text.length <= LIMITS.requirement) return text;
  return `${text.slice(0, LIMITS.requirement - 1).replace(/[\ud800-\udbff]$/, '')}…`;
}
