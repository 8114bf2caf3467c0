import type { OutlineEntry, Regulation } from '@audit/contracts';

import { markersOf, NUMBERED } from './markers.ts';
import { nest, type Level, type MarkedLine, type Nesting } from './nesting.ts';

/** One line of a regulation, as a reader found it. */
export type Block = Readonly<{
  text: string;
  kind?: OutlineEntry['kind'];
  /** How far the file itself indents it, if it says. */
  indent?: number;
  /** Quoted matter, whose markers are not the regulation's own. */
  isQuoted?: boolean;
  hasItalicMarker?: boolean;
  /** It opens with a term in italics. */
  isTerm?: boolean;
}>;

const DEFINES = /^.{1,120}?\b(?:means|has the (?:same )?meaning|is defined as)\b/;
const BULLET = /^[•·▪◦—–-] /;

function markedLines(blocks: readonly Block[]): Map<number, MarkedLine> {
  const markers = blocks.map(({ text, kind, isQuoted, hasItalicMarker }) =>
    isQuoted || (kind && kind !== 'heading') ? [] : markersOf(text, hasItalicMarker),
  );
  const defines = blocks.map(
    ({ text, kind, isTerm }, at) => !kind && !markers[at]?.length && (isTerm || DEFINES.test(text)),
  );
  const isGlossary = defines.filter(Boolean).length > 1;
  const lines = new Map<number, MarkedLine>();
  let after: MarkedLine['after'] = 'marker';
  for (const [at, { kind, indent }] of blocks.entries()) {
    if (markers[at]?.length) {
      lines.set(at, { markers: markers[at], indent, after });
      after = 'marker';
    } else if (isGlossary && defines[at]) after = 'definition';
    else if (kind === 'heading' || (!kind && after === 'marker')) after = 'text';
  }
  return lines;
}

/** A definition's list stands one step in from its term, even at the top. */
function depthAt(levels: readonly Level[], at: number): number {
  return at + (levels[0]?.isLocal ? 1 : 0);
}

function pathWriter(
  nestings: readonly Nesting[],
  reference: string,
): (levels: readonly Level[]) => string {
  const hasDots = nestings.some(({ levels }) => levels.some(({ marker }) => marker.isDotted));
  const marked = nestings.filter(({ from }) => from !== null);
  // Under "ISM 1.2", the line "1.2.3 ..." is the paragraph ".3".
  const own = /(?:^|[ §])(\d+(?:\.\d+)*)$/.exec(reference)?.[1]?.split('.') ?? [];
  const repeatsOwn = marked.every(({ levels }) =>
    own.every((label, at) => levels[at]?.marker.isDotted && levels[at].marker.label === label),
  );
  return (levels) =>
    levels
      .slice(repeatsOwn ? own.length : 0)
      .map(({ style, marker }) =>
        marker.isDotted || (hasDots && style === NUMBERED)
          ? `.${marker.label}`
          : `(${marker.label})`,
      )
      .join('');
}

/** Text after the last of a list goes back to the list's parent, unless the line before leads into it. */
function depthAfter(open: Nesting, next: Nesting | undefined, lastText: string): number {
  const top = open.levels.length - 1;
  if (top < 0) return 0;
  const local = open.levels.findIndex((level) => level.isLocal);
  const goesOn =
    next?.levels[top]?.style === open.levels[top]?.style && (next?.levels[top]?.length ?? 0) > 1;
  if (goesOn || /[:—–]$/.test(lastText)) return depthAt(open.levels, top);
  if (local >= 0) return Math.max(local - 1, 0);
  return next?.levels[top] === open.levels[top] ? top : Math.max(top - 1, 0);
}

/** Gives each line its depth, and each that opens a paragraph the path that cites it. */
export function outlined(
  allBlocks: readonly Block[],
  reference = '',
): Pick<Regulation, 'text' | 'outline'> {
  const blocks = allBlocks.filter(({ text }) => text.trim());
  const lines = markedLines(blocks);
  const nestings = nest([...lines.values()]);
  const pathOf = pathWriter(nestings, reference);
  const cited = new Set<string>();
  let open: Nesting = { levels: [], from: null };
  let [upcoming, depth, followsMarker, repeatedAt] = [0, 0, false, Infinity];

  const outline = blocks.map(({ text, kind, indent, isQuoted }, at): OutlineEntry => {
    const nesting = lines.has(at) ? nestings[upcoming++] : undefined;
    const entry = kind ? { kind } : {};
    if (nesting && nesting.from !== null) {
      const { levels, from } = nesting;
      open = nesting;
      followsMarker = true;
      depth = depthAt(levels, levels.length - 1);
      const paragraph = levels.at(-1)?.isLocal ? '' : pathOf(levels);
      // A path names one place, so a repeat and all that is under it cannot be cited.
      if (from <= repeatedAt) repeatedAt = cited.has(paragraph) ? from : Infinity;
      const isCitable = paragraph && repeatedAt === Infinity && !cited.has(paragraph);
      if (isCitable) cited.add(paragraph);
      return { depth: depthAt(levels, from), ...entry, ...(isCitable ? { paragraph } : {}) };
    }
    if (BULLET.test(text) || isQuoted) return { depth: depth + 1, ...entry };
    if (indent !== undefined) depth = Math.min(indent, open.levels.length);
    else if (kind === 'heading') depth = 0;
    else if (!kind && followsMarker)
      depth = depthAfter(open, nestings[upcoming], blocks[at - 1]?.text ?? '');
    followsMarker &&= kind === 'note';
    return { depth, ...entry };
  });
  return { text: blocks.map(({ text }) => text).join('\n'), outline };
}

export function imagePlaceholder(description = ''): Block {
  return { kind: 'image', text: `[Image not shown${description ? `: ${description}` : ''}]` };
}
