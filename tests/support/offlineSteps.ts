import type { Page } from 'playwright-core';
import { button, field, see } from './browser';

/** From the patient list or the patient's own screen. */
export async function enterReading(page: Page, value: string, type: 'Glucose' | 'Weight' = 'Glucose') {
  await button(page, /^Add reading/).click();
  const sheet = page.getByRole('dialog');
  if (type !== 'Glucose') await field(sheet, 'Type').selectOption({ label: type });
  await sheet.getByRole('textbox', { name: type }).fill(value);
  await button(sheet, 'Save').click();
}

export async function saveReading(...entry: Parameters<typeof enterReading>) {
  await enterReading(...entry);
  await entry[0].getByRole('dialog').waitFor({ state: 'detached' });
}

export const storedKeys = (page: Page, prefix: string) =>
  page.evaluate((start) => Object.keys(localStorage).filter((key) => key.startsWith(start)), prefix);

/** Waits until the app has fetched ahead, and stored it. */
export async function goOffline(page: Page, { patients = 1 } = {}) {
  await page.waitForFunction((count) => {
    const stored = (kind: string) => Object.keys(localStorage).filter((key) => key.includes(kind)).length;
    return stored('/list/patient') > 0 && stored('/history/') >= count;
  }, patients);
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.context().setOffline(true);
  await see(page, /^(Offline|Sin conexión) ·/);
}

export const goOnline = (page: Page) => page.context().setOffline(false);
