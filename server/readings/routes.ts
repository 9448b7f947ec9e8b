import { calls } from '../../core/api/calls';
import { accept, Refusal } from '../../core/api/refusal';
import type { BatchOutcome } from '../../core/vitals/calls';
import type { Reading } from '../../core/vitals/schema';
import { summariseGlucose } from '../../core/vitals/statistics';
import { toApiError } from '../http/errors';
import { idTaken, onChange, type RecordContext } from '../http/recordRoutes';
import { onRequest, onWrite, serialised, type Route } from '../http/route';
import { readingsPageJson } from './page';
import { readingsOf } from './queries';
import { resolveAlertsOf } from './retraction';
import { storeReadings, type Receipt } from './store';

/** A row of a batch passes the same schema, gate and rule as a single reading. */
async function admitRows(rows: unknown[], { gate, origin }: RecordContext): Promise<(Reading | Refusal)[]> {
  const opened = new Set<string>();
  const admitted: (Reading | Refusal)[] = [];
  for (const row of rows) {
    try {
      const input = accept(calls.addReading.body, row);
      if (!opened.has(input.patientId)) opened.add((await gate.open('patient', input.patientId)).id);
      admitted.push(calls.addReading.build(input, origin));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      admitted.push(error);
    }
  }
  return admitted;
}

function idOf(row: unknown): string | null {
  const id = (row as { id?: unknown } | null)?.id;
  return typeof id === 'string' ? id : null;
}

export const readingRoutes: Route[] = [
  onWrite(calls.addReading, async (context) => {
    const reading = calls.addReading.build(context.body, context.origin);
    const receipt = (await storeReadings([reading], context)).get(reading) as Receipt;
    if ('refusal' in receipt) throw receipt.refusal;
    const view = await context.gate.view('reading', receipt.record);
    if (!view) throw idTaken();
    return view;
  }),

  onWrite(calls.addReadings, async (context) => {
    const rows = await admitRows(context.body.items, context);
    const receipts = await storeReadings(
      rows.filter((row): row is Reading => !(row instanceof Refusal)),
      context,
    );
    const items = rows.map((row, index): BatchOutcome => {
      const id = idOf(context.body.items[index]);
      const receipt: Receipt =
        row instanceof Refusal ? { outcome: 'refused', refusal: row } : (receipts.get(row) as Receipt);
      const { outcome } = receipt;
      return 'refusal' in receipt ? { id, outcome, error: toApiError(receipt.refusal, context.t) } : { id, outcome };
    });
    return { items };
  }),

  onChange(calls.retractReading, {
    after: (reading, _, { write }) => resolveAlertsOf(reading, write),
  }),

  onRequest(calls.listReadings, async ({ subject, db, query }) =>
    serialised(await readingsPageJson(db, subject.id, query)),
  ),

  onRequest(calls.summarise, async ({ subject, db, query: { from, to } }) => {
    const rows = await readingsOf(db, subject.id, 'glucose')
      .clearSelect()
      .select('value1')
      .where('takenAt', '>=', from)
      .where('takenAt', '<', to)
      .where('retractedAt', 'is', null)
      .execute();
    return { glucose: summariseGlucose(rows.map(({ value1 }) => value1)) };
  }),
];
