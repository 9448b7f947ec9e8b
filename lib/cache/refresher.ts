import pLimit from 'p-limit';
import type { Chart } from '../../core/patients/chart';
import type { Patient } from '../../core/patients/schema';
import { elapsed, HOUR, MINUTE, SECOND, type Instant } from '../../core/time/instants';
import { backoff } from '../api/backoff';
import { breathe, type Cache } from './cache';
import { ON_DEMAND } from './queryClient';
import { partsOf, type ListType, type Slice } from './slices';

/** Leaves a browser's other connections to the outbox and the screen. */
const FETCHES_AT_ONCE = 3;
/** More would not fit on disk. The others load when a patient is opened. */
const MOST_HISTORIES = 150;
const SOCKET_GRACE = 0.5 * SECOND;
/** Keeps the data fresh behind a proxy that lets requests through and sockets not. */
const POLL_WITHOUT_SOCKET = 30 * SECOND;
const HISTORY_LIFE = { ahead: 12 * HOUR, onScreen: 5 * MINUTE };

export interface RefresherParts {
  cache: Cache;
  lists: ListType[];
  now: () => Instant;
  /** Resolves once the disk has been read. */
  restored: () => Promise<void>;
  onListsFetched: () => void;
  isOnline: () => boolean;
}

/** Fetches ahead of need: the lists, then the charts that changed, then the histories. */
export class Refresher {
  /** Whether the lists have been fetched since the latest reason to do so. */
  upToDate = false;
  private readonly listsInTurn = pLimit(1);
  private readonly fewAtOnce = pLimit(FETCHES_AT_ONCE);
  private nextLists: Promise<void> | null = null;
  private round = 0;
  private failures = 0;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private stopped = false;

  constructor(private readonly parts: RefresherParts) {}

  /** The socket's `ready` starts a refresh. This one covers a socket that is slow to get there. */
  start(): void {
    this.refreshIn(SOCKET_GRACE);
  }

  /** Resolves after the lists. A fetch under way may predate the reason for this one, so another follows it. */
  refresh(): Promise<void> {
    this.upToDate = false;
    return (this.nextLists ??= this.listsInTurn(async () => {
      this.nextLists = null;
      clearTimeout(this.retryTimer);
      const { cache, lists, onListsFetched } = this.parts;
      const fetched = await Promise.all(lists.map((type) => cache.fetch(`list/${type}`)));
      if (this.stopped) return;
      if (fetched.includes(false) || !this.parts.isOnline()) this.retryLater();
      if (!fetched.includes(false)) {
        this.upToDate = this.nextLists === null;
        onListsFetched();
        this.repeatOnDemandReads();
      }
      if (fetched[lists.indexOf('patient')]) void this.fetchAhead(++this.round);
    }));
  }

  /** For a slice on screen, which does not wait its turn. */
  async bringForward(slice: Slice): Promise<void> {
    await this.parts.cache.restore(slice);
    if (this.isStale(slice, HISTORY_LIFE.onScreen)) await this.parts.cache.fetch(slice);
  }

  fetchInTurn(slice: Slice): void {
    void this.fewAtOnce(() => this.bringForward(slice));
  }

  repeatOnDemandReads(): void {
    void this.parts.cache.queries.invalidateQueries({ queryKey: [ON_DEMAND] });
  }

  stop(): void {
    this.stopped = true;
    this.round += 1;
    clearTimeout(this.retryTimer);
  }

  private get patients(): Patient[] {
    const listed = (this.parts.cache.get('list/patient')?.contents ?? []) as Patient[];
    return listed.filter(({ archived }) => !archived);
  }

  private isStale(slice: Slice, historyLife: number): boolean {
    const cached = this.parts.cache.get(slice);
    if (!cached?.fetchedAt) return true;
    const [kind, patientId] = partsOf(slice);
    if (kind === 'history') return Math.abs(elapsed(cached.fetchedAt, this.parts.now())) > historyLife;
    const listed = this.patients.find(({ id }) => id === patientId);
    if (kind !== 'chart' || !listed) return false;
    const lead = (cached.contents as Chart).revision - listed.revision;
    // A chart can be ahead of a later list only when the server has gone back to a backup.
    return lead < 0 || (lead > 0 && cached.fetchedAt < (this.parts.cache.get('list/patient')?.fetchedAt ?? ''));
  }

  private async fetchAhead(round: number): Promise<void> {
    const { cache, restored } = this.parts;
    await restored();
    const ids = this.patients.map(({ id }) => id);
    const visible = new Set(ids);
    await cache.remove(cache.slices.filter((slice) => !slice.startsWith('list/') && !visible.has(partsOf(slice)[1])));

    const charts = ids.map((id): Slice => `chart/${id}`);
    const histories = ids.slice(0, MOST_HISTORIES).map((id): Slice => `history/${id}`);
    let failed = false;
    const fetchIfStale = async (slice: Slice): Promise<void> => {
      if (round !== this.round || (failed && !this.parts.isOnline())) return;
      if (!this.isStale(slice, HISTORY_LIFE.ahead)) return;
      // The first may only join a fetch that began before the latest change.
      const fetched = await cache.fetch(slice);
      if (!fetched || (this.isStale(slice, HISTORY_LIFE.ahead) && !(await cache.fetch(slice)))) failed = true;
      await breathe();
    };
    await Promise.all([...charts, ...histories].map((slice) => this.fewAtOnce(fetchIfStale, slice)));
    if (round !== this.round) return;
    if (failed) this.retryLater();
    else if (this.upToDate) this.failures = 0;
  }

  private retryLater(): void {
    this.refreshIn(this.parts.isOnline() ? 4 * backoff(this.failures++) : POLL_WITHOUT_SOCKET);
  }

  private refreshIn(delay: number): void {
    clearTimeout(this.retryTimer);
    if (!this.stopped) this.retryTimer = setTimeout(() => void this.refresh(), delay);
  }
}
