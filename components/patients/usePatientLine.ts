import type { Wording } from '../../core/languages/wording';
import { lookAlikes } from '../../core/patients/roster';
import type { Patient } from '../../core/patients/schema';
import { useRecords } from '../../lib/cache';
import { Memo } from '../../lib/cache/memo';
import { useWording } from '../../lib/wording';

const alikeByList = new WeakMap<Patient[], Set<string>>();

const memo = new Memo();

/** Every reading gives a new list, nearly always of the same names. */
function alikeAmong(patients: Patient[]): Set<string> {
  const names = patients.flatMap(({ id, name }) => [id, name]);
  return memo.of('alike', names, () => lookAlikes(patients));
}

/** The ids of patients whose name could be taken for another's. */
export function useLookAlikes(): Set<string> {
  const patients = useRecords('patient').data;
  const alike = alikeByList.get(patients) ?? alikeAmong(patients);
  alikeByList.set(patients, alike);
  return alike;
}

/** "Room 12", and the date of birth where the name alone could mislead. */
export function whereabouts({ room, dob }: Patient, withBirth: boolean, { t, date }: Wording): string {
  const place = t('common.room', { room });
  return withBirth ? `${place} · ${t('patients.born', { date: date(dob) })}` : place;
}

/** Says whom a sheet is about. */
export const usePatientLine = (patient: Patient): string =>
  `${patient.name} · ${whereabouts(patient, useLookAlikes().has(patient.id), useWording())}`;
