import { expect, test } from '@playwright/test';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { createInterface } from 'node:readline';

import { shown, tap } from './support/journey.ts';

let home: string;
const outside = () => ({
  cwd: home,
  env: {
    ...process.env,
    DATABASE_URL: '',
    npm_config_prefix: home,
    PATH: join(home, 'bin') + delimiter + process.env.PATH,
  },
});

test.beforeAll(() => {
  home = mkdtempSync(join(tmpdir(), 'audit-install-'));
  const tarball = execFileSync(process.execPath, ['scripts/pack.ts', home]).toString().trim();
  execFileSync('npm', ['install', '--global', tarball], outside());
});

test.afterAll(() => rmSync(home, { recursive: true, force: true }));

test('the installed package serves the app with its demo, and stops when asked', async ({
  page,
}) => {
  const server = spawn('audit-server', 'demo --data demo --port 0 --json'.split(' '), {
    ...outside(),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(server, 'exit');
  try {
    const [line] = await once(createInterface(server.stdout), 'line');
    const { url, accounts } = JSON.parse(line);
    const notServed: string[] = [];
    page.on('response', (reply) => reply.status() === 404 && notServed.push(reply.url()));
    await page.goto(url);
    await page.getByLabel('E-mail address').fill(accounts[0].email);
    await page.getByLabel('Password').fill(accounts[0].password);
    await tap(page, 'Sign in');
    await tap(page, /Skerrow Aero Maintenance/);
    await expect(shown(page, 'Hangar 2 base maintenance audit')).toBeVisible();
    expect(notServed).toEqual([]);
  } finally {
    server.kill('SIGTERM');
  }
  expect(await exited).toEqual([0, null]);
});

test("every example in the quality manager's guide runs on the installed package", () => {
  const guide = readFileSync('docs/quality-manager-guide.md', 'utf8');
  const examples = [...guide.matchAll(/^```sh\n([^]*?)^```/gm)].map(([, lines]) => lines).join('');
  const script = examples.replaceAll(/^audit-server user add/gm, 'echo a-test-password | $&');
  execFileSync('bash', ['-euc', script], outside());
  const answers = readFileSync(join(home, 'stores-spring', 'answers.csv'), 'utf8');
  expect(answers).toContain('Is the shelf free of expired parts?');
});
