import Sqlite from 'better-sqlite3';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, it, onTestFinished } from 'vitest';
import { seededRandom } from '../../core/random';
import type { KeyValueStore } from '../../lib/storage/vault';
import { sqliteFileIn } from '../../server/database/open';
import { eventually, newId, TestClient } from '../support/client';
import { MemoryDisk, openDevice, type TestDevice } from '../support/offlineDevice';
import { startNetwork, type Fate } from '../support/offlineNetwork';
import { spawnServer } from '../support/serverProcess';
import { temporaryStorage } from '../support/storage';

const ENTRIES = Number(process.env.OUTBOX_ENTRIES ?? 400);
const SEED = Number(process.env.SEED ?? 1);
const PASSWORD = 'a password for tests';
const FATES: Fate[] = ['dropRequest', 'dropReply', 'dropReply', 'portal', 500, 503, 429];

it(`loses, doubles and reorders none of ${ENTRIES} entries through faults`, { timeout: 3_600_000 }, async () => {
  // Each source of faults has its own sequence, so that timing does not change what the others draw.
  const [work, wire, power] = [0, 1, 2].map((stream) => seededRandom(SEED * 3 + stream));
  const pick = <Item>(items: Item[], random = work) => items[Math.floor(random() * items.length)];
  const met: Record<string, number> = {};
  const meet = (fault: Fate | string) => (met[fault] = (met[fault] ?? 0) + 1);

  const storage = await temporaryStorage('');
  let server = await spawnServer({ DATA_DIR: storage.dataDir });
  const network = await startNetwork(() => server.url);
  const author = await server.newFacility();
  await author.call('setPassword', { body: { password: PASSWORD } });

  let serverBack = Promise.resolve();
  const direct = (token?: string) => new TestClient(server, token);
  let writes = 0;
  network.fate = async ({ method }) => {
    await serverBack;
    if (method === 'GET') return 'pass';
    writes += 1;
    if (writes % 90 === 0) {
      meet('server killed');
      serverBack = sleep(wire() * 16).then(async () => {
        await server.stop('SIGKILL');
        server = await spawnServer({ DATA_DIR: storage.dataDir });
      });
    } else if (writes % 70 === 0) {
      meet(401);
      await direct(author.token).send('signOut');
    } else if (wire() < 0.2) {
      const fate = pick(FATES, wire);
      meet(fate);
      return fate;
    }
    return 'pass';
  };

  const disk = new MemoryDisk();
  let app: { device: TestDevice; state: 'running' | 'crashed' | 'signedOut' };

  /** The app dies just before or just after some write to its disk, and can write nothing more. */
  async function start() {
    const life = { state: 'running' } as typeof app;
    let opened = false;
    const mortal = (write: (argument: any) => Promise<void>) => async (argument: any) => {
      const dies = opened && life.state === 'running' && power() < 0.03;
      if (life.state !== 'crashed' && !(dies && power() < 0.5)) await write(argument);
      if (dies) meet((life.state = 'crashed'));
      if (life.state === 'crashed') throw new Error('The app has died');
    };
    const store: KeyValueStore = {
      getAllKeys: disk.getAllKeys,
      getItem: disk.getItem,
      multiSet: mortal((pairs) => disk.multiSet(pairs)),
      multiRemove: mortal((keys) => disk.multiRemove(keys)),
    };
    const onSignedOut = () => void (life.state === 'running' && (life.state = 'signedOut'));
    life.device = await openDevice(author, { disk: store, address: network.url, onSignedOut });
    opened = true;
    app = life;
  }

  async function revive() {
    if (app.state === 'running') return;
    const { state, device } = app;
    app.state = 'crashed';
    await device.close();
    if (state === 'signedOut') {
      const signIn = () => direct().call('verifyPassword', { body: { email: author.email, password: PASSWORD } });
      author.token = (await eventually(() => serverBack.then(signIn).catch(() => null))).token;
    }
    await start();
  }

  await start();
  onTestFinished(async () => {
    await app.device.close();
    network.close();
    await serverBack;
    await server.stop();
    await storage.remove();
  });

  // Each entry is known by what it leaves in the audit trail.
  const saved: string[] = [];
  const interrupted = new Set<string>();
  const patients: any[] = [];
  const readings: any[] = [];

  function nextWrite(): [name: string, writes: any[], traces: string[]] {
    const draw = work();
    if (patients.length === 0 || draw < 0.01) {
      const body = { id: newId(), name: 'Test Patient', dob: '1940-02-03', room: '1', diabetesType: 'type2' };
      return ['addPatient', [{ body }], [`create ${body.id}`]];
    }
    const patient = pick(patients);
    if (draw < 0.35) {
      const room = newId();
      return ['editPatient', [{ id: patient.id, current: patient, body: { room } }], [`update ${room}`]];
    }
    if (draw < 0.45 && readings.length > 0) {
      const [current, reason] = [readings.pop(), newId()];
      return ['retractReading', [{ id: current.id, current, body: { reason } }], [`update ${reason}`]];
    }
    const bodies = Array.from({ length: draw > 0.97 ? 20 : 1 }, () => author.reading(patient, 120));
    return ['addReading', bodies.map((body) => ({ body })), bodies.map(({ id }) => `create ${id}`)];
  }

  while (saved.length < ENTRIES) {
    const [name, entries, traces] = nextWrite();
    const backlog = pick([0, 3, 30, 30]);
    await revive();
    try {
      const records = await app.device.writer.saveAll(name as any, entries);
      saved.push(...traces);
      if (name === 'addPatient') patients.push(...records);
      if (name === 'addReading') readings.push(...records);
    } catch (error) {
      expect(error).toMatchObject({ code: 'disk_write_failed' });
      for (const trace of traces) interrupted.add(trace);
    }
    await eventually(() => revive().then(() => app.device.queue().waiting.length <= backlog), 100_000);
  }
  await eventually(() => revive().then(() => app.device.queue().waiting.length === 0), 100_000);
  await serverBack;

  const database = new Sqlite(sqliteFileIn(storage.dataDir), { readonly: true });
  const trail = database
    .prepare(`select * from audit where recordType in ('patient', 'reading') order by rowid`)
    .all()
    .map(({ action, recordId, changes }: any) => {
      const { room, retractionReason } = JSON.parse(changes)?.to ?? {};
      return `${action} ${room ?? retractionReason ?? recordId}`;
    });
  database.close();

  // A save that the crash interrupted was never called saved. It may have reached the disk, but only once.
  expect(trail.filter((trace) => !interrupted.has(trace))).toEqual(saved);
  expect(new Set(trail).size).toBe(trail.length);
  expect(disk.keys('outbox/')).toEqual([]);
  expect(Object.keys(met).sort()).toEqual([...new Set([...FATES, 401, 'crashed', 'server killed'].map(String))].sort());
  if (process.env.OUTBOX_ENTRIES) console.log({ saved: saved.length, interrupted: interrupted.size, writes, met });
});
