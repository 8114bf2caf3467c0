import type { Page } from '@playwright/test';
import { readFileSync, writeFileSync } from 'node:fs';

import { answerAndMoveOn, download, MAINTENANCE, planAudit } from './support/audits.ts';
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

const TITLE = 'Short audit';
const TRICKY = 'Wrench <script>alert(1)</script> & gauge overdue';

async function shortAudit(site: Site, file: string) {
  writeFileSync(
    file,
    'Item,Question,Reference\n1,Is each tool in date?,MOE 1.1(a)(1)\n2,Is the floor clean?,145.A.25(c)\n',
  );
  await site.run([
    'import',
    'checklist',
    file,
    '--id',
    'short',
    '--standard',
    'EASA',
    '--org',
    'demo-maintenance',
  ]);
  await planAudit(site, 'short', TITLE, 'short');
}

/** The published photo from the library, or else the camera's. */
async function addPhoto(page: Page): Promise<void> {
  if (!hasSamples) {
    for (const name of ['Add photo from camera', 'Take photo']) await tap(page, name);
    await expect(shown(page, '1 added')).toBeVisible();
    return tap(page, 'Done');
  }
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'Add photo from library');
  await (await chooser).setFiles(`${SAMPLES}/photos/canon-sx60-orientation-6.jpg`);
}

async function submit(page: Page): Promise<string> {
  await tap(page, 'Submit');
  await tap(page, 'Submit now');
  await expect(shown(page, 'Audit submitted')).toBeVisible();
  return (await shown(page, /^Workflow NC-/).innerText()).replace('Workflow ', '');
}

test('a non-compliant answer offline becomes a workflow, with its photo and its report', async ({
  site,
  signIn,
}, info) => {
  await shortAudit(site, info.outputPath('short.csv'));
  const page = await signIn('lead@example.com', MAINTENANCE);
  await download(page, TITLE);
  await page.context().setOffline(true);
  await tap(page, 'Start');

  await tap(page, 'Non-compliant', 'radio');
  await page.evaluate(() =>
    addEventListener(
      'pointerdown',
      () => (sessionStorage.taps = Number(sessionStorage.taps ?? 0) + 1),
      true,
    ),
  );
  await page.getByLabel('Title').fill(TRICKY);
  await page.getByLabel('Evidence').fill('TW-0412 was 19 days overdue.');
  await page
    .getByRole('button', { name: /^Set category to/ })
    .first()
    .click();
  await addPhoto(page);
  await expect(page.getByRole('button', { name: /^Photo 1/ })).toBeVisible();
  await tap(page, 'Save finding');
  await expect(shown(page, /^Finding A1 saved$/)).toBeVisible();
  // The category and Save, with one tap for the library or three for the camera.
  expect(await page.evaluate(() => Number(sessionStorage.taps))).toBe(hasSamples ? 3 : 5);

  await tap(page, 'Next item');
  await answerAndMoveOn(page, 2, 2);
  await tap(page, 'Back');
  await tap(page, 'Close audit');
  await page.getByLabel("Auditee's representative").fill('Demo Hangar Manager');
  await tap(page, 'Close audit');
  await expect(shown(page, /Submitting needs a connection/)).toBeVisible();

  await tap(page, /^Audit report/);
  const report = page.locator('iframe');
  await expect(report.contentFrame().locator('h3')).toContainText(TRICKY);
  const printed = await page.context().newPage();
  await printed.setContent((await report.getAttribute('srcdoc')) ?? '');
  expect(
    await printed.locator('img').evaluate((image: HTMLImageElement) => image.naturalWidth),
  ).toBeGreaterThan(0);
  await printed.pdf({ path: info.outputPath('report.pdf'), preferCSSPageSize: true });
  await printed.close();

  await page.context().setOffline(false);
  const workflowId = await submit(page);
  const out = info.outputPath('findings.json');
  await site.run(['export', 'findings', '--org', 'demo-maintenance', '--out', out]);
  expect(JSON.parse(readFileSync(out, 'utf8')).at(-1)).toMatchObject({
    workflowId,
    title: TRICKY,
    photoIds: [expect.any(String)],
  });
});

test('two auditors answer one item differently offline, and the lead sees both before submitting', async ({
  site,
  signIn,
}, info) => {
  await shortAudit(site, info.outputPath('short.csv'));
  const [lead, member] = [
    await signIn('lead@example.com', MAINTENANCE),
    await signIn('member@example.com', MAINTENANCE),
  ];
  for (const page of [lead, member]) {
    await download(page, TITLE);
    await page.context().setOffline(true);
    await tap(page, 'Start');
  }
  await member.getByLabel('Comment').fill('The gauge in bay 2 is overdue.');
  await tap(member, 'Non-compliant', 'radio');
  await member
    .getByRole('button', { name: /^Set category to/ })
    .first()
    .click();
  await tap(member, 'Save finding');
  await expect(shown(member, /^Finding B1 saved$/)).toBeVisible();
  for (const item of [1, 2]) await answerAndMoveOn(lead, item, 2);
  for (const page of [member, lead]) {
    await page.context().setOffline(false);
    await syncNow(page);
  }

  await tap(lead, 'Back');
  await tap(lead, 'Close audit');
  await expect(shown(lead, 'Demo Lead Auditor: Compliant (stands)')).toBeVisible();
  await expect(
    shown(lead, 'Demo Team Member: Non-compliant · The gauge in bay 2 is overdue.'),
  ).toBeVisible();
  await tap(lead, /^Answers differ on item 1/);
  await tap(lead, /^Keep this answer: Non-compliant/);
  await expect(lead.getByRole('button', { name: /^Keep this answer/ })).toHaveCount(0);
  await tap(lead, 'Back');
  await expect(shown(lead, 'Nothing blocks closing')).toBeVisible();
  await tap(lead, 'Close audit');
  expect(await submit(lead)).toMatch(/^NC-\w{12}$/);
});
