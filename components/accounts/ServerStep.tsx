import type { ReactNode } from 'react';
import { request, setServerAddress, useServerAddress } from '../../lib/api';
import { useWording } from '../../lib/wording';
import { SubmitButton, TextField, useForm } from '../kit';
import { WelcomeFrame } from './WelcomeFrame';

export function ServerStep({ onDone }: { onDone: () => void }): ReactNode {
  const { t } = useWording();
  const form = useForm({
    initial: { address: useServerAddress() },
    async onSubmit({ address }) {
      await setServerAddress(address);
      await request('health');
      onDone();
    },
  });
  return (
    <WelcomeFrame title={t('accounts.server.title')} message={t('accounts.server.message')}>
      <TextField
        label={t('accounts.server.address')}
        placeholder="https://care.example.org"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={form.submit}
        {...form.field('address')}
      />
      <SubmitButton form={form} submitLabel={t('accounts.server.connect')} />
    </WelcomeFrame>
  );
}
