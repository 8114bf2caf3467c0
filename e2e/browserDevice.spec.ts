import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { DEMO_AUDIT, MAINTENANCE, openAudit } from './support/audits.ts';
import { expect, hasSamples, SAMPLES, shown, tap, test } from './support/journey.ts';

async function openFirstItem(page: Page): Promise<void> {
  await openAudit(page, DEMO_AUDIT.title);
  await tap(page, 'Start');
  await expect(page.getByRole('button', { name: 'Add photo from camera' })).toBeVisible();
}

/** The stored file behind a thumbnail. */
async function storedPhoto(page: Page, name: string) {
  const image = page.getByRole('button', { name, exact: true }).locator('img');
  return image.evaluate(async ({ src }: HTMLImageElement) => {
    const jpeg = await (await fetch(src)).blob();
    const { width, height } = await createImageBitmap(jpeg);
    const text = new TextDecoder('latin1').decode(await jpeg.arrayBuffer());
    return { type: jpeg.type, width, height, hasMetadata: /Exif\0\0|ns\.adobe\.com/.test(text) };
  });
}

async function accessFaults(page: Page): Promise<string[]> {
  await expect(page.getByRole('dialog')).toBeVisible();
  const { violations } = await new AxeBuilder({ page })
    .include('[role=dialog]')
    .withTags(['wcag2a', 'wcag2aa'])
    .analyze();
  return violations.map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`);
}

test('photos from the library are stored upright, at 1,600 px, without metadata', async ({
  signIn,
}) => {
  test.skip(!hasSamples, 'The sample photos are not beside the repository.');
  const page = await signIn('lead@example.com', MAINTENANCE);
  await openFirstItem(page);
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'Add photo from library');
  await (
    await chooser
  ).setFiles([
    `${SAMPLES}/photos/canon-sx60-orientation-6.jpg`,
    `${SAMPLES}/photos/labelled-orientation-8.jpg`,
  ]);

  const clean = { type: 'image/jpeg', hasMetadata: false };
  expect(await storedPhoto(page, 'Photo 1')).toEqual({ ...clean, width: 1200, height: 1600 });
  expect(await storedPhoto(page, 'Photo 2')).toEqual({ ...clean, width: 1600, height: 1067 });
});

test('a photo and its caption, never sent, are there after a reload', async ({ signIn }) => {
  const page = await signIn('lead@example.com', MAINTENANCE);
  await openFirstItem(page);
  await page.route(/\/(sync|photos)/, (route) => route.abort());
  await tap(page, 'Add photo from camera');
  await tap(page, 'Take photo');
  await expect(shown(page, 'Room for 9 more')).toBeVisible();
  expect(await accessFaults(page)).toEqual([]);
  await tap(page, 'Done');
  await tap(page, 'Photo 1');
  await page.getByLabel('Caption').fill('Gauge in bay 2');
  expect(await accessFaults(page)).toEqual([]);
  await tap(page, 'Close');
  await expect(page.getByRole('button', { name: 'Photo 1: Gauge in bay 2' })).toBeVisible();

  await page.reload();
  const { width } = await storedPhoto(page, 'Photo 1: Gauge in bay 2');
  expect(width).toBeGreaterThan(0);
});

test('a second tab says why it cannot open, and opens once the first is closed', async ({
  site,
  signIn,
}) => {
  const first = await signIn('lead@example.com', MAINTENANCE);
  const second = await first.context().newPage();
  await second.goto(site.url);
  await expect(shown(second, /open in another tab/)).toBeVisible();

  await first.close();
  await tap(second, 'Try again');
  await expect(second.getByRole('heading', { name: 'Audits' })).toBeVisible();
});
