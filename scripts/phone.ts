// `./dev phone`: the demo server and Expo's development server, for a development build.
import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { isIPv4 } from 'node:net';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

const USAGE = `./dev phone [--port N] [--metro-port N] [--data DIR] [--lan ADDRESS]

Both servers listen on 127.0.0.1, which suits a simulator, an emulator and Android over USB.
--lan takes this computer's IPv4 address and opens both to everyone on that network.`;

const ROOT = join(import.meta.dirname, '..');
const LOOPBACK = '127.0.0.1';

function refuse(reason: string): never {
  console.error(`${reason}\n\n${USAGE}`);
  process.exit(2);
}

function readOptions(): Readonly<{ port: string; metroPort: string; data: string; lan?: string }> {
  const { values } = parseArgs({
    options: {
      port: { type: 'string', default: '8080' },
      'metro-port': { type: 'string', default: '8081' },
      data: { type: 'string', default: join(ROOT, '.data/demo') },
      lan: { type: 'string' },
      help: { type: 'boolean', short: 'h' },
    },
  });
  if (values.help) {
    console.log(USAGE);
    process.exit(0);
  }
  const { port, 'metro-port': metroPort, data, lan } = values;
  for (const number of [port, metroPort]) {
    if (!/^[1-9]\d*$/.test(number) || Number(number) > 65_535) refuse(`${number} is not a port.`);
  }
  if (lan !== undefined && !isIPv4(lan)) refuse(`${lan} is not an IPv4 address.`);
  return { port, metroPort, data, lan };
}

let options: ReturnType<typeof readOptions>;
try {
  options = readOptions();
} catch (error) {
  refuse((error as Error).message);
}
const { port, metroPort, data, lan } = options;
const host = lan ?? LOOPBACK;

const server = spawn(
  process.execPath,
  [
    join(ROOT, 'apps/server/src/cli/main.ts'),
    'demo',
    '--data',
    data,
    '--port',
    port,
    '--host',
    host,
  ],
  { stdio: ['ignore', 'pipe', 'inherit'] },
);
server.on('exit', (code) => (process.exitCode ??= code ?? 1));
server.stdout.pipe(process.stdout);
process.on('SIGINT', () => server.kill()).on('SIGTERM', () => server.kill());

// Its first output says that it is listening.
await Promise.race([once(server.stdout, 'data'), once(server, 'exit')]);
if (server.exitCode !== null || server.killed) process.exit();

// Expo forwards its own port to an Android device, but knows nothing of the server's.
const forward = ['reverse', `tcp:${port}`, `tcp:${port}`];
if (!lan && spawnSync('adb', forward).status !== 0) {
  console.log(`\nFor Android, connect the device and run: adb ${forward.join(' ')}\n`);
}

const metro = spawn(
  'expo',
  ['start', '--dev-client', '--port', metroPort, lan ? '--lan' : '--localhost'],
  {
    cwd: join(ROOT, 'apps/mobile'),
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_PUBLIC_SERVER_URL: `http://${host}:${port}`,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
      // Expo would announce itself to the network even while it listens on loopback.
      EXPO_UNSTABLE_BONJOUR: lan ? '1' : '0',
    },
  },
);
server.on('exit', () => metro.kill());
metro.on('exit', (code) => {
  process.exitCode ??= code ?? 0;
  server.kill();
});
