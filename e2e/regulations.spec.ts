import type { Locator, Page } from '@playwright/test';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import {
  expect,
  hasSamples,
  SAMPLES,
  shown,
  syncNow,
  tap,
  test,
  type Site,
} from './support/journey.ts';

const ORG = ['--org', 'demo-maintenance'];
const LEAD = 'lead@example.com';

function tableFile(name: string, rows: string[]): string {
  const { outputDir } = test.info();
  mkdirSync(outputDir, { recursive: true });
  writeFileSync(join(outputDir, name), rows.join('\n'));
  return join(outputDir, name);
}

/** Adds an audit whose one item cites these references. */
async function addAudit(site: Site, standard: string, references: string[]): Promise<void> {
  const file = tableFile('checklist.csv', [
    'Section,Question,Reference',
    `Oversight,Are audit findings corrected?,${references.join('; ')}`,
  ]);
  await site.run(['import', 'checklist', file, '--id', 'cited', '--standard', standard, ...ORG]);
  await site.run([
    ...['audit', 'add', 'cited', ...ORG, '--checklist', 'cited', '--title', 'Cited text audit'],
    ...['--site', 'Harbour airfield', '--date', '2027-01-01', '--lead', LEAD],
  ]);
}

async function startOffline(page: Page): Promise<void> {
  await tap(page, /Cited text audit/);
  await tap(page, 'Download for offline');
  await expect(page.getByRole('button', { name: 'Download for offline' })).toBeHidden();
  await tap(page, 'Start');
  await expect(shown(page, 'Are audit findings corrected?')).toBeVisible();
  await page.context().setOffline(true);
}

function marked(page: Page, id: 'cited' | 'match' | 'current-match'): Locator {
  return page.getByTestId(id).filter({ visible: true });
}

async function expectCited(page: Page, words: RegExp): Promise<void> {
  await expect(marked(page, 'cited').first()).toContainText(words);
  await expect(marked(page, 'cited').first()).toBeInViewport();
}

const search = (page: Page, query: string) =>
  page.getByRole('searchbox', { name: 'Search regulations' }).fill(query);

test('an auditor reads, searches and cites EASA, FAA and flag text offline', async ({
  site,
  signIn,
}) => {
  test.skip(!hasSamples, 'The published samples are absent.');
  for (const [file, standard] of [
    ['erules-part-adr-or.xml', 'EASA'],
    ['ecfr-14-part145.xml', 'FAA'],
    ['ecfr-33-part84.xml', 'Flag'],
    ['canada-marine-sms.csv', 'Flag'],
  ] as const) {
    await site.run([
      'import',
      'regulations',
      join(SAMPLES, 'regulations', file),
      '--standard',
      standard,
    ]);
  }
  await addAudit(site, 'EASA', [
    'adr or c 020 b',
    'FAR 145.211(c)(1)(iv)',
    'SOR/2024-133 s. 103',
    '33 CFR 84.14(b)',
    'ISM 10.3',
  ]);
  const page = await signIn(LEAD, /Maintenance organisation/);
  await startOffline(page);

  await test.step('EASA: the paragraph, its AMC and the way back', async () => {
    await tap(page, 'ADR.OR.C.020(b)', 'link');
    await expectCited(page, /corrective action plan/);
    await tap(page, 'AMC1 ADR.OR.C.020(b)', 'link');
    await expect(shown(page, /^Acceptable means$/)).toBeVisible();
    await expect(page.getByRole('link', { name: 'Rule ADR.OR.C.020' })).toBeVisible();
    await tap(page, 'Back');
    await expectCited(page, /corrective action plan/);
    await tap(page, 'Back');
  });

  await test.step('Flag: a section, a table, and an entry with no text', async () => {
    await tap(page, 'SOR/2024-133 s. 103', 'link');
    await expect(page.getByRole('heading', { name: 'Audits and reviews' })).toBeVisible();
    await tap(page, 'Back');
    await tap(page, '33 CFR 84.14(b)', 'link');
    await expect(page.getByRole('cell', { name: '4.3' })).toBeVisible();
    await page.setViewportSize({ width: 320, height: 568 });
    await tap(page, 'Search in this text');
    await page.keyboard.type('4.3');
    await expect(shown(page, '1 of 1')).toBeVisible();
    await expect(marked(page, 'current-match')).toBeInViewport({ ratio: 1 });
    await tap(page, 'Back');
    await tap(page, 'ISM 10.3', 'link');
    await expect(shown(page, 'Text not loaded')).toBeVisible();
    await tap(page, 'Back');
  });

  await test.step('FAA: search inside the text, then a finding that cites two standards', async () => {
    await tap(page, '14 CFR 145.211(c)(1)(iv)', 'link');
    await expectCited(page, /proficiency/);
    await tap(page, 'Search in this text');
    await page.keyboard.type('MANUAL', { delay: 30 });
    await expect(shown(page, '2 of 4')).toBeVisible();
    await expect(marked(page, 'match')).toHaveCount(3);
    await tap(page, 'Previous match');
    await expect(marked(page, 'current-match')).toBeInViewport();
    await tap(page, 'Done');

    await tap(page, 'Cite this paragraph');
    await page.getByRole('textbox', { name: 'Title' }).fill('Inspectors are not kept proficient');
    await tap(page, 'Cite another regulation');
    await search(page, 'adr or d 017 a');
    await tap(page, 'Cite ADR.OR.D.017(a)');
    await expect(shown(page, /training programme/)).toBeVisible();
    await tap(page, 'Save finding');
    await expect(page.getByRole('heading', { name: 'New finding' })).toBeHidden();
    for (let screens = 0; screens < 3; screens++) await tap(page, 'Back');
  });

  await test.step('the Library finds a phrase and a reference, and follows a link', async () => {
    await page.getByLabel('Library', { exact: true }).click();
    await search(page, '"MASTHEAD light"');
    await tap(page, /^33 CFR 84.02/);
    await expect(marked(page, 'current-match')).toHaveText(/masthead light/i);
    await expect(marked(page, 'current-match')).toBeInViewport();
    await tap(page, 'Back');
    await search(page, '14CFR145.51');
    await tap(page, /^14 CFR 145.51/);
    await page.getByRole('link', { name: /145\.211\(c\)/ }).click();
    await expectCited(page, /quality control manual/);
    await tap(page, 'Back');
    await tap(page, 'Back');
  });

  await page.context().setOffline(false);
  await syncNow(page);
  const folder = join(test.info().outputDir, 'export');
  await site.run(['export', 'audit', 'cited', '--out', folder]);
  const { findings } = JSON.parse(readFileSync(join(folder, 'audit.json'), 'utf8'));
  expect(findings).toMatchObject([
    {
      citations: [{ reference: '14 CFR 145.211(c)(1)(iv)' }, { reference: 'ADR.OR.D.017(a)' }],
      requirement: expect.stringMatching(/proficiency.*training programme/s),
    },
  ]);
});

test('a 1 MB regulation opens at a late paragraph, and its matches come into view', async ({
  site,
  signIn,
}) => {
  const paragraphs = Array.from(
    { length: 999 },
    (_, at) => `(${at + 1}) Bollard ${at + 1} ${'is painted each spring. '.repeat(20 + (at % 50))}`,
  );
  const file = tableFile('quay.csv', ['Reference,Text', `QUAY 9.1,"${paragraphs.join('\n')}"`]);
  await site.run(['import', 'regulations', file, '--standard', 'QUAY', ...ORG]);
  await addAudit(site, 'QUAY', ['QUAY 9.1(900)']);
  const page = await signIn(LEAD, /Maintenance organisation/);
  await startOffline(page);
  const drawn = page.getByText(/^Bollard \d+ /);

  await tap(page, 'QUAY 9.1(900)', 'link');
  await expectCited(page, /Bollard 900 /);
  expect(await drawn.count()).toBeLessThan(50);
  await drawn.last().scrollIntoViewIfNeeded();
  await expect(page.getByText(/^Bollard 920 /)).toBeAttached();

  await tap(page, 'Search in this text');
  await page.getByRole('searchbox', { name: 'Find in this text' }).fill('bollard 12');
  for (let match = 1; match <= 11; match++) {
    await expect(shown(page, `${match} of 11`)).toBeVisible();
    await expect(marked(page, 'current-match')).toBeInViewport();
    await tap(page, 'Next match');
  }
  expect(await drawn.count()).toBeLessThan(50);
});
