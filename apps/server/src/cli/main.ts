#!/usr/bin/env node
import { enableCompileCache } from 'node:module';
import { fileURLToPath } from 'node:url';

// The cache spares later calls most of their start-up, but only for what is loaded after it.
enableCompileCache();
const { runCommand } = await import('./program.ts');

/** The package's build names its own folder here. */
declare const PACKAGED_WEB_DIR: string | undefined;
const webDir = typeof PACKAGED_WEB_DIR === 'string' ? PACKAGED_WEB_DIR : '../../../mobile/dist';

process.exitCode = await runCommand(process.argv.slice(2), {
  stdin: process.stdin,
  stdout: process.stdout,
  stderr: process.stderr,
  env: process.env,
  webDir: fileURLToPath(new URL(webDir, import.meta.url)),
  stopRequested: () =>
    new Promise((resolve) => {
      for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => resolve());
    }),
});
