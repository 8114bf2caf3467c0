export { readChecklist } from './checklist.ts';
export type { ReadOptions } from './files/source.ts';
export { readRegulations } from './regulations.ts';
export { readStandards } from './standards.ts';
export { readTaxonomy } from './taxonomy.ts';
