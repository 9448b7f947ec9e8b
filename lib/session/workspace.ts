import mitt, { type Emitter } from 'mitt';
import { createStore } from 'zustand/vanilla';
import type { Facility, Me, Staff } from '../../core/accounts/schema';
import type { RealtimeMessage, Records, RecordType } from '../../core/api/records';
import type { Instant } from '../../core/time/instants';
import type { AnyRequest, Credentials, Request } from '../api/client';
import type { ServerClock } from '../api/serverClock';
import { Cache } from '../cache/cache';
import { Refresher } from '../cache/refresher';
import { Shelf } from '../cache/shelf';
import type { Slice, Update } from '../cache/slices';
import { fetchSlice, STAFF_LISTS, STATION_LISTS } from '../cache/sources';
import { throttled } from '../cache/throttled';
import { previewOf, Views } from '../cache/views';
import type { Receipt } from '../outbox/delivery';
import { Outbox } from '../outbox/outbox';
import { Sender, type OutboxEvents } from '../outbox/sender';
import { Writer } from '../outbox/writer';
import { Link, type RealtimeEvents, type Socket } from '../realtime/link';
import type { Tabs } from '../storage/tabs';
import type { Vault } from '../storage/vault';

const REDRAW_INTERVAL = 50;

/** What the phone, the browser or a test provides. */
export interface Platform {
  vault: Vault;
  tabs: Tabs;
  clock: ServerClock;
  newId: () => string;
  openSocket: (url: string) => Socket;
  report: (error: unknown) => void;
  outboxEvents: Emitter<OutboxEvents>;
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
  private readonly changes = mitt<{ changed: undefined }>();
  private restored = Promise.resolve();
  private arrivedReadings: Records['reading'][] = [];
  private unwatchTabs?: () => void;

  constructor(
    private readonly platform: Platform,
    private readonly identity: Identity,
  ) {
    const { vault, clock, report, outboxEvents: events, realtimeEvents } = platform;
    const { staff, facility, request, onMe } = identity;
    const { now } = clock;
    const owner = (this.owner = staff?.id ?? facility.id);
    const shelf = new Shelf(vault, owner);
    const fetch = (slice: Slice) => fetchSlice(slice, request as AnyRequest, now(), onMe);
    const cache = (this.cache = new Cache({ shelf, fetch, now, report }));
    const outbox = (this.outbox = new Outbox({ owner, vault, makeRoom: () => shelf.shrink() }));
    this.views = new Views(cache, () => outbox.state.getState().waiting, now);
    this.writer = new Writer({ ...platform, owner, outbox, events, facility: () => this.facility, find: this.find });
    this.link = new Link({ ...platform, ...identity, onMessage: (message) => this.hear(message) });
    this.sender = new Sender({
      ...platform,
      outbox,
      request,
      events,
      onAccepted: (receipts) => this.takeIn(receipts),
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
    const [{ rest }] = await Promise.all([this.cache.open(), this.outbox.load()]);
    this.restored = rest;
    this.currentAt.setState(this.cache.get('list/alert')?.fetchedAt ?? null, true);
    const reload = throttled(() => void this.outbox.load().catch(report), REDRAW_INTERVAL);
    this.unwatchTabs = tabs.onWriteElsewhere(this.outbox.prefix, reload);
    this.link.wake();
    this.sender.start();
    void this.refresher.refresh();
  }

  /** Leaves the outbox, and the cache, on disk. */
  async close(): Promise<void> {
    this.unwatchTabs?.();
    this.link.stop();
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
    const { realtimeEvents, clock } = this.platform;
    if (message.type === 'reading') {
      // A meter's thousand readings are folded in together.
      if (this.arrivedReadings.push(message.data) === 1) setTimeout(() => this.takeInReadings());
    } else if ('data' in message) {
      this.receive([{ type: message.type === 'fall' ? 'alert' : message.type, record: message.data }]);
      realtimeEvents.emit(message.type, message.data);
    } else if (message.type === 'pong') {
      if (this.refresher.upToDate) this.currentAt.setState(clock.now(), true);
    } else {
      this.sender.wake();
      void this.refresher.refresh();
      realtimeEvents.emit(message.type);
    }
  }

  private takeInReadings(): void {
    const readings = this.arrivedReadings.splice(0);
    this.receive(readings.map((record) => ({ type: 'reading', record })));
    for (const reading of readings) this.platform.realtimeEvents.emit('reading', reading);
  }

  private receive(updates: Update[]): Slice[] {
    const changed = this.cache.receive(updates);
    for (const { record } of updates) {
      if (!('archived' in record) || record.archived || this.cache.get(`chart/${record.id}`)?.fetchedAt) continue;
      // A patient who is back from the archive brings records that the lists left out.
      if (record.absences.length > 0) void this.refresher.refresh();
      else this.refresher.fetchInTurn(`chart/${record.id}`);
    }
    return changed;
  }

  private async takeIn(receipts: Receipt[]): Promise<void> {
    const uncertain = new Set<Slice>();
    const updates = receipts.flatMap(({ entry, record, repeated }): Update[] => {
      if (entry.type === 'patient' && !entry.change) {
        this.cache.begin(`chart/${entry.record.id}`);
        this.cache.begin(`history/${entry.record.id}`);
      }
      if (!repeated || entry.type !== 'reading' || !entry.record.seqKey) {
        return [record ? { type: entry.type, record } : previewOf(entry)];
      }
      uncertain.add(`chart/${entry.record.patientId}`);
      return [];
    });
    const changed = this.receive(updates);
    await Promise.all([...uncertain].map((slice) => this.cache.fetch(slice)));
    // Once the queue is empty, only the cache can show these records after a restart without a network.
    if (this.outbox.state.getState().waiting.length === receipts.length) await this.cache.store(changed);
  }
}
