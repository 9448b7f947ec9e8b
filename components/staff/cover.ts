import type { TFunction } from 'i18next';
import type { Staff } from '../../core/accounts/schema';
import type { Patient } from '../../core/patients/schema';

const MOST_NAMED = 20;

export const patientsOf = <Row extends Patient>({ id }: Staff, patients: readonly Row[]): Row[] =>
  patients.filter(({ caretakerIds }) => caretakerIds.includes(id));

/** The patients to whom none of these people is both assigned and active. */
export function uncovered<Row extends Patient>(patients: readonly Row[], staff: readonly Staff[]): Row[] {
  const activeIds = new Set(staff.filter(({ active }) => active).map(({ id }) => id));
  return patients.filter(({ caretakerIds }) => !caretakerIds.some((id) => activeIds.has(id)));
}

export function namesOf(patients: readonly Patient[], t: TFunction, most = MOST_NAMED): string {
  const names = patients
    .slice(0, most)
    .map(({ name, room }) => `${name} (${room})`)
    .join(', ');
  return patients.length > most ? t('settings.staff.andMore', { names, total: patients.length - most }) : names;
}
