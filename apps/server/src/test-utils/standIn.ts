import {
  checked,
  LinkFailure,
  PackageQuery,
  PhotoQuery,
  PullQuery,
  PushRequest,
  Refusal,
  SignInRequest,
  SubmitRequest,
  type Entity,
  type ServerCalls,
} from '@audit/contracts';
import Sqlite from 'better-sqlite3';
import { randomUUID } from 'node:crypto';

import { authenticate, refresh, signIn, signOut } from '../application/auth/sessions.ts';
import { createServer, openDatabase, type Server } from '../application/server.ts';
import { auditPackage } from '../application/sync/auditPackage.ts';
import { downloadPhoto, uploadPhoto } from '../application/sync/photos.ts';
import { pull } from '../application/sync/pull.ts';
import { push } from '../application/sync/push/push.ts';
import { submit } from '../application/sync/submit.ts';
import { setEpoch } from '../db/repositories/organisations.ts';
import { recordsWhere } from '../db/repositories/records.ts';

export type CallName = keyof ServerCalls;
export type Call = Readonly<{ name: CallName; args: readonly unknown[] }>;

/** `lost_reply` lets the server act first; the others keep the call from reaching it. */
export type Fault = 'unreachable' | 'timeout' | 'lost_reply' | 'login_page' | Refusal;

/** Sees each call. It may wait, and it returns the fault that befalls the call, if any. */
export type Interceptor = (call: Call) => Fault | void | Promise<Fault | void>;

export type StandIn = Awaited<ReturnType<typeof createStandIn>>;
export type StandInOptions = Partial<Pick<Server, 'now' | 'pageSize'>> & { snapshot?: Buffer };

export const CHEAP_PASSWORDS = { memoryCost: 8, timeCost: 1 };

function overTheWire<Value>(value: Value): Value {
  return value === undefined || value instanceof Uint8Array
    ? value
    : JSON.parse(JSON.stringify(value));
}

/** The server's own use cases behind the app's calls, with nothing of HTTP in between. */
export function directCalls(server: () => Server): ServerCalls {
  const caller = (token: string) => authenticate(server(), token);
  const userOf = async (token: string) => (await caller(token)).userId;
  return {
    signIn: async (request) =>
      signIn(server(), checked(SignInRequest, request, 'body'), 'stand-in'),
    refresh: (token) => refresh(server(), token),
    signOut: async (token) => signOut(server(), await caller(token)),
    pull: async (token, query) =>
      JSON.parse(await pull(server(), await caller(token), checked(PullQuery, query, 'query'))),
    push: async (token, request) =>
      push(server(), await userOf(token), checked(PushRequest, request, 'body')),
    auditPackage: async (token, id, query) =>
      JSON.parse(
        await auditPackage(
          server(),
          await userOf(token),
          id,
          checked(PackageQuery, query, 'query'),
        ),
      ),
    uploadPhoto: async (token, query, jpeg) =>
      uploadPhoto(server(), await userOf(token), checked(PhotoQuery, query, 'query'), jpeg),
    downloadPhoto: async (token, id) =>
      new Uint8Array(await downloadPhoto(server(), await userOf(token), id)),
    submit: async (token, id, request) =>
      submit(server(), await userOf(token), id, checked(SubmitRequest, request, 'body')),
  };
}

/** An in-memory server that can be told to fail, delay, refuse or drop a reply. */
export async function createStandIn({ snapshot, ...options }: StandInOptions = {}) {
  let sqlite = new Sqlite(snapshot ?? ':memory:');
  const serverOver = async (database: Sqlite.Database) =>
    createServer(await openDatabase({ sqlite: database }), {
      passwordCost: CHEAP_PASSWORDS,
      ...options,
    });
  let server = await serverOver(sqlite);
  const direct = directCalls(() => server);
  const interceptors = new Set<Interceptor>();
  const log: Call[] = [];

  async function perform(call: Call, own?: Interceptor): Promise<unknown> {
    log.push(call);
    let fault = await own?.(call);
    for (const interceptor of [...interceptors]) fault ??= await interceptor(call);
    if (fault instanceof Refusal) throw fault;
    if (fault === 'unreachable' || fault === 'timeout') throw new LinkFailure(fault);
    if (fault === 'login_page')
      return call.name === 'downloadPhoto' ? Buffer.from('<html>') : undefined;
    const reply = (direct[call.name] as (...args: unknown[]) => Promise<unknown>)(...call.args);
    if (fault !== 'lost_reply') return overTheWire(await reply);
    await reply.catch((error: unknown) => {
      if (!(error instanceof Refusal)) throw error;
    });
    throw new LinkFailure('timeout');
  }

  function intercept(interceptor: Interceptor): () => void {
    interceptors.add(interceptor);
    return () => void interceptors.delete(interceptor);
  }

  return {
    log,
    intercept,
    get server() {
      return server;
    },
    /** One device's line to the server, with faults of its own. */
    connect(own?: Interceptor): ServerCalls {
      const entries = Object.keys(direct).map((name) => [
        name,
        (...args: unknown[]) => {
          const sent = args.filter((arg) => typeof arg !== 'function').map(overTheWire);
          return perform({ name: name as CallName, args: sent }, own);
        },
      ]);
      return Object.fromEntries(entries);
    },
    failNext(name: CallName, fault: Fault, times = 1): void {
      let left = times;
      intercept((call) => (call.name === name && left-- > 0 ? fault : undefined));
    },
    /** Holds the next such call until `release`; `arrived` resolves when it is being held. */
    holdNext(name: CallName) {
      const [arrival, release] = [Promise.withResolvers<void>(), Promise.withResolvers<void>()];
      const stop = intercept((call) => {
        if (call.name !== name) return undefined;
        stop();
        arrival.resolve();
        return release.promise;
      });
      return { arrived: arrival.promise, release: release.resolve };
    },
    records: <Kind extends Entity>(entity: Kind, auditId?: string) =>
      recordsWhere(server.db, entity, { auditId }),
    /** Waits its turn on the connection, so that it holds no half of a transaction. */
    snapshot: () => server.db.connection().execute(async () => sqlite.serialize()),
    async restore(backup: Buffer): Promise<void> {
      const database = new Sqlite(backup);
      const restored = await serverOver(database);
      await setEpoch(restored.db, randomUUID());
      [sqlite, server] = [database, restored];
    },
    close: () => server.db.destroy(),
  };
}
