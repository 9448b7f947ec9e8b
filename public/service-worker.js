// Keeps the app's own files, so that the browser build opens without a network. It never touches the API or its data.
const CACHE = 'app';
const PAGE = '/';
/** A dead spot often hangs a request instead of failing it. */
const PATIENCE_MS = 3000;

const BUNDLE_PATHS = /\/_expo\/static\/[^"]+/g;
const FONT_PATHS = /\/assets\/[^"]+\.ttf/g;
const isBuiltFile = (path) => /^\/(_expo|assets)\//.test(path);

/** Built files are named after their content, so a stored one is never stale. */
async function builtFile(path) {
  const cache = await caches.open(CACHE);
  const stored = await cache.match(path);
  if (stored) return stored;
  const response = await fetch(path);
  if (!response.ok || response.headers.get('content-type')?.includes('text/html')) throw new Error(`No ${path}`);
  await cache.put(path, response.clone());
  return response;
}

/** Stores the page only once all that it needs is stored, and only then drops the version before it. */
async function storeNewestVersion() {
  const page = await fetch(PAGE, { cache: 'no-cache' });
  const bundles = (await page.clone().text()).match(BUNDLE_PATHS);
  // A Wi-Fi sign-in page or a proxy's error names no bundle.
  if (!page.ok || !bundles) return;
  const sources = await Promise.all(bundles.map(async (path) => (await builtFile(path)).text()));
  const fonts = sources.flatMap((source) => source.match(FONT_PATHS) ?? []);
  await Promise.all(fonts.map(builtFile));

  const cache = await caches.open(CACHE);
  await cache.put(PAGE, page);
  const current = [PAGE, ...bundles, ...fonts];
  const outdated = (await cache.keys()).filter(({ url }) => !current.includes(new URL(url).pathname));
  await Promise.all(outdated.map((request) => cache.delete(request)));
}

async function openPage(event) {
  const stored = await caches.match(PAGE);
  const fromServer = fetch(event.request).then((response) => {
    if (response.ok) event.waitUntil(storeNewestVersion());
    return response.status >= 500 && stored ? stored : response;
  });
  if (!stored) return fromServer;
  const tooSlow = new Promise((resolve) => setTimeout(resolve, PATIENCE_MS, stored));
  return Promise.race([fromServer.catch(() => stored), tooSlow]);
}

self.addEventListener('install', (event) => event.waitUntil(storeNewestVersion().then(() => self.skipWaiting())));

self.addEventListener('fetch', (event) => {
  const { origin, pathname } = new URL(event.request.url);
  if (origin !== self.location.origin || pathname.startsWith('/api/')) return;
  if (event.request.mode === 'navigate') event.respondWith(openPage(event));
  else if (isBuiltFile(pathname)) event.respondWith(builtFile(pathname));
});
