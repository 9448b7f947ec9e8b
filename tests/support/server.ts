import type { AddressInfo, Socket } from 'node:net';
import { resolve } from 'node:path';
import { toInstant } from '../../core/time/instants';
import { createServer, type CareServer } from '../../server/app';
import { DEMO_EMAIL, seedDemo } from '../../server/demo/seed';
import { readSettings } from '../../server/settings';
import { SWEEPS } from '../../server/sweeper';
import { newFacility, signIn, TestClient } from './client';
import { temporaryStorage } from './storage';

export const TEST_CODE = '000000';

interface Options {
  /** Where the clock starts; it runs on from there. */
  at?: string;
  /** Reports itself as the demo, which allows the simulated meter. `seedDemo()` adds the fictional facility. */
  demo?: boolean;
  env?: Record<string, string>;
}

/** The real server in this process, with the sign-in code fixed and a clock that tests move. Timers run only in `sweep`. */
export async function startTestServer({ at, demo, env = {} }: Options = {}) {
  const storage = await temporaryStorage();
  const settings = readSettings(
    { DATA_DIR: storage.dataDir, DATABASE_URL: storage.databaseUrl, ...env },
    resolve('dist/web'),
  );
  let shift = at ? Date.parse(at) - Date.now() : 0;
  let fixedTime: string | undefined;
  let port = 0;
  let running: CareServer | undefined;
  const sockets = new Set<Socket>();

  const server = {
    url: '',
    storage,
    settings,
    get app() {
      return running!.app;
    },
    get services() {
      return running!.services;
    },
    /** The server's time plus an offset. */
    now: (offset = 0) => fixedTime ?? toInstant(Date.now() + shift + offset),
    async sweep() {
      for (const sweep of SWEEPS) await sweep(server.services);
    },
    /** Moves the clock to an instant, or on by milliseconds, and sweeps. */
    async moveClock(to: string | number) {
      shift = typeof to === 'number' ? shift + to : Date.parse(to) - Date.now();
      await server.sweep();
    },
    async start() {
      running = await createServer(settings, {
        now: () => server.now(),
        newCode: () => TEST_CODE,
        demoEmail: demo ? DEMO_EMAIL : undefined,
        mail: settings.smtpUrl ? undefined : { codesGoTo: 'terminal', sendCode: async () => undefined },
      });
      running.app.server.on('connection', (socket) => sockets.add(socket.once('close', () => sockets.delete(socket))));
      server.url = await running.app.listen({ port, host: '127.0.0.1' });
      port = (running.app.server.address() as AddressInfo).port;
    },
    /** Keeps the data and the port for `start`. */
    async stop() {
      const closing = running?.app.close();
      for (const socket of sockets) socket.destroy();
      running = undefined;
      await closing;
    },
    async close() {
      await server.stop();
      await storage.remove();
    },
    async codeFor(email: string) {
      await server.client().call('requestCode', { body: { email } });
      return TEST_CODE;
    },
    client: (token?: string): TestClient => new TestClient(server, token),
    signIn: (email: string): Promise<TestClient> => signIn(server, email),
    newFacility: (fields = {}): Promise<TestClient> => newFacility(server, fields),
    async seedDemo() {
      const home = await seedDemo(running!, (time) => (fixedTime = time));
      return { home, admin: await server.signIn(DEMO_EMAIL) };
    },
  };
  await server.start();
  return server;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
