import { randomUUID } from 'node:crypto';
import type { DoseMark, Medication } from '../../core/medicines/schema';
import { order as simulatedOrder } from '../../scripts/simulation/records';

let made = 0;

/** Metformin at 08:00 daily, entered on 1 January 2020, unless `fields` say otherwise. */
export function anOrder(fields: Partial<Medication> = {}): Medication {
  const id = fields.id ?? `order-${(made += 1)}`;
  const enteredAt = fields.enteredAt ?? '2020-01-01T00:00:00.000Z';
  const owners = { id, seriesId: id, patientId: 'patient', enteredBy: 'staff' };
  return simulatedOrder('metformin', ['08:00'], {
    ...owners,
    dose: '500 mg',
    startDate: '2020-01-01',
    dueFrom: enteredAt,
    enteredAt,
    ...fields,
  });
}

export const aMark = (order: Medication, dueAt: string, fields: Partial<DoseMark> = {}): DoseMark => ({
  id: `mark-${(made += 1)}`,
  patientId: order.patientId,
  medicationId: order.id,
  seriesId: order.seriesId,
  dueAt,
  status: 'given',
  at: dueAt,
  byStaff: 'staff',
  amount: null,
  note: null,
  limitReason: null,
  retractedAt: null,
  retractedBy: null,
  retractionReason: null,
  ...fields,
});

export const aChangeOf = (former: Medication, fields: Partial<Medication>): Medication =>
  anOrder({ patientId: former.patientId, seriesId: former.seriesId, replacesId: former.id, ...fields });

/** A time on that day of May 2031, in UTC. */
export const inMay = (day: number, time: string): string => `2031-05-${String(day).padStart(2, '0')}T${time}:00.000Z`;

/** The request that orders the same metformin. */
export const orderBody = (patient: { id: string }, fields = {}) => ({
  id: randomUUID(),
  patientId: patient.id,
  name: 'metformin',
  dose: '500 mg',
  times: ['08:00'],
  startDate: '2020-01-01',
  ...fields,
});
