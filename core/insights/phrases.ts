import type { Wording } from '../languages/wording';
import type { Medication } from '../medicines/schema';
import type { Instant } from '../time/instants';
import { dateIn } from '../time/zones';
import { isUntimed, type Reading } from '../vitals/schema';
import { formatQuantity, formatReading } from '../vitals/wording';

export const sayGlucose = (mgdl: number, wording: Wording): string => formatQuantity(mgdl, 'glucose', wording);

export const sayDate = (at: Instant, { date, facility }: Wording): string =>
  date(dateIn(at, facility.timeZone), 'dayAndMonth');

/** "on 6 Jan at 08:30", which stays true on paper, as "today" would not. */
export const sayWhen = (at: Instant, wording: Wording): string =>
  wording.t('insights.when', { date: sayDate(at, wording), time: wording.time(at) });

/** "48 mg/dL on 6 Jan at 08:30". */
export const sayReading = (reading: Reading, wording: Wording): string =>
  `${formatReading(reading, wording)} ${isUntimed(reading) ? wording.t('insights.whenUncertain') : sayWhen(reading.takenAt, wording)}`;

export const sayMedicines = (medications: readonly Medication[]): string =>
  [...new Set(medications.map(({ name }) => name))].join(', ');
