import axe from 'axe-core';
import type { Browser, Locator, Page } from 'playwright-core';
import { afterAll, afterEach, expect } from 'vitest';
import { launchChromium } from '../../scripts/chromium';
import { openPage, SMALL_PHONE, type PageOptions } from './browserPages';
import type { TestClient } from './client';

export { PHONE, SMALL_PHONE, TABLET } from './browserPages';

/** The longest words, at the largest size, on the smallest screen. */
export const CRAMPED: PageOptions = { language: 'es', largerText: true, viewport: SMALL_PHONE };

let browser: Promise<Browser> | undefined;
const pages: Page[] = [];
const pageErrors: string[] = [];

/** The page is closed after the test, which fails if the page has thrown. */
export async function openApp(server: { url: string }, client: TestClient | null, options: PageOptions = {}) {
  return openPage(await (browser ??= launchChromium()), server, client, {
    ...options,
    prepare(page) {
      pages.push(page);
      page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
      // A crashed screen is caught by its error boundary, and so shows only in the console.
      page.on('console', (line) => line.text().startsWith('Fault:') && pageErrors.push(line.text()));
      return options.prepare?.(page);
    },
  });
}

afterEach(async ({ task }) => {
  const errors = pageErrors.splice(0);
  for (const [index, page] of pages.splice(0).entries()) {
    if (task.result?.state === 'fail' && !page.isClosed())
      await screenshot(page, `failed-${task.name.replace(/\W+/g, '-').slice(0, 60)}-${index}`);
    await page.context().close();
  }
  expect(errors).toEqual([]);
});

afterAll(async () => (await browser)?.close());

type Scope = Page | Locator;
type Name = string | RegExp;

export const button = (scope: Scope, name: Name) => scope.getByRole('button', { name, exact: true });
export const field = (scope: Scope, label: Name) => scope.getByLabel(label, { exact: true }).filter({ visible: true });
export const tab = (scope: Scope, name: Name) => scope.getByRole('tab', { name });

/** Leaves out the screens that lie hidden beneath the current one. */
export const text = (scope: Scope, words: Name) =>
  scope.getByText(words).filter({ visible: true }).and(scope.locator(':not([aria-hidden="true"] :is(main, main *))'));

/** Waits until the words are on the screen. */
export const see = (scope: Scope, words: Name) => text(scope, words).first().waitFor();

export const gone = (scope: Scope, words: Name) => expect.poll(() => text(scope, words).count()).toBe(0);

/** Long enough for a sheet to finish sliding in. */
const settle = (page: Page) => page.waitForTimeout(300);

export async function screenshot(page: Page, name: string) {
  await settle(page);
  await page.screenshot({ path: `test-output/${name}.png` });
}

export async function expectAccessible(page: Page) {
  await settle(page);
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    (window as any).axe.run({ runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'] }),
  );
  const found = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`),
  );
  expect(found).toEqual([]);
}
