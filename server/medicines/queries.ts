import type { Instant } from '../../core/time/instants';
import { prepared } from '../database/queries';

export const ordersOf = prepared((db, patientId: string) =>
  db.selectFrom('medication').selectAll().where('patientId', '=', patientId),
);

export const marksBetween = prepared((db, patientId: string, from: Instant, to: Instant) =>
  db
    .selectFrom('doseMark')
    .selectAll()
    .where('patientId', '=', patientId)
    .where('dueAt', '>=', from)
    .where('dueAt', '<', to),
);

export const allergiesOf = prepared((db, patientId: string) =>
  db.selectFrom('allergy').selectAll().where('patientId', '=', patientId).where('removedAt', 'is', null),
);
