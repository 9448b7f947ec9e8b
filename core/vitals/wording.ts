import type { Wording } from '../languages/wording';
import type { Measurement } from './limits';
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
