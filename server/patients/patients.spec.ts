import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { ENTERED_AT_HEADER } from '../../core/api/call';
import { HOUR } from '../../core/time/instants';
import { newId } from '../../tests/support/client';
import { startTestServer } from '../../tests/support/server';

let server, admin, patient;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
  admin = await server.newFacility();
  patient = await admin.addPatient();
});

const edit = (body, headers = {}) => admin.send('editPatient', { id: patient.id, body, headers });

it('keeps both of two edits to different limits', async () => {
  await Promise.all([
    edit({ limits: { glucose: { low: 90, high: 200 } } }),
    edit({ limits: { systolic: { low: 100, high: 150 } } }),
  ]);
  const { limits } = await admin.call('getPatient', { id: patient.id });
  expect([limits.glucose.low, limits.systolic.low, limits.diastolic.low]).toEqual([90, 100, 60]);
});

it('answers a replayed edit with the patient as they now are', async () => {
  const first = { 'idempotency-key': newId() };
  await edit({ room: '7' }, first);
  await edit({ room: '9' });
  expect((await edit({ room: '7' }, first)).body.room).toBe('9');
});

it("keeps an edit whose key was used for another patient's", async () => {
  const headers = { 'idempotency-key': newId() };
  await edit({ room: '7' }, headers);
  const { id } = await admin.addPatient();
  expect((await admin.call('editPatient', { id, headers, body: { room: '8' } })).room).toBe('8');
});

it('does not restart a shift on a replay, and still answers each row of a replayed batch', async () => {
  const headers = { 'idempotency-key': newId() };
  await admin.call('setShift', { headers, body: { on: true } });
  await admin.call('setShift', { body: { on: false } });
  expect(await admin.call('setShift', { headers, body: { on: true } })).toMatchObject({ shiftEndsAt: null });
  const batch = { headers, body: { items: [admin.reading(patient, 100)] } };
  await admin.call('addReadings', batch);
  expect((await admin.call('addReadings', batch)).items).toMatchObject([{ outcome: 'repeated' }]);
});

it.each([
  [{ name: 'x'.repeat(201) }, 'name', 'Use at most 200 characters'],
  [{ name: 'a\0b' }, 'name', 'The text contains a character that cannot be stored'],
  [{ dob: '1940-06-31' }, 'dob', 'Enter a date that exists'],
  [{ dob: '2999-01-01' }, 'dob', 'This is in the future'],
  [
    { limits: { glucose: { low: 180, high: 180 } } },
    'limits.glucose.low',
    'The low limit must be below the high limit',
  ],
])('refuses bad details and names the cause: %#', async (body, field, message) => {
  expect(await edit(body)).toMatchObject({ status: 422, body: { error: { field, message } } });
});

it('stores text as text, and a phone number as E.164', async () => {
  const name = `O'Test"; drop table patient; -- <b>`;
  await edit({ name, guardianPhone: '001 (202) 555-0143' });
  expect(await admin.list('listPatients')).toMatchObject([{ name, guardianPhone: '+12025550143' }]);
});

it('hides an archived patient, keeps the history, and notes when they were absent', async () => {
  await admin.addReading(patient, 300);
  const left = server.now(-HOUR);
  await edit({ archived: true }, { [ENTERED_AT_HEADER]: left });
  expect(await admin.list('listPatients')).toEqual([]);
  expect(await admin.alerts()).toEqual([]);
  expect(await admin.alerts(patient)).toHaveLength(1);
  expect(await admin.list('listPatients', { query: { archived: true } })).toHaveLength(1);
  expect((await edit({ archived: false })).body.absences).toEqual([{ from: left, to: expect.any(String) }]);
  expect(await admin.readings(patient)).toHaveLength(1);
  expect(await admin.alerts(patient)).toMatchObject([{ resolution: 'patient_archived' }]);
});

it('tells a caretaker when their patients change', async () => {
  const caretaker = await admin.addCaretaker([patient]);
  const { next } = await caretaker.listen();
  await admin.call('assignCaretakers', { id: patient.id, body: { staffIds: [] } });
  await next('scope');
  expect(await caretaker.list('listPatients')).toEqual([]);
});

it("leaves a former caretaker only the room of urgent alerts and their own, and no say in a colleague's marks", async () => {
  const caretaker = await admin.addCaretaker([patient]);
  await admin.addReading(patient, 300);
  const [ordinary] = await caretaker.alerts();
  await admin.addReading(patient, 40);
  const order = await admin.create('addMedication', {
    patientId: patient.id,
    name: 'paracetamol',
    dose: '500 mg',
    asNeeded: { minGapHours: 0, maxPerDay: 4 },
    startDate: '2020-01-01',
  });
  const mark = (staff) =>
    staff.create('markDose', { medicationId: order.id, status: 'skipped', dueAt: server.now(), at: server.now() });
  const colleagues = await mark(admin);
  await admin.call('assignCaretakers', { id: patient.id, body: { staffIds: [] } });
  await caretaker.addReading(patient, 200);

  expect(await caretaker.alerts()).toMatchObject([
    { kind: 'vital_high', patientId: null },
    { kind: 'vital_low', patientId: null },
  ]);
  expect((await caretaker.send('handleAlert', { id: ordinary.id, body: { status: 'acknowledged' } })).status).toBe(404);
  const retract = async ({ id }) => (await caretaker.send('retractDoseMark', { id, body: { reason: 'Error' } })).status;
  expect([await retract(colleagues), await retract(await mark(caretaker))]).toEqual([404, 200]);
});

it('answers a broken address in the usual shape', async () => {
  expect((await server.app.inject('/api/patients/%zz')).json().error.code).toBe('malformed_request');
});

it('refuses a request that is too large or no JSON', async () => {
  const post = async (body) => {
    const headers = { authorization: `Bearer ${admin.token}`, 'content-type': 'application/json' };
    return (await server.app.inject({ method: 'POST', url: '/api/patients', headers, body })).json().error.code;
  };
  expect([await post(' '.repeat(1024 * 1024 + 1)), await post('{')]).toEqual([
    'request_too_large',
    'malformed_request',
  ]);
});
