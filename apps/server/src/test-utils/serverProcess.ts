import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

/** The real `audit-server serve` or `demo`, on loopback. Paths are from the repository's root. */
export async function startServerProcess(
  location: { dataDir: string } | { url: string },
  args: readonly string[] = ['serve', '--port', '0'],
) {
  const where = 'dataDir' in location ? ['--data', location.dataDir] : [];
  const child = spawn(
    process.execPath,
    ['apps/server/src/cli/main.ts', ...args, ...where, '--json'],
    {
      env: { ...process.env, DATABASE_URL: 'url' in location ? location.url : '' },
    },
  );
  let errors = '';
  child.stderr.on('data', (chunk) => (errors += chunk));
  const exited = once(child, 'close').then(([code]) => code as number | null);
  const [line] = await Promise.race([
    once(createInterface(child.stdout), 'line'),
    exited.then(() => []),
  ]);
  if (!line) throw new Error(`The server did not start. ${errors}`);
  return {
    url: JSON.parse(line).url as string,
    /** Resolves to the exit code. */
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}
