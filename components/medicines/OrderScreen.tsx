import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { capitalised } from '../../core/allergies/wording';
import { accept, Refusal } from '../../core/api/refusal';
import { isSameMedicine, sharedIngredients } from '../../core/drugs/medicine';
import { hastenedDose, doseMaybeOwed } from '../../core/medicines/firstDose';
import { timesGiven } from '../../core/medicines/doses';
import { blockingIds, currentOrders } from '../../core/medicines/orders';
import { medicationInput, type Medication } from '../../core/medicines/schema';
import type { Patient } from '../../core/patients/schema';
import { after, type Instant } from '../../core/time/instants';
import { dateIn } from '../../core/time/zones';
import { newId } from '../../lib/api';
import { now as timeNow, useNow } from '../../lib/clock';
import { save } from '../../lib/outbox';
import { useFacility } from '../../lib/session';
import { useWording } from '../../lib/wording';
import { AllergyWarning } from '../allergies/AllergyWarning';
import { DrugSearch } from '../drugs/DrugSearch';
import { Precautions } from '../drugs/Precautions';
import {
  Banner,
  Button,
  Card,
  Checkbox,
  Chips,
  DateField,
  FormScreen,
  goBack,
  Screen,
  showMessage,
  Text,
  TextField,
  useForm,
  useLeaveGuard,
} from '../kit';
import { usePatientLine } from '../patients/usePatientLine';
import { MarksUnknown } from './MarksUnknown';
import { initialValues, prescriptionOf, timetableOf, type OrderValues } from './orderForm';
import { TimetableFields } from './TimetableFields';
import { useCare } from './useCare';
import { useOrderCheck } from './useOrderCheck';

const ANSWERS = ['yes', 'no'] as const;

const answerKey = (dueAt: Instant): string => `at${Date.parse(dueAt)}`;

function SearchStep({
  unsaved,
  children,
  ...frame
}: {
  title: string;
  subtitle: string;
  unsaved: boolean;
  children: ReactNode;
}): ReactNode {
  useLeaveGuard(unsaved);
  return <Screen {...frame}>{children}</Screen>;
}

/** Orders a medicine or, with `former`, changes its order. */
export function OrderScreen({ patient, former }: { patient: Patient; former?: Medication }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const facility = useFacility();
  const now = useNow();
  const patientLine = usePatientLine(patient);
  const today = dateIn(now, facility.timeZone);
  const care = useCare(patient);
  const { records } = care;
  const [id] = useState(newId);
  const [initial] = useState(() => initialValues(today, wording, former));

  const form = useForm<OrderValues>({
    initial,
    fieldFor: { 'asNeeded.minGapHours': 'minGapHours', 'asNeeded.maxPerDay': 'maxPerDay' },
    async onSubmit(values) {
      if (blocked && !values.override) throw new Refusal('override_needed', { field: 'override' });
      if (blocked && !values.overrideReason.trim()) throw new Refusal('required', { field: 'overrideReason' });
      const order = accept(medicationInput, { id, patientId: patient.id, ...prescriptionOf(values, today) });
      const answerTo = (dueAt: Instant): boolean => {
        const answer = values.answers[answerKey(dueAt)];
        if (!answer) throw new Refusal('answer_needed', { field: `answers.${answerKey(dueAt)}` });
        return answer === 'yes';
      };
      const body = {
        ...order,
        replacesId: former?.id,
        overrideReason: blocked ? values.overrideReason : null,
        check: { verdict: offline && !blocked ? 'unchecked' : check.verdict, conflictIds: blockingIds(check) },
        owedAt: passed && answerTo(passed) ? timeNow() : undefined,
        dueFrom: hastened && !answerTo(hastened) ? after(hastened, 1) : undefined,
      } as const;
      await save('addMedication', { body });
      showMessage(t(former ? 'medicines.form.changed' : 'medicines.form.added', { name: capitalised(values.name) }));
      goBack();
    },
  });

  const { name, rxcui } = form.values;
  const medicine = { name, rxcui };
  const { check, offline } = useOrderCheck(patient.id, medicine);
  const blocked: boolean = check.verdict === 'block';
  const timetable = timetableOf(form.values);
  const history = former && { order: former, marks: records.marks };
  const passed: Instant | null = patient.away ? null : doseMaybeOwed(timetable, facility, now, history);
  const hastened: Instant | null = history ? hastenedDose(timetable, facility, now, history) : null;
  const frame = {
    title: t(former ? 'medicines.change' : 'medicines.add'),
    subtitle: patientLine,
  };

  if (!name) {
    return (
      <SearchStep {...frame} unsaved={form.values.dose !== ''}>
        <DrugSearch
          onPick={(picked) => {
            form.set('name', picked.name);
            form.set('rxcui', picked.rxcui ?? null);
            form.set('override', false);
          }}
        />
      </SearchStep>
    );
  }

  const [lastGiven] = former ? timesGiven(former.seriesId, records.marks) : [];
  const hint = lastGiven && t('medicines.form.lastGiven', { moment: wording.moment(lastGiven.at, now) });
  const question = (kind: 'owed' | 'hastened', dueAt: Instant): ReactNode => (
    <Card>
      <Chips
        label={t(`medicines.form.${kind}.question`, { time: wording.time(dueAt), moment: wording.moment(dueAt, now) })}
        hint={hint}
        options={ANSWERS.map((value) => ({ value, label: t(`medicines.form.${kind}.${value}`) }))}
        {...form.field(`answers.${answerKey(dueAt)}`)}
      />
    </Card>
  );
  const duplicates = currentOrders(records.orders, now, facility.timeZone).filter(
    (order) => order.id !== id && order.seriesId !== former?.seriesId && isSameMedicine(order, medicine),
  );

  return (
    <FormScreen {...frame} form={form}>
      <View className="flex-row items-center gap-2 pl-1">
        <Text role="heading" aria-level={2} size="title" className="flex-1">
          {capitalised(name)}
        </Text>
        {!former && (
          <Button
            compact
            variant="soft"
            label={t('medicines.form.chooseAnother')}
            onPress={() => form.set('name', '')}
          />
        )}
      </View>
      <AllergyWarning patient={patient} check={check} offline={offline} />
      {blocked && (
        <Card>
          <Checkbox
            label={t('medicines.override.tick')}
            hint={t('medicines.override.hint')}
            {...form.field('override')}
          />
          {form.values.override && (
            <TextField multiline label={t('medicines.override.reason')} {...form.field('overrideReason')} />
          )}
        </Card>
      )}
      {duplicates.map((order) => (
        <Banner
          key={order.id}
          tone="warning"
          title={t('medicines.form.duplicate', {
            ingredients: sharedIngredients(order, medicine).join(', ') || order.name,
          })}
          message={t('medicines.form.duplicateHint', { name: capitalised(order.name), dose: order.dose })}
        />
      ))}
      {former && <MarksUnknown care={care} />}
      {former && <Banner message={t('medicines.form.changeHint')} />}
      <Card className="gap-4">
        <TextField
          label={t('medicines.form.dose')}
          hint={t('medicines.form.doseHint')}
          autoCapitalize="none"
          {...form.field('dose')}
        />
        <TimetableFields form={form} />
      </Card>
      {passed && question('owed', passed)}
      {hastened && question('hastened', hastened)}
      <Card className="gap-4">
        {(!former || initial.startDate > today) && (
          <DateField label={t('medicines.form.startDate')} {...form.field('startDate')} />
        )}
        <DateField optional label={t('medicines.form.endDate')} {...form.field('endDate')} />
      </Card>
      <Precautions medicine={medicine} />
    </FormScreen>
  );
}
