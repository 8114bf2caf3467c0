import { Refusal } from '@audit/contracts';
import { hash } from '@node-rs/argon2';

import type { Server } from '../server.ts';

const SHORTEST_PASSWORD = 8;

export function hashPassword(server: Server, password: string): Promise<string> {
  if (password.length < SHORTEST_PASSWORD) {
    throw new Refusal('invalid', `A password needs at least ${SHORTEST_PASSWORD} characters.`);
  }
  return hash(password, server.passwordCost);
}

export function normalEmail(email: string): string {
  return email.trim().toLowerCase();
}
