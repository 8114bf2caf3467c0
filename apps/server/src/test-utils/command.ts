import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PassThrough, Readable } from 'node:stream';

import { runCommand } from '../cli/program.ts';
import type { Terminal } from '../cli/terminal.ts';
import { createHttpApp } from '../http/app.ts';
import { afterThisTest, testLocation, testServer, type TestLocation } from './database.ts';
import { clientOf, signedIn } from './httpClient.ts';
import { seedWorld, type TestUser } from './world.ts';

export function scratchDir(): string {
  const dir = mkdtempSync(join(tmpdir(), 'audit-files-'));
  afterThisTest(() => rmSync(dir, { recursive: true, force: true }));
  return dir;
}

/** `audit-server` in this process, on one database. A string of arguments is split at spaces. */
export function commandOn(location: TestLocation) {
  function start(args: string | string[], overrides: Partial<Terminal> = {}) {
    const output = { stdout: '', stderr: '' };
    const [stdout, stderr] = [new PassThrough(), new PassThrough()];
    stdout.on('data', (text) => (output.stdout += text));
    stderr.on('data', (text) => (output.stderr += text));
    const stop = Promise.withResolvers<void>();
    const words = typeof args === 'string' ? args.split(' ') : args;
    const ended = runCommand('url' in location ? words : ['--data', location.dataDir, ...words], {
      stdin: Readable.from([]),
      stdout,
      stderr,
      env: 'url' in location ? { DATABASE_URL: location.url } : {},
      webDir: join(tmpdir(), 'no-web-build'),
      stopRequested: () => stop.promise,
      ...overrides,
    }).then((code) => ({ code, ...output }));
    const printed = new Promise<string>((resolve) => stdout.once('data', resolve));
    return { ended, printed, stop: stop.resolve };
  }

  const run = (args: string | string[], input = '') =>
    start(args, { stdin: Readable.from([input]) }).ended;

  return {
    start,
    run,
    /** The result of a command that must succeed. */
    async json(args: string, input?: string) {
      const { code, stdout, stderr } = await run(`${args} --json`, input);
      if (code !== 0) throw new Error(`"${args}" failed: ${stderr}`);
      return JSON.parse(stdout);
    },
    /** The cause given by a command that must fail. */
    async failure(args: string, input?: string) {
      const { code, stdout, stderr } = await run(`${args} --json`, input);
      if (code === 0 || stdout) throw new Error(`"${args}" did not fail cleanly: ${stdout}`);
      return stderr;
    },
    /** Runs `serve` or `demo` until `stop` is called or the test ends. */
    async serving(args: string) {
      const { ended, printed, stop } = start(`${args} --port 0 --json`);
      const stopped = () => (stop(), ended);
      afterThisTest(stopped);
      const failed = ended.then(({ stderr }) => Promise.reject(new Error(stderr)));
      const announced = JSON.parse(await Promise.race([printed, failed]));
      return { ...announced, stop: stopped };
    },
  };
}

/** The command, beside a running server that holds the test world. */
export async function commandBesideServer(itemCount?: number) {
  const location = await testLocation();
  const server = await testServer({}, location);
  await seedWorld(server, { itemCount });
  const app = await createHttpApp(server);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  afterThisTest(() => app.close());
  const as = (user: TestUser) => signedIn(url, user);
  return { ...commandOn(location), location, server, url, stranger: clientOf(url), as };
}
