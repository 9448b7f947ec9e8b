import { assess, type Insight } from '../insights/assess';
import { highestOf, lowestOf } from '../insights/finding';
import { describeInsight, describeState } from '../insights/wording';
import type { Wording } from '../languages/wording';
import { SEVERE_LOW_GLUCOSE, type Limits } from '../vitals/limits';
import { isUntimed } from '../vitals/schema';
import { READINGS_FOR_VARIABILITY } from '../vitals/statistics';
import { figuresOf, formatShares, judgeAll, type Judged } from '../vitals/trend';
import type { Metric } from '../vitals/units';
import { formatChange, formatLimits, formatQuantity, formatReadingValue, formatValue } from '../vitals/wording';
import { chart, CHART_WIDTH } from './charts';
import { markup, type Content, type Markup } from './markup';
import { masthead, tile } from './parts';
import type { Report } from './schema';
import { describeDates, describePatient } from './wording';

function glucoseFigures(judged: readonly Judged[], limits: Limits, wording: Wording): Content {
  const { t, number } = wording;
  const { count, mean, cvPct, tally } = figuresOf(judged, 'glucose');
  if (mean === null) return null;
  const readings = judged.map(({ reading }) => reading);
  const share = (part: keyof typeof tally): string => t('report.percent', { percent: formatShares(tally)[part] });
  const severe = t('report.figures.severe', {
    severe: readings.filter(({ value1 }) => value1 < SEVERE_LOW_GLUCOSE).length,
    threshold: formatValue(SEVERE_LOW_GLUCOSE, 'glucose', wording),
  });
  const extremes = [lowestOf(readings), highestOf(readings)].map((one) => formatReadingValue(one, wording)).join('–');
  const tiles = [
    tile(
      t('report.figures.average'),
      formatQuantity(mean, 'glucose', wording),
      t('report.figures.readings', { count }),
    ),
    tile(t('report.figures.inRange'), share('within'), formatLimits(limits, 'glucose', wording)),
    tile(t('report.figures.lows'), `${tally.below} (${share('below')})`, severe),
    tile(t('report.figures.highs'), `${tally.above} (${share('above')})`, t('report.figures.extremes', { extremes })),
    cvPct === null
      ? tile(t('report.figures.variability'), '—', t('report.figures.needs', { needed: READINGS_FOR_VARIABILITY }))
      : tile(t('report.figures.variability'), t('report.percent', { percent: number(cvPct, 1) })),
  ];
  return markup`<div class="row">${tiles}</div>`;
}

function titleOf(metric: Metric, judged: readonly Judged[], wording: Wording): string {
  const { t } = wording;
  const { mean, meanDiastolic, change } = figuresOf(judged, metric);
  if (change !== null) return t('report.charts.weight', { change: formatChange(change, metric, wording) });
  if (mean === null || meanDiastolic === null) return t(`vitals.metric.${metric}`);
  return t('report.charts.pressure', { average: `${Math.round(mean)}/${Math.round(meanDiastolic)}` });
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
  const glucose = judgeAll(report.records.reading, 'glucose', limits);
  const timed = glucose.filter(({ reading }) => !isUntimed(reading));
  const byClock = { title: t('report.charts.byTimeOfDay'), judged: timed, byTimeOfDay: true, width: CHART_WIDTH.full };
  const overTime = (metric: Metric, width: number): Markup => {
    const judged = judgeAll(report.records.reading, metric, limits);
    return chart({ title: titleOf(metric, judged, wording), metric, judged, width }, report, wording);
  };
  const assessment = assess(report);
  const state = describeState(assessment, wording);
  return markup`<section>
    ${masthead(describePatient(report, wording), describeDates(report, wording))}
    <h2>${t('report.figures.title')}</h2>
    ${glucoseFigures(glucose, limits, wording)}
    ${overTime('glucose', CHART_WIDTH.full)}
    ${timed.length > 0 && chart({ ...byClock, metric: 'glucose' }, report, wording)}
    <div class="row">${overTime('bp', CHART_WIDTH.half)}${overTime('weight', CHART_WIDTH.half)}</div>
    <p class="muted small">${t('report.charts.key')}</p>
    <h2>${t('report.insights', { when: wording.moment(report.now) })}</h2>
    ${[...assessment.open, ...assessment.done].map((insight) => finding(insight, wording))}
    ${state && markup`<p><b>${state.title}.</b> ${state.detail}</p>`}
    <p class="muted small">${t('insights.disclaimer')}</p>
  </section>`;
}
