import type { Wording } from '../languages/wording';
import { HOUR } from '../time/instants';
import { datesIn, instantAt } from '../time/zones';
import { bandPaths, marksPath, projectionOf, ticksAround } from '../vitals/drawing';
import { plotOf } from '../vitals/plot';
import type { Judged } from '../vitals/trend';
import { fromStored, shownUnit, toStored, type Metric } from '../vitals/units';
import { markup, type Markup } from './markup';
import type { Report } from './schema';

const HEIGHT = 135;
const EDGE = { left: 32, right: 16, top: 6, bottom: 18 };
const PIXELS_PER_DATE = 60;
const MARK_RADIUS = 2.4;
const LEVELS = ['inRange', 'unjudged', 'high', 'low'] as const;

export const CHART_WIDTH = { full: 700, half: 346 };

interface Tick {
  x: number;
  label: string;
}

const CLOCK_TICKS: Tick[] = [0, 3, 6, 9, 12, 15, 18, 21, 24].map((hour) => ({
  x: hour * HOUR,
  label: `${String(hour).padStart(2, '0')}:00`,
}));

function dateTicks({ period, facility: { timeZone } }: Report, width: number, { date }: Wording): Tick[] {
  const dates = datesIn(period, timeZone);
  const every = Math.ceil((dates.length * PIXELS_PER_DATE) / width);
  return dates
    .filter((_, index) => index % every === 0)
    .map((day) => ({ x: Date.parse(instantAt(day, '00:00', timeZone)), label: date(day, 'dayAndMonth') }));
}

export interface ChartRequest {
  title: string;
  metric: Metric;
  judged: readonly Judged[];
  width: number;
  byTimeOfDay?: boolean;
}

export function chart({ title, width, ...request }: ChartRequest, report: Report, wording: Wording): Markup {
  const { patient, period, facility } = report;
  const unit = shownUnit(request.metric, facility);
  const heading = markup`<h3>${title} <span class="muted">(${unit})</span></h3>`;
  const plot = plotOf({ ...request, limits: patient.limits, period, timeZone: facility.timeZone });
  if (!plot.marks.length)
    return markup`<figure>${heading}<p class="muted">${wording.t('report.noReadings')}</p></figure>`;

  const ticks = ticksAround({ low: fromStored(plot.yRange.low, unit), high: fromStored(plot.yRange.high, unit) });
  const yRange = { low: toStored(ticks[0] ?? 0, unit), high: toStored(ticks.at(-1) ?? 1, unit) };
  const frame = { left: EDGE.left, right: width - EDGE.right, top: EDGE.top, bottom: HEIGHT - EDGE.bottom };
  const project = projectionOf(plot.xRange, yRange, frame);

  const valueAxis = ticks.map((tick) => {
    const { y } = project({ x: 0, y: toStored(tick, unit) });
    return markup`<path class="grid" d="M${frame.left} ${y}H${frame.right}"/>
      <text x="${frame.left - 5}" y="${y + 3}" text-anchor="end">${wording.number(tick)}</text>`;
  });
  const timeAxis = (request.byTimeOfDay ? CLOCK_TICKS : dateTicks(report, width, wording)).map((tick) => {
    const { x } = project({ x: tick.x, y: 0 });
    return markup`<path class="grid" d="M${x} ${frame.bottom}v4"/>
      <text x="${x}" y="${HEIGHT - 3}" text-anchor="middle">${tick.label}</text>`;
  });
  const lines = plot.lines.map((line) => line.map(project).map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`));
  return markup`<figure>${heading}<svg viewBox="0 0 ${width} ${HEIGHT}" role="img" aria-label="${title}">
    <path class="band" d="${bandPaths(plot.bands, project).area}"/>${valueAxis}${timeAxis}
    ${lines.map((points) => markup`<polyline points="${points.join(' ')}"/>`)}
    ${LEVELS.map((level) => markup`<path class="mark ${level}" d="${marksPath(plot.marks, level, project, MARK_RADIUS)}"/>`)}
  </svg>${plot.averaged && markup`<p class="muted small">${wording.t('report.charts.averaged')}</p>`}</figure>`;
}
