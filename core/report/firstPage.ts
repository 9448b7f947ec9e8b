import dayjs from 'dayjs';
import { describeAllergy } from '../allergies/wording';
import { lowestOf } from '../insights/finding';
import { observe, type Observations } from '../insights/observations';
import { sayMedicines, sayReading, sayWhen } from '../insights/phrases';
import type { Wording } from '../languages/wording';
import { shareGiven, timesGiven, type Dose } from '../medicines/doses';
import { currentOrders } from '../medicines/orders';
import type { Medication } from '../medicines/schema';
import { describeSchedule } from '../medicines/wording';
import { dateIn } from '../time/zones';
import { isUntimed } from '../vitals/schema';
import { latestOf } from '../vitals/status';
import { METRICS, type Metric } from '../vitals/units';
import { formatReading } from '../vitals/wording';
import { canCauseLows } from '../drugs/medicine';
import { SEVERITIES } from '../allergies/schema';
import { markup, type Content, type Markup } from './markup';
import { flagged, masthead, tile } from './parts';
import type { Report } from './schema';
import { describeDates, describeGaps } from './wording';

function identity({ patient, facility, now }: Report, { t, date }: Wording): Markup {
  const age = dayjs.utc(dateIn(now, facility.timeZone)).diff(dayjs.utc(patient.dob), 'year');
  const facts = [
    `${t('report.born', { date: date(patient.dob) })} (${t('report.age', { age })})`,
    t(`report.diabetes.${patient.diabetesType}`),
    t('common.room', { room: patient.room }),
  ];
  const guardian = [patient.guardianName, patient.guardianPhone].filter(Boolean).join(' · ');
  return markup`<h1>${patient.name}</h1><p class="lead">${facts.join(' · ')}</p>
    <p class="lead">${t('report.guardian')}: <b>${guardian || t('report.notRecorded')}</b></p>`;
}

function allergyBox({ patient, allergies }: Report, wording: Wording): Markup {
  const { t } = wording;
  const listed = allergies
    .filter(({ removedAt }) => !removedAt)
    .sort((a, b) => SEVERITIES.indexOf(b.severity) - SEVERITIES.indexOf(a.severity))
    .map((allergy) => describeAllergy(allergy, wording));
  const tone = listed.length ? 'danger' : patient.noKnownAllergies ? '' : 'warning';
  const text = listed.join('; ') || t(patient.noKnownAllergies ? 'report.noKnownAllergies' : 'report.allergiesUnknown');
  return markup`<p class="box ${tone}">${t('report.allergies')}: <b>${text}</b></p>`;
}

function risks({ medicinesCausingLows, lows, falls }: Observations, wording: Wording): Content {
  const { t } = wording;
  const fall = falls.at(-1);
  const lines = [
    medicinesCausingLows.length > 0 &&
      markup`<b>${t('report.canCauseLows', { medicines: sayMedicines(medicinesCausingLows) })}</b>`,
    lows.length > 0 && t('report.recentLows', { count: lows.length, reading: sayReading(lowestOf(lows), wording) }),
    fall && t('report.recentFalls', { count: falls.length, when: sayWhen(fall, wording) }),
  ].filter(Boolean);
  return lines.length > 0 && markup`<div class="box warning">${lines.map((line) => markup`<p>${line}</p>`)}</div>`;
}

function latestTile(metric: Metric, report: Report, wording: Wording): Markup {
  const { t, moment } = wording;
  const latest = latestOf(report.chart.reading, metric);
  const label = t(`vitals.metric.${metric}`);
  if (!latest) return tile(label, '—', t('report.notRecorded'));
  const when = isUntimed(latest) ? t('insights.records.timeUncertain') : moment(latest.takenAt);
  return tile(label, flagged(formatReading(latest, wording), latest, report), when);
}

function medicineRow(order: Medication, report: Report, doses: readonly Dose[], wording: Wording): Markup {
  const { t, date, time, number, facility } = wording;
  const [last] = timesGiven(order.seriesId, [...report.chart.doseMark, ...report.records.doseMark]);
  const { given, total, percent } = shareGiven(doses.filter((dose) => dose.order.seriesId === order.seriesId));
  const starts = order.startDate > dateIn(report.now, facility.timeZone);
  const schedule = [describeSchedule(order, wording), starts && t('report.starts', { date: date(order.startDate) })];
  const lastGiven = last && [
    `${date(dateIn(last.at, facility.timeZone), 'dayAndMonth')}, ${time(last.at)}`,
    last.amount !== null && ` (${number(last.amount)})`,
  ];
  return markup`<tr><td><b>${order.name}</b></td><td>${order.dose}</td><td>${schedule.filter(Boolean).join(' · ')}</td>
    <td>${lastGiven ?? '—'}</td><td>${percent === null ? '—' : t('report.share', { percent, given, total })}</td></tr>`;
}

function medicines(report: Report, doses: readonly Dose[], wording: Wording): Markup {
  const { t, language } = wording;
  const orders = currentOrders(report.medications, report.now, report.facility.timeZone).sort(
    (a, b) => Number(canCauseLows(b)) - Number(canCauseLows(a)) || a.name.localeCompare(b.name, language),
  );
  const heading = markup`<h2>${t('report.medicines.title', { number: orders.length })}</h2>`;
  if (!orders.length) return markup`${heading}<p>${t('report.medicines.none')}</p>`;
  const widths = { name: 28, dose: 16, schedule: 24, lastGiven: 17, share: 15 };
  const columns = (Object.keys(widths) as (keyof typeof widths)[]).map(
    (column) => markup`<th style="width: ${widths[column]}%">${t(`report.medicines.${column}`)}</th>`,
  );
  const first = report.fromPhone?.careFrom ?? report.first;
  return markup`${heading}<table><thead><tr>${columns}</tr></thead>
    <tbody>${orders.map((order) => medicineRow(order, report, doses, wording))}</tbody></table>
    ${first <= report.last && markup`<p class="muted small">${t('report.medicines.footnote', { dates: describeDates({ first, last: report.last }, wording) })}</p>`}`;
}

/** All that an ambulance crew needs. It describes the patient as they are now, whatever the report's period. */
export function firstPage(report: Report, doses: readonly Dose[], wording: Wording): Markup {
  const { t, moment } = wording;
  const gaps = describeGaps(report, wording);
  return markup`<section>
    ${masthead(report.facility.name, t('report.madeAt', { when: moment(report.now), zone: report.facility.timeZone }))}
    ${identity(report, wording)}
    ${allergyBox(report, wording)}
    ${risks(observe(report), wording)}
    <h2>${t('report.latest')}</h2>
    <div class="row">${METRICS.map((metric) => latestTile(metric, report, wording))}</div>
    ${medicines(report, doses, wording)}
    ${gaps && markup`<p class="box small">${gaps}</p>`}
  </section>`;
}
