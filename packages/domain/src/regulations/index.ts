export * from './citations.ts';
export * from './dueDays.ts';
export * from './folding.ts';
export * from './ordering.ts';
export { recogniseReference, referenceKey, splitReferences, type Reading } from './readings.ts';
export * from './resolver.ts';
export type { Citable } from './shelf.ts';
export * from './standards.ts';
