import { LIMITS, Refusal } from '@audit/contracts';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

const megabytes = (bytes: number): string => `${bytes / 1024 / 1024} MB`;

function refusalFor(error: FastifyError | Refusal, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  const { statusCode = 500, message } = error;
  if (statusCode === 413) {
    const isPhoto = request.routeOptions.url === '/photos';
    const limit = isPhoto
      ? `A photo can be at most ${megabytes(LIMITS.photoBytes)}`
      : `A body can be at most ${megabytes(LIMITS.jsonBodyBytes)} once unpacked`;
    return new Refusal('too_large', `${limit}.`);
  }
  if (statusCode === 415) return new Refusal('unsupported_type');
  if (statusCode === 404) return new Refusal('not_found');
  if (statusCode < 500) return new Refusal('malformed', message);
  // A database error's other fields can quote the row, and with it an auditor's text.
  request.log.error({ code: error.code, stack: error.stack }, 'request failed');
  return new Refusal('server_fault');
}

export function sendFailure(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, code, message, extra } = refusalFor(error, request);
  if (code === 'too_many_attempts') reply.header('retry-after', LIMITS.failedSignInWindowMs / 1000);
  // Fastify would hang up on a body that is still arriving, and its sender would see a broken
  // connection in place of this reply. A packed body is still cut off, so that none is unpacked.
  if (status === 413 && !request.headers['content-encoding']) reply.removeHeader('connection');
  reply
    .code(status)
    .type('application/json')
    .send({ ...extra, error: { code, message } });
}
