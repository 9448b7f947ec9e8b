import { MAX_BATCH } from '../../core/api/fields';
import { Refusal } from '../../core/api/refusal';
import { SECOND } from '../../core/time/instants';
import { backoff } from '../api/backoff';
import type { AnyRequest, Request } from '../api/client';
import type { ServerClock } from '../api/serverClock';
import type { Tabs } from '../storage/tabs';
import { deliver, nextParcel, type Parcel, type Receipt } from './delivery';
import type { Outbox } from './outbox';
import { retimed } from './retime';

const MOST_SERVER_ERRORS = 5;
const OVERDUE_AFTER = 2 * SECOND;
const PASSING_STATUSES = [401, 408, 429];

export interface SenderParts {
  outbox: Outbox;
  request: Request;
  clock: ServerClock;
  tabs: Tabs;
  report: (error: unknown) => void;
  /** Runs before accepted entries leave the outbox. */
  onAccepted?: (receipts: Receipt[]) => Promise<void>;
  onEmpty?: () => void;
  retryDelay?: (failures: number) => number;
}

const isFinal = ({ status }: Refusal): boolean => status >= 400 && status < 500 && !PASSING_STATUSES.includes(status);

/** Sends an outbox in order, one request at a time, until it is empty or stopped. */
export class Sender {
  private running = false;
  private stopped = false;
  private failures = 0;
  private serverErrors = { place: '', count: 0 };
  private parcelSize = MAX_BATCH;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private attempt = new AbortController();
  private attemptedAt = 0;
  private unsubscribe?: () => void;

  constructor(private readonly parts: SenderParts) {}

  start(): void {
    this.unsubscribe = this.parts.outbox.state.subscribe(({ waiting }, previous) => {
      if (waiting !== previous.waiting) void this.run();
    });
    void this.run();
  }

  /** The network is back. A request made over the lost connection may hang for long, so it is made again. */
  wake(): void {
    this.failures = 0;
    this.parts.outbox.state.setState({ stalled: false });
    if (Date.now() - this.attemptedAt > OVERDUE_AFTER) this.attempt.abort();
    void this.run();
  }

  stop(): void {
    this.stopped = true;
    this.unsubscribe?.();
    this.attempt.abort();
    clearTimeout(this.retryTimer);
  }

  private async run(): Promise<void> {
    if (this.running || this.stopped) return;
    const { outbox, tabs, report, onEmpty, retryDelay = backoff } = this.parts;
    this.running = true;
    clearTimeout(this.retryTimer);
    try {
      const hasWork = (): boolean => !this.stopped && outbox.state.getState().waiting.length > 0;
      while (hasWork()) {
        await tabs.exclusively(outbox.prefix, async () => {
          for (; hasWork(); this.failures = 0) await this.sendNext();
        });
      }
      this.parcelSize = MAX_BATCH;
      if (!this.stopped) onEmpty?.();
    } catch (error) {
      if (!(error instanceof Refusal)) report(error);
      if (this.stopped) return;
      outbox.state.setState({ stalled: true });
      this.retryTimer = setTimeout(() => void this.run(), retryDelay(this.failures++));
    } finally {
      this.running = false;
    }
  }

  private async sendNext(): Promise<void> {
    const { outbox, request, clock } = this.parts;
    this.attempt = new AbortController();
    this.attemptedAt = Date.now();
    const { signal } = this.attempt;
    if (!clock.recentlyCompared) await request('health', { signal });
    const now = clock.now();
    const queued = outbox.state.getState().waiting;
    const early = queued.filter(({ enteredAt }) => enteredAt > now);
    const moved = early.map((entry) => retimed(entry, now, clock.offset)).filter((entry, at) => entry !== early[at]);
    if (moved.length > 0) return outbox.put(moved);

    const parcel = nextParcel(queued, this.parcelSize);
    if (!parcel) return;
    const receipts = await deliver(parcel, request as AnyRequest, signal).then(
      (answered) => {
        // The entry that the server stopped at goes alone, to learn why.
        if (answered.length < parcel.length) this.parcelSize = 1;
        else if (this.parcelSize === 1) this.parcelSize = MAX_BATCH;
        return answered;
      },
      (error: unknown) => this.receiptsAfter(error, parcel),
    );
    await this.file(receipts);
  }

  /** Throws where the same request should be made again later. */
  private receiptsAfter(error: unknown, parcel: Parcel): Receipt[] {
    if (!(error instanceof Refusal)) throw error;
    const [entry] = parcel;
    if (error.status === 500) {
      const count = this.serverErrors.place === entry.place ? this.serverErrors.count + 1 : 1;
      this.serverErrors = { place: entry.place, count };
      if (count < MOST_SERVER_ERRORS) throw error;
    } else if (!isFinal(error)) throw error;

    // A batch that fails as a whole is halved until the entry at fault stands alone.
    this.parcelSize = parcel.length > 1 ? Math.ceil(parcel.length / 2) : MAX_BATCH;
    if (parcel.length <= 2) this.serverErrors.count = 0;
    return parcel.length > 1
      ? []
      : [{ entry, refusal: { code: error.code, field: error.field, values: error.values } }];
  }

  private async file(receipts: Receipt[]): Promise<void> {
    const { outbox, onAccepted } = this.parts;
    const accepted = receipts.filter(({ refusal }) => !refusal);
    if (accepted.length > 0) {
      await onAccepted?.(accepted);
      const entries = accepted.map(({ entry }) => entry);
      await outbox.remove(entries, { sent: true });
    }
    await outbox.put(receipts.flatMap(({ entry, refusal }) => (refusal ? [{ ...entry, refusal }] : [])));
  }
}
