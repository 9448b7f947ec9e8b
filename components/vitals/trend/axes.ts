import type { Wording } from '../../../core/languages/wording';
import { HOUR, type Period } from '../../../core/time/instants';
import { datesIn, instantAt } from '../../../core/time/zones';
import { ticksAround } from '../../../core/vitals/drawing';
import type { Range } from '../../../core/vitals/schema';
import { fromStored, shownUnit, toStored, type Metric } from '../../../core/vitals/units';

/** Labels by the value at which they stand. */
export type Ticks = Map<number, string>;

const WEEK = 7;
const DATE_LABELS = 4;

export function dateTicks(period: Period, { date, facility }: Wording): Ticks {
  const dates = datesIn(period, facility.timeZone);
  const isWeek = dates.length <= WEEK;
  const every = isWeek ? 1 : Math.ceil(dates.length / DATE_LABELS);
  // Centred on the axis, since a label near its end would be cut off.
  const first = Math.floor(((dates.length - 1) % every) / 2);
  const labelled = dates.filter((_, index) => index % every === first);
  return new Map(
    labelled.map((day) => [
      Date.parse(instantAt(day, '12:00', facility.timeZone)),
      // Seven Spanish weekdays fit a small phone only without their full stops.
      date(day, isWeek ? 'weekday' : 'dayAndMonth').replace('.', ''),
    ]),
  );
}

export const HOUR_TICKS: Ticks = new Map(['00', '06', '12', '18'].map((hour) => [Number(hour) * HOUR, `${hour}:00`]));

/** Round in the facility's unit, and placed in the stored one. */
export function valueTicks({ low, high }: Range, metric: Metric, { facility, number }: Wording): Ticks {
  const unit = shownUnit(metric, facility);
  const shown = ticksAround({ low: fromStored(low, unit), high: fromStored(high, unit) });
  return new Map(shown.map((value) => [toStored(value, unit), number(value)]));
}
