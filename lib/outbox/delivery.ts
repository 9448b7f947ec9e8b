import { strToU8 } from 'fflate';
import { ENTERED_AT_HEADER } from '../../core/api/call';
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

/** The first entry and, if it is a reading, the readings that follow it and fit. */
export function nextParcel(waiting: Entry[], most: number): Parcel | null {
  const [first] = waiting;
  if (!first) return null;
  let count = 0;
  let bytes = ENVELOPE_BYTES;
  for (const entry of waiting) {
    bytes += strToU8(JSON.stringify(entry.body)).length + 1;
    if (entry.call !== 'addReading' || count === most || bytes > MAX_REQUEST_BYTES) break;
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

export async function deliver(parcel: Parcel, request: AnyRequest, signal: AbortSignal): Promise<Receipt[]> {
  const [entry] = parcel;
  const headers = { [ENTERED_AT_HEADER]: entry.enteredAt };
  // Only the batch call says whether a meter's reading was new.
  if (parcel.length > 1 || (entry.call === 'addReading' && entry.body.seqKey)) {
    const body = { items: parcel.map((reading) => reading.body) };
    const { items } = await request<{ items: BatchOutcome[] }>('addReadings', { body, headers, signal });
    return parcel.flatMap((reading, row) => (items[row] ? [receiptFor(reading, items[row])] : []));
  }
  const record = await request<Entry['record']>(entry.call, {
    id: entry.record.id,
    body: entry.body,
    headers: entry.change ? { ...headers, 'Idempotency-Key': entry.id } : headers,
    signal,
  });
  return [{ entry, record }];
}
