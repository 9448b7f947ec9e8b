import Papa from 'papaparse';
import type { Wording } from '../languages/wording';
import { dateIn } from '../time/zones';
import { fromStored, shownUnit } from '../vitals/units';
import type { Report } from './schema';

const COLUMNS = [
  'patient',
  'date',
  'time',
  'instant',
  'metric',
  'value',
  'diastolic',
  'unit',
  'beyondRange',
  'context',
  'source',
  'timeUncertain',
  'note',
] as const;

/** Papa Parse's own pattern misses a formula that runs over several lines or follows a space. */
const STARTS_A_FORMULA = /^(?:[\t\r]|\s*[=+\-@])/;
/** Without it Excel reads UTF-8 as a Windows code page. */
const BYTE_ORDER_MARK = '\uFEFF';

/** The period's readings, oldest first. HI and LO have no value, so that they cannot be averaged by mistake. */
export function readingsCsv({ patient, records, facility }: Report, { t, time }: Wording): string {
  const data = records.reading.map((reading) => {
    const unit = shownUnit(reading.metric, facility);
    const row: Record<(typeof COLUMNS)[number], string | number | null> = {
      patient: patient.name,
      date: dateIn(reading.takenAt, facility.timeZone),
      time: time(reading.takenAt),
      instant: reading.takenAt,
      metric: t(`vitals.metric.${reading.metric}`),
      value: reading.beyondRange ? null : fromStored(reading.value1, unit),
      diastolic: reading.value2,
      unit,
      beyondRange: reading.beyondRange && t(`vitals.beyondRange.${reading.beyondRange}`),
      context: reading.context && t(`vitals.context.${reading.context}`),
      source: t(reading.source === 'device' ? 'report.csv.fromDevice' : 'report.csv.byHand'),
      timeUncertain: reading.timeUncertain ? t('report.csv.yes') : null,
      note: reading.note,
    };
    return COLUMNS.map((column) => row[column]);
  });
  const fields = COLUMNS.map((column) => t(`report.csv.columns.${column}`));
  return BYTE_ORDER_MARK + Papa.unparse([fields, ...data], { escapeFormulae: STARTS_A_FORMULA });
}
