import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { DEMO_AUDIT, download, MAINTENANCE, openAudit } from './support/audits.ts';
import { expect, shown, tap, test } from './support/journey.ts';

const DISPLAYS = [
  { width: 320, height: 568, colorScheme: 'dark' },
  { width: 390, height: 844, colorScheme: 'light' },
  { width: 820, height: 1180, colorScheme: 'light' },
] as const;

const NIGHT_AUDIT = 'Unannounced night shift audit';
const SUBMITTED_AUDIT = 'Hangar 2 half-year audit';

type Look = (name: string, heading: string | RegExp) => Promise<void>;

async function back(page: Page, times = 1) {
  for (let count = 0; count < times; count += 1) await tap(page, 'Back');
}

async function tourChecklist(page: Page, look: Look) {
  await openAudit(page, DEMO_AUDIT.title);
  await look('overview', DEMO_AUDIT.title);
  await tap(page, 'Start');
  await look('item', /^Is the lighting/);
  await tap(page, 'MOE 1.1(a)(1)', 'link');
  await look('regulation', /^MOE 1.1/);
  await back(page);
  await tap(page, 'Non-compliant', 'radio');
  await page.getByLabel('Title').waitFor();
  await look('finding-editor', 'New finding');
  await tap(page, /^Category/);
  await look('taxonomy', 'Category');
  await page.getByRole('dialog').getByRole('radio').first().click();
  await tap(page, 'Save finding');
  await tap(page, 'Show as a list');
  await look('item-list', 'Checklist');
  await back(page);
  await tap(page, 'Close audit');
  await look('ready-to-close', 'Ready to close?');
  await back(page, 2);
}

async function tourRecords(page: Page, look: Look) {
  await openAudit(page, NIGHT_AUDIT);
  await tap(page, /^Findings/);
  await look('findings', 'Findings');
  await tap(page, /^Review/);
  await look('review', /^Review/);
  await back(page, 2);
  await tap(page, /^Inspections/);
  await look('inspections', 'Inspections');
  await tap(page, 'Add');
  await look('inspection-form', 'New inspection');
  await back(page, 3);
  await openAudit(page, SUBMITTED_AUDIT);
  await tap(page, 'View receipt');
  await look('receipt', 'Receipt');
  await back(page, 2);
}

async function tourTabs(page: Page, look: Look) {
  await tap(page, 'Library', 'tab');
  await look('library', 'Library');
  await page.getByLabel('Search regulations').fill('calibration');
  await expect(shown(page, /^MOE /)).toBeVisible();
  await look('search', 'Library');
  await tap(page, 'Sync', 'tab');
  await look('sync-centre', 'Sync centre');
  await tap(page, 'Settings', 'tab');
  await look('settings', 'Settings');
  await tap(page, /Switch organisation/);
  await look('organisations', 'Organisations');
}

for (const { colorScheme, ...size } of DISPLAYS) {
  test(`every screen opens offline and passes axe at ${size.width} points, ${colorScheme}`, async ({
    site,
    signIn,
    page: fresh,
  }, info) => {
    const faults: string[] = [];
    const lookAt =
      (page: Page): Look =>
      async (name, heading) => {
        await expect(page.getByRole('heading', { name: heading }).last()).toBeVisible();
        await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
        await page.screenshot({ path: info.outputPath(`${name}.png`), animations: 'disabled' });
        const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
        const serious = violations.filter(
          ({ impact }) => impact === 'serious' || impact === 'critical',
        );
        faults.push(...serious.map(({ id, nodes }) => `${name}: ${id} ${nodes[0]?.html}`));
        if (await page.evaluate(() => document.body.scrollWidth > innerWidth))
          faults.push(`${name}: too wide`);
      };

    await fresh.goto(site.url);
    const page = await signIn('lead@example.com', MAINTENANCE);
    for (const title of [NIGHT_AUDIT, DEMO_AUDIT.title]) {
      await download(page, title);
      await back(page);
    }
    for (const each of [fresh, page]) {
      await each.setViewportSize(size);
      await each.emulateMedia({ colorScheme });
      await each.context().setOffline(true);
    }
    await lookAt(fresh)('sign-in', 'Audit Inspection');
    await lookAt(page)('audits', 'Audits');
    for (const tour of [tourChecklist, tourRecords, tourTabs]) await tour(page, lookAt(page));
    expect(faults).toEqual([]);
  });
}
