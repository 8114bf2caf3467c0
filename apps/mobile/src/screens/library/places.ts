import { findMatches, type SearchPreview } from '@audit/domain';

/** Where in a regulation the viewer opens. */
export type RegulationPlace = Readonly<{
  regulationId: string;
  paragraph?: string | null;
  /** What a search found there: the words to mark, and the line that its snippet was from. */
  found?: Readonly<{ words: string; line: number }>;
}>;

/** The viewer marks the whole query where it stands together, or else the longest of its words. */
export function placeOfHit(
  regulationId: string,
  { citation, line, snippet, marks }: SearchPreview,
  query: string,
): RegulationPlace {
  const place = { regulationId, paragraph: citation.paragraph };
  const [longest] = [...marks].sort((a, b) => b.end - b.start - (a.end - a.start));
  if (!longest) return place;
  const { start, end } = findMatches(snippet, query)[0] ?? longest;
  return { ...place, found: { words: snippet.slice(start, end), line } };
}
