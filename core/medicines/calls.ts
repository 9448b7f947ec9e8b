import { z } from 'zod';
import { answers, defineCall, defineChange, defineCreate, defineList, type Origin, type Page } from '../api/call';
import * as field from '../api/fields';
import { Refusal } from '../api/refusal';
import { fold } from '../text/fold';
import { before, MINUTE, type Instant } from '../time/instants';
import { namesTime } from './dueTimes';
import {
  markInput,
  medicationInput,
  overrideInput,
  stopInput,
  type DoseStatus,
  type Medication,
  type MedicationInput,
} from './schema';

/** A dose as the API lists it. */
export interface DoseLog {
  /** The deciding mark's id. */
  id: string | null;
  patientId: string;
  medicationId: string;
  dueAt: Instant;
  status: DoseStatus;
  byStaff: string | null;
  at: Instant | null;
}

const OWED_TOLERANCE = 5 * MINUTE;

function seriesOf({ id, name, patientId, replacesId }: MedicationInput, { linked }: Origin): string {
  if (!replacesId) return id;
  const former = linked('medication', replacesId);
  if (former.patientId !== patientId) throw new Refusal('invalid', { field: 'replacesId' });
  // Taking it would restart a stopped medicine, or leave two orders of one medicine running.
  if (former.stoppedAt) throw new Refusal('order_already_changed', { status: 409, values: { name: former.name } });
  return fold(former.name) === fold(name) ? former.seriesId : id;
}

// The app names the owed dose's time itself, so that a mark made offline finds the same dose on the server.
function owedTime(owedAt: Instant | undefined, { at, now }: Origin): Instant | null {
  if (!owedAt) return null;
  field.refuseFuture(owedAt, now, 'owedAt');
  return owedAt < before(at, OWED_TOLERANCE) ? at : owedAt;
}

function buildOrder(input: MedicationInput, origin: Origin): Medication {
  const { check, dueFrom, ...order } = input;
  const { staffId, at } = origin;
  const overrideReason = input.overrideReason || null;
  return {
    ...order,
    seriesId: seriesOf(input, origin),
    rxcui: input.rxcui || null,
    weekdays: input.weekdays?.length === 7 ? null : (input.weekdays ?? null),
    asNeeded: input.asNeeded ?? null,
    endDate: input.endDate ?? null,
    dueFrom: dueFrom && dueFrom > at ? dueFrom : at,
    owedAt: owedTime(input.owedAt, origin),
    precautions: input.precautions ?? '',
    replacesId: input.replacesId ?? null,
    allergyVerdict: check?.verdict ?? 'unchecked',
    conflictIds: check?.conflictIds ?? [],
    overriddenIds: (overrideReason && check?.conflictIds) || [],
    overrideReason,
    overriddenBy: overrideReason && staffId,
    overriddenAt: overrideReason && at,
    enteredBy: staffId,
    enteredAt: at,
    stoppedAt: null,
    stoppedBy: null,
    stopReason: null,
  };
}

export const medicineCalls = {
  listMedications: defineList('medication', '/medications', "The current and recent orders of the caller's patients"),
  addMedication: defineCreate({
    creates: 'medication',
    path: '/medications',
    summary: 'Order a medicine, checked against allergies; with replacesId, stop that order in the same step',
    body: medicationInput,
    build: buildOrder,
  }),
  stopMedication: defineChange({
    subject: 'medication',
    method: 'POST',
    path: '/medications/:id/stop',
    summary: 'Stop an order',
    body: stopInput,
    apply: ({ reason }, order, { staffId, at }) =>
      order.stoppedAt ? {} : { stoppedAt: at, stoppedBy: staffId, stopReason: reason || null },
  }),
  overrideConflict: defineChange({
    subject: 'medication',
    method: 'POST',
    path: '/medications/:id/override',
    summary: 'Keep an order that conflicts with an allergy, with a reason',
    body: overrideInput,
    apply: ({ reason, conflictIds }, order, { staffId, at }) => ({
      overriddenIds: [...new Set([...order.overriddenIds, ...(conflictIds ?? order.conflictIds)])],
      overrideReason: reason,
      overriddenBy: staffId,
      overriddenAt: at,
    }),
  }),
  listDoses: defineCall({
    method: 'GET',
    path: '/doses',
    summary: 'The doses of a period with their status, future ones included',
    access: 'staff',
    query: field.period.safeExtend({ patientId: field.id.optional(), after: field.cursor }),
    answer: answers<Page<DoseLog>>(),
  }),
  markDose: defineCreate({
    creates: 'doseMark',
    path: '/dose-marks',
    summary: 'Mark a dose given, skipped or refused',
    acceptedLate: true,
    body: markInput,
    build(input, { staffId, now, facility, linked }) {
      const order = linked('medication', input.medicationId);
      field.refuseFuture(input.at, now, 'at');
      if (!order.asNeeded && !namesTime(order, input.dueAt, facility)) {
        throw new Refusal('not_a_dose_time', { field: 'dueAt' });
      }
      return {
        ...input,
        patientId: order.patientId,
        seriesId: order.seriesId,
        dueAt: order.asNeeded ? input.at : input.dueAt,
        byStaff: staffId,
        amount: input.status === 'given' ? (input.amount ?? null) : null,
        note: input.note || null,
        limitReason: input.limitReason || null,
        retractedAt: null,
        retractedBy: null,
        retractionReason: null,
      };
    },
  }),
  retractDoseMark: defineChange({
    subject: 'doseMark',
    method: 'POST',
    path: '/dose-marks/:id/retraction',
    summary: 'Mark a dose mark as entered in error',
    acceptedLate: true,
    body: z.object({ reason: field.note }),
    apply: ({ reason }, mark, { staffId, at }) =>
      mark.retractedAt ? {} : { retractedAt: at, retractedBy: staffId, retractionReason: reason },
  }),
};
