// Usage: npm run screenshots
// Draws docs/images from the demo. It needs Chromium, and ImageMagick's `convert` to reduce the palettes.
import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import type { Locator, Page } from 'playwright-core';
import { PALETTES } from '../lib/theme/tokens';
import { openPage } from '../tests/support/browserPages';
import { startTestServer } from '../tests/support/server';
import { launchChromium } from './chromium';

const FOLDER = 'docs/images';
const OVERVIEW = ['patients', 'vitals', 'alert', 'allergy'];
const SETTLE_MS = 1200;
/** Shortly before the midday medicine pass, on the clock of the demo's facility, which is this machine's. */
const MOMENT = new Date(2027, 0, 6, 11, 50).toISOString();

function writePng(name: string, sources: string[], input?: Buffer): void {
  const reduced = ['+dither', '-colors', '160', '-strip', `PNG8:${FOLDER}/${name}.png`];
  execFileSync('convert', [...sources, ...reduced], { input });
}

async function takePictures(page: Page): Promise<void> {
  const button = (name: string | RegExp): Locator => page.getByRole('button', { name, exact: true }).first();
  const tab = (name: string): Locator => page.getByRole('tab', { name }).first();
  async function picture(name: string): Promise<void> {
    await page.waitForTimeout(SETTLE_MS);
    writePng(name, ['png:-', '-bordercolor', PALETTES.light.line, '-border', '2'], await page.screenshot());
  }

  await button('Open the demo').click();
  // Signing in announces the open alerts in a banner, which a reload puts away.
  await button('View').waitFor();
  await page.waitForTimeout(SETTLE_MS);
  await page.reload();
  await picture('patients');
  await button(/^Ada Fictional/).click();
  await tab('7 days').evaluate((period) => period.scrollIntoView({ block: 'start' }));
  await page.mouse.move(8, 500);
  await page.mouse.wheel(0, -24);
  await picture('vitals');
  await button('Back').click();
  await button(/^Bruno Sample/).click();
  await tab('Diet').click();
  await picture('meals');
  await tab('Meds').click();
  await button('Add medicine').click();
  await page.getByLabel('Search medicines').fill('amoxicillin');
  await button(/^Amoxicillin/i).click();
  await picture('allergy');

  await page.goto('/schedule');
  await button(/^Insulin/).click();
  await picture('dose');

  await page.goto('/');
  await button(/^Add reading for Ada/).click();
  await page.getByLabel('Glucose', { exact: true }).fill('62');
  await picture('reading');
  await button('Save').click();
  await page.getByText('Low reading saved').waitFor();
  await picture('low');
  await button('Done').click();
  await tab('Alerts').click();
  await button(/Ada Fictional.*62/).click();
  await picture('alert');
}

async function main(): Promise<void> {
  mkdirSync(FOLDER, { recursive: true });
  const server = await startTestServer({ demo: true, at: MOMENT });
  const browser = await launchChromium();
  try {
    await server.seedDemo();
    await takePictures(await openPage(browser, server, null, { deviceScaleFactor: 1.5 }));
  } finally {
    await browser.close();
    await server.close();
  }
  const screens = OVERVIEW.map((name) => `${FOLDER}/${name}.png`);
  writePng('overview', [...screens, '-bordercolor', 'white', '-border', '12', '+append']);
}

void main();
