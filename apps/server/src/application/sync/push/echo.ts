import { isDeepStrictEqual } from 'node:util';

/** Whether the stored record says anything that the payload did not, beyond its rev. */
export function differsFrom(payload: object, record: object, userId: string): boolean {
  const sent: Record<string, unknown> = { ...payload };
  return Object.entries(record).some(([field, value]) => {
    if (field === 'rev' || value === sent[field]) return false;
    if (!(field in sent)) return field !== 'id' && !(field === 'authorId' && value === userId);
    return !isDeepStrictEqual(value, sent[field]);
  });
}
