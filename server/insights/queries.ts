import type { PeriodRecords } from '../../core/report/schema';
import { isWithin, type Instant, type Period } from '../../core/time/instants';
import { dateIn } from '../../core/time/zones';
import { METRICS } from '../../core/vitals/units';
import { prepared } from '../database/queries';
import type { Database } from '../database/schema';
import { fallTimesSince } from '../patients/chart';
import { readingsOf } from '../readings/queries';

export const ordersSince = prepared((db, patientId: string, from: Instant) =>
  db
    .selectFrom('medication')
    .selectAll()
    .where('patientId', '=', patientId)
    .where((order) => order.or([order('stoppedAt', 'is', null), order('stoppedAt', '>=', from)])),
);

export async function loadPeriodRecords(
  db: Database,
  patientId: string,
  { from, to }: Period,
  timeZone: string,
): Promise<PeriodRecords> {
  const readings = METRICS.map((metric) =>
    readingsOf(db, patientId, metric).where('takenAt', '>=', from).where('takenAt', '<', to).execute(),
  );
  const marks = db.selectFrom('doseMark').selectAll().where('patientId', '=', patientId);
  const meals = db.selectFrom('mealRecord').selectAll().where('patientId', '=', patientId);
  return {
    reading: (await Promise.all(readings)).flat(),
    medication: await ordersSince(db, patientId, from),
    doseMark: await marks.where('dueAt', '>=', from).where('dueAt', '<', to).execute(),
    mealRecord: await meals
      .where('date', '>=', dateIn(from, timeZone))
      .where('date', '<=', dateIn(to, timeZone))
      .execute(),
    falls: (await fallTimesSince(db, patientId, from)).filter((at) => isWithin(at, { from, to })),
  };
}
