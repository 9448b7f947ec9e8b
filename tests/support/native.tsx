import { act, cleanup, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { ReactNode } from 'react';
import { FacilityWording } from '../../components/shell/FacilityWording';
import { Foundation } from '../../components/shell/Foundation';
import { request, setServerAddress } from '../../lib/api';
import { openSession, signIn, signOut } from '../../lib/session';
import { storedPasses } from '../../lib/session/passes';
import { eventually, type TestClient } from './client';
import { spawnServer } from './serverProcess';

configure({ asyncUtilTimeout: 30_000 });

// The real socket and clock update screens at moments that no `act` can wrap.
beforeEach(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false));

/** The built server in a process of its own, ready once the file's tests start. The phone is signed out after each. */
export function serverForTests() {
  const server = {} as Awaited<ReturnType<typeof spawnServer>>;
  const dataDir = mkdtempSync(join(tmpdir(), 'care-native-'));
  beforeAll(async () => void Object.assign(server, await spawnServer({ DATA_DIR: dataDir })));
  afterEach(async () => {
    cleanup();
    await signOut();
    await eventually(async () => (await storedPasses(console.error)).length === 0);
  });
  afterAll(async () => {
    await server.stop();
    rmSync(dataDir, { recursive: true });
  });
  return server;
}

/** Signs the phone in under a token of its own, so that `client` still works after the phone signs out. */
export async function signInAs({ host, email }: TestClient) {
  await setServerAddress(host.url);
  await openSession();
  await signIn(await request('verifyCode', { body: { email, code: await host.codeFor(email) } }));
}

/** The whole app, signed in as `client` or signed out. It runs on real timers, since it talks to a real server. */
export async function renderApp(client: TestClient | null, path = '/') {
  if (client) await signInAs(client);
  render(<ExpoRoot context={getMockContext('./app')} location={path} />);
  await screen.findAllByRole('heading');
}

/** One component, signed in, with no navigator above it. */
export async function renderPart(client: TestClient, part: ReactNode) {
  await signInAs(client);
  render(
    <Foundation>
      <FacilityWording>{part}</FacilityWording>
    </Foundation>,
  );
}

export async function press(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export const fill = async (label: string | RegExp, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
