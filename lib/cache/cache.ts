import type { Query } from '@tanstack/react-query';
import mitt from 'mitt';
import { Refusal } from '../../core/api/refusal';
import type { Instant } from '../../core/time/instants';
import { createQueryClient } from './queryClient';
import type { Shelf } from './shelf';
import { bySlice, emptyContents, fold, type Contents, type Slice, type Update } from './slices';

const STORE_DELAY = 300;

export interface Cached {
  contents: Contents;
  /** Null while `contents` holds only what has arrived record by record. */
  fetchedAt: Instant | null;
}

export interface CacheParts {
  shelf: Shelf;
  fetch: (slice: Slice, signal: AbortSignal) => Promise<Contents>;
  now: () => Instant;
  report: (error: unknown) => void;
}

/** Lets the screen draw between two pieces of background work. */
export const breathe = (): Promise<void> => new Promise((resolve) => setTimeout(resolve));

/** What the server has said, in react-query's cache and on disk. */
export class Cache {
  readonly queries = createQueryClient();
  readonly events = mitt<{ changed: Slice }>();
  /** Updates that arrived while a slice was being read from the server or the disk, to be laid over the result. */
  private readonly meanwhile = { fetch: new Map<Slice, Update[]>(), restore: new Map<Slice, Update[]>() };
  private readonly restoring = new Map<Slice, Promise<void>>();
  private readonly unstored = new Set<Slice>();
  private storeTimer?: ReturnType<typeof setTimeout>;
  private readonly fetches = new Set<AbortController>();
  private closed = false;

  constructor(private readonly parts: CacheParts) {
    for (const kind of ['list', 'chart', 'history']) this.queries.setQueryDefaults([kind], { gcTime: Infinity });
  }

  /** Resolves once the lists are back from disk; `rest` follows with the charts and histories. */
  async open(): Promise<{ rest: Promise<void> }> {
    const stored = await this.parts.shelf.open();
    for (const slice of stored) this.meanwhile.restore.set(slice, []);
    await Promise.all(stored.filter((slice) => slice.startsWith('list/')).map((slice) => this.restore(slice)));
    const restoreRest = async (): Promise<void> => {
      for (const slice of stored) if (!this.closed) await breathe().then(() => this.restore(slice));
    };
    return { rest: restoreRest() };
  }

  get(slice: Slice): Cached | undefined {
    return this.query(slice)?.state.data;
  }

  hasFailed(slice: Slice): boolean {
    const state = this.query(slice)?.state;
    return state !== undefined && state.errorUpdateCount > 0 && state.fetchStatus === 'idle';
  }

  get slices(): Slice[] {
    const queries = this.queries.getQueryCache().getAll();
    return queries
      .map(({ queryHash }) => queryHash)
      .filter((hash): hash is Slice => /^(list|chart|history)\//.test(hash));
  }

  /** Resolves at once where the disk has nothing, or has been read. */
  restore(slice: Slice): Promise<void> {
    const missed = this.meanwhile.restore.get(slice);
    if (!missed) return Promise.resolve();
    const read = async (): Promise<void> => {
      const stored = await this.parts.shelf.read<Cached>(slice).catch(this.parts.report);
      this.meanwhile.restore.delete(slice);
      if (!stored || this.get(slice)?.fetchedAt) return;
      this.set(slice, { ...stored, contents: fold(stored.contents, missed) });
      if (missed.length > 0) this.storeSoon(slice);
    };
    const restored = this.restoring.get(slice) ?? read();
    this.restoring.set(slice, restored);
    return restored;
  }

  /** Says whether it worked. A failure leaves the cached contents, and shows through `hasFailed`. */
  async fetch(slice: Slice): Promise<boolean> {
    if (this.closed) return false;
    const queryFn = async (): Promise<Cached> => {
      const missed: Update[] = [];
      this.meanwhile.fetch.set(slice, missed);
      const attempt = new AbortController();
      this.fetches.add(attempt);
      const fetchedAt = this.parts.now();
      try {
        return { contents: fold(await this.parts.fetch(slice, attempt.signal), missed), fetchedAt };
      } finally {
        this.fetches.delete(attempt);
        if (this.meanwhile.fetch.get(slice) === missed) this.meanwhile.fetch.delete(slice);
      }
    };
    const fetching = this.queries.fetchQuery({ queryKey: slice.split('/'), queryFn });
    if (!this.get(slice)?.fetchedAt) this.events.emit('changed', slice);
    try {
      await fetching;
      this.storeSoon(slice);
      return true;
    } catch (error) {
      // Removing a slice cancels its fetch.
      if (!(error instanceof Refusal) && this.query(slice)) this.parts.report(error);
      return false;
    } finally {
      this.events.emit('changed', slice);
    }
  }

  /** A fetch over a connection that has since been lost may hang for long. */
  abandonFetches(): void {
    for (const attempt of this.fetches) attempt.abort();
  }

  receive(updates: Update[]): void {
    for (const [slice, news] of bySlice(updates, this.parts.now())) {
      for (const reads of Object.values(this.meanwhile)) reads.get(slice)?.push(...news);
      const { contents, fetchedAt } = this.get(slice) ?? { contents: emptyContents(slice), fetchedAt: null };
      this.set(slice, { contents: fold(contents, news), fetchedAt });
      this.storeSoon(slice);
    }
  }

  /** For a slice known to be empty, such as a new patient's chart. */
  begin(slice: Slice): void {
    this.set(slice, { contents: emptyContents(slice), ...this.get(slice), fetchedAt: this.parts.now() });
    this.storeSoon(slice);
  }

  async remove(slices: Slice[]): Promise<void> {
    for (const slice of slices) {
      this.queries.removeQueries({ queryKey: slice.split('/'), exact: true });
      this.events.emit('changed', slice);
    }
    await this.parts.shelf.remove(slices).catch(this.parts.report);
  }

  /** A cache that cannot be stored costs only a fetch, so a failure is reported and work goes on. */
  async store(slices: Iterable<Slice> = this.unstored): Promise<void> {
    for (const slice of slices) {
      await this.restore(slice);
      const cached = this.unstored.delete(slice) ? this.get(slice) : undefined;
      if (cached?.fetchedAt) await this.parts.shelf.write(slice, cached).catch(this.parts.report);
    }
  }

  /** For when the app leaves the screen. Hundreds of charts would hold that up, so they keep to their own pace. */
  storeLists(): Promise<void> {
    return this.store([...this.unstored].filter((slice) => slice.startsWith('list/')));
  }

  storeAffectedBy(updates: Update[]): Promise<void> {
    return this.store(bySlice(updates, this.parts.now()).keys());
  }

  async close(): Promise<void> {
    this.closed = true;
    clearTimeout(this.storeTimer);
    this.queries.clear();
    this.abandonFetches();
    await this.parts.shelf.close();
  }

  private query(slice: Slice): Query<Cached> | undefined {
    return this.queries.getQueryCache().get<Cached>(slice);
  }

  private set(slice: Slice, cached: Cached): void {
    if (this.closed) return;
    this.queries.setQueryData(slice.split('/'), cached);
    this.events.emit('changed', slice);
  }

  private storeSoon(slice: Slice): void {
    this.unstored.add(slice);
    if (this.closed) return;
    this.storeTimer ??= setTimeout(async () => {
      for (const next of [...this.unstored]) await this.store([next]).then(breathe);
      this.storeTimer = undefined;
      for (const next of this.unstored) this.storeSoon(next);
    }, STORE_DELAY);
  }
}
