import { hash } from 'node:crypto';

export function digest(...parts: string[]): string {
  return hash('sha256', JSON.stringify(parts), 'hex');
}

/** A user on one device. The user is part of it, so nobody can pose as another's device. */
export function writerOf(userId: string, deviceId: string): string {
  return digest(userId, deviceId).slice(0, 16);
}
