import type { Facility } from '../../core/accounts/schema';
import { doseKey, listDoses, MISSED_AFTER, type Dose } from '../../core/medicines/doses';
import { ZONE_CHANGE_NOTICE } from '../../core/medicines/dueTimes';
import { HISTORY_DAYS } from '../../core/medicines/history';
import { isCurrent } from '../../core/medicines/orders';
import type { Medication } from '../../core/medicines/schema';
import type { Patient } from '../../core/patients/schema';
import { after, before, DAY, SECOND, type Instant, type Period } from '../../core/time/instants';
import { raiseAlerts } from '../alerts/raise';
import { claimKeys, findRecord, prepared } from '../database/queries';
import type { Database } from '../database/schema';
import type { Sweep } from '../services';
import type { Write } from '../writes/write';
import { marksBetween, ordersOf } from './queries';
import type { DoseWatch } from './tables';

const PATIENTS_AT_ONCE = 20;
/** Lets the marks that queued behind an order, or the mark that replaces a wrong one, arrive first. */
const SETTLING_TIME = 30 * SECOND;

const watchesDue = prepared((db, now: Instant) =>
  db.selectFrom('doseWatch').selectAll().where('checkAt', '<=', now).orderBy('checkAt').limit(PATIENTS_AT_ONCE),
);

/** Has the sweep look at this patient's doses from that time on. */
export async function watchDoses(write: Write, patientId: string, from: Instant): Promise<void> {
  const checkAt = after(write.now, SETTLING_TIME);
  await write.db
    .insertInto('doseWatch')
    .values({ patientId, uncheckedFrom: from, checkAt, version: 0 })
    .onConflict((conflict) =>
      conflict.column('patientId').doUpdateSet((row) => {
        const earlier = (column: 'doseWatch.uncheckedFrom' | 'doseWatch.checkAt', instant: Instant) =>
          row.case().when(column, '<', instant).then(row.ref(column)).else(instant).end();
        return {
          uncheckedFrom: earlier('doseWatch.uncheckedFrom', from),
          checkAt: earlier('doseWatch.checkAt', checkAt),
          version: row('doseWatch.version', '+', 1),
        };
      }),
    )
    .execute();
}

/** Keyed so that a dose alerts once, and once more whenever its mark turns out to be an error. */
async function missedDoses(
  db: Database,
  patient: Patient,
  facility: Facility,
  period: Period,
  now: Instant,
): Promise<Map<string, Dose>> {
  const orders = await ordersOf(db, patient.id);
  const marks = await marksBetween(db, patient.id, period.from, period.to);
  const doses = patient.archived ? [] : listDoses({ patients: [patient], orders, marks }, period, facility, now);
  const keyOf = ({ order, dueAt }: Dose): string => {
    const errors = marks.filter((mark) => mark.seriesId === order.seriesId && mark.dueAt === dueAt).length;
    return `missed ${doseKey(order.id, dueAt)} ${errors}`;
  };
  return new Map(doses.filter(({ status }) => status === 'missed').map((dose) => [keyOf(dose), dose]));
}

/**
 * Marks and absences can be undone, so they are left out. Looking again within the notice that a change
 * of zone gives means that such a change needs no word to the sweep. Null once nothing can fall due.
 */
function nextCheck(
  patientId: string,
  orders: Medication[],
  facility: Facility,
  from: Instant,
  now: Instant,
): Instant | null {
  const horizon = after(from, ZONE_CHANGE_NOTICE);
  const records = { patients: [{ id: patientId, absences: [] }], orders, marks: [] };
  const [next] = listDoses(records, { from, to: horizon }, facility, now);
  const running = orders.some((order) => !order.asNeeded && isCurrent(order, before(from, DAY), facility.timeZone));
  return next || running ? after(next?.dueAt ?? horizon, MISSED_AFTER) : null;
}

async function checkPatient(write: Write, { patientId, uncheckedFrom, version }: DoseWatch): Promise<void> {
  const { db, now } = write;
  const patient = await findRecord(db, 'patient', patientId);
  const facility = patient && (await findRecord(db, 'facility', patient.facilityId));
  if (!patient || !facility) return;
  const oldest = before(now, HISTORY_DAYS * DAY);
  const period = { from: uncheckedFrom > oldest ? uncheckedFrom : oldest, to: before(now, MISSED_AFTER - 1) };

  // The lock makes phones fetch the chart again, so it is taken only when there is something to say.
  const locked =
    (await missedDoses(db, patient, facility, period, now)).size > 0 && (await write.lockPatient(patientId));
  if (locked) {
    const missed = await missedDoses(db, locked, facility, period, now);
    const claimed = await claimKeys(db, [...missed.keys()]);
    const doses = [...missed].flatMap(([key, dose]) => (claimed.has(key) ? [dose] : []));
    await raiseAlerts(
      write,
      locked,
      doses.map(({ order, dueAt }) => ({
        kind: 'missed_dose',
        sourceId: order.id,
        facts: { about: 'dose', medicine: order.name, dueAt },
      })),
    );
  }

  const checkAt = nextCheck(patientId, await ordersOf(db, patientId), facility, period.to, now);
  if (checkAt) {
    const moved = { uncheckedFrom: period.to, checkAt, version: version + 1 };
    await db
      .updateTable('doseWatch')
      .set(moved)
      .where('patientId', '=', patientId)
      .where('version', '=', version)
      .execute();
  } else {
    await db.deleteFrom('doseWatch').where('patientId', '=', patientId).where('version', '=', version).execute();
  }
}

export const sweepDoses: Sweep = async ({ db, now, commit }) => {
  const started = now();
  for (let watches; (watches = await watchesDue(db, started)).length > 0;) {
    await Promise.all(watches.map((watch) => commit(null, (write) => checkPatient(write, watch))));
  }
};
