import { checkAllergies } from '../../core/allergies/check';
import { calls } from '../../core/api/calls';
import { Refusal } from '../../core/api/refusal';
import { precautionsFor } from '../../core/drugs/medicine';
import { MISSED_AFTER } from '../../core/medicines/doses';
import { openConflicts } from '../../core/medicines/orders';
import type { Medication, MedicationInput } from '../../core/medicines/schema';
import { CHART_READING_DAYS } from '../../core/patients/chart';
import { before, DAY } from '../../core/time/instants';
import { resolveAlerts } from '../alerts/resolve';
import { onChange, onCreate, onList, type RecordContext } from '../http/recordRoutes';
import type { Route } from '../http/route';
import type { Write } from '../writes/write';
import { allergiesOf } from './queries';
import { alertOfConflicts, findingsOf } from './recheck';
import { watchDoses } from './sweep';

/** The insights compare readings before and after a change of medicine. */
const ENDED_ORDERS_LISTED_FOR = (CHART_READING_DAYS + 1) * DAY;

/**
 * A conflict that the author was shown, or could have been, needs an override. One that they could not see
 * must not lose the order, which may already have been given: it is stored, and then flagged.
 */
async function withAllergyCheck(
  order: Medication,
  { body, db, now }: RecordContext<MedicationInput>,
): Promise<Medication> {
  const check = checkAllergies(await allergiesOf(db, order.patientId), order);
  const waited = order.enteredAt < now;
  const seen = check.conflicts.filter(
    ({ level, allergy }) =>
      level === 'block' &&
      (body.check ? body.check.conflictIds.includes(allergy.id) : !waited || allergy.enteredAt <= order.enteredAt),
  );
  if (seen[0] && !order.overrideReason) {
    const values = { medicine: order.name, allergen: seen[0].allergy.allergen };
    throw new Refusal('allergy_conflict', { status: 409, field: 'overrideReason', values });
  }
  return {
    ...order,
    ...findingsOf(
      check,
      seen.map(({ allergy }) => allergy.id),
    ),
    precautions: order.precautions || precautionsFor(order, 'en').join(' '),
  };
}

/** A stop that waited in an outbox also takes back the doses that were called missed meanwhile. */
async function settleAlertsOfStopped(write: Write, { id, patientId, stoppedAt }: Medication): Promise<void> {
  const lastDueAt = before(stoppedAt ?? write.now, MISSED_AFTER);
  await resolveAlerts(
    write,
    {
      patientId,
      sourceId: id,
      where: ({ kind, facts }) =>
        kind === 'allergy_conflict' || (kind === 'missed_dose' && facts?.about === 'dose' && facts.dueAt > lastDueAt),
    },
    'cause_removed',
  );
}

export const orderRoutes: Route[] = [
  onList(calls.listMedications, (query, now) => {
    const since = before(now, ENDED_ORDERS_LISTED_FOR);
    return query
      .where((row) => row.or([row('stoppedAt', 'is', null), row('stoppedAt', '>=', since)]))
      .where((row) => row.or([row('endDate', 'is', null), row('endDate', '>=', since.slice(0, 10))]));
  }),

  onCreate(calls.addMedication, {
    before: withAllergyCheck,
    async after(order, context) {
      const { write, gate, db } = context;
      if (order.replacesId) {
        const stop = { stoppedAt: order.enteredAt, stoppedBy: order.enteredBy };
        await settleAlertsOfStopped(
          write,
          await write.update('medication', gate.linked('medication', order.replacesId), stop),
        );
      }
      const open = openConflicts(order);
      if (open.length) {
        const allergies = (await allergiesOf(db, order.patientId)).filter(({ id }) => open.includes(id));
        await alertOfConflicts(context, gate.linked('patient', order.patientId), order, allergies);
      }
      if (!order.asNeeded) await watchDoses(write, order.patientId, order.owedAt ?? order.dueFrom);
    },
  }),

  onChange(calls.stopMedication, {
    // Saying "stopped" would be false while a colleague's changed order runs on.
    async before(fields, order, { db }) {
      if (!order.stoppedAt) return fields;
      const running = await db
        .selectFrom('medication')
        .select('id')
        .where('patientId', '=', order.patientId)
        .where('seriesId', '=', order.seriesId)
        .where('stoppedAt', 'is', null)
        .executeTakeFirst();
      if (running) throw new Refusal('order_already_changed', { status: 409, values: { name: order.name } });
      return fields;
    },
    after: (order, _previous, { write }) => settleAlertsOfStopped(write, order),
  }),

  onChange(calls.overrideConflict, {
    async after(order, _previous, { write }) {
      if (openConflicts(order).length) return;
      await resolveAlerts(
        write,
        { patientId: order.patientId, sourceId: order.id, kind: 'allergy_conflict' },
        'overridden',
      );
    },
  }),
];
