import type { Wording } from '../languages/wording';
import { fold } from '../text/fold';
import type { Report, ReportDates } from './schema';

export const describeDates = ({ first, last }: ReportDates, { t, date }: Wording): string =>
  t('report.dates', { first: date(first), last: date(last) });

export const describePatient = ({ patient }: Report, { t, date }: Wording): string =>
  `${patient.name} · ${t('report.born', { date: date(patient.dob) })}`;

/** What a report made without the server may lack. Empty when it is whole. */
export function describeGaps({ fromPhone }: Pick<Report, 'fromPhone'>, { t, date, moment }: Wording): string {
  if (!fromPhone) return '';
  const { lastContact, readingsFrom, careFrom } = fromPhone;
  return [
    t('report.gaps.offline'),
    lastContact && t('report.gaps.since', { when: moment(lastContact) }),
    readingsFrom && t('report.gaps.readings', { date: date(readingsFrom) }),
    careFrom && t('report.gaps.care', { date: date(careFrom) }),
  ]
    .filter(Boolean)
    .join(' ');
}

const LONGEST_STEM = 60;

/** Plain letters and digits, which every file system and mail program accepts. */
export function fileNameOf({ patient, first, last }: Report, extension: 'pdf' | 'csv'): string {
  const words =
    fold(patient.name)
      .slice(0, LONGEST_STEM)
      .match(/[a-z0-9]+/g) ?? [];
  return `${[...words, first, last].join('_')}.${extension}`;
}
