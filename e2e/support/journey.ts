import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import { execFile } from 'node:child_process';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { DEMO_PASSWORD } from '../../apps/server/src/demo/accounts.ts';
import {
  startServerProcess,
  type ServerProcess,
} from '../../apps/server/src/test-utils/serverProcess.ts';
import { PHONE } from './browser.ts';

export { expect };

/** Published regulations, checklists and photos, which are kept beside the repository. */
export const SAMPLES = resolve('../shared/samples');
export const hasSamples = existsSync(SAMPLES);

export type Site = Readonly<{
  url: string;
  /** Runs `audit-server` on the site's data, and returns its JSON. */
  run<Output = unknown>(args: string[], input?: string): Promise<Output>;
  /** Kills the server and starts it again at the same address. */
  restart(): Promise<void>;
}>;

type Fixtures = {
  /** The real server with the demo data, serving the web build. */
  site: Site;
  /** A new browser profile, signed in. With several organisations, it opens the one named. */
  signIn(email: string, organisation?: string | RegExp): Promise<Page>;
};

export const test = base.extend<Fixtures>({
  async site({ browserName }, provide) {
    const dataDir = mkdtempSync(join(tmpdir(), `audit-${browserName}-`));
    const web = process.env.WEB_BUILD ? ['--web', process.env.WEB_BUILD] : [];
    const start = (port: string): Promise<ServerProcess> =>
      startServerProcess({ dataDir }, ['demo', '--port', port, ...web]);
    let server = await start('0');
    await provide({
      url: server.url,
      run: (args, input = '') =>
        new Promise((done, fail) => {
          const command = ['apps/server/src/cli/main.ts', ...args, '--data', dataDir, '--json'];
          execFile(process.execPath, command, (error, out) =>
            error ? fail(error) : done(JSON.parse(out)),
          ).stdin?.end(input);
        }),
      async restart() {
        await server.stop('SIGKILL');
        server = await start(new URL(server.url).port);
      },
    });
    await server.stop('SIGKILL');
    rmSync(dataDir, { recursive: true, force: true });
  },

  async signIn({ browser, site }, provide) {
    const profiles: BrowserContext[] = [];
    const faults: Error[] = [];
    await provide(async (email, organisation) => {
      const profile = await browser.newContext({ ...PHONE, permissions: ['camera'] });
      profiles.push(profile);
      const page = await profile.newPage();
      page.on('pageerror', (error) => faults.push(error));
      await page.goto(site.url);
      await page.getByLabel('E-mail address').fill(email);
      await page.getByLabel('Password').fill(DEMO_PASSWORD);
      await tap(page, 'Sign in');
      if (organisation) await page.getByRole('button', { name: organisation }).click();
      await expect(page.getByRole('heading', { name: 'Audits' })).toBeVisible();
      return page;
    });
    for (const profile of profiles) await profile.close();
    expect(faults).toEqual([]);
  },
});

/** A string is the control's whole name. */
export async function tap(
  page: Page,
  name: string | RegExp,
  role: 'button' | 'radio' | 'checkbox' | 'link' | 'tab' = 'button',
): Promise<void> {
  await page.getByRole(role, { name, exact: true }).click();
}

/** Screens further down the stack keep their text, hidden. */
export function shown(page: Page, text: string | RegExp): ReturnType<Page['getByText']> {
  return page.getByText(text).filter({ visible: true }).first();
}

/** Opens the Sync centre from the badge, syncs until nothing waits, and goes back. */
export async function syncNow(page: Page): Promise<void> {
  await tap(page, /^Sync centre/);
  await tap(page, 'Sync now');
  await expect(page.getByRole('button', { name: 'Sync now' })).toBeEnabled();
  await expect(shown(page, 'Nothing waiting to be sent')).toBeVisible();
  await tap(page, 'Back');
}
