import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** Ajv compiles its checks with `Function`, and React Native's styles are inline. */
const CONTENT_SECURITY_POLICY = [
  "default-src 'self' blob: data:",
  "script-src 'self' 'unsafe-eval'",
  "style-src 'self' 'unsafe-inline'",
  'connect-src * blob: data:',
  "frame-ancestors 'none'",
].join('; ');

export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  await app.register(fastifyStatic, {
    root,
    cacheControl: false,
    setHeaders(reply, path) {
      const namedByContent = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/.test(path);
      reply.header(
        'cache-control',
        namedByContent ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
      reply.header('content-security-policy', CONTENT_SECURITY_POLICY);
    },
  });
}
