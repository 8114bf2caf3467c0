import {
  AuditPackage,
  checked,
  HealthReply,
  Id,
  PackageQuery,
  PhotoQuery,
  PhotoReply,
  PullQuery,
  PullReply,
  PushReply,
  PushRequest,
  RefreshRequest,
  Refusal,
  SessionReply,
  SignInRequest,
  SubmitReply,
  SubmitRequest,
  WorkflowsQuery,
  WorkflowsReply,
} from '@audit/contracts';

import { refresh, signIn, signOut, type Caller } from '../application/auth/sessions.ts';
import { checkedEpoch } from '../application/access.ts';
import type { Server } from '../application/server.ts';
import { auditPackage } from '../application/sync/auditPackage.ts';
import { downloadPhoto, uploadPhoto } from '../application/sync/photos.ts';
import { pull } from '../application/sync/pull.ts';
import { push } from '../application/sync/push/push.ts';
import { listWorkflows, submit } from '../application/sync/submit.ts';

type Schema = Parameters<typeof checked>[0];

export type Incoming = Readonly<{ query: unknown; body: unknown; id: unknown; address: string }>;

type Described = Readonly<{
  method: 'GET' | 'POST';
  url: string;
  summary: string;
  query?: Schema;
  body?: Schema | 'jpeg';
  /** A handler may return JSON that is already text. With no reply, the status is 204. */
  reply?: Schema | 'jpeg';
}>;

/** An `open` route needs no session, and `handle` is for a signed-in caller. */
export type Route = Described &
  (
    | Readonly<{ open(server: Server, incoming: Incoming): Promise<unknown> }>
    | Readonly<{ handle(server: Server, incoming: Incoming, caller: Caller): Promise<unknown> }>
  );

export const ROUTES: readonly Route[] = [
  {
    method: 'GET',
    url: '/health',
    summary: 'Answers 200 when the server can read its database.',
    reply: HealthReply,
    open: (server) => checkedEpoch(server.db, undefined).then(() => ({ status: 'ok' })),
  },
  {
    method: 'POST',
    url: '/auth/sign-in',
    summary: 'Starts a session.',
    body: SignInRequest,
    reply: SessionReply,
    open: (server, { body, address }) =>
      signIn(server, checked(SignInRequest, body, 'body'), address),
  },
  {
    method: 'POST',
    url: '/auth/refresh',
    summary: 'Renews a session. The token works until its successor has been used.',
    body: RefreshRequest,
    reply: SessionReply,
    open: (server, { body }) => refresh(server, checked(RefreshRequest, body, 'body').refreshToken),
  },
  {
    method: 'POST',
    url: '/auth/sign-out',
    summary: 'Ends the session.',
    handle: (server, _incoming, caller) => signOut(server, caller),
  },
  {
    method: 'GET',
    url: '/sync/pull',
    summary: 'One page of the records that changed since the cursors.',
    query: PullQuery,
    reply: PullReply,
    handle: (server, { query }, caller) => pull(server, caller, checked(PullQuery, query, 'query')),
  },
  {
    method: 'POST',
    url: '/sync/push',
    summary: 'Applies changes in their order, each once.',
    body: PushRequest,
    reply: PushReply,
    handle: (server, { body }, { userId }) =>
      push(server, userId, checked(PushRequest, body, 'body')),
  },
  {
    method: 'GET',
    url: '/audits/:id/package',
    summary: "An audit's checklist, regulations and taxonomy. The first call pins their versions.",
    query: PackageQuery,
    reply: AuditPackage,
    handle: (server, { id, query }, { userId }) =>
      auditPackage(server, userId, checked(Id, id, 'id'), checked(PackageQuery, query, 'query')),
  },
  {
    method: 'POST',
    url: '/photos',
    summary: 'Stores a JPEG under its id, once.',
    query: PhotoQuery,
    body: 'jpeg',
    reply: PhotoReply,
    handle(server, { query, body }, { userId }) {
      if (!(body instanceof Uint8Array))
        throw new Refusal('unsupported_type', 'Send the photo as image/jpeg.');
      return uploadPhoto(server, userId, checked(PhotoQuery, query, 'query'), body);
    },
  },
  {
    method: 'GET',
    url: '/photos/:id',
    summary: "A photo, for its audit's team.",
    reply: 'jpeg',
    handle: (server, { id }, { userId }) => downloadPhoto(server, userId, checked(Id, id, 'id')),
  },
  {
    method: 'POST',
    url: '/audits/:id/submit',
    summary: 'Opens a workflow for each finding of a closed audit. A repeat returns the same ids.',
    body: SubmitRequest,
    reply: SubmitReply,
    handle: (server, { id, body }, { userId }) =>
      submit(server, userId, checked(Id, id, 'id'), checked(SubmitRequest, body ?? {}, 'body')),
  },
  {
    method: 'GET',
    url: '/workflows',
    summary: "An organisation's workflows, for a user who may submit there.",
    query: WorkflowsQuery,
    reply: WorkflowsReply,
    handle: (server, { query }, { userId }) =>
      listWorkflows(server, userId, checked(WorkflowsQuery, query, 'query').orgId),
  },
];
