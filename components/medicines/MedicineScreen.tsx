import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { capitalised } from '../../core/allergies/wording';
import { HISTORY_DAYS, historyOf } from '../../core/medicines/history';
import { isCurrent, latestOfEachMedicine, openConflicts } from '../../core/medicines/orders';
import type { Medication } from '../../core/medicines/schema';
import { describeAmount, describeDates, describeSchedule } from '../../core/medicines/wording';
import type { Patient } from '../../core/patients/schema';
import { useNow } from '../../lib/clock';
import { save } from '../../lib/outbox';
import { useFacility } from '../../lib/session';
import { useWording } from '../../lib/wording';
import { AllergyWarning } from '../allergies/AllergyWarning';
import { Precautions } from '../drugs/Precautions';
import { Banner, Button, Card, NoteSheet, Row, RowGroup, Screen, Section, showMessage, Text } from '../kit';
import { usePatientLine } from '../patients/usePatientLine';
import { WaitingMark } from '../offline/WaitingMark';
import { DoseSheet, type DoseChoice } from './DoseSheet';
import { DoseTag } from './DoseTag';
import { HistoryStrip } from './HistoryStrip';
import { MarksUnknown } from './MarksUnknown';
import { useCare, useStaffName } from './useCare';
import { useOrderCheck } from './useOrderCheck';

const DOSES_AT_FIRST = 6;

/** One medicine under its latest order, whichever of its orders was named. */
export function MedicineScreen({ patient, medication }: { patient: Patient; medication: Medication }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const facility = useFacility();
  const now = useNow();
  const patientLine = usePatientLine(patient);
  const staffName = useStaffName();
  const care = useCare(patient);
  const { records, marksStatus } = care;
  const [asking, setAsking] = useState<'stop' | 'override' | null>(null);
  const [marking, setMarking] = useState<DoseChoice | null>(null);
  const [showsAll, setShowsAll] = useState(false);

  const order =
    latestOfEachMedicine(records.orders).find(({ seriesId }) => seriesId === medication.seriesId) ?? medication;
  const { check, offline } = useOrderCheck(patient.id, order);
  const current = isCurrent(order, now, facility.timeZone);
  const history = marksStatus === 'ready' ? historyOf(order.seriesId, records, facility, now) : null;
  const doses = history?.flatMap((day) => day.doses).reverse() ?? [];
  const name = capitalised(order.name);
  const signature = (staffId: string | null, at: string) => ({
    who: staffName(staffId),
    moment: wording.moment(at, now),
  });
  const noteSheet = { subtitle: `${name} · ${patient.name}`, onClose: () => setAsking(null) };

  return (
    <Screen
      title={name}
      subtitle={patientLine}
      footer={
        current && (
          <View className="flex-row gap-2">
            <Button
              compact
              variant="secondary"
              label={t('medicines.stop')}
              onPress={() => setAsking('stop')}
              className="min-h-touch flex-1"
            />
            <Button
              compact
              label={t('medicines.change')}
              onPress={() => router.push(`/medications/new?patientId=${patient.id}&replacesId=${order.id}`)}
              className="min-h-touch flex-1"
            />
          </View>
        )
      }
    >
      {current && check.verdict !== 'clear' && <AllergyWarning patient={patient} check={check} offline={offline} />}
      {current && openConflicts(order).length > 0 && (
        <Button
          compact
          variant="secondary"
          label={t('medicines.override.keep')}
          onPress={() => setAsking('override')}
        />
      )}
      {order.overriddenAt && (
        <Banner
          tone="neutral"
          title={t('medicines.override.made', signature(order.overriddenBy, order.overriddenAt))}
          message={order.overrideReason ?? ''}
        />
      )}
      {order.stoppedAt && (
        <Banner
          tone="neutral"
          title={t('medicines.stoppedBy', signature(order.stoppedBy, order.stoppedAt))}
          message={order.stopReason ?? ''}
        />
      )}
      <Card>
        <View className="gap-0.5">
          <Text size="title">{order.dose}</Text>
          <Text>
            {[describeSchedule(order, wording), describeDates(order, wording, now)].filter(Boolean).join(' · ')}
          </Text>
          <Text size="caption" color="muted">
            {t(
              order.replacesId ? 'medicines.changedBy' : 'medicines.enteredBy',
              signature(order.enteredBy, order.enteredAt),
            )}
          </Text>
          <WaitingMark id={order.id} />
        </View>
        {history && <HistoryStrip history={history} asNeeded={Boolean(order.asNeeded)} />}
      </Card>
      <MarksUnknown care={care} />
      {doses.length > 0 && (
        <Section title={t('medicines.dosesOfDays', { days: HISTORY_DAYS })}>
          <RowGroup>
            {doses.slice(0, showsAll ? undefined : DOSES_AT_FIRST).map((dose) => (
              <Row
                key={`${dose.order.id}${dose.dueAt}`}
                title={wording.moment(dose.dueAt, now)}
                detail={[
                  (dose.mark && describeAmount(dose.mark, order, wording)) || dose.order.dose,
                  dose.mark && staffName(dose.mark.byStaff),
                  dose.mark?.note,
                ]
                  .filter(Boolean)
                  .join(' · ')}
                trailing={<DoseTag dose={dose} now={now} />}
                onPress={() => setMarking({ medicationId: dose.order.id, dueAt: dose.dueAt })}
              />
            ))}
          </RowGroup>
          {!showsAll && doses.length > DOSES_AT_FIRST && (
            <Button
              compact
              variant="quiet"
              label={t('medicines.showAll', { count: doses.length })}
              onPress={() => setShowsAll(true)}
            />
          )}
        </Section>
      )}
      <Precautions medicine={order} />
      {marking && <DoseSheet {...marking} onClose={() => setMarking(null)} />}
      {asking === 'stop' && (
        <NoteSheet
          {...noteSheet}
          optional
          title={t('medicines.stopTitle')}
          message={t('medicines.stopHint')}
          label={t('medicines.stopReason')}
          submitLabel={t('medicines.stopConfirm')}
          submitVariant="danger"
          onSubmit={async (reason) => {
            await save('stopMedication', { id: order.id, body: { reason } });
            showMessage(t('medicines.stopped', { name }));
          }}
        />
      )}
      {asking === 'override' && (
        <NoteSheet
          {...noteSheet}
          title={t('medicines.override.tick')}
          message={t('medicines.override.hint')}
          label={t('medicines.override.reason')}
          onSubmit={async (reason) => {
            await save('overrideConflict', { id: order.id, body: { reason, conflictIds: order.conflictIds } });
            showMessage(t('common.saved'));
          }}
        />
      )}
    </Screen>
  );
}
