export * from './citations.ts';
export * from './dueDays.ts';
export * from './folding.ts';
export * from './links.ts';
export * from './ordering.ts';
export {
  preferredFirst,
  recogniseReference,
  referenceKey,
  splitReferences,
  type Reading,
} from './readings.ts';
export * from './resolver.ts';
export * from './search.ts';
export type { Citable } from './shelf.ts';
export type { SearchPreview } from './snippets.ts';
export * from './standards.ts';
export { findMatches, type Span } from './textMatches.ts';
