import { randomUUID } from 'node:crypto';

import type { Server } from '../application/server.ts';
import { createHttpApp, type HttpOptions } from '../http/app.ts';
import { afterThisTest, testServer } from './database.ts';
import { emailOf, PASSWORD, seedWorld, type TestUser } from './world.ts';

export const JPEG = Uint8Array.from([0xff, 0xd8, 0xff, 0xe0, 1, 2, 3, 0xff, 0xd9]);

export type Client = ReturnType<typeof clientOf>;

/** A client that knows only the documented HTTP calls. */
export function clientOf(url: string, token?: string, deviceId = 'device-1') {
  async function send(
    method: string,
    path: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ) {
    const raw = body === undefined || body instanceof Uint8Array || typeof body === 'string';
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: raw ? (body as string) : JSON.stringify(body),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      bytes,
      body: isJson ? JSON.parse(String(bytes)) : null,
    };
  }
  const post = (path: string, body?: unknown, headers?: Record<string, string>) =>
    send('POST', path, body, headers);
  return {
    token,
    send,
    post,
    get: (path: string) => send('GET', path),
    onDevice: (other: string) => clientOf(url, token, other),
    /** The results of a push that must itself succeed. */
    async push(...changes: unknown[]) {
      const { status, body } = await post('/sync/push', { deviceId, changes });
      if (status !== 200) throw new Error(`The push answered ${status}: ${JSON.stringify(body)}`);
      return body.results;
    },
    pull: async (query: Record<string, string> = {}) =>
      (await send('GET', `/sync/pull?${new URLSearchParams(query)}`)).body,
    upload: (id: string, auditId = 'hangar', jpeg: Uint8Array = JPEG) =>
      post(`/photos?id=${id}&auditId=${auditId}`, jpeg, { 'content-type': 'image/jpeg' }),
  };
}

export async function signedIn(url: string, user: TestUser): Promise<Client> {
  const { body } = await clientOf(url).post('/auth/sign-in', {
    email: emailOf(user),
    password: PASSWORD,
  });
  return clientOf(url, body.sessionToken);
}

type Options = Partial<Omit<Server, 'db'>> & { itemCount?: number; http?: HttpOptions };

/** The test world behind real HTTP on loopback, until the test ends. */
export async function servedWorld({ itemCount, http, ...options }: Options = {}) {
  const server = await testServer(options);
  await seedWorld(server, { itemCount });
  const app = await createHttpApp(server, http);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  afterThisTest(() => app.close());
  return { server, app, url, stranger: clientOf(url), as: (user: TestUser) => signedIn(url, user) };
}

export function aChange(entity: string, entityId: string, payload: unknown, rest: object = {}) {
  return { id: randomUUID(), entity, entityId, op: 'upsert', payload, baseRev: 0, ...rest };
}

export function answering(item: number, fields: Record<string, unknown> = {}, rest: object = {}) {
  const payload = {
    auditId: 'hangar',
    itemId: `item-${item}`,
    result: 'compliant',
    comment: '',
    photoIds: [],
    updatedAt: '2020-01-01T00:00:00.000Z',
    ...fields,
  };
  return aChange('answer', `${payload.auditId}:${payload.itemId}`, payload, rest);
}

/** With the specification's fields alone, and complete under the close rules. */
export function raising(id: string, fields: object = {}, rest: object = {}) {
  const payload = {
    id,
    auditId: 'hangar',
    title: 'Wrench overdue',
    level: 'level2',
    categoryId: 'mro-tooling',
    regulationId: 'mro-tools',
    ...fields,
  };
  return aChange('finding', id, payload, rest);
}

export function inspecting(id: string, fields: object = {}, rest: object = {}) {
  const at = '2020-01-01T00:00:00.000Z';
  const payload = {
    auditId: 'hangar',
    subject: 'Bay 2',
    kind: 'inspection',
    result: 'note',
    at,
    updatedAt: at,
    ...fields,
  };
  return aChange('inspection', id, payload, rest);
}

export const commanding = (action: string, userId?: string) =>
  aChange('audit', 'hangar', { action, userId });

export const deleting = (id: string, baseRev: number) =>
  aChange('finding', id, null, { op: 'delete', baseRev });
