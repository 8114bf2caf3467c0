import type { Page } from '@playwright/test';

import { expect, hasSamples, SAMPLES, shown, tap, type Site } from './journey.ts';

export const MAINTENANCE = /Maintenance organisation/;

type PlannedAudit = Readonly<{ id: string; title: string; itemCount: number }>;

export const DEMO_AUDIT: PlannedAudit = {
  id: 'demo-hangar',
  title: 'Hangar 2 base maintenance audit',
  itemCount: 28,
};

export async function planAudit(
  site: Site,
  id: string,
  title: string,
  checklist: string,
): Promise<void> {
  const people = ['--lead', 'lead@example.com', '--team', 'member@example.com'];
  const place = ['--org', 'demo-maintenance', '--site', 'Shop 1', '--date', '2027-03-01'];
  await site.run([
    'audit',
    'add',
    id,
    '--title',
    title,
    '--checklist',
    checklist,
    ...place,
    ...people,
  ]);
}

/** A repair station audit on the published 14 CFR 145, or the demo's audit where that is absent. */
export async function realAudit(site: Site): Promise<PlannedAudit> {
  if (!hasSamples) return DEMO_AUDIT;
  const audit = { id: 'station', title: 'Repair station audit', itemCount: 24 };
  await site.run([
    'import',
    'regulations',
    `${SAMPLES}/regulations/ecfr-14-part145.xml`,
    '--standard',
    'FAA',
  ]);
  await site.run([
    'import',
    'checklist',
    `${SAMPLES}/checklists/repair-station.csv`,
    '--id',
    'station',
    '--standard',
    'FAA',
  ]);
  await planAudit(site, audit.id, audit.title, 'station');
  return audit;
}

export async function openAudit(page: Page, title: string): Promise<void> {
  await page.getByRole('button', { name: new RegExp(`^${title}`) }).click();
}

export async function download(page: Page, title: string): Promise<void> {
  await openAudit(page, title);
  await tap(page, 'Download for offline');
  await expect(page.getByText('Not on this device yet')).toBeHidden();
}

/** Answers the item on screen, and waits for the next one or for the last to be counted. */
export async function answerAndMoveOn(
  page: Page,
  done: number,
  total: number,
  result = 'Compliant',
): Promise<void> {
  const item = shown(page, /^Item \S+ · \d+ of \d+$/);
  const before = await item.innerText();
  await tap(page, result, 'radio');
  await expect(shown(page, `${done} of ${total} done`)).toBeVisible();
  if (done < total) await expect(item).not.toHaveText(before);
}
