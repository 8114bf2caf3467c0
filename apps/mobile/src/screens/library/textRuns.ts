import type { Span } from '@audit/domain';

/** A stretch of text, and the span of each list that covers it. */
export type TextRun<Link> = Readonly<{ start: number; text: string; mark?: Span; link?: Link }>;

/** Cuts text wherever a mark or a link begins or ends. Each list is in order, with no overlaps. */
export function textRuns<Link extends Span>(
  text: string,
  marks: readonly Span[],
  links: readonly Link[],
): TextRun<Link>[] {
  const edges = [...marks, ...links].flatMap(({ start, end }) => [start, end]);
  const cuts = [...new Set([0, ...edges, text.length])].sort((a, b) => a - b);
  let [mark, link] = [0, 0];
  return cuts.slice(0, -1).map((start, at) => {
    while ((marks[mark]?.end ?? Infinity) <= start) mark++;
    while ((links[link]?.end ?? Infinity) <= start) link++;
    return {
      start,
      text: text.slice(start, cuts[at + 1]),
      mark: begun(marks[mark], start),
      link: begun(links[link], start),
    };
  });
}

function begun<Found extends Span>(span: Found | undefined, offset: number): Found | undefined {
  return span && span.start <= offset ? span : undefined;
}
