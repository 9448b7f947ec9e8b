import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { calendarDate, name as filledIn } from '../../core/api/fields';
import { withoutRoomWord } from '../../core/patients/roster';
import { DIABETES_TYPES, patientInput, type Patient } from '../../core/patients/schema';
import { readTypedLimits } from '../../core/vitals/typed';
import { limitsAsTyped } from '../../core/vitals/wording';
import { newId } from '../../lib/api';
import { save } from '../../lib/outbox';
import { useFacility } from '../../lib/session';
import { useWording } from '../../lib/wording';
import { PhoneField } from '../calling/PhoneField';
import {
  attempt,
  Button,
  Card,
  Chips,
  confirm,
  DateField,
  FormScreen,
  goBack,
  Section,
  showMessage,
  OnOffSetting,
  Text,
  TextField,
  useForm,
} from '../kit';
import { LimitFields } from '../vitals/LimitFields';

/** Says "needed" of every empty field at once, where the record's own rules would call a blank invalid. */
const neededFields = z.object({ name: filledIn, dob: filledIn, room: filledIn, diabetesType: filledIn });

function tidied<Typed extends { name?: string; room?: string }>(typed: Typed): Typed {
  const { name, room } = typed;
  return { ...typed, ...(name && { name: name.replace(/\s+/g, ' ') }), ...(room && { room: withoutRoomWord(room) }) };
}

export function PatientForm({ patient }: { patient?: Patient }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const { defaultLimits } = useFacility();
  // Compared with what the form opened on, so that a colleague's change meanwhile is not undone.
  const [openedOn] = useState(patient?.limits ?? defaultLimits);
  const form = useForm({
    initial: {
      name: patient?.name ?? '',
      dob: patient?.dob ?? '',
      room: patient?.room ?? '',
      diabetesType: (patient?.diabetesType ?? '') as Patient['diabetesType'],
      guardianName: patient?.guardianName ?? '',
      guardianPhone: patient?.guardianPhone ?? '',
      away: patient?.away ?? false,
      limits: limitsAsTyped(openedOn, wording),
    },
    async onSubmit(values, { limits: retyped, ...changed }) {
      neededFields.parse(values);
      const limits = retyped && readTypedLimits(retyped, openedOn, wording.facility);
      if (!patient) await save('addPatient', { body: patientInput.parse({ ...tidied(values), limits, id: newId() }) });
      else if (form.dirty)
        await save('editPatient', { id: patient.id, body: { ...tidied(changed), ...(limits && { limits }) } });
      showMessage(t('common.saved'));
      goBack();
    },
  });

  // A browser's date field shows 02/11 in its own order, whatever the app's language.
  const birth = calendarDate.safeParse(form.values.dob).data;
  const birthInWords = birth && t('patients.born', { date: wording.date(birth) });

  async function remove({ id, name }: Patient): Promise<void> {
    const question = { title: t('patients.remove.title', { name }), message: t('patients.remove.message') };
    if (!(await confirm({ ...question, confirmLabel: t('common.delete'), danger: true }))) return;
    form.reset(form.values);
    if (await attempt(() => save('editPatient', { id, body: { archived: true } }), t('patients.remove.done')))
      router.dismissTo('/');
  }

  return (
    <FormScreen form={form} title={t(patient ? 'patients.edit' : 'patients.add')} subtitle={patient?.name}>
      <Card className="gap-4">
        <TextField label={t('patients.form.name')} autoCapitalize="words" autoCorrect={false} {...form.field('name')} />
        <DateField label={t('patients.form.dob')} hint={birthInWords} {...form.field('dob')} />
        <TextField label={t('patients.form.room')} autoCorrect={false} {...form.field('room')} />
        <Chips
          label={t('patients.form.diabetesType')}
          options={DIABETES_TYPES.map((value) => ({ value, label: t(`patients.diabetesType.${value}`) }))}
          {...form.field('diabetesType')}
        />
        {patient && (
          <OnOffSetting
            className=""
            label={t('patients.away.label')}
            hint={t('patients.away.hint')}
            {...form.field('away')}
          />
        )}
      </Card>
      <Section title={t('patients.form.guardian')}>
        <Card className="gap-4">
          <TextField label={t('patients.form.guardianName')} autoCapitalize="words" {...form.field('guardianName')} />
          <PhoneField label={t('patients.form.guardianPhone')} {...form.field('guardianPhone')} />
        </Card>
      </Section>
      <Section title={t('patients.form.limits')}>
        <Card className="gap-4">
          <Text size="caption" color="muted">
            {t('vitals.limits.hint')}
          </Text>
          <LimitFields field={form.field} />
        </Card>
      </Section>
      {patient && (
        <Button
          variant="quietDanger"
          icon="trash-outline"
          label={t('patients.remove.action')}
          onPress={() => remove(patient)}
        />
      )}
    </FormScreen>
  );
}
