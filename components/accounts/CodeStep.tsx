import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ServerInfo } from '../../core/accounts/schema';
import { request } from '../../lib/api';
import { signIn } from '../../lib/session';
import { useWording } from '../../lib/wording';
import { attempt, Button, SubmitButton, TextField, useForm } from '../kit';
import { offerPassword } from './PasswordOffer';
import { submitCall } from './submitCall';
import { WelcomeFrame } from './WelcomeFrame';

export interface SentCode {
  email: string;
  /** Absent when the code came from an admin. */
  codesGoTo?: ServerInfo['codesGoTo'];
}

export function CodeStep({ email, codesGoTo, onBack }: SentCode & { onBack: () => void }): ReactNode {
  const { t } = useWording();
  const form = useForm({
    initial: { code: '' },
    async onSubmit({ code }) {
      const signedIn = await submitCall('verifyCode', { email, code });
      offerPassword(signedIn);
      await signIn(signedIn);
    },
  });
  const resend = (): unknown => attempt(() => request('requestCode', { body: { email } }), t('accounts.code.resent'));

  return (
    <WelcomeFrame
      title={t('accounts.code.title')}
      message={t(codesGoTo ? `accounts.code.sentTo.${codesGoTo}` : 'accounts.code.held', { email })}
    >
      <TextField
        label={t('accounts.code.label')}
        large
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={form.submit}
        {...form.field('code')}
      />
      <View className="gap-2">
        <SubmitButton form={form} submitLabel={t('accounts.signIn')} />
        <View className="flex-row flex-wrap justify-center">
          <Button compact variant="quiet" label={t('common.back')} onPress={onBack} />
          <Button compact variant="quiet" label={t('accounts.code.resend')} onPress={resend} />
        </View>
      </View>
    </WelcomeFrame>
  );
}
