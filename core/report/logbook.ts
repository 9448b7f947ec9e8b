import { SLOTS } from '../diet/schema';
import type { Wording } from '../languages/wording';
import type { Dose } from '../medicines/doses';
import { wasAbsent } from '../patients/schema';
import { dateIn, datesIn, instantAt, minuteOfDay, type CalendarDate } from '../time/zones';
import type { Reading } from '../vitals/schema';
import { formatReading, formatReadingValue } from '../vitals/wording';
import { groupBy } from '../groupBy';
import { markup, type Content, type Markup } from './markup';
import { arrowKey, flagged, masthead } from './parts';
import type { Report } from './schema';
import { describeDates, describePatient } from './wording';

const COLUMN_HOURS = [
  [0, 5],
  [5, 10],
  [10, 15],
  [15, 20],
  [20, 24],
] as const;

function glucoseEntry(reading: Reading, report: Report, wording: Wording): Markup {
  const { t, time } = wording;
  const context = reading.context && reading.context !== 'random' && t(`report.logbook.contexts.${reading.context}`);
  return markup`<p class="entry"><span class="muted">${time(reading.takenAt)}${reading.timeUncertain && '?'}</span>
    <b>${flagged(formatReadingValue(reading, wording), reading, report)}</b> <span class="muted">${context}</span></p>`;
}

function dosesNotGiven(doses: readonly Dose[], { t, time }: Wording): string[] {
  return (['missed', 'refused', 'skipped'] as const).flatMap((status) => {
    const byName = groupBy(
      doses.filter((dose) => dose.status === status),
      ({ order }) => order.name,
    );
    const list = [...byName].map(([name, own]) => `${name} ${own.map(({ dueAt }) => time(dueAt)).join(', ')}`);
    return list.length ? `${t(`report.logbook.${status}`)}: ${list.join('; ')}` : [];
  });
}

export function logbook(report: Report, doses: readonly Dose[], wording: Wording): Markup {
  const { t, time, date } = wording;
  const { records, patient, period, facility } = report;
  const dayOf = (at: string): CalendarDate => dateIn(at, facility.timeZone);
  const readingsOn = groupBy(records.reading, ({ takenAt }) => dayOf(takenAt));
  const dosesOn = groupBy(doses, ({ dueAt }) => dayOf(dueAt));
  const mealsOn = groupBy(records.mealRecord, (meal) => meal.date);
  const fallsOn = groupBy(records.falls, dayOf);

  function remarks(day: CalendarDate, readings: readonly Reading[]): Content[] {
    const meals = (mealsOn.get(day) ?? []).sort((a, b) => SLOTS.indexOf(a.slot) - SLOTS.indexOf(b.slot));
    const others = readings.filter(({ metric }) => metric !== 'glucose');
    return [
      wasAbsent(patient, instantAt(day, '12:00', facility.timeZone)) && t('report.logbook.away'),
      ...(fallsOn.get(day) ?? []).map(
        (at) => markup`<span class="high">${t('insights.records.fall')} ${time(at)}</span>`,
      ),
      others.length > 0 &&
        others.map((reading, index) => [
          index > 0 && ' · ',
          `${time(reading.takenAt)} `,
          flagged(formatReading(reading, wording), reading, report),
        ]),
      meals
        .map(({ slot, eatenPct }) => `${t(`diet.slot.${slot}`)} ${t('report.percent', { percent: eatenPct })}`)
        .join(' · '),
      ...dosesNotGiven(dosesOn.get(day) ?? [], wording).map((line) => markup`<b>${line}</b>`),
      ...readings.map(({ takenAt, note }) => note && markup`<i>${time(takenAt)} ${note}</i>`),
    ].filter(Boolean);
  }

  function row(day: CalendarDate): Markup | null {
    const readings = readingsOn.get(day) ?? [];
    const lines = remarks(day, readings);
    if (!readings.length && !lines.length) return null;
    const cells = COLUMN_HOURS.map(([from, to]) =>
      readings.filter(({ metric, takenAt }) => {
        const hour = minuteOfDay(takenAt, facility.timeZone) / 60;
        return metric === 'glucose' && hour >= from && hour < to;
      }),
    );
    return markup`<tr><th>${date(day, 'weekdayAndDate')}</th>
      ${cells.map((cell) => markup`<td>${cell.map((reading) => glucoseEntry(reading, report, wording))}</td>`)}
      <td>${lines.map((line) => markup`<p>${line}</p>`)}</td></tr>`;
  }

  const rows = datesIn(period, facility.timeZone).flatMap((day) => row(day) ?? []);
  // The patient's name is in the table's head, which repeats on every page.
  return markup`<section><table class="logbook">
    <colgroup><col style="width: 9.5%"><col span="5" style="width: 11.7%"><col></colgroup>
    <thead><tr><th class="title" colspan="7">
      ${masthead(describePatient(report, wording), describeDates(report, wording))}
      <h2>${t('report.logbook.title')}</h2>
      <p class="muted">${arrowKey(wording)} ${t('report.logbook.key')}</p>
    </th></tr>
    <tr><th>${t('report.logbook.day')}</th>
      ${COLUMN_HOURS.map((hours) => markup`<th>${hours.map((hour) => String(hour).padStart(2, '0')).join('–')} h</th>`)}
      <th>${t('report.logbook.other')}</th></tr></thead>
    <tbody>${rows.length ? rows : markup`<tr><td colspan="7">${t('report.noReadings')}</td></tr>`}</tbody>
  </table></section>`;
}
