import { assess, type Insight } from '../insights/assess';
import { isPast } from '../insights/checks';
import { highestOf, lowestOf } from '../insights/finding';
import { describeInsight, describeState } from '../insights/wording';
import type { Wording } from '../languages/wording';
import { SEVERE_LOW_GLUCOSE, type Limits } from '../vitals/limits';
import type { Direction, Reading } from '../vitals/schema';
import { meanOf, READINGS_FOR_VARIABILITY, summariseGlucose } from '../vitals/statistics';
import type { Metric } from '../vitals/units';
import { formatChange, formatQuantity, formatReadingValue, formatValue } from '../vitals/wording';
import { chart, CHART_WIDTH, clockAxis, dateAxis } from './charts';
import { markup, type Content, type Markup } from './markup';
import { masthead, tile } from './parts';
import type { Report } from './schema';
import { describeDates, describePatient } from './wording';

function glucoseFigures(readings: readonly Reading[], limits: Limits, wording: Wording): Content {
  const { t, number } = wording;
  const { count, mean, cvPct } = summariseGlucose(readings.map(({ value1 }) => value1));
  if (mean === null) return null;
  const past = (direction: Direction): number =>
    readings.filter((reading) => isPast(direction, reading, limits)).length;
  const [lows, highs] = [past('low'), past('high')];
  const share = (part: number): string => t('report.percent', { percent: number((100 * part) / count, 0) });
  const range = (low: string, high: string): string => `${low}–${high}`;
  const shown = (value: number): string => formatValue(value, 'glucose', wording);
  const severe = readings.filter(({ value1 }) => value1 < SEVERE_LOW_GLUCOSE).length;
  const extremes = range(
    formatReadingValue(lowestOf(readings), wording),
    formatReadingValue(highestOf(readings), wording),
  );
  return markup`<div class="row">${[
    tile(
      t('report.figures.average'),
      formatQuantity(mean, 'glucose', wording),
      t('report.figures.readings', { count }),
    ),
    tile(
      t('report.figures.inRange', { limits: range(shown(limits.glucose.low), shown(limits.glucose.high)) }),
      share(count - lows - highs),
      t('report.figures.ofReadings'),
    ),
    tile(
      t('report.figures.lows'),
      `${lows} (${share(lows)})`,
      t('report.figures.severe', { severe, threshold: shown(SEVERE_LOW_GLUCOSE) }),
    ),
    tile(t('report.figures.highs'), `${highs} (${share(highs)})`, t('report.figures.extremes', { extremes })),
    cvPct !== null && count >= READINGS_FOR_VARIABILITY
      ? tile(t('report.figures.variability'), t('report.percent', { percent: number(cvPct, 1) }))
      : tile(t('report.figures.variability'), '—', t('report.figures.needs', { needed: READINGS_FOR_VARIABILITY })),
  ]}</div>`;
}

function pressureTitle(readings: readonly Reading[], { t }: Wording): string {
  const mean = (values: number[]): number => Math.round(meanOf(values) ?? 0);
  const average = `${mean(readings.map(({ value1 }) => value1))}/${mean(readings.map(({ value2 }) => value2 ?? 0))}`;
  return readings.length ? t('report.charts.pressure', { average }) : t('vitals.metric.bp');
}

function weightTitle(readings: readonly Reading[], wording: Wording): string {
  const [first, last] = [readings[0], readings.at(-1)];
  if (!first || !last || first === last) return wording.t('vitals.metric.weight');
  return wording.t('report.charts.weight', { change: formatChange(last.value1 - first.value1, 'weight', wording) });
}

function finding(insight: Insight, wording: Wording): Markup {
  const { t, moment } = wording;
  const { urgency, title, step, evidence } = describeInsight(insight, wording);
  const { done } = insight;
  return markup`<div class="finding"><b>${done ? t('common.done') : t(`insights.urgency.${urgency}`)}</b>
    <div><p><b>${title}.</b> ${evidence.join(' ')}</p>
    <p class="muted">${done ? `${moment(done.at)}: ${done.note}` : t('report.staffStep', { step })}</p></div></div>`;
}

/** The period's figures and charts, and today's insights. */
export function overview(report: Report, wording: Wording): Markup {
  const { t } = wording;
  const { limits } = report.patient;
  const readingsOf = (metric: Metric): Reading[] => report.records.reading.filter((one) => one.metric === metric);
  const overTime = (metric: Metric, title: string, width: number): Markup =>
    chart(
      { title, metric, width, readings: readingsOf(metric), axis: dateAxis(report, width, wording) },
      limits,
      wording,
    );
  const timed = readingsOf('glucose').filter(({ timeUncertain }) => !timeUncertain);
  const byClock = { title: t('report.charts.byTimeOfDay'), readings: timed, axis: clockAxis(report) };
  const assessment = assess(report);
  const state = describeState(assessment, wording);
  return markup`<section>
    ${masthead(describePatient(report, wording), describeDates(report, wording))}
    <h2>${t('report.figures.title')}</h2>
    ${glucoseFigures(readingsOf('glucose'), limits, wording)}
    ${overTime('glucose', t('vitals.metric.glucose'), CHART_WIDTH.full)}
    ${timed.length > 0 && chart({ ...byClock, metric: 'glucose', width: CHART_WIDTH.full }, limits, wording)}
    <div class="row">
      ${overTime('bp', pressureTitle(readingsOf('bp'), wording), CHART_WIDTH.half)}
      ${overTime('weight', weightTitle(readingsOf('weight'), wording), CHART_WIDTH.half)}
    </div>
    <p class="muted small">${t('report.charts.key')}</p>
    <h2>${t('report.insights', { when: wording.moment(report.now) })}</h2>
    ${[...assessment.open, ...assessment.done].map((insight) => finding(insight, wording))}
    ${state && markup`<p><b>${state.title}.</b> ${state.detail}</p>`}
    <p class="muted small">${t('insights.disclaimer')}</p>
  </section>`;
}
