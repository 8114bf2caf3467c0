import type { Citation } from '@audit/contracts';

import { citationOf, paragraphAt, paragraphRange } from './citations.ts';
import type { Resolver } from './resolver.ts';
import type { Citable } from './shelf.ts';
import type { Span } from './textMatches.ts';

export type ReferenceLink = Span & Readonly<{ citation: Citation }>;

const PATH = '(?:\\([A-Za-z0-9]{1,5}\\))';
const NUMBER = '\\d{1,5}(?:[.-]\\d{1,5}){0,8}[A-Z]?\\b';
const LEAD =
  '(?:§§?\\s?|\\b(?:[Ss]ub-?)?(?:[Ss]ection|[Pp]aragraph|[Rr]egulation|[Cc]lause|[Pp]oint|[Rr]ule)s?\\s)';
/** References that say by their own shape what they are: 14 CFR 43.9, ADR.OR.D.005, III/19, ISM 10.3. */
const SPELT_OUT = [
  `\\d{1,2}\\sCFR\\s(?:§\\s?)?${NUMBER}`,
  `(?:[A-Z]{2,3}\\d{0,2}\\s)?(?:\\d{2,3}\\.|[A-Z]{1,5}[./])(?:[A-Z]{1,6}\\.){0,4}${NUMBER}`,
  `[IVX]{1,4}-\\d/${NUMBER}`,
  `[A-Z][A-Z-]{1,7}\\s(?:\\d{4,5}(?::\\d{4})?\\s)?${NUMBER}`,
].join('|');
const MENTION = new RegExp(
  `(${LEAD})?(?:\\b(${SPELT_OUT}|${NUMBER})(${PATH}{0,8})|(${PATH}{1,8}))`,
  'g',
);
const BARE = /^[\d.-]*[A-Z]?$/;
const JOINER = /^(?:,|,?\s(?:and|or|to|through))\s$/;
const OF = /^,?\sof\s$/;
const OF_ELSEWHERE = /^,?\sof\s(?!th(?:is|ese)\b)/;

type Mention = Span & Readonly<{ name: string; path: string }>;

/** Mentions in runs such as "§§ 1.1, 1.2 and 1.4", where the first one's lead serves them all. */
function runsOf(text: string): Mention[][] {
  const runs: Mention[][] = [];
  for (const match of text.matchAll(MENTION)) {
    const [all, lead, name = '', ownPath, barePath] = match;
    const start = match.index;
    const mention = { start, end: start + all.length, name, path: ownPath ?? barePath ?? '' };
    const run = runs.at(-1);
    const last = run?.at(-1);
    const continues = !lead && last && JOINER.test(text.slice(last.end, start));
    // "sections 1.1 and 30 days" has one section, so a run keeps to one shape of number.
    if (continues && (!name || name.includes('.') === last.name.includes('.'))) {
      run?.push({ ...mention, name: name || last.name });
    } else if (lead || !BARE.test(name)) runs.push([mention]);
  }
  return runs;
}

/** The references in one line of a regulation that lead to something loaded, its own document first. */
export function referenceLinks(
  text: string,
  line: number,
  regulation: Citable,
  resolver: Resolver,
): ReferenceLink[] {
  const ownPrefix = regulation.reference.replace(/\S+$/, '');

  function named(name: string, path: string): Citation | null {
    const isBare = BARE.test(name);
    const found = (isBare ? [ownPrefix + name, name] : [name]).map((spelling) =>
      resolver
        .candidates(spelling + path, regulation.standardId)
        .flatMap((outcome) => (outcome.status === 'resolved' ? outcome : [])),
    );
    const own = found.flat().find((hit) => hit.regulation.documentId === regulation.documentId);
    // A bare number leaves its document only under this one's own prefix, such as "14 CFR".
    const [only, ...others] = isBare && !ownPrefix ? [] : (found[0] ?? []);
    return (own ?? (others.length === 0 ? only : undefined))?.citation ?? null;
  }

  /** A paragraph alone is looked for from the top, then inside each paragraph around this line. */
  function relative(path: string): Citation | null {
    const steps = paragraphAt(regulation, line)?.match(/\([^)]*\)|\.\w+/g) ?? [];
    const paths = ['', ...steps].map((_, depth) => steps.slice(0, depth).join('') + path);
    const paragraph = paths.find((candidate) => paragraphRange(regulation, candidate));
    return paragraph ? citationOf(regulation, paragraph) : null;
  }

  const runs = runsOf(text);
  return runs.flatMap((run, at) => {
    const end = run.at(-1)?.end ?? 0;
    const next = runs[at + 1]?.[0];
    const owner = next && OF.test(text.slice(end, next.start)) ? next : null;
    const isElsewhere = OF_ELSEWHERE.test(text.slice(end, end + 12));
    return run.flatMap(({ start, end: mentionEnd, name, path }) => {
      let citation: Citation | null;
      if (name)
        citation = isElsewhere && !/[A-Z]{2}|\.[A-Z]\./.test(name) ? null : named(name, path);
      else if (owner?.name) citation = named(owner.name, owner.path + path);
      else citation = isElsewhere && !owner ? null : relative((owner?.path ?? '') + path);
      return citation ? { start, end: mentionEnd, citation } : [];
    });
  });
}
