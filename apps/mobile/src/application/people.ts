import { serverCopies } from '../db/repositories/records.ts';
import type { Reader } from './workspace.ts';

export type NameOf = (userId: string) => string;

export async function namesIn(db: Reader, orgId: string): Promise<NameOf> {
  const colleagues = await serverCopies(db, 'colleague', orgId);
  const names = new Map(colleagues.map(({ userId, displayName }) => [userId, displayName]));
  return (userId) => names.get(userId) ?? 'A colleague';
}
