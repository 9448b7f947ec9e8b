import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ROLES, type Staff } from '../../core/accounts/schema';
import { newId, useServerRead } from '../../lib/api';
import { recordsNow, remember } from '../../lib/cache';
import { saveAll } from '../../lib/outbox';
import { useStaff } from '../../lib/session';
import { useWording } from '../../lib/wording';
import { EmailField } from '../accounts/EmailField';
import { submitCall } from '../accounts/submitCall';
import { Chips, confirm, FormSheet, showMessage, TextField, toggled, useForm, type FieldProps } from '../kit';
import { PatientChoices } from '../patients/PatientChoice';
import { changeStaff } from './changeStaff';
import { patientsOf } from './cover';

export interface StaffSheetProps {
  staff: Staff;
  onClose: () => void;
}

function RoleField(field: Omit<FieldProps<Staff['role']>, 'label'>): ReactNode {
  const { t } = useWording();
  return (
    <Chips
      label={t('settings.staff.role')}
      hint={t(`settings.staff.roleHints.${field.value}`)}
      options={[...ROLES].reverse().map((value) => ({ value, label: t(`settings.staff.roles.${value}`) }))}
      {...field}
    />
  );
}

export function InviteSheet({ onClose }: Pick<StaffSheetProps, 'onClose'>): ReactNode {
  const { t } = useWording();
  const [id] = useState(newId);
  const form = useForm({
    initial: { name: '', email: '', role: 'caretaker' as Staff['role'] },
    async onSubmit(values) {
      const invited = await submitCall('inviteStaff', { id, ...values });
      remember('staff', invited);
      showMessage(t('settings.staff.invited', { name: invited.name }));
      onClose();
      router.push(`/staff/${invited.id}`);
    },
  });
  const sendsNoMail = useServerRead('health').data?.codesGoTo === 'terminal';
  return (
    <FormSheet
      form={form}
      title={t('settings.staff.invite')}
      submitLabel={t('settings.staff.inviteAction')}
      startAt="name"
      onClose={onClose}
    >
      <TextField label={t('settings.staff.name')} autoCapitalize="words" {...form.field('name')} />
      <EmailField
        hint={t(sendsNoMail ? 'settings.staff.inviteUnmailed' : 'settings.staff.inviteHint')}
        autoComplete="off"
        {...form.field('email')}
      />
      <RoleField {...form.field('role')} />
    </FormSheet>
  );
}

export function EditSheet({ staff, onClose }: StaffSheetProps): ReactNode {
  const { t } = useWording();
  const isSelf = useStaff().id === staff.id;
  const agreesToStepDown = (): Promise<boolean> =>
    confirm({
      title: t('settings.staff.demoteQuestion'),
      message: t('settings.staff.demoteMessage'),
      confirmLabel: t('settings.staff.demote'),
      danger: true,
    });
  const form = useForm({
    initial: { name: staff.name, role: staff.role },
    async onSubmit(_, changed) {
      if (isSelf && changed.role && !(await agreesToStepDown())) return false;
      await changeStaff(staff.id, changed);
      showMessage(t('common.saved'));
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={t('settings.staff.edit')} subtitle={staff.authSubject} onClose={onClose}>
      <TextField label={t('settings.staff.name')} autoCapitalize="words" {...form.field('name')} />
      <RoleField {...form.field('role')} />
    </FormSheet>
  );
}

export function AssignSheet({ staff, onClose }: StaffSheetProps): ReactNode {
  const { t } = useWording();
  const [before] = useState(() => patientsOf(staff, recordsNow('patient')).map(({ id }) => id));
  const form = useForm({
    initial: { patientIds: before },
    async onSubmit({ patientIds }) {
      // Only the ticks changed here count, so that what another admin has assigned meanwhile stays.
      const writes = recordsNow('patient')
        .filter(({ id }) => patientIds.includes(id) !== before.includes(id))
        .filter(({ id, caretakerIds }) => patientIds.includes(id) !== caretakerIds.includes(staff.id))
        .map(({ id, caretakerIds }) => ({ id, body: { staffIds: toggled(caretakerIds, staff.id) } }));
      if (writes.length > 0) await saveAll('assignCaretakers', writes);
      showMessage(t('common.saved'));
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={t('settings.staff.assign')} subtitle={staff.name} onClose={onClose}>
      <PatientChoices label={t('settings.staff.assigned')} {...form.field('patientIds')} />
    </FormSheet>
  );
}
