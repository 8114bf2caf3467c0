import { LIMITS, Refusal, type SessionReply, type SignInRequest } from '@audit/contracts';
import { hash, verify } from '@node-rs/argon2';
import { randomBytes, randomUUID } from 'node:crypto';

import {
  countSignInAttempt,
  findAccount,
  forgetSignInAttempts,
  type AccountRow,
} from '../../db/repositories/accounts.ts';
import { organisationRows, withoutClock } from '../../db/repositories/organisations.ts';
import {
  deleteExpiredSessions,
  deleteSessions,
  findSession,
  insertSession,
  retirePredecessor,
  type SessionRow,
} from '../../db/repositories/sessions.ts';
import { createTurns } from '../../db/turns.ts';
import { permissionsOf } from '../access.ts';
import { digest } from '../digest.ts';
import type { Server } from '../server.ts';
import { normalEmail } from './passwords.ts';

const SESSION_MS = 30 * 60_000;
/** Longer than a voyage, and renewed by every refresh. */
const REFRESH_MS = 90 * 24 * 60 * 60_000;

export type Caller = Readonly<{ userId: string; family: string; lastSyncedAt: number | null }>;

async function startSession(
  server: Server,
  account: AccountRow,
  parent?: SessionRow,
): Promise<SessionReply> {
  const { db } = server;
  const sessionToken = randomBytes(32).toString('base64url');
  const refreshToken = randomBytes(32).toString('base64url');
  const id = randomUUID();
  const session = {
    id,
    family: parent?.family ?? id,
    parent_id: parent?.id ?? null,
    user_id: account.id,
    token_hash: digest(sessionToken),
    refresh_hash: digest(refreshToken),
    expires_at: server.now() + SESSION_MS,
    refresh_expires_at: server.now() + REFRESH_MS,
  };
  if (!(await insertSession(db, session, account.password_hash))) {
    throw new Refusal(parent ? 'refresh_refused' : 'wrong_credentials');
  }
  const permissions = await permissionsOf(db, account.id);
  const orgIds = permissions.map(({ orgId }) => orgId);
  const roles = [permissions.some(({ canClose }) => canClose) ? 'lead_auditor' : 'auditor'];
  return {
    sessionToken,
    refreshToken,
    profile: {
      id: account.id,
      email: account.email,
      displayName: account.display_name,
      roles,
      orgIds,
    },
    permissions,
    organisations: (await organisationRows(db, orgIds)).map(withoutClock),
  };
}

function mayEnter<Row extends Pick<AccountRow, 'demo'>>(server: Server, row?: Row): row is Row {
  return row !== undefined && (server.demo || !row.demo);
}

/** An unknown account costs the same time and counts the same attempts as a wrong password. */
async function attemptSignIn(
  server: Server,
  { email, password }: SignInRequest,
  key: string,
): Promise<SessionReply> {
  const { db } = server;
  const attempts = await countSignInAttempt(db, key, server.now(), LIMITS.failedSignInWindowMs);
  if (attempts > LIMITS.failedSignIns) throw new Refusal('too_many_attempts');
  const account = email.includes('\0') ? undefined : await findAccount(db, 'email', email);
  if (!mayEnter(server, account)) {
    await hash(password, server.passwordCost);
    throw new Refusal('wrong_credentials');
  }
  if (!(await verify(account.password_hash, password))) throw new Refusal('wrong_credentials');
  await forgetSignInAttempts(db, key);
  await deleteExpiredSessions(db, server.now());
  return startSession(server, account);
}

const inTurn = createTurns();

/**
 * An attempt is counted before its password is checked, so that parallel guesses cannot pass the
 * limit. They take turns, or right passwords that arrive together would count as failures.
 */
export function signIn(
  server: Server,
  request: SignInRequest,
  address: string,
): Promise<SessionReply> {
  const email = normalEmail(request.email);
  const key = digest(email, address);
  return inTurn(key, () => attemptSignIn(server, { ...request, email }, key));
}

/** The token keeps working until its successor has been used, so a lost reply signs nobody out. */
export async function refresh(server: Server, refreshToken: string): Promise<SessionReply> {
  const session = await findSession(server.db, 'refresh_hash', digest(refreshToken));
  const account = session && (await findAccount(server.db, 'id', session.user_id));
  if (!session || !mayEnter(server, account) || session.refresh_expires_at <= server.now()) {
    throw new Refusal('refresh_refused');
  }
  await retirePredecessor(server.db, session);
  return startSession(server, { ...account, password_hash: session.password_hash }, session);
}

export async function authenticate(server: Server, token: string): Promise<Caller> {
  const session = await findSession(server.db, 'token_hash', digest(token));
  if (!mayEnter(server, session) || session.expires_at <= server.now()) {
    throw new Refusal('session_expired');
  }
  await retirePredecessor(server.db, session);
  return { userId: session.user_id, family: session.family, lastSyncedAt: session.last_synced_at };
}

export function signOut(server: Server, caller: Caller): Promise<void> {
  return deleteSessions(server.db, 'family', caller.family);
}
