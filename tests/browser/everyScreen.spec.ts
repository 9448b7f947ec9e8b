import { afterAll, beforeAll, expect, it } from 'vitest';
import { button, CRAMPED, expectAccessible, openApp, screenshot, TABLET } from '../support/browser';
import { startTestServer, type TestServer } from '../support/server';

let server: TestServer;
let paths: string[];

beforeAll(async () => {
  server = await startTestServer({ demo: true });
  const { admin } = await server.seedDemo();
  const firstId = async (list) => (await admin.call(list)).items[0].id;
  const patient = await firstId('listPatients');
  paths = [
    ...['', 'alerts', 'schedule', 'diet-plans', 'devices', 'settings', 'staff', 'not-saved', 'round', 'drugs'],
    ...['vitals', 'meds', 'allergies', 'diet', 'events'].map((tab) => `patients/${patient}?tab=${tab}`),
    ...['patients/deleted', `patients/${patient}/edit`, `report/${patient}`, `medications/new?patientId=${patient}`],
    ...['devices/pair', 'devices/new-wearable', 'events/new'],
    `alerts/${await firstId('listAlerts')}`,
    `devices/${await firstId('listDevices')}`,
    `diet-plans/${await firstId('listDietPlans')}`,
    `medications/${await firstId('listMedications')}`,
    `staff/${await firstId('listStaff')}`,
  ];
});
afterAll(() => server.close());

it.each([
  ['small', CRAMPED],
  ['tablet', { viewport: TABLET, dark: true }],
])(
  'opens every screen of the demo from its link, accessibly and within its width: %s',
  { timeout: 400_000 },
  async (layout, options) => {
    const page = await openApp(server, null, options);
    await button(page, /Open the demo|Abrir la demo/).click();
    await page.getByRole('tablist').first().waitFor();
    for (const [index, path] of paths.entries()) {
      await page.goto(`/${path}`);
      await page.getByRole('heading', { level: 1 }).waitFor();
      await expect.poll(() => page.getByRole('progressbar', { name: /Loading|Cargando/ }).count()).toBe(0);
      await expectAccessible(page).catch((error) => expect.soft(error.actual, path).toEqual([]));
      expect.soft(await page.evaluate(() => document.body.scrollWidth), path).toBe(options.viewport!.width);
      await screenshot(page, `every-${layout}-${String(index).padStart(2, '0')}`);
    }
  },
);
