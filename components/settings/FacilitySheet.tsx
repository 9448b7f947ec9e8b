import type { ReactNode } from 'react';
import { save } from '../../lib/outbox';
import { useFacility } from '../../lib/session';
import { useWording } from '../../lib/wording';
import { TimeZoneField } from '../accounts/TimeZoneField';
import { FormSheet, showMessage, TextField, useForm } from '../kit';

export function FacilitySheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useWording();
  const { id, name, timeZone } = useFacility();
  const form = useForm({
    initial: { name, timeZone },
    async onSubmit(_, changed) {
      await save('editFacility', { id, body: changed });
      showMessage(t('common.saved'));
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={t('settings.facility.edit')} onClose={onClose}>
      <TextField label={t('accounts.facility.name')} autoCapitalize="words" {...form.field('name')} />
      <TimeZoneField {...form.field('timeZone')} />
    </FormSheet>
  );
}
