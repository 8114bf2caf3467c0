export * from './dueDays.ts';
export * from './standards.ts';
