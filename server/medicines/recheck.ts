import type { Origin } from '../../core/api/call';
import { checkAllergies, type AllergyCheck } from '../../core/allergies/check';
import type { Allergy } from '../../core/allergies/schema';
import { blockingIds, currentOrders, openConflicts } from '../../core/medicines/orders';
import type { Medication } from '../../core/medicines/schema';
import type { Patient } from '../../core/patients/schema';
import { raiseAlerts } from '../alerts/raise';
import { resolveAlerts } from '../alerts/resolve';
import type { Write } from '../writes/write';
import { allergiesOf, ordersOf } from './queries';

interface Circumstances {
  write: Write;
  origin: Origin;
}

/** One alert for the order, naming these allergies. */
export async function alertOfConflicts(
  { write, origin }: Circumstances,
  patient: Patient,
  order: Medication,
  allergies: Allergy[],
): Promise<void> {
  if (!allergies.length) return;
  const allergen = allergies.map((allergy) => allergy.allergen).join(', ');
  const facts = { about: 'allergy', medicine: order.name, allergen } as const;
  await raiseAlerts(write, patient, [{ kind: 'allergy_conflict', sourceId: order.id, facts }], origin.staffId);
}

export function findingsOf(
  check: AllergyCheck<Allergy>,
  overriddenIds: string[],
): Pick<Medication, 'allergyVerdict' | 'conflictIds' | 'overriddenIds'> {
  const conflictIds = blockingIds(check);
  return {
    allergyVerdict: check.verdict,
    conflictIds,
    overriddenIds: overriddenIds.filter((allergyId) => conflictIds.includes(allergyId)),
  };
}

/**
 * Checks a patient's current medicines again after their allergies changed. An override answered an allergy
 * as it then stood, so it lapses for `editedAllergyId`.
 */
export async function recheckMedications(
  context: Circumstances,
  patient: Patient,
  editedAllergyId?: string,
): Promise<void> {
  const { write, origin } = context;
  const allergies = await allergiesOf(write.db, patient.id);
  for (const order of currentOrders(await ordersOf(write.db, patient.id), write.now, origin.facility.timeZone)) {
    const standing = order.overriddenIds.filter((allergyId) => allergyId !== editedAllergyId);
    const checked = await write.update('medication', order, findingsOf(checkAllergies(allergies, order), standing));
    const [open, wereOpen] = [openConflicts(checked), openConflicts(order)];
    const fresh = allergies.filter(({ id }) => open.includes(id) && !wereOpen.includes(id));
    await alertOfConflicts(context, patient, checked, fresh);
    if (wereOpen.length && !open.length) {
      await resolveAlerts(
        write,
        { patientId: patient.id, sourceId: order.id, kind: 'allergy_conflict' },
        'cause_removed',
      );
    }
  }
}
