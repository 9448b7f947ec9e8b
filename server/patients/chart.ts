import { CHART_CARE_DAYS, CHART_READING_DAYS, CHART_WEIGHT_DAYS, type Chart } from '../../core/patients/chart';
import type { Patient } from '../../core/patients/schema';
import { before, DAY, type Instant } from '../../core/time/instants';
import { METRICS } from '../../core/vitals/units';
import { prepared } from '../database/queries';
import type { Database } from '../database/schema';
import { latestReading, readingsSince } from '../readings/queries';

const doseMarksSince = prepared((db, patientId: string, from: Instant) =>
  db.selectFrom('doseMark').selectAll().where('patientId', '=', patientId).where('dueAt', '>=', from),
);

const mealRecordsSince = prepared((db, patientId: string, date: string) =>
  db.selectFrom('mealRecord').selectAll().where('patientId', '=', patientId).where('date', '>=', date),
);

const insightMarksSince = prepared((db, patientId: string, from: Instant) =>
  db.selectFrom('insightMark').selectAll().where('patientId', '=', patientId).where('at', '>=', from),
);

const fallsSince = prepared((db, patientId: string, from: Instant) =>
  db
    .selectFrom('alert')
    .select(['createdAt', 'facts'])
    .where('patientId', '=', patientId)
    .where('createdAt', '>=', from)
    .where('kind', '=', 'fall'),
);

export const fallTimesSince = async (db: Database, patientId: string, from: Instant): Promise<Instant[]> =>
  (await fallsSince(db, patientId, from)).map(({ facts, createdAt }) =>
    facts?.about === 'fall' ? facts.at : createdAt,
  );

/** The revision was read first, so a write that lands meanwhile makes the app fetch again rather than miss it. */
export async function loadChart(db: Database, { id, revision }: Patient, now: Instant): Promise<Chart> {
  const daysAgo = (days: number): Instant => before(now, days * DAY);
  const reading: Chart['reading'] = [];
  for (const metric of METRICS) {
    const recent = await readingsSince(
      db,
      id,
      metric,
      daysAgo(metric === 'weight' ? CHART_WEIGHT_DAYS : CHART_READING_DAYS),
    );
    const older = recent.some(({ retractedAt }) => !retractedAt) ? [] : await latestReading(db, id, metric);
    for (const row of recent.concat(older)) reading.push(row);
  }
  const careFrom = daysAgo(CHART_CARE_DAYS);
  return {
    revision,
    reading,
    doseMark: await doseMarksSince(db, id, careFrom),
    mealRecord: await mealRecordsSince(db, id, careFrom.slice(0, 10)),
    insightMark: await insightMarksSince(db, id, daysAgo(CHART_WEIGHT_DAYS)),
    falls: await fallTimesSince(db, id, careFrom),
  };
}
