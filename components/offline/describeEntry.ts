import { titleOf } from '../../core/alerts/wording';
import { groupBy } from '../../core/groupBy';
import type { Wording } from '../../core/languages/wording';
import { formatReading } from '../../core/vitals/wording';
import type { Entry } from '../../lib/outbox/entry';
import { fieldsOf, type EntryField } from './entryFields';

/** Fields that the summary already tells. */
const SUMMARISED = ['value1', 'value2', 'name', 'title', 'allergen', 'dose', 'hwId'];

export const kindOf = ({ type, change }: Entry, { t }: Wording): string =>
  t(`offline.${change ? 'changed' : 'created'}.${type}`);

export const patientsOf = ({ patients }: Entry, { t }: Wording): string =>
  patients.map(({ name, room }) => `${name} · ${t('common.room', { room })}`).join(', ');

/** The name of a record that an entry refers to, where the cache still has it. */
export type NameOf = (type: 'medication' | 'dietPlan', id: string) => string | undefined;

function gistOf(entry: Entry, wording: Wording, nameOf: NameOf): (string | false | null | undefined)[] {
  const { t } = wording;
  switch (entry.type) {
    case 'reading':
      return [`${t(`vitals.metric.${entry.record.metric}`)} ${formatReading(entry.record, wording)}`];
    case 'doseMark': {
      const { medicationId, status, dueAt } = entry.record;
      return [nameOf('medication', medicationId), wording.moment(dueAt), t(`offline.states.${status}`)];
    }
    case 'medication': {
      const { name, dose, times, stoppedAt } = entry.record;
      return [name, dose, times.join(', '), stoppedAt && t('offline.states.stopped')];
    }
    case 'alert':
      return [
        titleOf(entry.record, wording),
        entry.record.status !== 'open' && t(`offline.states.${entry.record.status}`),
      ];
    case 'mealRecord':
      return [entry.record.items, t('offline.states.eaten', { percent: entry.record.eatenPct })];
    case 'dietAssignment':
      return [nameOf('dietPlan', entry.record.planId)];
    case 'allergy':
      return [entry.record.allergen];
    case 'event':
      return [entry.record.title];
    case 'device':
      return [entry.record.hwId];
    case 'patient':
    case 'insightMark':
      return [];
    default:
      return [entry.record.name];
  }
}

/** "Glucose 250 mg/dL". Empty where the kind and the patient say it all. */
export function summaryOf(entry: Entry, wording: Wording, nameOf: NameOf): string {
  const removes = Object.entries(entry.change ?? {}).some(
    ([field, value]) => value && ['removedAt', 'unpairedAt', 'archived'].includes(field),
  );
  return [...gistOf(entry, wording, nameOf), removes && wording.t('offline.states.removed')]
    .filter(Boolean)
    .join(' · ');
}

function shown({ kind, text }: EntryField, { date, moment }: Wording): string {
  return kind === 'date' ? date(text) : kind === 'moment' ? moment(text) : text;
}

/** The rest of what was typed, so that it can be entered again by hand if need be. */
export const detailsOf = (entry: Entry, wording: Wording): string[] =>
  fieldsOf(entry, wording)
    .filter(({ name, text }) => text && !SUMMARISED.includes(name))
    .map((field) => `${field.label}: ${shown(field, wording)}`);

export type Lot = [Entry, ...Entry[]];

/** The readings of one meter sync that were refused for one reason are handled as one. */
export const inLots = (refused: Entry[]): Lot[] =>
  [
    ...groupBy(refused, ({ body, lot, refusal, place }) => (body.seqKey ? `${lot} ${refusal?.code}` : place)).values(),
  ] as Lot[];
