import { hash } from 'node:crypto';

export function digest(...parts: string[]): string {
  return hash('sha256', JSON.stringify(parts), 'hex');
}

/**
 * A user on one device. Writers sort as their device ids do, which breaks ties in time, and the user
 * is part of it, so nobody can pose as another's device.
 */
export function writerOf(userId: string, deviceId: string): string {
  return `${deviceId} ${digest(userId).slice(0, 12)}`;
}
