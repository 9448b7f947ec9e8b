import type { RecordType } from '../../core/api/records';
import type { RefusalCode } from '../../core/api/refusal';
import { readingHistoryNow } from '../../lib/cache';
import { patientIdsOf } from '../../lib/cache/slices';
import { correctEntries, discardEntries, save, type Entry } from '../../lib/outbox';
import type { Lot } from './describeEntry';

/** Someone else changed things first, so retyping a field cannot help. */
const OVERTAKEN: RefusalCode[] = [
  'order_already_changed',
  'allergy_removed',
  'plan_removed',
  'device_unpaired',
  'meter_not_paired',
];

const TABS: Partial<Record<RecordType, string>> = { medication: 'meds', allergy: 'allergies', dietAssignment: 'diet' };

export const isOvertaken = ({ refusal }: Entry): boolean => refusal !== null && OVERTAKEN.includes(refusal.code);

/** The screen that shows how things stand, where an overtaken entry can be made again. */
export function placeOf(entry: Entry): string | null {
  if (entry.type === 'device') return '/devices';
  const tab = isOvertaken(entry) && TABS[entry.type];
  return tab ? `/patients/${patientIdsOf(entry.record)[0]}?tab=${tab}` : null;
}

/** A way to get care that was really given into the record, when the entry cannot go as it is. */
export interface Remedy {
  name: 'keepDoses' | 'saveAsTyped';
  apply: () => Promise<void>;
}

/** The order stands beside the colleague's as one that has ended, so that its doses have something to belong to. */
async function keepDoses(order: Entry, held: Entry[]): Promise<void> {
  const latest = [order, ...held].findLast(({ call }) => call === 'addMedication');
  // The stop is queued first, so that an interruption cannot leave two orders running.
  if (latest?.type === 'medication')
    await save('stopMedication', { id: latest.record.id, current: latest.record, body: {} });
  await correctEntries([order], ({ body: { replacesId, ...body } }) => body);
}

/** Those that another phone has read from the meter are in the chart already. */
async function saveAsTyped(lot: Lot, patientId: string): Promise<void> {
  const charted = new Set<unknown>(readingHistoryNow(patientId).map(({ seqKey }) => seqKey));
  const isCharted = ({ body }: Entry): boolean => charted.has(body.seqKey);
  await discardEntries(lot.filter(isCharted));
  await correctEntries(
    lot.filter((entry) => !isCharted(entry)),
    ({ body }) => ({ ...body, source: 'manual', deviceId: null, seqKey: null }),
  );
}

export function remedyFor(lot: Lot, held: Entry[]): Remedy | null {
  const [entry] = lot;
  if (!isOvertaken(entry)) return null;
  if (entry.type === 'reading') return { name: 'saveAsTyped', apply: () => saveAsTyped(lot, entry.record.patientId) };
  const hasDoses = held.some(({ call }) => call === 'markDose');
  return hasDoses ? { name: 'keepDoses', apply: () => keepDoses(entry, held) } : null;
}
