import mitt, { type Emitter } from 'mitt';
import { createStore } from 'zustand/vanilla';
import type { Facility, Me, Staff } from '../../core/accounts/schema';
import type { RealtimeMessage, Records, RecordType } from '../../core/api/records';
import type { Instant } from '../../core/time/instants';
import type { AnyRequest, Credentials, Request } from '../api/client';
import type { ServerClock } from '../api/serverClock';
import { Cache } from '../cache/cache';
import { Intake } from '../cache/intake';
import { Refresher } from '../cache/refresher';
import { Shelf } from '../cache/shelf';
import type { Slice } from '../cache/slices';
import { fetchSlice, STAFF_LISTS, STATION_LISTS } from '../cache/sources';
import { throttled } from '../cache/throttled';
import { Views } from '../cache/views';
import { Outbox } from '../outbox/outbox';
import { Sender } from '../outbox/sender';
import { Writer } from '../outbox/writer';
import { Link, type RealtimeEvents, type Socket } from '../realtime/link';
import type { Tabs } from '../storage/tabs';
import type { Vault } from '../storage/vault';

const REDRAW_INTERVAL = 100;

/** What the phone, the browser or a test provides. */
export interface Platform {
  vault: Vault;
  tabs: Tabs;
  clock: ServerClock;
  newId: () => string;
  openSocket: (url: string) => Socket;
  report: (error: unknown) => void;
  onSaved?: () => void;
  realtimeEvents: Emitter<RealtimeEvents>;
  retryDelay?: (failures: number) => number;
}

export interface Identity {
  staff: Staff | null;
  facility: Facility;
  credentials: Credentials;
  request: Request;
  onMe: (me: Me) => void;
  onSignedOut: () => void;
}

/** Everything that runs for one member of staff, or one station, while signed in. */
export class Workspace {
  readonly owner: string;
  readonly cache: Cache;
  readonly views: Views;
  readonly outbox: Outbox;
  readonly writer: Writer;
  readonly sender: Sender;
  readonly refresher: Refresher;
  readonly link: Link;
  /** The latest moment at which the cache is known to have matched the server. */
  readonly currentAt = createStore<Instant | null>(() => null);
  private readonly intake: Intake;
  private readonly changes = mitt<{ changed: undefined }>();
  private restored = Promise.resolve();
  private unwatchTabs?: () => void;

  constructor(
    private readonly platform: Platform,
    private readonly identity: Identity,
  ) {
    const { vault, clock, report, realtimeEvents } = platform;
    const { staff, facility, request, onMe } = identity;
    const { now } = clock;
    const owner = (this.owner = staff?.id ?? facility.id);
    const shelf = new Shelf(vault, owner);
    const fetch = (slice: Slice, signal: AbortSignal) =>
      fetchSlice(slice, (name, args) => (request as AnyRequest)(name, { ...args, signal }), now(), onMe);
    const cache = (this.cache = new Cache({ shelf, fetch, now, report }));
    const outbox = (this.outbox = new Outbox({ owner, vault, makeRoom: () => shelf.shrink() }));
    this.views = new Views(cache, () => outbox.state.getState().waiting, now);
    this.writer = new Writer({ ...platform, owner, outbox, facility: () => this.facility, find: this.find });
    this.link = new Link({ ...platform, ...identity, onMessage: (message) => this.hear(message) });
    this.sender = new Sender({
      ...platform,
      outbox,
      request,
      onAccepted: (receipts) => this.intake.accept(receipts),
      onEmpty: () => this.refresher.repeatOnDemandReads(),
    });
    this.refresher = new Refresher({
      cache,
      now,
      lists: staff ? STAFF_LISTS : STATION_LISTS,
      restored: () => this.restored,
      isOnline: () => this.link.connection.getState().state === 'online',
      onListsFetched: () => {
        this.currentAt.setState(now(), true);
        realtimeEvents.emit('refreshed');
      },
    });
    this.intake = new Intake({ cache, outbox, refresher: this.refresher, events: realtimeEvents });
  }

  /** Needs no network: it resolves once the outbox and the lists are back from disk. */
  async open(): Promise<void> {
    const { tabs, report } = this.platform;
    const redraw = (): void => this.changes.emit('changed');
    const redrawSoon = throttled(() => queueMicrotask(redraw), REDRAW_INTERVAL);
    this.cache.events.on('changed', () => {
      this.views.version += 1;
      redrawSoon();
    });
    this.outbox.state.subscribe(({ waiting }, previous) => {
      if (waiting === previous.waiting) return;
      this.views.version += 1;
      (waiting.length > previous.waiting.length ? redraw : redrawSoon)();
    });
    this.unwatchTabs = this.outbox.follow(tabs, report);
    const [{ rest }] = await Promise.all([this.cache.open(), this.outbox.load()]);
    this.restored = rest;
    this.currentAt.setState(this.cache.get('list/alert')?.fetchedAt ?? null, true);
    this.link.connection.subscribe(({ state }, previous) => {
      if (state === 'online' && previous.state === 'offline') this.cache.abandonFetches();
    });
    this.link.wake();
    this.sender.start();
    this.refresher.start();
  }

  /** Leaves the outbox, and the cache, on disk. */
  async close(): Promise<void> {
    this.unwatchTabs?.();
    this.link.stop();
    this.intake.stop();
    this.sender.stop();
    this.refresher.stop();
    await this.cache.close();
    this.views.forget();
  }

  subscribe = (listener: () => void): (() => void) => {
    this.changes.on('changed', listener);
    return () => this.changes.off('changed', listener);
  };

  get facility(): Facility {
    return this.views.record('facility', this.identity.facility.id) ?? this.identity.facility;
  }

  get staff(): Staff | null {
    return this.views.record('staff', this.owner) ?? this.identity.staff;
  }

  /** A screen has begun to show this slice. */
  show(slice: Slice): void {
    if (!slice.startsWith('list/') && !this.views.isOfUnsentPatient(slice)) void this.refresher.bringForward(slice);
  }

  retry(slice: Slice): void {
    this.link.wake();
    if (slice.startsWith('list/')) void this.refresher.refresh();
    else this.show(slice);
  }

  private find = <Type extends RecordType>(type: Type, id: string): Records[Type] | undefined =>
    (this.views.record(type, id) ?? [this.staff, this.facility].find((own) => own?.id === id)) as Records[Type];

  private hear(message: RealtimeMessage): void {
    if ('data' in message) return this.intake.hear(message);
    if (message.type !== 'pong') {
      if (message.type === 'ready') this.sender.wake();
      void this.refresher.refresh();
      this.platform.realtimeEvents.emit(message.type);
    } else if (this.refresher.upToDate) this.currentAt.setState(this.platform.clock.now(), true);
  }
}
