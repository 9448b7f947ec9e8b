import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { DAY, elapsed, HOUR, MINUTE } from '../../core/time/instants';
import { button, expectAccessible, field, gone, openApp, screenshot, see, tab, text } from '../support/browser';
import { eventually, type TestClient } from '../support/client';
import { leaveEntries } from '../support/offlineDevice';
import { enterReading, goOffline, goOnline, saveReading, storedKeys } from '../support/offlineSteps';
import { startTestServer, TEST_CODE, type TestServer } from '../support/server';

let server: TestServer;
let admin: TestClient;
let patient: any;

beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
  admin = await server.newFacility();
  patient = await admin.addPatient();
});

const storedValues = async () => (await admin.readings(patient)).map(({ value1 }) => value1).sort();

async function signIn(page, email) {
  await field(page, 'Email').fill(email);
  await button(page, 'Send code').click();
  await field(page, 'Six-digit code').fill(TEST_CODE);
  await button(page, 'Sign in').click();
  await button(page, 'Not now').click();
}

it('Acceptance 9: Offline entry', async () => {
  const path = `/patients/${patient.id}`;
  const first = await openApp(server, await admin.addCaretaker([patient]), { path });
  const second = await openApp(server, admin, { path });
  await tab(second, /^Weight/).click();
  await goOffline(first);
  await saveReading(first, '71.5', 'Weight');
  await see(first, '1 entry waiting to send');
  await see(first, /^Waiting to send$/);
  await expectAccessible(first);
  await screenshot(first, 'offline-entry');
  expect(await storedValues()).toEqual([]);

  await goOnline(first);
  await text(second, '71.5').first().waitFor({ timeout: 3000 });
  await gone(first, /waiting to send/i);
  expect(await storedValues()).toEqual([71.5]);
});

it('opens with no network on screens that were never visited, and says how old the data is', async () => {
  await admin.addReading(patient, 260);
  await admin.create('addAllergy', { patientId: patient.id, allergen: 'latex', reaction: 'rash', severity: 'mild' });
  const order = { name: 'metformin', dose: '500 mg', times: ['08:00'], startDate: server.now().slice(0, 10) };
  await admin.create('addMedication', { patientId: patient.id, ...order });
  const page = await openApp(server, admin);
  await goOffline(page);

  await page.clock.install({ time: Date.now() + 3 * HOUR + MINUTE });
  await page.goto(`/patients/${patient.id}`);
  await see(page, 'Offline · updated 3 h ago');
  await see(page, '260');
  await see(page, /latex/i);
  await tab(page, 'Meds').click();
  await see(page, /metformin/i);
  await page.goto('/alerts');
  await see(page, /260 mg\/dL/);
  await screenshot(page, 'offline-opened');
});

it('shows the cache while the server is slow', async () => {
  const page = await openApp(server, admin, { serviceWorkers: 'block' });
  await eventually(async () => (await storedKeys(page, 'cache/')).some((key) => key.endsWith('list/alert')));
  await page.route('**/api/**', () => undefined);
  await page.routeWebSocket('**/api/realtime', () => undefined);
  await page.reload();
  await see(page, 'Test Patient');
  await see(page, 'Connecting… · updated just now');
});

it('takes a new patient, an allergy and a reading offline, and keeps them through a restart', async () => {
  const home = await server.newFacility();
  const page = await openApp(server, home);
  await goOffline(page, { patients: 0 });
  await button(page, 'Add patient').first().click();
  await field(page, 'Name').fill('Offline Patient');
  await field(page, 'Date of birth').fill('1941-04-05');
  await field(page, 'Room').fill('4');
  await page.getByRole('radio', { name: 'Type 2' }).click();
  await button(page, 'Save').click();
  await text(page, 'Offline Patient').first().click();
  await tab(page, 'Allergies').click();
  await button(page, 'Add allergy').first().click();
  await field(page, 'Allergen').fill('penicillin');
  await field(page, 'Reaction').fill('hives');
  await page.getByRole('radio', { name: 'Severe' }).click();
  await button(page, 'Save').click();
  await tab(page, 'Vitals').click();
  await saveReading(page, '250');
  await see(page, 'Nobody else has been told yet');

  await page.goto('/');
  for (const name of ['Alerts', 'Schedule', 'Diet Plans', 'Devices', 'Patients']) {
    await tab(page, name).click();
    await see(page, '3 entries waiting to send');
  }
  await screenshot(page, 'offline-chain');
  await goOnline(page);
  await gone(page, /waiting to send/i);
  await expect.poll(() => home.list('listPatients')).toMatchObject([{ latestGlucose: { value1: 250 }, openAlerts: 1 }]);
  expect(await home.list('listAllergies')).toMatchObject([{ allergen: 'penicillin' }]);
});

it('goes on sending after a sign-out, and shows the next person nothing of the last', async () => {
  const night = await admin.addCaretaker([patient], { name: 'Night Caretaker' });
  const day = await admin.addCaretaker([], { name: 'Day Caretaker' });
  const page = await openApp(server, night);
  await see(page, 'Night Caretaker');
  await night.call('setShift', { body: { on: true } });
  await page.route(/api\/(readings|me\/shift)$/, (route) => route.abort());
  await saveReading(page, '140');
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await see(page, '1 entry has not reached the server');
  await screenshot(page, 'sign-out-warning');
  await button(page.getByRole('alertdialog').or(page.getByRole('dialog')), 'Sign out')
    .last()
    .click();
  await see(page, '1 unsent entry is kept safe on this device');
  await screenshot(page, 'signed-out-with-entries');
  expect(await storedKeys(page, 'cache/')).toEqual([]);

  await page.reload();
  await signIn(page, day.email);
  await see(page, 'Day Caretaker');
  await see(page, 'No patients yet');
  expect(await text(page, /Test Patient|waiting to send/).count()).toBe(0);

  await page.unrouteAll();
  await expect.poll(() => admin.readings(patient)).toMatchObject([{ value1: 140, enteredBy: night.staff.id }]);
  await expect.poll(async () => (await night.send('me')).status).toBe(401);
  expect(await admin.list('listPresence')).toEqual([]);
  await expect.poll(async () => (await storedKeys(page, 'token-')).length).toBe(1);
});

it('returns to Sign-in when the token has expired, and loses nothing', async () => {
  const caretaker = await admin.addCaretaker([patient]);
  const page = await openApp(server, caretaker);
  await goOffline(page);
  await saveReading(page, '140');
  await caretaker.call('signOut');
  await goOnline(page);
  await see(page, '1 unsent entry is kept safe on this device');
  expect(await storedValues()).toEqual([]);
  await signIn(page, caretaker.email);
  await expect.poll(storedValues).toEqual([140]);
});

it.each([-2 * DAY, 5 * HOUR])('records the right time offline on a phone whose clock is %i ms out', async (error) => {
  const page = await openApp(server, admin, { prepare: (blank) => blank.clock.install({ time: Date.now() + error }) });
  await goOffline(page);
  await page.reload();
  await saveReading(page, '140');
  const trueTime = server.now();
  await goOnline(page);
  const reading = await eventually(async () => (await admin.readings(patient))[0]);
  expect(Math.abs(elapsed(trueTime, reading.takenAt))).toBeLessThan(2 * MINUTE);
});

it('keeps the form open when the disk cannot be written', async () => {
  const page = await openApp(server, admin);
  await page.evaluate(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = function (key, value) {
      if (key.startsWith('outbox/') && !('mended' in window)) throw new DOMException('Full', 'QuotaExceededError');
      setItem.call(this, key, value);
    };
  });
  await enterReading(page, '140');
  await see(page, 'this device could not store the entry');
  expect(await page.getByRole('textbox', { name: 'Glucose' }).inputValue()).toBe('140');
  await screenshot(page, 'disk-write-failed');
  await page.evaluate(() => Object.assign(window, { mended: true }));
  await button(page, 'Save').click();
  await expect.poll(storedValues).toEqual([140]);
});

it("does not let two tabs lose each other's entries, and signs both out together", async () => {
  const first = await openApp(server, admin);
  const second = await first.context().newPage();
  await second.goto('/');
  await goOffline(first);
  await Promise.all([saveReading(first, '101'), saveReading(second, '102')]);
  for (const page of [first, second]) await see(page, '2 entries waiting to send');
  await goOnline(first);
  for (const page of [first, second]) await gone(page, /waiting to send|Offline/i);
  await expect.poll(storedValues).toEqual([101, 102]);

  await button(first, 'Settings').click();
  await button(first, 'Sign out').click();
  await see(second, 'Send code');
  await expect.poll(() => storedKeys(second, 'cache/')).toEqual([]);
});

it('drains 1,000 entries in order, with progress', async () => {
  const page = await openApp(server, admin);
  await goOffline(page);
  await leaveEntries(page, admin, async (device) => {
    for (let room = 1; room <= 100; room++) {
      const readings = Array.from({ length: 9 }, () => ({ body: admin.reading(patient, 120) as any }));
      await device.writer.saveAll('addReading', readings);
      await device.save('editPatient', { id: patient.id, body: { room: `${room}` } });
    }
  });
  await see(page, '1000 entries waiting to send');

  const { events, socket } = await admin.listen();
  let resume = () => {};
  await page.route('**/api/entries', async (route) => {
    if (route.request().postData()?.includes('"room":"50"')) await new Promise<void>((resolve) => (resume = resolve));
    await route.continue();
  });
  await goOnline(page);
  await see(page, '409 of 1000 sent');
  await expectAccessible(page);
  await screenshot(page, 'draining');
  resume();
  await gone(page, /Sending|waiting to send/);
  expect(await admin.readings(patient)).toHaveLength(900);
  const rooms = events.filter(({ type }) => type === 'patient').map(({ data }) => Number(data.room));
  expect(rooms).toEqual(Array.from({ length: 100 }, (_, index) => index + 1));
  socket.close();
});
