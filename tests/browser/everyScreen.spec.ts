import { readdirSync } from 'node:fs';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { button, CRAMPED, expectAccessible, openApp, screenshot, TABLET } from '../support/browser';
import { startTestServer, type TestServer } from '../support/server';

let server: TestServer;
/** The links to open for each route file in `app/`. */
let links: Record<string, string[]>;

beforeAll(async () => {
  server = await startTestServer({ demo: true });
  const { admin, home } = await server.seedDemo();
  const first = async (list) => (await admin.call(list)).items[0].id;
  const patient = home.residents.runsHigh.id;
  const plain = [
    ...['settings', 'not-saved', 'round', 'drugs', 'patients/new', 'patients/deleted'],
    ...['devices/pair', 'devices/new-wearable', 'events/new', 'diet-plans/new'],
  ];
  links = {
    '(tabs)/index': [''],
    ...Object.fromEntries(['alerts', 'schedule', 'diet-plans', 'devices'].map((tab) => [`(tabs)/${tab}`, [tab]])),
    ...Object.fromEntries(plain.map((route) => [route, [route]])),
    'patients/[id]/index': ['vitals', 'meds', 'allergies', 'diet', 'events'].map(
      (tab) => `patients/${patient}?tab=${tab}`,
    ),
    'patients/[id]/edit': [`patients/${patient}/edit`],
    'report/[id]': [`report/${patient}`],
    'medications/new': [`medications/new?patientId=${patient}`],
    'medications/[id]': [`medications/${await first('listMedications')}`],
    'alerts/[id]': [`alerts/${await first('listAlerts')}`],
    'devices/[id]': [`devices/${await first('listDevices')}`],
    'diet-plans/[id]': [`diet-plans/${await first('listDietPlans')}`],
    'events/[id]': [`events/${await first('listEvents')}`],
    'staff/index': ['staff'],
    'staff/[id]': [`staff/${await first('listStaff')}`],
    '+not-found': ['no-such-page'],
  };
});
afterAll(() => server.close());

it('has a link for every route', () => {
  const files = readdirSync('app', { recursive: true, encoding: 'utf8' });
  const routes = files.filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'));
  expect(Object.keys(links).sort()).toEqual(routes.map((file) => file.slice(0, -'.tsx'.length)).sort());
});

it.each([
  ['small', CRAMPED],
  ['tablet', { viewport: TABLET, dark: true }],
])(
  'opens every screen of the demo from its link, accessibly, within its width and naming who is signed in: %s',
  { timeout: 400_000 },
  async (layout, options) => {
    const page = await openApp(server, null, options);
    await button(page, /Open the demo|Abrir la demo/).click();
    await page.getByRole('tablist').first().waitFor();
    for (const [index, link] of Object.values(links).flat().entries()) {
      await page.goto(`/${link}`);
      await page.getByRole('heading', { level: 1 }).waitFor();
      await expect.poll(() => page.getByRole('progressbar', { name: /Loading|Cargando/ }).count()).toBe(0);
      await expectAccessible(page).catch((error) => expect.soft(error.actual, link).toEqual([]));
      expect.soft(await page.evaluate(() => document.body.scrollWidth), link).toBe(options.viewport!.width);
      const words = await page.getByRole('main').innerText();
      expect.soft(words, link).toContain('Demo Nurse');
      expect.soft(words, link).not.toMatch(/{{|undefined|NaN|Not available|No disponible/);
      await screenshot(page, `every-${layout}-${String(index).padStart(2, '0')}`);
    }
  },
);
