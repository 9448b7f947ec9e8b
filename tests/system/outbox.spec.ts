import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { DAY, elapsed, HOUR, MINUTE } from '../../core/time/instants';
import { ServerClock } from '../../lib/api/serverClock';
import { Departure } from '../../lib/session/departure';
import { eventually, newId, type TestClient } from '../support/client';
import { MemoryDisk, openDevice, testPlatform, type TestDevice } from '../support/offlineDevice';
import { startNetwork, type TestNetwork } from '../support/offlineNetwork';
import { startTestServer, type TestServer } from '../support/server';

let server: TestServer;
let network: TestNetwork;
let admin: TestClient;
let patient: any;
let disk: MemoryDisk;
let device: TestDevice;

async function open(who = admin, options = {}) {
  await device?.close();
  device = await openDevice(who, { disk, address: network.url, ...options });
  if (network.up)
    await eventually(() => device.refresher.upToDate && device.views.status(`chart/${patient.id}`) === 'ready');
}

async function reconnect() {
  network.up = true;
  device.link.wake();
  await drained();
}

const drained = () => eventually(() => device.queue().waiting.length === 0);
const saveReading = (value: number, fields = {}, of = patient) =>
  device.save('addReading', { body: admin.reading(of, value, fields) });
const storedValues = async (of = patient) => (await admin.readings(of)).map(({ value1 }) => value1).sort();
const newPatient = () => ({ id: newId(), name: 'New Patient', dob: '1938-05-06', room: '7', diabetesType: 'type1' });
const writesSeen = () => network.seen.filter(({ method }) => method !== 'GET');

beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
  network = await startNetwork(() => server.url);
  admin = await server.newFacility();
  patient = await admin.addPatient();
  disk = new MemoryDisk();
  await open();
});
afterEach(async () => {
  await device.close();
  network.close();
  expect(device.faults).toEqual([]);
});

describe('saving', () => {
  it('refuses what the server would refuse, and stores nothing', async () => {
    await expect(saveReading(900)).rejects.toHaveProperty('issues');
    await expect(saveReading(100, { takenAt: server.now(HOUR) })).rejects.toMatchObject({ code: 'in_the_future' });
    expect(disk.keys('outbox/')).toEqual([]);
  });

  it('shows an offline chain at once, keeps it through a restart, and sends it in order', async () => {
    network.cut();
    const added = await device.save('addPatient', { body: newPatient() });
    await device.save('editPatient', { id: added.id, body: { room: '8' } });
    await saveReading(250, {}, added);
    await open();
    expect(device.views.record('patient', added.id)).toMatchObject({ room: '8', latestGlucose: { value1: 250 } });
    await reconnect();
    expect(await admin.call('getPatient', { id: added.id })).toMatchObject({ room: '8' });
    expect(await admin.alerts(added)).toMatchObject([{ kind: 'vital_high' }]);
  });

  it('keeps a record on screen at every step from saved to sent', async () => {
    const reading = await saveReading(111);
    const counts = new Set<number>();
    const look = () => counts.add(device.views.chart(patient.id).reading.filter(({ id }) => id === reading.id).length);
    device.outbox.state.subscribe(look);
    device.cache.events.on('changed', look);
    await drained();
    expect([...counts]).toEqual([1]);
  });

  it('still shows a sent entry after an immediate restart without a network', async () => {
    await saveReading(111);
    await drained();
    network.cut();
    await open();
    await device.cache.restore(`chart/${patient.id}`);
    expect(device.views.chart(patient.id).reading).toMatchObject([{ value1: 111 }]);
  });

  it('says so when the disk fails, and shows nothing as saved', async () => {
    disk.capacity = 0;
    await expect(saveReading(111)).rejects.toMatchObject({ code: 'disk_write_failed' });
    expect(device.views.chart(patient.id).reading).toEqual([]);
  });

  it('sets an unreadable entry aside and sends the others', async () => {
    network.cut();
    await saveReading(101);
    await saveReading(102);
    disk.values.set(disk.keys('outbox/')[0], 'AAAA');
    await open();
    await reconnect();
    expect(await storedValues()).toEqual([102]);
    expect(device.queue().unreadable).toHaveLength(1);
  });
});

describe('batches', () => {
  it('keeps a lot whole when it does not fit behind other readings', async () => {
    network.cut();
    await saveReading(100);
    const lot = Array.from({ length: 1000 }, () => ({ body: admin.reading(patient, 120) as any }));
    await device.writer.saveAll('addReading', lot);
    await reconnect();
    expect(writesSeen().map(({ body }) => body.items?.length ?? 1)).toEqual([1, 1000]);
  });

  it('sends mixed entries a hundred at a time, and gets the error of the one that the server stops at', async () => {
    network.cut();
    const invitation = { id: newId(), email: admin.email, name: 'Test Colleague', role: 'caretaker' };
    for (let index = 1; index <= 70; index++) {
      await device.save('editPatient', { id: patient.id, body: { room: `${index}` } });
      await saveReading(100 + index);
      if (index !== 10) continue;
      await device.save('inviteStaff', { body: invitation });
      await device.save('assignCaretakers', { id: patient.id, body: { staffIds: [invitation.id] } });
    }
    await reconnect();
    expect(writesSeen().map(({ body }) => body.items?.length ?? 1)).toEqual([100, 1, 100, 20]);
    expect(device.queue()).toMatchObject({ refused: [{ refusal: { code: 'email_taken' } }], held: [{}] });
    expect(await storedValues()).toHaveLength(70);
    expect(await admin.call('getPatient', { id: patient.id })).toMatchObject({ room: '70' });
    expect(device.views.record('patient', patient.id)?.room).toBe('70');
  });

  it('gives an entry among others no right that it lacks alone', async () => {
    const caretaker = await admin.addCaretaker([patient]);
    const other = await admin.addPatient();
    const answersTo = async (call: string, id: string, body: object) => {
      const items = [{ call, id, body, idempotencyKey: newId(), enteredAt: server.now() }];
      return (await caretaker.call('sendEntries', { body: { items } })).items.length;
    };
    expect(await answersTo('editPatient', patient.id, { room: '5' })).toBe(1);
    expect(await answersTo('editPatient', other.id, { room: '5' })).toBe(0);
    expect(await answersTo('editPatient', patient.id, { room: 5 })).toBe(0);
    expect(await answersTo('assignCaretakers', patient.id, { staffIds: [] })).toBe(0);
    expect(await answersTo('signOut', patient.id, {})).toBe(0);
  });

  it('stays within the size of a request', async () => {
    const note = 'é'.repeat(2000);
    const lot = Array.from({ length: 300 }, () => ({ body: admin.reading(patient, 120, { note }) as any }));
    await device.writer.saveAll('addReading', lot);
    await drained();
    expect(writesSeen()).toHaveLength(2);
    expect(await admin.readings(patient)).toHaveLength(300);
  });

  it('lists the readings of an unpaired meter as not saved', async () => {
    await saveReading(130, { source: 'device', deviceId: newId(), seqKey: '1' });
    await drained();
    expect(device.queue().refused).toMatchObject([{ refusal: { code: 'meter_not_paired' } }]);
  });

  it('finds the one reading that makes a batch fail, and sends the rest', async () => {
    network.cut();
    for (let value = 101; value <= 109; value++) await saveReading(value);
    network.fate = ({ body }) => (JSON.stringify(body).includes('"value1":106') ? 500 : 'pass');
    await reconnect();
    expect(await storedValues()).toEqual([101, 102, 103, 104, 105, 107, 108, 109]);
    expect(device.queue().refused).toMatchObject([{ body: { value1: 106 }, refusal: { code: 'server_error' } }]);
  });
});

describe('refusals', () => {
  async function refuseNewPatient() {
    network.cut();
    const added = await device.save('addPatient', { body: newPatient() });
    await saveReading(140, {}, added);
    await saveReading(150);
    network.fate = ({ body }) => (JSON.stringify(body).includes('"room":"7"') ? 422 : 'pass');
    await reconnect();
    return added;
  }

  it('holds what depends on a refused entry, lets the rest pass, and releases it with the correction', async () => {
    const added = await refuseNewPatient();
    expect(await storedValues()).toEqual([150]);
    await open();
    const { refused, held } = device.queue();
    expect(held).toMatchObject([{ body: { value1: 140 }, patients: [{ name: 'New Patient' }] }]);
    expect(device.views.record('patient', added.id)).toBeUndefined();
    await device.writer.correct(refused, ({ body }) => ({ ...body, room: '9' }));
    await drained();
    expect(await storedValues(added)).toEqual([140]);
  });

  it('discards an entry together with what depends on it', async () => {
    await refuseNewPatient();
    await device.writer.discard(device.queue().refused);
    expect(disk.keys('outbox/')).toEqual([]);
  });

  it("does not let a refused edit stop that patient's readings", async () => {
    network.fate = ({ body }) => (JSON.stringify(body).includes('"room":"99"') ? 403 : 'pass');
    await device.save('editPatient', { id: patient.id, body: { room: '99' } });
    await saveReading(150);
    await drained();
    expect(await storedValues()).toEqual([150]);
    expect(device.views.record('patient', patient.id)?.room).toBe('12');
  });

  it.each([500, 503, 429, 408, 'portal'] as const)('after %s, gives up only on the fifth 500', async (fate) => {
    network.fate = ({ method }) => (method === 'POST' && writesSeen().length < 12 ? fate : 'pass');
    await saveReading(150);
    await drained();
    expect(writesSeen()).toHaveLength(fate === 500 ? 5 : 13);
    expect(await storedValues()).toEqual(fate === 500 ? [] : [150]);
  });
});

describe('a wrong clock', () => {
  it.each([
    ['wrong from the start', -3 * DAY, 0],
    ['set back while offline', 0, -5 * HOUR],
    ['set forward while offline', 0, 5 * HOUR],
  ])('records the right time when it is %s', async (_, atStart, jump) => {
    let error = atStart;
    const clock = new ServerClock({ wall: () => Date.now() + error, steady: () => performance.now() });
    await open(admin, { clock });
    network.cut();
    error += jump;
    const trueTime = server.now();
    await saveReading(150, { takenAt: clock.now() });
    await reconnect();
    const [reading] = await admin.readings(patient);
    expect(Math.abs(elapsed(trueTime, reading.takenAt))).toBeLessThan(MINUTE);
  });
});

describe('after a sign-out', () => {
  it("ends the shift, sends the entries under their author's token, and then ends that", async () => {
    const caretaker = await admin.addCaretaker([patient]);
    await caretaker.call('setShift', { body: { on: true } });
    await open(caretaker);
    network.cut();
    await saveReading(250);
    await device.close();

    let over = false;
    const credentials = { address: network.url, token: caretaker.token! };
    const departure = new Departure(testPlatform({ disk }), credentials, server.now(), () => (over = true));
    onTestFinished(() => departure.stop());
    await departure.sendEntriesOf(caretaker.staff.id);
    await open(admin);
    expect(device.queue().waiting).toEqual([]);
    expect((await caretaker.send('me')).status).toBe(200);

    network.up = true;
    await eventually(() => over);
    expect(await admin.readings(patient)).toMatchObject([{ value1: 250, enteredBy: caretaker.staff.id }]);
    expect((await admin.alerts())[0].recipientIds).toContain(admin.staff.id);
    expect((await caretaker.send('me')).status).toBe(401);
  });
});
