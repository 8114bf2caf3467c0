import { fold } from './folding.ts';

/** A number keeps what is glued to it, since 19-1 is not 19.1 and 12A is not 12(a). */
const SEGMENT = /\d+(?:-\d+)*(?:[a-z](?![a-z\d]))?|[a-z\u00c0-\u1fff\u3040-\ud7ff]+/g;

/** Words that people put in or leave out at will. */
const FILLER =
  /\b(?:regulation|reg|subsection|section|sec|clause|cl|chapter|ch|paragraph|para|point|(?:^|[^.(a-z] ?)\bss?)(?=\.? ?\d)/g;

/** One line, with plain spaces and hyphens. */
export function tidy(reference: string): string {
  return reference
    .replace(/[‐-―−]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

export function segmentsOf(reference: string): string[] {
  return fold(reference).match(SEGMENT) ?? [];
}

/** The segments that tell references apart however carelessly they are typed. */
export function looseSegments(reference: string): string[] {
  const bare = fold(reference).replace(FILLER, (filler) =>
    /^[^a-z]/.test(filler) ? `${filler.charAt(0)} ` : ' ',
  );
  return bare.replace(/(^|\D)0+(?=\d)/g, '$1').match(SEGMENT) ?? [];
}

/** Opening letters run together, so that `orogen200` is `ORO.GEN.200`. */
export function looseKey(segments: readonly string[]): string {
  return segments.join('.').replace(/^[^\d]+/, (letters) => letters.replaceAll('.', ''));
}
