import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { capitalised } from '../../core/allergies/wording';
import { Refusal } from '../../core/api/refusal';
import { isInsulin } from '../../core/drugs/medicine';
import { doseAt, timesGiven } from '../../core/medicines/doses';
import type { MarkStatus, Medication } from '../../core/medicines/schema';
import { describeSchedule } from '../../core/medicines/wording';
import type { PatientRow } from '../../core/patients/schema';
import { readTypedNumber } from '../../core/text/typedNumber';
import { compareInstants, type Instant } from '../../core/time/instants';
import { newId } from '../../lib/api';
import { useRecord } from '../../lib/cache';
import { now as timeNow, useNow } from '../../lib/clock';
import { save } from '../../lib/outbox';
import { useFacility } from '../../lib/session';
import { useWording } from '../../lib/wording';
import { AllergySummary } from '../allergies/AllergySummary';
import { Banner, Button, confirm, MomentField, Sheet, showMessage, Text, TextField, useForm } from '../kit';
import { usePatientLine } from '../patients/usePatientLine';
import { concernsAbout, describeLimitsPassed, type Concern } from './doseConcerns';
import { DoseFacts, OldDataWarning } from './DoseFacts';
import { DoseTag } from './DoseTag';
import { MarkButtons } from './MarkButtons';
import { MarkList } from './MarkList';
import { useCare } from './useCare';

export interface DoseChoice {
  medicationId: string;
  /** Left out for a new as-needed dose. */
  dueAt?: Instant;
}

interface MarkFormProps {
  patient: PatientRow;
  medication: Medication;
  dueAt?: Instant;
  onClose: () => void;
}

function MarkForm({ patient, medication, dueAt, onClose }: MarkFormProps): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const facility = useFacility();
  const now = useNow();
  const patientLine = usePatientLine(patient);
  const care = useCare(patient);
  const [openedAt] = useState(now);
  const [expanded, setExpanded] = useState(false);
  const chosen = useRef<MarkStatus>('given');

  const order = care.records.orders.find(({ id }) => id === medication.id) ?? medication;
  const dose = dueAt ? doseAt(order, dueAt, care.records, facility, now) : undefined;
  const marks = care.records.marks
    .filter((mark) => mark.seriesId === order.seriesId && mark.dueAt === dueAt)
    .sort((a, b) => compareInstants(a.at, b.at));
  const given = timesGiven(order.seriesId, care.records.marks);
  const alreadyGiven = given.some((mark) => mark.dueAt === dueAt);
  const canMark = !(order.asNeeded && dueAt);
  const concernsAt = (at: Instant): Concern[] =>
    concernsAbout({ patient, records: care.records, order, dueAt, at, now }, wording);
  const insulin = isInsulin(order);

  const form = useForm({
    initial: { amount: '', note: '', limitReason: '', at: openedAt },
    fieldFor: { dueAt: 'at' },
    async onSubmit({ amount, note, limitReason }, changed) {
      const status = chosen.current;
      const at = changed.at ?? timeNow();
      if (!at) throw new Refusal('required', { field: 'at' });
      const isGiven = status === 'given';
      const details = { note, amount: isGiven && amount.trim() ? readTypedNumber(amount, 'amount') : null };
      const passesLimit = isGiven && describeLimitsPassed(order, given, at, wording) !== null;
      if (passesLimit && !limitReason.trim()) throw new Refusal('limit_needs_reason', { field: 'limitReason' });

      const doubts = [
        ...(alreadyGiven ? [t('medicines.concerns.again')] : []),
        ...concernsAt(at).map((one) => one.message),
      ];
      const question = { title: t('medicines.sheet.confirmGiven'), confirmLabel: t('medicines.sheet.recordGiven') };
      if (isGiven && doubts.length > 0 && !(await confirm({ ...question, message: doubts.join('\n\n') }))) return false;

      const mark = { id: newId(), medicationId: order.id, dueAt: dueAt ?? at, status, at, ...details };
      await save('markDose', { body: { ...mark, limitReason: passesLimit ? limitReason : null } });
      showMessage(t(`medicines.sheet.marked.${status}`, { name: capitalised(order.name) }));
      onClose();
    },
  });

  function mark(status: MarkStatus): void {
    chosen.current = status;
    void form.submit();
  }

  const at = (form.values.at !== openedAt && form.values.at) || now;
  const limitsPassed = canMark ? describeLimitsPassed(order, given, at, wording) : null;
  const isOpen = canMark && !alreadyGiven;

  return (
    <Sheet
      title={capitalised(order.name)}
      subtitle={patientLine}
      dirty={form.dirty}
      onClose={onClose}
      footer={
        canMark && <MarkButtons form={form} asNeeded={Boolean(order.asNeeded)} given={alreadyGiven} onMark={mark} />
      }
    >
      <View className="gap-1">
        <Text size="title" color="primary">
          {order.dose}
        </Text>
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text color="muted" className="shrink">
            {dueAt ? wording.moment(dueAt, now) : describeSchedule(order, wording)}
          </Text>
          {dose && care.marksStatus === 'ready' && <DoseTag dose={dose} now={now} />}
        </View>
      </View>
      {isOpen && concernsAt(at).map((concern) => <Banner key={concern.message} {...concern} />)}
      {isOpen && <OldDataWarning care={care} now={now} />}
      {limitsPassed && (
        <>
          <Banner tone="danger" message={limitsPassed} />
          <TextField label={t('medicines.sheet.limitReason')} {...form.field('limitReason')} />
        </>
      )}
      <AllergySummary patient={patient} />
      <MarkList marks={marks} order={order} now={now} />
      {isOpen && care.marksStatus === 'ready' && (
        <DoseFacts patient={patient} order={order} lastGiven={given[0]} now={now} />
      )}
      {isOpen && (insulin || expanded) && (
        <TextField
          decimal
          label={t(insulin ? 'medicines.sheet.units' : 'medicines.sheet.amount')}
          {...form.field('amount')}
        />
      )}
      {isOpen && (expanded || dose?.status === 'missed') && (
        <MomentField label={t('medicines.sheet.when')} {...form.field('at')} />
      )}
      {isOpen && expanded && <TextField multiline label={t('common.optionalNote')} {...form.field('note')} />}
      {isOpen && !expanded && (
        <Button
          compact
          variant="quiet"
          icon="create-outline"
          label={t('medicines.sheet.addDetails')}
          onPress={() => setExpanded(true)}
          className="-my-2"
        />
      )}
    </Sheet>
  );
}

/** Shows one dose and marks it. Open while mounted. */
export function DoseSheet({ medicationId, ...sheet }: DoseChoice & { onClose: () => void }): ReactNode {
  const medication = useRecord('medication', medicationId);
  const patient = useRecord('patient', medication?.patientId);
  return medication && patient ? <MarkForm patient={patient} medication={medication} {...sheet} /> : null;
}
