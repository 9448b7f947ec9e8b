import { replaceEqualDeep } from '@tanstack/react-query';
import type { Emitter } from 'mitt';
import { MAX_ENTRIES } from '../../core/api/entryCalls';
import type { RealtimeMessage } from '../../core/api/records';
import type { Reading } from '../../core/vitals/schema';
import type { Receipt } from '../outbox/delivery';
import type { Outbox } from '../outbox/outbox';
import type { RealtimeEvents } from '../realtime/link';
import type { Cache } from './cache';
import type { Refresher } from './refresher';
import type { AnyRecord, Slice, Update } from './slices';
import { previewOf } from './views';

export interface IntakeParts {
  cache: Cache;
  outbox: Outbox;
  refresher: Refresher;
  events: Emitter<RealtimeEvents>;
}

/** Takes the socket's events and the outbox's answers into the cache. */
export class Intake {
  private readings: Reading[] = [];
  private readingsTimer?: ReturnType<typeof setTimeout>;
  /** What the socket has said about the records of the entries that are being sent. */
  private heardOfSending: AnyRecord[] = [];
  /** Among many answers, an early one may be older than what the cache had meanwhile. */
  private tookManyAnswers = false;

  constructor(private readonly parts: IntakeParts) {}

  hear(message: Extract<RealtimeMessage, { data: unknown }>): void {
    const { outbox, events } = this.parts;
    const sending = outbox.state.getState().waiting.slice(0, MAX_ENTRIES);
    if (sending.some(({ record }) => record.id === message.data.id)) this.heardOfSending.push(message.data);
    if (message.type !== 'reading') {
      this.receive([{ type: message.type === 'fall' ? 'alert' : message.type, record: message.data }]);
      events.emit(message.type, message.data);
    } else if (this.readings.push(message.data) === 1) {
      // A meter's thousand readings are folded in together.
      this.readingsTimer = setTimeout(() => this.takeInReadings());
    }
  }

  /** Runs before the entries leave the outbox, so that their records are never off the screen. */
  async accept(receipts: Receipt[]): Promise<void> {
    const { cache, outbox, refresher } = this.parts;
    this.takeInReadings();
    const heard = this.heardOfSending.splice(0);
    const uncertain = new Set<Slice>();
    for (const { entry } of receipts) {
      if (entry.type !== 'patient' || entry.change) continue;
      cache.begin(`chart/${entry.record.id}`);
      cache.begin(`history/${entry.record.id}`);
    }
    const latest = new Map(receipts.map((receipt) => [receipt.record?.id ?? receipt.entry.record.id, receipt]));
    const updates = [...latest.values()].flatMap(({ entry, record, repeated }): Update[] => {
      // The meter's record may be stored under another id, even as another patient's.
      if (repeated && entry.type === 'reading' && entry.record.seqKey) {
        uncertain.add(`chart/${entry.record.patientId}`);
        return [];
      }
      // A change that takes its record out of the author's sight is answered with no record.
      if (record && !record.id) return [{ ...previewOf(entry), gone: true }];
      // The socket was quicker than this answer, and may since have brought someone else's change.
      if (heard.some((said) => replaceEqualDeep(said, record) === said)) return [];
      return [record ? { type: entry.type, record } : previewOf(entry)];
    });
    this.receive(updates);
    await Promise.all([...uncertain].map((slice) => cache.fetch(slice)));
    if (receipts[1]?.record) this.tookManyAnswers = true;
    if (outbox.state.getState().waiting.length > receipts.length) return;
    // Once the queue is empty, only the cache can show these records after a restart without a network.
    await cache.storeAffectedBy(receipts.map(({ entry }) => entry));
    if (this.tookManyAnswers) void refresher.refresh();
    this.tookManyAnswers = false;
  }

  stop(): void {
    clearTimeout(this.readingsTimer);
  }

  private takeInReadings(): void {
    const readings = this.readings.splice(0);
    this.receive(readings.map((record) => ({ type: 'reading', record })));
    for (const reading of readings) this.parts.events.emit('reading', reading);
  }

  private receive(updates: Update[]): void {
    const { cache, refresher } = this.parts;
    const isListed = (id: string): boolean =>
      (cache.get('list/patient')?.contents as AnyRecord[] | undefined)?.some((listed) => listed.id === id) ?? false;
    const newcomers = updates.flatMap(({ record }) =>
      'archived' in record && !record.archived && !isListed(record.id) ? [record] : [],
    );
    cache.receive(updates);
    for (const { id, absences } of newcomers) {
      // A patient who is back from the archive brings records that the lists left out.
      if (absences.length > 0) void refresher.refresh();
      else for (const kind of ['chart', 'history'] as const) refresher.fetchInTurn(`${kind}/${id}`);
    }
  }
}
