import { capitalised } from '../../allergies/wording';
import { lowersGlucose } from '../../drugs/medicine';
import { groupBy } from '../../groupBy';
import { doseKey, type Dose } from '../../medicines/doses';
import { HOUR } from '../../time/instants';
import { compare } from '../chance';
import { daysOf, partOfDay, readingsOf, type Check } from '../checks';
import { readingEvidence, todayIfCurrent, type Evidence, type Rule } from '../finding';
import { sayGlucose } from '../phrases';

const OFTEN = { atLeast: 3, share: 0.2 };
const HIGHS_AFTER = { from: 2 * HOUR, to: 14 * HOUR, minDays: 2 };
/** The chance of a false finding among all checks, and among those at the same times of day. */
const FALSE_FINDING = { overall: 0.02, likeWithLike: 0.15 };

type UntakenDose = Dose & { status: 'missed' | 'refused' };

/** A skipped dose was withheld on purpose. */
const wasNotTaken = (dose: Dose): dose is UntakenDose => dose.status === 'missed' || dose.status === 'refused';

const doseEvidence = (doses: readonly UntakenDose[]): Evidence[] =>
  doses.map(({ order: medication, dueAt, status }) => ({
    type: 'dose',
    key: doseKey(medication.id, dueAt),
    at: dueAt,
    medication,
    status,
  }));

export const dosesMissed: Rule = ({ doses, now }) => {
  if (doses.filter(wasNotTaken).length < OFTEN.atLeast) return null;
  const often = [...groupBy(doses, ({ order }) => order.seriesId).values()]
    .map((own) => ({ name: capitalised(own[0]?.order.name ?? ''), due: own.length, untaken: own.filter(wasNotTaken) }))
    .filter(({ due, untaken }) => untaken.length >= OFTEN.atLeast && untaken.length >= OFTEN.share * due)
    .sort((a, b) => b.untaken.length / b.due - a.untaken.length / a.due);
  const [worst] = often;
  if (!worst) return null;
  const untaken = often.flatMap((medicine) => medicine.untaken);
  const pressing = untaken.some((dose) => todayIfCurrent(dose.dueAt, now) === 'today' && lowersGlucose(dose.order));
  return {
    kind: 'doses_missed',
    urgency: pressing ? 'today' : 'review',
    evidence: doseEvidence(untaken),
    explain: ({ t }) =>
      [
        t('insights.evidence.dosesMissed', { medicine: worst.name, untaken: worst.untaken.length, due: worst.due }),
        ...(often.length > 1 ? [t('insights.evidence.otherMedicines', { count: often.length - 1 })] : []),
      ].join(' '),
  };
};

export const highsAfterMissedDoses: Rule = ({ doses, checks, markedHigh, now }) => {
  // Only the first check after each dose: the ones after it would count the same high again.
  const following = new Map<Check, UntakenDose[]>();
  for (const dose of doses) {
    if (!wasNotTaken(dose) || !lowersGlucose(dose.order)) continue;
    const dueMs = Date.parse(dose.dueAt);
    const check = checks.find(({ epochMs }) => epochMs >= dueMs + HIGHS_AFTER.from);
    if (check && check.epochMs <= dueMs + HIGHS_AFTER.to) following.set(check, [...(following.get(check) ?? []), dose]);
  }
  const isHigh = ({ reading }: Check): boolean => reading.value1 > markedHigh;
  const highs = checks.filter((check) => isHigh(check) && following.has(check));
  if (daysOf(highs) < HIGHS_AFTER.minDays) return null;
  const trials = checks.map((check) => ({
    stratum: partOfDay(check),
    exposed: following.has(check),
    outcome: isHigh(check),
  }));
  const contrast = compare(trials.map((trial) => ({ ...trial, stratum: 0 })));
  if (contrast.chance > FALSE_FINDING.overall || compare(trials).chance > FALSE_FINDING.likeWithLike) return null;
  return {
    kind: 'highs_after_missed_doses',
    urgency: todayIfCurrent(highs.at(-1)?.reading.takenAt ?? now, now),
    evidence: [
      ...doseEvidence(highs.flatMap((high) => following.get(high) ?? [])),
      ...readingEvidence(readingsOf(highs)),
    ],
    explain: (wording) =>
      wording.t('insights.evidence.highsAfterMissedDoses', { ...contrast, threshold: sayGlucose(markedHigh, wording) }),
  };
};
