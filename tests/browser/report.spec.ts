import { text as readAll } from 'node:stream/consumers';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { button, CRAMPED, expectAccessible, field, openApp, screenshot, see } from '../support/browser';
import type { TestClient } from '../support/client';
import { range } from '../support/insights';
import { inMay, orderBody } from '../support/medicines';
import { startTestServer, type TestServer } from '../support/server';

let server: TestServer;
let admin: TestClient;
let patient: any;

beforeAll(async () => void (server = await startTestServer({ at: inMay(20, '09:00') })));
afterAll(() => server.close());
beforeEach(async () => {
  admin = await server.newFacility();
  patient = await admin.addPatient({ name: 'Test <b>Patient</b>' });
  await admin.create('addAllergy', { patientId: patient.id, allergen: 'Latex', reaction: 'Rash', severity: 'mild' });
  await admin.addReading(patient, 142, { note: '=1+1' });
});

const openReport = (options = {}) => openApp(server, admin, { path: `/report/${patient.id}`, ...options });
const printed = (page) => page.frameLocator('#printed-report').locator('body');

it('prints a report, and exports the readings of a period beyond the cache', async () => {
  await admin.addReading(patient, 171, { takenAt: '2030-12-24T08:00:00Z' });
  const page = await openApp(server, admin, { path: `/patients/${patient.id}` });
  await button(page, 'Report for the doctor').click();
  await see(page, '7 May 2031 to 20 May 2031');
  await screenshot(page, 'report');
  await expectAccessible(page);
  await button(page, 'Print or save as PDF').click();
  await expect
    .poll(() => printed(page).textContent())
    .toMatch(/Test <b>Patient<\/b>.*Latex \(mild: Rash\).*142 mg\/dL/s);
  expect(
    await printed(page)
      .locator('h1')
      .evaluate((name) => getComputedStyle(name).fontSize),
  ).toBe('26px');

  await page.getByRole('radio', { name: 'Other dates' }).click();
  await field(page, 'First day').fill('2029-12-01');
  await button(page, 'Readings as CSV').click();
  await see(page, 'Ask for at most 366 days at a time');
  await field(page, 'First day').fill('2030-12-01');
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Readings as CSV').click()]);
  expect(download.suggestedFilename()).toMatch(/_2030-12-01_2031-05-20\.csv$/);
  expect(await readAll(await download.createReadStream())).toMatch(/2030-12-24,08:00,.*,171,.*,142,.*"'=1\+1"$/s);
});

it('makes the report offline, and says what it may lack', async () => {
  const page = await openReport();
  await page.getByRole('radio', { name: '30 days' }).click();
  await page.context().setOffline(true);
  await see(page, 'Doses, meals and falls are complete only from 6 May 2031');
  await screenshot(page, 'report-offline');
  await button(page, 'Print or save as PDF').click();
  await expect.poll(() => printed(page).textContent()).toMatch(/Latex.*142 mg\/dL.*Made without a connection/s);
});

it('keeps 20 medicines on the first page, in Spanish on Letter and A4', async () => {
  for (const number of range(1, 20)) {
    await admin.create(
      'addMedication',
      orderBody(patient, { name: `Test medicine ${number}`, times: ['08:00', '20:00'] }),
    );
  }
  const page = await openReport(CRAMPED);
  await see(page, 'Periodo');
  await screenshot(page, 'report-cramped');
  await expectAccessible(page);
  await button(page, 'Imprimir o guardar PDF').click();
  await expect.poll(() => printed(page).textContent()).toContain('Medicación actual (20)');

  const paper = await page.context().newPage();
  await paper.setContent((await page.locator('#printed-report').getAttribute('srcdoc'))!);
  for (const format of ['Letter', 'A4']) {
    const pages = (await paper.pdf({ format })).toString('latin1').match(/\/Type \/Page\b/g);
    expect(pages).toHaveLength(3);
  }
});
