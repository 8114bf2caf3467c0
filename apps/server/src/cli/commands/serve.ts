import type { Command } from 'commander';
import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';

import type { Server } from '../../application/server.ts';
import type { Frame, Outcome } from '../frame.ts';
import { portNumber } from '../options.ts';
import { table } from '../terminal.ts';

type ServeOptions = Readonly<{
  port: number;
  host: string;
  web?: string;
  trustProxy?: string;
  logRequests?: boolean;
}>;

function webDirOf({ terminal, note }: Frame, chosen: string | undefined): string | undefined {
  const dir = resolve(chosen ?? terminal.webDir);
  if (existsSync(join(dir, 'index.html'))) return dir;
  if (chosen !== undefined) throw new Error(`${dir} holds no web build: it has no index.html.`);
  note('The app has not been built for the browser, so only the API is served.');
  return undefined;
}

async function serveUntilStopped(
  frame: Frame,
  server: Server,
  { port, host, web, trustProxy, logRequests }: ServeOptions,
  announce: (url: string) => Outcome,
): Promise<void> {
  const { createHttpApp } = await import('../../http/app.ts');
  const app = await createHttpApp(server, {
    webDir: webDirOf(frame, web),
    trustProxy,
    log: frame.terminal.stderr,
    logLevel: logRequests ? 'info' : 'warn',
  });
  try {
    const url = await app.listen({ port, host });
    const stopped = frame.terminal.stopRequested();
    frame.report(announce(url));
    await stopped;
  } finally {
    // A connection that is busy now would be kept alive after its reply, and hold up the exit.
    const sweep = setInterval(() => app.server.closeIdleConnections(), 100);
    await app.close().finally(() => clearInterval(sweep));
  }
}

export function addServeCommands(frame: Frame, program: Command): void {
  const servingCommand = (name: string, description: string): Command =>
    program
      .command(name)
      .description(description)
      .option('--port <n>', '0 takes any free port', portNumber, 8080)
      .option('--host <address>', 'the address to listen on', '127.0.0.1')
      .option('--web <dir>', "serve this web build of the app in place of the server's own")
      .option('--trust-proxy <addresses>', 'believe X-Forwarded-For from these, comma-separated')
      .option('--log-requests', 'log every request on standard error, and not only faults');

  servingCommand('serve', 'serve the API and the app').action((options: ServeOptions) =>
    frame.withServer(async (server) => {
      const { listUsers } = await import('../../application/operations/lists.ts');
      if ((await listUsers(server)).every(({ demo }) => demo)) {
        frame.note('Nobody can sign in yet. Add an account with "user add".');
      }
      await serveUntilStopped(frame, server, options, (url) => ({
        json: { url },
        text: `Serving at ${url}`,
      }));
    }),
  );

  servingCommand('demo', 'serve, with demo data and demo accounts').action(
    (options: ServeOptions) =>
      frame.withServer(async (server) => {
        const { seedDemo } = await import('../../demo/seed.ts');
        const { DEMO_ACCOUNTS, DEMO_PASSWORD: password } = await import('../../demo/accounts.ts');
        await seedDemo(server);
        const accounts = Object.values(DEMO_ACCOUNTS);
        const rows = accounts.map(({ email, about }) => ({
          'E-MAIL': email,
          PASSWORD: password,
          ROLE: about,
        }));
        await serveUntilStopped(frame, { ...server, demo: true }, options, (url) => ({
          json: { url, accounts: accounts.map(({ email, name }) => ({ email, name, password })) },
          text: `Serving the demo at ${url}\n\n${table(rows, '')}`,
        }));
      }),
  );
}
