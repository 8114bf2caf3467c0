// Draws the app's icon, splash and favicon into apps/mobile/assets: `node scripts/drawIcons.ts`.
import { chromium } from '@playwright/test';
import { join } from 'node:path';

import { DARK, LIGHT } from '../apps/mobile/src/theme/palette.ts';
import { launchOptions } from '../e2e/support/browser.ts';

const GREEN = LIGHT.tones.accent.ink;

/** A clipboard with a tick cut out of it, `share` of the picture's height. */
function mark(colour: string, share: number): string {
  return `
    <mask id="cut" stroke-linecap="round" stroke-linejoin="round">
      <rect x="-39" y="-41" width="78" height="91" rx="13" fill="white" />
      <rect x="-23" y="-55" width="46" height="28" rx="11" />
      <rect x="-18" y="-50" width="36" height="18" rx="6.5" fill="white" />
      <path d="M-19 11 l13 13 l26 -29" fill="none" stroke="black" stroke-width="10.5" />
    </mask>
    <rect x="-50" y="-50" width="100" height="100" fill="${colour}" mask="url(#cut)"
      transform="scale(${share})" />`;
}

const tile = (corner: number): string =>
  `<rect x="-50" y="-50" width="100" height="100" rx="${corner}" fill="${GREEN}" />`;

const PICTURES = [
  { name: 'icon', side: 1024, drawing: tile(0) + mark(LIGHT.ground, 0.62), opaque: true },
  // Android crops these to a circle of about 60% of their width.
  { name: 'adaptive-icon', side: 1024, drawing: mark(LIGHT.ground, 0.42) },
  { name: 'splash', side: 768, drawing: mark(GREEN, 0.6) },
  { name: 'splash-dark', side: 768, drawing: mark(DARK.tones.accent.ink, 0.6) },
  { name: 'favicon', side: 96, drawing: tile(22) + mark(LIGHT.ground, 0.72) },
];

const browser = await chromium.launch(launchOptions());
const page = await browser.newPage();
for (const { name, side, drawing, opaque } of PICTURES) {
  await page.setViewportSize({ width: side, height: side });
  await page.setContent(
    `<svg viewBox="-50 -50 100 100" style="position: fixed; inset: 0">${drawing}</svg>`,
  );
  const path = join(import.meta.dirname, '../apps/mobile/assets', `${name}.png`);
  await page.screenshot({ path, omitBackground: !opaque });
}
await browser.close();
