import mitt from 'mitt';
import { randomUUID } from 'node:crypto';
import type { Page } from 'playwright-core';
import WebSocket from 'ws';
import { createClient } from '../../lib/api/client';
import { ServerClock } from '../../lib/api/serverClock';
import { Workspace, type Platform } from '../../lib/session/workspace';
import { cipher } from '../../lib/storage/cipher.web';
import { tabs } from '../../lib/storage/tabs';
import { Vault, type KeyValueStore } from '../../lib/storage/vault';
import { eventually, type TestClient } from './client';

/** AsyncStorage as Android has it: a limit on the whole, and writes that happen all or not at all. */
export class MemoryDisk implements KeyValueStore {
  values = new Map<string, string>();

  constructor(public capacity = 6 * 1024 * 1024) {}

  used = (prefix = '', values = this.values) =>
    [...values].reduce((sum, [key, value]) => sum + (key.startsWith(prefix) ? key.length + value.length : 0), 0);

  keys = (prefix: string) => [...this.values.keys()].filter((key) => key.startsWith(prefix));

  getAllKeys = async () => this.keys('');

  getItem = async (key: string) => this.values.get(key) ?? null;

  async multiSet(pairs: [string, string][]) {
    const values = new Map([...this.values, ...pairs]);
    if (this.used('', values) > this.capacity) throw new Error('database or disk is full');
    this.values = values;
  }

  async multiRemove(keys: string[]) {
    for (const key of keys) this.values.delete(key);
  }
}

interface Options {
  disk?: KeyValueStore;
  address?: string;
  clock?: ServerClock;
  onSignedOut?: () => void;
}

export function testPlatform({ disk = new MemoryDisk(), clock = new ServerClock() }: Options = {}) {
  const faults: unknown[] = [];
  const platform: Platform = {
    vault: new Vault(disk, cipher),
    tabs,
    clock,
    newId: randomUUID,
    openSocket: (url) => new WebSocket(url) as any,
    report: (error) => faults.push(error),
    realtimeEvents: mitt(),
    retryDelay: () => 2,
  };
  return { ...platform, faults };
}

/** The app's real outbox, cache and socket for one member of staff, without its screens. */
export async function openDevice(who: TestClient, options: Options = {}) {
  const { address = who.host.url, onSignedOut = () => undefined } = options;
  const platform = testPlatform(options);
  const credentials = { address, token: who.token! };
  const request = createClient(credentials, platform.clock, onSignedOut);
  const { staff, facility } = who;
  const workspace = new Workspace(platform, { staff, facility, credentials, request, onMe() {}, onSignedOut });
  await workspace.open();
  return Object.assign(workspace, {
    faults: platform.faults,
    events: platform.realtimeEvents,
    queue: () => workspace.outbox.state.getState(),
    save: async (name: any, write: any): Promise<any> => (await workspace.writer.saveAll(name, [write]))[0],
  });
}

export type TestDevice = Awaited<ReturnType<typeof openDevice>>;

/** Puts entries into a page's outbox, as if it had made them earlier and never sent them, and reloads it. */
export async function leaveEntries(page: Page, who: TestClient, enter: (device: TestDevice) => Promise<unknown>) {
  const disk = new MemoryDisk();
  const device = await openDevice(who, { disk });
  device.sender.stop();
  await eventually(() => device.refresher.upToDate);
  await enter(device);
  await device.close();
  const entries = [...disk.values].filter(([key]) => key.startsWith('outbox/'));
  await page.evaluate((pairs) => pairs.forEach(([key, value]) => localStorage.setItem(key, value)), entries);
  await page.reload();
}
