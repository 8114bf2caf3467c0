import { isDeepStrictEqual } from 'node:util';

/** Whether the stored record says anything that the payload did not, beyond its rev. */
export function differsFrom(payload: object, record: object, userId: string): boolean {
  const sent = payload as Record<string, unknown>;
  const stored = record as Record<string, unknown>;
  return Object.keys(stored).some((field) => {
    const value = stored[field];
    if (field === 'rev' || value === sent[field]) return false;
    if (!(field in sent)) return field !== 'id' && !(field === 'authorId' && value === userId);
    return !isDeepStrictEqual(value, sent[field]);
  });
}
