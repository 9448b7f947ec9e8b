import type { SelectQueryBuilder } from 'kysely';
import type { Instant } from '../../core/time/instants';
import type { Reading } from '../../core/vitals/schema';
import type { Metric } from '../../core/vitals/units';
import { prepared } from '../database/queries';
import type { Database, Tables } from '../database/schema';

export const readingsOf = (
  db: Database,
  patientId: string,
  metric: Metric,
): SelectQueryBuilder<Tables, 'reading', Reading> =>
  db.selectFrom('reading').selectAll().where('patientId', '=', patientId).where('metric', '=', metric);

export const readingsSince = prepared((db, patientId: string, metric: Metric, from: Instant) =>
  readingsOf(db, patientId, metric).where('takenAt', '>=', from),
);

export const latestReading = prepared((db, patientId: string, metric: Metric) =>
  readingsOf(db, patientId, metric).where('retractedAt', 'is', null).orderBy('takenAt', 'desc').limit(1),
);

export const latestGlucoseInFacility = prepared((db, facilityId: string) =>
  db
    .selectFrom('reading')
    .selectAll()
    .where('id', 'in', (outer) =>
      outer
        .selectFrom('patient')
        .where('facilityId', '=', facilityId)
        .select((patient) =>
          patient
            .selectFrom('reading as latest')
            .select('latest.id')
            .whereRef('latest.patientId', '=', 'patient.id')
            .where('latest.metric', '=', 'glucose')
            .where('latest.retractedAt', 'is', null)
            .orderBy('latest.takenAt', 'desc')
            .limit(1)
            .as('id'),
        ),
    ),
);
