import type { Wording } from '../languages/wording';
import type { Instant } from '../time/instants';
import type { Limits, Measurement } from './limits';
import { isUntimed, MEASURES, metricOfMeasure, type Reading } from './schema';
import type { Status } from './status';
import type { TypedLimits } from './typed';
import { decimalsOf, fromStored, shownUnit, type Metric } from './units';

/** A stored value in the facility's unit and the reader's language, without the unit. */
export function formatValue(stored: number, metric: Metric, { facility, number }: Wording): string {
  const unit = shownUnit(metric, facility);
  return number(fromStored(stored, unit), decimalsOf(unit));
}

export const formatQuantity = (stored: number, metric: Metric, wording: Wording): string =>
  `${formatValue(stored, metric, wording)} ${shownUnit(metric, wording.facility)}`;

export const formatChange = (stored: number, metric: Metric, wording: Wording): string =>
  `${stored < 0 ? '−' : '+'}${formatQuantity(Math.abs(stored), metric, wording)}`;

type Shown = Omit<Measurement, 'takenAt'>;

/** "142", "7,9", "120/80" or "HI". */
export function formatReadingValue({ metric, value1, value2, beyondRange }: Shown, wording: Wording): string {
  if (beyondRange) return wording.t(`vitals.beyondRange.${beyondRange}`);
  return metric === 'bp' ? `${value1}/${value2}` : formatValue(value1, metric, wording);
}

export function formatReading(reading: Shown, wording: Wording): string {
  const value = formatReadingValue(reading, wording);
  return reading.beyondRange ? value : `${value} ${shownUnit(reading.metric, wording.facility)}`;
}

export const formatAge = (reading: Reading, now: Instant, { t, age }: Wording): string =>
  isUntimed(reading) ? t('vitals.ageUnknown') : age(reading.takenAt, now);

export function formatStatus({ level, urgent }: Status, metric: Metric, { t }: Wording): string {
  if (level === 'unjudged') return t('vitals.weightStatus.unjudged');
  if (metric === 'weight') return t(`vitals.weightStatus.${level}`);
  if (urgent && (level === 'low' || level === 'high')) return t(`vitals.urgentStatus.${level}`);
  return t(`vitals.status.${level}`);
}

/** "70–180 mg/dL", "90–140 / 60–90 mmHg" or "−2.0 kg to +2.0 kg in 7 days". */
export function formatLimits(limits: Limits, metric: Metric, wording: Wording): string {
  if (metric === 'weight') {
    const [loss, gain] = [limits.weight.low, limits.weight.high].map((kg) => formatChange(kg, metric, wording));
    return wording.t('vitals.limits.weightSpan', { loss, gain });
  }
  const ranges = metric === 'bp' ? [limits.systolic, limits.diastolic] : [limits.glucose];
  const spans = ranges.map(({ low, high }) => [low, high].map((end) => formatValue(end, metric, wording)).join('–'));
  return `${spans.join(' / ')} ${shownUnit(metric, wording.facility)}`;
}

/** As a form first shows them. */
export function limitsAsTyped(limits: Limits, wording: Wording): TypedLimits {
  const entries = MEASURES.map((measure) => {
    const shown = (limit: number): string => formatValue(Math.abs(limit), metricOfMeasure(measure), wording);
    return [measure, { low: shown(limits[measure].low), high: shown(limits[measure].high) }];
  });
  return Object.fromEntries(entries) as TypedLimits;
}
