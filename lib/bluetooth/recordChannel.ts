import { GATT, type Characteristic } from '../../core/bluetooth/gatt';
import { decodeContext, decodeGlucose, type GlucoseContext, type GlucoseRecord } from '../../core/bluetooth/glucose';
import { decodeRecordAnswer, OUTCOME, recordRequest } from '../../core/bluetooth/recordAccess';
import { assembleRecords, gapsIn, withoutFalseHigh, type MeterRecord } from '../../core/bluetooth/records';
import { SECOND } from '../../core/time/instants';
import { hasProblem, RadioError, type Link, type Stop } from './radio';
import { listenFor, PATIENCE, retrying } from './waiting';

/** How long a meter may stay silent in each situation before the app concludes that no more is coming. */
const SILENCE = {
  /** On Android the closing indication can overtake the last measurement. */
  whenAllIsIn: 250,
  whenUnsure: 3 * SECOND,
  /** The standard's own limit. */
  whenMoreIsDue: 30 * SECOND,
};

export interface Transfer {
  records: MeterRecord[];
  malformed: number;
  /** Fewer different records came than the meter counted or, where it cannot count, than it numbered. */
  short: boolean;
  /** The meter poured out its whole memory on subscription, and takes no requests. */
  unasked: boolean;
  /** Why the transfer broke off. `refused` is a meter that does not take this form of request. */
  failure: RadioError | null;
}

interface Arrivals {
  measurements: GlucoseRecord[];
  contexts: Map<number, GlucoseContext>;
  malformed: number;
  /** Undefined until the meter answers, and null when it cannot count. */
  count?: number | null;
  outcome?: number;
}

const noArrivals = (): Arrivals => ({ measurements: [], contexts: new Map(), malformed: 0 });

interface ChannelOptions {
  renumbers: boolean;
  signal: AbortSignal;
  onRecord: (received: number, expected: number | null) => void;
}

/** A connection's subscriptions to the Glucose Service, over which records are requested and received. */
export class RecordChannel {
  private arrivals = noArrivals();
  private failure: RadioError | null = null;
  private onNews: (() => void) | null = null;
  private readonly stops: Stop[] = [];

  constructor(
    private readonly link: Link,
    private readonly options: ChannelOptions,
  ) {
    this.listen(GATT.glucose, (bytes) => {
      const measurement = decodeGlucose(bytes);
      if (measurement) this.arrivals.measurements.push(measurement);
      else this.arrivals.malformed++;
      options.onRecord(this.received, this.arrivals.count ?? null);
    });
    this.listen(GATT.glucoseContext, (bytes) => {
      const context = decodeContext(bytes);
      if (context) this.arrivals.contexts.set(context.sequence, context);
    });
    this.listen(GATT.recordAccess, (bytes) => {
      const answer = decodeRecordAnswer(bytes);
      if (answer?.to === 'count') this.arrivals.count = answer.count;
      if (answer?.to === 'report') this.arrivals.outcome = answer.outcome;
    });
  }

  /** The records from that sequence number on, or all of them. */
  async fetch(from: number | null): Promise<Transfer> {
    let unasked = false;
    let failure: RadioError | null = null;
    try {
      await this.request('count', from);
      await this.waitWhile(() => (this.arrivals.count === undefined && this.received === 0 ? SILENCE.whenUnsure : 0));
      unasked = this.arrivals.count === undefined && this.received > 0;
      if (!unasked) await this.request('report', from);
      await this.waitWhile(() => this.patience());
      this.checkEnding();
    } catch (error) {
      if (!(error instanceof RadioError)) throw error;
      failure = error;
    }
    const { measurements, contexts, malformed, count } = this.arrivals;
    this.arrivals = noArrivals();
    const sent = assembleRecords(measurements, contexts, this.options.renumbers);
    const records = withoutFalseHigh(sent);
    return {
      records,
      malformed,
      short: count ? sent.length + malformed < count : gapsIn(records, from).length > 0,
      unasked,
      failure,
    };
  }

  close(): void {
    for (const stop of this.stops) stop();
  }

  private get received(): number {
    return this.arrivals.measurements.length + this.arrivals.malformed;
  }

  private listen(characteristic: Characteristic, take: (bytes: Uint8Array) => void): void {
    if (!this.link.has(characteristic)) return;
    const onPacket = (bytes: Uint8Array): void => {
      take(bytes);
      this.onNews?.();
    };
    const onFailure = (error: RadioError): void => {
      this.failure ??= error;
      this.onNews?.();
    };
    this.stops.push(this.link.subscribe(characteristic, onPacket, onFailure));
  }

  private async request(action: 'count' | 'report', from: number | null): Promise<void> {
    if (!this.link.has(GATT.recordAccess)) return;
    await retrying(PATIENCE.requesting, this.options.signal, async () => {
      if (this.failure) throw this.failure;
      if (action === 'count' && this.received > 0) return;
      await this.link.write(GATT.recordAccess, recordRequest(action, from));
    });
  }

  /** Ends after as much silence as `allowed` gives, which is asked anew after each packet. */
  private async waitWhile(allowed: () => number): Promise<void> {
    for (let heard = true; heard && allowed() > 0;) {
      if (hasProblem(this.failure, 'link_lost') && this.isAllIn()) return;
      if (this.failure) throw this.failure;
      heard = await listenFor(this.options.signal, { ms: allowed(), then: false }, (resolve) => {
        this.onNews = () => resolve(true);
        return () => (this.onNews = null);
      });
    }
  }

  private isAllIn(): boolean {
    const { outcome, count, measurements, contexts } = this.arrivals;
    return (
      this.received >= (count ?? (outcome === undefined ? Infinity : 0)) &&
      measurements.every(({ contextFollows, sequence }) => !contextFollows || contexts.has(sequence))
    );
  }

  private isMoreDue(): boolean {
    const { outcome, count } = this.arrivals;
    return outcome === undefined && this.received < (count ?? 1);
  }

  private patience(): number {
    if (this.isMoreDue()) return SILENCE.whenMoreIsDue;
    return this.arrivals.outcome !== undefined && this.isAllIn() ? SILENCE.whenAllIsIn : SILENCE.whenUnsure;
  }

  private checkEnding(): void {
    const { outcome = OUTCOME.success } = this.arrivals;
    if (this.isMoreDue() || outcome === OUTCOME.notCompleted) throw new RadioError('link_lost');
    if (outcome !== OUTCOME.success && outcome !== OUTCOME.noRecords) throw new RadioError('refused');
  }
}
