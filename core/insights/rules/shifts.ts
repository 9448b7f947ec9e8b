import { groupBy } from '../../groupBy';
import type { Medication } from '../../medicines/schema';
import { DAY } from '../../time/instants';
import { addDays, dateIn, instantAt } from '../../time/zones';
import { meanOf } from '../../vitals/statistics';
import { formatQuantity } from '../../vitals/wording';
import { separation } from '../chance';
import { checksOf, daysOf, partOfDay, readingsOf, type Check } from '../checks';
import { readingEvidence, type Evidence, type Finding, type MedicineChange, type Rule } from '../finding';
import type { Observations } from '../observations';
import { sayMedicines } from '../phrases';

const SMALLEST_SHIFT = { glucose: 30, bp: 15 };
const DAYS_BEFORE = { atLeast: 5, atMost: 14 };
const MIN_DAYS_SINCE = 3;
/** Above the usual 2, because good and bad days come in runs and several changes may be tried. */
const CLEAR_SEPARATION = 3;

function changesOf(medications: readonly Medication[], timeZone: string): MedicineChange[] {
  const replaced = new Set(medications.map(({ replacesId }) => replacesId));
  return medications.flatMap((medication): MedicineChange[] => {
    const { id, replacesId, startDate, endDate, enteredAt, stoppedAt, asNeeded } = medication;
    if (asNeeded) return [];
    const entered = replacesId ? dateIn(enteredAt, timeZone) : startDate;
    const date = entered > startDate ? entered : startDate;
    const start: MedicineChange = { medication, change: replacesId ? 'changed' : 'started', date };
    const [end] = [stoppedAt && dateIn(stoppedAt, timeZone), endDate && addDays(endDate, 1)].filter(Boolean).sort();
    if (end && end <= start.date && !replaced.has(id)) return [];
    return end && !replaced.has(id) ? [start, { medication, change: 'stopped', date: end }] : [start];
  });
}

const meanValue = (checks: readonly Check[]): number => meanOf(checks.map(({ reading }) => reading.value1)) ?? 0;

/** Glucose strays further up than down, so on the plain scale one high would outweigh a day. */
const level = ({ reading }: Check): number => Math.log(reading.value1);

const meansBy = (
  group: (check: Check) => number,
  value: (check: Check) => number,
  checks: Check[],
): Map<number, number> => new Map([...groupBy(checks, group)].map(([key, own]) => [key, meanOf(own.map(value)) ?? 0]));

interface Shift {
  before: Check[];
  since: Check[];
  size: number;
  clarity: number;
}

/** Compares days, not readings, and like times of day with like, in case the testing times changed too. */
function shiftAround(changeDay: number, checks: readonly Check[], smallest: number): Shift | null {
  const earlier = checks.filter(({ day }) => day < changeDay && day >= changeDay - DAYS_BEFORE.atMost);
  const later = checks.filter(({ day }) => day > changeDay);
  const [earlierParts, laterParts] = [new Set(earlier.map(partOfDay)), new Set(later.map(partOfDay))];
  const before = earlier.filter((check) => laterParts.has(partOfDay(check)));
  const since = later.filter((check) => earlierParts.has(partOfDay(check)));
  if (daysOf(before) < DAYS_BEFORE.atLeast || daysOf(since) < MIN_DAYS_SINCE) return null;
  const size = meanValue(since) - meanValue(before);
  if (Math.abs(size) < smallest) return null;

  const usual = meansBy(partOfDay, level, [...before, ...since]);
  const departure = (check: Check): number => level(check) - (usual.get(partOfDay(check)) ?? 0);
  const daily = (side: Check[]): number[] => [...meansBy(({ day }) => day, departure, side).values()];
  return {
    before,
    since,
    size,
    clarity: separation(daily(before), daily(since)),
  };
}

function shiftOf(metric: keyof typeof SMALLEST_SHIFT, observed: Observations): Finding | null {
  const { medications, firstDate: first, today, timeZone, limits, history } = observed;
  const last = addDays(today, -MIN_DAYS_SINCE);
  const changes = changesOf(medications, timeZone).filter(({ date }) => date >= first && date <= last);
  if (!changes.length) return null;

  const checks = checksOf(history[metric], limits, timeZone);
  const [clearest] = [...new Set(changes.map(({ date }) => date))]
    .flatMap((date) => {
      const shift = shiftAround(Date.parse(date) / DAY, checks, SMALLEST_SHIFT[metric]);
      return shift && shift.clarity >= CLEAR_SEPARATION ? [{ ...shift, date }] : [];
    })
    .sort((a, b) => b.clarity - a.clarity);
  if (!clearest) return null;

  const { date, before, since, size } = clearest;
  const made = changes.filter((change) => change.date === date);
  const kinds = new Set(made.map(({ change }) => change));
  const change = (kinds.size === 1 && made[0]?.change) || 'changed';
  const at = instantAt(date, '00:00', timeZone);
  return {
    kind: metric === 'glucose' ? 'glucose_shift' : 'pressure_shift',
    urgency: since.some((check) => (size < 0 ? check.low : check.high)) ? 'today' : 'review',
    evidence: [
      ...made.map((one): Evidence => ({ type: 'change', key: `${one.medication.id} ${one.change}`, at, ...one })),
      ...readingEvidence(readingsOf([...before, ...since])),
    ],
    renewedBy: 'change',
    explain: (wording) =>
      wording.t(`insights.evidence.shift.${metric}`, {
        before: formatQuantity(meanValue(before), metric, wording),
        since: formatQuantity(meanValue(since), metric, wording),
        date: wording.date(date, 'dayAndMonth'),
        change: wording.t(`insights.changes.${change}`, {
          medicine: sayMedicines(made.map(({ medication }) => medication)),
        }),
      }),
  };
}

export const glucoseShift: Rule = (observed) => shiftOf('glucose', observed);

export const pressureShift: Rule = (observed) => shiftOf('bp', observed);
