import {
  AuditPackage,
  isJpeg,
  LinkFailure,
  matches,
  PhotoReply,
  PullReply,
  PushReply,
  Refusal,
  SessionReply,
  SubmitReply,
  type RefusalCode,
  type ServerCalls,
} from '@audit/contracts';

export type Tokens = Pick<SessionReply, 'sessionToken' | 'refreshToken'>;

type Signed<Name extends keyof ServerCalls> = ServerCalls[Name] extends (
  token: string,
  ...rest: infer Rest
) => infer Reply
  ? (...rest: Rest) => Reply
  : never;

/** One user's calls: the session renews itself, and only a reply that passes its schema counts. */
export type Link = {
  readonly [Name in Exclude<keyof ServerCalls, 'signIn' | 'refresh'>]: Signed<Name>;
} & Readonly<{ renew(): Promise<void> }>;

export type SessionKeeper = Readonly<{
  keep(tokens: Tokens): Promise<void>;
  /** The server itself refused to renew the session. */
  onEnded(): Promise<void>;
}>;

export function isRefusal(error: unknown, ...codes: RefusalCode[]): error is Refusal {
  return error instanceof Refusal && codes.includes(error.code);
}

export async function verified<Reply>(
  schema: Parameters<typeof matches>[0],
  call: Promise<Reply>,
): Promise<Reply> {
  const reply = await call;
  if (!matches(schema, reply)) throw new LinkFailure('bad_reply');
  return reply;
}

export function createLink(calls: ServerCalls, first: Tokens, keeper: SessionKeeper): Link {
  let tokens = first;
  let renewal: Promise<void> | null = null;

  async function refresh(): Promise<void> {
    try {
      const { sessionToken, refreshToken } = await verified(
        SessionReply,
        calls.refresh(tokens.refreshToken),
      );
      // Stored before it is used: the old token works only until the new one has been.
      await keeper.keep({ sessionToken, refreshToken });
      tokens = { sessionToken, refreshToken };
    } catch (error) {
      if (error instanceof Refusal && error.status === 401) await keeper.onEnded();
      throw error;
    }
  }

  function renew(): Promise<void> {
    renewal ??= refresh().finally(() => (renewal = null));
    return renewal;
  }

  async function signed<Reply>(call: (token: string) => Promise<Reply>): Promise<Reply> {
    const used = tokens;
    try {
      return await call(used.sessionToken);
    } catch (error) {
      if (!isRefusal(error, 'session_expired')) throw error;
      if (tokens === used) await renew();
      return call(tokens.sessionToken);
    }
  }

  return {
    renew,
    signOut: () => signed((token) => calls.signOut(token)),
    pull: (query) => signed((token) => verified(PullReply, calls.pull(token, query))),
    async push(request) {
      const reply = await signed((token) => verified(PushReply, calls.push(token, request)));
      if (request.changes.some((change, index) => reply.results[index]?.id !== change.id)) {
        throw new LinkFailure('bad_reply');
      }
      return reply;
    },
    auditPackage: (...rest) =>
      signed((token) => verified(AuditPackage, calls.auditPackage(token, ...rest))),
    uploadPhoto: (...rest) =>
      signed((token) => verified(PhotoReply, calls.uploadPhoto(token, ...rest))),
    async downloadPhoto(photoId) {
      const bytes = await signed((token) => calls.downloadPhoto(token, photoId));
      if (!isJpeg(bytes)) throw new LinkFailure('bad_reply');
      return bytes;
    },
    submit: (...rest) => signed((token) => verified(SubmitReply, calls.submit(token, ...rest))),
  };
}
