import { compileReport, lastDates } from '../../core/report/compile';
import { PALETTES } from '../../lib/theme/tokens';
import { careRecord, CONVENTIONS, dateOn, NOW } from './insights';

export const COLORS = PALETTES.light;
export const NO_RECORDS = { reading: [], doseMark: [], mealRecord: [], falls: [], medication: [] };

/** A report of the last 14 days, for which the server had nothing that the phone lacks. */
export function reportOf(contents, sources: any = {}) {
  const record = careRecord(contents);
  return compileReport({
    ...record,
    ...lastDates(14, dateOn(0)),
    facility: { ...CONVENTIONS, name: 'Test Home' },
    allergies: [],
    fetched: NO_RECORDS,
    held: { readings: record.chart.reading, days: 28, currentAt: NOW },
    ...sources,
  });
}
