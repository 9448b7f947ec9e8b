// Usage: tsx scripts/drawIcons.ts
// Draws assets/icons from the emblem and the palette.
import { EMBLEM_PATH } from '../lib/theme/emblem';
import { PALETTES } from '../lib/theme/tokens';
import { launchChromium } from './chromium';

const { primary, onPrimary } = PALETTES.light;
const mark = `<path d="${EMBLEM_PATH}" fill-rule="evenodd" fill="${onPrimary}"/>`;
const tile = (radius: number): string => `<rect width="100" height="100" rx="${radius}" fill="${primary}"/>${mark}`;

const ICONS = {
  app: { size: 1024, viewBox: '0 0 100 100', shapes: tile(0) },
  rounded: { size: 512, viewBox: '0 0 100 100', shapes: tile(28) },
  // Android's masks may crop all but the middle two thirds.
  adaptive: { size: 1024, viewBox: '-22 -22 144 144', shapes: mark },
  notification: { size: 96, viewBox: '15 14 70 70', shapes: mark },
};

async function drawIcons(): Promise<void> {
  const browser = await launchChromium();
  for (const [name, { size, viewBox, shapes }] of Object.entries(ICONS)) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<svg style="position:fixed;inset:0" viewBox="${viewBox}">${shapes}</svg>`);
    await page.screenshot({ path: `assets/icons/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void drawIcons();
