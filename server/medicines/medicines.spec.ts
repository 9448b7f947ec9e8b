import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { ENTERED_AT_HEADER } from '../../core/api/call';
import { MINUTE } from '../../core/time/instants';
import { newId, type TestClient } from '../../tests/support/client';
import { inMay, orderBody } from '../../tests/support/medicines';
import { startTestServer, type TestServer } from '../../tests/support/server';
import { sweepDoses } from './sweep';

let server: TestServer;
let admin: TestClient;
let patient: any;
const EIGHT = inMay(6, '08:00');

beforeAll(async () => void (server = await startTestServer({ at: inMay(6, '07:00') })));
afterAll(() => server.close());
beforeEach(async () => {
  await server.moveClock(inMay(6, '07:00'));
  admin = await server.newFacility();
  patient = await admin.addPatient();
});

const order = (fields = {}) => admin.create('addMedication', orderBody(patient, fields));
const tryOrder = (fields = {}, headers = {}) =>
  admin.send('addMedication', { body: orderBody(patient, fields), headers });
const markBody = (medication: any, fields = {}) => ({
  id: newId(),
  medicationId: medication.id,
  dueAt: EIGHT,
  status: 'given',
  at: server.now(),
  ...fields,
});
const mark = (medication: any, fields = {}, by = admin) => by.call('markDose', { body: markBody(medication, fields) });
const retract = ({ id }: any) => admin.call('retractDoseMark', { id, body: { reason: 'Wrong resident' } });
const addAllergy = (allergen: string) =>
  admin.create('addAllergy', { patientId: patient.id, allergen, reaction: 'Hives', severity: 'severe' });
const alerts = async (kind: string) => (await admin.alerts(patient)).filter((alert) => alert.kind === kind);
const statuses = async (kind: string) => (await alerts(kind)).map((alert) => alert.status).sort();
const stored = async ({ id }: any) => (await admin.list('listMedications')).find((medication) => medication.id === id);
const doses = async (days = 1) =>
  (await admin.list('listDoses', { query: { from: inMay(6, '00:00'), to: inMay(6 + days, '00:00') } })).map(
    ({ dueAt, status }) => `${dueAt.slice(8, 16)} ${status}`,
  );

describe('an order', () => {
  it('is refused without times, or with an end before its start', async () => {
    expect((await tryOrder({ times: [] })).body.error).toMatchObject({ code: 'no_dose_times', field: 'times' });
    expect((await tryOrder({ times: ['8 am'] })).body.error.code).toBe('invalid_time');
    expect((await tryOrder({ endDate: '2019-01-01' })).body.error.code).toBe('ends_before_start');
  });

  it('is out of reach for a caretaker of other patients', async () => {
    const medication = await order();
    const marked = await mark(medication, { status: 'skipped' });
    const outsider = await admin.addCaretaker([await admin.addPatient()]);
    const window = { from: inMay(6, '00:00'), to: inMay(7, '00:00') };
    const replies = await Promise.all([
      outsider.send('addMedication', { body: orderBody(patient) }),
      outsider.send('stopMedication', { id: medication.id, body: {} }),
      outsider.send('overrideConflict', { id: medication.id, body: { reason: 'Agreed' } }),
      outsider.send('markDose', { body: markBody(medication) }),
      outsider.send('retractDoseMark', { id: marked.id, body: { reason: 'Wrong' } }),
      outsider.send('listDoses', { query: { ...window, patientId: patient.id } }),
    ]);
    expect(replies.map((reply) => reply.status)).toEqual(Array(6).fill(404));
    expect(await outsider.list('listDoses', { query: window })).toEqual([]);
    expect(await outsider.list('listMedications')).toEqual([]);
  });

  it('is stopped by its change, which only one of two colleagues can make', async () => {
    const former = await order();
    const changes = await Promise.all(['750 mg', '1 g'].map((dose) => tryOrder({ replacesId: former.id, dose })));
    expect(changes.map((reply) => reply.body.error?.code).sort()).toEqual(['order_already_changed', undefined]);
    expect((await stored(former)).stoppedBy).toBe(admin.staff.id);
    expect(await doses()).toEqual(['06T08:00 due']);
    expect((await admin.send('stopMedication', { id: former.id, body: {} })).status).toBe(409);
  });

  it('is listed after its stop only where a dose was marked', async () => {
    const medication = await order();
    await mark(medication, { dueAt: inMay(7, '08:00'), status: 'skipped' });
    await admin.call('stopMedication', { id: medication.id, body: {} });
    const query = { from: inMay(7, '00:00'), to: inMay(9, '00:00') };
    expect(await admin.list('listDoses', { query })).toMatchObject([{ dueAt: inMay(7, '08:00'), status: 'skipped' }]);
  });

  it('cannot replace another patient’s', async () => {
    const other = await admin.create('addMedication', orderBody(await admin.addPatient()));
    expect((await tryOrder({ replacesId: other.id })).body.error.field).toBe('replacesId');
  });

  it('lists a long period in pages, and refuses one over a year', async () => {
    const times = Array.from({ length: 24 }, (_, hour) => `${String(hour).padStart(2, '0')}:00`);
    await order({ times });
    await order({ name: 'lisinopril', times });
    const query = { from: inMay(7, '00:00'), to: '2032-05-06T00:00:00Z' };
    expect((await admin.call('listDoses', { query })).next).not.toBeNull();
    expect(await admin.list('listDoses', { query })).toHaveLength(365 * 48);
    expect((await admin.send('listDoses', { query: { ...query, to: '2033-01-01T00:00:00Z' } })).body.error.code).toBe(
      'period_too_long',
    );
  });
});

describe('the allergy check', () => {
  const name = 'amoxicillin';

  it('blocks until a reason is given, and keeps who, when and why', async () => {
    const allergy = await addAllergy('Penicillin');
    expect(await tryOrder({ name, overrideReason: '  ' })).toMatchObject({
      status: 409,
      body: { error: { code: 'allergy_conflict' } },
    });
    expect((await tryOrder({ name, check: { verdict: 'block', conflictIds: [allergy.id] } })).status).toBe(409);
    expect(await order({ name, overrideReason: 'Physician agrees' })).toMatchObject({
      allergyVerdict: 'block',
      overriddenIds: [allergy.id],
      overriddenBy: admin.staff.id,
      overriddenAt: expect.stringContaining('2031-05-06T07:00'),
    });
    expect(await alerts('allergy_conflict')).toEqual([]);
  });

  it('stores, flags and alerts when an unchecked order conflicts on arrival', async () => {
    const allergy = await addAllergy('Penicillin');
    const medication = await order({ name, check: { verdict: 'unchecked', conflictIds: [] } });
    expect(medication).toMatchObject({ allergyVerdict: 'block', conflictIds: [allergy.id], overriddenIds: [] });
    expect(await statuses('allergy_conflict')).toEqual(['open']);
    await admin.call('overrideConflict', { id: medication.id, body: { reason: 'Physician agrees' } });
    expect(await statuses('allergy_conflict')).toEqual(['resolved']);
  });

  it('does not let an override answer for an allergy recorded while the order waited', async () => {
    await addAllergy('Penicillin');
    const headers = { [ENTERED_AT_HEADER]: server.now(MINUTE) };
    await server.moveClock(10 * MINUTE);
    await addAllergy('Amoxil');
    expect((await tryOrder({ name, overrideReason: 'Physician agrees' }, headers)).body.overriddenIds).toHaveLength(1);
    expect((await alerts('allergy_conflict')).map((alert) => alert.facts.allergen)).toEqual(['Amoxil']);
  });

  it('alerts once for a later allergy, and no longer once the medicine is stopped', async () => {
    const medication = await order({ name });
    await addAllergy('Penicillin');
    await addAllergy('Latex');
    expect(await statuses('allergy_conflict')).toEqual(['open']);
    await admin.call('stopMedication', { id: medication.id, body: {} });
    expect(await statuses('allergy_conflict')).toEqual(['resolved']);
  });
});

describe('a missed dose', () => {
  it('alerts once, after 60 minutes, however many sweep', async () => {
    await order();
    await server.moveClock(inMay(6, '08:59'));
    expect(await alerts('missed_dose')).toEqual([]);
    const listener = await admin.listen();
    await Promise.all([server.moveClock(inMay(6, '09:00')), sweepDoses(server.services), sweepDoses(server.services)]);
    expect((await listener.next('alert')).kind).toBe('missed_dose');
    listener.socket.close();
    await server.moveClock(inMay(6, '15:00'));
    expect(await statuses('missed_dose')).toEqual(['open']);
  });

  it('is caught up with after downtime, but not for a time away', async () => {
    await order();
    await admin.call('editPatient', { id: patient.id, body: { away: true } });
    await server.moveClock(inMay(6, '20:00'));
    await admin.call('editPatient', { id: patient.id, body: { away: false } });
    await server.stop();
    await server.start();
    await server.moveClock(inMay(8, '12:00'));
    expect((await alerts('missed_dose')).map((alert) => alert.facts.dueAt).sort()).toEqual([
      inMay(7, '08:00'),
      inMay(8, '08:00'),
    ]);
  });

  it('follows a departure and a return that waited in an outbox', async () => {
    await order({ times: ['08:00', '12:00'] });
    const setAway = (away: boolean, time: string) =>
      admin.call('editPatient', { id: patient.id, body: { away }, headers: { [ENTERED_AT_HEADER]: inMay(6, time) } });
    await server.moveClock(inMay(6, '09:30'));
    await setAway(true, '07:30');
    expect(await statuses('missed_dose')).toEqual(['resolved']);
    await server.moveClock(inMay(6, '14:00'));
    await setAway(false, '11:00');
    await server.moveClock(MINUTE);
    expect(await doses()).toEqual(['06T12:00 missed']);
    expect(await statuses('missed_dose')).toEqual(['open', 'resolved']);
  });

  it('is put right by a late mark, and missed again when that was an error', async () => {
    const medication = await order();
    await server.moveClock(inMay(6, '09:30'));
    const late = await mark(medication);
    expect(await alerts('missed_dose')).toMatchObject([{ status: 'resolved', resolution: 'marked_late' }]);
    await retract(late);
    await server.moveClock(MINUTE);
    expect(await doses()).toEqual(['06T08:00 missed']);
    expect(await statuses('missed_dose')).toEqual(['open', 'resolved']);
  });

  it('is taken back by a stop that was made earlier, offline', async () => {
    const { id } = await order();
    await server.moveClock(inMay(6, '09:30'));
    await admin.call('stopMedication', { id, body: {}, headers: { [ENTERED_AT_HEADER]: inMay(6, '07:30') } });
    expect(await doses()).toEqual([]);
    expect(await statuses('missed_dose')).toEqual(['resolved']);
  });

  it('follows a change of zone, which leaves marked doses alone', async () => {
    const medication = await order({ times: ['08:00', '20:00'] });
    await server.moveClock(EIGHT);
    await mark(medication);
    await server.moveClock(inMay(6, '10:00'));
    await admin.call('editFacility', { id: admin.facility.id, body: { timeZone: 'Europe/Moscow' } });
    await server.moveClock(inMay(6, '18:00'));
    expect(await doses()).toEqual(['06T08:00 given', '06T17:00 missed']);
    expect(await statuses('missed_dose')).toEqual(['open']);
  });
});

describe('a mark', () => {
  it('is refused for a time that the order does not name, or from the future', async () => {
    const medication = await order();
    const refusal = async (fields: object) =>
      (await admin.send('markDose', { body: markBody(medication, fields) })).body.error.code;
    expect(await refusal({ dueAt: inMay(6, '08:30') })).toBe('not_a_dose_time');
    expect(await refusal({ at: EIGHT })).toBe('in_the_future');
  });

  it('is kept when its order was stopped meanwhile, and from a former caretaker', async () => {
    const medication = await order();
    const former = await admin.addCaretaker([patient]);
    await admin.call('assignCaretakers', { id: patient.id, body: { staffIds: [] } });
    await admin.call('stopMedication', { id: medication.id, body: {} });
    await server.moveClock(EIGHT);
    await mark(medication, {}, former);
    expect(await doses()).toEqual(['06T08:00 given']);
  });

  it('raises a double dose for a second "given" only, until one is entered in error', async () => {
    const medication = await order();
    await server.moveClock(EIGHT);
    await mark(medication, { status: 'refused' });
    const first = await mark(medication);
    await admin.call('markDose', { body: first });
    expect(await alerts('double_dose')).toEqual([]);
    await mark(medication);
    expect(await statuses('double_dose')).toEqual(['open']);
    await retract(first);
    expect(await statuses('double_dose')).toEqual(['resolved']);
  });

  it('raises a double dose across a change of order', async () => {
    const former = await order();
    await server.moveClock(inMay(6, '08:10'));
    const changed = await order({ replacesId: former.id, owedAt: server.now() });
    await mark(changed, { dueAt: changed.owedAt });
    await mark(former);
    expect(await statuses('double_dose')).toEqual(['open']);
  });

  it('past an as-needed limit is kept, and alerts unless it has a reason', async () => {
    const medication = await order({ name: 'acetaminophen', times: [], asNeeded: { minGapHours: 4, maxPerDay: 3 } });
    await mark(medication);
    await server.moveClock(inMay(6, '08:00'));
    await mark(medication, { limitReason: 'Physician agrees' });
    expect(await alerts('double_dose')).toEqual([]);
    await server.moveClock(inMay(6, '10:00'));
    await mark(medication);
    expect(await statuses('double_dose')).toEqual(['open']);
    expect(await doses()).toEqual(['06T07:00 given', '06T08:00 given', '06T10:00 given']);
  });
});
