export * from './fieldwork/index.ts';
export * from './regulations/index.ts';
