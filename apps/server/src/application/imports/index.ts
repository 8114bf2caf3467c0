export { importChecklist } from './checklists.ts';
export { generateChecklist } from './generate.ts';
export type { ImportResult } from './plan.ts';
export { importRegulations } from './regulations.ts';
export { importStandards } from './standards.ts';
export { importTaxonomy } from './taxonomy.ts';
