import { LIMITS, Refusal } from '@audit/contracts';
import fastifyCompress from '@fastify/compress';
import fastify, { type FastifyInstance, type FastifyRequest } from 'fastify';

import { authenticate, type Caller } from '../application/auth/sessions.ts';
import type { Server } from '../application/server.ts';
import { sendFailure } from './failures.ts';
import { ROUTES, type Route } from './routes.ts';
import { serveWebApp } from './webApp.ts';

export type HttpOptions = Readonly<{
  /** The app's web build. */
  webDir?: string;
  /** The addresses of the proxies whose X-Forwarded-For is believed, comma-separated. */
  trustProxy?: string;
  /** Gets a JSON line for each request: method, path, address and status, but no header or body. */
  log?: Readonly<{ write(line: string): unknown }>;
  /** `warn` leaves only faults in the log. */
  logLevel?: 'info' | 'warn';
}>;

function addRoute(app: FastifyInstance, server: Server, route: Route): void {
  const callers = new WeakMap<FastifyRequest, Caller>();
  app.route<{ Params: { id?: string } }>({
    method: route.method,
    url: route.url,
    bodyLimit: route.body === 'jpeg' ? LIMITS.photoBytes : LIMITS.jsonBodyBytes,
    // Before the body is read, so that a stranger cannot make the server hold one.
    async onRequest(request, reply) {
      reply.header('cache-control', 'no-store');
      if ('open' in route) return;
      const [, token = ''] = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '') ?? [];
      callers.set(request, await authenticate(server, token));
    },
    async handler(request, reply) {
      const incoming = {
        query: request.query,
        body: request.body,
        id: request.params.id,
        address: request.ip,
      };
      const result = await ('open' in route
        ? route.open(server, incoming)
        : route.handle(server, incoming, callers.get(request) as Caller));
      if (!route.reply) return reply.code(204).send();
      return reply
        .type(route.reply === 'jpeg' ? 'image/jpeg' : 'application/json; charset=utf-8')
        .send(result);
    },
  });
}

function addBodyParsers(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('remove', 'remove');
  app.removeAllContentTypeParsers();
  // Many clients name JSON on a call that has no body.
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => (text ? parseJson(request, text, done) : done(null, undefined)),
  );
  app.addContentTypeParser('image/jpeg', { parseAs: 'buffer' }, (_request, jpeg, done) =>
    done(null, jpeg),
  );
  // Others name a form, which is curl's and Python's default for a POST.
  app.addContentTypeParser<Buffer>('*', { parseAs: 'buffer' }, ({ is404 }, bytes, done) =>
    done(bytes.length > 0 && !is404 ? new Refusal('unsupported_type') : null, undefined),
  );
}

/** `close()` lets the requests under way finish. */
export async function createHttpApp(
  server: Server,
  options: HttpOptions = {},
): Promise<FastifyInstance> {
  const app = fastify({
    logger: options.log ? { stream: options.log, level: options.logLevel ?? 'info' } : false,
    trustProxy: options.trustProxy ?? false,
    frameworkErrors: sendFailure,
    // The longest id, with every character escaped.
    routerOptions: { maxParamLength: 2400 },
  });
  app.setErrorHandler(sendFailure);
  app.setNotFoundHandler(() => {
    throw new Refusal('not_found');
  });
  app.addHook(
    'onRequest',
    async (_request, reply) => void reply.header('x-content-type-options', 'nosniff'),
  );
  addBodyParsers(app);
  await app.register(fastifyCompress, {
    encodings: ['gzip'],
    requestEncodings: ['gzip'],
    zlibOptions: { level: 3, chunkSize: 128 * 1024 },
  });
  for (const route of ROUTES) addRoute(app, server, route);
  if (options.webDir) await serveWebApp(app, options.webDir);
  return app;
}
