import { useState, type ReactNode } from 'react';
import { newId } from '../../lib/api';
import { reloadMe, signOut, useSession } from '../../lib/session';
import { useWording } from '../../lib/wording';
import { attempt, Button, SubmitButton, Text, TextField, useForm } from '../kit';
import { submitCall } from './submitCall';
import { TimeZoneField } from './TimeZoneField';
import { WelcomeFrame } from './WelcomeFrame';

export function CreateFacilityScreen(): ReactNode {
  const { t, facility } = useWording();
  const { me } = useSession();
  // One id for every try, so that a lost answer cannot found two facilities.
  const [id] = useState(newId);
  const form = useForm({
    initial: { name: '', adminName: '', timeZone: facility.timeZone },
    async onSubmit(values) {
      await submitCall('createFacility', { id, ...values });
      await reloadMe();
    },
  });
  return (
    <WelcomeFrame
      title={t('accounts.facility.title')}
      message={t('accounts.facility.message')}
      footer={
        <>
          <Text size="caption" color="muted" className="px-4 pt-1 text-center">
            {t('accounts.facility.joining', { email: me?.email ?? '' })}
          </Text>
          <Button compact variant="quiet" label={t('accounts.facility.leave')} onPress={() => attempt(signOut)} />
        </>
      }
    >
      <TextField label={t('accounts.facility.name')} autoCapitalize="words" {...form.field('name')} />
      <TextField
        label={t('accounts.facility.adminName')}
        autoCapitalize="words"
        autoComplete="name"
        {...form.field('adminName')}
      />
      <TimeZoneField {...form.field('timeZone')} />
      <SubmitButton form={form} submitLabel={t('accounts.facility.create')} />
    </WelcomeFrame>
  );
}
