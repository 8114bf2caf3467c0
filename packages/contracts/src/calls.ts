import type {
  AuditPackage,
  PackageQuery,
  PhotoQuery,
  PhotoReply,
  PullQuery,
  PullReply,
  PushReply,
  PushRequest,
  SessionReply,
  SignInRequest,
  SubmitReply,
  SubmitRequest,
} from './wire.ts';

/** No usable answer came back, so the server may or may not have acted. */
export class LinkFailure extends Error {
  readonly kind: 'unreachable' | 'timeout' | 'bad_reply';

  constructor(kind: LinkFailure['kind']) {
    super(
      {
        unreachable: 'The server could not be reached.',
        timeout: 'The server took too long to answer.',
        bad_reply: 'Something other than the server answered, such as a Wi-Fi login page.',
      }[kind],
    );
    this.name = 'LinkFailure';
    this.kind = kind;
  }
}

/** The server as the app calls it. A call fails with a `Refusal` or a `LinkFailure`. */
export type ServerCalls = Readonly<{
  signIn(request: SignInRequest): Promise<SessionReply>;
  refresh(refreshToken: string): Promise<SessionReply>;
  signOut(token: string): Promise<void>;
  pull(token: string, query: PullQuery): Promise<PullReply>;
  push(token: string, request: PushRequest): Promise<PushReply>;
  auditPackage(
    token: string,
    auditId: string,
    query: PackageQuery,
    onProgress?: (bytes: number) => void,
  ): Promise<AuditPackage>;
  uploadPhoto(token: string, query: PhotoQuery, jpeg: Uint8Array): Promise<PhotoReply>;
  downloadPhoto(token: string, photoId: string): Promise<Uint8Array>;
  submit(token: string, auditId: string, request: SubmitRequest): Promise<SubmitReply>;
}>;
