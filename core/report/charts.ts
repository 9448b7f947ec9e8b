import type { Wording } from '../languages/wording';
import { DAY } from '../time/instants';
import { datesIn, instantAt, minuteOfDay } from '../time/zones';
import { breachesOf, type Limits } from '../vitals/limits';
import type { Range, Reading } from '../vitals/schema';
import { fromStored, shownUnit, type Metric } from '../vitals/units';
import { markup, type Markup } from './markup';
import type { Report } from './schema';

const HEIGHT = 130;
const EDGE = { left: 30, right: 16, top: 6, bottom: 18 };
const PIXELS_PER_DATE = 60;
const MINUTES_A_DAY = 24 * 60;

export const CHART_WIDTH = { full: 700, half: 346 };

interface Axis {
  /** From 0 to 1. */
  place: (reading: Reading) => number;
  ticks: { place: number; label: string }[];
}

export function dateAxis({ period, facility }: Report, width: number, { date }: Wording): Axis {
  const place = (at: string): number =>
    (Date.parse(at) - Date.parse(period.from)) / Math.max(Date.parse(period.to) - Date.parse(period.from), DAY);
  const dates = datesIn(period, facility.timeZone);
  const every = Math.ceil((dates.length * PIXELS_PER_DATE) / width);
  return {
    place: ({ takenAt }) => place(takenAt),
    ticks: dates
      .filter((_, index) => index % every === 0)
      .map((day) => ({ place: place(instantAt(day, '00:00', facility.timeZone)), label: date(day, 'dayAndMonth') })),
  };
}

export const clockAxis = ({ facility }: Report): Axis => ({
  place: ({ takenAt }) => minuteOfDay(takenAt, facility.timeZone) / MINUTES_A_DAY,
  ticks: [0, 3, 6, 9, 12, 15, 18, 21, 24].map((hour) => ({
    place: hour / 24,
    label: `${String(hour).padStart(2, '0')}:00`,
  })),
});

const bandsOf = (metric: Metric, limits: Limits): Range[] =>
  metric === 'glucose' ? [limits.glucose] : metric === 'bp' ? [limits.systolic, limits.diastolic] : [];

function roundTicks(values: readonly number[]): number[] {
  const low = values.reduce((a, b) => Math.min(a, b));
  const high = values.reduce((a, b) => Math.max(a, b));
  const step = [1, 2, 5, 10, 20, 50, 100].find((size) => high - low <= 5 * size) ?? 200;
  const [first, last] = [Math.ceil(low / step) - 1, Math.floor(high / step) + 1];
  return Array.from({ length: last - first + 1 }, (_, index) => (first + index) * step);
}

interface Plot {
  title: string;
  metric: Metric;
  readings: readonly Reading[];
  axis: Axis;
  width: number;
}

/** Each reading is a point, so a gap in the data stays a gap. */
export function chart({ title, metric, readings, axis, width }: Plot, limits: Limits, wording: Wording): Markup {
  const unit = shownUnit(metric, wording.facility);
  const heading = markup`<h3>${title} <span class="muted">(${unit})</span></h3>`;
  if (!readings.length)
    return markup`<figure>${heading}<p class="muted">${wording.t('report.noReadings')}</p></figure>`;

  const bands = bandsOf(metric, limits);
  const valuesOf = ({ value1, value2 }: Reading): number[] => (value2 === null ? [value1] : [value1, value2]);
  const stored = [...readings.flatMap(valuesOf), ...bands.flatMap(({ low, high }) => [low, high])];
  const ticks = roundTicks(stored.map((value) => fromStored(value, unit)));
  const [bottom = 0, top = 1] = [ticks[0], ticks.at(-1)];
  const [right, base] = [width - EDGE.right, HEIGHT - EDGE.bottom];
  const x = (place: number): number => Math.round(10 * (EDGE.left + place * (right - EDGE.left))) / 10;
  const yShown = (shown: number): number =>
    Math.round(10 * (base - ((shown - bottom) / (top - bottom)) * (base - EDGE.top))) / 10;
  const y = (value: number): number => yShown(fromStored(value, unit));

  const marks = readings.map((reading) => {
    const [at, tone] = [x(axis.place(reading)), breachesOf(reading, limits)[0]?.direction];
    const { value1, value2 } = reading;
    return [
      value2 !== null && markup`<path class="link" d="M${at} ${y(value1)}V${y(value2)}"/>`,
      valuesOf(reading).map((value) => markup`<circle class="${tone}" cx="${at}" cy="${y(value)}" r="2.4"/>`),
    ];
  });
  return markup`<figure>${heading}<svg viewBox="0 0 ${width} ${HEIGHT}" role="img" aria-label="${title}">
    ${bands.map(({ low, high }) => markup`<path class="band" d="M${EDGE.left} ${y(high)}H${right}V${y(low)}H${EDGE.left}z"/>`)}
    ${ticks.map((tick) => markup`<path class="grid" d="M${EDGE.left} ${yShown(tick)}H${right}"/><text x="${EDGE.left - 5}" y="${yShown(tick) + 3}" text-anchor="end">${tick}</text>`)}
    ${axis.ticks.map(({ place, label }) => markup`<path class="grid" d="M${x(place)} ${base}v4"/><text x="${x(place)}" y="${HEIGHT - 3}" text-anchor="middle">${label}</text>`)}
    ${marks}
  </svg></figure>`;
}
