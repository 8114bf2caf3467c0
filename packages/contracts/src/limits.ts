const MEGABYTE = 1024 * 1024;

export const LIMITS = {
  titleMin: 3,
  title: 150,
  description: 4000,
  evidence: 4000,
  requirement: 20_000,
  comment: 2000,
  notes: 4000,
  caption: 200,
  label: 150,
  photosPerRecord: 10,
  citationsPerRecord: 20,
  changesPerPush: 1000,
  jsonBodyBytes: 16 * MEGABYTE,
  photoBytes: 10 * MEGABYTE,
  checklistItems: 20_000,
  importFileBytes: 300 * MEGABYTE,
  failedSignIns: 10,
  failedSignInWindowMs: 15 * 60_000,
} as const;
