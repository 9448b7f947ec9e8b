import { useMemo } from 'react';
import { checkAllergies, type AllergyCheck } from '../../core/allergies/check';
import type { Allergy } from '../../core/allergies/schema';
import type { Named } from '../../core/drugs/schema';
import { useRecordsOf } from '../../lib/cache';
import { useConnection } from '../../lib/realtime';

/** `offline` means that the list of allergies may be out of date, so that only a block can be trusted. */
export function useOrderCheck(
  patientId: string,
  { name, rxcui }: Named,
): { check: AllergyCheck<Allergy>; offline: boolean } {
  const allergies = useRecordsOf('allergy', patientId);
  const { state } = useConnection();
  const check = useMemo(() => checkAllergies(allergies.data, { name, rxcui }), [allergies.data, name, rxcui]);
  return { check, offline: state !== 'online' || allergies.status !== 'ready' };
}
