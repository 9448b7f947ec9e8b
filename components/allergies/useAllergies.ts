import { useMemo } from 'react';
import { checkAllergies, type Checkable } from '../../core/allergies/check';
import type { Level } from '../../core/allergies/crossReactions';
import { gravestAllergyFirst, type Allergy } from '../../core/allergies/schema';
import { currentOrders } from '../../core/medicines/orders';
import { useRecordsOf, type Loaded } from '../../lib/cache';
import { useNow } from '../../lib/clock';
import { useWording } from '../../lib/wording';

/** A patient's allergies, the gravest first. */
export function useAllergies(patientId: string): Loaded<Allergy[]> {
  const allergies = useRecordsOf('allergy', patientId);
  return useMemo(() => ({ ...allergies, data: [...allergies.data].sort(gravestAllergyFirst) }), [allergies]);
}

/** The names of the patient's current medicines that an allergy blocks, and of those that it calls for caution with. */
export function useAffectedMedicines(patientId: string, allergy: Checkable): Record<Level, string> {
  const { facility } = useWording();
  const orders = currentOrders(useRecordsOf('medication', patientId).data, useNow(), facility.timeZone);
  const named = (level: Level): string =>
    [
      ...new Set(orders.filter((order) => checkAllergies([allergy], order).verdict === level).map(({ name }) => name)),
    ].join(', ');
  return { block: named('block'), caution: named('caution') };
}
