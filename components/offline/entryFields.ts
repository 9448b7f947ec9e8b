import type { Texts } from '../../core/languages/en';
import type { Wording } from '../../core/languages/wording';
import { readTypedNumber } from '../../core/text/typedNumber';
import { shownUnit, type Unit } from '../../core/vitals/units';
import { formatValue } from '../../core/vitals/wording';
import type { Body, Entry } from '../../lib/outbox/entry';

type FieldName = Exclude<keyof Texts['offline']['fields'], 'systolic'>;
type FieldKind = 'line' | 'note' | 'number' | 'date' | 'moment';

/** The fields of any entry that stand on their own, and so can be shown and corrected without its form. */
const KINDS: Record<FieldName, FieldKind> = {
  name: 'line',
  email: 'line',
  dob: 'date',
  room: 'line',
  guardianName: 'line',
  guardianPhone: 'line',
  timeZone: 'line',
  lowProtocol: 'note',
  value1: 'number',
  value2: 'number',
  takenAt: 'moment',
  allergen: 'line',
  reaction: 'line',
  dose: 'line',
  amount: 'number',
  title: 'line',
  start: 'moment',
  end: 'moment',
  date: 'date',
  startDate: 'date',
  endDate: 'date',
  at: 'moment',
  hwId: 'line',
  overrideReason: 'note',
  reason: 'note',
  note: 'note',
};

export interface EntryField {
  name: FieldName;
  kind: FieldKind;
  label: string;
  /** As it would be typed. */
  text: string;
  unit?: Unit;
}

/** What a device reported cannot be retyped, nor a name whose allergy check travels with the entry. */
function isFixed(entry: Entry, name: FieldName): boolean {
  if (entry.type === 'medication') return name === 'name';
  if (entry.type === 'device') return entry.record.kind === 'glucometer';
  return entry.type === 'reading' && Boolean(entry.body.seqKey || (name === 'value1' && entry.body.beyondRange));
}

function fieldOf(entry: Entry, name: FieldName, wording: Wording): EntryField {
  const value = entry.body[name] ?? '';
  const metric = entry.type === 'reading' ? entry.record.metric : null;
  const label = wording.t(`offline.fields.${name === 'value1' && metric === 'bp' ? 'systolic' : name}`);
  const field = { name, kind: KINDS[name], label };
  if (typeof value !== 'number') return { ...field, text: String(value) };
  if (!metric) return { ...field, text: wording.number(value) };
  return { ...field, text: formatValue(value, metric, wording), unit: shownUnit(metric, wording.facility) };
}

/** The field that would answer the refusal. */
export const refusedField = ({ refusal }: Entry): string | undefined =>
  refusal?.code === 'allergy_conflict' ? 'overrideReason' : refusal?.field;

export const fieldsOf = (entry: Entry, wording: Wording): EntryField[] =>
  (Object.keys(KINDS) as FieldName[])
    .filter((name) => (entry.body[name] ?? '') !== '' || name === refusedField(entry))
    .map((name) => fieldOf(entry, name, wording));

export const correctableFields = (entry: Entry, wording: Wording): EntryField[] =>
  fieldsOf(entry, wording).filter(({ name }) => !isFixed(entry, name));

/** The entry's body with what was retyped. An untouched value keeps its stored precision. */
export function correctedBody(entry: Entry, fields: EntryField[], typed: Partial<Record<string, string>>): Body {
  const body = { ...entry.body };
  for (const { name, kind, text, unit } of fields) {
    const retyped = typed[name] ?? text;
    if (retyped === text) continue;
    if (kind === 'number') body[name] = readTypedNumber(retyped, name);
    else body[name] = name === 'endDate' ? retyped || null : retyped;
    if (unit) body.unit = unit;
  }
  return body;
}
