import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { button, CRAMPED, expectAccessible, field, openApp, screenshot, see, tab } from '../support/browser';
import type { TestClient } from '../support/client';
import { inMay, orderBody } from '../support/medicines';
import { startTestServer, type TestServer } from '../support/server';

let server: TestServer;
let admin: TestClient;
let patient: any;

beforeAll(async () => void (server = await startTestServer({ at: inMay(6, '07:00') })));
afterAll(() => server.close());
beforeEach(async () => {
  await server.moveClock(inMay(6, '07:00'));
  admin = await server.newFacility();
  patient = await admin.addPatient();
});

const order = (fields = {}) => admin.create('addMedication', orderBody(patient, fields));
const orders = () => admin.list('listMedications');
const marks = async () => (await admin.call('getChart', { id: patient.id })).doseMark;
const addAllergy = (allergen: string) =>
  admin.create('addAllergy', { patientId: patient.id, allergen, reaction: 'Hives', severity: 'severe' });
const openMeds = (options = {}) => openApp(server, admin, { path: `/patients/${patient.id}?tab=meds`, ...options });
const openSchedule = (options = {}) => openApp(server, admin, { path: '/schedule', ...options });
const choice = (page, name: string, role = 'radio') => page.getByRole(role, { name });

async function startOrder(page, name: string, dose: string) {
  await button(page, 'Add medicine').click();
  await field(page, 'Search medicines').fill(name.toLowerCase());
  await button(page, name).click();
  await field(page, 'Dose').fill(dose);
}

it('Acceptance 4: Allergy conflict', async () => {
  await addAllergy('Penicillin');
  const page = await openMeds();
  await startOrder(page, 'Amoxicillin', '500 mg');
  await choice(page, '08:00', 'checkbox').click();
  await see(page, 'Penicillin (severe: Hives)');
  await button(page, 'Save').click();
  await see(page, 'Tick Override and give a reason');
  await choice(page, 'Override', 'checkbox').click();
  await button(page, 'Save').click();
  await see(page, 'This is needed');
  await screenshot(page, 'medicines-conflict');
  await expectAccessible(page);
  expect(await orders()).toEqual([]);

  await field(page, 'Reason for the override').fill('Physician agrees');
  await button(page, 'Save').click();
  await see(page, 'Allergy overridden');
  await expect.poll(orders).toMatchObject([{ overrideReason: 'Physician agrees', overriddenBy: admin.staff.id }]);
  expect(await admin.alerts()).toEqual([]);
});

it('Acceptance 5: Missed dose', async () => {
  const morning = await openMeds();
  await startOrder(morning, 'Metformin', '500 mg');
  await choice(morning, '08:00', 'checkbox').click();
  await button(morning, 'Save').click();
  await expect.poll(orders).toHaveLength(1);

  await server.moveClock(inMay(6, '09:01'));
  const page = await openSchedule();
  await button(page, /Metformin.*Missed/).waitFor();
  await tab(page, /Alerts/).click();
  await see(page, 'Missed dose');

  await tab(page, /Schedule/).click();
  await button(page, /^Metformin.*Missed/).click();
  await screenshot(page, 'medicines-missed');
  await field(page, 'When').fill('2031-05-06T08:10');
  await button(page, 'Given').click();
  await expect.poll(marks).toMatchObject([{ status: 'given', at: inMay(6, '08:10') }]);
  expect(await admin.alerts()).toMatchObject([{ kind: 'missed_dose', status: 'resolved' }]);
});

it('warns of a low glucose before insulin, keeps the units, and takes a mark back', async () => {
  await order({ name: 'insulin lispro', dose: '4 units' });
  await server.moveClock(inMay(6, '08:05'));
  await admin.addReading(patient, 62);
  const page = await openSchedule();
  await button(page, /Insulin lispro.*Due/).click();
  await see(page, 'Glucose was low: 62 mg/dL');
  await field(page, 'Units given (optional)').fill('2,5');
  await screenshot(page, 'medicines-insulin');
  await expectAccessible(page);
  await button(page, 'Given').click();
  await button(page, 'Record as given').click();
  await expect.poll(marks).toMatchObject([{ amount: 2.5 }]);

  await button(page, /Insulin lispro.*Given/).click();
  await see(page, 'Test Admin · 2.5 units');
  await button(page, 'Entered in error').click();
  await field(page, 'Reason').fill('Wrong resident');
  await button(page, 'Save').click();
  await see(page, 'Entered in error: Wrong resident');
  await button(page, 'Refused').click();
  await button(page, /Insulin lispro.*Refused/).waitFor();
});

it('marks a dose offline, and flags an offline order that conflicts on arrival', async () => {
  await order();
  await server.moveClock(inMay(6, '08:05'));
  const page = await openMeds();
  await button(page, /Mark the 08:00 dose/).waitFor();
  await server.stop();
  try {
    await button(page, /Mark the 08:00 dose/).click();
    await see(page, 'A colleague may have given this since');
    await button(page, 'Given').click();
    await see(page, '100% given');
    await startOrder(page, 'Amoxicillin', '500 mg');
    await choice(page, '21:00', 'checkbox').click();
    await see(page, /^Unchecked/);
    await button(page, 'Save').click();
    await see(page, 'Allergies unchecked');
    await page.context().setOffline(true);
  } finally {
    await server.start();
  }
  await addAllergy('Penicillin');
  await page.context().setOffline(false);
  await see(page, /^Allergy conflict$/);
  await expect.poll(() => admin.alerts()).toMatchObject([{ kind: 'allergy_conflict', status: 'open' }]);
  expect(await marks()).toHaveLength(1);

  await button(page, /^Amoxicillin/).click();
  await screenshot(page, 'medicines-flagged');
  await button(page, 'Keep it, with an override').click();
  await field(page, 'Reason for the override').fill('Physician agrees');
  await button(page, 'Save').click();
  await see(page, 'Overridden by Test Admin');
  await expect.poll(() => admin.alerts()).toMatchObject([{ status: 'resolved' }]);
});

it('flags a medicine and asks before its dose, for an allergy recorded offline', async () => {
  await order({ name: 'amoxicillin' });
  await server.moveClock(inMay(6, '08:05'));
  const page = await openMeds();
  await button(page, /Mark the 08:00 dose/).waitFor();
  await page.context().setOffline(true);
  await tab(page, 'Allergies').click();
  await button(page, 'Add allergy').click();
  await field(page, 'Allergen').fill('PCN');
  await choice(page, 'Severe').click();
  await button(page, 'Save').click();
  await tab(page, 'Meds').click();
  await see(page, /^Allergy conflict$/);
  await button(page, /Mark the 08:00 dose/).click();
  await see(page, 'This medicine conflicts with a recorded allergy');
});

it('asks before a dose that follows a late one closely', async () => {
  const { id } = await order({ times: ['08:00', '12:00'] });
  await server.moveClock(inMay(6, '11:50'));
  await admin.create('markDose', { medicationId: id, dueAt: inMay(6, '08:00'), status: 'given', at: server.now() });
  await server.moveClock(inMay(6, '12:05'));
  const page = await openMeds();
  await button(page, /Mark the 12:00 dose/).click();
  await see(page, 'Close to another dose');
  await screenshot(page, 'medicines-close');
  await button(page, 'Given').click();
  await button(page, 'Record as given').click();
  await expect.poll(marks).toHaveLength(2);
});

it('asks whether a passed dose is owed, and warns of an ingredient already taken', async () => {
  await order({ name: 'Janumet', times: ['21:00'] });
  await server.moveClock(inMay(6, '10:00'));
  const page = await openMeds();
  await startOrder(page, 'Metformin', '500 mg');
  await see(page, 'Already takes metformin');
  await choice(page, '08:00', 'checkbox').click();
  await button(page, 'Save').click();
  await see(page, 'Choose one of these');
  await choice(page, 'Yes, due now').click();
  await screenshot(page, 'medicines-owed');
  await button(page, 'Save').click();
  await button(page, /Mark the 10:0\d dose/).click();
  await button(page, 'Given').click();
  await expect.poll(marks).toHaveLength(1);
});

it('changes an order without repeating the dose just given, and stops it', async () => {
  const { id } = await order();
  await server.moveClock(inMay(6, '08:20'));
  await admin.create('markDose', { medicationId: id, dueAt: inMay(6, '08:00'), status: 'given', at: server.now() });
  const page = await openApp(server, admin, { path: `/medications/${id}` });
  await button(page, 'Change order').click();
  await field(page, 'Dose').fill('850 mg');
  await choice(page, '08:00', 'checkbox').click();
  await button(page, 'Another time').click();
  await field(page, 'Other time 1').fill('09:00');
  await choice(page, 'No, start after it').click();
  await button(page, 'Save').click();
  await see(page, 'Changed by Test Admin');
  await button(page, /Today, 08:00 500 mg.*Given/).waitFor();
  const dueTimes = async () =>
    (await admin.list('listDoses', { query: { from: inMay(6, '00:00'), to: inMay(8, '00:00') } })).map(
      (dose) => dose.dueAt,
    );
  await expect.poll(dueTimes).toEqual([inMay(6, '08:00'), inMay(7, '09:00')]);

  await button(page, 'Stop').click();
  await button(page, 'Stop medicine').click();
  await see(page, 'Stopped by Test Admin');
  await expect.poll(dueTimes).toEqual([inMay(6, '08:00')]);
});

it('takes a reason for an as-needed dose inside its gap', async () => {
  const page = await openMeds();
  await startOrder(page, 'Acetaminophen', '500 mg');
  await choice(page, 'As needed').click();
  await field(page, 'Least hours between doses').fill('4');
  await field(page, 'Most doses in 24 hours').fill('3');
  await button(page, 'Save').click();
  await button(page, /Record a dose/).click();
  await button(page, 'Given').click();
  await see(page, 'Given once in 14 days');

  await button(page, /Record a dose/).click();
  await see(page, 'Doses must be 4 h apart');
  await button(page, 'Given').click();
  await see(page, 'Give a reason for passing');
  await screenshot(page, 'medicines-as-needed');
  await field(page, 'Reason for giving it anyway').fill('Physician agrees');
  await button(page, 'Given').click();
  await expect.poll(marks).toHaveLength(2);
  expect(await admin.alerts()).toEqual([]);
});

it('reminds in the page at the due time, and leads to today’s doses', async () => {
  await order();
  await server.moveClock('2031-05-06T07:59:00Z');
  const page = await openSchedule({ prepare: (blank) => blank.clock.install() });
  await button(page, /Metformin.*Later/).waitFor();
  await button(page, 'Next day').click();
  // The clocks move in step. If the server's leapt ahead, the app would follow it, and the reminder would come and go.
  while (server.now() < inMay(6, '08:00')) await Promise.all([server.moveClock(1000), page.clock.runFor(1000)]);
  await see(page, '1 dose due at 08:00');
  await button(page, 'View').click();
  await button(page, /^Metformin.*Due/).click();
  await button(page, 'Given').click();
  await expect.poll(marks).toMatchObject([{ dueAt: inMay(6, '08:00') }]);
});

it('shows the demo’s day, week and medicines, also when cramped', async () => {
  await server.moveClock(inMay(6, '12:10'));
  const demo = await server.seedDemo();
  await server.moveClock(60_000);
  expect((await demo.admin.alerts()).filter(({ kind }) => kind.endsWith('_dose'))).toEqual([]);
  for (const [name, options] of [
    ['phone', {}],
    ['cramped', CRAMPED],
  ] as const) {
    const page = await openApp(server, demo.admin, { ...options, path: '/schedule' });
    await button(page, /^Metformin/)
      .first()
      .waitFor();
    await see(page, /^(Earlier today|Hoy, más temprano)$/);
    await screenshot(page, `schedule-day-${name}`);
    await expectAccessible(page);
    await button(page, /^Insulin glargine/)
      .first()
      .click();
    await screenshot(page, `schedule-sheet-${name}`);
    await button(page, /^(Close|Cerrar)$/).click();
    await tab(page, /^(Week|Semana)$/).click();
    await see(page, /^(Tomorrow|Mañana)$/);
    await screenshot(page, `schedule-week-${name}`);

    await page.goto(`${server.url}/patients/${demo.home.residents.runsHigh.id}?tab=meds`);
    await see(page, /\d+ (refused|rechazadas)/);
    await screenshot(page, `medicines-tab-${name}`);
    await expectAccessible(page);
    await button(page, /^Insulin glargine/).click();
    await screenshot(page, `medicines-detail-${name}`);
    await expectAccessible(page);
    await button(page, /^(Change order|Cambiar pauta)$/).click();
    await screenshot(page, `medicines-change-${name}`);
  }
});
