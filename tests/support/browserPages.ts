import type { Browser, BrowserContextOptions, Page } from 'playwright-core';
import { cipher } from '../../lib/storage/cipher.web';
import { Vault } from '../../lib/storage/vault';
import { newId, type TestClient } from './client';

export const PHONE = { width: 390, height: 844 };
export const SMALL_PHONE = { width: 360, height: 640 };
export const TABLET = { width: 1024, height: 768 };

export interface PageOptions extends BrowserContextOptions {
  path?: string;
  language?: 'en' | 'es';
  largerText?: boolean;
  dark?: boolean;
  /** Runs before the app loads: for `page.addInitScript`, `page.route` or `page.clock`. */
  prepare?: (page: Page) => unknown;
}

/** What a sign-in leaves in the browser's storage. */
async function storedSignIn(address: string, client: TestClient) {
  const pass = { id: newId(), address, me: await client.call('me') };
  return [
    { name: `pass/1/${pass.id}`, value: await new Vault(null as never, cipher).pack(pass) },
    { name: `token-${pass.id}`, value: client.token! },
  ];
}

/** Opens the built app as a phone of its own, signed in as `client` or signed out. Benchmarks use it too. */
export async function openPage(
  browser: Browser,
  server: { url: string },
  client: TestClient | null,
  { path = '/', language = 'en', largerText = false, dark, prepare, ...options }: PageOptions = {},
) {
  const preferences = { name: 'preferences', value: JSON.stringify({ state: { language, largerText }, version: 0 }) };
  const localStorage = [preferences, ...(client ? await storedSignIn(server.url, client) : [])];
  const context = await browser.newContext({
    baseURL: server.url,
    viewport: PHONE,
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'UTC',
    colorScheme: dark ? 'dark' : 'light',
    storageState: { cookies: [], origins: [{ origin: server.url, localStorage }] },
    ...options,
  });
  context.setDefaultTimeout(20_000);
  const page = await context.newPage();
  await prepare?.(page);
  await page.goto(path);
  await page.getByRole('heading').first().waitFor();
  return page;
}
