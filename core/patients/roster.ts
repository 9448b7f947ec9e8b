import { fold } from '../text/fold';
import { recheckDueAt } from '../vitals/status';
import type { Patient, PatientRow } from './schema';

type Named = Pick<Patient, 'id' | 'name' | 'room'>;

interface Keys {
  name: string;
  room: string;
  searched: string;
}

const NUMBER_WIDTH = 8;
// Intl.Collator is too slow on a phone to sort hundreds of patients between two keystrokes.
const sortKey = (text: string): string => fold(text).replace(/\d+/g, (digits) => digits.padStart(NUMBER_WIDTH, '0'));
const compareKeys = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);
const withoutMarks = (text: string): string => fold(text).replace(/['’`´.,-]/g, '');

const knownKeys = new WeakMap<Named, Keys>();

function keysOf(patient: Named): Keys {
  const keys = knownKeys.get(patient) ?? {
    name: sortKey(patient.name),
    room: sortKey(patient.room),
    searched: withoutMarks(`${patient.name} ${patient.room}`),
  };
  knownKeys.set(patient, keys);
  return keys;
}

export const byName = (a: Named, b: Named): number =>
  compareKeys(keysOf(a).name, keysOf(b).name) || compareKeys(a.id, b.id);

/** Room 2 comes before room 10. */
export const byRoom = (a: Named, b: Named): number => compareKeys(keysOf(a).room, keysOf(b).room) || byName(a, b);

/** A low that awaits its recheck comes first, then the most pressing step, then the most open alerts. */
export function byAttention(steps: ReadonlyMap<string, { rank: number }>): (a: PatientRow, b: PatientRow) => number {
  const awaitsRecheck = (patient: PatientRow): number => Number(recheckDueAt(patient) !== null);
  const rank = ({ id }: PatientRow): number => steps.get(id)?.rank ?? -1;
  return (a, b) =>
    awaitsRecheck(b) - awaitsRecheck(a) || rank(b) - rank(a) || b.openAlerts - a.openAlerts || byRoom(a, b);
}

const ROOM_WORD = /^(room|rm|habitaci[oó]n|hab)[\s.:#]*(?=\d|\b[a-z]\W?\d)/i;

/** "Room 12" as "12", since every screen puts the word before it in the reader's language. */
export const withoutRoomWord = (typed: string): string => typed.trim().replace(ROOM_WORD, '');

/** Those whose name or room holds every typed word, in any order, case or accent. */
export function searchPatients<Row extends Named>(patients: readonly Row[], typed: string): Row[] {
  const words = withoutMarks(withoutRoomWord(typed)).split(' ');
  return patients.filter((patient) => words.every((word) => keysOf(patient).searched.includes(word)));
}

const SHORTEST_MISREAD_SURNAME = 4;

/** Two names that share a key are alike. Dropping each letter in turn finds near spellings without comparing every pair. */
function likenessKeys(name: string): Set<string> {
  const words = withoutMarks(name.split(',').reverse().join(' ')).split(' ');
  const surname = words.at(-1) ?? '';
  const spellings = [...surname].map((_, index) => surname.slice(0, index) + surname.slice(index + 1));
  const near = surname.length < SHORTEST_MISREAD_SURNAME ? [] : [surname, ...spellings];
  return new Set([surname, ...near.map((spelling) => `${words[0]?.[0]} ${spelling}`)]);
}

/** The ids of patients who share a surname, or have one initial and surnames a letter apart. */
export function lookAlikes(patients: readonly Named[]): Set<string> {
  const firstWith = new Map<string, string>();
  const alike = new Set<string>();
  for (const { id, name } of patients) {
    for (const key of likenessKeys(name)) {
      const other = firstWith.get(key);
      if (other) alike.add(other).add(id);
      else firstWith.set(key, id);
    }
  }
  return alike;
}
