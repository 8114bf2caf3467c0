import {
  ErrorReply,
  isRefusalCode,
  LinkFailure,
  matches,
  photoPath,
  Refusal,
  type ServerCalls,
} from '@audit/contracts';
import { strFromU8 } from 'fflate';

import type { HttpRequest, HttpResponse, SendHttp } from './ports.ts';

export const SIGN_IN_DEADLINE_MS = 10_000;
/** Long enough for a satellite link to drain what the system has already buffered. */
const STALL_MS = 60_000;
/** Below this, gzip saves less than a packet. */
const GZIP_FROM_CHARACTERS = 1024;

type Call = Partial<Pick<HttpRequest, 'deadlineMs' | 'expect' | 'onProgress'>> &
  Readonly<{
    token?: string;
    query?: Readonly<Record<string, string | undefined>>;
    json?: unknown;
    jpeg?: Uint8Array;
  }>;

function parsed({ body }: HttpResponse): unknown {
  try {
    return JSON.parse(typeof body === 'string' ? body : strFromU8(body));
  } catch {
    return undefined;
  }
}

/** Only the server's own error body is a refusal. A proxy can still say "too large" or "down". */
function failureOf(response: HttpResponse): Refusal | LinkFailure {
  const reply = parsed(response);
  if (matches(ErrorReply, reply) && isRefusalCode(reply.error.code)) {
    const { error, ...extra } = reply;
    return new Refusal(reply.error.code, error.message, extra);
  }
  if (response.status === 413) return new Refusal('too_large');
  if (response.status >= 500) return new Refusal('server_fault', 'The server is not available.');
  return new LinkFailure('bad_reply');
}

function content({ json, jpeg }: Call): Pick<HttpRequest, 'headers' | 'body' | 'gzip'> {
  if (jpeg) return { headers: { 'content-type': 'image/jpeg' }, body: jpeg };
  if (json === undefined) return { headers: {} };
  const text = JSON.stringify(json);
  const gzip = text.length >= GZIP_FROM_CHARACTERS;
  return { headers: { 'content-type': 'application/json' }, body: text, gzip };
}

/** The server's calls over HTTP. Replies are as they came: `link.ts` holds them to their schemas. */
export function httpCalls(serverUrl: string, sendHttp: SendHttp): ServerCalls {
  async function send(method: 'GET' | 'POST', path: string, call: Call): Promise<HttpResponse> {
    const { token, query = {}, expect = 'text', deadlineMs, onProgress } = call;
    const search = Object.entries(query)
      .flatMap(([name, value]) => (value ? [`${name}=${encodeURIComponent(value)}`] : []))
      .join('&');
    const { headers, ...body } = content(call);
    const response = await sendHttp({
      method,
      url: `${serverUrl}${path}${search && '?'}${search}`,
      headers: token ? { ...headers, authorization: `Bearer ${token}` } : headers,
      ...body,
      expect,
      stallMs: STALL_MS,
      deadlineMs,
      onProgress,
    });
    if (response.status >= 300) throw failureOf(response);
    return response;
  }

  async function ask<Reply>(method: 'GET' | 'POST', path: string, call: Call): Promise<Reply> {
    return parsed(await send(method, path, call)) as Reply;
  }

  const auditPath = (auditId: string): string => `/audits/${encodeURIComponent(auditId)}`;

  return {
    signIn: (json) => ask('POST', '/auth/sign-in', { json, deadlineMs: SIGN_IN_DEADLINE_MS }),
    refresh: (refreshToken) => ask('POST', '/auth/refresh', { json: { refreshToken } }),
    signOut: (token) =>
      ask('POST', '/auth/sign-out', { token, json: {}, deadlineMs: SIGN_IN_DEADLINE_MS }),
    pull: (token, query) => ask('GET', '/sync/pull', { token, query }),
    push: (token, json) => ask('POST', '/sync/push', { token, json }),
    auditPackage: (token, auditId, query, onProgress) =>
      ask('GET', `${auditPath(auditId)}/package`, { token, query, onProgress }),
    uploadPhoto: (token, query, jpeg) => ask('POST', '/photos', { token, query, jpeg }),
    downloadPhoto: async (token, photoId) =>
      (await send('GET', photoPath(photoId), { token, expect: 'bytes' })).body as Uint8Array,
    submit: (token, auditId, json) => ask('POST', `${auditPath(auditId)}/submit`, { token, json }),
  };
}
