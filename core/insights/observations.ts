import { SLOTS, standingMealRecords, type MealRecord } from '../diet/schema';
import { canCauseLows } from '../drugs/medicine';
import { listDoses, type Dose } from '../medicines/doses';
import type { FacilityZones } from '../medicines/dueTimes';
import { currentOrders } from '../medicines/orders';
import type { Medication } from '../medicines/schema';
import { CHART_READING_DAYS, CHART_WEIGHT_DAYS, type Chart } from '../patients/chart';
import type { Patient } from '../patients/schema';
import { before, compareInstants, DAY, type Instant } from '../time/instants';
import { dateIn, type CalendarDate } from '../time/zones';
import type { Limits } from '../vitals/limits';
import { counts, type Reading } from '../vitals/schema';
import { latestOf } from '../vitals/status';
import { checksOf, isPast, standingOutAbove, type Check } from './checks';
import type { InsightMark } from './schema';

export const INSIGHT_DAYS = 14;

/** All that the insights read about one patient. */
export interface CareRecord {
  patient: Patient;
  chart: Chart;
  medications: readonly Medication[];
  facility: FacilityZones;
  now: Instant;
}

/** A care record prepared once for every rule. Lists are oldest first and cover the last 14 days, unless stated. */
export interface Observations {
  now: Instant;
  from: Instant;
  /** The date of `from`. */
  firstDate: CalendarDate;
  today: CalendarDate;
  timeZone: string;
  limits: Limits;
  away: boolean;
  glucose: Reading[];
  /** However old. */
  latestGlucose: Reading | null;
  lows: Reading[];
  highs: Reading[];
  checks: Check[];
  /** The level above which the pattern rules count a check as high. */
  markedHigh: number;
  pressures: Reading[];
  lowPressures: Reading[];
  /** 28 days. */
  history: Record<'glucose' | 'bp', Reading[]>;
  /** 210 days. */
  weights: Reading[];
  /** Without snacks. */
  meals: MealRecord[];
  /** Scheduled ones whose outcome is known. */
  doses: Dose[];
  /** Every order in force at some time in the 14 days. */
  medications: Medication[];
  medicinesCausingLows: Medication[];
  falls: Instant[];
  marks: InsightMark[];
}

const inTimeOrder = (a: Reading, b: Reading): number =>
  compareInstants(a.takenAt, b.takenAt) || compareInstants(a.id, b.id);

const inServingOrder = (a: MealRecord, b: MealRecord): number =>
  compareInstants(a.date, b.date) || SLOTS.indexOf(a.slot) - SLOTS.indexOf(b.slot);

function readingsIn(
  chart: Chart,
  now: Instant,
): Record<Reading['metric'], Reading[]> & { latestGlucose: Reading | null } {
  const recent = before(now, CHART_READING_DAYS * DAY);
  const earliest = { glucose: recent, bp: recent, weight: before(now, CHART_WEIGHT_DAYS * DAY) };
  const kept: Record<Reading['metric'], Reading[]> = { glucose: [], bp: [], weight: [] };
  for (const reading of chart.reading) {
    if (reading.takenAt >= earliest[reading.metric] && counts(reading)) kept[reading.metric].push(reading);
  }
  for (const readings of Object.values(kept)) readings.sort(inTimeOrder);
  return { ...kept, latestGlucose: kept.glucose.at(-1) ?? latestOf(chart.reading, 'glucose') };
}

export function observe({ patient, chart, medications: orders, facility, now }: CareRecord): Observations {
  const { limits } = patient;
  const { timeZone } = facility;
  const from = before(now, INSIGHT_DAYS * DAY);
  const [firstDate, today] = [dateIn(from, timeZone), dateIn(now, timeZone)];
  const { latestGlucose, weight: weights, ...history } = readingsIn(chart, now);
  const glucose = history.glucose.filter(({ takenAt }) => takenAt >= from);
  const pressures = history.bp.filter(({ takenAt }) => takenAt >= from);
  const checks = checksOf(glucose, limits, timeZone);
  const medications = orders.filter(({ stoppedAt }) => stoppedAt === null || stoppedAt >= from);
  const doseRecords = { patients: [patient], orders: medications, marks: chart.doseMark };

  return {
    now,
    from,
    firstDate,
    today,
    timeZone,
    limits,
    away: patient.away || patient.archived,
    glucose,
    latestGlucose,
    lows: glucose.filter((reading) => isPast('low', reading, limits)),
    highs: glucose.filter((reading) => isPast('high', reading, limits)),
    checks,
    markedHigh: standingOutAbove(checks, limits),
    pressures,
    lowPressures: pressures.filter((reading) => isPast('low', reading, limits)),
    history,
    weights,
    meals: standingMealRecords(chart.mealRecord.filter(({ date, slot }) => date > firstDate && slot !== 'snack')).sort(
      inServingOrder,
    ),
    doses: listDoses(doseRecords, { from, to: now }, facility, now).filter(
      ({ status, order }) => status !== 'due' && !order.asNeeded,
    ),
    medications,
    medicinesCausingLows: currentOrders(medications, now, timeZone).filter(
      (order) => order.startDate <= today && canCauseLows(order),
    ),
    falls: chart.falls.filter((at) => at >= from).sort(),
    marks: [...chart.insightMark].sort((a, b) => compareInstants(a.at, b.at)),
  };
}
