import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Patient } from '../../core/patients/schema';
import { acceptDates, lastDates } from '../../core/report/compile';
import { readingsCsv } from '../../core/report/csv';
import { reportHtml } from '../../core/report/document';
import type { Report, ReportDates } from '../../core/report/schema';
import { describeDates, describeGaps, fileNameOf } from '../../core/report/wording';
import { useRecord, useRecords } from '../../lib/cache';
import { print, shareCsv, sharePdf } from '../../lib/report/output';
import { useReportMaker, type ReportMaker } from '../../lib/report/useReportMaker';
import { PALETTES } from '../../lib/theme/tokens';
import { useToday } from '../../lib/today';
import { useWording } from '../../lib/wording';
import {
  Banner,
  Button,
  Card,
  Chips,
  DateField,
  EmptyState,
  Loaded,
  Row,
  RowGroup,
  Screen,
  Section,
  SubmitButton,
  useForm,
} from '../kit';
import { usePatientLine } from '../patients/usePatientLine';

const PRESETS = ['7', '14', '30', '90'] as const;
const CONTENTS = [
  ['summary', 'medkit-outline'],
  ['overview', 'analytics-outline'],
  ['logbook', 'calendar-outline'],
] as const;

type Choice = ReportDates & { days: (typeof PRESETS)[number] | 'other' };
type Output = (report: Report) => Promise<void> | undefined;

function ReportForm({ patient, maker }: { patient: Patient; maker: ReportMaker }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const today = useToday();
  const datesOf = ({ days, ...typed }: Choice): ReportDates =>
    days === 'other' ? typed : lastDates(Number(days), today);

  const html = (report: Report): string => reportHtml(report, wording, PALETTES.light);
  const toPrinter: Output = (report) => print(html(report));
  const toPdf: Output = (report) => sharePdf?.(html(report), fileNameOf(report, 'pdf'));
  const toCsv: Output = (report) => shareCsv(readingsCsv(report, wording), fileNameOf(report, 'csv'));
  const chosenOutput = useRef<Output>(null);

  const form = useForm<Choice>({
    initial: { days: '14', ...lastDates(14, today) },
    onSubmit: async (choice) => chosenOutput.current?.(await maker.make(acceptDates(datesOf(choice), today))),
  });

  function send(output: Output): Promise<void> {
    chosenOutput.current = output;
    return form.submit();
  }

  const dates = datesOf(form.values);
  const isOther = form.values.days === 'other';
  const gaps = describeGaps({ fromPhone: maker.expectedGaps(dates) }, wording);
  const secondary = { compact: true, variant: 'secondary', className: 'grow', disabled: form.busy } as const;
  return (
    <Screen
      title={t('report.title')}
      subtitle={usePatientLine(patient)}
      footer={
        <>
          <SubmitButton
            form={{ ...form, submit: () => send(sharePdf ? toPdf : toPrinter) }}
            submitLabel={t(sharePdf ? 'report.sharePdf' : 'report.printOrSave')}
          />
          <View className="flex-row flex-wrap gap-2">
            {sharePdf && <Button {...secondary} label={t('report.print')} onPress={() => send(toPrinter)} />}
            <Button {...secondary} label={t('report.exportCsv')} onPress={() => send(toCsv)} />
          </View>
        </>
      }
    >
      <Card>
        <Chips
          label={t('report.period')}
          hint={isOther ? undefined : describeDates(dates, wording)}
          options={[
            ...PRESETS.map((days) => ({ value: days, label: t('report.lastDays', { days }) })),
            { value: 'other', label: t('report.otherDates') },
          ]}
          {...form.field('days')}
        />
        {isOther && <DateField label={t('report.first')} {...form.field('first')} />}
        {isOther && <DateField label={t('report.last')} {...form.field('last')} />}
      </Card>
      {gaps ? <Banner tone="warning" message={gaps} /> : null}
      <Section title={t('report.contents.title')}>
        <RowGroup>
          {CONTENTS.map(([part, icon]) => (
            <Row
              key={part}
              icon={icon}
              title={t(`report.contents.${part}`)}
              detail={t(`report.contents.${part}Detail`)}
            />
          ))}
        </RowGroup>
      </Section>
    </Screen>
  );
}

function PatientReport({ patient }: { patient: Patient }): ReactNode {
  const { t } = useWording();
  const maker = useReportMaker(patient);
  if (maker.status === 'ready') return <ReportForm patient={patient} maker={maker.data} />;
  return (
    <Screen title={t('report.title')} subtitle={patient.name}>
      <Loaded query={maker}>{() => null}</Loaded>
    </Screen>
  );
}

export function ReportScreen({ patientId }: { patientId: string }): ReactNode {
  const { t } = useWording();
  const patients = useRecords('patient');
  const patient = useRecord('patient', patientId);
  // The phone drops an archived patient's allergies and medicines, and a report without them would mislead.
  if (patient && !patient.archived) return <PatientReport patient={patient} />;
  return (
    <Screen title={t('report.title')}>
      <Loaded query={patients}>{() => <EmptyState icon="person-outline" title={t('errors.not_found')} />}</Loaded>
    </Screen>
  );
}
