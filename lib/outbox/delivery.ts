import { strToU8 } from 'fflate';
import { ENTERED_AT_HEADER } from '../../core/api/call';
import { MAX_ENTRIES } from '../../core/api/entryCalls';
import { MAX_REQUEST_BYTES } from '../../core/api/fields';
import type { Problem } from '../../core/api/refusal';
import type { BatchOutcome } from '../../core/vitals/calls';
import { readable, type AnyRequest } from '../api/client';
import type { Entry } from './entry';

const ENVELOPE_BYTES = '{"items":[]}'.length;

/** The entries of one request. */
export type Parcel = [Entry, ...Entry[]];

export interface Receipt {
  entry: Entry;
  /** The server's record, where the answer holds it. */
  record?: Entry['record'];
  /** The server had it already, perhaps under another id. */
  repeated?: boolean;
  refusal?: Problem;
}

const isReading = ({ call }: Entry): boolean => call === 'addReading';

// Only the readings' own batch call says whether a meter's reading was new, and sums up its backlog.
const isFromMeter = (entry: Entry): boolean => isReading(entry) && Boolean(entry.body.seqKey);

const isBatchOfReadings = ([first, second]: Parcel): boolean =>
  isFromMeter(first) || (isReading(first) && second !== undefined && isReading(second));

const itemOf = ({ id, call, record, body, enteredAt }: Entry): object => ({
  call,
  id: record.id,
  body,
  idempotencyKey: id,
  enteredAt,
});

/** The first entry and those that can share its request: a run of readings, or else anything but a meter's. */
export function nextParcel(waiting: Entry[], most: number): Parcel | null {
  const [first] = waiting;
  if (!first) return null;
  const ofReadings = isBatchOfReadings(waiting as Parcel);
  let count = 0;
  let bytes = ENVELOPE_BYTES;
  for (const entry of waiting.slice(0, ofReadings ? most : Math.min(most, MAX_ENTRIES))) {
    bytes += strToU8(JSON.stringify(ofReadings ? entry.body : itemOf(entry))).length + 1;
    if ((ofReadings ? !isReading(entry) : isFromMeter(entry)) || bytes > MAX_REQUEST_BYTES) break;
    count += 1;
  }
  // The server sums up a meter's backlog once per request, so a sync is not cut if it can go whole in the next.
  const cutLot = waiting[count]?.lot;
  const wholeLots = waiting.slice(0, count).filter(({ lot }) => lot !== cutLot).length;
  return [first, ...waiting.slice(1, wholeLots || count)];
}

function receiptFor(entry: Entry, { outcome, error }: BatchOutcome): Receipt {
  if (outcome === 'ignored') return { entry, refusal: { code: 'meter_not_paired' } };
  if (outcome === 'refused') return { entry, refusal: error ? readable(error) : { code: 'invalid' } };
  return { entry, repeated: outcome === 'repeated' };
}

/** Gives fewer receipts than entries where the server stopped at one that failed. */
export async function deliver(parcel: Parcel, request: AnyRequest, signal: AbortSignal): Promise<Receipt[]> {
  const [entry] = parcel;
  const headers = { [ENTERED_AT_HEADER]: entry.enteredAt };
  if (isBatchOfReadings(parcel)) {
    const body = { items: parcel.map((reading) => reading.body) };
    const { items } = await request<{ items: BatchOutcome[] }>('addReadings', { body, headers, signal });
    return parcel.flatMap((reading, row) => (items[row] ? [receiptFor(reading, items[row])] : []));
  }
  if (parcel.length > 1) {
    const body = { items: parcel.map(itemOf) };
    const { items } = await request<{ items: Entry['record'][] }>('sendEntries', { body, signal });
    return parcel.slice(0, items.length).map((sent, row) => ({ entry: sent, record: items[row] }));
  }
  const record = await request<Entry['record']>(entry.call, {
    id: entry.record.id,
    body: entry.body,
    headers: entry.change ? { ...headers, 'Idempotency-Key': entry.id } : headers,
    signal,
  });
  return [{ entry, record }];
}
