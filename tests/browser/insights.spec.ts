import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import {
  button,
  CRAMPED,
  expectAccessible,
  field,
  gone,
  openApp,
  screenshot,
  see,
  tab,
  text,
} from '../support/browser';
import type { TestClient } from '../support/client';
import { range } from '../support/insights';
import { inMay } from '../support/medicines';
import { startTestServer, type TestServer } from '../support/server';

let server: TestServer;
let admin: TestClient;

beforeAll(async () => void (server = await startTestServer({ at: inMay(20, '09:00') })));
afterAll(() => server.close());
beforeEach(async () => void (admin = await server.newFacility()));

/** Three checks a day at 130, and these [day, time, value] as well. */
async function patientWith(extra: [number, string, number][], fields = {}) {
  const patient = await admin.addPatient(fields);
  const usual = range(8, 19).flatMap((day) => ['07:30', '12:00', '17:00'].map((time) => [day, time, 130] as const));
  const items = [...usual, ...extra].map(([day, time, value]) =>
    admin.reading(patient, value, { takenAt: inMay(day, time) }),
  );
  await admin.call('addReadings', { body: { items } });
  return patient;
}

const NIGHT_LOWS: [number, string, number][] = [
  [10, '02:10', 64],
  [14, '03:05', 51],
  [18, '02:40', 62],
];
const HIGHS: [number, string, number][] = [
  [19, '14:00', 270],
  [19, '21:00', 290],
];
const open = (patient, options = {}, client = admin) =>
  openApp(server, client, { path: `/patients/${patient.id}`, ...options });
const showCard = (page, title = 'Insights') =>
  page.getByRole('heading', { name: title, exact: true }).evaluate((heading) => heading.scrollIntoView());

it('shows the three most pressing steps, the rest on a tap, and the records behind each', async () => {
  const page = await open(await patientWith([...NIGHT_LOWS, ...HIGHS]));
  await see(page, 'Tell the physician about the very low glucose');
  await see(page, 'Check dose timing and snacks');
  await see(page, 'From 02:00 to 04:00, 3 of 3 checks were low, against 0 of 38 at other times.');
  await gone(page, 'High twice in a day');
  await showCard(page);
  await screenshot(page, 'insights-card');
  await expectAccessible(page);
  await button(page, 'Show 1 more step').click();
  await see(page, 'High twice in a day');

  await text(page, 'Lows overnight').click();
  const sheet = page.getByRole('dialog').last();
  await see(sheet, 'Wed 14 May, 03:05');
  await screenshot(page, 'insights-evidence');
  await expectAccessible(page);
  await button(sheet, 'Close').click();

  await button(page, 'Medicines').click();
  await expect.poll(() => tab(page, 'Meds').getAttribute('aria-selected')).toBe('true');
  await tab(page, 'Vitals').click();
  await button(page, 'Medicines').click();
  await expect.poll(() => tab(page, 'Meds').getAttribute('aria-selected')).toBe('true');
});

it('reaches the oldest of many records', async () => {
  const page = await open(await patientWith([], { limits: { glucose: { low: 70, high: 120 } } }));
  await text(page, 'High average').click();
  const sheet = page.getByRole('dialog').last();
  await button(sheet, 'Show earlier records').click();
  await text(sheet, 'Thu 8 May, 07:30').click();
  await screenshot(page, 'insights-evidence-long');
});

it('marks a step done offline, and a colleague sees the note', async () => {
  const patient = await patientWith([[18, '02:40', 50]]);
  const theirs = await open(patient, {}, await admin.addCaretaker([patient]));
  const page = await open(patient);
  await see(page, 'Very low glucose');
  await page.context().setOffline(true);
  await button(page, 'Mark done: Very low glucose').click();
  await button(page, 'Mark done').click();
  await see(page, 'This is needed');
  await field(page, 'What was done').fill('Physician called, will visit on Friday');
  await button(page, 'Mark done').click();
  await see(page, 'Done by Test Admin');
  await gone(page, 'Tell the physician about the very low glucose');

  await page.context().setOffline(false);
  await see(theirs, 'Physician called, will visit on Friday');
  await showCard(theirs);
  await screenshot(theirs, 'insights-done');
});

it('says when there is too little data, takes the reading it asks for, and says when all is well', async () => {
  const page = await open(await admin.addPatient());
  await see(page, 'Too few readings to look for patterns');
  await showCard(page);
  await screenshot(page, 'insights-new-patient');
  await button(page, 'Add glucose').click();
  await page.getByRole('textbox', { name: 'Glucose' }).fill('120');
  await button(page, 'Save').click();
  await gone(page, 'Take a reading');

  await page.goto(`/patients/${(await patientWith([])).id}`);
  await see(page, 'Nothing needs attention');
});

it('sorts patients by who needs attention, with the reason', async () => {
  await patientWith([], { name: 'Test Steady', room: '1' });
  await patientWith(HIGHS, { name: 'Test High', room: '2' });
  await patientWith(NIGHT_LOWS, { name: 'Test Low', room: '3' });
  const page = await openApp(server, admin);
  await text(page, 'Attention').click();
  await see(page, 'Very low glucose');
  await see(page, 'High twice in a day');
  expect(await text(page, /^Test (Steady|High|Low)$/).allTextContents()).toEqual([
    'Test Low',
    'Test High',
    'Test Steady',
  ]);
  await screenshot(page, 'insights-attention');
});

it('fits a small phone in Spanish with larger text', async () => {
  const page = await open(await patientWith([...NIGHT_LOWS, [20, '08:50', 66]]), { ...CRAMPED, dark: true });
  await see(page, 'Bajada sin nuevo control');
  await showCard(page, 'Observaciones');
  await screenshot(page, 'insights-cramped');
  await expectAccessible(page);
  await text(page, 'Bajadas repetidas').click();
  await screenshot(page, 'insights-evidence-cramped');
  await expectAccessible(page);
});
